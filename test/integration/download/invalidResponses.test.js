import assert from 'node:assert/strict';
import {writeFileSync} from 'node:fs';
import {test} from 'node:test';
import {
  assertInstalled,
  assertInstalledWithoutRefetch,
  createStatusFault,
  downloadUntilStall,
  getRequestedRanges,
  packDirectory,
  phone,
  proxy,
  publishedPack,
} from '../../support/download/fixture.js';
import {waitUntil} from '../../support/waitUntil.js';

const SHORT_BODY = {kind: 'short', afterBytes: 45_000};
const CORRUPT_CHUNK_3 = {kind: 'corrupt', afterBytes: 34_567};

const overwriteServerPack = bytes =>
  writeFileSync(packDirectory.getPackPath(publishedPack.manifest), bytes);

const corruptServerPackFrom = offset =>
  overwriteServerPack(Buffer.from(publishedPack.bytes).fill(7, offset));

for (const [description, fault] of [
  ['status 200 instead of 206', {kind: 'ignoreRange'}],
  ['a wrong Content-Range', {kind: 'wrongRange'}],
  ['status 416', createStatusFault(416)],
  ['a transient status 404', createStatusFault(404)],
]) {
  test(`after ${description}, the same range is requested again`, async () => {
    proxy.inject(SHORT_BODY, fault);
    await phone.runDownload();
    await assertInstalledWithoutRefetch();
    assert.deepEqual(getRequestedRanges(), [
      'bytes=0-',
      'bytes=45000-',
      'bytes=45000-',
    ]);
  });
}

test('the sixth consecutive full response to a range request is accepted', async () => {
  proxy.inject(SHORT_BODY, ...Array(50).fill({kind: 'ignoreRange'}));
  await phone.runDownload();
  await assertInstalled();
  assert.equal(proxy.transfers.length, 1 + 6);
});

for (const [description, fault] of [
  ['HTML page', {kind: 'portal'}],
  ['status 511', createStatusFault(511)],
]) {
  test(`a captive portal's ${description} sets phase offline`, async () => {
    await downloadUntilStall(45_000);
    await phone.downloader.pauseDownload();
    phone.clock.holdsBackoffs = true;
    proxy.inject(fault);
    await phone.downloader.startDownload();
    await waitUntil(() => phone.packState.retry);
    assert.equal(phone.phase, 'offline');
  });

  test(`a captive portal's ${description} discards no downloaded bytes`, async () => {
    proxy.inject(SHORT_BODY, fault);
    await phone.runDownload();
    await assertInstalledWithoutRefetch();
  });
}

test('only the corrupt chunk is fetched again', async () => {
  proxy.inject(CORRUPT_CHUNK_3);
  await phone.runDownload();
  await assertInstalled();
  assert.deepEqual(getRequestedRanges(), ['bytes=0-', 'bytes=30000-39999']);
});

test('a corrupt chunk is never written to disk', async () => {
  const writtenVersions = [];
  phone.hooks.writeChunk = (manifest, index, bytes) => {
    if (index === 3) {
      writtenVersions.push(Buffer.from(bytes));
    }
  };
  proxy.inject(CORRUPT_CHUNK_3);
  await phone.runDownload();
  assert.deepEqual(writtenVersions, [publishedPack.chunks[3]]);
});

test('persistent corruption fails the download after four attempts', async () => {
  corruptServerPackFrom(20_000);
  await phone.runDownload();
  assert.deepEqual(phone.packState.failure, {reason: 'corrupt'});
  assert.equal(proxy.transfers.length, 4);
});

test('a retry after persistent corruption reuses the valid chunks', async () => {
  corruptServerPackFrom(20_000);
  await phone.runDownload();
  overwriteServerPack(publishedPack.bytes);
  await phone.runDownload();
  await assertInstalled();
  assert.equal(getRequestedRanges().at(-1), 'bytes=20000-');
});
