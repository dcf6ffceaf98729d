import {StyleSheet, View} from 'react-native';
import {countOf} from '../../../../core/countOf.js';
import {Card, Text} from '../../../components/index.js';
import {StatTile, StatTiles} from '../../progress/index.js';
import {Deck} from './Deck.js';

const SECONDS_PER_DUE_CARD = 10;
const SECONDS_PER_NEW_CARD = 24;

const titleOf = ({dueCount, answeredCount}, isFirstDay) => {
  if (isFirstDay && !dueCount) {
    return 'Your first words are ready';
  }
  return answeredCount
    ? 'Pick up where you left off'
    : "Today's cards are ready";
};

export const TodayCard = ({plan, isFirstDay}) => {
  const {dueCount, newCount, answeredCount, newWords} = plan;
  const seconds =
    dueCount * SECONDS_PER_DUE_CARD + newCount * SECONDS_PER_NEW_CARD;
  return (
    <Card style={styles.card}>
      <Deck words={newWords} />
      <View>
        <Text role="heading" variant="heading" bold center>
          {titleOf(plan, isFirstDay)}
        </Text>
        <Text variant="small" color="muted" center>
          About {countOf(Math.ceil(seconds / 60), 'minute')}
        </Text>
      </View>
      <StatTiles>
        <StatTile fill="cyan" value={dueCount} title="Due" />
        <StatTile fill="sun" value={newCount} title="New" />
        <StatTile fill="mint" value={answeredCount} title="Done" />
      </StatTiles>
    </Card>
  );
};

const styles = StyleSheet.create({card: {gap: 14}});
