import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {countOf} from '../../../../core/countOf.js';
import {summaryOf} from '../../../../core/scheduler/index.js';
import {
  Button,
  Footer,
  ScrollBody,
  Text,
  Tile,
} from '../../../components/index.js';
import {
  formatDuration,
  formatPercent,
  LevelCard,
  StatTile,
  StatTiles,
  WeekCard,
} from '../../progress/index.js';
import {useTodaysPlan} from '../today/useTodaysPlan.js';
import {MissedWords} from './MissedWords.js';
import {TapGuard} from './TapGuard.js';

const gainsOf = ({startedCount, knownChange}) =>
  [
    startedCount > 0 && `You met ${countOf(startedCount, 'new word')}.`,
    knownChange > 0 && `You know ${countOf(knownChange, 'more word')}.`,
  ]
    .filter(Boolean)
    .join(' ') || 'Each review makes a word last longer.';

export const Summary = ({session}) => {
  const navigation = useNavigation();
  const {plan, standing} = useTodaysPlan();
  const summary = summaryOf(session);
  const isComplete = session.finished === session.total;
  const cardsLeft = plan ? plan.dueCount + plan.newCount : 0;
  return (
    <TapGuard style={styles.summary}>
      <ScrollBody tabIndex={0} style={styles.body}>
        <View style={styles.praise}>
          <Tile aria-hidden fill="sun" style={styles.badge}>
            <Text
              chinese
              color="onFill"
              variant="display"
              allowFontScaling={false}>
              {isComplete ? '棒' : '好'}
            </Text>
          </Tile>
          <Text role="heading" variant="title" bold center>
            {isComplete ? 'Session complete' : 'Progress saved'}
          </Text>
          <Text color="muted" center>
            {gainsOf(summary)}
          </Text>
        </View>
        <StatTiles>
          <StatTile
            fill="cyan"
            value={summary.cardCount}
            title={summary.cardCount === 1 ? 'Card' : 'Cards'}
          />
          <StatTile
            fill="mint"
            value={formatPercent(summary.correctRate)}
            title="Accuracy"
          />
          <StatTile
            fill="coral"
            value={formatDuration(summary.elapsedMs)}
            title="Time"
          />
        </StatTiles>
        {standing && <WeekCard standing={standing} />}
        {standing && <LevelCard standing={standing} />}
        {summary.missedWords.length > 0 && (
          <MissedWords words={summary.missedWords} />
        )}
      </ScrollBody>
      <Footer>
        {cardsLeft > 0 && (
          <Button
            kind="link"
            title={`Keep going: ${countOf(cardsLeft, 'card')} left today`}
            onPress={() => navigation.replace('ReviewSession')}
          />
        )}
        <Button title="Done" onPress={() => navigation.goBack()} />
      </Footer>
    </TapGuard>
  );
};

const styles = StyleSheet.create({
  summary: {flex: 1},
  body: {paddingTop: 8},
  praise: {alignItems: 'center', gap: 2, paddingBottom: 10},
  badge: {
    width: 84,
    height: 84,
    marginBottom: 10,
    padding: 0,
    borderRadius: 42,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
