import assert from 'node:assert/strict';
import {test} from 'node:test';
import {currentTokens} from '../../../src/services/http/tokens.js';
import {
  assertInstalled,
  assertInstalledWithoutRefetch,
  createStatusFault,
  downloadUntilStall,
  getRequestedRanges,
  packDirectory,
  phone,
  proxy,
  publishedPack,
  server,
} from '../../support/download/fixture.js';
import {waitUntil} from '../../support/waitUntil.js';

const SHORT_BODY = {kind: 'short', afterBytes: 45_000};

const getBackoffSeconds = () =>
  phone.clock.backoffDelaysMs.map(delayMs => delayMs / 1000);

const downloadUntilBackoff = async () => {
  phone.clock.holdsBackoffs = true;
  await phone.downloader.startDownload();
  await waitUntil(() => phone.phase === 'retrying');
};

const reconnectNetwork = () => {
  phone.setConditions({online: false});
  phone.setConditions({online: true});
};

for (const [description, fault] of [
  ['a connection reset', {kind: 'reset', afterBytes: 45_000}],
  ['a short body', SHORT_BODY],
  ['status 429', createStatusFault(429)],
  ['status 500', createStatusFault(500)],
  ['status 502', createStatusFault(502)],
  ['status 503', createStatusFault(503)],
]) {
  test(`${description} is retried after a backoff`, async () => {
    proxy.inject(fault);
    await phone.runDownload();
    await assertInstalledWithoutRefetch();
    assert.deepEqual(getBackoffSeconds(), [1]);
  });
}

test('a stalled response is retried after a 20 s idle timeout', async () => {
  await downloadUntilStall(45_000);
  const stallTime = phone.clock.now();
  phone.clock.fireTimers();
  assert.equal(phone.clock.now() - stallTime, 20_000);
  await assertInstalled();
  assert.deepEqual(getRequestedRanges(), ['bytes=0-', 'bytes=45000-']);
});

test('the download completes when every response is shorter than a chunk', async () => {
  proxy.inject(...Array(40).fill({kind: 'short', afterBytes: 3000}));
  await phone.runDownload();
  await assertInstalledWithoutRefetch();
});

test('consecutive errors double the delay up to 30 s', async () => {
  proxy.inject(...Array(7).fill(createStatusFault(500)));
  await phone.runDownload();
  assert.deepEqual(getBackoffSeconds(), [1, 2, 4, 8, 16, 30, 30]);
});

test('progress resets the delay', async () => {
  const serverError = createStatusFault(500);
  proxy.inject(serverError, serverError, serverError, SHORT_BODY, serverError);
  await phone.runDownload();
  assert.deepEqual(getBackoffSeconds(), [1, 2, 4, 1, 2]);
});

test('jitter shortens each delay by up to half', async () => {
  phone.randomValue = 0;
  proxy.inject(...Array(3).fill(createStatusFault(500)));
  await phone.runDownload();
  assert.deepEqual(getBackoffSeconds(), [0.5, 1, 2]);
});

for (const status of [429, 503]) {
  test(`Retry-After on status ${status} is added to the delay`, async () => {
    proxy.inject(createStatusFault(status, 90));
    await phone.runDownload();
    await assertInstalled();
    assert.deepEqual(getBackoffSeconds(), [91]);
  });
}

test('reconnecting does not skip Retry-After', async () => {
  proxy.inject(createStatusFault(429, 90));
  await downloadUntilBackoff();
  reconnectNetwork();
  await waitUntil(() => getBackoffSeconds().length === 2);
  assert.deepEqual(getBackoffSeconds(), [91, 90]);
  assert.equal(proxy.transfers.length, 1);
});

test('reconnecting skips a backoff without Retry-After', async () => {
  proxy.inject(SHORT_BODY);
  await downloadUntilBackoff();
  reconnectNetwork();
  await assertInstalled();
});

test('an access token that expires midway is refreshed', async () => {
  const {accessToken} = currentTokens();
  await downloadUntilStall(45_000);
  server.clock.advanceDays(1);
  phone.clock.fireTimers();
  await assertInstalledWithoutRefetch();
  assert.notEqual(currentTokens().accessToken, accessToken);
});

test('the manifest request is retried until the server has a pack', async () => {
  packDirectory.deletePack(publishedPack);
  await downloadUntilBackoff();
  const nextPack = packDirectory.publishPack();
  phone.clock.fireTimers();
  await assertInstalled(nextPack);
  assert.deepEqual(getBackoffSeconds(), [31]);
});
