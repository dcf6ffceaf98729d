import {
  formatDuration,
  formatPercent,
  formatProgress,
  formatSpeed,
} from './amounts.js';

const target = {sizeBytes: 86_000_000};

test.each([
  [34_400_000, '40%'],
  [85_999_999, '99%'],
  [86_000_000, '100%'],
])(
  'formatPercent formats %d of 86,000,000 bytes as %s',
  (downloadedBytes, expected) => {
    expect(formatPercent({target, downloadedBytes})).toBe(expected);
  },
);

test('formatProgress uses decimal megabytes', () => {
  expect(formatProgress({target, downloadedBytes: 34_400_000})).toBe(
    '34.4 of 86.0 MB',
  );
});

test.each([
  [0.2, '1 s'],
  [59, '59 s'],
  [59.5, '1 min'],
  [5000, '83 min'],
  [9000, '3 h'],
])('formatDuration formats %d seconds as %s', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});

test.each([
  [10, '1 kB/s'],
  [999_000, '999 kB/s'],
  [999_500, '1.0 MB/s'],
])(
  'formatSpeed formats %d bytes a second as %s',
  (bytesPerSecond, expected) => {
    expect(formatSpeed(bytesPerSecond)).toBe(expected);
  },
);
