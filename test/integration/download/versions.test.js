import assert from 'node:assert/strict';
import {test} from 'node:test';
import {PACK_FORMAT_VERSION} from '../../../core/pack/format.js';
import {
  assertInstalled,
  createStatusFault,
  downloadUntilStall,
  getRequestedRanges,
  isStalled,
  packDirectory,
  phone,
  proxy,
  publishedPack,
  runBeforeNextCall,
} from '../../support/download/fixture.js';
import {waitUntil} from '../../support/waitUntil.js';

const UNSUPPORTED_FORMAT = {formatVersion: PACK_FORMAT_VERSION + 1};
const NO_FAULT = undefined;

const assertOldPackIsOpen = async () => {
  const {version} = await phone.dictionary.info();
  assert.equal(version, publishedPack.manifest.version);
};

/** Installs `publishedPack`, then publishes and returns a newer pack. */
const publishUpdate = async packOptions => {
  await phone.runDownload();
  const update = packDirectory.publishPack(packOptions);
  await phone.downloader.checkLatest();
  return update;
};

test('a download finishes its own version after a newer one is published', async () => {
  await downloadUntilStall(45_000);
  packDirectory.publishPack();
  // A 416 makes the downloader read the new manifest.
  proxy.inject(createStatusFault(416));
  await phone.launchApp();
  await assertInstalled(publishedPack);
  assert.equal(phone.phase, 'update');
});

const REPLACEMENTS = {
  deleted: () => {
    packDirectory.deletePack(publishedPack);
    return packDirectory.publishPack();
  },
  overwritten: () =>
    packDirectory.publishPack({version: publishedPack.manifest.version}),
};

for (const [change, replacePack] of Object.entries(REPLACEMENTS)) {
  test(`a download restarts with a notice when its pack is ${change} on the server`, async () => {
    await downloadUntilStall(45_000);
    const replacement = replacePack();
    proxy.inject(NO_FAULT, {kind: 'stall', afterBytes: 10_000});
    phone.clock.fireTimers();
    await waitUntil(() => proxy.transfers.length === 3 && isStalled());
    assert.equal(phone.packState.notice, 'replaced');
    assert.equal(phone.packState.downloadedBytes, 10_000);
    phone.clock.fireTimers();
    await assertInstalled(replacement);
  });
}

test('a newer pack is offered as an update', async () => {
  await publishUpdate();
  assert.equal(phone.phase, 'update');
});

test('the old pack stays open during an update', async () => {
  await publishUpdate();
  await downloadUntilStall(45_000);
  await assertOldPackIsOpen();
});

test('an update replaces the old pack', async () => {
  const update = await publishUpdate();
  await phone.runDownload();
  await assertInstalled(update);
});

test('after a kill before the switch, the old pack is used until the update installs', async () => {
  const update = await publishUpdate();
  runBeforeNextCall('open', () => phone.killApp());
  await phone.downloader.startDownload();
  await waitUntil(() => !phone.isAppRunning);
  await phone.launchApp();
  await assertOldPackIsOpen();
  await assertInstalled(update);
});

test('cancelDownload during an update keeps the old pack', async () => {
  await publishUpdate();
  await downloadUntilStall(45_000);
  await phone.downloader.cancelDownload();
  await assertInstalled(publishedPack);
  assert.equal(phone.phase, 'update');
});

test('an update that was rolled back is not downloaded', async () => {
  await publishUpdate();
  packDirectory.writeManifest(publishedPack.manifest);
  await phone.runDownload();
  assert.equal(phone.phase, 'installed');
  assert.deepEqual(getRequestedRanges(), ['bytes=0-']);
});

test('a pack with an unsupported formatVersion is not offered as an update', async () => {
  await publishUpdate(UNSUPPORTED_FORMAT);
  assert.equal(phone.phase, 'installed');
});

test('a pack with an unsupported formatVersion is not fetched', async () => {
  packDirectory.publishPack(UNSUPPORTED_FORMAT);
  await phone.runDownload();
  assert.deepEqual(phone.packState.failure, {reason: 'format'});
  assert.deepEqual(getRequestedRanges(), []);
});

for (const {description, expectedReason, packOptions, manifestOverrides} of [
  {
    description: 'a wrong sha256',
    expectedReason: 'checksum',
    manifestOverrides: {sha256: 'f'.repeat(64)},
  },
  {
    description: 'a non-SQLite file',
    expectedReason: 'unreadable',
    packOptions: {bytes: Buffer.alloc(30_000, 'not SQLite')},
  },
  {
    description: 'a newer formatVersion than its manifest',
    expectedReason: 'format',
    packOptions: UNSUPPORTED_FORMAT,
    manifestOverrides: {formatVersion: PACK_FORMAT_VERSION},
  },
]) {
  const downloadInvalidUpdate = async () => {
    const {manifest} = await publishUpdate(packOptions);
    packDirectory.writeManifest({...manifest, ...manifestOverrides});
    await phone.runDownload();
  };

  test(`an update with ${description} is never installed`, async () => {
    await downloadInvalidUpdate();
    await phone.launchApp();
    assert.equal(phone.phase, 'failed');
    assert.deepEqual(phone.packState.failure, {reason: expectedReason});
    await assertOldPackIsOpen();
  });

  test(`retrying an update with ${description} fetches no chunk again`, async () => {
    await downloadInvalidUpdate();
    const requestCount = proxy.transfers.length;
    await phone.runDownload();
    assert.equal(proxy.transfers.length, requestCount);
  });

  test(`retrying an update with ${description} installs a corrected pack`, async () => {
    await downloadInvalidUpdate();
    const correctedPack = packDirectory.publishPack();
    await phone.runDownload();
    await assertInstalled(correctedPack);
  });
}
