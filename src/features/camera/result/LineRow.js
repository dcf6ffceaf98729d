import {useRecyclingState} from '@shopify/flash-list';
import {Pressable, StyleSheet, View} from 'react-native';
import {
  AudioButton,
  ContentWarning,
  Pinyin,
  Row,
  Text,
} from '../../../components/index.js';
import {useIsConcealed, useScript} from '../../../store/settings.js';
import {size} from '../../../theme/index.js';
import {StarButton} from '../../phrasebook/index.js';
import {TokenChip} from './TokenChip.js';

const METHOD_LABELS = {model: 'AI translation', 'word-by-word': 'Word by word'};

const Translation = ({line}) => (
  <View>
    <Text>
      {line.word.gloss}
      {line.price && <Text bold> · {line.price}</Text>}
    </Text>
    {line.method in METHOD_LABELS && (
      <Text variant="caption" color="muted">
        {METHOD_LABELS[line.method]}
      </Text>
    )}
  </View>
);

export const LineRow = ({line, isSelected, onSelect}) => {
  const script = useScript();
  const {word, tokens} = line;
  const [isRevealed, setIsRevealed] = useRecyclingState(false, [line]);
  const isConcealed = useIsConcealed(word) && !isRevealed;
  return (
    <Pressable
      testID="scan-line"
      accessible={false}
      tabIndex={-1}
      style={styles.row}
      onPress={onSelect}>
      <Row gap={0} style={styles.header}>
        <Row wrap gap={4} style={styles.tokens}>
          {tokens.map((token, index) => (
            <TokenChip key={index} token={token} isHighlighted={isSelected} />
          ))}
          <Pinyin
            pinyin={word.pinyin}
            style={
              tokens.length === 1 ? styles.inlinePinyin : styles.blockPinyin
            }
          />
        </Row>
        <StarButton word={word} small />
        <AudioButton audioKey={word.audioKey} label={`Play ${word[script]}`} />
      </Row>
      {isConcealed ? (
        <ContentWarning what="This line" onShow={() => setIsRevealed(true)} />
      ) : (
        <Translation line={line} />
      )}
    </Pressable>
  );
};

const styles = StyleSheet.create({
  row: {gap: 4, paddingHorizontal: size.gutter, paddingVertical: 12},
  header: {alignItems: 'flex-start'},
  tokens: {flex: 1},
  inlinePinyin: {paddingLeft: 6},
  blockPinyin: {width: '100%'},
});
