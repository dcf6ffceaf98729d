import {Text as NativeText} from 'react-native';
import {useScript} from '../../store/settings.js';
import {makeStyles} from '../../theme/index.js';
import {useOpenEntry} from './useOpenEntry.js';

/** Renders `tokens` inside a Text, in the user's script. Each word opens its entry. */
export const TokenLinks = ({tokens, highlightId}) => {
  const styles = useStyles();
  const script = useScript();
  const openEntry = useOpenEntry();
  return tokens.map(({entryId, highlighted, [script]: text}, index) =>
    entryId ? (
      <NativeText
        key={index}
        role="link"
        style={(highlighted || entryId === highlightId) && styles.highlight}
        onPress={() => openEntry(entryId)}>
        {text}
      </NativeText>
    ) : (
      text
    ),
  );
};

const useStyles = makeStyles(colors => ({
  // Android draws no coloured underline, so the word is tinted as well.
  highlight: {
    backgroundColor: `${colors.sun}33`,
    textDecorationLine: 'underline',
    textDecorationColor: colors.sun,
  },
}));
