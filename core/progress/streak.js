import {DAY_MS} from '../access/durations.js';

const toDayNumber = date => Date.parse(date) / DAY_MS;

const countConsecutiveDays = (dayNumbers, lastDayNumber) => {
  let dayCount = 0;
  while (dayNumbers.has(lastDayNumber - dayCount)) {
    dayCount += 1;
  }
  return dayCount;
};

/**
 * Counts the consecutive `dates` (in any order) that end yesterday, today or
 * tomorrow. Tomorrow occurs after the device moves to an earlier time zone.
 */
export const streakOf = (dates, today) => {
  const dayNumbers = new Set(dates.map(toDayNumber));
  const lengths = [-1, 0, 1].map(offset =>
    countConsecutiveDays(dayNumbers, toDayNumber(today) + offset),
  );
  return Math.max(...lengths);
};

export const longestStreakOf = dates => {
  const dayNumbers = new Set(dates.map(toDayNumber));
  const lengths = [...dayNumbers]
    .filter(dayNumber => !dayNumbers.has(dayNumber + 1))
    .map(dayNumber => countConsecutiveDays(dayNumbers, dayNumber));
  return Math.max(0, ...lengths);
};
