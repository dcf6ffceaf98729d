import {StyleSheet} from 'react-native';
import {Card, WordRow} from '../../../components/index.js';

export const WordCard = ({word}) => (
  <Card style={styles.card}>
    <WordRow word={word} />
  </Card>
);

const styles = StyleSheet.create({card: {paddingVertical: 4}});
