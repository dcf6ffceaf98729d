import assert from 'node:assert/strict';
import {text as readText} from 'node:stream/consumers';
import {test} from 'node:test';
import {createScriptedModel, HANG} from '../../test/support/scriptedModel.js';
import {ModelError} from './index.js';
import {createQueuedModel} from './queuedModel.js';

const createModel = limits =>
  createQueuedModel(
    createScriptedModel(({steps}) => steps),
    {slotCount: 1, maxQueueLength: 1, ...limits},
  );

const generateText = (model, steps, options) =>
  readText(model.stream({steps, ...options}));

/** Starts a request that never ends. Returns a function that aborts it. */
const startHangingRequest = (model, userId) => {
  const controller = new AbortController();
  const reply = generateText(model, HANG, {userId, signal: controller.signal});
  return () => {
    controller.abort();
    return assert.rejects(reply, {name: 'AbortError'});
  };
};

test('a full queue rejects a request as busy', async t => {
  const model = createModel();
  t.after(startHangingRequest(model));
  t.after(startHangingRequest(model));
  await assert.rejects(generateText(model, 'text'), {code: 'busy'});
});

test('an aborted request leaves the queue', async () => {
  const model = createModel();
  const abortActive = startHangingRequest(model);
  const abortQueued = startHangingRequest(model);
  await abortQueued();
  const reply = generateText(model, 'text');
  await abortActive();
  assert.equal(await reply, 'text');
});

test('one user occupies at most half of the queue', async () => {
  const model = createModel({maxQueueLength: 2});
  const results = await Promise.all(
    ['a', 'a', 'a', 'b'].map(userId =>
      generateText(model, 'text', {userId}).catch(error => error.code),
    ),
  );
  assert.deepEqual(results, ['text', 'text', 'busy', 'text']);
});

test('a failed request releases its slot', async () => {
  const model = createModel();
  await assert.rejects(generateText(model, new ModelError('failed')));
  assert.equal(await generateText(model, 'text'), 'text');
});

test('a request fails after idleTimeoutMs without output', async () => {
  const model = createModel({idleTimeoutMs: 5});
  await assert.rejects(generateText(model, ['text', HANG]), /idleTimeoutMs=5/);
});
