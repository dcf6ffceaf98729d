import {mkdir} from 'node:fs/promises';
import AxeBuilder from '@axe-core/playwright';
import sharp from 'sharp';
import {expect} from '../e2e/fixtures.js';
import {PHONE} from '../support/device.js';

export {expect, test} from '../e2e/fixtures.js';

const FOLDER = '.data/screenshots';
const SMALL_PHONE = {width: 320, height: 568};
const DESKTOP = {width: 1280, height: 800};
const GAP = 16;
const SETTLE_MS = 300;

const capture = async (page, viewport, colorScheme) => {
  await page.setViewportSize(viewport);
  await page.emulateMedia({colorScheme});
  await page.waitForTimeout(SETTLE_MS);
  return {input: await page.screenshot(), width: viewport.width};
};

const checkAccess = async (page, name) => {
  const {violations} = await new AxeBuilder({page}).setLegacyMode().analyze();
  const serious = violations
    .filter(({impact}) => ['serious', 'critical'].includes(impact))
    .map(({id, nodes}) => `${id}: ${nodes[0].html.slice(0, 300)}`);
  expect.soft(serious, `axe on ${name}`).toEqual([]);
};

const sideBySide = pictures => {
  let width = GAP;
  const placed = pictures.map(picture => {
    const left = width;
    width += picture.width + GAP;
    return {input: picture.input, left, top: GAP};
  });
  const height = PHONE.height + 2 * GAP;
  return sharp({
    create: {width, height, channels: 3, background: 'grey'},
  }).composite(placed);
};

/** Saves the screen at both phone widths in both themes, and on a desktop, and runs axe. */
export const shoot = async (page, name) => {
  await mkdir(`${FOLDER}/desktop`, {recursive: true});
  const desktop = await capture(page, DESKTOP, 'light');
  await sharp(desktop.input).toFile(`${FOLDER}/desktop/${name}.png`);

  const pictures = [];
  for (const colorScheme of ['dark', 'light']) {
    pictures.unshift(await capture(page, SMALL_PHONE, colorScheme));
    pictures.unshift(await capture(page, PHONE, colorScheme));
    await checkAccess(page, `${name}, ${colorScheme}`);
  }
  await sideBySide(pictures).toFile(`${FOLDER}/${name}.png`);
};
