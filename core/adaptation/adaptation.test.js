import assert from 'node:assert/strict';
import {test} from 'node:test';
import {addDays} from '../progress/index.js';
import {
  chooseMode,
  decidePace,
  newCardsPerDay,
  placementRank,
  strengthsOf,
} from './index.js';

const TODAY = '2025-06-10';

const createDay = (daysAgo, correctRate) => ({
  date: addDays(TODAY, -daysAgo),
  reviewCount: 100,
  correctRate,
});

for (const [condition, dueCount, days, expectedReason] of [
  ['an empty history', 0, [], null],
  ['values at both limits', 100, [createDay(1, 0.75)], null],
  ['101 due cards', 101, [createDay(1, 1)], 'backlog'],
  ['correctRate=0.74 seven days ago', 0, [createDay(7, 0.74)], 'accuracy'],
  ['correctRate=0.1 eight days ago', 0, [createDay(8, 0.1)], null],
  ['correctRate=0.1 today', 0, [createDay(0, 0.1)], null],
]) {
  test(`halvedFor is ${expectedReason} with ${condition}`, () => {
    const pace = decidePace({today: TODAY, days, dueCount});
    assert.equal(pace.halvedFor, expectedReason);
  });
}

test('a halved goal is rounded up', () => {
  assert.equal(newCardsPerDay(5, {halvedFor: 'backlog'}), 3);
});

const YESTERDAY = createDay(1, 0.9);
const AFTER_CLEARING_BACKLOG = {
  earlier: decidePace({today: TODAY, days: [YESTERDAY], dueCount: 150}),
  today: TODAY,
  days: [YESTERDAY, createDay(0, 1)],
  dueCount: 50,
};

test('the pace is fixed for the rest of the day', () => {
  assert.equal(decidePace(AFTER_CLEARING_BACKLOG).halvedFor, 'backlog');
});

test('the pace is recomputed on the next day', () => {
  const today = addDays(TODAY, 1);
  assert.equal(decidePace({...AFTER_CLEARING_BACKLOG, today}).halvedFor, null);
});

test('the pace is recomputed when sync adds earlier days', () => {
  const days = [createDay(2, 0.1), YESTERDAY];
  const pace = decidePace({...AFTER_CLEARING_BACKLOG, days});
  assert.equal(pace.halvedFor, 'accuracy');
});

for (const [level, expectedRank] of [
  ['beginner', 0],
  ['intermediate', 1000],
  ['advanced', 4000],
]) {
  test(`level=${level} starts at rank ${expectedRank}`, () => {
    assert.equal(placementRank(level, []), expectedRank);
  });
}

for (const [answer, rank, expectedRank] of [
  ['again', 5, 0],
  ['again', 2000, 1800],
  ['hard', 2000, 1900],
  ['good', 2000, 2000],
  ['easy', 2000, 2400],
  ['known', 2000, 2800],
]) {
  test(`10 "${answer}" answers move rank ${rank} to ${expectedRank}`, () => {
    const answers = Array(10).fill({rank, answer});
    assert.equal(placementRank('beginner', answers), expectedRank);
  });
}

test('the placement rank ignores an outlier', () => {
  const answers = [100, 90_000, 101].map(rank => ({rank, answer: 'good'}));
  assert.equal(placementRank('beginner', answers), 101);
});

const STRONG_READING = {mode: 'reading', answers: 10, correct: 9};
const WEAK_LISTENING = {mode: 'listening', answers: 10, correct: 5};

const findWeakestMode = modeTotals =>
  strengthsOf(modeTotals).find(strength => strength.isWeakest)?.mode;

test('the weakest mode has the lowest correct rate', () => {
  assert.equal(findWeakestMode([STRONG_READING, WEAK_LISTENING]), 'listening');
});

for (const [condition, modeTotals] of [
  ['no answers', []],
  ['one mode', [WEAK_LISTENING]],
  ['equal rates', [STRONG_READING, {...STRONG_READING, mode: 'recall'}]],
  ['4 answers', [STRONG_READING, {mode: 'recall', answers: 4, correct: 0}]],
]) {
  test(`no mode is weakest with ${condition}`, () => {
    assert.equal(findWeakestMode(modeTotals), undefined);
  });
}

const WORD = {simplified: '火锅', audioKey: 'huo3guo1'};
const SAMPLE_COUNT = 360;

/** Counts the modes chosen for SAMPLE_COUNT evenly spaced values of `roll`. */
const countModes = ({modeTotals = [], canListen = true, ...overrides} = {}) => {
  const card = {state: 'review', intervalDays: 10, word: WORD, ...overrides};
  const strengths = strengthsOf(modeTotals);
  const counts = {reading: 0, recall: 0, listening: 0};
  for (let index = 0; index < SAMPLE_COUNT; index++) {
    const roll = (index + 0.5) / SAMPLE_COUNT;
    counts[chooseMode(card, {strengths, canListen, roll})] += 1;
  }
  return counts;
};

test('a card with a short interval always uses reading mode', () => {
  assert.equal(countModes({intervalDays: 2.5}).reading, SAMPLE_COUNT);
});

test('a card with a long interval uses the modes at a ratio of 4:1:1', () => {
  assert.deepEqual(countModes(), {reading: 240, recall: 60, listening: 60});
});

test('the weakest mode is chosen more often', () => {
  const counts = countModes({modeTotals: [STRONG_READING, WEAK_LISTENING]});
  assert.deepEqual(counts, {reading: 160, recall: 40, listening: 160});
});

for (const [condition, options] of [
  ['canListen=false', {canListen: false}],
  ['an empty audioKey', {word: {...WORD, audioKey: ''}}],
  ['a one-syllable word', {word: {...WORD, simplified: '是'}}],
]) {
  test(`listening mode is never chosen with ${condition}`, () => {
    assert.equal(countModes(options).listening, 0);
  });
}
