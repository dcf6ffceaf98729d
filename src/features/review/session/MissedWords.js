import {StyleSheet} from 'react-native';
import {Heading, Row, WordRow} from '../../../components/index.js';
import {RowsCard} from '../../../components/RowsCard.js';
import {StarButton} from '../../phrasebook/index.js';

export const MissedWords = ({words}) => (
  <RowsCard>
    <Heading title="Words you missed" twin="错词" style={styles.heading} />
    {words.map(word => (
      <Row key={word.id} gap={0}>
        <WordRow word={word} style={styles.word} />
        <StarButton word={word} small />
      </Row>
    ))}
  </RowsCard>
);

const styles = StyleSheet.create({
  heading: {paddingVertical: 12},
  word: {flex: 1},
});
