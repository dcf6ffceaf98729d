import {KNOWN_INTERVAL_DAYS} from '../scheduler/schedule.js';

export {KNOWN_INTERVAL_DAYS};

export const LEVEL_THRESHOLDS = [150, 300, 600, 1200, 2500, 5000];

export const isKnownInterval = days => days >= KNOWN_INTERVAL_DAYS;

/** The number of thresholds reached, and at least 1. */
export const levelOf = knownCount =>
  Math.max(1, LEVEL_THRESHOLDS.filter(words => knownCount >= words).length);

/**
 * `shares` says how full each level's segment is. `next` is the threshold ahead,
 * as `{level, wordsToGo}`, or null past the last.
 */
export const levelProgress = knownCount => {
  const ahead = LEVEL_THRESHOLDS.findIndex(words => knownCount < words);
  return {
    level: levelOf(knownCount),
    next:
      ahead < 0
        ? null
        : {level: ahead + 1, wordsToGo: LEVEL_THRESHOLDS[ahead] - knownCount},
    shares: LEVEL_THRESHOLDS.map((end, index) => {
      const start = LEVEL_THRESHOLDS[index - 1] ?? 0;
      return Math.min(1, Math.max(0, (knownCount - start) / (end - start)));
    }),
  };
};
