import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  addDays,
  endOfLocalDay,
  growthOf,
  levelOf,
  levelShares,
  localDateOf,
  longestStreakOf,
  stageOf,
  streakOf,
  weeksOfMonth,
  wordsToNextLevel,
} from './index.js';

// Daylight saving starts here on 2024-03-10 and ends on 2024-11-03.
process.env.TZ = 'America/Los_Angeles';

const TODAY = '2024-03-01';

const getDates = offsets => offsets.map(offset => addDays(TODAY, offset));

for (const [dayOffsets, expectedStreak] of [
  [[], 0],
  [[0], 1],
  [[-3, -2, -1], 3],
  [[-1, 0, -2, 0], 3],
  [[-4, -3, -2], 0],
  [[-4, -3, -2, 0], 1],
  [[-1, 0, 1], 3],
  [[-1, 400], 1],
]) {
  test(`the streak is ${expectedStreak} for day offsets [${dayOffsets}]`, () => {
    assert.equal(streakOf(getDates(dayOffsets), TODAY), expectedStreak);
  });
}

test('the longest streak can be an earlier one', () => {
  assert.equal(longestStreakOf(getDates([-9, -8, -7, -1, 0])), 3);
});

test('a streak continues across daylight saving transitions', () => {
  const spring = ['2024-03-09', '2024-03-10', '2024-03-11'];
  const autumn = ['2024-11-02', '2024-11-03', '2024-11-04'];
  assert.equal(streakOf(spring, '2024-03-11'), 3);
  assert.equal(streakOf(autumn, '2024-11-04'), 3);
});

test('localDateOf uses the device time zone', () => {
  assert.equal(localDateOf(Date.parse('2024-03-10T07:30Z')), '2024-03-09');
});

test('endOfLocalDay handles a 23-hour day', () => {
  const endOfDay = endOfLocalDay(Date.parse('2024-03-10T08:30Z'));
  assert.equal(endOfDay + 1, Date.parse('2024-03-11T07:00Z'));
});

for (const [knownCount, expectedLevel, expectedRemaining] of [
  [0, 1, 300],
  [150, 1, 150],
  [299, 1, 1],
  [300, 2, 300],
  [412, 2, 188],
  [1200, 4, 1300],
  [4999, 5, 1],
  [5000, 6, null],
]) {
  test(`knownCount=${knownCount} is level ${expectedLevel}`, () => {
    assert.equal(levelOf(knownCount), expectedLevel);
    assert.equal(wordsToNextLevel(knownCount), expectedRemaining);
  });
}

test('levelShares partly fills the segment of the next level', () => {
  assert.deepEqual(levelShares(450), [1, 1, 0.5, 0, 0, 0]);
});

test('a word is known from intervalDays=21', () => {
  const stages = [undefined, 0, 20.99, 21].map(stageOf);
  assert.deepEqual(stages, ['new', 'new', 'learning', 'known']);
});

test('the growth series ends on the current counts', () => {
  const points = growthOf({
    days: [
      {date: addDays(TODAY, -3), startedCount: 10, knownChange: 2},
      {date: addDays(TODAY, -1), startedCount: 5, knownChange: -1},
      {date: addDays(TODAY, 1), startedCount: 1, knownChange: 1},
    ],
    today: TODAY,
    knownCount: 2,
    learningCount: 14,
    spanDays: 90,
  });
  const knownCounts = points.map(point => point.known);
  const startedCounts = points.map(point => point.started);
  assert.deepEqual(knownCounts, [0, 0, 0, 2, 2, 1, 2]);
  assert.deepEqual(startedCounts, [0, 0, 0, 10, 10, 15, 16]);
});

test('calendar weeks start on Monday', () => {
  const [firstWeek] = weeksOfMonth('2024-02');
  assert.deepEqual(firstWeek.slice(0, 4), [null, null, null, '2024-02-01']);
});

test('a calendar month has 4 to 6 weeks', () => {
  assert.equal(weeksOfMonth('2021-02').length, 4);
  assert.equal(weeksOfMonth('2024-09').length, 6);
});
