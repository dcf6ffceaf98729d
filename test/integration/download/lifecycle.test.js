import assert from 'node:assert/strict';
import {test} from 'node:test';
import {listDiskFiles} from '../../support/download/fakes/expo-file-system.js';
import {openDatabases} from '../../support/download/fakes/expo-sqlite.js';
import {
  assertInstalled,
  assertInstalledWithoutRefetch,
  downloadUntilStall,
  getRequestedRanges,
  phone,
  proxy,
  runBeforeNextCall,
} from '../../support/download/fixture.js';
import {waitUntil} from '../../support/waitUntil.js';

/** Each step after the last chunk, with the first dependency method that it calls. */
const INSTALL_STEPS = [
  ['verifying', 'readChunk'],
  ['installing', 'install'],
  ['test-opening', 'open'],
  ['switching', 'set'],
  ['deleting old files', 'keepOnly'],
];

const assertDeleted = async () => {
  await phone.downloader.waitUntilIdle();
  assert.equal(phone.phase, 'none');
  assert.equal(phone.packState.downloadedBytes, 0);
  assert.equal(phone.dictionary, null);
  assert.deepEqual(listDiskFiles(), []);
  assert.equal(openDatabases.size, 0);
};

test('after a kill while downloading, the next launch resumes from the chunks on disk', async () => {
  await downloadUntilStall(45_000);
  await phone.launchApp();
  await assertInstalled();
  assert.deepEqual(getRequestedRanges(), ['bytes=0-', 'bytes=40000-']);
});

test('after a kill while downloading, an offline launch restores the progress', async () => {
  await downloadUntilStall(45_000);
  phone.killApp();
  phone.setConditions({online: false});
  await phone.launchApp();
  assert.equal(phone.phase, 'offline');
  assert.equal(phone.packState.downloadedBytes, 40_000);
});

for (const [step, methodName] of INSTALL_STEPS) {
  test(`after a kill while ${step}, an offline launch completes the install`, async () => {
    await downloadUntilStall(45_000);
    runBeforeNextCall(methodName, () => phone.killApp());
    phone.clock.fireTimers();
    await waitUntil(() => !phone.isAppRunning);
    phone.setConditions({online: false});
    await phone.launchApp();
    await assertInstalledWithoutRefetch();
  });

  test(`deletePack while ${step} leaves no files`, async () => {
    await downloadUntilStall(45_000);
    await new Promise(resolve => {
      runBeforeNextCall(methodName, () =>
        resolve(phone.downloader.deletePack()),
      );
      phone.clock.fireTimers();
    });
    await assertDeleted();
    await phone.launchApp();
    await assertDeleted();
  });
}

test('deletePack while downloading leaves no files', async () => {
  await downloadUntilStall(45_000);
  await phone.downloader.deletePack();
  await waitUntil(() => !proxy.transfers[0].isOpen);
  await assertDeleted();
});

test('a deleted pack can be downloaded again', async () => {
  await phone.runDownload();
  await phone.downloader.deletePack();
  await phone.runDownload();
  await assertInstalled();
  assert.deepEqual(getRequestedRanges(), ['bytes=0-', 'bytes=0-']);
});

test('after a kill during deletePack, the next launch completes the deletion', async () => {
  await phone.runDownload();
  runBeforeNextCall('keepOnly', () => phone.killApp());
  phone.downloader.deletePack();
  await waitUntil(() => !phone.isAppRunning);
  await phone.launchApp();
  await assertDeleted();
});

test('a paused download stays paused after a relaunch', async () => {
  await downloadUntilStall(45_000);
  await phone.downloader.pauseDownload();
  await phone.launchApp();
  await phone.downloader.waitUntilIdle();
  assert.equal(phone.phase, 'paused');
  assert.deepEqual(getRequestedRanges(), ['bytes=0-']);
});

test('a paused download resumes from the same byte', async () => {
  await downloadUntilStall(45_000);
  await phone.downloader.pauseDownload();
  await phone.runDownload();
  await assertInstalledWithoutRefetch();
});

test('two concurrent startDownload calls make one request', async () => {
  const {startDownload} = phone.downloader;
  await Promise.all([startDownload(), startDownload()]);
  await assertInstalled();
  assert.deepEqual(getRequestedRanges(), ['bytes=0-']);
});

test('startDownload during a transfer does not restart it', async () => {
  runBeforeNextCall('writeChunk', phone.downloader.startDownload);
  await phone.runDownload();
  await assertInstalled();
  assert.deepEqual(getRequestedRanges(), ['bytes=0-']);
});

test('concurrent commands that end with pauseDownload leave the download paused', async () => {
  const {startDownload, pauseDownload} = phone.downloader;
  await Promise.all([
    startDownload(),
    pauseDownload(),
    startDownload(),
    pauseDownload(),
  ]);
  await phone.downloader.waitUntilIdle();
  assert.equal(phone.phase, 'paused');
});

test('concurrent commands that end with startDownload install the pack', async () => {
  const {startDownload, pauseDownload, deletePack} = phone.downloader;
  await downloadUntilStall(45_000);
  await Promise.all([pauseDownload(), deletePack(), startDownload()]);
  await assertInstalled();
});

test('an installed pack opens at an offline, signed-out launch', async () => {
  await phone.runDownload();
  phone.setConditions({online: false, signedIn: false});
  await phone.launchApp();
  assert.notEqual(phone.dictionary, null);
  await assertInstalled();
});
