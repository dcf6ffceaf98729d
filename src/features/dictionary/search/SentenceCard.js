import {StyleSheet, View} from 'react-native';
import {
  AudioButton,
  Heading,
  SentenceText,
  Tile,
} from '../../../components/index.js';
import {size} from '../../../theme/index.js';
import {StarButton} from '../../phrasebook/index.js';
import {phraseOf} from '../../../../core/phrases.js';

export const SentenceCard = ({sentence}) => (
  <View style={styles.header}>
    <Tile style={styles.card}>
      <SentenceText sentence={sentence} style={styles.sentence} />
      <View>
        <AudioButton
          audioKey={sentence.audioKey}
          label="Play the sentence"
          fill="card"
        />
        <StarButton word={phraseOf(sentence)} small />
      </View>
    </Tile>
    <Heading title="Word by word" twin="逐词" />
  </View>
);

const styles = StyleSheet.create({
  header: {gap: 16, paddingTop: 14},
  card: {flexDirection: 'row', gap: size.gap},
  sentence: {flex: 1},
});
