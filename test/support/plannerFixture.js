import {randomUUID} from 'node:crypto';
import Database from 'better-sqlite3';
import {DAY_MS} from '../../core/access/index.js';
import {answerQuestion, startSession} from '../../core/scheduler/index.js';
import {connectSync} from '../../core/sql/index.js';
import {migrate} from '../../src/services/database/migrations.js';
import {progressReads} from '../../src/services/study/progressReads.js';
import {reviewPlanner} from '../../src/services/study/reviewPlanner.js';
import {openStudyStore} from '../../src/services/study/studyStore.js';
import {openTestDictionary} from './dictionary.js';

export const START_DATE = '2025-06-10';
export const START_TIME = new Date(`${START_DATE}T12:00`).getTime();

export const dictionary = await openTestDictionary();

/** A new user's study store, planner and fake clock on an SQLite `connection`. */
export const createPlannerFixture = async ({
  connection = connectSync(new Database(':memory:')),
  ...settings
} = {}) => {
  await migrate(connection);
  const userId = randomUUID();
  const learner = {level: 'beginner', dailyNewGoal: 5, ...settings};
  let now = START_TIME;
  const clock = {now: () => now};
  const store = await openStudyStore({connection, userId, clock});

  const createPlanner = overrides =>
    reviewPlanner({connection, userId, dictionary, learner, now, ...overrides});

  const createContext = () => {
    now += 1;
    return {id: randomUUID(), now, elapsedMs: 1000};
  };

  const saveMove = ({card, log}) =>
    store.save({cards: card ? [card] : [], reviewLogs: log ? [log] : []});

  /** Applies `answer` once to each of today's questions, and returns them. */
  const answerAllQuestions = async answer => {
    const questions = await createPlanner().questions();
    let session = startSession(randomUUID(), questions);
    for (let index = 0; index < questions.length; index++) {
      const move = answerQuestion(session, answer, createContext());
      await saveMove(move);
      session = move.session;
    }
    return questions;
  };

  return {
    connection,
    progress: progressReads(connection, userId),
    saveRecords: store.save,
    saveMove,
    createPlanner,
    createContext,
    answerAllQuestions,
    getQuestions: filter => createPlanner().questions(filter),
    advanceDays: dayCount => {
      now += dayCount * DAY_MS;
    },
  };
};
