import {
  SCAN_TIMEOUT,
  TRANSLATE_ROUTE,
  capturePhoto,
  choosePhoto,
  openCameraDevice,
  waitForLines,
  waitForPreview,
} from '../e2e/support/camera.js';
import {goBack} from '../e2e/support/lookup.js';
import {drawSign} from '../support/images.js';
import {shoot, test} from './fixtures.js';

test('camera', async ({newDevice}) => {
  const {page} = await openCameraDevice(newDevice);
  await waitForPreview(page);
  await shoot(page, 'camera');

  await page.getByRole('button', {name: 'Recent scans'}).click();
  await page.getByText('No scans yet').waitFor();
  await shoot(page, 'camera-recent-empty');
  await goBack(page);

  await capturePhoto(page);
  await waitForLines(page);
  await shoot(page, 'camera-result');
  await goBack(page);

  await choosePhoto(page, await drawSign([{text: 'OPEN', x: 240, y: 210}]));
  await page.getByText('No Chinese text found').waitFor(SCAN_TIMEOUT);
  await shoot(page, 'camera-no-text');
  await goBack(page);

  await page.getByRole('button', {name: 'Recent scans'}).click();
  await shoot(page, 'camera-recent');
});

test('camera upload states', async ({newDevice}) => {
  const {page, setOffline} = await openCameraDevice(newDevice);
  const pendingRoute = new Promise(resolve =>
    page.route(TRANSLATE_ROUTE, resolve),
  );
  await capturePhoto(page);
  const route = await pendingRoute;
  await shoot(page, 'camera-loading');

  await route.abort();
  await page.getByText("Couldn't translate it").waitFor();
  await shoot(page, 'camera-error');

  await setOffline(true);
  await page.getByRole('heading', {name: "You're offline"}).waitFor();
  await shoot(page, 'camera-offline');

  await goBack(page);
  await waitForPreview(page);
  await shoot(page, 'camera-pending-photo');
});

test('camera permission', async ({device, page}) => {
  await device.signIn();
  await device.openTab('Camera');
  await page.getByText('Translate what you see').waitFor();
  await shoot(page, 'camera-first-visit');

  await device.context.grantPermissions([]);
  await page.getByRole('button', {name: 'Use the camera'}).click();
  await page.getByText('Camera access is off').waitFor();
  await shoot(page, 'camera-denied');
});
