import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {
  assertInstalled,
  isStalled,
  phone,
  proxy,
  publishedPack,
  replacePhone,
  server,
} from '../../support/download/fixture.js';
import {TEST_CHUNK_BYTES} from '../../support/download/packDirectory.js';
import {waitUntil} from '../../support/waitUntil.js';

const SEQUENCE_COUNT = 500;

const toggleCondition = async (condition, blockingValue) => {
  phone.setConditions({[condition]: blockingValue});
  await phone.downloader.waitUntilIdle();
  phone.setConditions({[condition]: !blockingValue});
};

/** Events on the phone, each triggered while the proxy stalls a response. */
const DEVICE_EVENTS = {
  idleTimeout: () => phone.clock.fireTimers(),
  kill: () => phone.launchApp(),
  offline: () => toggleCondition('online', false),
  metered: () => toggleCondition('metered', true),
  signOut: () => toggleCondition('signedIn', false),
  pause: () =>
    Promise.all([
      phone.downloader.pauseDownload(),
      phone.downloader.startDownload(),
    ]),
};

const offsetArbitrary = fc.oneof(
  fc.noBias(fc.nat(30_000)),
  fc.constantFrom(0, 1, TEST_CHUNK_BYTES - 1, TEST_CHUNK_BYTES),
);
const bodyFaultArbitrary = fc.record({
  kind: fc.constantFrom('reset', 'short', 'corrupt'),
  afterBytes: offsetArbitrary,
});
const stallFaultArbitrary = fc.record({
  kind: fc.constant('stall'),
  afterBytes: offsetArbitrary,
  deviceEvent: fc.constantFrom(...Object.keys(DEVICE_EVENTS)),
});
const proxyFaultArbitrary = fc.record({
  kind: fc.constantFrom('portal', 'ignoreRange', 'wrongRange'),
});
const statusFaultArbitrary = fc.record({
  kind: fc.constant('status'),
  status: fc.constantFrom(404, 416, 429, 500, 502, 503),
  retryAfter: fc.nat(3),
});
const sequenceArbitrary = fc.array(
  fc.oneof(
    {weight: 4, arbitrary: bodyFaultArbitrary},
    {weight: 6, arbitrary: stallFaultArbitrary},
    {weight: 2, arbitrary: proxyFaultArbitrary},
    {weight: 2, arbitrary: statusFaultArbitrary},
  ),
  {minLength: 1, maxLength: 8},
);

const isFinished = () =>
  ['installed', 'failed'].includes(phone.packState.state);

/** Returns the faults that were applied before the download finished. */
const downloadWithFaults = async faults => {
  proxy.inject(...faults);
  await phone.downloader.startDownload();
  let handledTransfer;
  const hasNewStall = () =>
    isStalled() && proxy.transfers.at(-1) !== handledTransfer;
  while (!isFinished()) {
    await waitUntil(() => isFinished() || hasNewStall());
    if (hasNewStall()) {
      handledTransfer = proxy.transfers.at(-1);
      await DEVICE_EVENTS[handledTransfer.fault.deviceEvent]();
    }
  }
  return proxy.transfers.map(({fault}) => fault).filter(Boolean);
};

// Every other fault resumes from the exact byte.
const canLoseChunk = ({kind, deviceEvent}) =>
  kind === 'corrupt' || deviceEvent === 'kill';

test(`${SEQUENCE_COUNT} random fault sequences install an identical pack, refetching at most one chunk per fault`, async context => {
  let faultCount = 0;
  let totalRefetchedBytes = 0;
  const property = fc.asyncProperty(sequenceArbitrary, async faults => {
    await server.query('DELETE FROM rate_limits');
    await replacePhone();
    const appliedFaults = await downloadWithFaults(faults);
    await assertInstalled();

    const refetchedBytes = phone.receivedBytes - publishedPack.bytes.length;
    const maxBytes =
      appliedFaults.filter(canLoseChunk).length * TEST_CHUNK_BYTES;
    assert.ok(
      refetchedBytes <= maxBytes,
      `refetchedBytes=${refetchedBytes} exceeds maxBytes=${maxBytes}`,
    );
    faultCount += appliedFaults.length;
    totalRefetchedBytes += refetchedBytes;
  });

  await fc.assert(property, {
    numRuns: SEQUENCE_COUNT,
    seed: 3,
    endOnFailure: true,
  });
  assert.ok(faultCount > 2 * SEQUENCE_COUNT);
  const refetchedChunkCount = Math.ceil(totalRefetchedBytes / TEST_CHUNK_BYTES);
  context.diagnostic(
    `faultCount=${faultCount} refetchedChunkCount=${refetchedChunkCount}`,
  );
});
