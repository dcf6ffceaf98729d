import {isKnownInterval} from './level.js';

/** A log from a client that stamps no local date counts on its UTC date. */
export const dateOfLog = log => log.localDate ?? log.at.slice(0, 10);

export const isCorrect = log => log.grade !== 'again';

/** The answers that stand: neither voiding records nor what they undo. */
export const standingLogs = logs => {
  const voided = new Set(logs.flatMap(log => log.voids ?? []));
  return logs.filter(log => log.kind !== 'void' && !voided.has(log.id));
};

/** The share of standing logs that are right, or null with none. */
export const correctRateOf = answers =>
  answers.length ? answers.filter(isCorrect).length / answers.length : null;

/** By how many words standing logs moved the count of known words. */
export const knownChangeOf = answers =>
  answers.filter(log => isKnownInterval(log.intervalAfter)).length -
  answers.filter(log => isKnownInterval(log.intervalBefore)).length;

/**
 * One date's totals from all of its logs. `reviewCount` is every answer, so a day
 * counts for the streak when it is above 0. `newCount` uses up the daily goal;
 * `startedCount` also has the new words marked as already known.
 */
export const studyDayOf = (date, logs) => {
  const answers = standingLogs(logs);
  const firsts = answers.filter(log => log.wasNew);
  return {
    date,
    newCount: firsts.filter(log => log.kind !== 'known').length,
    reviewCount: answers.length,
    correctRate: correctRateOf(answers) ?? 0,
    startedCount: firsts.length,
    knownChange: knownChangeOf(answers),
  };
};

/** The share right over the days from one date to another, or null with no answers. */
export const correctRateBetween = (days, from, to) => {
  const within = days.filter(day => day.date >= from && day.date <= to);
  const sum = count => within.reduce((total, day) => total + count(day), 0);
  const answers = sum(day => day.reviewCount);
  const right = sum(day => Math.round(day.correctRate * day.reviewCount));
  return answers ? right / answers : null;
};
