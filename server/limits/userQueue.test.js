import assert from 'node:assert/strict';
import {EventEmitter, once} from 'node:events';
import {after, test} from 'node:test';
import {startTestServer} from '../../test/support/server.js';
import {DictionaryService} from '../dictionary/dictionary.service.js';
import {MAX_QUEUED_REQUESTS} from './userQueue.js';

const server = await startTestServer();
after(server.close);

/** Overfills a new user's queue with searches that block until `drainQueue` is called. */
const overfillQueue = async context => {
  const emitter = new EventEmitter();
  const unblocked = once(emitter, 'unblock');
  const dictionary = server.app.get(DictionaryService);
  context.mock.method(dictionary, 'search', async query => {
    if (query === 'blocked') await unblocked;
    return {results: []};
  });
  const client = await server.signIn();
  const requests = Array.from({length: MAX_QUEUED_REQUESTS + 1}, () =>
    client.get('/dict/search?q=blocked'),
  );
  const drainQueue = () => {
    emitter.emit('unblock');
    return Promise.all(requests);
  };
  context.after(drainQueue);
  return {client, drainQueue, firstResponse: await Promise.race(requests)};
};

test('a request beyond MAX_QUEUED_REQUESTS is rejected without waiting', async context => {
  const {firstResponse} = await overfillQueue(context);
  assert.equal(firstResponse.status, 429);
  assert.equal(firstResponse.body.retryAfter, 1);
});

test("one user's full queue does not block another user", async context => {
  await overfillQueue(context);
  const otherClient = await server.signIn();
  assert.equal((await otherClient.get('/dict/search?q=tea')).status, 200);
});

test('every queued request is served', async context => {
  const {drainQueue} = await overfillQueue(context);
  const responses = await drainQueue();
  const servedCount = responses.filter(({status}) => status === 200).length;
  assert.equal(servedCount, MAX_QUEUED_REQUESTS);
});

test('a drained queue accepts requests again', async context => {
  const {client, drainQueue} = await overfillQueue(context);
  await drainQueue();
  assert.equal((await client.get('/dict/search?q=tea')).status, 200);
});
