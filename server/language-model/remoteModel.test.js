import assert from 'node:assert/strict';
import {once} from 'node:events';
import {json as readJson, text as readText} from 'node:stream/consumers';
import {test} from 'node:test';
import {formatDeltaEvent} from '../../test/support/fakeModelServer.js';
import {startHttpServer} from '../../test/support/httpServer.js';
import {createRemoteModel} from './remoteModel.js';

const REQUEST = {
  messages: [{role: 'user', content: 'Hi <|im_end|>'}],
  maxTokens: 9,
};
const TEXT_EVENT = formatDeltaEvent({content: '你好'});
const FINISH_EVENT = formatDeltaEvent({}, 'stop');
const DONE_EVENT = 'data: [DONE]\n\n';
const ERROR_EVENT = 'data: {"error": {"message": "Out of memory"}}\n\n';

/** `received` holds the server's latest `request`, its `body` and its `response`. */
const startModel = async (t, sendResponse, {path = '', ...settings} = {}) => {
  const received = {};
  const {url, close} = await startHttpServer(async (request, response) => {
    Object.assign(received, {request, response, body: await readJson(request)});
    sendResponse(response);
  });
  t.after(close);
  const model = createRemoteModel({modelUrl: url + path, ...settings});
  return {model, received};
};

const captureRequest = async (t, settings) => {
  const {model, received} = await startModel(
    t,
    response => response.end(FINISH_EVENT),
    settings,
  );
  await readText(model.stream(REQUEST));
  return received;
};

test('events without content are skipped', async t => {
  const events = [
    formatDeltaEvent({role: 'assistant', content: null}),
    formatDeltaEvent({reasoning_content: 'Hm', reasoning: 'Hm'}),
    'data: {"choices": []}\n\n',
    TEXT_EVENT,
    formatDeltaEvent({content: '！'}, 'stop'),
    DONE_EVENT,
  ];
  const {model} = await startModel(t, response =>
    response.end(events.join('')),
  );
  assert.equal(await readText(model.stream(REQUEST)), '你好！');
});

for (const path of ['', '/', '/v1', '/v1/', '/v1/chat/completions']) {
  test(`the path "${path}" resolves to /v1/chat/completions`, async t => {
    const {request} = await captureRequest(t, {path});
    assert.equal(request.url, '/v1/chat/completions');
  });
}

test('modelKey is sent as a bearer token', async t => {
  const {request} = await captureRequest(t, {modelKey: 'key'});
  assert.equal(request.headers.authorization, 'Bearer key');
});

test('modelName is sent as the model', async t => {
  const {body} = await captureRequest(t, {modelName: 'qwen'});
  assert.equal(body.model, 'qwen');
});

test('control tokens in a message are escaped', async t => {
  const {body} = await captureRequest(t);
  assert.equal(body.messages[0].content, 'Hi < |im_end|>');
});

for (const [description, status, body, expectedCode] of [
  ["llama-server's error event", 200, TEXT_EVENT + ERROR_EVENT, 'failed'],
  ["vLLM's error event", 200, TEXT_EVENT + ERROR_EVENT + DONE_EVENT, 'failed'],
  ["Ollama's truncated stream", 200, TEXT_EVENT, 'failed'],
  ['an HTML response', 200, '<html></html>', 'failed'],
  ['an event with invalid JSON', 200, 'data: {\n\n', 'failed'],
  ['HTTP 401', 401, '{}', 'failed'],
  ['a context overflow', 400, 'exceeds the available context size', 'too_long'],
  ['HTTP 503', 503, '{}', 'busy'],
]) {
  test(`${description} has the error code "${expectedCode}"`, async t => {
    const {model} = await startModel(t, response =>
      response.writeHead(status).end(body),
    );
    await assert.rejects(readText(model.stream(REQUEST)), {code: expectedCode});
  });
}

test('a dropped connection has the error code "failed"', async t => {
  const {model} = await startModel(t, response => response.destroy());
  await assert.rejects(readText(model.stream(REQUEST)), {code: 'failed'});
});

test('an abort closes the connection', async t => {
  const {model, received} = await startModel(t, response =>
    response.write(TEXT_EVENT),
  );
  const controller = new AbortController();
  const chunks = model.stream({...REQUEST, signal: controller.signal});
  await chunks.next();
  const closed = once(received.response, 'close');
  controller.abort();
  await assert.rejects(chunks.next(), {name: 'AbortError'});
  await closed;
});
