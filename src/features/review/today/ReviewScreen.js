import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {
  Button,
  ErrorView,
  Footer,
  LoadingView,
  Screen,
  ScrollBody,
  TabHeader,
} from '../../../components/index.js';
import {useIsRestoringCards} from '../../../services/sync/index.js';
import {WeekCard} from '../../progress/index.js';
import {Gate, TrialChip} from '../../subscription/index.js';
import {NothingDue} from './NothingDue.js';
import {PlanNotices} from './PlanNotices.js';
import {ReviewLinks} from './ReviewLinks.js';
import {TodayCard} from './TodayCard.js';
import {useTodaysPlan} from './useTodaysPlan.js';

const Today = () => {
  const navigation = useNavigation();
  const {plan, standing, error, refetch} = useTodaysPlan();
  const isRestoringCards = useIsRestoringCards();
  if (isRestoringCards) {
    return <LoadingView message="Fetching your cards…" />;
  }
  if (error) {
    return (
      <ErrorView
        title="Couldn't read your cards"
        error={error}
        onRetry={refetch}
      />
    );
  }
  if (!plan || !standing) {
    return <LoadingView />;
  }
  const hasCards = plan.dueCount + plan.newCount > 0;
  return (
    <>
      <ScrollBody style={styles.body}>
        {hasCards ? (
          <TodayCard plan={plan} isFirstDay={standing.days.length === 0} />
        ) : (
          <NothingDue plan={plan} today={standing.today} />
        )}
        <PlanNotices plan={plan} />
        <WeekCard standing={standing} />
        <ReviewLinks starCount={standing.starCount} />
      </ScrollBody>
      {hasCards && (
        <Footer>
          <Button
            title="Start review"
            icon="play"
            onPress={() => navigation.navigate('ReviewSession')}
          />
        </Footer>
      )}
    </>
  );
};

export const ReviewScreen = () => (
  <Gate feature="review">
    <Screen>
      <TabHeader title="Review" twin="复习">
        <TrialChip />
      </TabHeader>
      <Today />
    </Screen>
  </Gate>
);

const styles = StyleSheet.create({body: {paddingTop: 2}});
