import {mapInBatches} from '../mapInBatches.js';
import {studyDayOf} from '../progress/index.js';
import {clampStamps, compareVersions, mergeVersions} from './merge.js';
import {STAMPED_LISTS} from './records.js';

/** The number of records that the server processes in one event loop turn. */
export const RECORD_BATCH_SIZE = 1000;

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
  const daysByDate = new Map(postedDays.map(day => [day.date, day]));
  const dates = [...new Set([...daysByDate.keys(), ...loggedDates])];
  await mapInBatches(dates, RECORD_BATCH_SIZE, async batch => {
    for (const day of await account.deriveStudyDays(batch)) {
      daysByDate.set(day.date, day);
    }
    const days = batch.map(date => daysByDate.get(date));
    await account.write('studyDays', days);
  });
};

/**
 * Merges validated `lists` into a locked `account`. `account.find(list, field,
 * values)` reads records, `account.write(list, records)` saves each under a new
 * revision, and `account.deriveStudyDays(dates)` totals the logs of `dates`.
 */
export const acceptChanges = async (account, lists, now) => {
  for (const list of STAMPED_LISTS) {
    await mapInBatches(lists[list], RECORD_BATCH_SIZE, batch =>
      acceptVersions(account, list, batch, now),
    );
  }
  const loggedDates = await mapInBatches(
    lists.reviewLogs,
    RECORD_BATCH_SIZE,
    batch => acceptLogs(account, batch),
  );
  await acceptDays(account, lists.studyDays, loggedDates);
};
