import {createChunkAssembler} from './chunkAssembler.js';
import {chunkIndexes} from './chunks.js';
import {fetchManifest} from './exchange.js';
import {createPackStore} from './packStore.js';
import {runDownload} from './runDownload.js';
import {createShelf} from './shelf.js';
import {blockerOf, isReadable, isRunning} from './state.js';
import {findMissingChunks} from './verify.js';

/**
 * Downloads, installs, updates and deletes the pack. `dependencies`:
 * - `files`: a platform's packFiles adapter.
 * - `storage`: `{get, set}` for JSON values.
 * - `request(path, init)`: authenticated fetch.
 * - `sha256(bytes)`: resolves to a hex digest.
 * - `clock`: `now()`, and `after(ms, callback)`, which returns a cancel function.
 * - `random()`: a number from 0 to 1, for backoff jitter.
 * - `openDictionary(connection)`, and `onSwitch(dictionary | null)`.
 * - `onSetback()`: called after each retryable request error.
 */
export const createDownloader = dependencies => {
  const packStore = createPackStore(dependencies.storage);
  const {getState, dispatch, commitOrApply} = packStore;
  const shelf = createShelf({...dependencies, ...packStore});
  const context = {
    ...dependencies,
    ...packStore,
    shelf,
    assembler: createChunkAssembler(),
    server: {busyUntil: 0},
  };
  let runController = null;
  let pendingChangeCount = 0;
  let lastRun = Promise.resolve();

  /**
   * Aborts the current run, awaits it, calls `applyChange` and starts a new run,
   * so runs never overlap. Resolves when `applyChange` has finished.
   */
  const restartRun = applyChange => {
    runController?.abort();
    runController = new AbortController();
    const {signal} = runController;
    const startRun = () => runDownload({...context, signal});
    pendingChangeCount++;
    const change = lastRun
      .then(applyChange)
      .finally(() => pendingChangeCount--);
    lastRun = change.then(startRun, startRun);
    return change;
  };

  /** Opens the installed pack and resumes an unfinished download. Needs no network. */
  const restoreState = async () => {
    const record = await packStore.readRecord();
    if (!record) {
      return;
    }
    const {target, installed} = record;
    const missing = target
      ? await findMissingChunks(dependencies.files, target).catch(() =>
          chunkIndexes(target),
        )
      : [];
    packStore.applyEvent({type: 'restored', record, missing});
    if (target && !isReadable(target)) {
      dispatch({type: 'cancelled'});
    }
    if (installed) {
      await shelf.openInstalled();
    }
    // The next download reuses the intact chunks of a pack that failed to open.
    const shouldKeepFiles = getState().notice === 'lost';
    restartRun(shouldKeepFiles ? undefined : shelf.sweep);
  };

  const setConditions = conditions => {
    const previousBlocker = blockerOf(getState());
    dispatch({type: 'conditionsChanged', conditions});
    if (
      getState().state === 'downloading' &&
      blockerOf(getState()) !== previousBlocker
    ) {
      restartRun();
    }
  };

  /** Starts, resumes, retries or updates. Does not restart an active run. */
  const startDownload = async ({allowsMetered = false} = {}) => {
    const isActive = isRunning(getState()) && pendingChangeCount === 0;
    const grantsMetered = allowsMetered && !getState().allowsMetered;
    if (!isActive || grantsMetered) {
      await restartRun(() => dispatch({type: 'started', allowsMetered}));
    }
  };

  const pauseDownload = async () => {
    if (getState().state !== 'verifying') {
      await restartRun(() => commitOrApply({type: 'paused'}));
    }
  };

  /** Deletes the partial download and keeps the installed pack. */
  const cancelDownload = () =>
    restartRun(async () => {
      await commitOrApply({type: 'cancelled'});
      await shelf.sweep();
    });

  /** Refreshes `latest` from the manifest. On any error the previous value stays. */
  const checkLatest = () =>
    fetchManifest({...context, signal: new AbortController().signal}).catch(
      () => {},
    );

  return {
    store: packStore.store,
    restoreState,
    setConditions,
    startDownload,
    pauseDownload,
    cancelDownload,
    deletePack: () => restartRun(shelf.remove),
    checkLatest,
    waitUntilIdle: () => lastRun,
  };
};
