import {Dependencies, Injectable} from '@nestjs/common';
import {DataSource} from 'typeorm';
import {ApiError, CLOCK, KEYED_HASH} from '../common/index.js';

const COUNT_ONE = `
  INSERT INTO rate_limits AS used (key, user_id, count, expires_at)
  VALUES ($1, $2, 1, $4)
  ON CONFLICT (key) DO UPDATE SET
    count = CASE WHEN used.expires_at <= $3 THEN 1 ELSE used.count + 1 END,
    expires_at = CASE
      WHEN used.expires_at <= $3 THEN $4
      WHEN used.count + 1 = $5 THEN coalesce($6, used.expires_at)
      ELSE used.expires_at END
  WHERE used.expires_at <= $3 OR used.count < $5
  RETURNING count, expires_at`;

/**
 * Counts in PostgreSQL, so a limit holds across requests and processes.
 *
 * A limit is `{name, max, windowMs, message, code?, cooldownMs?}`. Its window
 * opens at the first use; with `cooldownMs` it ends that long after the last
 * allowed one. A subject is a user, whose counts go with the account, or a text.
 */
@Injectable()
@Dependencies(DataSource, CLOCK, KEYED_HASH)
export class RateLimiter {
  constructor(database, clock, keyedHash) {
    this.database = database;
    this.clock = clock;
    this.keyedHash = keyedHash;
  }

  /** Counts one use and gives `{remaining, resetsAt}`, or throws a 429. */
  async consume(limit, subject, manager = this.database) {
    const now = this.clock.now();
    const after = ms => (ms ? new Date(now.getTime() + ms) : null);
    const [row] = await manager.query(COUNT_ONE, [
      this.keyOf(limit, subject),
      subject.id ?? null,
      now,
      after(limit.windowMs),
      limit.max,
      after(limit.cooldownMs),
    ]);
    if (!row) {
      const {resetsAt} = await this.peek(limit, subject, manager);
      throw this.refusal(limit, resetsAt ?? now);
    }
    return {remaining: limit.max - row.count, resetsAt: row.expires_at};
  }

  /** Counts every `[limit, subject]`, or none if one is refused. */
  consumeAll(uses) {
    return this.database.transaction(async manager => {
      const results = [];
      for (const [limit, subject] of uses) {
        results.push(await this.consume(limit, subject, manager));
      }
      return results;
    });
  }

  async refund(limit, subject) {
    await this.database.query(
      'UPDATE rate_limits SET count = count - 1 WHERE key = $1 AND count > 0',
      [this.keyOf(limit, subject)],
    );
  }

  async reset(limit, subject) {
    await this.database.query('DELETE FROM rate_limits WHERE key = $1', [
      this.keyOf(limit, subject),
    ]);
  }

  /** `{remaining, resetsAt}` without counting; `resetsAt` is null when unused. */
  async peek(limit, subject, manager = this.database) {
    const [row] = await manager.query(
      'SELECT count, expires_at FROM rate_limits WHERE key = $1 AND expires_at > $2',
      [this.keyOf(limit, subject), this.clock.now()],
    );
    return {
      remaining: limit.max - (row?.count ?? 0),
      resetsAt: row?.expires_at ?? null,
    };
  }

  refusal({code = 'rate_limited', message}, resetsAt) {
    const seconds = Math.ceil((resetsAt - this.clock.now()) / 1000);
    const retryAfter = Math.max(1, seconds);
    return new ApiError(429, code, message, {retryAfter, resetsAt});
  }

  keyOf(limit, subject) {
    return `${limit.name}:${this.keyedHash('limit', subject.id ?? subject)}`;
  }
}
