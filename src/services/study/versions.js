import {
  clampStamps,
  compareVersions,
  DEFAULTS,
  nextStamp,
  snapshotOf,
  STAMP_TOLERANCE_MS,
} from '../../../core/sync/index.js';
import {enqueue} from './queue.js';
import {recordOf, writeRecords} from './rows.js';

const idsOf = records => JSON.stringify(records.map(each => each.entryId));

/** Local changes to stars or cards as complete records, stamped at `now`. */
export const stampVersions = async (tx, userId, list, changes, now) => {
  const rows = await tx.all(
    `SELECT * FROM ${list}
     WHERE user_id = ? AND entryId IN (SELECT value FROM json_each(?))`,
    [userId, idsOf(changes)],
  );
  const held = new Map(rows.map(row => [row.entryId, recordOf(list, row)]));
  return changes.map(change => {
    const before = held.get(change.entryId);
    const updatedAt = nextStamp(now, before?.updatedAt);
    const word = change.word ? snapshotOf(change.word) : before?.word;
    const record = {...DEFAULTS[list], ...change, updatedAt, word};
    if (list === 'stars') {
      record.createdAt ??= before?.createdAt ?? updatedAt;
    }
    return record;
  });
};

/**
 * Writes pulled stars or cards. The server's version stands even when it looks
 * older, as after a clamped stamp, unless a later change here has yet to reach it.
 */
export const adoptVersions = async (tx, userId, list, records) => {
  if (records.length === 0) {
    return 0;
  }
  const rows = await tx.all(
    `SELECT record FROM sync_queue
     WHERE user_id = ? AND list = ?
       AND key IN (SELECT CAST(value AS TEXT) FROM json_each(?))`,
    [userId, list, idsOf(records)],
  );
  const unsent = new Map(
    rows.map(row => JSON.parse(row.record)).map(ours => [ours.entryId, ours]),
  );
  const adopted = records.filter(record => {
    const ours = unsent.get(record.entryId);
    return !ours || compareVersions(record, ours) > 0;
  });
  return writeRecords(tx, userId, list, adopted);
};

/**
 * Brings unsent stamps back from the future. The server would too, but anew at
 * each repeat of a request, which could then win over a later change.
 */
export const clampUnsent = async (tx, userId, list, now) => {
  const rows = await tx.all(
    `SELECT record FROM sync_queue
     WHERE user_id = ? AND list = ? AND record ->> 'updatedAt' > ?`,
    [userId, list, new Date(now + STAMP_TOLERANCE_MS).toISOString()],
  );
  if (rows.length > 0) {
    const records = rows.map(row => clampStamps(JSON.parse(row.record), now));
    await writeRecords(tx, userId, list, records);
    await enqueue(tx, userId, {[list]: records});
  }
};
