import {isCorrect, totalsOf} from '../progress/studyDays.js';
import {answerCard, voidOf} from './records.js';
import {isInSteps} from './schedule.js';

// A card left open while the phone is put down shouldn't count as study time.
const LONGEST_ANSWER_MS = 60_000;

/**
 * A session of questions, `{card, mode}`, of which `queue[0]` is being asked.
 * Each move gives `{session, card?, log?}`: the next state and what to save.
 */
export const startSession = (id, questions) => ({
  id,
  queue: questions,
  total: questions.length,
  finished: 0,
  answers: [],
  lastMove: null,
});

/** Spreads new cards evenly among the due ones, starting with a due one. */
export const interleave = (due, fresh) =>
  [
    ...due.map((card, index) => ({card, at: index / due.length})),
    ...fresh.map((card, index) => ({card, at: (index + 0.5) / fresh.length})),
  ]
    .sort((a, b) => a.at - b.at)
    .map(({card}) => card);

/** A missed card waits at the back, and comes forward once its minutes are up. */
const withRipeCardFirst = (queue, now) => {
  const ripe = queue.find(
    ({card, isRepeat}) => isRepeat && Date.parse(card.due) <= now,
  );
  return ripe ? [ripe, ...queue.filter(other => other !== ripe)] : queue;
};

const move = (before, changes, saved) => ({
  ...saved,
  session: {
    ...before,
    ...changes,
    finished: before.total - changes.queue.length,
    lastMove: {before, ...saved},
  },
});

/** `answer` is a grade or 'known'. */
export const answerQuestion = (session, answer, {id, now, elapsedMs}) => {
  const [question, ...rest] = session.queue;
  const {card, log} = answerCard(question.card, answer, {
    id,
    now,
    sessionId: session.id,
    mode: question.mode,
    elapsedMs: Math.round(Math.min(LONGEST_ANSWER_MS, Math.max(0, elapsedMs))),
  });
  const repeats = isInSteps(card) ? [{...question, card, isRepeat: true}] : [];
  return move(
    session,
    {
      queue: withRipeCardFirst([...rest, ...repeats], now),
      answers: [...session.answers, {log, word: card.word}],
    },
    card === question.card ? {log} : {card, log},
  );
};

/** "Stop reviewing this". */
export const suspendQuestion = session => {
  const [{card}, ...queue] = session.queue;
  return move(session, {queue}, {card: {...card, suspended: true}});
};

/** A card exists from its first grade, so one put back to before that is deleted. */
export const restoredCard = card => ({
  ...card,
  suspended: false,
  deleted: card.state === 'new',
});

export const undoLastMove = ({lastMove: {before, card, log}}, {id, now}) => ({
  session: before,
  card: card && restoredCard(before.queue[0].card),
  log: log && voidOf(log, {id, now}),
});

/** "I can't listen now": the rest of the session asks from the characters instead. */
export const withoutListening = session => ({
  session: {
    ...session,
    queue: session.queue.map(question =>
      question.mode === 'listening' ? {...question, mode: 'reading'} : question,
    ),
  },
});

/** Leaves the remaining cards for another time. */
export const endEarly = session => ({session: {...session, queue: []}});

export const summaryOf = ({answers}) => {
  const missed = answers.filter(({log}) => !isCorrect(log));
  return {
    ...totalsOf(answers.map(({log}) => log)),
    missedWords: [...new Set(missed.map(({word}) => word))],
  };
};
