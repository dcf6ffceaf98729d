import {checkSubscription} from '../../../src/features/subscription/index.js';
import {changeSubscription, useStoreSwitches} from '../localBilling.js';
import {Chips, Section} from './Section.js';

const OUTCOMES = [
  ['Succeeds', 'purchased'],
  ['Cancelled', 'cancelled'],
  ['Declined', 'declined'],
  ['Pending', 'pending'],
  ['Store unreachable', 'unreachable'],
];
const ACCOUNTS = [
  ["The learner's own", null],
  ['Shared by all', 'family@example.com'],
];

const describe = subscription => {
  if (!subscription) return 'It holds no subscription.';
  const {plan, state, willRenew, charges} = subscription;
  return `${plan}, ${state}, ${willRenew ? 'renewing' : 'not renewing'}; charges: ${charges}`;
};

const actionsFor = ({state, willRenew}) =>
  state === 'pending'
    ? [
        ['Approve', 'approve'],
        ['Reject', 'refund'],
      ]
    : [
        ...(willRenew ? [['Cancel renewal', 'cancel']] : []),
        ['Refund', 'refund'],
      ];

export const StoreSections = ({subscription, run}) => {
  const switches = useStoreSwitches();
  const handleAction = action =>
    run(() => changeSubscription({action}).then(checkSubscription));
  return (
    <>
      <Section title="Next purchase">
        <Chips
          options={OUTCOMES}
          chosen={switches.nextOutcome}
          onPress={nextOutcome => useStoreSwitches.setState({nextOutcome})}
        />
      </Section>
      <Section title="Store account" detail={describe(subscription)}>
        {subscription && (
          <Chips options={actionsFor(subscription)} onPress={handleAction} />
        )}
        <Chips
          options={ACCOUNTS}
          chosen={switches.account}
          onPress={account => useStoreSwitches.setState({account})}
        />
      </Section>
    </>
  );
};
