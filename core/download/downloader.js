import {createChunkAssembler} from './chunkAssembler.js';
import {chunkIndexes} from './chunks.js';
import {fetchManifest} from './exchange.js';
import {createPackStore} from './packStore.js';
import {runDownload} from './runDownload.js';
import {createShelf} from './shelf.js';
import {blockerOf, isReadable, isRunning} from './state.js';
import {findMissingChunks} from './verify.js';

/**
 * The pack's whole life on a device. It is handed:
 * - `files`: a platform's packFiles, and `storage`: `{get, set}` of JSON values;
 * - `request(path, init)`: fetch with the session, and `sha256(bytes)`: a hex digest;
 * - `clock`: `now()`, and `after(ms, callback)`, which gives its canceller; `random()`;
 * - `openDictionary(connection)`, and `onSwitch(dictionary or null)`;
 * - `onSetback()`: a request went wrong, so the network is worth a look.
 */
export const createDownloader = parts => {
  const {store, apply, readRecord, ...machine} = createPackStore(parts.storage);
  const {getState, dispatch} = machine;
  const shelf = createShelf({...parts, ...machine});
  const shared = {
    ...parts,
    ...machine,
    shelf,
    assembler: createChunkAssembler(),
    server: {busyUntil: 0},
  };
  let running = null;
  let settled = Promise.resolve();

  /** Stops the run, makes a change, and runs again if there is work. So runs never overlap. */
  const interrupt = change => {
    running?.abort();
    running = new AbortController();
    const {signal} = running;
    const runAgain = () => runDownload({...shared, signal});
    const changed = settled.then(change);
    settled = changed.then(runAgain, runAgain);
    return changed;
  };

  /** Opens the installed pack and picks up an unfinished download, from the device alone. */
  const restore = async () => {
    const record = await readRecord();
    if (!record) {
      return;
    }
    const {target, installed} = record;
    const missing = target
      ? await findMissingChunks(parts.files, target).catch(() =>
          chunkIndexes(target),
        )
      : [];
    apply({type: 'restored', record, missing});
    if (target && !isReadable(target)) {
      dispatch({type: 'cancelled'});
    }
    if (installed) {
      await shelf.openInstalled();
    }
    // What is left of a lost pack may spare most of the next download.
    interrupt(() => getState().notice !== 'lost' && shelf.sweep());
  };

  const setConditions = conditions => {
    const blocker = blockerOf(getState());
    dispatch({type: 'conditionsChanged', conditions});
    if (
      getState().state === 'downloading' &&
      blockerOf(getState()) !== blocker
    ) {
      interrupt();
    }
  };

  /** Starts, resumes, retries or updates. */
  const start = async ({allowsMetered = false} = {}) => {
    const pack = getState();
    const liftsBlock =
      allowsMetered && !pack.allowsMetered && pack.state === 'downloading';
    if (!isRunning(pack) || liftsBlock || running.isStopping) {
      await interrupt(() => dispatch({type: 'started', allowsMetered}));
    }
  };

  /** Marks the run, so that a start right behind a stop is not taken for a second tap. */
  const stop = async change => {
    const stopped = interrupt(change);
    const run = Object.assign(running, {isStopping: true});
    await stopped.finally(() => (run.isStopping = false));
  };

  return {
    store,
    restore,
    setConditions,
    start,
    pause: async () => {
      if (getState().state !== 'verifying') {
        await stop(() => dispatch({type: 'paused'}));
      }
    },
    /** Drops the download and keeps the installed pack. */
    cancel: () =>
      stop(() => {
        dispatch({type: 'cancelled'});
        return shelf.sweep();
      }),
    remove: () => stop(shelf.remove),
    /** Asks what the server offers, and tells whether it answered. */
    checkLatest: () =>
      fetchManifest({...shared, signal: new AbortController().signal}).then(
        () => true,
        () => false,
      ),
    /** Resolves when the work in hand has come to rest. */
    settled: () => settled,
  };
};
