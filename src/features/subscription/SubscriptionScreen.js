import {
  BackHeader,
  Card,
  Heading,
  Screen,
  ScrollBody,
} from '../../components/index.js';
import {StyleSheet} from 'react-native';
import {Benefits} from './Benefits.js';
import {Checking} from './Checking.js';
import {PlanActions} from './PlanActions.js';
import {useAccess} from './state/store.js';
import {StatusCard} from './StatusCard.js';

export const SubscriptionScreen = () => {
  const access = useAccess();
  return (
    <Screen>
      <BackHeader title="Subscription" twin="订阅" />
      {access.phase === 'unknown' ? (
        <Checking />
      ) : (
        <ScrollBody style={styles.body}>
          <StatusCard access={access} />
          <Card>
            <Heading
              title={access.hasAccess ? 'Included' : 'With a subscription'}
              twin="权益"
            />
            <Benefits />
          </Card>
          <PlanActions access={access} />
        </ScrollBody>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({body: {paddingTop: 4}});
