import {toIsoString} from '../toIsoString.js';
import {DAY_MS} from '../access/durations.js';

export const GRADES = ['again', 'hard', 'good', 'easy'];
export const KNOWN_INTERVAL_DAYS = 21;
export const MAX_INTERVAL_DAYS = 36_500;
const MIN_EASE = 1.3;

const STARTING_EASE = 2.5;
const AGAIN_DAYS = 10 / (24 * 60);
const HARD_FACTOR = 1.2;
const EASY_BONUS = 1.3;

// Keeps 2.5 - 0.2 - 0.2 at 2.1 instead of 2.0999999999999996.
const tidy = number => Number(number.toPrecision(12));

/** What a word's card is before its first grade. It is not saved until then. */
export const newCard = (word, now) => ({
  entryId: word.id,
  state: 'new',
  ease: STARTING_EASE,
  intervalDays: 0,
  due: toIsoString(now),
  reps: 0,
  lapses: 0,
  suspended: false,
  deleted: false,
  updatedAt: toIsoString(now),
  word,
});

const reschedule = (card, now, {intervalDays: wanted, ...changes}) => {
  const intervalDays = Math.min(wanted, MAX_INTERVAL_DAYS);
  return {
    ...card,
    ...changes,
    intervalDays,
    due: toIsoString(now + Math.round(intervalDays * DAY_MS)),
    reps: card.reps + 1,
    updatedAt: toIsoString(now),
  };
};

/** Whether a card was missed and is still counted in minutes. */
export const isInSteps = card =>
  card.state === 'learning' || card.state === 'relearning';

const passesOf = card => {
  if (isInSteps(card)) {
    const minutes = Math.max(card.intervalDays, AGAIN_DAYS);
    return {
      hardState: card.state,
      hard: minutes * HARD_FACTOR,
      good: 1,
      easy: 2,
    };
  }
  const days = card.state === 'new' ? 1 : card.intervalDays || 1;
  return {
    hardState: 'review',
    hard: tidy(days * HARD_FACTOR),
    good: tidy(days * card.ease),
    easy: tidy(days * card.ease * EASY_BONUS),
  };
};

/**
 * The card as each of the four grades would leave it, so that the buttons show
 * exactly what is saved. Passing a card `early`, before it is due, leaves its
 * schedule alone.
 */
export const outcomesOf = (card, now, {early = false} = {}) => {
  const hasGraduated = card.state === 'review' || card.state === 'relearning';
  const again = reschedule(card, now, {
    state: hasGraduated ? 'relearning' : 'learning',
    intervalDays: AGAIN_DAYS,
    lapses: card.lapses + 1,
    ease: Math.max(MIN_EASE, tidy(card.ease - 0.2)),
  });
  if (early) {
    return {again, hard: card, good: card, easy: card};
  }
  const {hardState, hard, good, easy} = passesOf(card);
  return {
    again,
    hard: reschedule(card, now, {state: hardState, intervalDays: hard}),
    good: reschedule(card, now, {state: 'review', intervalDays: good}),
    easy: reschedule(card, now, {
      state: 'review',
      intervalDays: easy,
      ease: tidy(card.ease + 0.15),
    }),
  };
};

/** "I already know this". It never shortens an interval. */
export const asKnown = (card, now) =>
  reschedule(card, now, {
    state: 'review',
    intervalDays: Math.max(card.intervalDays, KNOWN_INTERVAL_DAYS),
  });
