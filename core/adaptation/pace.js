import {addDays, correctRateBetween} from '../progress/index.js';

export const BACKLOG_LIMIT = 100;
export const CORRECT_RATE_FLOOR = 0.75;

const reasonToHalve = (dueCount, correctRate) => {
  if (dueCount > BACKLOG_LIMIT) {
    return 'backlog';
  }
  return correctRate !== null && correctRate < CORRECT_RATE_FLOOR
    ? 'accuracy'
    : null;
};

/**
 * Today's pace: `halvedFor` is 'backlog', 'accuracy' or null. The `earlier`
 * decision stands all day, so the count doesn't jump as the learner works, unless
 * sync has since brought in past days that it didn't know of.
 */
export const decidePace = ({earlier, today, days, dueCount}) => {
  const pastAnswers = days
    .filter(day => day.date < today)
    .reduce((total, day) => total + day.reviewCount, 0);
  const isUntouched = !pastAnswers && !days.some(day => day.date === today);
  if (
    earlier?.date === today &&
    earlier.pastAnswers === pastAnswers &&
    !isUntouched
  ) {
    return earlier;
  }
  const rate = correctRateBetween(days, addDays(today, -7), addDays(today, -1));
  return {date: today, pastAnswers, halvedFor: reasonToHalve(dueCount, rate)};
};

export const newCardsPerDay = (dailyNewGoal, pace) =>
  pace.halvedFor ? Math.ceil(dailyNewGoal / 2) : dailyNewGoal;
