import assert from 'node:assert/strict';
import {EventEmitter, once} from 'node:events';
import {after, beforeEach, test} from 'node:test';
import {MAX_RECENT_SCANS} from '../../core/validation/camera.js';
import {getPackagedModels} from '../../dev/ocr.js';
import {createImageForm} from '../../test/support/imageForm.js';
import {MENU_LINES, drawMenu, drawSign} from '../../test/support/images.js';
import {buildTestPack} from '../../test/support/pack.js';
import {startTestServer} from '../../test/support/server.js';
import {waitUntil} from '../../test/support/waitUntil.js';
import {RateLimiter} from '../limits/rateLimiter.js';
import {
  ATTEMPT_LIMIT,
  CameraService,
  MAX_QUEUED_IMAGES,
  SCAN_LIMIT,
} from './camera.service.js';
import {createOcrClient} from './ocr/createOcrClient.js';
import {ScansService} from './scans.service.js';

const ocr = createOcrClient(getPackagedModels);
const server = await startTestServer({
  ocr,
  settings: {packDir: (await buildTestPack()).directory},
});
after(server.close);

const limiter = server.app.get(RateLimiter);
const menuImage = await drawMenu();
const signImage = await drawSign([{text: '火锅', x: 40, y: 30}], {
  width: 200,
  height: 120,
});
const blankImage = await drawSign([], {width: 32, height: 32});

let learner;
beforeEach(async () => {
  learner = await server.signIn();
});

const postImage = image =>
  learner.post('/camera/translate', createImageForm(image));

const getScans = async client => (await client.get('/camera/scans')).body.scans;

const getUsedCount = async () => {
  const {remaining} = await limiter.peek(SCAN_LIMIT, learner.user);
  return SCAN_LIMIT.max - remaining;
};

/** Blocks every OCR call until the returned function is called. */
const blockOcr = context => {
  const emitter = new EventEmitter();
  const unblocked = once(emitter, 'unblock');
  context.mock.method(ocr, 'recognizeBoxes', () => unblocked.then(() => []));
  return () => emitter.emit('unblock');
};

test('translates a menu image', async () => {
  const {status, body} = await postImage(menuImage);
  assert.equal(status, 200);
  assert.deepEqual(
    body.lines.map(line => line.source),
    MENU_LINES,
  );
  assert.equal(body.lines[0].translation, 'beef noodles — 18 yuan');
});

test('returns an empty list for an image with no Chinese', async () => {
  assert.deepEqual((await postImage(blankImage)).body.lines, []);
});

const INVALID_UPLOADS = [
  ['a text file', Buffer.from('not an image'), 415],
  ['an empty file', Buffer.alloc(0), 415],
  ['a truncated JPEG', menuImage.subarray(0, menuImage.length / 2), 415],
  ['a file over 5 MB', Buffer.concat([menuImage], 5 * 1024 * 1024 + 1), 413],
  [
    'an image over 25 megapixels',
    await drawSign([], {width: 5001, height: 5000}),
    413,
  ],
];

for (const [description, image, expectedStatus] of INVALID_UPLOADS) {
  test(`rejects ${description} with ${expectedStatus}`, async () => {
    assert.equal((await postImage(image)).status, expectedStatus);
  });
}

test('rejects a request with no session', async () => {
  const {status} = await server.post(
    '/camera/translate',
    createImageForm(blankImage),
  );
  assert.equal(status, 401);
});

test('rejects a user with no entitlement', async () => {
  learner = await server.signIn({onboarded: false});
  assert.equal((await postImage(blankImage)).status, 402);
});

test('returns 503 while no OCR model is installed', async context => {
  context.mock.method(ocr, 'recognizeBoxes', async () => null);
  const {status, body} = await postImage(signImage);
  assert.deepEqual([status, body.code], [503, 'no_ocr']);
});

test('does not count a failed scan', async context => {
  context.mock.method(ocr, 'recognizeBoxes', async () => null);
  await postImage(signImage);
  assert.equal(await getUsedCount(), 0);
});

test('does not count a scan whose client disconnects', async context => {
  const unblockOcr = blockOcr(context);
  const createScan = context.mock.method(
    server.app.get(CameraService),
    'createScan',
  );
  const controller = new AbortController();
  const request = learner.fetch('/camera/translate', {
    method: 'POST',
    body: createImageForm(signImage),
    signal: controller.signal,
  });
  await waitUntil(() => createScan.mock.callCount() === 1);
  const serverSignal = createScan.mock.calls[0].arguments.at(-1);

  controller.abort();
  await assert.rejects(request);
  await waitUntil(() => serverSignal.aborted);
  unblockOcr();

  await assert.doesNotReject(
    waitUntil(async () => (await getUsedCount()) === 0),
  );
});

test('enforces the daily limit under parallel requests', async () => {
  for (let count = 0; count < SCAN_LIMIT.max - 2; count++) {
    await limiter.consume(SCAN_LIMIT, learner.user);
  }
  const responses = await Promise.all(Array(4).fill(blankImage).map(postImage));
  assert.deepEqual(
    responses.map(({status}) => status).sort(),
    [200, 200, 429, 429],
  );
});

test('a refunded scan counts against ATTEMPT_LIMIT', async context => {
  for (let count = 0; count < ATTEMPT_LIMIT.max - 1; count++) {
    await limiter.consume(ATTEMPT_LIMIT, learner.user);
  }
  context.mock.method(ocr, 'recognizeBoxes', async () => null);
  assert.equal((await postImage(blankImage)).status, 503);
  assert.equal((await postImage(blankImage)).status, 429);
});

test('rejects a request without waiting when the OCR queue is full', async context => {
  const unblockOcr = blockOcr(context);
  const requests = Array(MAX_QUEUED_IMAGES + 2)
    .fill(blankImage)
    .map(postImage);
  const {status, body} = await Promise.race(requests);
  unblockOcr();
  await Promise.all(requests);
  assert.deepEqual([status, body.code], [503, 'busy']);
});

test('saves the text of a scan', async () => {
  const {body} = await postImage(signImage);
  const [scan] = await getScans(learner);
  assert.deepEqual([scan.id, scan.lines[0].source], [body.id, '火锅']);
});

test('saves no scan for an image with no Chinese', async () => {
  await postImage(blankImage);
  assert.deepEqual(await getScans(learner), []);
});

test('stores at most MAX_RECENT_SCANS scans per user', async () => {
  for (let count = 0; count < MAX_RECENT_SCANS + 2; count++) {
    await server.app.get(ScansService).saveScan(learner.user, []);
  }
  const rows = await server.query(
    'SELECT id FROM camera_scans WHERE user_id = $1',
    [learner.user.id],
  );
  assert.equal(rows.length, MAX_RECENT_SCANS);
});

test('deletes a scan', async () => {
  const {body} = await postImage(signImage);
  await learner.delete(`/camera/scans/${body.id}`);
  assert.deepEqual(await getScans(learner), []);
});

test("does not list another user's scans", async () => {
  await postImage(signImage);
  assert.deepEqual(await getScans(await server.signIn()), []);
});

test("does not delete another user's scan", async () => {
  const {body} = await postImage(signImage);
  const otherLearner = await server.signIn();
  await otherLearner.delete(`/camera/scans/${body.id}`);
  assert.equal((await getScans(learner)).length, 1);
});
