import {Dependencies, Injectable, Logger} from '@nestjs/common';
import {DataSource} from 'typeorm';
import {MINUTE_MS} from '../../core/access/durations.js';
import {CLOCK, describeError} from '../common/index.js';

const TABLES = ['sign_in_codes', 'rate_limits', 'sessions'];
const EVERY_MS = 10 * MINUTE_MS;

@Injectable()
@Dependencies(DataSource, CLOCK)
export class ExpiredRows {
  logger = new Logger('ExpiredRows');

  constructor(database, clock) {
    this.database = database;
    this.clock = clock;
  }

  onApplicationBootstrap() {
    this.timer = setInterval(() => {
      this.clear().catch(error => this.logger.warn(describeError(error)));
    }, EVERY_MS).unref();
  }

  onModuleDestroy() {
    clearInterval(this.timer);
  }

  async clear() {
    for (const table of TABLES) {
      await this.database.query(`DELETE FROM ${table} WHERE expires_at <= $1`, [
        this.clock.now(),
      ]);
    }
  }
}
