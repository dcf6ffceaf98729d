import {StyleSheet, View} from 'react-native';
import {phraseOf} from '../../../../core/phrases.js';
import {highlightBoldTokens} from '../../../../core/tutor/replyBlocks.js';
import {
  AudioButton,
  Row,
  Text,
  Tile,
  TokenLinks,
} from '../../../components/index.js';
import {size} from '../../../theme/index.js';
import {StarButton} from '../../phrasebook/index.js';

const PinyinLine = ({sentence}) =>
  sentence && (
    <Text chinese variant="small" color="muted" style={styles.line}>
      {sentence.pinyin}
    </Text>
  );

/** A Chinese sentence of a reply. It is plain text until `sentence` is annotated. */
export const SentenceCard = ({block, sentence}) => {
  const {text, translation, isProse} = block;
  return (
    <Tile
      testID="sentence"
      fill={isProse ? null : 'inset'}
      style={isProse ? styles.prose : styles.example}>
      <Text
        chinese
        lang="zh"
        accessibilityLanguage="zh"
        style={[styles.hanzi, styles.line]}>
        {sentence ? (
          <TokenLinks tokens={highlightBoldTokens(sentence.tokens, block)} />
        ) : (
          text
        )}
      </Text>
      {Boolean(translation) && <PinyinLine sentence={sentence} />}
      <Row gap={0}>
        <View style={styles.lastLine}>
          {translation ? (
            <Text variant="small">{translation}</Text>
          ) : (
            <PinyinLine sentence={sentence} />
          )}
        </View>
        {sentence && (
          <>
            <StarButton small word={phraseOf(sentence, translation)} />
            <AudioButton
              audioKey={sentence.audioKey}
              label="Play the sentence"
              fill={null}
            />
          </>
        )}
      </Row>
    </Tile>
  );
};

const styles = StyleSheet.create({
  example: {
    borderRadius: 16,
    paddingTop: 8,
    paddingBottom: 0,
    paddingLeft: 12,
    paddingRight: 0,
  },
  prose: {padding: 0, marginRight: -size.gap},
  hanzi: {fontSize: 19, lineHeight: 30},
  line: {paddingRight: size.gap},
  lastLine: {
    flex: 1,
    minHeight: 44,
    justifyContent: 'center',
    paddingTop: 2,
    paddingBottom: 8,
  },
});
