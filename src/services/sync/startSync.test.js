import {emptyLists} from '../../../core/sync/index.js';
import {installFakeDevice} from '../../../test/jest/fakeDevice.js';
import {createSyncApi} from '../api/sync.js';
import {onBackground} from '../foreground.js';
import {openStudy, saveStudy} from '../study/index.js';
import {flushSync, startSync} from './index.js';

jest.mock('../api/sync.js', () => ({createSyncApi: jest.fn()}));
jest.mock('../network.js', () => ({onReconnect: () => () => {}}));
jest.mock('../foreground.js', () => ({
  onForeground: () => () => {},
  onBackground: jest.fn(() => () => {}),
}));

let api;
let stopSync;

// Starts sync, then saves one star whose debounced push has not run yet.
beforeEach(async () => {
  jest.useFakeTimers();
  api = {
    push: jest.fn(async () => ({refused: []})),
    pull: async () => ({
      ...emptyLists(),
      cursor: 0,
      serverTime: new Date().toISOString(),
    }),
  };
  createSyncApi.mockReturnValue(api);
  await installFakeDevice();
  stopSync = await startSync(await openStudy('user'));
  await flushSync();
  await saveStudy({stars: [{entryId: 1, deleted: true}]});
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => {
  stopSync();
  jest.useRealTimers();
});

test('entering the background pushes queued changes immediately', async () => {
  const [handleBackground] = onBackground.mock.lastCall;
  expect(api.push).not.toHaveBeenCalled();
  handleBackground();
  await jest.advanceTimersByTimeAsync(0);
  expect(api.push).toHaveBeenCalledTimes(1);
});

test('flushSync returns 0 after a successful push', async () => {
  expect(await flushSync()).toBe(0);
});

test('flushSync returns the queue length when the push fails', async () => {
  api.push.mockRejectedValue({isNetwork: true});
  expect(await flushSync()).toBe(1);
});

test('flushSync returns the queue length when the push times out', async () => {
  api.push.mockReturnValue(new Promise(() => {}));
  const pendingFlush = flushSync();
  await jest.advanceTimersByTimeAsync(8000);
  expect(await pendingFlush).toBe(1);
});
