import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  answerQuestion,
  startSession,
  suspendQuestion,
  undoLastMove,
} from '../../core/scheduler/index.js';
import {createPlannerFixture, dictionary} from '../support/plannerFixture.js';
import {at, card, HOTPOT, star, times} from '../support/studyRecords.js';

const getWords = questions => questions.map(question => question.card.word);
const getIds = questions => getWords(questions).map(word => word.id);
const getRanks = questions =>
  getWords(questions).map(word => word.frequencyRank);
const attachWord = record => ({
  ...record,
  word: {...HOTPOT, id: record.entryId},
});

test('new cards are starred words first, then words by frequency', async () => {
  const user = await createPlannerFixture({dailyNewGoal: 4});
  const [[sensitiveWord]] = await dictionary.match(['他妈的']);
  const [first, second, third] = await dictionary.studyWords({limit: 3});
  await user.saveRecords({
    stars: [
      star(sensitiveWord.id, {word: sensitiveWord, createdAt: at(2)}),
      star(second.id, {word: second, createdAt: at(1)}),
      star(HOTPOT.id, {word: HOTPOT, deleted: true}),
    ],
  });
  const expectedIds = [sensitiveWord.id, second.id, first.id, third.id];
  assert.deepEqual(getIds(await user.getQuestions()), expectedIds);
});

test('no new cards remain once dailyNewGoal is reached', async () => {
  const user = await createPlannerFixture();
  await user.answerAllQuestions('good');
  assert.deepEqual(await user.getQuestions(), []);
});

test('extraNew adds cards beyond dailyNewGoal', async () => {
  const user = await createPlannerFixture();
  await user.answerAllQuestions('good');
  assert.equal((await user.getQuestions({extraNew: 3})).length, 3);
});

test('the next day continues with the next most frequent words', async () => {
  const user = await createPlannerFixture();
  await user.answerAllQuestions('good');
  user.advanceDays(1);
  const words = await dictionary.studyWords({limit: 10});
  const expectedIds = words.slice(5).map(word => word.id);
  assert.deepEqual(getIds(await user.getQuestions()), expectedIds);
});

test('marking new words as known selects less frequent words', async () => {
  const user = await createPlannerFixture({level: 'intermediate'});
  const knownRanks = getRanks(await user.answerAllQuestions('known'));
  const [nextRank] = getRanks(await user.getQuestions());
  assert.ok(nextRank > Math.max(...knownRanks) + 100, `nextRank=${nextRank}`);
});

test('failing new words selects more frequent words', async () => {
  const user = await createPlannerFixture({level: 'intermediate'});
  const failedRanks = getRanks(await user.answerAllQuestions('again'));
  const {words} = await user.createPlanner().newWords(1);
  assert.ok(words[0].frequencyRank < Math.min(...failedRanks));
});

test('studyHskLevel is exhausted before other words are selected', async () => {
  const user = await createPlannerFixture({studyHskLevel: 5, dailyNewGoal: 10});
  const words = getWords(await user.getQuestions());
  const levelSize = (await dictionary.hskWords(5)).length;
  const firstOtherIndex = words.findIndex(word => word.hskLevel !== 5);
  assert.equal(firstOtherIndex, levelSize);
});

test('selection wraps to rank 0 after the least frequent word', async () => {
  const user = await createPlannerFixture({level: 'advanced'});
  const studyWords = async query => {
    const words = await dictionary.studyWords(query);
    return words.filter(word => word.frequencyRank < 500);
  };
  const planner = user.createPlanner({dictionary: {studyWords}});
  assert.equal((await planner.questions()).length, 5);
});

for (const [condition, dictionaryStub] of [
  ['is null', null],
  ['rejects', {studyWords: () => Promise.reject(new Error('Network error'))}],
]) {
  test(`stored words are reviewed when the dictionary ${condition}`, async () => {
    const user = await createPlannerFixture();
    await user.saveRecords({
      cards: [attachWord(card(1)), card(3)],
      stars: [attachWord(star(2)), star(4)],
    });
    const planner = user.createPlanner({dictionary: dictionaryStub});
    assert.deepEqual(getIds(await planner.questions()), [1, 2]);
  });
}

test('a word is new again after its first grade is undone', async () => {
  const user = await createPlannerFixture();
  const questions = await user.getQuestions();
  const session = startSession('session', questions);
  const move = answerQuestion(session, 'known', user.createContext());
  await user.saveMove(move);
  await user.saveMove(undoLastMove(move.session, user.createContext()));
  assert.deepEqual(getIds(await user.getQuestions()), getIds(questions));
});

test('a suspended word is not selected again', async () => {
  const user = await createPlannerFixture();
  const questions = await user.getQuestions();
  await user.saveMove(suspendQuestion(startSession('session', questions)));
  const nextIds = getIds(await user.getQuestions());
  assert.deepEqual(nextIds.slice(0, 4), getIds(questions).slice(1));
});

// Entry 1 is not due yet, 2 is new, 3 is due, 4 is suspended, 5 is due but not starred.
for (const [filter, expectedIds] of [
  [{starred: true}, [3, 2, 1]],
  [{entryIds: [1, 2, 2, 4, 5, 99]}, [5, 2, 1]],
  [{entryIds: []}, []],
]) {
  test(`filter ${JSON.stringify(filter)} selects [${expectedIds}]`, async () => {
    const user = await createPlannerFixture();
    const cards = [
      card(1, {due: '2025-07-01T00:00:00.000Z'}),
      card(3),
      card(4, {suspended: true}),
      card(5),
    ];
    await user.saveRecords({
      stars: times(4, star).map(attachWord),
      cards: cards.map(attachWord),
    });
    assert.deepEqual(getIds(await user.getQuestions(filter)), expectedIds);
  });
}

const createUserWithBacklog = async () => {
  const user = await createPlannerFixture();
  await user.saveRecords({cards: times(250, card).map(attachWord)});
  return user;
};

test('a session contains at most 100 due cards', async () => {
  const user = await createUserWithBacklog();
  const questions = await user.getQuestions();
  const dueQuestions = questions.filter(each => each.card.state === 'review');
  assert.equal(dueQuestions.length, 100);
});

test('a backlog halves the new card count', async () => {
  const user = await createUserWithBacklog();
  assert.equal((await user.createPlanner().day()).newLeft, 3);
});

test('due cards are isolated per user on a shared database', async () => {
  const {connection} = await createUserWithBacklog();
  const otherUser = await createPlannerFixture({connection});
  assert.equal((await otherUser.createPlanner().day()).dueCount, 0);
});
