import assert from 'node:assert/strict';
import {test} from 'node:test';
import {appendExchange, mergeMessages} from './transcript.js';

const FIRST = [{id: 'question 1'}, {id: 'reply 1'}];
const SECOND = [{id: 'question 2'}, {id: 'reply 2'}];
const PARTIAL_REPLY = {id: 'reply', text: 'Half a', status: 'unfinished'};

test('a new exchange is appended', () => {
  assert.deepEqual(appendExchange(FIRST, SECOND), [...FIRST, ...SECOND]);
});

test('a retry replaces the earlier attempt', () => {
  const retry = [{id: 'question 2'}, {id: 'reply 3'}];
  assert.deepEqual(appendExchange([...FIRST, ...SECOND], retry), [
    ...FIRST,
    ...retry,
  ]);
});

test('local text is kept when the server stored less of it', () => {
  const serverReply = {...PARTIAL_REPLY, text: ''};
  assert.deepEqual(mergeMessages([PARTIAL_REPLY], [serverReply]), [
    PARTIAL_REPLY,
  ]);
});

test('a complete server reply replaces partial local text', () => {
  const serverReply = {id: 'reply', text: 'Half a reply.', status: 'complete'};
  assert.deepEqual(mergeMessages([PARTIAL_REPLY], [serverReply]), [
    serverReply,
  ]);
});
