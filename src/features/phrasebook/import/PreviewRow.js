import {StyleSheet, View} from 'react-native';
import {Divider, Icon, Text, WordRow} from '../../../components/index.js';

const LONGEST_SHOWN = 200;

const SourceLine = ({row}) => (
  <View style={styles.source}>
    <Text variant="caption" color="muted">
      Line {row.line}
    </Text>
    <Text numberOfLines={2}>{row.text.slice(0, LONGEST_SHOWN)}</Text>
  </View>
);

const Choices = ({row, chosen = row.words[0], onChoose}) => (
  <View role="radiogroup" aria-label={`Line ${row.line}: ${row.headword}`}>
    <Text variant="caption" color="muted" style={styles.line}>
      Line {row.line}
    </Text>
    {row.words.map(word => (
      <WordRow
        key={word.id}
        word={word}
        role="radio"
        aria-checked={word === chosen}
        style={styles.choice}
        onPress={() => onChoose(row, word)}>
        <Icon
          name={word === chosen ? 'checkmark-circle' : 'ellipse-outline'}
          color={word === chosen ? 'link' : 'outline'}
          size={26}
        />
      </WordRow>
    ))}
  </View>
);

/** A row of the list: its word, the words to choose from, or its own text. */
export const PreviewRow = ({row, chosen, onChoose}) => {
  const count = row.words?.length ?? 0;
  return (
    <>
      {count === 0 && <SourceLine row={row} />}
      {count === 1 && <WordRow word={row.words[0]} />}
      {count > 1 && <Choices row={row} chosen={chosen} onChoose={onChoose} />}
      <Divider />
    </>
  );
};

const styles = StyleSheet.create({
  source: {paddingVertical: 11},
  line: {marginTop: 11},
  choice: {paddingTop: 2, paddingBottom: 10},
});
