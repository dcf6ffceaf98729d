import {StyleSheet} from 'react-native';
import {
  BackHeader,
  Card,
  Heading,
  Screen,
  ScrollBody,
} from '../../components/index.js';
import {Benefits} from './Benefits.js';
import {Checking} from './Checking.js';
import {PlanActions} from './PlanActions.js';
import {useAccess} from './state/store.js';
import {StatusCard} from './StatusCard.js';
import {useIsShortWindow} from '../../theme/useIsShortWindow.js';

export const SubscriptionScreen = () => {
  const access = useAccess();
  const isShortWindow = useIsShortWindow();
  const benefitsCard = (
    <Card>
      <Heading
        title={access.hasAccess ? 'Included' : 'With a subscription'}
        twin="权益"
      />
      <Benefits />
    </Card>
  );
  return (
    <Screen>
      <BackHeader title="Subscription" twin="订阅" />
      {access.phase === 'unknown' ? (
        <Checking />
      ) : (
        <ScrollBody style={styles.body}>
          <StatusCard access={access} />
          {!isShortWindow && benefitsCard}
          <PlanActions access={access} />
          {isShortWindow && benefitsCard}
        </ScrollBody>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({body: {paddingTop: 4}});
