import {Dependencies, Injectable} from '@nestjs/common';
import {DataSource} from 'typeorm';
import {DEFAULT_SETTINGS} from '../../core/validation/settings.js';
import {CLOCK} from '../common/index.js';
import {User} from '../users/user.entity.js';

// Onboarding also writes the daily goal, so `users` has its current value.
const READ_SQL = `
  SELECT daily_new_goal,
    (SELECT jsonb_object_agg(name, value) FROM settings WHERE user_id = $1) AS changed
  FROM users WHERE id = $1`;

const UPSERT_IF_NEWER_SQL = `
  INSERT INTO settings (user_id, name, value, updated_at) VALUES ($1, $2, $3, $4)
  ON CONFLICT (user_id, name) DO UPDATE SET value = $3, updated_at = $4
  WHERE settings.updated_at <= $4
  RETURNING name`;

@Injectable()
@Dependencies(DataSource, CLOCK)
export class SettingsService {
  constructor(database, clock) {
    this.database = database;
    this.clock = clock;
  }

  async readSettings(userId) {
    const [row] = await this.database.query(READ_SQL, [userId]);
    return {
      ...DEFAULT_SETTINGS,
      ...row?.changed,
      dailyNewGoal: row?.daily_new_goal,
    };
  }

  /**
   * Stores each of `changes` unless a later change exists. Its time is the
   * server's time minus `ageMs[name]`, so a device's clock offset has no effect.
   */
  applyChanges(userId, changes, ageMs) {
    const nowMs = this.clock.now().getTime();
    return this.database.transaction(async manager => {
      for (const [name, value] of Object.entries(changes)) {
        const updatedAt = new Date(nowMs - (ageMs[name] ?? 0));
        const storedRows = await manager.query(UPSERT_IF_NEWER_SQL, [
          userId,
          name,
          JSON.stringify(value),
          updatedAt,
        ]);
        if (name === 'dailyNewGoal' && storedRows.length > 0) {
          await manager.update(User, userId, {dailyNewGoal: value});
        }
      }
    });
  }
}
