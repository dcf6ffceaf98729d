import {Dependencies, Injectable} from '@nestjs/common';
import {DataSource} from 'typeorm';
import {
  accessEndOf,
  DAY_MS,
  entitlementOf,
  openEntriesAfter,
  TRIAL_DAYS,
} from '../../core/access/index.js';
import {CLOCK, KEYED_HASH} from '../common/index.js';
import {buildColumnList} from '../database/buildColumnList.js';
import {Entitlement} from './entitlement.entities.js';
import {SubscriptionsService} from './subscriptions.service.js';

const NOT_STARTED = {trialEndsAt: null, openEntries: [], entriesFixedFor: null};

const SELECT_ENTITLEMENT = `
  SELECT ${buildColumnList(Entitlement)} FROM entitlements WHERE user_id = $1`;

@Injectable()
@Dependencies(DataSource, CLOCK, KEYED_HASH, SubscriptionsService)
export class EntitlementService {
  constructor(database, clock, keyedHash, subscriptions) {
    this.database = database;
    this.clock = clock;
    this.keyedHash = keyedHash;
    this.subscriptions = subscriptions;
  }

  /** A number or address that has had its trial gets one of no length. */
  async startTrial(user, manager) {
    const firstUses = await manager.query(
      'INSERT INTO used_trials VALUES ($1) ON CONFLICT DO NOTHING RETURNING 1',
      [this.trialHashOf(user)],
    );
    const trialEndsAt =
      firstUses.length > 0
        ? new Date(this.clock.now().getTime() + TRIAL_DAYS * DAY_MS)
        : user.createdAt;
    await manager
      .createQueryBuilder()
      .insert()
      .into(Entitlement)
      .values({userId: user.id, trialEndsAt})
      .orIgnore()
      .execute();
  }

  /** Whether an account since deleted used up this user's trial. */
  async hadTrialBefore(user, {trialEndsAt}, manager) {
    if (trialEndsAt) return trialEndsAt.getTime() === user.createdAt.getTime();
    const uses = await manager.query(
      'SELECT 1 FROM used_trials WHERE identifier_hash = $1',
      [this.trialHashOf(user)],
    );
    return uses.length > 0;
  }

  trialHashOf({phone, email}) {
    return this.keyedHash('trial', phone ?? email);
  }

  /** Computes the entitlement from the database, without a request to the store. */
  async getStoredEntitlement(user, manager = this.database.manager) {
    const [row = NOT_STARTED] = await manager.query(SELECT_ENTITLEMENT, [
      user.id,
    ]);
    const subscriptions = await this.subscriptions.findSubscriptions(
      user,
      manager,
    );
    const now = this.clock.now();
    const entitlement = entitlementOf({...row, subscriptions}, now.getTime());
    return {
      ...entitlement,
      hadTrialBefore: await this.hadTrialBefore(user, row, manager),
      openEntries: row.openEntries,
      areEntriesFixed:
        row.entriesFixedFor?.getTime() === accessEndOf(entitlement),
      serverTime: now.toISOString(),
    };
  }

  /** Verifies the receipts first, to pick up renewals, cancellations and refunds. */
  async refreshEntitlement(user) {
    await this.subscriptions.recheckReceipts(user);
    return this.getStoredEntitlement(user);
  }

  async hasAccess(user) {
    // A refund must end access even if the app never asks for its entitlement.
    await this.subscriptions.recheckReceipts(user, {olderThanMs: DAY_MS});
    if ((await this.getStoredEntitlement(user)).status !== 'expired')
      return true;
    return (await this.refreshEntitlement(user)).status !== 'expired';
  }

  /**
   * The first report after expiry may still bring what was opened offline
   * before it. From then on the set is fixed, and only free places fill.
   */
  recordOpenedEntries(user, reported) {
    return this.database.transaction(async manager => {
      const where = {userId: user.id};
      await manager.findOne(Entitlement, {
        where,
        lock: {mode: 'pessimistic_write'},
      });
      const entitlement = await this.getStoredEntitlement(user, manager);
      const {serverTime, status} = entitlement;
      const accessEnd = accessEndOf(entitlement);
      const opened = reported.map(({entryId, at}) => ({
        entryId,
        at: Date.parse(at) < Date.parse(serverTime) ? at : serverTime,
      }));
      await manager.update(Entitlement, where, {
        openEntries: openEntriesAfter(entitlement, opened),
        entriesFixedFor: status === 'expired' ? new Date(accessEnd) : null,
      });
      return this.getStoredEntitlement(user, manager);
    });
  }
}
