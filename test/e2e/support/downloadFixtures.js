import {createPackDirectory} from '../../support/download/packDirectory.js';
import {buildTestPack} from '../../support/pack.js';
import {test as baseTest, expect} from '../fixtures.js';
import {packStrip} from './installPack.js';
import {clickButton} from './review.js';

export {expect};

export const INSTALL_TIMEOUT = {timeout: 90_000};

export const OFFLINE_MESSAGE =
  "You're offline — download will resume when connected";

/** The API serves `pack` from `packDirectory`, in which the test can publish more packs. */
export const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires an object pattern.
  packDirectory: async ({}, provide) => {
    const {file} = await buildTestPack();
    const packDirectory = createPackDirectory({
      basePackFile: file,
      chunkBytes: 128 * 1024,
    });
    await provide(packDirectory);
    packDirectory.deleteDirectory();
  },
  pack: [
    ({packDirectory}, provide) => provide(packDirectory.publishPack()),
    {auto: true},
  ],
  apiEnv: ({packDirectory}, provide) =>
    provide({CIDOU_PACK_DIR: packDirectory.path}),
});

export const injectFaults = (api, faults) =>
  api.post('/dev/download', {faults});

/** Stalls the next pack response at 40%. Returns that byte offset. */
export const stallAtFortyPercent = async (api, {bytes}) => {
  const afterBytes = Math.ceil(bytes.length * 0.4);
  await injectFaults(api, [{kind: 'stall', afterBytes}]);
  return afterBytes;
};

export const setConnectionType = (page, type) =>
  page.evaluate(value => {
    Object.defineProperty(navigator.connection, 'type', {
      value,
      configurable: true,
    });
    navigator.connection.dispatchEvent(new Event('change'));
  }, type);

/** Makes the storage estimate report `freeBytes` of remaining quota. */
export const setFreeBytes = (page, freeBytes) =>
  page.evaluate(quota => {
    navigator.storage.estimate = async () => ({quota, usage: 0});
  }, freeBytes);

export const finishOnboarding = async device => {
  await device.signIn({onboarded: false});
  await clickButton(device.page, 'Continue');
  await device.page.getByRole('button', {name: /free trial/}).click();
};

export const expectStripRemoved = page =>
  expect(packStrip(page)).toHaveCount(0, INSTALL_TIMEOUT);

/** Polls the total size in bytes of the page's OPFS files. */
export const pollStoredBytes = page =>
  expect.poll(() =>
    page.evaluate(async () => {
      const measureSize = async handle => {
        if (handle.kind === 'file') {
          return (await handle.getFile()).size;
        }
        const sizes = await Array.fromAsync(handle.values(), measureSize);
        return sizes.reduce((sum, size) => sum + size, 0);
      };
      const root = await navigator.storage.getDirectory();
      // getFile rejects if the file is deleted during the traversal.
      return measureSize(root).catch(() => Infinity);
    }),
  );
