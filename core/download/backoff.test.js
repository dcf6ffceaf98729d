import assert from 'node:assert/strict';
import {test} from 'node:test';
import {backoffDelay, retryAfterMs} from './backoff.js';

const NOON = 'Thu, 07 Jan 2027 12:00:00 GMT';
const MINUTE_PAST_NOON = 'Thu, 07 Jan 2027 12:01:00 GMT';

for (const [description, value, expectedMs] of [
  ['seconds', '7', 7000],
  ['a date', MINUTE_PAST_NOON, 60_000],
  ['an overflowing number', '9'.repeat(400), 3_600_000],
  ['a negative number', '-5', 0],
  ['a word', 'soon', 0],
  ['an empty value', '', 0],
]) {
  test(`Retry-After with ${description} is ${expectedMs} ms`, () => {
    const headers = new Headers({'Retry-After': value});
    assert.equal(retryAfterMs(headers, Date.parse(NOON)), expectedMs);
  });
}

test('a Retry-After date is relative to the Date header, not the device clock', () => {
  const headers = new Headers({'Retry-After': MINUTE_PAST_NOON, Date: NOON});
  assert.equal(retryAfterMs(headers, 0), 60_000);
});

test('the delay is capped at 30 s after any number of errors', () => {
  assert.equal(
    backoffDelay(5000, () => 1),
    30_000,
  );
});
