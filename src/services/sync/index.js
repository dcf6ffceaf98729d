import dayjs from 'dayjs';
import {
  createSyncLoop,
  exchange,
  isCursorPastCards,
} from '../../../core/sync/index.js';
import {now} from '../../config/outside.js';
import {createAccountStore} from '../../store/accountStore.js';
import {createSyncApi} from '../api/sync.js';
import {onBackground, onForeground} from '../foreground.js';
import {onReconnect} from '../network.js';
import {onStudyChange} from '../study/index.js';
import {fillWords} from './fillWords.js';

const FLUSH_TIMEOUT_MS = 8000;

/** `waiting` counts the records that the server lacks, the `refused` among them. */
export const useSyncStatus = createAccountStore({
  waiting: 0,
  refused: 0,
  syncedAt: null,
  hasPulledCards: false,
  isSyncing: false,
  error: null,
});

/** True until this device's first pull delivers the account's cards or fails. */
export const useIsRestoringCards = () =>
  useSyncStatus(status => !status.hasPulledCards && !status.error);

let syncNow = async () => {};

/** Syncs now, and gives the number of changes that still wait. It never rejects. */
export const flushSync = async () => {
  let timer;
  await Promise.race([
    syncNow().catch(() => {}),
    new Promise(resolve => (timer = setTimeout(resolve, FLUSH_TIMEOUT_MS))),
  ]);
  clearTimeout(timer);
  return useSyncStatus.getState().waiting;
};

/** Keeps an account's store in step with the server. Gives the function that stops it. */
export const startSync = async store => {
  // Aborting keeps this account's records from going out under the next one's token.
  const session = new AbortController();
  const api = createSyncApi(session.signal);

  const report = async changes => {
    const counts = await store.queue.count();
    const {syncedAt, cursor} = store.syncState();
    const hasPulledCards = syncedAt !== null || isCursorPastCards(cursor);
    if (!session.signal.aborted) {
      useSyncStatus.setState({...counts, syncedAt, hasPulledCards, ...changes});
    }
  };

  const sync = async () => {
    const utcOffsetMinutes = dayjs(now()).utcOffset();
    try {
      await report({isSyncing: true});
      await exchange({store, api, clock: {now}, utcOffsetMinutes});
      await report({isSyncing: false, error: null});
    } catch (error) {
      await report({isSyncing: false, error});
      throw error;
    }
    // The records are safe without their words, and the next sync tries again.
    await fillWords(store).catch(() => {});
  };

  const loop = createSyncLoop({sync});
  syncNow = () => store.queue.retryRefused().then(loop.runNow);
  const subscriptions = [
    onReconnect(loop.runNow),
    onForeground(loop.runNow),
    // Timers stop in the background, so a debounced sync would not start.
    onBackground(() => {
      if (useSyncStatus.getState().waiting > 0) {
        loop.runNow();
      }
    }),
    onStudyChange(({pulled}) => {
      if (!pulled) {
        loop.runSoon();
        report().catch(() => {});
      }
    }),
  ];

  await report();
  // A newer server may take what an older one refused.
  await store.queue.retryRefused();
  loop.runNow();

  return () => {
    session.abort();
    loop.stop();
    subscriptions.forEach(unsubscribe => unsubscribe());
  };
};
