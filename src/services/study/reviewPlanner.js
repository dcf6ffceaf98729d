import {
  canAskByEar,
  chooseMode,
  decidePace,
  newCardsPerDay,
  pickNewWords,
} from '../../../core/adaptation/index.js';
import {endOfLocalDay, localDateOf} from '../../../core/progress/index.js';
import {interleave, isEarly, newCard} from '../../../core/scheduler/index.js';
import {cardReads} from './cardReads.js';
import {progressReads} from './progressReads.js';

// A long backlog is easier to face as several sessions that each end.
const SESSION_LIMIT = 100;
const PRACTICE_SIZE = 20;

/**
 * Chooses what one account studies at the time `now`. `dictionary` is null when
 * there is neither a pack nor a connection. `learner` is
 * `{level, dailyNewGoal, studyHskLevel, pace}`, with the pace last decided.
 */
export const reviewPlanner = ({
  connection,
  userId,
  dictionary,
  learner,
  now,
  random = Math.random,
}) => {
  const cards = cardReads(connection, userId);
  const progress = progressReads(connection, userId);
  const tonight = endOfLocalDay(now);
  const toCards = words => words.map(word => newCard(word, now));

  const day = async () => {
    const today = localDateOf(now);
    const days = await progress.days();
    const dueCount = await cards.countDue(tonight);
    const pace = decidePace({earlier: learner.pace, today, days, dueCount});
    const {newCount = 0, reviewCount = 0} =
      days.find(({date}) => date === today) ?? {};
    const newPerDay = newCardsPerDay(learner.dailyNewGoal, pace);
    const newLeft = Math.max(0, newPerDay - newCount);
    return {dueCount, pace, newPerDay, newLeft, answeredCount: reviewCount};
  };

  const dictionaryWords = async count =>
    pickNewWords({
      dictionary,
      count,
      takenAmong: cards.takenAmong,
      level: learner.level,
      hskLevel: learner.studyHskLevel,
      firstLogs: await cards.firstAnswers(),
    });

  /** Stars first. A dictionary that can't be reached never holds up the rest. */
  const newWords = async count => {
    const stars = await cards.unstudiedStars(count);
    const missing = count - stars.length;
    const others = missing
      ? dictionary && (await dictionaryWords(missing).catch(() => null))
      : [];
    return {words: [...stars, ...(others ?? [])], needsDictionary: !others};
  };

  const todaysCards = async extraNew => {
    const {words} = await newWords((await day()).newLeft + extraNew);
    return interleave(await cards.due(tonight, SESSION_LIMIT), toCards(words));
  };

  const starredCards = async () => {
    const studied = await cards.starred(tonight, SESSION_LIMIT);
    return [...studied, ...toCards(await cards.unstudiedStars(SESSION_LIMIT))];
  };

  const chosenCards = async ids => {
    const wanted = new Set(ids);
    const studied = (await cards.among([...wanted]))
      .filter(card => card.word && !card.suspended)
      .sort((a, b) => Date.parse(a.due) - Date.parse(b.due));
    const stars = await cards.unstudiedStars(Number.MAX_SAFE_INTEGER);
    return [...studied, ...toCards(stars.filter(word => wanted.has(word.id)))];
  };

  const neediestFirst = all =>
    [
      ...all.filter(card => !isEarly(card, now)),
      ...all.filter(card => isEarly(card, now)),
    ].slice(0, SESSION_LIMIT);

  const practiceCards = async mode =>
    (await cards.learned(SESSION_LIMIT))
      .filter(card => mode !== 'listening' || canAskByEar(card.word))
      .slice(0, PRACTICE_SIZE);

  const cardsFor = async ({entryIds, starred, mode, extraNew = 0}) => {
    if (entryIds || starred) {
      return neediestFirst(
        await (entryIds ? chosenCards(entryIds) : starredCards()),
      );
    }
    return mode ? practiceCards(mode) : todaysCards(extraNew);
  };

  /** A session's questions: today's, or only `entryIds`, `starred` words or one `mode`. */
  const questions = async (wish = {}) => {
    const strengths = await progress.strengths();
    const canListen = Boolean(dictionary);
    return (await cardsFor(wish)).map(card => ({
      card,
      mode:
        wish.mode ?? chooseMode(card, {strengths, canListen, roll: random()}),
    }));
  };

  return {day, newWords, questions};
};
