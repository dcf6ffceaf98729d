import {Text as NativeText, View} from 'react-native';
import {useScript} from '../../store/settings.js';
import {makeStyles} from '../../theme/index.js';
import {Text} from '../Text.js';
import {useOpenEntry} from './useOpenEntry.js';

/** An annotated sentence over its pinyin. Each word opens its entry. */
export const SentenceText = ({sentence, highlightId, center, style}) => {
  const styles = useStyles();
  const script = useScript();
  const openEntry = useOpenEntry();
  return (
    <View style={style}>
      <Text
        chinese
        lang="zh"
        accessibilityLanguage="zh"
        center={center}
        style={styles.hanzi}>
        {sentence.tokens.map((token, index) =>
          token.entryId ? (
            <NativeText
              key={index}
              role="link"
              style={token.entryId === highlightId && styles.highlight}
              onPress={() => openEntry(token.entryId)}>
              {token[script]}
            </NativeText>
          ) : (
            token[script]
          ),
        )}
      </Text>
      <Text chinese variant="small" color="muted" center={center}>
        {sentence.pinyin}
      </Text>
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  hanzi: {fontSize: 20, lineHeight: 32},
  // Android draws no coloured underline, so the word is tinted as well.
  highlight: {
    backgroundColor: `${colors.sun}33`,
    textDecorationLine: 'underline',
    textDecorationColor: colors.sun,
  },
}));
