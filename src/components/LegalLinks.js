import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {size} from '../theme/index.js';
import {Row} from './Row.js';
import {Text} from './Text.js';
import {Touchable} from './Touchable.js';

/** Children, such as a link button, go before the two links. */
export const LegalLinks = ({children}) => {
  const navigation = useNavigation();
  return (
    <Row wrap gap={0} style={styles.links}>
      {children}
      {['Terms', 'Privacy'].map(route => (
        <Touchable
          key={route}
          role="link"
          style={styles.link}
          onPress={() => navigation.navigate(route)}>
          <Text variant="small" color="link">
            {route}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  links: {justifyContent: 'center'},
  link: {
    minHeight: size.target,
    justifyContent: 'center',
    paddingHorizontal: size.gap,
  },
});
