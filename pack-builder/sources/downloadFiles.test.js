import assert from 'node:assert/strict';
import {readFileSync, readdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {test} from 'node:test';
import {
  SOURCE_BYTES,
  startSourceServer,
} from '../../test/support/sourceServer.js';
import {createTemporaryDirectory} from '../../test/support/temporaryDirectory.js';
import {BuildError} from '../BuildError.js';
import {downloadFiles} from './downloadFiles.js';

const FIRST_BYTES = SOURCE_BYTES.subarray(0, 1000);

const dropConnection = response =>
  response.write(FIRST_BYTES, () => response.destroy());

test('writes a pinned file to the cache directory', async context => {
  const {pin} = await startSourceServer(context);
  const directory = createTemporaryDirectory(context);
  await downloadFiles([pin], {directory});
  assert.deepEqual(readFileSync(path.join(directory, pin.file)), SOURCE_BYTES);
});

test('sends no request for a cached file', async context => {
  const {pin, requests} = await startSourceServer(context);
  const directory = createTemporaryDirectory(context);
  await downloadFiles([pin], {directory});
  await downloadFiles([pin], {directory});
  assert.equal(requests.length, 1);
});

test('replaces a cached file whose checksum differs', async context => {
  const {pin} = await startSourceServer(context);
  const directory = createTemporaryDirectory(context);
  const file = path.join(directory, pin.file);
  await downloadFiles([pin], {directory});
  writeFileSync(file, FIRST_BYTES);
  await downloadFiles([pin], {directory});
  assert.deepEqual(readFileSync(file), SOURCE_BYTES);
});

test('reports progress up to the total size of the missing files', async context => {
  const {pin} = await startSourceServer(context);
  const reports = [];
  await downloadFiles([pin, {...pin, file: 'copy.txt'}], {
    directory: createTemporaryDirectory(context),
    onProgress: report => reports.push(report),
  });
  const totalBytes = 2 * pin.bytes;
  assert.ok(reports[0].receivedBytes < totalBytes);
  assert.deepEqual(reports.at(-1), {receivedBytes: totalBytes, totalBytes});
});

const FAILURES = [
  {
    name: 'HTTP 404',
    sendResponse: response => response.writeHead(404).end(),
    expectedCause: /404/,
  },
  {
    name: 'a checksum mismatch',
    sendResponse: response => response.end(Buffer.alloc(SOURCE_BYTES.length)),
    expectedCause: /checksum/,
  },
  {
    name: 'an oversized body',
    sendResponse: response =>
      response.write(Buffer.alloc(SOURCE_BYTES.length + 1)),
    expectedCause: /larger/,
  },
  {
    name: 'a dropped connection',
    sendResponse: dropConnection,
    expectedCause: /closed|ECONNRESET/,
  },
  {
    name: 'a response timeout',
    sendResponse: () => {},
    timeouts: {replyTimeoutMs: 50},
    expectedCause: /not answering/,
  },
  {
    name: 'a stalled body',
    sendResponse: response => response.write(FIRST_BYTES),
    timeouts: {stallTimeoutMs: 50},
    expectedCause: /not answering/,
  },
];

for (const {name, sendResponse, timeouts, expectedCause} of FAILURES) {
  test(`rejects with a BuildError that describes ${name}`, async context => {
    const {pin} = await startSourceServer(context, sendResponse);
    const directory = createTemporaryDirectory(context);
    await assert.rejects(
      downloadFiles([pin], {directory, ...timeouts}),
      error => {
        assert.ok(error instanceof BuildError);
        assert.match(error.message, /words\.txt is missing/);
        assert.match(error.message, expectedCause);
        return true;
      },
    );
  });
}

test('leaves no partial file after a failed download', async context => {
  const {pin} = await startSourceServer(context, dropConnection);
  const directory = createTemporaryDirectory(context);
  await assert.rejects(downloadFiles([pin], {directory}), BuildError);
  assert.deepEqual(readdirSync(directory), []);
});
