import {INITIAL_STATE} from '../../../core/download/state.js';
import {getStatus} from './status.js';

const DOWNLOADING = {
  ...INITIAL_STATE,
  state: 'downloading',
  target: {sizeBytes: 86_000_000},
  downloadedBytes: 34_400_000,
  conditions: {online: true, metered: false, signedIn: true},
};
const SAMPLES = [
  {at: 0, bytes: 30_400_000},
  {at: 2000, bytes: 34_400_000},
];

test('the detail is "Connecting…" before the first sample', () => {
  expect(getStatus(DOWNLOADING, 0).detail).toBe('Connecting…');
});

test('the detail is the transfer rate while bytes arrive', () => {
  const {detail} = getStatus({...DOWNLOADING, samples: SAMPLES}, 2000);
  expect(detail).toBe('2.0 MB/s · about 26 s left');
});

test('the detail has no transfer rate during a stall', () => {
  const {detail} = getStatus({...DOWNLOADING, samples: SAMPLES}, 9000);
  expect(detail).toBe('Waiting for data…');
});

test('a retry counts down outside the announced message', () => {
  const retry = {kind: 'connection', at: 8000};
  expect(getStatus({...DOWNLOADING, retry}, 500)).toMatchObject({
    message: 'The connection dropped.',
    detail: 'Trying again in 8 s',
  });
});

test('a captive portal shows the offline message', () => {
  const retry = {kind: 'portal', at: 8000};
  expect(getStatus({...DOWNLOADING, retry}, 0).message).toBe(
    "You're offline — download will resume when connected",
  );
});

test('a replaced pack explains the restart', () => {
  const {restartMessage} = getStatus({...DOWNLOADING, notice: 'replaced'}, 0);
  expect(restartMessage).toMatch(/A newer dictionary replaced/);
});

test.each([null, 'lost', 'outdated'])(
  'there is no summary when idle offline without a pack (notice=%s)',
  notice => {
    const conditions = {...DOWNLOADING.conditions, online: false};
    const {summary} = getStatus({...INITIAL_STATE, conditions, notice}, 0);
    expect(summary).toBeUndefined();
  },
);

test.each([
  ['space', /Free 13\sMB/],
  ['storage', /13\sMB is free/],
  ['checksum', /checksum/],
  ['corrupt', /another network/],
  ['unreadable', /couldn't be opened/],
  ['format', /Update the app/],
])('the message for failure reason=%s names the cause', (reason, expected) => {
  const failure = {reason, bytes: 12_000_001};
  const {message} = getStatus({...DOWNLOADING, state: 'failed', failure}, 0);
  expect(message).toMatch(expected);
});
