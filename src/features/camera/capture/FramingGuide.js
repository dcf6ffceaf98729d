import {View} from 'react-native';
import {Text} from '../../../components/index.js';
import {beanCorners, makeStyles, radius, size} from '../../../theme/index.js';

const CORNER_STYLE_NAMES = ['topLeft', 'topRight', 'bottomRight', 'bottomLeft'];

/** Corner brackets and a hint, drawn over the live preview. */
export const FramingGuide = ({hint}) => {
  const styles = useStyles();
  return (
    <View style={styles.guide}>
      {CORNER_STYLE_NAMES.map(name => (
        <View key={name} style={[styles.corner, styles[name]]} />
      ))}
      <View style={styles.hint}>
        <Text role="status" variant="small" center>
          {hint}
        </Text>
      </View>
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  guide: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    margin: size.gutter,
    padding: 14,
  },
  corner: {
    position: 'absolute',
    width: 40,
    height: 40,
    borderTopWidth: 4,
    borderLeftWidth: 4,
    borderTopLeftRadius: radius.card,
    borderColor: colors.sun,
  },
  topLeft: {top: 0, left: 0},
  topRight: {top: 0, right: 0, transform: [{rotate: '90deg'}]},
  bottomRight: {bottom: 0, right: 0, transform: [{rotate: '180deg'}]},
  bottomLeft: {bottom: 0, left: 0, transform: [{rotate: '270deg'}]},
  hint: {
    ...beanCorners(radius.button),
    paddingHorizontal: 12,
    paddingVertical: 6,
    backgroundColor: colors.card,
  },
}));
