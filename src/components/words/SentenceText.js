import {StyleSheet, View} from 'react-native';
import {Text} from '../Text.js';
import {TokenLinks} from './TokenLinks.js';

/** An annotated sentence over its pinyin. Each word opens its entry. */
export const SentenceText = ({sentence, highlightId, center, style}) => (
  <View style={style}>
    <Text
      chinese
      lang="zh"
      accessibilityLanguage="zh"
      center={center}
      style={styles.hanzi}>
      <TokenLinks tokens={sentence.tokens} highlightId={highlightId} />
    </Text>
    <Text chinese variant="small" color="muted" center={center}>
      {sentence.pinyin}
    </Text>
  </View>
);

const styles = StyleSheet.create({hanzi: {fontSize: 20, lineHeight: 32}});
