import {KNOWN_INTERVAL_DAYS} from '../scheduler/schedule.js';

export {KNOWN_INTERVAL_DAYS};

const LEVEL_THRESHOLDS = [150, 300, 600, 1200, 2500, 5000];

export const isKnownInterval = days => days >= KNOWN_INTERVAL_DAYS;

/** 'new', 'learning' or 'known', from the interval of a word's card if it has one. */
export const stageOf = intervalDays => {
  if (!intervalDays) {
    return 'new';
  }
  return isKnownInterval(intervalDays) ? 'known' : 'learning';
};

/** The number of thresholds reached, and at least 1. */
export const levelOf = knownCount =>
  Math.max(1, LEVEL_THRESHOLDS.filter(words => knownCount >= words).length);

/** Null at the top level. */
export const wordsToNextLevel = knownCount => {
  const threshold = LEVEL_THRESHOLDS[levelOf(knownCount)];
  return threshold ? threshold - knownCount : null;
};

/** How far, from 0 to 1, a count of words goes towards each level. */
export const levelShares = count => {
  const starts = [0, ...LEVEL_THRESHOLDS.slice(1)];
  const towards = (end, index) =>
    Math.min(1, Math.max(0, (count - starts[index]) / (end - starts[index])));
  return [1, ...starts.slice(1).map(towards)];
};
