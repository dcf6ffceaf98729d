import {setTimeout as sleep} from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;

/** Polls `condition` until it returns a truthy value. Throws after `timeoutMs`. */
export const waitUntil = async (condition, timeoutMs = 60_000) => {
  const deadline = performance.now() + timeoutMs;
  while (!(await condition())) {
    if (performance.now() > deadline) {
      throw new Error(`${condition} is still false after ${timeoutMs} ms.`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
};
