import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {PAGE_SIZE} from '../../core/sync/index.js';
import {startTestServer} from '../../test/support/server.js';
import {
  at,
  card,
  HOTPOT,
  log,
  pullAll,
  star,
  times,
} from '../../test/support/studyRecords.js';

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

const DAY = {date: '2025-03-10', newCount: 2, reviewCount: 9, correctRate: 0.5};

const afterPushes = async (...pushes) => {
  const learner = await server.signIn();
  for (const changes of pushes) {
    assert.deepEqual((await learner.post('/sync', changes)).body.refused, []);
  }
  return pullAll(learner);
};

test('records with only the required fields come back', async () => {
  const day = {...DAY, date: '2025-01-01'};
  const pulled = await afterPushes({
    stars: [star(1)],
    cards: [card(2, {intervalDays: 10 / 1440})],
    reviewLogs: [log('任何 id')],
    studyDays: [day],
  });
  assert.deepEqual(pulled.stars, [star(1)]);
  assert.deepEqual(pulled.cards, [
    card(2, {intervalDays: 10 / 1440, suspended: false, deleted: false}),
  ]);
  assert.deepEqual(pulled.reviewLogs, [
    log('任何 id', {
      localDate: '2025-03-10',
      kind: 'grade',
      mode: 'reading',
      wasNew: false,
    }),
  ]);
  assert.deepEqual(pulled.studyDays, [
    day,
    {date: '2025-03-10', newCount: 0, reviewCount: 1, correctRate: 1},
  ]);
});

test('the later version wins in any order, and keeps the word', async () => {
  const early = star(HOTPOT.id, {word: HOTPOT});
  const late = star(HOTPOT.id, {
    updatedAt: '2025-03-10T04:05:00-08:00',
    deleted: true,
  });
  const orders = [
    [{stars: [early]}, {stars: [late]}],
    [{stars: [late]}, {stars: [early]}],
    [{stars: [late, early, late]}],
  ];
  for (const pushes of orders) {
    assert.deepEqual((await afterPushes(...pushes)).stars, [
      {...late, updatedAt: at(5), word: HOTPOT},
    ]);
  }
});

test('a tie goes the same way in either order', async () => {
  const lesser = {stars: [star(1, {deleted: true})], cards: [card(1)]};
  const greater = {stars: [star(1)], cards: [card(1, {reps: 4})]};
  for (const pushes of [
    [lesser, greater],
    [greater, lesser],
  ]) {
    const {stars, cards} = await afterPushes(...pushes);
    assert.deepEqual([stars[0].deleted, cards[0].reps], [false, 4]);
  }
});

test('a stamp from the future does not outlast later changes', async () => {
  const learner = await server.signIn();
  const future = '2999-01-01T00:00:00Z';
  await learner.post('/sync', {
    stars: [star(1, {createdAt: future, updatedAt: future})],
  });
  const [clamped] = (await pullAll(learner)).stars;
  assert.ok(new Date(clamped.createdAt) <= server.clock.now());

  const updatedAt = new Date(server.clock.now().getTime() + 1).toISOString();
  await learner.post('/sync', {stars: [star(1, {updatedAt, deleted: true})]});
  assert.equal((await pullAll(learner)).stars[0].deleted, true);
});

test('a repeated push changes nothing, and a log is never rewritten', async () => {
  const learner = await server.signIn();
  const changes = {stars: [star(1)], cards: [card(1)], reviewLogs: [log('a')]};
  await learner.post('/sync', changes);
  const first = await pullAll(learner);
  await learner.post('/sync', changes);
  await learner.post('/sync', {reviewLogs: [log('a', {grade: 'again'})]});
  assert.deepEqual(await pullAll(learner), first);
});

test("devices' logs add up, voids count, and logs win over a posted day", async () => {
  const {studyDays} = await afterPushes(
    {studyDays: [DAY]},
    {reviewLogs: [log('a', {wasNew: true}), log('a'), log('undone')]},
    {reviewLogs: [log('b', {grade: 'again'})]},
    {reviewLogs: [log('undo', {kind: 'void', voids: 'undone'})]},
    {studyDays: [DAY]},
  );
  assert.deepEqual(studyDays, [{...DAY, newCount: 1, reviewCount: 2}]);
});

test('stars and cards come before logs, and a change during the pull is not missed', async () => {
  const learner = await server.signIn();
  const reviewLogs = times(PAGE_SIZE + 5, n => log(`log ${n}`));
  await learner.post('/sync', {reviewLogs});
  await learner.post('/sync', {stars: [star(1)], cards: [card(1)]});

  const {body: first} = await learner.get('/sync?since=0');
  assert.deepEqual(
    [first.stars.length, first.cards.length, first.hasMore],
    [1, 1, true],
  );
  await learner.post('/sync', {stars: [star(2)]});
  const rest = await pullAll(learner, first.cursor);
  assert.deepEqual(rest.stars, [star(2)]);
  assert.deepEqual(
    [...first.reviewLogs, ...rest.reviewLogs].map(each => each.id),
    reviewLogs.map(each => each.id),
  );
});

test('a reader that follows contending writers misses nothing', async () => {
  const learner = await server.signIn();
  let isWriting = true;
  const writers = times(4, async writer => {
    for (const id of times(25, n => writer * 100 + n)) {
      const changes = {stars: [star(id)], reviewLogs: [log(`log ${id}`)]};
      assert.equal((await learner.post('/sync', changes)).status, 200);
    }
  });
  const writing = Promise.all(writers).finally(() => (isWriting = false));

  const seen = new Set();
  let cursor = 0;
  for (let isLast = false; !isLast;) {
    isLast = !isWriting;
    const pulled = await pullAll(learner, cursor);
    pulled.stars.forEach(each => seen.add(each.entryId));
    pulled.reviewLogs.forEach(each => seen.add(each.id));
    cursor = pulled.cursor;
  }
  await writing;
  assert.equal(seen.size, 200);
  assert.equal((await pullAll(learner)).studyDays[0].reviewCount, 100);
});

test("an account's records are its own, and go with it", async () => {
  const [owner, other] = [await server.signIn(), await server.signIn()];
  const changes = {stars: [star(1)], cards: [card(1)], reviewLogs: [log('a')]};
  await owner.post('/sync', changes);
  await other.post('/sync', {
    reviewLogs: [log('a', {grade: 'hard', userId: owner.user.id})],
  });
  const others = await pullAll(other);
  assert.deepEqual([others.stars, others.reviewLogs[0].grade], [[], 'hard']);
  assert.equal((await server.get('/sync?since=0')).status, 401);

  await owner.delete('/me');
  const tables = [
    'stars',
    'cards',
    'review_logs',
    'study_days',
    'sync_accounts',
  ];
  for (const table of tables) {
    const sql = `SELECT 1 FROM ${table} WHERE user_id = $1`;
    assert.deepEqual(await server.query(sql, [owner.user.id]), []);
  }
});

test('a lapsed learner still syncs', async () => {
  const learner = await server.signIn({onboarded: true});
  server.clock.advanceDays(8);
  await learner.post('/sync', {stars: [star(1)]});
  assert.deepEqual((await pullAll(learner)).stars, [star(1)]);
});
