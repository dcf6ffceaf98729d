import assert from 'node:assert/strict';
import {test} from 'node:test';
import {addSample, speedOf} from './speed.js';

// A burst in the first second, then 100 bytes a second until second 7.
const SAMPLES = [0, 9000, 9100, 9200, 9300, 9400, 9500, 9600]
  .map((bytes, second) => ({at: second * 1000, bytes}))
  .reduce(addSample, []);

test('speed is averaged over the last five seconds', () => {
  assert.equal(speedOf(SAMPLES, 7000), 100);
});

test('speed decreases while no bytes arrive', () => {
  assert.equal(speedOf(SAMPLES, 10_000), 40);
});

test('speed is 0 after five seconds without bytes', () => {
  assert.equal(speedOf(SAMPLES, 13_000), 0);
});

test('speed is null without samples', () => {
  assert.equal(speedOf([], 0), null);
});

test('speed is null while the samples span less than 500 ms', () => {
  const samples = [
    {at: 0, bytes: 0},
    {at: 10, bytes: 5000},
  ];
  assert.equal(speedOf(samples, 10), null);
});
