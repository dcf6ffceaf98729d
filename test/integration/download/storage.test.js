import assert from 'node:assert/strict';
import {readFileSync, rmSync, truncateSync, writeFileSync} from 'node:fs';
import {test} from 'node:test';
import {SPARE_BYTES} from '../../../core/download/space.js';
import {
  disk,
  listDiskFiles,
} from '../../support/download/fakes/expo-file-system.js';
import {
  assertInstalled,
  downloadUntilStall,
  getRequestedRanges,
  phone,
  publishedPack,
  runBeforeNextCall,
} from '../../support/download/fixture.js';

const downloadUntilDiskIsFull = async () => {
  runBeforeNextCall('writeChunk', () => {
    disk.capacityBytes = 45_000;
  });
  await phone.runDownload();
};

const downloadWithFailingSwitch = async () => {
  runBeforeNextCall('open', () =>
    runBeforeNextCall('set', () => {
      throw new Error('storage.set failed: SQLITE_FULL');
    }),
  );
  await phone.runDownload();
};

test('insufficient space fails with the shortfall before any pack request', async () => {
  disk.capacityBytes = SPARE_BYTES + publishedPack.bytes.length - 12_345;
  await phone.runDownload();
  assert.deepEqual(phone.packState.failure, {reason: 'space', bytes: 12_345});
  assert.deepEqual(getRequestedRanges(), []);
});

test('a disk that fills midway fails with the shortfall', async () => {
  await downloadUntilDiskIsFull();
  assert.deepEqual(phone.packState.failure, {
    reason: 'space',
    bytes: SPARE_BYTES + publishedPack.bytes.length - 40_000,
  });
});

test('after the shortfall is freed, a retry resumes from the saved chunks', async () => {
  await downloadUntilDiskIsFull();
  await phone.launchApp();
  disk.capacityBytes += phone.packState.failure.bytes;
  await phone.runDownload();
  await assertInstalled();
  assert.equal(getRequestedRanges().at(-1), 'bytes=40000-');
});

test('the dictionary does not switch if the state cannot be persisted', async () => {
  await downloadWithFailingSwitch();
  assert.equal(phone.packState.failure.reason, 'storage');
  assert.equal(phone.dictionary, null);
});

test('a retry after a failed switch needs no network', async () => {
  await downloadWithFailingSwitch();
  phone.setConditions({online: false});
  await phone.runDownload();
  await assertInstalled();
});

test('a chunk corrupted on disk is fetched again after verification', async () => {
  await downloadUntilStall(45_000);
  const [path] = listDiskFiles();
  writeFileSync(path, readFileSync(path).fill(7, 25_000, 25_100));
  await phone.launchApp();
  await assertInstalled();
  assert.equal(getRequestedRanges().at(-1), 'bytes=20000-29999');
});

test('chunks deleted from disk midway are fetched again after verification', async () => {
  await downloadUntilStall(45_000);
  rmSync(listDiskFiles()[0]);
  phone.clock.fireTimers();
  await assertInstalled();
  assert.equal(getRequestedRanges().at(-1), 'bytes=0-39999');
});

for (const [damage, damageFile, expectedRange] of [
  ['deleted', rmSync, 'bytes=0-'],
  ['truncated', path => truncateSync(path, 50_000), 'bytes=50000-'],
]) {
  const launchWithDamagedPack = async () => {
    await phone.runDownload();
    phone.killApp();
    damageFile(listDiskFiles()[0]);
    await phone.launchApp();
  };

  test(`a ${damage} pack file is reported as lost at launch`, async () => {
    await launchWithDamagedPack();
    assert.equal(phone.phase, 'none');
    assert.equal(phone.packState.notice, 'lost');
    assert.equal(phone.dictionary, null);
  });

  test(`a ${damage} pack file is restored with ${expectedRange}`, async () => {
    await launchWithDamagedPack();
    await phone.runDownload();
    await assertInstalled();
    assert.equal(getRequestedRanges().at(-1), expectedRange);
  });
}
