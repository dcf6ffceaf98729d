import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import fc from 'fast-check';
import {DAY_MS, MINUTE_MS} from '../access/index.js';
import {standingLogs} from '../progress/index.js';
import {
  answerQuestion,
  GRADES,
  interleave,
  newCard,
  startSession,
  summaryOf,
  suspendQuestion,
  undoLastMove,
  withoutListening,
} from './index.js';

// Five minutes before local midnight.
const START_TIME = new Date(2025, 5, 10, 23, 55).getTime();

const createNewCard = id => newCard({id}, START_TIME);

const createReviewCard = (id, overrides) => ({
  ...createNewCard(id),
  state: 'review',
  intervalDays: 10,
  ...overrides,
});

const createSession = cards => {
  const questions = cards.map(card => ({card, mode: 'reading'}));
  return startSession('session', questions);
};

const createContext = ({minute = 0, elapsedMs = 4000} = {}) => ({
  id: randomUUID(),
  now: START_TIME + minute * MINUTE_MS,
  elapsedMs,
});

const gradeCard = (session, grade, options) =>
  answerQuestion(session, grade, createContext(options));

const getQueuedIds = session => session.queue.map(({card}) => card.entryId);

const FOUR_NEW_CARDS = createSession([1, 2, 3, 4].map(createNewCard));

test('interleave spreads new cards evenly among due cards', () => {
  assert.equal(interleave([...'abcdef'], [...'12']).join(''), 'ab1cde2f');
  assert.equal(interleave([], [...'12']).join(''), '12');
});

test('a failed card moves to the end of the queue', () => {
  const {session} = gradeCard(FOUR_NEW_CARDS, 'again');
  assert.deepEqual(getQueuedIds(session), [2, 3, 4, 1]);
});

test('a failed card moves to the front once its 10 minutes elapse', () => {
  const {session} = gradeCard(FOUR_NEW_CARDS, 'again');
  const beforeDue = gradeCard(session, 'good', {minute: 9});
  const whenDue = gradeCard(session, 'good', {minute: 10});
  assert.deepEqual(getQueuedIds(beforeDue.session), [3, 4, 1]);
  assert.deepEqual(getQueuedIds(whenDue.session), [1, 3, 4]);
});

test('passing a card before its due date saves only a log', () => {
  const due = new Date(START_TIME + 5 * DAY_MS).toISOString();
  const session = createSession([createReviewCard(1, {due})]);
  const {card, log} = gradeCard(session, 'easy');
  assert.equal(card, undefined);
  assert.equal(log.intervalAfter, 10);
});

test('a log has the local date of its answer', () => {
  const beforeMidnight = gradeCard(FOUR_NEW_CARDS, 'good', {minute: 4});
  const afterMidnight = gradeCard(FOUR_NEW_CARDS, 'good', {minute: 6});
  assert.equal(beforeMidnight.log.localDate, '2025-06-10');
  assert.equal(afterMidnight.log.localDate, '2025-06-11');
});

test('a void record has the local date of the log that it voids', () => {
  const {session} = gradeCard(FOUR_NEW_CARDS, 'good', {minute: 4});
  const {log} = undoLastMove(session, createContext({minute: 6}));
  assert.equal(log.localDate, '2025-06-10');
});

test('elapsedMs is clamped to [0, 60000]', () => {
  const slow = gradeCard(FOUR_NEW_CARDS, 'good', {elapsedMs: 3_600_000});
  const negative = gradeCard(FOUR_NEW_CARDS, 'good', {elapsedMs: -50});
  assert.equal(slow.log.elapsedMs, 60_000);
  assert.equal(negative.log.elapsedMs, 0);
});

test('the summary counts a repeated card once', () => {
  let session = createSession([createNewCard(1), createReviewCard(2)]);
  for (const grade of ['again', 'good', 'again', 'good']) {
    session = gradeCard(session, grade).session;
  }
  assert.deepEqual(summaryOf(session), {
    cardCount: 2,
    startedCount: 1,
    correctRate: 0.5,
    elapsedMs: 16_000,
    knownChange: 1,
    missedWords: [{id: 1}],
  });
});

test('withoutListening changes only listening questions to reading', () => {
  const queue = [{mode: 'listening'}, {mode: 'recall'}];
  const {session} = withoutListening({queue});
  assert.deepEqual(session.queue, [{mode: 'reading'}, {mode: 'recall'}]);
});

const STORED_CARDS = [createReviewCard(1), createReviewCard(2, {lapses: 2})];

/** Applies `actions`, undoes them all, and returns the records that were saved. */
const applyThenUndo = actions => {
  const cardsById = new Map(STORED_CARDS.map(card => [card.entryId, card]));
  const logs = [];
  let session = createSession([createNewCard(3), ...STORED_CARDS]);

  const saveMove = move => {
    session = move.session;
    cardsById.set(move.card.entryId, move.card);
    if (move.log) {
      logs.push(move.log);
    }
  };

  for (const action of actions) {
    if (session.queue.length === 0) {
      break;
    }
    const isSuspend = action === 'suspend';
    saveMove(isSuspend ? suspendQuestion(session) : gradeCard(session, action));
  }
  while (session.lastMove) {
    saveMove(undoLastMove(session, createContext()));
  }
  return {cards: [...cardsById.values()], logs};
};

const ACTIONS = fc.array(fc.constantFrom(...GRADES, 'known', 'suspend'));

test('undoing any sequence of actions restores every card', () => {
  const property = fc.property(ACTIONS, actions => {
    const {cards} = applyThenUndo(actions);
    const activeCards = cards.filter(card => !card.deleted);
    assert.deepEqual(activeCards, STORED_CARDS);
  });
  fc.assert(property, {seed: 1, numRuns: 300});
});

test('undoing any sequence of actions voids every log', () => {
  const property = fc.property(ACTIONS, actions => {
    assert.deepEqual(standingLogs(applyThenUndo(actions).logs), []);
  });
  fc.assert(property, {seed: 1, numRuns: 300});
});
