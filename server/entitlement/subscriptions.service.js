import {Dependencies, Injectable, Logger} from '@nestjs/common';
import {defer, firstValueFrom, timeout} from 'rxjs';
import {DataSource, LessThanOrEqual} from 'typeorm';
import {trialCreditMs} from '../../core/access/index.js';
import {storeSubscriptionSchema} from '../../core/validation/entitlement.js';
import {ApiError, CLOCK, describeError, RECEIPTS} from '../common/index.js';
import {buildColumnList} from '../database/buildColumnList.js';
import {Entitlement, Subscription} from './entitlement.entities.js';

const STORE_TIMEOUT_MS = 5000;

const SELECT_SUBSCRIPTIONS = `
  SELECT ${buildColumnList(Subscription)} FROM subscriptions WHERE user_id = $1`;

const REFUSALS = {
  purchases_unavailable: [503, 'Purchases are unavailable at the moment.'],
  store_unreachable: [503, 'The store did not answer. We will keep trying.'],
  invalid_receipt: [400, 'The store does not recognise this purchase.'],
  purchase_pending: [409, 'The store has not approved this purchase yet.'],
  other_account: [409, 'This purchase belongs to another account.'],
};

const refusal = code =>
  new ApiError(REFUSALS[code][0], code, REFUSALS[code][1]);

const columnsOf = ({state, plan, paidUntil, willRenew}, checkedAt, known) => {
  const refunded = state === 'refunded';
  const refundedAt = known?.refunded ? known.paidUntil : checkedAt;
  return {
    plan,
    refunded,
    paidUntil: refunded ? new Date(Math.min(paidUntil, refundedAt)) : paidUntil,
    // A renewal that the store says has not happened earns no grace.
    willRenew: willRenew && paidUntil > checkedAt,
    checkedAt,
  };
};

/** Keeps what the store says of each receipt. A client's word counts for nothing. */
@Injectable()
@Dependencies(DataSource, CLOCK, RECEIPTS)
export class SubscriptionsService {
  logger = new Logger('Receipts');

  constructor(database, clock, receipts) {
    this.rows = database.getRepository(Subscription);
    this.entitlements = database.getRepository(Entitlement);
    this.clock = clock;
    this.receipts = receipts;
  }

  /** Ties a purchase to the first account that shows it. Repeating it changes nothing. */
  async redeem(user, receipt) {
    const askedAt = this.clock.now();
    const purchase = await this.askStore(receipt);
    if (!purchase) throw refusal('invalid_receipt');
    if (purchase.state === 'pending') throw refusal('purchase_pending');

    await this.rows
      .createQueryBuilder()
      .insert()
      .values({
        ...columnsOf(purchase, askedAt),
        id: purchase.id,
        userId: user.id,
        receipt,
        trialCreditMs: await this.creditFor(user, purchase),
      })
      .orIgnore()
      .execute();
    const row = await this.rows.findOneBy({id: purchase.id, userId: user.id});
    if (!row) throw refusal('other_account');
    await this.follow({...row, receipt}, purchase, askedAt);
  }

  findSubscriptions(user, manager = this.rows.manager) {
    return manager.query(SELECT_SUBSCRIPTIONS, [user.id]);
  }

  /** Verifies receipts last checked at least `olderThanMs` ago. A store error leaves the row unchanged. */
  async recheckReceipts(user, {olderThanMs = 0} = {}) {
    const requestedAt = this.clock.now();
    const rows = await this.findSubscriptions(user);
    const staleRows = rows.filter(
      row => requestedAt - row.checkedAt >= olderThanMs,
    );
    await Promise.all(
      staleRows.map(async row => {
        const purchase = await this.askStore(row.receipt).catch(() => null);
        if (purchase) await this.follow(row, purchase, requestedAt);
      }),
    );
  }

  async follow(row, purchase, askedAt) {
    if (purchase.state === 'pending') return;
    // A slow answer must not undo one that was asked for later.
    await this.rows.update(
      {id: row.id, checkedAt: LessThanOrEqual(askedAt)},
      {...columnsOf(purchase, askedAt, row), receipt: row.receipt},
    );
  }

  async creditFor(user, {purchasedAt}) {
    // A purchase restored from a deleted account took no day from this trial.
    if (purchasedAt < user.createdAt) return 0;
    const trial = await this.entitlements.findOneBy({userId: user.id});
    return trial ? trialCreditMs(trial.trialEndsAt, purchasedAt) : 0;
  }

  async askStore(receipt) {
    if (!this.receipts) throw refusal('purchases_unavailable');
    try {
      const answer = defer(async () => this.receipts.verify(receipt));
      return storeSubscriptionSchema
        .nullable()
        .parse(await firstValueFrom(answer.pipe(timeout(STORE_TIMEOUT_MS))));
    } catch (error) {
      this.logger.warn(describeError(error));
      throw refusal('store_unreachable');
    }
  }
}
