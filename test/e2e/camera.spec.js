import sharp from 'sharp';
import {MENU_LINES, drawMenu, drawSign} from '../support/images.js';
import {expect, test} from './fixtures.js';
import {
  SCAN_TIMEOUT,
  capturePhoto,
  choosePhoto,
  getLineRows,
  openCameraDevice,
  waitForLines,
} from './support/camera.js';
import {goBack, shownEntry} from './support/lookup.js';

test('acceptance 8: a captured menu with 牛肉面 shows "beef noodles"', async ({
  newDevice,
}) => {
  const {page} = await openCameraDevice(newDevice);
  await capturePhoto(page);
  await expect(getLineRows(page).filter({hasText: '牛肉面'})).toContainText(
    'beef noodles',
    SCAN_TIMEOUT,
  );
});

test('a word starred in a scan opens as a starred entry', async ({
  newDevice,
}) => {
  const {page} = await openCameraDevice(newDevice);
  await capturePhoto(page);
  await waitForLines(page);

  await page.getByRole('button', {name: 'Star 牛肉面'}).click();
  await page.getByRole('link', {name: '牛肉面'}).click();

  await expect(shownEntry(page)).toContainText('niúròumiàn');
  await expect(page.getByRole('button', {name: 'Unstar 牛肉面'})).toBeVisible();
});

test('a large EXIF-rotated library photo is converted to an upright 1600 px image', async ({
  device,
  page,
}) => {
  const image = await sharp(await drawMenu())
    .rotate(270)
    .resize(2400, 3200)
    .withMetadata({orientation: 6})
    .toBuffer();
  await device.signIn();
  await device.openTab('Camera');

  await choosePhoto(page, image);

  await expect(getLineRows(page)).toHaveCount(MENU_LINES.length, SCAN_TIMEOUT);
  const photo = page.getByRole('img', {name: 'Your photo'});
  await expect(photo).toHaveJSProperty('naturalWidth', 1600);
  await expect(photo).toHaveJSProperty('naturalHeight', 1200);
});

test('a photo taken offline can be translated after reconnecting', async ({
  newDevice,
}) => {
  const {page, setOffline} = await openCameraDevice(newDevice);
  await setOffline(true);
  await capturePhoto(page);
  await page.getByRole('heading', {name: "You're offline"}).waitFor();
  await goBack(page);

  await setOffline(false);
  await page.getByText('1 photo waiting').click();

  await expect(getLineRows(page)).toHaveCount(MENU_LINES.length, SCAN_TIMEOUT);
});

test('a recent scan is readable offline after a restart', async ({
  device,
  page,
}) => {
  await device.signIn();
  await device.openTab('Camera');
  await choosePhoto(page, await drawSign([{text: '禁止吸烟', x: 200, y: 210}]));
  await waitForLines(page);

  await device.setOffline(true);
  await device.launch();
  await device.openTab('Camera');
  await page.getByRole('button', {name: 'Recent scans'}).click();
  await page.getByTestId('recent-scan').getByText('禁止吸烟').click();

  await expect(getLineRows(page)).toContainText(/no smoking/i);
});
