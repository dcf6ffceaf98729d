import {fireEvent, screen} from '@testing-library/react-native';
import {Linking, Platform} from 'react-native';
import {renderInStack} from '../../../test/jest/renderInStack.js';
import {
  createEntitlement,
  signInWithEntitlement,
} from '../../../test/jest/subscriptionFixtures.js';
import {SubscriptionScreen} from './SubscriptionScreen.js';

const STORE_HOSTS = {ios: 'apps.apple.com', android: 'play.google.com'};

const renderMonthlySubscription = async ({willRenew}) => {
  await signInWithEntitlement(
    createEntitlement({
      status: 'active',
      plan: 'monthly',
      daysLeft: 9,
      willRenew,
    }),
  );
  await renderInStack(<SubscriptionScreen />);
  await screen.findByText('Switch to $72.00 a year');
};

test('a renewing subscription links to the store of the platform', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await renderMonthlySubscription({willRenew: true});
  fireEvent.press(screen.getByText('Manage in the store'));
  expect(openURL).toHaveBeenCalledWith(
    expect.stringContaining(STORE_HOSTS[Platform.OS]),
  );
});

test('a cancelled subscription offers renewal', async () => {
  await renderMonthlySubscription({willRenew: false});
  expect(screen.getByText('Renew at $10.00 a month')).toBeOnTheScreen();
});
