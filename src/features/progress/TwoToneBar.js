import {View} from 'react-native';
import {makeStyles, radius, useColors} from '../../theme/index.js';

/** Known words in full colour, then words being learned in a paler one. */
export const TwoToneBar = ({knownShare, startedShare, fill, style}) => {
  const styles = useStyles();
  const backgroundColor = useColors()[fill];
  const part = share => [
    styles.part,
    {backgroundColor, width: `${share * 100}%`},
  ];
  return (
    <View style={[styles.bar, style]}>
      {startedShare > 0 && <View style={[part(startedShare), styles.pale]} />}
      {knownShare > 0 && <View style={part(knownShare)} />}
    </View>
  );
};

const HEIGHT = 12;

const useStyles = makeStyles(colors => ({
  bar: {
    height: HEIGHT,
    borderRadius: radius.pill,
    backgroundColor: colors.inset,
  },
  part: {
    position: 'absolute',
    height: HEIGHT,
    minWidth: HEIGHT,
    borderRadius: radius.pill,
  },
  pale: {opacity: 0.35},
}));
