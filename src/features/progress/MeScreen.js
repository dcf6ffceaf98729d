import {useNavigation} from '@react-navigation/native';
import {useDeferredValue} from 'react';
import {StyleSheet} from 'react-native';
import {
  addDays,
  correctRateBetween,
  longestStreakOf,
} from '../../../core/progress/index.js';
import {
  ErrorView,
  IconButton,
  LoadingView,
  Screen,
  ScrollBody,
  TabHeader,
} from '../../components/index.js';
import {useStanding} from '../../services/study/achievements.js';
import {useIsRestoringCards} from '../../services/sync/index.js';
import {CalendarCard} from './CalendarCard.js';
import {GrowthCard} from './GrowthCard.js';
import {formatPercent} from './formats.js';
import {LevelCard} from './LevelCard.js';
import {MeLinks} from './MeLinks.js';
import {MostMissedCard} from './MostMissedCard.js';
import {ProfileButton} from './ProfileButton.js';
import {SessionsCard} from './SessionsCard.js';
import {StatTile, StatTiles} from './StatTiles.js';
import {StrengthsCard} from './StrengthsCard.js';

const Overview = ({standing}) => {
  const {today, days, dates, streak, knownCount, learningCount} = standing;
  const weekRate = correctRateBetween(days, addDays(today, -6), today);
  const hasHistory = days.length > 0;
  const isRestoringCards = useIsRestoringCards();
  if (isRestoringCards) {
    return <LoadingView message="Fetching your progress…" />;
  }
  return (
    <>
      <StatTiles>
        <StatTile
          fill="cyan"
          value={knownCount}
          title="Words known"
          note={
            learningCount > 0 &&
            `+${learningCount.toLocaleString('en-US')} learning`
          }
        />
        <StatTile
          fill="sun"
          value={streak}
          title="Day streak"
          note={hasHistory && `best ${longestStreakOf(dates)}`}
        />
        <StatTile
          fill="mint"
          value={formatPercent(weekRate)}
          title="Accuracy"
          note={hasHistory && 'last 7 days'}
        />
      </StatTiles>
      <LevelCard standing={standing} />
      <GrowthCard standing={standing} />
    </>
  );
};

const History = ({standing}) => {
  // It starts below the fold, so it is drawn after the top is on screen.
  const isDrawn = useDeferredValue(true, false);
  return (
    isDrawn && (
      <>
        <CalendarCard standing={standing} />
        <StrengthsCard />
        <MostMissedCard />
        <SessionsCard today={standing.today} />
      </>
    )
  );
};

export const MeScreen = () => {
  const navigation = useNavigation();
  const {data: standing, error, isPending, refetch} = useStanding();
  return (
    <Screen>
      <TabHeader title="Me" twin="我">
        <ProfileButton />
        <IconButton
          icon="settings-outline"
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      </TabHeader>
      {isPending ? (
        <LoadingView />
      ) : (
        <ScrollBody style={styles.body}>
          {error && (
            <ErrorView
              title="Couldn't read your progress"
              error={error}
              onRetry={refetch}
            />
          )}
          {standing && <Overview standing={standing} />}
          <MeLinks starCount={standing?.starCount} />
          {standing?.days.length > 0 && <History standing={standing} />}
        </ScrollBody>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({body: {paddingTop: 0}});
