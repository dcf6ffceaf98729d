import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  assertInstalled,
  downloadUntilStall,
  getRequestedRanges,
  packDirectory,
  phone,
  proxy,
  publishedPack,
} from '../../support/download/fixture.js';
import {waitUntil} from '../../support/waitUntil.js';

test('a download without faults makes one request', async () => {
  await phone.runDownload();
  await assertInstalled();
  assert.deepEqual(getRequestedRanges(), ['bytes=0-']);
});

test('a download without faults passes through each phase in order', async () => {
  await phone.runDownload();
  assert.deepEqual(phone.phaseHistory, [
    'none',
    'downloading',
    'verifying',
    'installing',
    'installed',
  ]);
});

for (const [condition, blockingValue, expectedPhase] of [
  ['online', false, 'offline'],
  ['metered', true, 'wifi'],
  ['signedIn', false, 'signIn'],
]) {
  const blockDownload = async () => {
    phone.setConditions({[condition]: blockingValue});
    await phone.downloader.waitUntilIdle();
  };
  const unblockDownload = async () => {
    phone.setConditions({[condition]: !blockingValue});
    await phone.downloader.waitUntilIdle();
  };
  const blocker = `${condition}=${blockingValue}`;

  test(`${blocker} suspends a running download in phase ${expectedPhase}`, async () => {
    await downloadUntilStall(45_000);
    await blockDownload();
    await waitUntil(() => !proxy.transfers[0].isOpen);
    assert.equal(phone.phase, expectedPhase);
    assert.equal(phone.packState.downloadedBytes, 45_000);
  });

  test(`a download blocked at 40% by ${blocker} resumes from the same byte`, async () => {
    const offset = Math.ceil(publishedPack.bytes.length * 0.4);
    await downloadUntilStall(offset);
    await blockDownload();
    await unblockDownload();
    await assertInstalled();
    assert.deepEqual(getRequestedRanges(), ['bytes=0-', `bytes=${offset}-`]);
  });

  test(`a download started with ${blocker} is deferred until it is unblocked`, async () => {
    await blockDownload();
    await phone.runDownload();
    assert.deepEqual(getRequestedRanges(), []);
    await unblockDownload();
    await assertInstalled();
  });

  test(`a paused download stays paused when ${condition} toggles`, async () => {
    await downloadUntilStall(45_000);
    await phone.downloader.pauseDownload();
    await blockDownload();
    await unblockDownload();
    assert.equal(phone.phase, 'paused');
    assert.deepEqual(getRequestedRanges(), ['bytes=0-']);
  });
}

test('allowsMetered permits a download on a metered network', async () => {
  phone.setConditions({metered: true});
  await phone.runDownload({allowsMetered: true});
  await assertInstalled();
});

test('allowsMetered does not carry over to the next download', async () => {
  phone.setConditions({metered: true});
  await phone.runDownload({allowsMetered: true});
  packDirectory.publishPack();
  await phone.runDownload();
  assert.equal(phone.phase, 'wifi');
});
