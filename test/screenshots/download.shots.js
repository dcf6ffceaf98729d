import {
  expect,
  finishOnboarding,
  injectFaults,
  OFFLINE_MESSAGE,
  setConnectionType,
  setFreeBytes,
  stallAtFortyPercent,
  test,
} from '../e2e/support/downloadFixtures.js';
import {
  expectInstalled,
  installPack,
  packStrip,
  startPackDownload,
} from '../e2e/support/installPack.js';
import {goBack} from '../e2e/support/lookup.js';
import {confirmDialog, openFromMe} from '../e2e/support/people.js';
import {clickButton, getButton, getVisibleText} from '../e2e/support/review.js';
import {shoot} from './fixtures.js';

const setLinkSpeed = (api, bytesPerSecond) =>
  api.post('/dev/download', {bytesPerSecond});

/** Suspends the whole-pack digest until the page calls `window.resumeVerification()`. */
const suspendVerification = (page, pack) =>
  page.evaluate(sizeBytes => {
    const digest = crypto.subtle.digest.bind(crypto.subtle);
    const {promise, resolve} = Promise.withResolvers();
    window.resumeVerification = resolve;
    crypto.subtle.digest = async (algorithm, bytes) => {
      if (bytes.length === sizeBytes) {
        await promise;
      }
      return digest(algorithm, bytes);
    };
  }, pack.manifest.sizeBytes);

const captureScreen = async (page, expectedText, name) => {
  await getVisibleText(page, expectedText).waitFor();
  await shoot(page, `download-${name}`);
};

const captureStrip = async (page, expectedText, name) => {
  await expect(packStrip(page)).toContainText(expectedText);
  await shoot(page, `download-strip-${name}`);
};

const captureSettings = async (page, lastRowName, name) => {
  const row = page.getByRole('button', {name: lastRowName});
  await row.evaluate(element => element.scrollIntoView({block: 'center'}));
  await shoot(page, `download-settings-${name}`);
};

test('the Download screen during setup', async ({api, device, page, pack}) => {
  await finishOnboarding(device);
  await captureScreen(page, 'to download', 'offer');

  await stallAtFortyPercent(api, pack);
  await setConnectionType(page, 'cellular');
  await clickButton(page, 'Download');
  await captureScreen(page, 'Use mobile data?', 'mobile-data');
  await clickButton(page, 'Download now');
  await getVisibleText(page, '40%').waitFor();
  await device.setOffline(true);
  await captureScreen(page, OFFLINE_MESSAGE, 'offline');

  await injectFaults(api, [{kind: 'status', status: 503, retryAfter: 15}]);
  await setLinkSpeed(api, 60_000);
  await device.setOffline(false);
  await captureScreen(page, /Trying again/, 'retrying');
  await captureScreen(page, /kB\/s/, 'running');
  await clickButton(page, 'Pause');
  await captureScreen(page, /Paused/, 'paused');

  await suspendVerification(page, pack);
  await setLinkSpeed(api, null);
  await clickButton(page, 'Resume');
  await captureScreen(page, /Verifying/, 'verifying');
  await page.evaluate(() => window.resumeVerification());
  await expectInstalled(page);
  await shoot(page, 'download-installed');
});

test('the strip during a first download', async ({api, device, page, pack}) => {
  await device.signIn();
  await captureStrip(page, 'Download', 'offer');
  await setFreeBytes(page, 1_000_000);
  await startPackDownload(page);
  await getButton(page, 'Retry').waitFor();
  await shoot(page, 'download-failed');
  await goBack(page);
  await captureStrip(page, 'Not enough space', 'failed');

  await setFreeBytes(page, 1e9);
  await stallAtFortyPercent(api, pack);
  await packStrip(page).click();
  await clickButton(page, 'Retry');
  await goBack(page);
  await captureStrip(page, '40%', 'running');
  await device.setOffline(true);
  await captureStrip(page, 'Offline', 'offline');
});

test('an update', async ({device, page, packDirectory}) => {
  await device.signIn();
  await installPack(page);
  packDirectory.publishPack();
  await device.launch();
  await captureStrip(page, 'Update', 'update');
  await packStrip(page).click();
  await captureScreen(page, /A newer dictionary is ready/, 'update');
});

test('the dictionary card in Settings', async ({
  api,
  device,
  page,
  packDirectory,
}) => {
  await device.signIn();
  await openFromMe(device, 'Settings');
  await captureSettings(page, 'Download dictionary', 'none');
  await page.getByRole('button', {name: 'Download dictionary'}).click();
  await clickButton(page, 'Download');
  await clickButton(page, 'Done');
  await captureSettings(page, 'Delete dictionary pack', 'installed');
  await clickButton(page, 'Delete dictionary pack');
  await captureScreen(page, /This frees/, 'settings-delete');
  await confirmDialog(page, 'Cancel');

  await stallAtFortyPercent(api, packDirectory.publishPack());
  await page.getByRole('button', {name: 'Installed'}).click();
  await clickButton(page, 'Update');
  await getVisibleText(page, '40%').waitFor();
  await setConnectionType(page, 'cellular');
  await captureScreen(page, /is waiting for Wi-Fi/, 'wifi');
  await goBack(page);
  await captureSettings(page, 'Delete dictionary pack', 'updating');
  await clickButton(page, 'Cancel download');
  await confirmDialog(page, 'Discard it');
  await expect(getButton(page, 'Cancel download')).toBeHidden();
  await captureSettings(page, 'Delete dictionary pack', 'update');
});
