import {StyleSheet, View} from 'react-native';
import {
  HskTag,
  RegisterTag,
  Row,
  Tag,
  WordSection,
} from '../../../components/index.js';
import {size} from '../../../theme/index.js';
import {Characters} from './Characters.js';
import {Examples} from './Examples.js';
import {MeasureWords} from './MeasureWords.js';
import {Senses} from './Senses.js';
import {Sources} from './Sources.js';

const COMMON_RANK = 5000;

const Tags = ({entry}) => {
  const common = entry.frequencyRank <= COMMON_RANK;
  if (!common && !entry.hskLevel && entry.register === 'standard') {
    return null;
  }
  return (
    <Row wrap gap={6}>
      {common && <Tag title="Common" fill="mint" />}
      <HskTag word={entry} />
      <RegisterTag word={entry} />
    </Row>
  );
};

export const EntryDetails = ({entry}) => (
  <>
    <View style={styles.meaning}>
      <Tags entry={entry} />
      <Senses entry={entry} />
      <MeasureWords words={entry.measureWords} />
    </View>
    <WordSection
      title="Other readings"
      twin="多音"
      words={entry.otherReadings}
    />
    <Examples entry={entry} />
    <Characters characters={entry.characters} />
    <WordSection
      title="Words that contain it"
      twin="组词"
      words={entry.containedIn}
    />
    <Sources entry={entry} />
  </>
);

const styles = StyleSheet.create({meaning: {gap: size.gap}});
