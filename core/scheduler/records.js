import {endOfLocalDay, localDateOf} from '../progress/dates.js';
import {asKnown, outcomesOf} from './schedule.js';

/** A review card counts as due for the whole of its day, whatever the hour. */
export const isEarly = (card, now) =>
  card.state === 'review' && Date.parse(card.due) > endOfLocalDay(now);

export const previewGrades = (card, now) =>
  outcomesOf(card, now, {early: isEarly(card, now)});

/** The card and the log that an `answer`, a grade or 'known', leaves behind. */
export const answerCard = (
  before,
  answer,
  {id, now, sessionId, mode = 'reading', elapsedMs},
) => {
  const isKnown = answer === 'known';
  const card = isKnown
    ? asKnown(before, now)
    : previewGrades(before, now)[answer];
  const log = {
    id,
    entryId: card.entryId,
    grade: isKnown ? 'easy' : answer,
    at: new Date(now).toISOString(),
    elapsedMs,
    localDate: localDateOf(now),
    kind: isKnown ? 'known' : 'grade',
    sessionId,
    mode,
    wasNew: before.state === 'new',
    intervalBefore: before.intervalDays,
    intervalAfter: card.intervalDays,
  };
  return {card, log};
};

/** The record that undoes a log. It keeps the log's date, so each day adds up alone. */
export const voidOf = (log, {id, now}) => ({
  ...log,
  id,
  at: new Date(Math.max(now, Date.parse(log.at) + 1)).toISOString(),
  elapsedMs: 0,
  kind: 'void',
  voids: log.id,
});
