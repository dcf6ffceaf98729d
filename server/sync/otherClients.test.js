import assert from 'node:assert/strict';
import {after, beforeEach, test} from 'node:test';
import fc from 'fast-check';
import {GRADES} from '../../core/scheduler/index.js';
import {studyDaysOf} from '../../core/sync/index.js';
import {startTestServer} from '../../test/support/server.js';
import {
  at,
  card,
  log,
  pullAll,
  star,
  times,
} from '../../test/support/studyRecords.js';

const server = await startTestServer();
after(server.close);

let client;
beforeEach(async () => {
  client = await server.signIn();
});

test('one push can hold a year of cards and logs', async () => {
  await client.post('/sync', {
    cards: times(3000, entryId => card(entryId)),
    reviewLogs: times(40_000, number =>
      log(`log-${number}`, {at: at(number * 13)}),
    ),
  });
  const {cards, reviewLogs} = await pullAll(client);
  assert.deepEqual([cards.length, reviewLogs.length], [3000, 40_000]);
});

test('a rejected record keeps its index in a long list', async () => {
  const stars = times(2500, entryId => star(entryId)).with(2222, null);
  const {body} = await client.post('/sync', {stars});
  assert.deepEqual(
    body.refused.map(({index}) => index),
    [2222],
  );
});

test('a body over 16 MB is a 413', async () => {
  const padding = 'x'.repeat(16 * 1024 * 1024);
  assert.equal((await client.post('/sync', {padding})).status, 413);
});

test('a push without a session is rejected before its body is parsed', async () => {
  const response = await fetch(`${server.url}/sync`, {
    method: 'POST',
    headers: {'Content-Type': 'application/json'},
    body: '{malformed',
  });
  assert.equal(response.status, 401);
});

test('an integer log id is stored as its decimal string', async () => {
  await client.post('/sync', {reviewLogs: [log(7)]});
  const {reviewLogs} = await pullAll(client);
  assert.deepEqual(
    reviewLogs.map(({id}) => id),
    ['7'],
  );
});

for (const [time, expectedDate] of [
  ['2025-03-10T01:00:00+08:00', '2025-03-10'],
  ['2025-03-10T23:00:00-08:00', '2025-03-10'],
  ['2025-03-10T23:30:00Z', '2025-03-11'],
  ['2025-03-10T23:30:00+00:00', '2025-03-11'],
]) {
  test(`a log at ${time} from a UTC+1 client counts on ${expectedDate}`, async () => {
    await client.post('/sync', {
      utcOffsetMinutes: 60,
      reviewLogs: [log('a', {at: time})],
    });
    assert.equal((await pullAll(client)).studyDays[0].date, expectedDate);
  });
}

test('records under an unknown list name are reported as rejected', async () => {
  const {body} = await client.post('/sync', {
    logs: [log('a')],
    deviceId: 'tablet',
  });
  assert.deepEqual(
    body.refused.map(({list}) => list),
    ['logs'],
  );
});

test('the server derives the same study days as a device', async () => {
  const logFields = fc.record({
    localDate: fc.constantFrom('2025-03-10', '2025-03-11'),
    grade: fc.constantFrom(...GRADES),
    kind: fc.constantFrom('grade', 'known', 'void'),
    wasNew: fc.boolean(),
    voids: fc.nat(9).map(String),
  });
  const createLog = (fields, index) =>
    log(String(index), {
      ...fields,
      voids: fields.kind === 'void' ? fields.voids : undefined,
    });
  const compareDates = (a, b) => a.date.localeCompare(b.date);

  await fc.assert(
    fc.asyncProperty(fc.array(logFields, {minLength: 1}), async fieldSets => {
      const newClient = await server.signIn();
      const reviewLogs = fieldSets.map(createLog);
      await newClient.post('/sync', {reviewLogs});
      const {studyDays} = await pullAll(newClient);
      const expected = studyDaysOf(reviewLogs).map(({details, ...day}) => day);
      assert.deepEqual(
        studyDays.sort(compareDates),
        expected.sort(compareDates),
      );
    }),
    {seed: 11, numRuns: 30},
  );
});
