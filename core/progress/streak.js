import {addDays} from './dates.js';

const runEndingOn = (studied, date) => {
  let length = 0;
  while (studied.has(addDays(date, -length))) {
    length += 1;
  }
  return length;
};

/**
 * Days in a row with a review, from their dates in any order. It is alive until
 * today ends, and includes tomorrow for someone who has just travelled west.
 */
export const streakOf = (dates, today) => {
  const studied = new Set(dates);
  const runTo = offset => runEndingOn(studied, addDays(today, offset));
  return Math.max(runTo(1), runTo(0), runTo(-1));
};

export const longestStreakOf = dates => {
  const studied = new Set(dates);
  return dates
    .filter(date => !studied.has(addDays(date, 1)))
    .reduce((longest, end) => Math.max(longest, runEndingOn(studied, end)), 0);
};
