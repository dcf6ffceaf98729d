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
const correctRateOf = answers =>
  answers.length ? answers.filter(isCorrect).length / answers.length : null;

/** By how many words standing logs moved the count of known words. */
const knownChangeOf = answers =>
  answers.filter(log => isKnownInterval(log.intervalAfter)).length -
  answers.filter(log => isKnownInterval(log.intervalBefore)).length;

const groupsOf = (logs, field) => {
  const groups = new Map(logs.map(log => [log[field], []]));
  logs.forEach(log => groups.get(log[field]).push(log));
  return [...groups.values()];
};

const tallyOf = answers => ({
  mode: answers[0].mode,
  answers: answers.length,
  correct: answers.filter(isCorrect).length,
});

/** What a session's standing logs add up to. */
export const totalsOf = answers => ({
  cardCount: new Set(answers.map(log => log.entryId)).size,
  startedCount: answers.filter(log => log.wasNew).length,
  correctRate: correctRateOf(answers),
  elapsedMs: answers.reduce((total, log) => total + log.elapsedMs, 0),
  knownChange: knownChangeOf(answers),
});

const sessionOf = answers => ({
  startedAt: answers.map(log => log.at).sort()[0],
  ...totalsOf(answers),
});

/**
 * One date's totals from all of its logs. `reviewCount` is every answer, so a day
 * counts for the streak when it is above 0. `newCount` uses up the daily goal, which
 * a word marked as already known does not. The `details` spare screens from
 * reading logs.
 */
export const studyDayOf = (date, logs) => {
  const answers = standingLogs(logs);
  // New and just-missed cards are always read, and would drag reading down.
  const fromMemory = answers.filter(log => log.intervalBefore >= 1);
  return {
    date,
    newCount: answers.filter(log => log.wasNew && log.kind !== 'known').length,
    reviewCount: answers.length,
    correctRate: correctRateOf(answers) ?? 0,
    details: {
      startedCount: answers.filter(log => log.wasNew).length,
      knownChange: knownChangeOf(answers),
      modes: groupsOf(fromMemory, 'mode').map(tallyOf),
      sessions: groupsOf(answers, 'sessionId')
        .map(sessionOf)
        .sort((a, b) => Date.parse(b.startedAt) - Date.parse(a.startedAt)),
    },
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
