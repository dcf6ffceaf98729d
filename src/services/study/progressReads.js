import {strengthsOf} from '../../../core/adaptation/index.js';
import {KNOWN_INTERVAL_DAYS, streakOf} from '../../../core/progress/index.js';
import {recordOf} from './rows.js';

const STUDIED_DAYS = 'study_days WHERE user_id = ? AND reviewCount > 0';

// One JSON string crosses from the database thread faster than one row per day.
const SELECT_DAYS = `
  SELECT json_group_array(json_object(
    'date', date,
    'newCount', newCount,
    'reviewCount', reviewCount,
    'correctRate', correctRate,
    'startedCount', coalesce(details ->> 'startedCount', newCount),
    'knownChange', coalesce(details ->> 'knownChange', 0)
  ) ORDER BY date) AS days
  FROM ${STUDIED_DAYS}`;

const SELECT_COUNTS = `
  SELECT
    count(*) FILTER (WHERE intervalDays >= ${KNOWN_INTERVAL_DAYS}) AS knownCount,
    count(*) FILTER (WHERE intervalDays < ${KNOWN_INTERVAL_DAYS} AND NOT suspended) AS learningCount,
    (SELECT count(*) FROM stars WHERE user_id = ? AND deleted = 0) AS starCount
  FROM cards INDEXED BY cards_by_interval WHERE user_id = ? AND deleted = 0`;

const STRENGTH_DAYS = 30;

/** What Me reads of one account. It reads days and cards, never the logs. */
export const progressReads = (connection, userId) => {
  const latestDays = async limit => {
    const rows = await connection.all(
      `SELECT date, details FROM ${STUDIED_DAYS} AND details IS NOT NULL
       ORDER BY date DESC LIMIT ?`,
      [userId, limit],
    );
    return rows.map(({date, details}) => ({date, ...JSON.parse(details)}));
  };

  /** The days with a review, oldest first. */
  const readDays = async () => {
    const row = await connection.get(SELECT_DAYS, [userId]);
    return JSON.parse(row.days);
  };

  return {
    days: readDays,

    standing: async today => {
      const days = await readDays();
      const counts = await connection.get(SELECT_COUNTS, [userId, userId]);
      const dates = days.map(day => day.date);
      return {today, days, dates, streak: streakOf(dates, today), ...counts};
    },

    strengths: async () =>
      strengthsOf((await latestDays(STRENGTH_DAYS)).flatMap(day => day.modes)),

    /** The latest first. A session that passes midnight is one on each day. */
    sessions: async limit =>
      (await latestDays(limit))
        .flatMap(({date, sessions}) =>
          sessions.map(session => ({date, ...session})),
        )
        .slice(0, limit),

    /** The cards missed most often, of those that are not known yet. */
    mostMissed: async limit => {
      const rows = await connection.all(
        `SELECT * FROM cards
         WHERE user_id = ? AND deleted = 0 AND suspended = 0 AND lapses > 0
           AND intervalDays < ${KNOWN_INTERVAL_DAYS} AND word IS NOT NULL
         ORDER BY lapses DESC LIMIT ?`,
        [userId, limit],
      );
      return rows.map(row => recordOf('cards', row));
    },
  };
};
