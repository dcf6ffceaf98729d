import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {correctRateBetween, studyDayOf} from './index.js';

const DATE = '2024-03-01';
const FIRST_ANSWER = {wasNew: true, intervalBefore: 0};
const LATER_SESSION = {sessionId: 'second', mode: 'recall'};

const LOGS = [
  {...FIRST_ANSWER, entryId: 1, grade: 'again', intervalAfter: 0.007},
  {...FIRST_ANSWER, entryId: 2, kind: 'known', intervalAfter: 21},
  {...FIRST_ANSWER, entryId: 3, id: 'undone', intervalAfter: 2.5},
  {...FIRST_ANSWER, entryId: 3, kind: 'void', voids: 'undone'},
  {entryId: 1, intervalBefore: 0.007, intervalAfter: 1},
  {...LATER_SESSION, entryId: 4, intervalBefore: 10, intervalAfter: 25},
].map((overrides, index) => ({
  id: `log-${index}`,
  at: `${DATE}T10:0${index}:00.000Z`,
  grade: 'good',
  mode: 'reading',
  sessionId: 'first',
  elapsedMs: 1000,
  ...overrides,
}));

const STUDY_DAY = studyDayOf(DATE, LOGS);

test('reviewCount excludes voided logs', () => {
  assert.equal(STUDY_DAY.reviewCount, 4);
});

test('newCount excludes words marked as known', () => {
  assert.equal(STUDY_DAY.newCount, 1);
});

test('correctRate is the share of grades other than Again', () => {
  assert.equal(STUDY_DAY.correctRate, 0.75);
});

test('knownChange counts intervals that reach 21 days', () => {
  assert.equal(STUDY_DAY.details.knownChange, 2);
});

test('mode totals include only review cards', () => {
  const expected = [{mode: 'recall', answers: 1, correct: 1}];
  assert.deepEqual(STUDY_DAY.details.modes, expected);
});

test('sessions are listed newest first', () => {
  const cardCounts = STUDY_DAY.details.sessions.map(each => each.cardCount);
  assert.deepEqual(cardCounts, [1, 2]);
});

test('a study day is independent of log order', () => {
  const permutations = fc.shuffledSubarray(LOGS, {minLength: LOGS.length});
  const property = fc.property(permutations, logs => {
    assert.deepEqual(studyDayOf(DATE, logs), STUDY_DAY);
  });
  fc.assert(property, {seed: 1});
});

const PAST_DAYS = [
  {date: '2024-02-01', reviewCount: 500, correctRate: 0},
  {date: '2024-02-28', reviewCount: 90, correctRate: 1},
  {date: '2024-02-29', reviewCount: 10, correctRate: 0},
];

test('correctRateBetween weights each day by its reviewCount', () => {
  assert.equal(correctRateBetween(PAST_DAYS, '2024-02-23', DATE), 0.9);
});

test('correctRateBetween returns null for a range with no reviews', () => {
  assert.equal(correctRateBetween(PAST_DAYS, DATE, DATE), null);
});
