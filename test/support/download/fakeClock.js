import {SILENCE_MS as IDLE_TIMEOUT_MS} from '../../../core/download/exchange.js';
import {PROGRESS_INTERVAL_MS} from '../../../core/download/fetchGap.js';

/**
 * The downloader's clock, on virtual time. Backoff timers are recorded in
 * `backoffDelaysMs` and fire immediately unless `holdsBackoffs` is set. The idle
 * timeout fires only on `fireTimers()`. Progress timers never fire.
 */
export const createFakeClock = () => {
  const timers = new Set();
  let time = Date.now();

  const fireTimer = timer => {
    if (timers.delete(timer)) {
      time += timer.delayMs;
      timer.callback();
    }
  };

  const clock = {
    backoffDelaysMs: [],
    holdsBackoffs: false,
    now: () => time,
    after: (delayMs, callback) => {
      if (delayMs === PROGRESS_INTERVAL_MS) {
        return () => {};
      }
      const timer = {delayMs, callback};
      timers.add(timer);
      if (delayMs !== IDLE_TIMEOUT_MS) {
        clock.backoffDelaysMs.push(delayMs);
        if (!clock.holdsBackoffs) {
          setImmediate(fireTimer, timer);
        }
      }
      return () => timers.delete(timer);
    },
    fireTimers: () => [...timers].forEach(fireTimer),
  };
  return clock;
};
