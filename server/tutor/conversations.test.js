import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  askTutor,
  fetchConversations,
  fetchTranscript,
} from '../../test/support/tutorClient.js';
import {startTutorFixture} from '../../test/support/tutorFixture.js';

const {server, model} = await startTutorFixture();

const startConversation = async (question = 'Hello', options = {}) => {
  const client = await server.signIn();
  const {conversationId} = await askTutor(client, question, options);
  return {
    client,
    conversationId,
    path: `/tutor/conversations/${conversationId}`,
  };
};

test('a conversation is titled after its first question', async () => {
  const {client, path} = await startConversation('  When do I\nuse 把? ');
  assert.equal((await client.get(path)).body.title, 'When do I use 把?');
});

test('a conversation about an entry is titled after the entry', async () => {
  const {client, path} = await startConversation('Hello', {about: '行 (háng)'});
  assert.equal((await client.get(path)).body.title, '行 (háng)');
});

test('the preview is the last reply without Markdown', async () => {
  model.script = () => '**Usage**\n\n> 我**很**好。';
  const {client, path} = await startConversation();
  assert.equal((await client.get(path)).body.preview, 'Usage: 我很好。');
});

test('a second device reads the same messages', async () => {
  const {client, conversationId} = await startConversation();
  const secondClient = await server.signIn({email: client.user.email});
  assert.deepEqual(await fetchTranscript(secondClient, conversationId), [
    ['Hello', 'complete'],
    ['A reply.', 'complete'],
  ]);
});

test("another user's conversation is 404 on every route", async () => {
  const {conversationId, path} = await startConversation();
  const otherClient = await server.signIn();
  const responses = await Promise.all([
    otherClient.get(path),
    otherClient.patch(path, {title: 'Mine'}),
    otherClient.delete(path),
    askTutor(otherClient, 'Hello', {conversationId}),
    askTutor(otherClient, 'Hello', {id: conversationId}),
  ]);
  assert.deepEqual(
    responses.map(({status}) => status),
    [404, 404, 404, 404, 404],
  );
});

test("the list excludes other users' conversations", async () => {
  await startConversation();
  assert.deepEqual(await fetchConversations(await server.signIn()), []);
});

test('renaming normalizes whitespace', async () => {
  const {client, path} = await startConversation();
  const {body} = await client.patch(path, {title: ' 打\n招呼 '});
  assert.equal(body.title, '打 招呼');
});

test('a blank title is rejected', async () => {
  const {client, path} = await startConversation();
  assert.equal((await client.patch(path, {title: ' '})).status, 400);
});

test('a deleted conversation accepts no message', async () => {
  const {client, conversationId, path} = await startConversation();
  await client.delete(path);
  const {error} = await askTutor(client, 'Hello', {conversationId});
  assert.equal(error.code, 'unknown_conversation');
});

test('deleting the account deletes its messages', async () => {
  const {client, conversationId} = await startConversation();
  await client.delete('/me');
  const rows = await server.query(
    'SELECT 1 FROM messages WHERE conversation_id = $1',
    [conversationId],
  );
  assert.deepEqual(rows, []);
});

test('a conversation holds at most 1,000 messages', async () => {
  const {client, conversationId} = await startConversation();
  await server.query(
    'UPDATE messages SET position = position + 998 WHERE conversation_id = $1',
    [conversationId],
  );
  const {error} = await askTutor(client, 'More', {conversationId});
  assert.equal(error.code, 'conversation_full');
});

test('an account holds at most 1,000 conversations', async () => {
  const client = await server.signIn();
  await server.query(
    `INSERT INTO conversations (id, user_id, title, created_at, updated_at)
     SELECT gen_random_uuid(), $1, 'Old', now(), now() FROM generate_series(1, 1000)`,
    [client.user.id],
  );
  const {error} = await askTutor(client, 'More');
  assert.equal(error.code, 'too_many_conversations');
});

test('a user without an entitlement can still read a conversation', async () => {
  const {client, path} = await startConversation();
  server.clock.advanceDays(8);
  assert.equal((await client.get(path)).status, 200);
});
