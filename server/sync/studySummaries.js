import {Dependencies, Injectable} from '@nestjs/common';
import {DataSource} from 'typeorm';
import {KNOWN_INTERVAL_DAYS, streakOf} from '../../core/progress/index.js';
import {dateAtOffset} from '../../core/sync/index.js';
import {CLOCK} from '../common/index.js';

// A streak ends by the user's tomorrow, at most 2 days after the UTC date $3.
const READ_SUMMARIES = `
  SELECT user_id, utc_offset_minutes,
    (SELECT count(*)::integer FROM cards
     WHERE user_id = account.user_id AND NOT deleted AND interval_days >= $2) AS known,
    ARRAY(SELECT to_char(date, 'YYYY-MM-DD') FROM study_days
          WHERE user_id = account.user_id AND review_count > 0 AND date <= $3::date + 2) AS dates
  FROM sync_accounts AS account
  WHERE user_id = ANY($1)`;

@Injectable()
@Dependencies(DataSource, CLOCK)
export class StudySummaries {
  constructor(database, clock) {
    this.database = database;
    this.clock = clock;
  }

  /** `{streak, wordsKnown}` for each user id. A streak goes by that user's own date. */
  async of(userIds) {
    const now = this.clock.now().getTime();
    const rows = await this.database.query(READ_SUMMARIES, [
      userIds,
      KNOWN_INTERVAL_DAYS,
      dateAtOffset(now, 0),
    ]);
    const summaries = new Map(
      userIds.map(id => [id, {streak: 0, wordsKnown: 0}]),
    );
    for (const row of rows) {
      summaries.set(row.user_id, {
        streak: streakOf(row.dates, dateAtOffset(now, row.utc_offset_minutes)),
        wordsKnown: row.known,
      });
    }
    return summaries;
  }
}
