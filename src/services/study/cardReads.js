import {toIsoString} from '../../../core/toIsoString.js';
import {PLACEMENT_WORDS} from '../../../core/adaptation/index.js';
import {standingLogs} from '../../../core/progress/index.js';
import {recordOf} from './rows.js';

// A record synced without its word can't be shown until the dictionary supplies it.
const ACTIVE_CARDS =
  'cards WHERE user_id = ? AND deleted = 0 AND suspended = 0 AND word IS NOT NULL';
const IS_STARRED = table => `EXISTS (
  SELECT 1 FROM stars
  WHERE user_id = ${table}.user_id AND entryId = ${table}.entryId AND NOT deleted)`;

// CROSS JOIN makes SQLite look each id up, instead of scanning the table.
const AMONG = table => `json_each(?) CROSS JOIN ${table}
  ON entryId = value WHERE user_id = ? AND NOT deleted`;

const PLACEMENT_DAYS = 7;

/** What Review reads of one account's cards and stars. Times are in milliseconds. */
export const cardReads = (connection, userId) => {
  const read = async (list, sql, params) =>
    (await connection.all(sql, params)).map(row => recordOf(list, row));
  const activeCards = (rest, ...params) =>
    read('cards', `SELECT * FROM ${ACTIVE_CARDS} ${rest}`, [userId, ...params]);
  const among = (columns, table, ids) =>
    connection.all(`SELECT ${columns} FROM ${AMONG(table)}`, [
      JSON.stringify(ids),
      userId,
    ]);

  return {
    countDue: async until => {
      const {count} = await connection.get(
        `SELECT count(*) AS count FROM ${ACTIVE_CARDS} AND due <= ?`,
        [userId, toIsoString(until)],
      );
      return count;
    },

    due: (until, limit) =>
      activeCards(
        'AND due <= ? ORDER BY due LIMIT ?',
        toIsoString(until),
        limit,
      ),

    nextDue: async () =>
      (await activeCards('ORDER BY due LIMIT 1'))[0]?.due ?? null,

    /** Those that are due come first, then the others by chance. */
    starred: (until, limit) =>
      read(
        'cards',
        `SELECT cards.* FROM stars CROSS JOIN cards USING (user_id, entryId)
         WHERE user_id = ? AND stars.deleted = 0
           AND NOT cards.deleted AND NOT suspended AND cards.word IS NOT NULL
         ORDER BY min(due, ?), random() LIMIT ?`,
        [userId, toIsoString(until), limit],
      ),

    /** The next due of the cards that have been passed at least once. */
    learned: limit =>
      activeCards("AND state = 'review' ORDER BY due LIMIT ?", limit),

    stopped: () =>
      read(
        'cards',
        `SELECT * FROM cards
         WHERE user_id = ? AND deleted = 0 AND suspended = 1 AND word IS NOT NULL
         ORDER BY updatedAt DESC`,
        [userId],
      ),

    among: async ids =>
      (await among('cards.*', 'cards', ids)).map(row => recordOf('cards', row)),

    intervalsAmong: async ids => {
      const rows = await among('entryId, intervalDays', 'cards', ids);
      return new Map(rows.map(row => [row.entryId, row.intervalDays]));
    },

    takenAmong: async ids => {
      const rows = [
        ...(await among('entryId', 'cards', ids)),
        ...(await among('entryId', 'stars', ids)),
      ];
      return new Set(rows.map(row => row.entryId));
    },

    /** Starred words with no card yet, the latest first. */
    unstudiedStars: async limit => {
      const stars = await read(
        'stars',
        `SELECT * FROM stars
         WHERE user_id = ? AND deleted = 0 AND NOT EXISTS (
           SELECT 1 FROM cards
           WHERE user_id = stars.user_id AND entryId = stars.entryId AND NOT deleted
         ) AND word IS NOT NULL
         ORDER BY createdAt DESC LIMIT ?`,
        [userId, limit],
      );
      return stars.map(star => star.word);
    },

    /** The latest first answers to words that the app chose, so not to stars. */
    firstAnswers: async () => {
      const logs = await read(
        'reviewLogs',
        `SELECT * FROM review_logs
         WHERE user_id = ? AND localDate IN (
           SELECT date FROM study_days
           WHERE user_id = ? AND details ->> 'startedCount' > 0
           ORDER BY date DESC LIMIT ${PLACEMENT_DAYS}
         ) AND (wasNew OR kind = 'void') AND NOT ${IS_STARRED('review_logs')}
         ORDER BY at`,
        [userId, userId],
      );
      return standingLogs(logs).slice(-PLACEMENT_WORDS);
    },
  };
};
