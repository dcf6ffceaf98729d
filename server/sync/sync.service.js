import {setImmediate} from 'node:timers/promises';
import {Dependencies, Injectable} from '@nestjs/common';
import {DataSource} from 'typeorm';
import {acceptChanges, readPage} from '../../core/sync/index.js';
import {parseRecords} from '../../core/validation/sync.js';
import {CLOCK} from '../common/index.js';
import {deriveStudyDays} from './deriveStudyDays.js';
import {RECORD_TABLES} from './recordTables.js';
import {SyncAccount} from './sync.entities.js';

// The row stays locked until the commit, so revisions become visible in their order
// and no cursor can pass a record that is still being written.
const LOCK_ACCOUNT = `
  INSERT INTO sync_accounts AS account (user_id, revision, utc_offset_minutes)
  VALUES ($1, 0, coalesce($2, 0))
  ON CONFLICT (user_id) DO UPDATE
  SET utc_offset_minutes = coalesce($2, account.utc_offset_minutes)
  RETURNING revision, utc_offset_minutes`;

const lockAccount = async (manager, userId, utcOffsetMinutes) => {
  const [row] = await manager.query(LOCK_ACCOUNT, [userId, utcOffsetMinutes]);
  const account = {
    revision: Number(row.revision),
    utcOffsetMinutes: row.utc_offset_minutes,
    find: async (list, field, values) =>
      values.length > 0
        ? RECORD_TABLES[list].find(manager, userId, field, values)
        : [],
    deriveStudyDays: dates => deriveStudyDays(manager, userId, dates),
    write: async (list, records) => {
      const revised = records.map(record => ({
        ...record,
        revision: ++account.revision,
      }));
      if (revised.length > 0) {
        await RECORD_TABLES[list].write(manager, userId, revised);
      }
    },
  };
  return account;
};

@Injectable()
@Dependencies(DataSource, CLOCK)
export class SyncService {
  constructor(database, clock) {
    this.database = database;
    this.clock = clock;
  }

  /** Takes `{stars?, cards?, reviewLogs?, studyDays?, utcOffsetMinutes?}`. */
  async push(userId, {utcOffsetMinutes, ...pushed}) {
    const {lists, refused} = await parseRecords(pushed, setImmediate);
    await this.database.transaction(async manager => {
      const account = await lockAccount(manager, userId, utcOffsetMinutes);
      await acceptChanges(account, lists, this.clock.now().getTime());
      await manager.update(SyncAccount, {userId}, {revision: account.revision});
    });
    return {accepted: Object.values(lists).flat().length, refused};
  }

  async pull(userId, {since, utcOffsetMinutes}) {
    const {manager} = this.database;
    const account = await manager.findOneBy(SyncAccount, {userId});
    const offset = account?.utcOffsetMinutes;
    if (account && (utcOffsetMinutes ?? offset) !== offset) {
      await manager.update(SyncAccount, {userId}, {utcOffsetMinutes});
    }
    const page = await readPage({
      since,
      revision: Number(account?.revision ?? 0),
      read: (list, span) =>
        RECORD_TABLES[list].readBetween(manager, userId, span),
    });
    return {...page, serverTime: this.clock.now().toISOString()};
  }
}
