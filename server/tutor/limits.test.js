import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {beforeEach, test} from 'node:test';
import {HANG} from '../../test/support/scriptedModel.js';
import {startTestServer} from '../../test/support/server.js';
import {
  askTutor,
  fetchConversations,
  fetchTutorStatus,
  openReplyStream,
} from '../../test/support/tutorClient.js';
import {startTutorFixture} from '../../test/support/tutorFixture.js';
import {ModelError} from '../language-model/index.js';
import {RateLimiter} from '../limits/rateLimiter.js';
import {DAILY_LIMIT, RETRY_LIMIT} from './limits.js';

const {server, model} = await startTutorFixture();

let client;
let id;
beforeEach(async () => {
  client = await server.signIn();
  id = randomUUID();
});

const fetchRemainingCount = async () =>
  (await fetchTutorStatus(client)).remaining;

const consumeQuota = async (limit, count) => {
  for (let index = 0; index < count; index++) {
    await server.app.get(RateLimiter).consume(limit, client.user);
  }
};

test('the daily limit holds under concurrent requests', async () => {
  await consumeQuota(DAILY_LIMIT, 190);
  const results = await Promise.all(
    Array.from({length: 30}, () => askTutor(client, 'Hello')),
  );
  const statuses = results.map(({status}) => status).sort();
  assert.deepEqual(statuses, [...Array(10).fill(200), ...Array(20).fill(429)]);
});

test('a request over the daily limit stores nothing', async () => {
  await consumeQuota(DAILY_LIMIT, 200);
  await askTutor(client, 'Hello');
  assert.deepEqual(await fetchConversations(client), []);
});

test('the daily limit resets at resetsAt', async () => {
  await consumeQuota(DAILY_LIMIT, 200);
  const {error} = await askTutor(client, 'Hello');
  server.clock.advance(Date.parse(error.resetsAt) - server.clock.now() + 1);
  assert.equal((await askTutor(client, 'Hello')).remaining, 199);
});

for (const [description, steps, expectedCode] of [
  ['a full queue', new ModelError('busy'), 'tutor_busy'],
  ['a context overflow', new ModelError('too_long'), 'too_long'],
  ['an unexpected error', new TypeError('unexpected'), 'tutor_failed'],
  ['a mid-stream error', ['Half a', new ModelError('failed')], 'tutor_failed'],
  ['an empty reply', ' ', 'tutor_failed'],
]) {
  test(`${description} is refunded as ${expectedCode}`, async () => {
    model.script = () => steps;
    const {error} = await askTutor(client, 'Hello');
    assert.equal(error.code, expectedCode);
    assert.equal(await fetchRemainingCount(), 200);
  });
}

test('a refunded question is counted when its retry succeeds', async () => {
  model.script = () => ['Half a', new ModelError('failed')];
  await askTutor(client, 'Hello', {id});
  model.script = () => 'A reply.';
  assert.equal((await askTutor(client, 'Hello', {id})).remaining, 199);
});

test('concurrent requests with one question id are counted once', async () => {
  await Promise.all([1, 2, 3].map(() => askTutor(client, 'Hello', {id})));
  assert.equal(await fetchRemainingCount(), 199);
});

test('a retry is accepted at the daily limit', async () => {
  await askTutor(client, 'Hello', {id});
  await consumeQuota(DAILY_LIMIT, 199);
  assert.equal((await askTutor(client, 'Hello', {id})).status, 200);
});

test('retries have their own limit', async () => {
  await askTutor(client, 'Hello', {id});
  await consumeQuota(RETRY_LIMIT, RETRY_LIMIT.max);
  assert.equal((await askTutor(client, 'Hello', {id})).status, 429);
});

test('a reply that a server shutdown interrupts is refunded', async () => {
  const {settings, clock} = server;
  const secondServer = await startTestServer({
    settings,
    clock,
    languageModel: model,
    logger: false,
  });
  const secondClient = await secondServer.signIn({email: client.user.email});
  model.script = () => ['Half a', HANG];
  await openReplyStream(secondClient, 'Hello');
  await secondServer.close();
  assert.equal(await fetchRemainingCount(), 200);
});
