import {DAY_MS} from '../../core/access/index.js';
import {chooseMode, strengthsOf} from '../../core/adaptation/index.js';
import {endOfLocalDay} from '../../core/progress/index.js';
import {
  answerQuestion,
  interleave,
  newCard,
  startSession,
} from '../../core/scheduler/index.js';
import {createRandom} from '../createRandom.js';

const MISS_CHANCES = {new: 0.3, reading: 0.05, recall: 0.13, listening: 0.24};

const gradeOf = ({card, mode}, forgetfulness, random) => {
  if (
    random() <
    MISS_CHANCES[card.state === 'new' ? 'new' : mode] * forgetfulness
  ) {
    return 'again';
  }
  const roll = random();
  if (roll < 0.14 * forgetfulness) {
    return 'hard';
  }
  return roll < 0.92 ? 'good' : 'easy';
};

/**
 * The cards and logs of a simulated learner who met `words` over the `dayCount`
 * days before `now`, through the app's own sessions and scheduler. `daysOff` are
 * counted back from today.
 */
export const studyHistory = ({
  words,
  dayCount,
  now,
  daysOff = [],
  forgetfulness = 1,
}) => {
  const random = createRandom(20_240_101);
  const strengths = strengthsOf([]);
  const cards = new Map();
  const reviewLogs = [];

  for (let daysAgo = dayCount; daysAgo > 0; daysAgo--) {
    if (daysOff.includes(daysAgo)) {
      continue;
    }
    const noon = endOfLocalDay(now) - (daysAgo + 0.5) * DAY_MS;
    const tonight = new Date(endOfLocalDay(noon)).toISOString();
    const due = [...cards.values()].filter(card => card.due <= tonight);
    const newCount = Math.ceil((words.length - cards.size) / daysAgo);
    const fresh = words
      .slice(cards.size, cards.size + newCount)
      .map(word => newCard(word, noon));
    const questions = interleave(due, fresh).map(card => ({
      card,
      mode: chooseMode(card, {strengths, canListen: true, roll: random()}),
    }));

    let session = startSession(`session-${daysAgo}`, questions);
    for (let time = noon; session.queue.length > 0;) {
      const elapsedMs = Math.round(2500 + random() * 8000);
      time += elapsedMs;
      const grade = gradeOf(session.queue[0], forgetfulness, random);
      const id = `log-${reviewLogs.length}`;
      const move = answerQuestion(session, grade, {id, now: time, elapsedMs});
      cards.set(move.card.entryId, move.card);
      reviewLogs.push(move.log);
      session = move.session;
    }
  }
  return {cards: [...cards.values()], reviewLogs};
};
