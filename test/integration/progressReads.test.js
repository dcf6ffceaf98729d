import assert from 'node:assert/strict';
import {test} from 'node:test';
import {growthOf} from '../../core/progress/index.js';
import {studyHistory} from '../../dev/seeds/studyHistory.js';
import {
  createPlannerFixture,
  dictionary,
  START_DATE,
  START_TIME,
} from '../support/plannerFixture.js';

// 80 days of simulated reviews, with none 9 days ago.
const history = studyHistory({
  words: await dictionary.studyWords({afterRank: 300, limit: 400}),
  dayCount: 80,
  now: START_TIME,
  daysOff: [9],
});
const learningCards = history.cards.filter(card => card.intervalDays < 21);

const user = await createPlannerFixture();
await user.saveRecords(history);
const totals = await user.progress.standing(START_DATE);

test('the streak starts after the last skipped day', () => {
  assert.equal(totals.streak, 8);
});

test('word counts match the card intervals', () => {
  assert.equal(totals.learningCount, learningCards.length);
  assert.equal(totals.knownCount, 400 - learningCards.length);
});

test('the all-time growth series starts at zero', () => {
  const [firstPoint, secondPoint] = growthOf({...totals, spanDays: Infinity});
  assert.deepEqual([firstPoint.known, firstPoint.started], [0, 0]);
  assert.equal(secondPoint.started, 5);
});

test('every session is listed, newest first', async () => {
  const sessions = await user.progress.sessions(1000);
  assert.equal(sessions.length, 79);
  assert.equal(sessions[0].date, '2025-06-09');
});

test('the mode with the most failures is the weakest', async () => {
  const strengths = await user.progress.strengths();
  assert.equal(strengths.find(each => each.isWeakest).mode, 'listening');
});

test('mostMissed starts with the learning card with the most lapses', async () => {
  const [firstCard] = await user.progress.mostMissed(5);
  const maxLapses = Math.max(...learningCards.map(card => card.lapses));
  assert.equal(firstCard.lapses, maxLapses);
});

test('a practice session has 20 questions in the requested mode', async () => {
  const questions = await user.getQuestions({mode: 'listening'});
  const modes = questions.map(question => question.mode);
  assert.deepEqual(modes, Array(20).fill('listening'));
});
