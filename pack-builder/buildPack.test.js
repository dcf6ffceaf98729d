import assert from 'node:assert/strict';
import {spawnSync} from 'node:child_process';
import {
  existsSync,
  mkdtempSync,
  readFileSync,
  readdirSync,
  rmSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {after, before, test} from 'node:test';
import Database from 'better-sqlite3';
import {syntheticVoice} from '../dev/voice/index.js';
import {createSources} from '../test/support/builderInputs.js';
import {startSourceServer} from '../test/support/sourceServer.js';
import {BuildError} from './BuildError.js';
import {buildFullPack} from './buildFullPack.js';
import {buildPack} from './buildPack.js';
import {sha256} from './sha256.js';
import {currentPack} from './write/publish.js';

const INPUTS = {
  cedict: [
    '我 我 [wo3] /I/',
    '喝 喝 [he1] /to drink/',
    '喝 喝 [he4] /to shout/',
    '綠茶 绿茶 [lu:4 cha2] /green tea/',
    '牛 牛 [niu2] /(slang) awesome/',
  ],
  hskLevels: {我: 1, 牛: 3},
  sentences: [['我喝绿茶。', 'I drink green tea.']],
};
const INVALID_INPUTS = {...INPUTS, content: {glosses: ['来|lai2|to come']}};

const root = mkdtempSync(path.join(tmpdir(), 'cidou-pack-'));
let pack;

const buildSmallPack = ({
  directoryName,
  cacheName = 'cache',
  inputs = INPUTS,
}) =>
  buildPack({
    sources: createSources(inputs),
    voice: syntheticVoice(),
    directory: path.join(root, directoryName),
    cacheDirectory: path.join(root, cacheName),
  });

const runStats = directory =>
  spawnSync(process.execPath, [path.join(import.meta.dirname, 'stats.js')], {
    env: {CIDOU_PACK_DIR: directory},
    encoding: 'utf8',
  });

const queryValue = sql =>
  new Database(readFileSync(pack.file)).prepare(sql).pluck().get();

before(async () => {
  pack = await buildSmallPack({directoryName: 'first'});
});
after(() => rmSync(root, {recursive: true}));

test('the manifest has the sha256 of the file', () => {
  assert.equal(pack.manifest.sha256, sha256(readFileSync(pack.file)));
});

test('the file has the version of the manifest', () => {
  const version = queryValue(
    "SELECT value ->> '$' FROM meta WHERE key = 'version'",
  );
  assert.equal(version, pack.manifest.version);
});

test('pinyinPlain is the reading without tones or spaces', () => {
  assert.equal(
    queryValue("SELECT pinyinPlain FROM entries WHERE simplified = '绿茶'"),
    'lvcha',
  );
});

test('the same inputs produce the same sha256 with an empty cache', async () => {
  const {manifest} = await buildSmallPack({
    directoryName: 'second',
    cacheName: 'empty-cache',
  });
  assert.equal(manifest.sha256, pack.manifest.sha256);
});

test('publishing a new version keeps the previous file', async () => {
  const previous = await buildSmallPack({directoryName: 'updated'});
  await buildSmallPack({
    directoryName: 'updated',
    inputs: {...INPUTS, sentences: []},
  });
  assert.notEqual(currentPack(previous.directory).file, previous.file);
  assert.ok(existsSync(previous.file));
});

test('a failed build leaves the pack directory unchanged', async () => {
  const expectedFiles = readdirSync(pack.directory);
  await assert.rejects(
    buildSmallPack({directoryName: 'first', inputs: INVALID_INPUTS}),
    BuildError,
  );
  assert.deepEqual(readdirSync(pack.directory), expectedFiles);
  assert.deepEqual(currentPack(pack.directory), pack);
});

test('the full build names a source that cannot be downloaded', async context => {
  const {pin} = await startSourceServer(context, response =>
    response.writeHead(404).end(),
  );
  await assert.rejects(
    buildFullPack({
      sourcesDirectory: path.join(root, 'sources'),
      pinned: {files: [pin]},
    }),
    /words\.txt is missing.*404/,
  );
});

test('pack:stats prints the counts of the built pack', () => {
  assert.deepEqual(JSON.parse(runStats(pack.directory).stdout), {
    entries: 5,
    headwords: 4,
    sizeBytes: readFileSync(pack.file).length,
    withAudio: 5,
    withWordRecording: 0,
    withExample: 3,
    slang: 1,
    hskWords: 2,
    hskWithExample: 1,
    bySource: {cedict: 5},
  });
});

test('pack:stats fails when the directory has no pack', () => {
  const {status, stderr} = runStats(path.join(root, 'absent'));
  assert.equal(status, 1);
  assert.match(stderr, /no pack in .*absent/);
});
