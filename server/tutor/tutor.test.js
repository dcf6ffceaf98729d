import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {beforeEach, test} from 'node:test';
import {setTimeout as sleep} from 'node:timers/promises';
import {HANG} from '../../test/support/scriptedModel.js';
import {startTestServer} from '../../test/support/server.js';
import {
  askTutor,
  fetchConversations,
  fetchTranscript,
  fetchTutorStatus,
  openReplyStream,
} from '../../test/support/tutorClient.js';
import {startTutorFixture} from '../../test/support/tutorFixture.js';
import {waitUntil} from '../../test/support/waitUntil.js';
import {ModelError} from '../language-model/index.js';

const {server, model} = await startTutorFixture();
const COMPLETE_TRANSCRIPT = [
  ['Hello', 'complete'],
  ['A reply.', 'complete'],
];

let client;
// The first question's id, which is also its conversation's.
let id;
beforeEach(async () => {
  client = await server.signIn();
  id = randomUUID();
});

const fetchStoredReply = async () => (await fetchTranscript(client, id))[1];

/** Resolves once "So far" has arrived, while the model waits for `nextStep`. */
const openPartialReply = async (nextStep, signal) => {
  model.script = () => ['So far', nextStep];
  const {events} = await openReplyStream(client, 'Hello', {id, signal});
  await events.next();
  await events.next();
  return events;
};

test('a reply is streamed as start, delta and done events', async () => {
  const {response, events} = await openReplyStream(client, 'Hello');
  const eventNames = [];
  for await (const {event} of events) eventNames.push(event);
  assert.match(response.headers.get('Content-Type'), /^text\/event-stream/);
  assert.deepEqual(eventNames, ['start', 'delta', 'delta', 'done']);
});

test('a failed reply keeps its partial text', async () => {
  model.script = () => ['Half a ', new ModelError('failed')];
  await askTutor(client, 'Hello', {id});
  assert.deepEqual(await fetchStoredReply(), ['Half a ', 'unfinished']);
});

test('resending a question replaces its failed reply', async () => {
  model.script = () => ['Half a ', new ModelError('failed')];
  await askTutor(client, 'Hello', {id});
  model.script = () => 'A reply.';
  await askTutor(client, 'Hello', {conversationId: id});
  assert.deepEqual(await fetchTranscript(client, id), COMPLETE_TRANSCRIPT);
});

test('concurrent requests with one question id store one exchange', async () => {
  await Promise.all([1, 2, 3].map(() => askTutor(client, 'Hello', {id})));
  assert.deepEqual(await fetchTranscript(client, id), COMPLETE_TRANSCRIPT);
});

test('a retry of a question that is no longer the last is rejected', async () => {
  await askTutor(client, 'Hello', {id});
  await askTutor(client, 'Next', {conversationId: id});
  const {error} = await askTutor(client, 'Hello', {id, conversationId: id});
  assert.equal(error.code, 'stale_question');
});

for (const [timing, delayMs] of [
  ['before', 0],
  ['after', 1000],
]) {
  test(`a retry that fails ${timing} the stream opens keeps the previous reply`, async () => {
    await askTutor(client, 'Hello', {id});
    model.script = () => [sleep(delayMs), new ModelError('failed')];
    await askTutor(client, 'Hello', {id});
    assert.deepEqual(await fetchTranscript(client, id), COMPLETE_TRANSCRIPT);
  });
}

test('a disconnect aborts generation', async () => {
  const controller = new AbortController();
  await openPartialReply(HANG, controller.signal);
  const {signal} = model.requests.at(-1);
  assert.equal(signal.aborted, false);
  controller.abort();
  await waitUntil(() => signal.aborted);
});

test('a disconnect stores the partial text as stopped', async () => {
  const controller = new AbortController();
  await openPartialReply(HANG, controller.signal);
  controller.abort();
  await waitUntil(async () => (await fetchStoredReply())[1] !== 'unfinished');
  assert.deepEqual(await fetchStoredReply(), ['So far', 'stopped']);
});

test('a conversation deleted during its reply stays deleted', async () => {
  let resumeModel;
  const events = await openPartialReply(
    new Promise(resolve => (resumeModel = resolve)),
  );
  await client.delete(`/tutor/conversations/${id}`);
  resumeModel();
  await events.next();
  assert.deepEqual(await fetchConversations(client), []);
});

test('the length limit counts code points', async () => {
  assert.equal((await askTutor(client, '𠮷'.repeat(2000))).status, 200);
});

test('20 messages of 2,000 hanzi fit the request body', async () => {
  const messages = Array(20).fill({role: 'user', text: '好'.repeat(2000)});
  assert.equal((await askTutor(client, '', {messages})).status, 200);
});

test('characters that PostgreSQL cannot store are removed', async () => {
  model.script = () => 'A\0 reply.\ud800';
  await askTutor(client, 'Hel\0lo\ud83d', {id});
  assert.deepEqual(await fetchTranscript(client, id), COMPLETE_TRANSCRIPT);
});

for (const [description, text, body, expectedMessage] of [
  ['2,001 characters', '好'.repeat(2001), {}, /2,000 characters/],
  ['only invisible characters', ' \u200b\n', {}, /Write a message/],
  [
    'no user turn',
    '',
    {messages: [{role: 'tutor', text: 'Hi'}]},
    /role "user"/,
  ],
  ['a string for messages', '', {messages: 'Hi'}, /messages/],
  ['a number for text', 5, {}, /text/],
  ['a malformed conversationId', 'Hi', {conversationId: '1'}, /valid id/],
]) {
  test(`a request with ${description} is rejected with 400`, async () => {
    const {status, error} = await askTutor(client, text, body);
    assert.equal(status, 400);
    assert.match(error.message, expectedMessage);
  });
}

test('a user without an entitlement is rejected with 402', async () => {
  server.clock.advanceDays(8);
  assert.equal((await askTutor(client, 'Hello')).status, 402);
});

test('a server without a model', async t => {
  const bareServer = await startTestServer();
  t.after(bareServer.close);
  const bareClient = await bareServer.signIn();

  await t.test('rejects a question with 503', async () => {
    const {status, error} = await askTutor(bareClient, 'Hello');
    assert.deepEqual([status, error.code], [503, 'no_model']);
  });
  await t.test('reports the tutor as unavailable', async () => {
    assert.equal((await fetchTutorStatus(bareClient)).available, false);
  });
});
