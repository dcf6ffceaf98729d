import {test as base, expect} from '@playwright/test';
import {startDevApi} from '../support/devApi.js';
import {openDevice} from '../support/device.js';

export {expect};

/** Each test has its own API, database and clock, and fails on any console problem. */
export const test = base.extend({
  apiEnv: [{}, {option: true}],
  deviceOptions: [{}, {option: true}],

  api: async ({apiEnv}, provide) => {
    const api = await startDevApi({
      packDir: process.env.CIDOU_TEST_PACK_DIR,
      env: apiEnv,
    });
    await provide(api);
    await api.close();
  },

  newDevice: async ({api}, provide, testInfo) => {
    const devices = [];
    await provide(async options => {
      const appUrl = process.env.CIDOU_TEST_APP_URL;
      const device = await openDevice({appUrl, api, ...options});
      devices.push(device);
      return device;
    });
    const problems = devices.flatMap(device => device.problems);
    for (const [index, {page, close}] of devices.entries()) {
      if (testInfo.status !== testInfo.expectedStatus && !page.isClosed()) {
        await page.screenshot({
          path: testInfo.outputPath(`device-${index}.png`),
        });
      }
      await close();
    }
    expect(problems).toEqual([]);
  },

  device: async ({newDevice, deviceOptions}, provide) =>
    provide(await newDevice(deviceOptions)),

  page: ({device}, provide) => provide(device.page),
});
