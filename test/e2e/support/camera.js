import {expect, test} from '@playwright/test';
import sharp from 'sharp';
import {drawMenu, writeStillVideo} from '../../support/images.js';

export const TRANSLATE_ROUTE = '**/camera/translate';
// The first scan of each test also starts the OCR worker.
export const SCAN_TIMEOUT = {timeout: 60_000};
const HAVE_ENOUGH_DATA = 4;

// Chromium's fake camera reports no facingMode, so expo-camera would mirror its preview.
const reportBackFacingMode = () => {
  const {getSettings} = MediaStreamTrack.prototype;
  MediaStreamTrack.prototype.getSettings = function () {
    return {...getSettings.call(this), facingMode: 'environment'};
  };
};

const drawPortraitMenu = async () =>
  sharp(await drawMenu())
    .resize(360, 480, {fit: 'contain', background: '#C9B79C'})
    .toBuffer();

/** Opens the Camera tab on a signed-in device whose fake camera shows the menu image. */
export const openCameraDevice = async (
  newDevice,
  {permissions = ['camera']} = {},
) => {
  const videoPath = test.info().outputPath('menu.y4m');
  await writeStillVideo(await drawPortraitMenu(), videoPath);
  const device = await newDevice({
    permissions,
    args: [
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${videoPath}`,
    ],
  });
  await device.context.addInitScript(reportBackFacingMode);
  await device.signIn();
  await device.openTab('Camera');
  return device;
};

export const waitForPreview = page =>
  expect(page.locator('video')).toHaveJSProperty(
    'readyState',
    HAVE_ENOUGH_DATA,
  );

export const capturePhoto = async page => {
  await waitForPreview(page);
  await page.getByRole('button', {name: 'Take photo'}).click();
};

export const choosePhoto = async (page, buffer) => {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', {name: 'Choose a photo'}).click();
  await (
    await fileChooser
  ).setFiles({name: 'photo.jpg', mimeType: 'image/jpeg', buffer});
};

export const getLineRows = page => page.getByTestId('scan-line');

export const waitForLines = page =>
  getLineRows(page).first().waitFor(SCAN_TIMEOUT);
