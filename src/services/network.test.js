import NetInfo from '@react-native-community/netinfo';
import {stubApi} from '../../test/jest/stubApi.js';
import {useNetwork, watchNetwork} from './network.js';

const WIFI = {type: 'wifi', isConnected: true, isInternetReachable: true};
const NO_CONNECTION = {type: 'none', isConnected: false};
const HEALTHY_API = {'/health': () => ({data: {app: 'cidou'}})};

jest.useFakeTimers();
watchNetwork();
const [[emitConnectionState]] = NetInfo.addEventListener.mock.calls;

const changeConnection = async state => {
  emitConnectionState(state);
  await jest.advanceTimersByTimeAsync(0);
};

const isOnline = () => useNetwork.getState().online;

beforeEach(() => changeConnection(NO_CONNECTION));

test("a reachable API is online although Android's own check fails", async () => {
  stubApi(HEALTHY_API);
  await changeConnection({...WIFI, isInternetReachable: false});
  expect(isOnline()).toBe(true);
});

test("an unreachable API is offline although Android's own check passes", async () => {
  stubApi({});
  useNetwork.setState({online: true});
  await changeConnection(WIFI);
  expect(isOnline()).toBe(false);
});

test('a captive portal is offline', async () => {
  stubApi({'/health': () => ({data: '<html>Sign in</html>'})});
  useNetwork.setState({online: true});
  await changeConnection(WIFI);
  expect(isOnline()).toBe(false);
});

test('a failed probe is retried', async () => {
  stubApi({});
  await changeConnection(WIFI);
  stubApi(HEALTHY_API);
  await jest.runOnlyPendingTimersAsync();
  expect(isOnline()).toBe(true);
});

test('a probe that ends after a disconnection is ignored', async () => {
  stubApi(HEALTHY_API);
  emitConnectionState(WIFI);
  await changeConnection(NO_CONNECTION);
  expect(isOnline()).toBe(false);
});

test('a cellular connection is metered', async () => {
  await changeConnection({...WIFI, type: 'cellular'});
  expect(useNetwork.getState().metered).toBe(true);
});
