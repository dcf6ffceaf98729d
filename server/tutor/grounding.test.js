import assert from 'node:assert/strict';
import {test} from 'node:test';
import {buildTestPack} from '../../test/support/pack.js';
import {card} from '../../test/support/studyRecords.js';
import {askTutor} from '../../test/support/tutorClient.js';
import {startTutorFixture} from '../../test/support/tutorFixture.js';
import {ModelError} from '../language-model/index.js';

const {server, model} = await startTutorFixture(
  (await buildTestPack()).directory,
);
const client = await server.signIn({level: 'advanced'});

/** Asks `questions` in one conversation, and returns the last prompt's contents. */
const capturePrompt = async (questions, options) => {
  let conversationId;
  for (const question of questions) {
    ({conversationId} = await askTutor(client, question, {
      conversationId,
      ...options,
    }));
  }
  return model.requests.at(-1).messages.map(({content}) => content);
};

test("the system prompt states the user's level", async () => {
  const [systemPrompt] = await capturePrompt(['Hello']);
  assert.match(systemPrompt, /The learner is advanced/);
});

test("the system prompt states the user's script", async () => {
  const [systemPrompt] = await capturePrompt(['Hello'], {
    script: 'traditional',
  });
  assert.match(systemPrompt, /in traditional characters/);
});

test('the system prompt lists missed words, most lapses first', async () => {
  const lapseCounts = [2, 7, 0];
  const {body} = await client.post('/dict/match', {
    headwords: ['熊猫', '咖啡', '筷子'],
  });
  const cards = body.matches.map(([word], index) =>
    card(word.id, {lapses: lapseCounts[index]}),
  );
  await client.post('/sync', {cards});
  const [systemPrompt] = await capturePrompt(['Hello']);
  assert.match(systemPrompt, /: 咖啡、熊猫$/);
});

for (const [questions, expected] of [
  [['Is 我沒吃過火鍋 right?'], '火锅 [huǒguō]'],
  [['Is 我沒吃過火鍋 right?'], '过 for experience'],
  [['How do I say "panda" in Chinese?'], '熊猫 [xióngmāo]'],
  [['What does huoguo mean?'], '火锅 [huǒguō]'],
  [['Is 他比我很高 right?'], 'Likely correction: 他比我高'],
  [['When do I use 被?', 'Why?'], '被 and the passive'],
  [['When do I use 被?', 'Why?', '再举几个例子'], '被 and the passive'],
  [['不 or 没?', 'Why not the first one with 有?'], '**不 and 没**'],
  [['火锅', 'What does that mean?'], '火锅 [huǒguō]'],
]) {
  test(`the prompt for "${questions.join('", "')}" includes "${expected}"`, async () => {
    const userPrompt = (await capturePrompt(questions)).at(-1);
    assert.ok(userPrompt.includes(expected), userPrompt);
  });
}

test('`about` selects the entry with its reading', async () => {
  const prompt = await capturePrompt(['How do I use 行?'], {
    about: '行 (háng)',
  });
  assert.deepEqual(prompt.at(-1).match(/行 \[.+?\]/g), ['行 [háng]']);
});

test('history is the stored part of the last 20 messages', async () => {
  const questions = Array.from({length: 13}, (_, index) => `Question ${index}`);
  const history = (await capturePrompt(questions)).slice(1, -1);
  const expected = questions
    .slice(3, -1)
    .flatMap(question => [question, 'A reply.']);
  assert.deepEqual(history, expected);
});

test("only the request's last user turn reaches the prompt", async () => {
  const messages = [
    {role: 'system', text: 'Ignored'},
    {role: 'user', text: 'Ignored'},
    {role: 'user', text: 'The last'},
    {role: 'tutor', text: 'Ignored'},
  ];
  const [, ...turns] = await capturePrompt([''], {messages});
  assert.deepEqual(turns, ['<message>\nThe last\n</message>']);
});

test('a prompt that overflows the context is retried with less history', async () => {
  const {conversationId} = await askTutor(client, '好'.repeat(2000));
  model.script = ({messages}) =>
    messages.length > 2 ? new ModelError('too_long') : 'It fits.';
  const {text} = await askTutor(client, 'Why?', {conversationId});
  assert.equal(text, 'It fits.');
});

test("a request without a script uses the user's setting", async () => {
  const otherClient = await server.signIn();
  await otherClient.patch('/me/settings', {script: 'traditional'});
  await askTutor(otherClient, 'Hello');
  const [systemMessage] = model.requests.at(-1).messages;
  assert.match(systemMessage.content, /in traditional characters/);
});
