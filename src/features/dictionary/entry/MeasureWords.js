import {StyleSheet} from 'react-native';
import {Row, Text} from '../../../components/index.js';
import {WordChip} from './WordChip.js';

export const MeasureWords = ({words}) =>
  words.length > 0 && (
    <Row wrap gap={6} style={styles.row}>
      <Text variant="small" color="muted">
        {words.length > 1 ? 'Measure words' : 'Measure word'}
      </Text>
      {words.map(word => (
        <WordChip key={word.id} id={word.id} word={word} />
      ))}
    </Row>
  );

const styles = StyleSheet.create({row: {rowGap: 0}});
