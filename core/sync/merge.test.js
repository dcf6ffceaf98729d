import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {at, card} from '../../test/support/studyRecords.js';
import {measureSkew, mergeVersions} from './merge.js';

const versions = fc
  .record({
    updatedAt: fc.nat(1).map(at),
    deleted: fc.boolean(),
    suspended: fc.boolean(),
    reps: fc.nat(1),
    ease: fc.constantFrom(1.3, 2.5),
    due: fc.nat(1).map(at),
  })
  .map(fields => card(1, fields));

test('merging gives one answer in any order, with any repeats', () => {
  fc.assert(
    fc.property(fc.array(versions, {minLength: 1}), all => {
      const winner = all.reduce(mergeVersions);
      assert.deepEqual(
        [...all.toReversed(), ...all].reduce(mergeVersions),
        winner,
      );
      assert.ok(all.every(version => version.updatedAt <= winner.updatedAt));
    }),
    {seed: 1, numRuns: 500},
  );
});

test('a slow reply does not disturb a skew that fits it', () => {
  const slow = {sentAt: 0, serverTime: 100, receivedAt: 40_000};
  assert.equal(measureSkew(0, slow), 0);
  assert.equal(
    measureSkew(0, {sentAt: 0, serverTime: 9100, receivedAt: 200}),
    9000,
  );
});
