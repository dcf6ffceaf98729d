const SYNC_DELAYS = {
  afterChange: 500,
  whenIdle: 60_000,
  firstRetry: 2000,
  longestRetry: 300_000,
};

/**
 * Decides when `sync` runs: soon after a change, now and then when idle, and ever
 * less often while it fails. Runs never overlap.
 */
export const createSyncLoop = ({sync, random = Math.random}) => {
  let timer = null;
  let isHurrying = false;
  let failures = 0;
  let stopped = false;
  let current = Promise.resolve();
  let next = null;

  const wait = delay => {
    clearTimeout(timer);
    timer = stopped ? null : setTimeout(runNow, delay);
  };

  const retryDelay = error => {
    const {firstRetry, longestRetry} = SYNC_DELAYS;
    const full = Math.min(firstRetry * 2 ** (failures - 1), longestRetry);
    return Math.max(
      (full * (1 + random())) / 2,
      (error.retryAfter ?? 0) * 1000,
    );
  };

  const run = async () => {
    next = null;
    isHurrying = false;
    clearTimeout(timer);
    if (stopped) {
      return;
    }
    try {
      await sync();
      failures = 0;
      wait(isHurrying ? SYNC_DELAYS.afterChange : SYNC_DELAYS.whenIdle);
    } catch (error) {
      failures += 1;
      wait(retryDelay(error));
    }
  };

  /** Resolves after a run that began after this call, whether or not it worked. */
  const runNow = () => {
    next ??= current = current.then(run);
    return next;
  };

  return {
    runNow,
    runSoon: () => {
      if (!isHurrying && failures === 0) {
        wait(SYNC_DELAYS.afterChange);
      }
      isHurrying = true;
    },
    stop: () => {
      stopped = true;
      clearTimeout(timer);
    },
  };
};
