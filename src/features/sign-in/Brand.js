import {View} from 'react-native';
import {BeanMark, Row, Text} from '../../components/index.js';
import {makeStyles, size} from '../../theme/index.js';

export const Brand = () => {
  const styles = useStyles();
  return (
    <View style={styles.brand}>
      <Row gap={16}>
        <BeanMark size={84} />
        <Text
          role="heading"
          bold
          color="onFill"
          allowFontScaling={false}
          style={styles.name}>
          Cidou
        </Text>
      </Row>
      <View style={styles.promise}>
        <Text variant="subheading" color="onFill">
          Mandarin in your pocket,{'\n'}even with no signal.
        </Text>
      </View>
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  brand: {gap: size.gutter, paddingTop: size.gutter, paddingLeft: size.gap},
  name: {fontSize: 54, lineHeight: 66},
  promise: {borderLeftWidth: 4, borderColor: colors.white, paddingLeft: 14},
}));
