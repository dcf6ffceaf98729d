import {Hanzi, Touchable, useOpenEntry} from '../../../components/index.js';
import {beanCorners, makeStyles, size} from '../../../theme/index.js';

/** A word that opens its entry. Punctuation, digits and Latin text are plain. */
export const TokenChip = ({token, isHighlighted}) => {
  const styles = useStyles();
  const openEntry = useOpenEntry();
  const text = <Hanzi word={token} size={21} style={styles.text} />;
  if (!token.entryId) return text;
  return (
    <Touchable
      role="link"
      style={[styles.chip, isHighlighted && styles.highlighted]}
      onPress={() => openEntry(token.entryId)}>
      {text}
    </Touchable>
  );
};

const useStyles = makeStyles(colors => ({
  chip: {
    ...beanCorners(12),
    minWidth: size.target,
    minHeight: size.target,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 7,
    borderWidth: 2,
    borderColor: colors.inset,
    backgroundColor: colors.inset,
  },
  highlighted: {borderColor: colors.sun},
  text: {flexShrink: 1},
}));
