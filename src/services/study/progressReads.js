import {strengthsOf} from '../../../core/adaptation/index.js';
import {KNOWN_INTERVAL_DAYS, streakOf} from '../../../core/progress/index.js';
import {recordOf} from './rows.js';

const STUDIED_DAYS = 'study_days WHERE user_id = ? AND reviewCount > 0';
const COUNT_CARDS =
  'SELECT count(*) AS count FROM cards WHERE user_id = ? AND deleted = 0';

const STRENGTH_DAYS = 30;

/** What Me reads of one account. It reads days and cards, never the logs. */
export const progressReads = (connection, userId) => {
  const count = async sql => (await connection.get(sql, [userId])).count;

  const latestDays = async limit => {
    const rows = await connection.all(
      `SELECT date, details FROM ${STUDIED_DAYS} AND details IS NOT NULL
       ORDER BY date DESC LIMIT ?`,
      [userId, limit],
    );
    return rows.map(({date, details}) => ({date, ...JSON.parse(details)}));
  };

  /** The days with a review, oldest first. */
  const days = () =>
    connection.all(
      `SELECT date, newCount, reviewCount, correctRate,
         coalesce(details ->> 'startedCount', newCount) AS startedCount,
         coalesce(details ->> 'knownChange', 0) AS knownChange
       FROM ${STUDIED_DAYS} ORDER BY date`,
      [userId],
    );

  return {
    days,

    standing: async today => {
      const studied = await days();
      const dates = studied.map(day => day.date);
      return {
        today,
        days: studied,
        dates,
        streak: streakOf(dates, today),
        knownCount: await count(
          `${COUNT_CARDS} AND intervalDays >= ${KNOWN_INTERVAL_DAYS}`,
        ),
        learningCount: await count(
          `${COUNT_CARDS} AND intervalDays < ${KNOWN_INTERVAL_DAYS} AND NOT suspended`,
        ),
        starCount: await count(
          'SELECT count(*) AS count FROM stars WHERE user_id = ? AND deleted = 0',
        ),
      };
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
