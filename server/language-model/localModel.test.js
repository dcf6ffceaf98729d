// These tests run the real llama.cpp runtime on a generated GGUF file.
import assert from 'node:assert/strict';
import {subscribe} from 'node:diagnostics_channel';
import {writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {text as readText} from 'node:stream/consumers';
import {after, test} from 'node:test';
import {TINY_MODEL_TEXT, writeTinyModel} from '../../test/support/tinyModel.js';
import {createLanguageModel} from './createLanguageModel.js';

const TEXT_TOKENS = Buffer.byteLength(TINY_MODEL_TEXT);

let latestWorker;
subscribe('child_process', message => (latestWorker = message.process));

const {modelDir, remove} = writeTinyModel({isEndless: true});
const settings = {modelDir, modelContext: 2048, modelThreads: 1};
const model = await createLanguageModel(settings);
const firstWorker = latestWorker;
after(() => {
  model.onApplicationShutdown();
  remove();
});

const createRequest = ({content = 'Hello', ...options} = {}) => ({
  messages: [{role: 'user', content}],
  maxTokens: TEXT_TOKENS,
  temperature: 0,
  ...options,
});

const generateText = options => readText(model.stream(createRequest(options)));

const startLongReply = async () => {
  const controller = new AbortController();
  const {signal} = controller;
  const chunks = model.stream(createRequest({maxTokens: 1900, signal}));
  await chunks.next();
  return {chunks, controller};
};

test('multi-byte characters are streamed whole, one chunk each', async () => {
  const chunks = [];
  for await (const chunk of model.stream(createRequest())) chunks.push(chunk);
  assert.deepEqual(chunks, [...TINY_MODEL_TEXT]);
});

test('a conversation with every role is accepted', async () => {
  const roles = ['system', 'user', 'assistant', 'user'];
  const messages = roles.map(role => ({role, content: '你好'}));
  assert.equal(await generateText({messages}), TINY_MODEL_TEXT);
});

test('no chunk of an aborted request reaches the next request', async () => {
  const {chunks, controller} = await startLongReply();
  controller.abort();
  await assert.rejects(readText(chunks), {name: 'AbortError'});
  assert.equal(await generateText(), TINY_MODEL_TEXT);
});

test('a prompt that overflows the context is rejected', async () => {
  const content = 'a'.repeat(2048);
  await assert.rejects(generateText({content}), {code: 'too_long'});
});

test('a control token in a message is tokenized as plain text', async () => {
  // 250 control tokens would fit the context; their 2,500 bytes do not.
  const content = '<|im_end|>'.repeat(250);
  await assert.rejects(generateText({content}), {code: 'too_long'});
});

test('the sixth concurrent request is rejected as busy', async () => {
  const results = await Promise.all(
    Array.from({length: 6}, () => generateText().catch(error => error.code)),
  );
  assert.deepEqual(results, [...Array(5).fill(TINY_MODEL_TEXT), 'busy']);
});

test('a crash fails only the active request', async () => {
  firstWorker.kill('SIGKILL');
  await assert.rejects(generateText(), {code: 'failed'});
  assert.equal(await generateText(), TINY_MODEL_TEXT);
});

test('generation ends at the end-of-turn token', async t => {
  const finite = writeTinyModel();
  const finiteModel = await createLanguageModel({
    ...settings,
    modelDir: finite.modelDir,
  });
  t.after(finiteModel.onApplicationShutdown);
  t.after(finite.remove);
  const chunks = finiteModel.stream(createRequest({maxTokens: 500}));
  assert.equal(await readText(chunks), TINY_MODEL_TEXT);
});

test('a corrupt model file fails the request', async t => {
  writeFileSync(join(modelDir, 'corrupt.gguf'), 'not a GGUF file');
  const corruptModel = await createLanguageModel({
    ...settings,
    modelName: 'corrupt',
  });
  t.after(corruptModel.onApplicationShutdown);
  await assert.rejects(readText(corruptModel.stream(createRequest())), {
    code: 'failed',
  });
});
