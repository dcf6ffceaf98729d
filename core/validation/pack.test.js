import assert from 'node:assert/strict';
import {test} from 'node:test';
import {manifestSchema} from './pack.js';

const DIGEST = 'a'.repeat(64);
const MANIFEST = {
  version: '2027.1.7-ab12',
  formatVersion: 1,
  sizeBytes: 15,
  sha256: DIGEST,
  chunkBytes: 10,
  chunks: [DIGEST, DIGEST],
  url: '/dict/packs/2027.1.7-ab12',
};

test('manifestSchema ignores unknown fields', () => {
  assert.deepEqual(manifestSchema.parse({...MANIFEST, mirrors: []}), MANIFEST);
});

for (const [description, overrides] of [
  ['an absolute url', {url: 'https://example.com/pack'}],
  ['a protocol-relative url', {url: '//example.com/pack'}],
  ['a url that extends the API host name', {url: '.example.com/pack'}],
  ['a sha256 that is not hex', {sha256: '../cidou.db'}],
  ['a version with a slash', {version: 'a/b'}],
  ['too few chunk digests', {chunks: [DIGEST]}],
  ['sizeBytes=0', {sizeBytes: 0, chunks: []}],
  ['sizeBytes above the limit', {sizeBytes: 2 ** 40, chunkBytes: 2 ** 39}],
]) {
  test(`manifestSchema rejects ${description}`, () => {
    const {success} = manifestSchema.safeParse({...MANIFEST, ...overrides});
    assert.equal(success, false);
  });
}
