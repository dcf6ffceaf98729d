import {act, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {renderInStack} from '../../../test/jest/renderInStack.js';
import {stubApi} from '../../../test/jest/stubApi.js';
import {
  createEntitlement,
  moveDeviceClock,
  recheckSubscription,
  signInWithEntitlement,
  stubEntitlement,
} from '../../../test/jest/subscriptionFixtures.js';
import {http} from '../../services/http/index.js';
import {Gate} from './Gate.js';
import {watchSubscription} from './state/watchSubscription.js';

const TRIAL = createEntitlement({status: 'trial', daysLeft: 7});
const MONTHLY = {status: 'active', plan: 'monthly', daysLeft: 30};

const renderGate = async (entitlement, billing) => {
  await signInWithEntitlement(entitlement, billing);
  await renderInStack(
    <Gate feature="review">
      <Text>Gated content</Text>
    </Gate>,
  );
};

const expectContent = async () =>
  expect(await screen.findByText('Gated content')).toBeOnTheScreen();

const expectPaywall = async () =>
  expect(await screen.findByText(/^Subscribe for/)).toBeOnTheScreen();

test('a trial has no grace period offline', async () => {
  await renderGate(TRIAL);
  await moveDeviceClock(6.99);
  await expectContent();
  await moveDeviceClock(7);
  await expectPaywall();
});

test('a renewing subscription has seven days of grace offline', async () => {
  await renderGate(createEntitlement({...MONTHLY, willRenew: true}));
  await moveDeviceClock(36.99);
  await expectContent();
  await moveDeviceClock(37);
  await expectPaywall();
});

test('a cancelled subscription has no grace period offline', async () => {
  await renderGate(createEntitlement(MONTHLY));
  await moveDeviceClock(29.99);
  await expectContent();
  await moveDeviceClock(30);
  await expectPaywall();
});

test('setting the device clock back does not reopen an expired trial', async () => {
  await renderGate(TRIAL);
  await moveDeviceClock(8);
  await moveDeviceClock(1);
  await expectPaywall();
});

test('setting the device clock back does not extend a running trial', async () => {
  await renderGate(TRIAL);
  await moveDeviceClock(-30);
  await moveDeviceClock(-23);
  await expectPaywall();
});

test('the server time corrects a device clock that jumped forward', async () => {
  await renderGate(TRIAL);
  await moveDeviceClock(365);
  await expectPaywall();

  stubEntitlement(TRIAL);
  await recheckSubscription();
  await expectContent();
});

test('the trial works with billing=null', async () => {
  await renderGate(TRIAL, null);
  await expectContent();
});

test('a 402 response shows the paywall before the device clock expires the trial', async () => {
  await renderGate(TRIAL);
  const stopWatching = await act(async () => watchSubscription());
  stubApi({
    '/tutor/messages': () => ({status: 402}),
    '/me/entitlement': () => ({data: {...TRIAL, status: 'expired'}}),
  });

  await act(() => Promise.allSettled([http.post('/tutor/messages')]));
  stopWatching();
  await expectPaywall();
});
