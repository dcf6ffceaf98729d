import {addDays, daysBetween} from './dates.js';

const SHORTEST_SPAN_DAYS = 6;

/**
 * `{date, known, started}` for each day up to today, where `started` is known and
 * learning together. It is counted back from today's cards, so it always ends on
 * the figures shown beside it. `days` are study days, oldest first.
 */
export const growthOf = ({
  days,
  today,
  knownCount,
  learningCount,
  spanDays,
}) => {
  const historyDays = days.length ? daysBetween(days[0].date, today) + 1 : 0;
  const span = Math.max(SHORTEST_SPAN_DAYS, Math.min(spanDays, historyDays));
  const earlierDays = [...days];
  const points = [];
  let known = knownCount;
  let started = knownCount + learningCount;

  for (let back = 0; back <= span; back++) {
    const date = addDays(today, -back);
    points.push({date, known, started: Math.max(started, known)});
    while (earlierDays.at(-1)?.date >= date) {
      const day = earlierDays.pop();
      known = Math.max(0, known - day.knownChange);
      started = Math.max(0, started - day.startedCount);
    }
  }
  return points.reverse();
};
