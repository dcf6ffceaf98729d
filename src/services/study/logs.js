import {studyDaysOf} from '../../../core/sync/index.js';
import {TABLES, writeRecords} from './rows.js';

// One JSON text crosses from the database's thread far faster than its rows do.
const LOGS_OF_DATES = `
  SELECT json_group_array(json_object(
    ${TABLES.reviewLogs.fields.map(field => `'${field}', ${field}`)}
  )) AS logs
  FROM review_logs
  WHERE user_id = ? AND localDate IN (SELECT value FROM json_each(?))`;

const DATES_WITHOUT_LOGS = `
  SELECT value AS date FROM json_each(?)
  WHERE NOT EXISTS (
    SELECT 1 FROM review_logs WHERE user_id = ? AND localDate = value
  )`;

/** Adds the logs that are new and derives their study days again. Counts them. */
export const appendLogs = async (tx, userId, logs) => {
  if (logs.length === 0) {
    return 0;
  }
  const dates = [...new Set(logs.map(log => log.localDate))];
  const row = await tx.get(LOGS_OF_DATES, [userId, JSON.stringify(dates)]);
  const held = JSON.parse(row.logs);
  const heldIds = new Set(held.map(log => log.id));
  const fresh = logs.filter(log => !heldIds.has(log.id));
  if (fresh.length > 0) {
    const days = studyDaysOf([...held, ...fresh]);
    await writeRecords(tx, userId, 'reviewLogs', fresh);
    await writeRecords(tx, userId, 'studyDays', days);
  }
  return fresh.length;
};

/** Takes the server's word for the days of which the device has no log. */
export const adoptDays = async (tx, userId, days) => {
  if (days.length === 0) {
    return 0;
  }
  const dates = JSON.stringify(days.map(day => day.date));
  const rows = await tx.all(DATES_WITHOUT_LOGS, [dates, userId]);
  const unlogged = new Set(rows.map(row => row.date));
  const adopted = days.filter(day => unlogged.has(day.date));
  return writeRecords(tx, userId, 'studyDays', adopted);
};
