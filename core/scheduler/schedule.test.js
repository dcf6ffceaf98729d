import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {DAY_MS, MINUTE_MS} from '../access/index.js';
import {
  answerCard,
  asKnown,
  formatInterval,
  GRADES,
  MAX_INTERVAL_DAYS,
  newCard,
  outcomesOf,
  previewGrades,
} from './index.js';

const NOW = new Date(2025, 5, 10, 9).getTime();
const MINUTES_PER_DAY = 1440;
const TEN_MINUTES = 10 / MINUTES_PER_DAY;

const NEW_CARD = newCard({id: 7}, NOW);
const REVIEW_CARD = {...NEW_CARD, state: 'review', intervalDays: 10, reps: 3};
const LEARNING_CARD = outcomesOf(NEW_CARD, NOW).again;
const RELEARNING_CARD = outcomesOf(REVIEW_CARD, NOW).again;

const getMinutesUntilDue = card => (Date.parse(card.due) - NOW) / MINUTE_MS;

const createCardDueIn = days => ({
  ...REVIEW_CARD,
  due: new Date(NOW + days * DAY_MS).toISOString(),
});

for (const [card, grade, expected] of [
  [REVIEW_CARD, 'again', ['relearning', TEN_MINUTES, 2.3]],
  [REVIEW_CARD, 'hard', ['review', 12, 2.5]],
  [REVIEW_CARD, 'good', ['review', 25, 2.5]],
  [REVIEW_CARD, 'easy', ['review', 32.5, 2.65]],
  [NEW_CARD, 'again', ['learning', TEN_MINUTES, 2.3]],
  [NEW_CARD, 'hard', ['review', 1.2, 2.5]],
  [NEW_CARD, 'good', ['review', 2.5, 2.5]],
  [NEW_CARD, 'easy', ['review', 3.25, 2.65]],
  [RELEARNING_CARD, 'again', ['relearning', TEN_MINUTES, 2.1]],
  [RELEARNING_CARD, 'good', ['review', 1, 2.3]],
  [RELEARNING_CARD, 'easy', ['review', 2, 2.45]],
]) {
  test(`grade=${grade} reschedules a ${card.state} card`, () => {
    const {state, intervalDays, ease} = outcomesOf(card, NOW)[grade];
    assert.deepEqual([state, intervalDays, ease], expected);
  });
}

test('only Again increments lapses', () => {
  const outcomes = outcomesOf(REVIEW_CARD, NOW);
  const lapseCounts = GRADES.map(grade => outcomes[grade].lapses);
  assert.deepEqual(lapseCounts, [1, 0, 0, 0]);
});

test('Hard multiplies the minutes of a learning card by 1.2', () => {
  const {hard} = outcomesOf(LEARNING_CARD, NOW);
  assert.equal(hard.state, 'learning');
  assert.equal(getMinutesUntilDue(hard), 12);
});

test('passing a card before its due date leaves it unchanged', () => {
  const card = createCardDueIn(1);
  const {hard, good, easy} = previewGrades(card, NOW);
  assert.deepEqual([hard, good, easy], [card, card, card]);
});

test('Again reschedules a card before its due date', () => {
  const {again} = previewGrades(createCardDueIn(1), NOW);
  assert.equal(getMinutesUntilDue(again), 10);
});

test('a card due later on the same local date counts as due', () => {
  assert.equal(previewGrades(createCardDueIn(0.5), NOW).good.intervalDays, 25);
});

test('asKnown sets a 21-day interval', () => {
  const {state, intervalDays} = asKnown(NEW_CARD, NOW);
  assert.deepEqual([state, intervalDays], ['review', 21]);
});

test('asKnown never shortens an interval', () => {
  const card = {...REVIEW_CARD, intervalDays: 90};
  assert.equal(asKnown(card, NOW).intervalDays, 90);
});

/** Calls `assertStep` after each grade of random sequences applied on the due date. */
const assertForGradeSequences = assertStep => {
  const sequences = fc.array(fc.constantFrom(...GRADES), {
    maxLength: 80,
    size: 'max',
  });
  const property = fc.property(sequences, grades => {
    let card = NEW_CARD;
    for (const grade of grades) {
      const now = Date.parse(card.due);
      const preview = previewGrades(card, now);
      card = answerCard(card, grade, {id: 'log', now, elapsedMs: 1}).card;
      assertStep({card, grade, preview});
    }
  });
  const examples = GRADES.map(grade => [Array(80).fill(grade)]);
  fc.assert(property, {seed: 1, examples});
};

test('the saved card always equals the previewed outcome', () => {
  assertForGradeSequences(({card, grade, preview}) => {
    assert.deepEqual(card, preview[grade]);
  });
});

test('a higher grade never yields a shorter interval', () => {
  assertForGradeSequences(({preview}) => {
    const intervals = GRADES.map(grade => preview[grade].intervalDays);
    const sortedIntervals = intervals.toSorted((a, b) => a - b);
    assert.deepEqual(intervals, sortedIntervals);
  });
});

test('ease never falls below 1.3', () => {
  assertForGradeSequences(({card}) => assert.ok(card.ease >= 1.3));
});

test('intervalDays stays within (0, MAX_INTERVAL_DAYS]', () => {
  assertForGradeSequences(({card}) => {
    assert.ok(card.intervalDays > 0);
    assert.ok(card.intervalDays <= MAX_INTERVAL_DAYS);
  });
});

for (const [days, expected] of [
  [TEN_MINUTES, '10 min'],
  [59.8 / MINUTES_PER_DAY, '1 h'],
  [0.99, '1 d'],
  [2.5, '2.5 d'],
  [32.5, '33 d'],
  [156, '5.1 mo'],
  [364, '1 y'],
  [MAX_INTERVAL_DAYS, '100 y'],
]) {
  test(`formatInterval returns "${expected}"`, () => {
    assert.equal(formatInterval(days), expected);
  });
}

test('formatInterval spells out the unit when spoken=true', () => {
  assert.equal(formatInterval(1, {spoken: true}), '1 day');
  assert.equal(formatInterval(1.2, {spoken: true}), '1.2 days');
});
