import {backoffDelay} from './backoff.js';
import {isSamePack} from './chunks.js';
import {Failure, Setback, stopIfAborted} from './errors.js';
import {fetchManifest} from './exchange.js';
import {fetchGap} from './fetchGap.js';
import {explainStorageError, requireSpace} from './space.js';
import {blockerOf, isReadable, isRunning} from './state.js';
import {findDamagedChunks, findMissingChunks} from './verify.js';

const SIGNS_OF_A_NEW_PACK = ['gone', 'range', 'corrupt'];

const sleep = ({clock, signal}, ms) =>
  new Promise(resolve => {
    const wake = () => {
      cancelTimer();
      signal.removeEventListener('abort', wake);
      resolve();
    };
    const cancelTimer = clock.after(ms, wake);
    signal.addEventListener('abort', wake);
  });

const aimAt = async (run, manifest) => {
  if (isSamePack(manifest, run.getState().installed)) {
    run.dispatch({type: 'cancelled'});
  } else if (isReadable(manifest)) {
    const missing = await findMissingChunks(run.files, manifest);
    await run.commit({type: 'targeted', manifest, missing});
  } else {
    throw new Failure('format');
  }
  await run.shelf.sweep();
};

/** A download stays with its pack for as long as the server has it. */
const fetchOrMoveOn = async run => {
  const {target} = run.getState();
  try {
    await fetchGap(run);
  } catch (error) {
    if (!SIGNS_OF_A_NEW_PACK.includes(error.kind)) {
      throw error;
    }
    const latest = await fetchManifest(run);
    const isWithdrawn = error.kind === 'gone' || latest.url === target.url;
    const hasChanged = !isSamePack(latest, target) || latest.url !== target.url;
    if (!isWithdrawn || !hasChanged) {
      throw error;
    }
    await aimAt(run, latest);
  }
};

const verifyAndInstall = async run => {
  const {target} = run.getState();
  run.dispatch({type: 'downloaded'});
  const missing = await findDamagedChunks(run, target);
  stopIfAborted(run.signal);
  if (missing.length > 0) {
    // A disk that spoils its repairs too would be fed for ever.
    if (++run.counters.repairs > 1) {
      throw new Error('The disk does not keep what is written to it.');
    }
    run.dispatch({type: 'foundDamage', missing});
    return;
  }
  run.dispatch({type: 'verified'});
  await run.shelf.install(target, run.signal);
};

const isComplete = ({target, missing}) =>
  target !== null && missing.length === 0;

const takeStep = async run => {
  const pack = run.getState();
  if (!pack.target) {
    await aimAt(run, await fetchManifest(run));
    return;
  }
  await requireSpace(run);
  stopIfAborted(run.signal);
  await (isComplete(pack) ? verifyAndInstall(run) : fetchOrMoveOn(run));
};

const holdOff = async (run, kind, ms) => {
  stopIfAborted(run.signal);
  const sleeping = sleep(run, ms);
  run.dispatch({type: 'setBack', kind, at: run.clock.now() + ms});
  await sleeping;
};

const stepUntilDone = async run => {
  const {clock, getState, server, signal} = run;
  const canGoOn = pack =>
    isRunning(pack) && (isComplete(pack) || !blockerOf(pack));
  let setbacks = 0;

  // Reconnecting or resuming cuts our own backoff short, but not the server's wish.
  if (canGoOn(getState()) && server.busyUntil > clock.now()) {
    await holdOff(run, 'server', server.busyUntil - clock.now());
  }
  while (!signal.aborted && canGoOn(getState())) {
    const bytesBefore = getState().downloadedBytes;
    server.busyUntil = 0;
    try {
      await takeStep(run);
      setbacks = 0;
    } catch (error) {
      if (signal.aborted || !(error instanceof Setback)) {
        throw error;
      }
      setbacks = getState().downloadedBytes > bytesBefore ? 1 : setbacks + 1;
      server.busyUntil = error.retryAfterMs && clock.now() + error.retryAfterMs;
      run.onSetback();
      await holdOff(
        run,
        error.kind,
        error.retryAfterMs + backoffDelay(setbacks, run.random),
      );
    }
  }
};

/** Works until the pack is installed, the download fails or is blocked, or `signal` stops it. */
export const runDownload = async parts => {
  const run = {
    ...parts,
    counters: {fullResponses: 0, repairs: 0, corruptAttempts: {}},
  };
  try {
    await stepUntilDone(run);
  } catch (error) {
    if (!run.signal.aborted) {
      const {failure} =
        error instanceof Failure ? error : await explainStorageError(run);
      run.dispatch({type: 'failed', failure});
    }
  }
};
