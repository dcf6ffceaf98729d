import {useNavigation} from '@react-navigation/native';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {size} from '../theme/index.js';
import {BeanMark} from './BeanMark.js';
import {Heading} from './Heading.js';
import {IconButton} from './IconButton.js';
import {Row} from './Row.js';

const NARROW = 360;
// Above this, the twin would truncate a one-line title.
const MAX_TWIN_FONT_SCALE = 1.3;

/** The top of a tab. Children go on the right. */
export const TabHeader = ({title, twin, children}) => {
  const {width, fontScale} = useWindowDimensions();
  return (
    <Row style={styles.header}>
      <BeanMark size={30} />
      <Heading
        variant={width / fontScale < NARROW ? 'subheading' : 'title'}
        title={title}
        twin={twin}
        style={styles.middle}
      />
      {children}
    </Row>
  );
};

/** The top of a pushed screen. Children go on the right. */
export const BackHeader = ({title, twin, close = false, onBack, children}) => {
  const navigation = useNavigation();
  const {fontScale} = useWindowDimensions();
  const visibleTwin = fontScale > MAX_TWIN_FONT_SCALE ? null : twin;
  return (
    <Row style={styles.header}>
      <IconButton
        icon={close ? 'close' : 'chevron-back'}
        label={close ? 'Close' : 'Back'}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <View style={styles.middle}>
        {title ? (
          <Heading
            variant="heading"
            title={title}
            twin={visibleTwin}
            lines={1}
          />
        ) : null}
      </View>
      {children}
    </Row>
  );
};

const styles = StyleSheet.create({
  header: {minHeight: 68, paddingHorizontal: size.gutter, paddingVertical: 12},
  middle: {flex: 1},
});
