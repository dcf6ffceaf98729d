import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {text as readText} from 'node:stream/consumers';
import {after, test} from 'node:test';
import {SMALL_MODEL_FILE} from '../server/language-model/modelFiles.js';
import {startFakeModelHub} from '../test/support/fakeModelHub.js';
import {TINY_MODEL_TEXT, writeTinyModel} from '../test/support/tinyModel.js';
import {waitUntil} from '../test/support/waitUntil.js';
import {createDevLanguageModel} from './languageModel.js';

const FALLBACK_NAME = 'rule-based fallback';
const REQUEST = {
  messages: [{role: 'user', content: 'Translate 牛肉面'}],
  maxTokens: 50,
  temperature: 0,
};

const tinyModel = writeTinyModel();
after(tinyModel.remove);

const startDevModel = async (t, {errorStatus, shouldDownload} = {}) => {
  const content = readFileSync(join(tinyModel.modelDir, 'tiny.gguf'));
  const hub = await startFakeModelHub(t, [SMALL_MODEL_FILE], content);
  hub.errorStatus = errorStatus;
  const logLines = [];
  const model = await createDevLanguageModel(
    {...hub.settings, modelContext: 2048, modelThreads: 1},
    {shouldDownload, log: line => logLines.push(line)},
  );
  t.after(model.onApplicationShutdown);
  const getLog = () => logLines.join('\n');
  const waitForLog = text => waitUntil(() => getLog().includes(text));
  return {model, getLog, waitForLog};
};

test('the downloaded model replaces the fallback', async t => {
  const {model, waitForLog} = await startDevModel(t, {shouldDownload: true});
  assert.equal(model.name, FALLBACK_NAME);
  await waitForLog('Downloaded the tutor model');
  assert.equal(await readText(model.stream(REQUEST)), TINY_MODEL_TEXT);
});

test('the download is announced with its size and opt-out variable', async t => {
  const {getLog} = await startDevModel(t, {
    shouldDownload: true,
    errorStatus: 403,
  });
  assert.match(getLog(), /1\.8 GB.*CIDOU_FETCH_MODELS=0/);
});

test('a failed download leaves the fallback active', async t => {
  const {model, waitForLog} = await startDevModel(t, {
    shouldDownload: true,
    errorStatus: 403,
  });
  await waitForLog(`Cannot download ${SMALL_MODEL_FILE.repository}`);
  assert.equal(model.name, FALLBACK_NAME);
});

test('nothing is downloaded by default', async t => {
  const {getLog} = await startDevModel(t);
  assert.doesNotMatch(getLog(), /Downloading/);
});

test('the fallback rejects a prompt that is not a tutor prompt', async t => {
  const {model} = await startDevModel(t);
  await assert.rejects(readText(model.stream(REQUEST)), {code: 'failed'});
});
