import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {DAY_MS, MINUTE_MS} from '../../core/access/index.js';
import {startTestServer} from '../../test/support/server.js';

const ANSWERS = {level: 'advanced', dailyNewGoal: 25};

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

const entitlementOf = async learner =>
  (await learner.get('/me/entitlement')).body;

/** Reports entries as opened `daysAgo`, in order, and gives the ids that stay open. */
const open = async (learner, entryIds, daysAgo = 0) => {
  const opened = entryIds.map(entryId => {
    server.clock.advance(1000);
    return {entryId, at: new Date(server.clock.now() - daysAgo * DAY_MS)};
  });
  const {body} = await learner.post('/me/opened-entries', {opened});
  return body.openEntries.map(({entryId}) => entryId).sort();
};

test("onboarding saves the answers and starts seven days by the server's clock", async () => {
  const learner = await server.signIn({onboarded: false});
  server.clock.advanceDays(3);
  const earliest = server.clock.now();
  const {body} = await learner.post('/me/onboarding', ANSWERS);
  assert.deepEqual((await learner.get('/me')).body, {
    ...body,
    ...ANSWERS,
    onboarded: true,
  });

  const {status, plan, expiresAt} = await entitlementOf(learner);
  const start = Date.parse(expiresAt) - 7 * DAY_MS;
  assert.deepEqual([status, plan], ['trial', null]);
  assert.ok(start >= earliest && start <= server.clock.now());
  server.clock.set(Date.parse(expiresAt) - MINUTE_MS);
  assert.equal((await entitlementOf(learner)).status, 'trial');
  server.clock.set(expiresAt);
  assert.equal((await entitlementOf(learner)).status, 'expired');
});

test('bad answers are refused and start nothing', async () => {
  const learner = await server.signIn({onboarded: false});
  for (const change of [
    {level: 'fluent'},
    {level: undefined},
    ...[4, 51, 7.5, '10', 1e30].map(dailyNewGoal => ({dailyNewGoal})),
  ]) {
    const {status, body} = await learner.post('/me/onboarding', {
      ...ANSWERS,
      ...change,
    });
    assert.equal(status, 400);
    assert.match(body.message, /^Choose/);
  }
  assert.equal((await entitlementOf(learner)).expiresAt, null);
});

test('a second device, or onboarding again or in parallel, gives no new trial', async () => {
  const learner = await server.signIn({onboarded: false});
  await Promise.all(
    [1, 2, 3, 4].map(() => learner.post('/me/onboarding', ANSWERS)),
  );
  const {status, expiresAt} = await entitlementOf(learner);
  assert.equal(status, 'trial');
  for (const days of [3, 10]) {
    server.clock.advanceDays(days);
    const device = await server.signIn({email: learner.user.email});
    await device.post('/me/onboarding', ANSWERS);
    assert.equal((await entitlementOf(device)).expiresAt, expiresAt);
  }
});

test('deleting the account and registering again gives no new trial', async () => {
  for (const identifier of [
    {phone: '+14155550101'},
    {email: 'again@example.com'},
  ]) {
    const first = await server.signIn(identifier);
    assert.equal((await entitlementOf(first)).hadTrialBefore, false);
    await first.delete('/me');

    const again = await server.signIn({...identifier, onboarded: false});
    assert.equal((await entitlementOf(again)).hadTrialBefore, true);
    await again.post('/me/onboarding', ANSWERS);
    const {status, hadTrialBefore} = await entitlementOf(again);
    assert.deepEqual([status, hadTrialBefore], ['expired', true]);
  }
  for (const row of await server.query('SELECT * FROM used_trials')) {
    assert.match(Object.values(row).join(), /^[\w-]{43}$/);
  }
});

test('the three last entries are fixed at expiry and kept with the account', async () => {
  const learner = await server.signIn();
  assert.deepEqual(await open(learner, [1, 2, 3, 4]), [2, 3, 4]);
  assert.deepEqual(await open(learner, [2, 5]), [2, 4, 5]);
  server.clock.advanceDays(8);
  assert.deepEqual(await open(learner, [6]), [2, 4, 5]);
  assert.deepEqual(await open(learner, [7], 2), [2, 4, 5]);
  const device = await server.signIn({email: learner.user.email});
  assert.deepEqual(await open(device, [8]), [2, 4, 5]);
});

test('entries opened offline before expiry count when first reported', async () => {
  const learner = await server.signIn();
  await open(learner, [1, 2, 3]);
  server.clock.advanceDays(8);
  assert.deepEqual(await open(learner, [4, 5], 2), [3, 4, 5]);
});

test('free places still fill after expiry', async () => {
  const learner = await server.signIn();
  await open(learner, [1]);
  server.clock.advanceDays(8);
  assert.deepEqual(await open(learner, [2]), [1, 2]);
  assert.deepEqual(await open(learner, [3, 4]), [1, 2, 3]);
});

test('an opening dated in the future holds no place for ever', async () => {
  const learner = await server.signIn();
  await open(learner, [1], -5);
  assert.deepEqual(await open(learner, [2, 3, 4]), [2, 3, 4]);
});

test('subscribing frees the set, and the next expiry fixes it anew', async () => {
  const learner = await server.signIn();
  server.clock.advanceDays(8);
  await open(learner, [1, 2, 3]);
  await learner.post(
    '/me/receipts',
    server.store.purchase('reader', 'monthly'),
  );
  server.store.cancel('reader');
  await open(learner, [4, 5, 6]);
  server.clock.advanceDays(40);
  assert.deepEqual(await open(learner, [7]), [4, 5, 6]);
});
