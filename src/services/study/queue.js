import {KEY_FIELDS, STAMPED_LISTS} from '../../../core/sync/index.js';
import {recordOf, TABLES} from './rows.js';

// The server derives study days from the logs, so they are never sent.
const SENT_LISTS = [...STAMPED_LISTS, 'reviewLogs'];

/**
 * Queues records for the server. A record that changes again gets a new position,
 * so the answer for its earlier version can't take it off the queue.
 */
export const enqueue = (tx, userId, lists) => {
  const rows = SENT_LISTS.flatMap(list =>
    (lists[list] ?? []).map(record => [
      list,
      String(record[KEY_FIELDS[list]]),
      record,
    ]),
  );
  return tx.run(
    `REPLACE INTO sync_queue (user_id, list, key, record)
     SELECT ?, value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)`,
    [userId, JSON.stringify(rows)],
  );
};

export const enqueueEverything = async (tx, userId) => {
  for (const list of SENT_LISTS) {
    const rows = await tx.all(
      `SELECT * FROM ${TABLES[list].name} WHERE user_id = ?`,
      [userId],
    );
    await enqueue(tx, userId, {[list]: rows.map(row => recordOf(list, row))});
  }
};

/** One account's unsent records. A refused one is set aside, never dropped. */
export const queueOf = (connection, userId) => ({
  next: async limit => {
    // The plus keeps SQLite from sorting the whole queue for each batch.
    const rows = await connection.all(
      `SELECT position, list, record FROM sync_queue
       WHERE +user_id = ? AND refusal IS NULL ORDER BY position LIMIT ?`,
      [userId, limit],
    );
    return rows.map(row => ({...row, record: JSON.parse(row.record)}));
  },

  /** Takes the server's answers, as `{position, refusal?}`. */
  settle: async answers => {
    const accepted = answers.filter(answer => !answer.refusal);
    await connection.run(
      'DELETE FROM sync_queue WHERE position IN (SELECT value FROM json_each(?))',
      [JSON.stringify(accepted.map(answer => answer.position))],
    );
    for (const {position, refusal} of answers.filter(each => each.refusal)) {
      await connection.run(
        'UPDATE sync_queue SET refusal = ? WHERE position = ?',
        [refusal, position],
      );
    }
  },

  retryRefused: () =>
    connection.run(
      'UPDATE sync_queue SET refusal = NULL WHERE user_id = ? AND refusal IS NOT NULL',
      [userId],
    ),

  /** `waiting` is all that the server lacks, the `refused` included. */
  count: () =>
    connection.get(
      'SELECT count(*) AS waiting, count(refusal) AS refused FROM sync_queue WHERE user_id = ?',
      [userId],
    ),
});
