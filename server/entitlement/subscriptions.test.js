import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {DAY_MS, MINUTE_MS} from '../../core/access/index.js';
import {startTestServer} from '../../test/support/server.js';
import {EntitlementService} from './entitlement.service.js';

let server;
before(async () => (server = await startTestServer({logger: ['error']})));
after(() => server.close());

/** A learner `days` after onboarding, with a store account of their own. */
const buyerOnDay = async days => {
  const learner = await server.signIn();
  const account = learner.user.id;
  server.clock.advanceDays(days);
  const redeem = async ({receipt}) =>
    (await learner.post('/me/receipts', {receipt})).body;
  return {
    ...learner,
    account,
    redeem,
    buy: (plan, options) =>
      redeem(server.store.purchase(account, plan, options)),
    entitlement: async () => (await learner.get('/me/entitlement')).body,
    hasAccess: () => server.app.get(EntitlementService).hasAccess(learner.user),
  };
};

const breakStore = context =>
  context.mock.method(server.store, 'verify', () =>
    Promise.reject(new Error('The store is down.')),
  );

test('a purchase unlocks at once', async () => {
  const buyer = await buyerOnDay(8);
  assert.equal(await buyer.hasAccess(), false);
  const {status, plan, expiresAt, renewsAt} = await buyer.buy('annual');
  const {paidUntil} = server.store.current(buyer.account);
  assert.deepEqual(
    [status, plan, expiresAt, renewsAt],
    ['active', 'annual', paidUntil, paidUntil],
  );
  assert.equal(await buyer.hasAccess(), true);
});

test('bought during the trial, no day is lost, however late the receipt comes', async () => {
  const buyer = await buyerOnDay(2);
  const trial = await buyer.entitlement();
  const purchase = server.store.purchase(buyer.account, 'monthly');
  server.clock.advanceDays(6);
  const {status, expiresAt} = await buyer.redeem(purchase);
  assert.equal(status, 'active');
  assert.equal(
    Date.parse(expiresAt) - Date.parse(trial.expiresAt),
    Date.parse(purchase.paidUntil) - Date.parse(purchase.purchasedAt),
  );
});

test('a status that the client claims, or a made-up receipt, changes nothing', async () => {
  const buyer = await buyerOnDay(8);
  const claim = {
    status: 'active',
    plan: 'annual',
    expiresAt: '2099-01-01T00:00:00Z',
  };
  assert.equal((await buyer.post('/me/receipts', claim)).status, 400);
  assert.equal(
    (await buyer.redeem({receipt: JSON.stringify(claim)})).code,
    'invalid_receipt',
  );
  await buyer.post('/me/onboarding', {level: 'beginner', ...claim});
  assert.equal((await buyer.entitlement()).status, 'expired');
});

test('a pending purchase unlocks only when it clears', async () => {
  const buyer = await buyerOnDay(8);
  assert.equal(
    (await buyer.buy('monthly', {isPending: true})).code,
    'purchase_pending',
  );
  assert.equal(await buyer.hasAccess(), false);
  assert.equal(
    (await buyer.redeem(server.store.approve(buyer.account))).status,
    'active',
  );
});

test('a replayed receipt is granted once', async () => {
  const buyer = await buyerOnDay(1);
  const purchase = server.store.purchase(buyer.account, 'monthly');
  const replies = await Promise.all(
    [1, 2, 3, 4, 5].map(() => buyer.redeem(purchase)),
  );
  server.clock.advanceDays(10);
  replies.push(await buyer.redeem(purchase));
  for (const {status, expiresAt} of replies) {
    assert.deepEqual([status, expiresAt], ['active', replies[0].expiresAt]);
  }
});

test('of two accounts that show one receipt at once, one gets it', async () => {
  const buyers = [await buyerOnDay(0), await buyerOnDay(8)];
  const purchase = server.store.purchase('shared', 'annual');
  const replies = await Promise.all(
    buyers.map(buyer => buyer.redeem(purchase)),
  );
  assert.deepEqual(replies.map(reply => reply.code ?? reply.status).sort(), [
    'active',
    'other_account',
  ]);
});

test('deleting an account frees its purchase for Restore, with no days added', async () => {
  const first = await buyerOnDay(0);
  await first.buy('annual');
  const purchase = server.store.current(first.account);
  const next = await buyerOnDay(0);
  assert.equal((await next.redeem(purchase)).code, 'other_account');
  await first.delete('/me');
  assert.equal((await next.redeem(purchase)).expiresAt, purchase.paidUntil);
});

test('a renewal and a plan change are followed with no new receipt', async () => {
  const buyer = await buyerOnDay(8);
  await buyer.buy('monthly');
  server.clock.advanceDays(75);
  assert.equal(await buyer.hasAccess(), true);
  assert.equal(
    (await buyer.entitlement()).expiresAt,
    server.store.current(buyer.account).paidUntil,
  );
  server.store.purchase(buyer.account, 'annual');
  assert.equal((await buyer.entitlement()).plan, 'annual');
});

test('a cancelled subscription runs to its end, with no grace', async () => {
  const buyer = await buyerOnDay(3);
  const {expiresAt} = await buyer.buy('monthly');
  server.store.cancel(buyer.account);
  server.clock.set(Date.parse(expiresAt) - MINUTE_MS);
  const {status, renewsAt} = await buyer.entitlement();
  assert.deepEqual([status, renewsAt], ['active', null]);
  server.clock.set(expiresAt);
  assert.equal(await buyer.hasAccess(), false);
  assert.equal((await buyer.buy('annual')).status, 'active');
});

test('a refund ends access at once, but leaves a running trial', async () => {
  for (const [day, status] of [
    [8, 'expired'],
    [2, 'trial'],
  ]) {
    const buyer = await buyerOnDay(day);
    await buyer.buy('annual');
    const purchase = server.store.refund(buyer.account);
    assert.equal((await buyer.entitlement()).status, status);
    assert.equal((await buyer.redeem(purchase)).status, status);
  }
});

test('a refund is noticed within a day even if the app never asks', async () => {
  const buyer = await buyerOnDay(8);
  await buyer.buy('annual');
  server.store.refund(buyer.account);
  server.clock.advanceDays(1);
  assert.equal(await buyer.hasAccess(), false);
});

test('while the store is down, a subscriber has seven days of grace', async context => {
  const buyer = await buyerOnDay(8);
  const end = Date.parse((await buyer.buy('monthly')).expiresAt);
  const outage = breakStore(context);
  server.clock.set(end + 7 * DAY_MS - MINUTE_MS);
  assert.equal(await buyer.hasAccess(), true);
  server.clock.set(end + 7 * DAY_MS);
  assert.equal(await buyer.hasAccess(), false);
  outage.mock.restore();
  assert.equal(await buyer.hasAccess(), true);
});

test('a receipt that could not be checked can be sent again', async context => {
  const buyer = await buyerOnDay(8);
  const outage = breakStore(context);
  assert.equal((await buyer.buy('monthly')).statusCode, 503);
  outage.mock.restore();
  assert.equal((await buyer.buy('monthly')).status, 'active');
  assert.equal(server.store.current(buyer.account).charges, 1);
});
