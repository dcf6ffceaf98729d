import assert from 'node:assert/strict';
import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {test} from 'node:test';
import {startFakeModelHub} from '../../test/support/fakeModelHub.js';
import {downloadModelFiles, findMissingFiles} from './downloadModelFiles.js';

const CONTENT = Buffer.alloc(12_000_000, 'model weights');
const FILES = [
  {repository: 'maker/model', path: 'q4/w.gguf', saveAs: 'tutor/w.gguf'},
];

const assertDownloaded = ({modelDir}) =>
  assert.ok(readFileSync(join(modelDir, 'tutor/w.gguf')).equals(CONTENT));

const startHub = t => startFakeModelHub(t, FILES, CONTENT);

test('a file is saved under saveAs', async t => {
  const {settings} = await startHub(t);
  await downloadModelFiles(FILES, settings);
  assertDownloaded(settings);
});

test("requests use the paths of ModelScope's SDK", async t => {
  const hub = await startHub(t);
  await downloadModelFiles(FILES, hub.settings);
  assert.deepEqual(hub.requestUrls.slice(0, 2), [
    '/api/v1/models/maker/model/repo/files?Revision=master&Recursive=True',
    '/api/v1/models/maker/model/repo?Revision=master&FilePath=q4%2Fw.gguf',
  ]);
});

test('an existing file causes no request', async t => {
  const hub = await startHub(t);
  await downloadModelFiles(FILES, hub.settings);
  hub.requestUrls = [];
  await downloadModelFiles(FILES, hub.settings);
  assert.deepEqual(hub.requestUrls, []);
});

test('a dropped connection is retried', async t => {
  const hub = await startHub(t);
  hub.handleNextRange = response => response.destroy();
  await downloadModelFiles(FILES, hub.settings);
  assertDownloaded(hub.settings);
});

test('an aborted download is completed by the next call', async t => {
  const hub = await startHub(t);
  const controller = new AbortController();
  hub.handleNextRange = response => {
    controller.abort();
    response.destroy();
  };
  const options = {signal: controller.signal};
  await assert.rejects(downloadModelFiles(FILES, hub.settings, options));
  assert.deepEqual(findMissingFiles(FILES, hub.settings), FILES);
  await downloadModelFiles(FILES, hub.settings);
  assertDownloaded(hub.settings);
});

test('a file with the wrong SHA-256 is deleted', async t => {
  const hub = await startHub(t);
  hub.sha256 = '0'.repeat(64);
  await assert.rejects(downloadModelFiles(FILES, hub.settings), /expected 0+$/);
  assert.deepEqual(readdirSync(join(hub.settings.modelDir, 'tutor')), []);
});

test('a file that the repository does not list is an error', async t => {
  const {settings} = await startFakeModelHub(t, [], CONTENT);
  await assert.rejects(downloadModelFiles(FILES, settings), /no SHA-256/);
});

test('an HTTP error is reported with its status', async t => {
  const hub = await startHub(t);
  hub.errorStatus = 403;
  await assert.rejects(downloadModelFiles(FILES, hub.settings), /HTTP 403/);
});
