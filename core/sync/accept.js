import {studyDayOf} from '../progress/index.js';
import {clampStamps, compareVersions, mergeVersions} from './merge.js';
import {STAMPED_LISTS} from './records.js';

/** The calendar date at a time, `utcOffsetMinutes` east of Greenwich. */
export const dateAtOffset = (time, utcOffsetMinutes) =>
  new Date(time + utcOffsetMinutes * 60_000).toISOString().slice(0, 10);

/** The study days of whole dates' logs. */
export const studyDaysOf = logs => {
  const byDate = new Map(logs.map(log => [log.localDate, []]));
  logs.forEach(log => byDate.get(log.localDate).push(log));
  return [...byDate].map(([date, ofDate]) => studyDayOf(date, ofDate));
};

const valuesOf = (records, field) => records.map(record => record[field]);

const acceptVersions = async (account, list, records, now) => {
  const held = await account.find(
    list,
    'entryId',
    valuesOf(records, 'entryId'),
  );
  const versions = new Map(held.map(record => [record.entryId, record]));
  const changed = new Map();
  for (const record of records) {
    const before = versions.get(record.entryId);
    const winner = mergeVersions(before, clampStamps(record, now));
    versions.set(record.entryId, winner);
    // A sender that lost may have pulled past the winner, so it is written again.
    if (winner !== before || compareVersions(winner, record) !== 0) {
      changed.set(record.entryId, winner);
    }
  }
  await account.write(list, [...changed.values()]);
};

const acceptLogs = async (account, logs) => {
  const held = await account.find('reviewLogs', 'id', valuesOf(logs, 'id'));
  const seen = new Set(valuesOf(held, 'id'));
  const fresh = logs
    .filter(log => !seen.has(log.id) && seen.add(log.id))
    .map(log => ({
      ...log,
      localDate:
        log.localDate ??
        dateAtOffset(Date.parse(log.at), account.utcOffsetMinutes),
    }));
  await account.write('reviewLogs', fresh);
  return valuesOf(fresh, 'localDate');
};

const acceptDays = async (account, postedDays, loggedDates) => {
  const dates = [...new Set([...valuesOf(postedDays, 'date'), ...loggedDates])];
  const logs = await account.find('reviewLogs', 'localDate', dates);
  const days = new Map(
    [...postedDays, ...studyDaysOf(logs)].map(day => [day.date, day]),
  );
  await account.write('studyDays', [...days.values()]);
};

/**
 * Merges valid pushed lists into an account that nobody else is writing.
 * `account.find(list, field, values)` reads records, and `account.write(list,
 * records)` saves each under a new revision.
 */
export const acceptChanges = async (account, lists, now) => {
  for (const list of STAMPED_LISTS) {
    await acceptVersions(account, list, lists[list], now);
  }
  const loggedDates = await acceptLogs(account, lists.reviewLogs);
  await acceptDays(account, lists.studyDays, loggedDates);
};
