import {act} from '@testing-library/react-native';
import {DAY_MS} from '../../core/access/index.js';
import {handIn} from '../../src/config/outside.js';
import {checkSubscription} from '../../src/features/subscription/index.js';
import {useNetwork} from '../../src/services/network.js';
import {startSession} from '../../src/services/session.js';
import {createSession, installFakeDevice} from './fakeDevice.js';
import {stubApi} from './stubApi.js';

const SERVER_TIME = Date.UTC(2027, 2, 1, 12);

const getTimestamp = dayOffset =>
  new Date(SERVER_TIME + dayOffset * DAY_MS).toISOString();

/** Returns a `GET /me/entitlement` body that expires `daysLeft` days after SERVER_TIME. */
export const createEntitlement = ({
  status,
  daysLeft,
  plan = null,
  willRenew = false,
}) => ({
  status,
  plan,
  willRenew,
  expiresAt: getTimestamp(daysLeft),
  renewsAt: willRenew ? getTimestamp(daysLeft) : null,
  hadTrialBefore: false,
  openEntries: [],
  areEntriesFixed: false,
  serverTime: getTimestamp(0),
});

export const createFakeBilling = overrides => ({
  getPlans: async () => [
    {id: 'monthly', price: 10, currency: 'USD'},
    {id: 'annual', price: 72, currency: 'USD'},
  ],
  purchase: async () => ({outcome: 'purchased', receipt: 'receipt'}),
  restore: async () => [],
  getEntitlement: async () => ({status: 'expired'}),
  ...overrides,
});

const setDeviceClock = dayOffset =>
  handIn({clock: {now: () => SERVER_TIME + dayOffset * DAY_MS}});

export const stubEntitlement = entitlement =>
  stubApi({
    '/auth/refresh': () => ({data: createSession('user', 1)}),
    '/me/entitlement': () => ({data: entitlement}),
  });

/** Signs in on a new device, loads `entitlement`, then makes the API unreachable. */
export const signInWithEntitlement = async (
  entitlement,
  billing = createFakeBilling(),
) => {
  await installFakeDevice();
  handIn({billing});
  setDeviceClock(0);
  useNetwork.setState({online: true});
  stubEntitlement(entitlement);
  await startSession(createSession('user'));
  await checkSubscription();
  stubApi({});
};

/** Runs the check that the app makes when it returns to the foreground. */
export const recheckSubscription = () => act(checkSubscription);

/** Sets the device clock to SERVER_TIME plus `dayOffset` days, then rechecks. */
export const moveDeviceClock = dayOffset => {
  setDeviceClock(dayOffset);
  return recheckSubscription();
};
