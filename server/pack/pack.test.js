import assert from 'node:assert/strict';
import {rmSync, truncateSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {after, beforeEach, test} from 'node:test';
import {MANIFEST_FILE} from '../../core/pack/format.js';
import {createPackDirectory} from '../../test/support/download/packDirectory.js';
import {startTestServer} from '../../test/support/server.js';
import {PACK_REQUESTS} from './pack.controller.js';

const packDirectory = createPackDirectory();
const server = await startTestServer({
  settings: {packDir: packDirectory.path},
  logger: ['error'],
});
const manifestPath = join(packDirectory.path, MANIFEST_FILE);
let client;
let pack;
let packUrl;

beforeEach(async () => {
  client = await server.signIn();
  pack = packDirectory.publishPack();
  packUrl = `/dict/packs/${pack.manifest.version}`;
});

after(async () => {
  await server.close();
  packDirectory.deleteDirectory();
});

const exhaustRateLimit = async () => {
  await client.get(packUrl);
  await server.query('UPDATE rate_limits SET count = $1', [PACK_REQUESTS.max]);
};

test('the manifest describes the current pack', async () => {
  const {body} = await client.get('/dict/manifest');
  assert.deepEqual(body, {...pack.manifest, url: packUrl});
});

test('the manifest is not cacheable', async () => {
  const {headers} = await client.get('/dict/manifest');
  assert.equal(headers.get('Cache-Control'), 'no-store');
});

test('the manifest requires a session', async () => {
  assert.equal((await server.get('/dict/manifest')).status, 401);
});

test('the pack requires a session', async () => {
  assert.equal((await server.get(packUrl)).status, 401);
});

test('the pack is sent uncompressed', async () => {
  const {status, headers, body} = await client.get(packUrl, {
    'Accept-Encoding': 'gzip',
  });
  assert.equal(status, 200);
  assert.equal(headers.get('Content-Encoding'), null);
  assert.ok(body.equals(pack.bytes));
});

test('the pack is marked immutable with a strong ETag', async () => {
  const {headers} = await client.get(packUrl);
  assert.match(headers.get('Cache-Control'), /immutable/);
  assert.equal(headers.get('ETag'), `"${pack.manifest.version}"`);
});

for (const [range, getExpectedBounds] of [
  ['bytes=0-', size => [0, size]],
  ['bytes=40000-', size => [40_000, size]],
  ['bytes=10000-19999', () => [10_000, 20_000]],
  ['bytes=-5', size => [size - 5, size]],
  [`bytes=5-${'9'.repeat(30)}`, size => [5, size]],
]) {
  test(`Range: ${range} returns exactly those bytes`, async () => {
    const size = pack.bytes.length;
    const [start, end] = getExpectedBounds(size);
    const {status, headers, body} = await client.get(packUrl, {Range: range});
    assert.equal(status, 206);
    assert.equal(
      headers.get('Content-Range'),
      `bytes ${start}-${end - 1}/${size}`,
    );
    assert.ok(body.equals(pack.bytes.subarray(start, end)));
  });
}

test('a matching If-Range returns 206', async () => {
  const headers = {
    Range: 'bytes=10-',
    'If-Range': `"${pack.manifest.version}"`,
  };
  assert.equal((await client.get(packUrl, headers)).status, 206);
});

test('a mismatched If-Range returns 200', async () => {
  const headers = {Range: 'bytes=10-', 'If-Range': '"another"'};
  assert.equal((await client.get(packUrl, headers)).status, 200);
});

test('a range past the end returns an uncacheable 416 with the pack size', async () => {
  const size = pack.bytes.length;
  const {status, headers, body} = await client.get(packUrl, {
    Range: `bytes=${size}-`,
  });
  assert.equal(status, 416);
  assert.equal(body.code, 'bad_range');
  assert.equal(headers.get('Content-Range'), `bytes */${size}`);
  assert.equal(headers.get('Cache-Control'), 'no-store');
});

test('a newly published pack is served without a restart', async () => {
  const nextPack = packDirectory.publishPack();
  const {body: manifest} = await client.get('/dict/manifest');
  const {body} = await client.get(manifest.url);
  assert.ok(body.equals(nextPack.bytes));
});

test('the previous pack stays available after a new one is published', async () => {
  packDirectory.publishPack();
  const {body} = await client.get(packUrl);
  assert.ok(body.equals(pack.bytes));
});

for (const [description, version] of [
  ['an unpublished version', '1999.1.1'],
  ['the manifest file name', MANIFEST_FILE],
  ['a parent directory', '..%2Fpack'],
  ['a dotfile', '.hidden'],
  ['a NUL byte', 'a%00b'],
  ['a quote', '%22'],
  ['a non-ASCII name', '词'],
  ['500 characters', 'a'.repeat(500)],
]) {
  test(`a pack URL with ${description} returns 404`, async () => {
    const {status, body} = await client.get(`/dict/packs/${version}`);
    assert.equal(status, 404);
    assert.equal(body.code, 'pack_gone');
  });
}

for (const [description, damageDirectory] of [
  ['no manifest file', () => rmSync(manifestPath)],
  ['a truncated manifest file', () => writeFileSync(manifestPath, '{"vers')],
  [
    'missing chunk digests',
    () => packDirectory.writeManifest({...pack.manifest, chunks: []}),
  ],
  [
    'a truncated pack file',
    () => truncateSync(packDirectory.getPackPath(pack.manifest), 100),
  ],
]) {
  test(`with ${description}, the manifest returns 503 with Retry-After`, async () => {
    damageDirectory();
    const {status, headers, body} = await client.get('/dict/manifest');
    assert.equal(status, 503);
    assert.equal(body.code, 'no_pack');
    assert.equal(headers.get('Retry-After'), '30');
  });
}

test('a user over the rate limit receives 429 with Retry-After', async () => {
  await exhaustRateLimit();
  const {status, headers} = await client.get(packUrl);
  assert.equal(status, 429);
  assert.ok(Number(headers.get('Retry-After')) > 0);
});

test('the rate limit is per user', async () => {
  await exhaustRateLimit();
  const otherClient = await server.signIn();
  assert.equal((await otherClient.get(packUrl)).status, 200);
});
