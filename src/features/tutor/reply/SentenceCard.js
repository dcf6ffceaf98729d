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

/** A Chinese sentence of a reply. It is plain text until `sentence` is annotated. */
export const SentenceCard = ({block, sentence}) => (
  <Tile
    testID="sentence"
    fill={block.isProse ? null : 'inset'}
    style={block.isProse ? styles.prose : styles.example}>
    <Text chinese lang="zh" accessibilityLanguage="zh" style={styles.hanzi}>
      {sentence ? (
        <TokenLinks tokens={highlightBoldTokens(sentence.tokens, block)} />
      ) : (
        block.text
      )}
    </Text>
    <Row gap={0} style={styles.details}>
      <View style={styles.texts}>
        {sentence && (
          <Text chinese variant="small" color="muted">
            {sentence.pinyin}
          </Text>
        )}
        {block.translation ? (
          <Text variant="small">{block.translation}</Text>
        ) : null}
      </View>
      {sentence && (
        <>
          <StarButton small word={phraseOf(sentence, block.translation)} />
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

const styles = StyleSheet.create({
  example: {
    borderRadius: 16,
    paddingVertical: 8,
    paddingLeft: 12,
    paddingRight: 0,
  },
  prose: {padding: 0, marginRight: -size.gap},
  hanzi: {fontSize: 19, lineHeight: 30, paddingRight: size.gap},
  details: {alignItems: 'flex-start'},
  texts: {flex: 1},
});
