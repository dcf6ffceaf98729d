// The end-to-end tests use an exported bundle, so only this check runs Metro's dev server.
import assert from 'node:assert/strict';
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {test} from 'node:test';
import getPort from 'get-port';
import {getSubscribeButton} from '../e2e/support/accounts.js';
import {resultRows, searchField} from '../e2e/support/lookup.js';
import {clickButton, getButton} from '../e2e/support/review.js';
import {createTestDatabase} from '../support/database.js';
import {openDevice} from '../support/device.js';
import {buildTestPack} from '../support/pack.js';
import {waitUntil} from '../support/waitUntil.js';

const STARTUP_TIMEOUT_MS = 600_000;
const READY_MESSAGE = /Cidou is ready: (\S+)\n/;

/** Runs the command of `npm run dev` until the test ends, and returns its URLs. */
const startDevCommand = async context => {
  const pack = await buildTestPack();
  const database = await createTestDatabase();
  const apiPort = await getPort();
  const child = spawn(process.execPath, ['dev/run.js'], {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      PORT: apiPort,
      DATABASE_URL: database.url,
      CIDOU_PACK_DIR: pack.directory,
      CIDOU_FETCH_MODELS: '0',
    },
  });
  context.after(async () => {
    if (child.kill()) await once(child, 'exit');
    await database.drop();
  });

  let output = '';
  child.stdout.on('data', chunk => {
    output += chunk;
  });
  await waitUntil(
    () => READY_MESSAGE.test(output) || child.exitCode !== null,
    STARTUP_TIMEOUT_MS,
  );
  assert.match(output, READY_MESSAGE);
  const [, appUrl] = output.match(READY_MESSAGE);
  return {appUrl, apiUrl: `http://localhost:${apiPort}`};
};

test('the link that `npm run dev` prints leads to a purchase', async context => {
  const device = await openDevice({
    ...(await startDevCommand(context)),
    showPanel: true,
    viewport: {width: 1280, height: 800},
  });
  context.after(device.close);
  const {page} = device;
  page.setDefaultTimeout(120_000);

  const startTime = performance.now();
  await device.launch();
  await clickButton(page, 'Expired');
  await searchField(page).fill('huoguo');
  await resultRows(page).first().waitFor();
  await device.openTab('Review');
  await getSubscribeButton(page).click();
  await getButton(page, 'Start review').waitFor();
  const elapsedMs = Math.round(performance.now() - startTime);
  context.diagnostic(`Link to search, paywall and purchase: ${elapsedMs} ms`);

  assert.deepEqual(device.problems, []);
});
