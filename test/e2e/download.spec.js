import {DOUBLE_TAP_MS} from '../../src/features/pack-download/useSingleTap.js';
import {
  expect,
  expectStripRemoved,
  finishOnboarding,
  INSTALL_TIMEOUT,
  OFFLINE_MESSAGE,
  pollStoredBytes,
  setConnectionType,
  stallAtFortyPercent,
  test,
} from './support/downloadFixtures.js';
import {
  expectInstalled,
  installPack,
  packStrip,
  startPackDownload,
} from './support/installPack.js';
import {goBack, resultRows, searchField} from './support/lookup.js';
import {confirmDialog, openFromMe} from './support/people.js';
import {clickButton, getButton, getVisibleText} from './support/review.js';

const getRequestedRanges = async api => {
  const {transfers} = await api.get('/dev/download');
  return transfers.map(({range}) => range);
};

const expectTopResult = async (page, query, expectedHeadword) => {
  await searchField(page).fill(query);
  await expect(resultRows(page).first()).toContainText(expectedHeadword);
};

test('acceptance 2: a download that goes offline at 40% resumes from that offset', async ({
  api,
  device,
  page,
  pack,
}) => {
  const offset = await stallAtFortyPercent(api, pack);
  await finishOnboarding(device);
  await clickButton(page, 'Download');
  await expect(getVisibleText(page, '40%')).toBeVisible();

  await device.setOffline(true);
  await expect(page.getByText(OFFLINE_MESSAGE, {exact: true})).toBeVisible();
  await expect(getVisibleText(page, '40%')).toBeVisible();
  await device.setOffline(false);
  await expectInstalled(page);
  expect(await getRequestedRanges(api)).toEqual([
    'bytes=0-',
    `bytes=${offset}-`,
  ]);

  await device.setOffline(true);
  await clickButton(page, 'Start looking up words');
  await expectTopResult(page, 'ni hao', '你好');
});

test('search switches from the server to the pack without a restart', async ({
  api,
  device,
  page,
}) => {
  await api.post('/dev/download', {bytesPerSecond: 10_000});
  await finishOnboarding(device);
  await clickButton(page, 'Skip and search online');
  await startPackDownload(page);
  await clickButton(page, 'Continue while it downloads');
  await expectTopResult(page, 'ni hao', '你好');
  await expect(packStrip(page)).toContainText('Downloading dictionary');

  await api.post('/dev/download', {bytesPerSecond: null});
  await expectStripRemoved(page);
  await device.setOffline(true);
  await expectTopResult(page, 'huoguo', '火锅');
});

test('a download paused before a relaunch resumes from the chunks on disk', async ({
  api,
  device,
  page,
  pack,
}) => {
  const offset = await stallAtFortyPercent(api, pack);
  await device.signIn();
  await startPackDownload(page);
  await expect(getVisibleText(page, '40%')).toBeVisible();
  await page.waitForTimeout(DOUBLE_TAP_MS);
  await clickButton(page, 'Pause');
  await expect(getButton(page, 'Resume')).toBeVisible();

  await device.launch();
  await expect(packStrip(page)).toContainText('Download paused');
  await packStrip(page).click();
  await clickButton(page, 'Resume');
  await expectInstalled(page);
  const savedBytes = offset - (offset % pack.manifest.chunkBytes);
  expect(await getRequestedRanges(api)).toEqual([
    'bytes=0-',
    `bytes=${savedBytes}-`,
  ]);
});

test('after a kill while installing, an offline launch completes the install', async ({
  device,
  page,
  pack,
}) => {
  await device.signIn();
  // expo-sqlite starts the import by posting this message to its worker.
  await page.evaluate(() => {
    const {postMessage} = Worker.prototype;
    Worker.prototype.postMessage = function (message) {
      window.isImporting ||= message.type === 'importAssetDatabase';
      postMessage.call(this, message);
    };
  });
  await startPackDownload(page);
  await page.waitForFunction(() => window.isImporting);
  await page.goto('about:blank');

  await device.setOffline(true);
  await device.launch();
  await expect(searchField(page)).toBeVisible();
  await expectStripRemoved(page);
  await expectTopResult(page, 'ni hao', '你好');
  await pollStoredBytes(page).toBeLessThan(1.2 * pack.bytes.length);
});

test('on mobile data, nothing is fetched until the user agrees', async ({
  api,
  device,
  page,
}) => {
  await device.signIn();
  await setConnectionType(page, 'cellular');
  await startPackDownload(page);
  await clickButton(page, 'Wait for Wi-Fi');
  await expect(getVisibleText(page, /is waiting for Wi-Fi/)).toBeVisible();
  expect(await getRequestedRanges(api)).toEqual([]);
  await clickButton(page, 'Use mobile data');
  await expectInstalled(page);
});

test('offline without a pack, the Dictionary tab offers the download', async ({
  device,
  page,
}) => {
  await device.signIn();
  await expect(packStrip(page)).toBeVisible();
  await device.setOffline(true);
  await expectStripRemoved(page);
  await clickButton(page, 'Download the dictionary');
  await clickButton(page, 'Download');
  await expect(getVisibleText(page, OFFLINE_MESSAGE)).toBeVisible();
  await device.setOffline(false);
  await expectInstalled(page);
});

test('a download that exceeded the storage quota can be retried', async ({
  device,
  page,
  pack,
}) => {
  await device.signIn();
  await expect(packStrip(page)).toBeVisible();
  const devTools = await device.context.newCDPSession(page);
  const {origin} = new URL(page.url());
  const quotaSize = Math.floor(pack.bytes.length / 2);
  await devTools.send('Storage.overrideQuotaForOrigin', {origin, quotaSize});
  await startPackDownload(page);
  await expect(page.getByRole('alert')).toContainText(
    /Free \d+\sMB|\d+\sMB is free/,
  );

  await devTools.send('Storage.overrideQuotaForOrigin', {origin});
  await clickButton(page, 'Retry');
  await expectInstalled(page);
});

test('a download that failed its checksum can be retried', async ({
  device,
  page,
  packDirectory,
  pack,
}) => {
  packDirectory.writeManifest({...pack.manifest, sha256: 'f'.repeat(64)});
  await device.signIn();
  await startPackDownload(page);
  await expect(page.getByRole('alert')).toContainText(
    'checksum',
    INSTALL_TIMEOUT,
  );

  packDirectory.writeManifest(pack.manifest);
  await clickButton(page, 'Retry');
  await expectInstalled(page);
});

test('the old pack serves offline search until an update replaces it', async ({
  api,
  device,
  page,
  packDirectory,
  pack,
}) => {
  await device.signIn();
  await installPack(page);
  await stallAtFortyPercent(api, packDirectory.publishPack());
  await device.launch();
  await expect(packStrip(page)).toContainText('Newer dictionary');
  await packStrip(page).click();
  await clickButton(page, 'Update');
  await expect(getVisibleText(page, '40%')).toBeVisible();
  await goBack(page);
  await device.setOffline(true);
  await expectTopResult(page, 'ni hao', '你好');

  await device.setOffline(false);
  await expectStripRemoved(page);
  await pollStoredBytes(page).toBeLessThan(1.2 * pack.bytes.length);
});

test('a pack deleted in Settings can be downloaded again', async ({
  device,
  page,
  pack,
}) => {
  await device.signIn();
  await installPack(page);
  await openFromMe(device, 'Settings');
  await clickButton(page, 'Delete dictionary pack');
  await confirmDialog(page, 'Delete');
  await pollStoredBytes(page).toBeLessThan(0.2 * pack.bytes.length);

  await page.getByRole('button', {name: 'Download dictionary'}).click();
  await clickButton(page, 'Download');
  await expectInstalled(page);
});

test.describe('with the dev panel', () => {
  test.use({
    deviceOptions: {showPanel: true, viewport: {width: 1000, height: 844}},
  });

  test('the download recovers from injected faults without user action', async ({
    api,
    device,
    page,
  }) => {
    await device.signIn();
    await clickButton(page, '100 kB/s');
    await startPackDownload(page);
    await expect(getVisibleText(page, /kB\/s · about/)).toBeVisible();
    await clickButton(page, 'Drop the connection');
    await expect.poll(() => getRequestedRanges(api)).toHaveLength(2);
    await Promise.all([
      page.waitForResponse('**/dev/download'),
      clickButton(page, 'Corrupt a chunk'),
    ]);
    await clickButton(page, 'Full speed');
    await expectInstalled(page);
    expect(await getRequestedRanges(api)).toEqual([
      'bytes=0-',
      expect.stringMatching(/^bytes=[1-9]\d*-$/),
      expect.stringMatching(/^bytes=\d+-\d+$/),
    ]);
  });
});
