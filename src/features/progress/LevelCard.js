import {StyleSheet} from 'react-native';
import {countOf} from '../../../core/countOf.js';
import {
  levelOf,
  levelShares,
  wordsToNextLevel,
} from '../../../core/progress/index.js';
import {Card, Row} from '../../components/index.js';
import {CardTitle} from './CardTitle.js';
import {TwoToneBar} from './TwoToneBar.js';

export const LevelCard = ({standing: {knownCount, learningCount}}) => {
  const level = levelOf(knownCount);
  const wordsToGo = wordsToNextLevel(knownCount);
  const startedShares = levelShares(knownCount + learningCount);
  return (
    <Card>
      <CardTitle
        title={`Level ${level}`}
        note={
          wordsToGo
            ? `${countOf(wordsToGo, 'word')} to level ${level + 1}`
            : 'The top level'
        }
      />
      <Row gap={5}>
        {levelShares(knownCount).map((share, index) => (
          <TwoToneBar
            key={index}
            fill="coral"
            knownShare={share}
            startedShare={startedShares[index]}
            style={styles.segment}
          />
        ))}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({segment: {flex: 1}});
