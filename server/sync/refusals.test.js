import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import fc from 'fast-check';
import {MAX_PUSHED_RECORDS} from '../../core/validation/sync.js';
import {startTestServer} from '../../test/support/server.js';
import {card, log, pullAll, star} from '../../test/support/studyRecords.js';
import {PUSH_LIMIT} from './sync.controller.js';

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

const DAY = {date: '2025-03-09', newCount: 0, reviewCount: 1, correctRate: 1};

const BAD_ROWS = [
  ['stars', null, 'record'],
  ['stars', star('7'), 'entryId'],
  ['stars', star(1e300), 'entryId'],
  ['stars', star(7, {updatedAt: 'yesterday'}), 'updatedAt'],
  ['stars', star(7, {createdAt: '0000-01-01T00:00:00Z'}), 'createdAt'],
  ['stars', star(7, {word: {simplified: '火\0'}}), 'word.simplified'],
  ['cards', card(7, {state: 'asleep'}), 'state'],
  ['cards', card(7, {reps: 2 ** 31}), 'reps'],
  ['cards', card(7, {due: '9999-12-31T23:59:59-12:00'}), 'due'],
  ['reviewLogs', log('\ud800'), 'id'],
  ['reviewLogs', log('x'.repeat(5000)), 'id'],
  ['reviewLogs', log('b', {grade: 'perfect'}), 'grade'],
  ['reviewLogs', log('b', {elapsedMs: 1e30}), 'elapsedMs'],
  ['reviewLogs', log('b', {kind: 'void'}), 'voids'],
  ['studyDays', {...DAY, date: '2025-02-30'}, 'date'],
];
const GOOD_ROWS = {
  stars: star(1),
  cards: card(1),
  reviewLogs: log('a'),
  studyDays: DAY,
};

for (const [list, row, field] of BAD_ROWS) {
  test(`a bad ${field} in ${list} is refused alone`, async () => {
    const learner = await server.signIn();
    const {body} = await learner.post('/sync', {
      [list]: [GOOD_ROWS[list], row],
    });
    assert.deepEqual(
      body.refused.map(each => [
        each.list,
        each.index,
        each.message.split(':')[0],
      ]),
      [[list, 1, field]],
    );
    assert.equal((await pullAll(learner))[list].length, 1);
  });
}

test('no value of any field costs the rest of a push', async () => {
  const learner = await server.signIn();
  const places = Object.entries(GOOD_ROWS).flatMap(([list, row]) =>
    [...Object.keys(row), 'word', 'intervalAfter'].map(field => [list, field]),
  );
  const values = fc.oneof(
    fc.jsonValue(),
    fc.double(),
    fc.maxSafeInteger(),
    fc.date(),
    fc.string({unit: 'binary'}),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(fc.constantFrom(...places), values), {minLength: 30}),
      async edits => {
        const changes = {};
        for (const [[list, field], value] of edits) {
          (changes[list] ??= []).push({...GOOD_ROWS[list], [field]: value});
        }
        const {body} = await learner.post('/sync', changes);
        assert.equal(body.accepted + body.refused.length, edits.length);
      },
    ),
    {seed: 5, numRuns: 40},
  );
});

test('a bad envelope or cursor is a 400', async () => {
  const learner = await server.signIn();
  const replies = [
    await learner.post('/sync', {stars: 'all'}),
    await learner.post('/sync', []),
    await learner.post('/sync', {stars: Array(MAX_PUSHED_RECORDS + 1).fill(0)}),
    await learner.post('/sync', {utcOffsetMinutes: 5000}),
    ...(await Promise.all(
      ['abc', '-1', '1.5', '9'.repeat(30), '0-9-7-1', '1&since=2'].map(since =>
        learner.get(`/sync?since=${since}`),
      ),
    )),
  ];
  assert.deepEqual(new Set(replies.map(reply => reply.status)), new Set([400]));
  assert.equal((await learner.post('/sync', {})).status, 200);
  assert.equal((await learner.get('/sync')).body.cursor, 0);
});

test('too many pushes are told when to return', async () => {
  const learner = await server.signIn();
  await learner.post('/sync', {});
  await server.query('UPDATE rate_limits SET count = $1 WHERE user_id = $2', [
    PUSH_LIMIT.max,
    learner.user.id,
  ]);
  const {status, body} = await learner.post('/sync', {});
  assert.equal(status, 429);
  assert.ok(body.retryAfter > 0);
});
