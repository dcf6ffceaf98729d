import assert from 'node:assert/strict';
import {mkdirSync, readdirSync, truncateSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {test} from 'node:test';
import {publishPack} from '../pack-builder/write/publish.js';
import {startSourceServer} from '../test/support/sourceServer.js';
import {createTemporaryDirectory} from '../test/support/temporaryDirectory.js';
import {gatherSources} from './pack.js';
import {buildIfStale} from './packFreshness.js';

/** Runs `gatherSources` with a local text source and an absent recordings repository. */
const gatherLocalSources = async (context, sendResponse) => {
  const directory = createTemporaryDirectory(context);
  const {pin} = await startSourceServer(context, sendResponse);
  const recordings = {
    directory: 'audio',
    repository: path.join(directory, 'absent'),
    commit: 'HEAD',
    paths: ['64k'],
  };
  const messages = [];
  const available = await gatherSources({
    directory,
    pinned: {files: [pin], recordings},
    log: message => messages.push(message),
  });
  return {available, lastMessage: messages.at(-1)};
};

const dropConnection = response => response.destroy();

test('falls back to the npm sources when a download fails', async context => {
  const {available} = await gatherLocalSources(context, dropConnection);
  assert.deepEqual(available, {hasTexts: false, hasRecordings: false});
});

test('logs the sources that the fallback omits', async context => {
  const {lastMessage} = await gatherLocalSources(context, dropConnection);
  assert.match(lastMessage, /Left out: Wiktionary.*recordings/);
});

test('keeps the text sources when only the recordings fail', async context => {
  const {available} = await gatherLocalSources(context);
  assert.deepEqual(available, {hasTexts: true, hasRecordings: false});
});

/** Returns `buildIfStale` options whose fake `build` publishes v1, v2 and so on. */
const createBuildOptions = context => {
  const directory = createTemporaryDirectory(context);
  let buildCount = 0;
  const buildFakePack = async () => {
    buildCount += 1;
    const file = path.join(directory, 'draft');
    writeFileSync(file, `pack ${buildCount}`);
    return publishPack(file, {directory, version: `v${buildCount}`});
  };
  return {directory, inputs: 'original', build: buildFakePack};
};

test('concurrent callers with the same inputs share one build', async context => {
  const options = createBuildOptions(context);
  const packs = await Promise.all([
    buildIfStale(options),
    buildIfStale(options),
  ]);
  assert.deepEqual(
    packs.map(pack => pack.manifest.version),
    ['v1', 'v1'],
  );
});

test('rebuilds when the inputs change', async context => {
  const options = createBuildOptions(context);
  await buildIfStale(options);
  const {manifest} = await buildIfStale({...options, inputs: 'changed'});
  assert.equal(manifest.version, 'v2');
});

test('rebuilds a truncated pack', async context => {
  const options = createBuildOptions(context);
  const {file} = await buildIfStale(options);
  truncateSync(file, 1);
  const {manifest} = await buildIfStale(options);
  assert.equal(manifest.version, 'v2');
});

test('a rebuild removes the output of earlier builds', async context => {
  const options = createBuildOptions(context);
  await buildIfStale(options);
  mkdirSync(path.join(options.directory, '.building-interrupted'));
  await buildIfStale({...options, inputs: 'changed'});
  const outputs = readdirSync(options.directory).filter(name =>
    /sqlite|building/.test(name),
  );
  assert.deepEqual(outputs, ['v2.sqlite']);
});
