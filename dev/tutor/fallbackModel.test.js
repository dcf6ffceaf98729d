import assert from 'node:assert/strict';
import {text as readText} from 'node:stream/consumers';
import {after, test} from 'node:test';
import fc from 'fast-check';
import {DictionaryService} from '../../server/dictionary/dictionary.service.js';
import {
  GRAMMAR_NOTES,
  matchGrammarNotes,
} from '../../server/prompts/grammar/index.js';
import {generateReply} from '../../server/tutor/generateReply.js';
import {buildTestPack} from '../../test/support/pack.js';
import {DISCLOSURE, NOTE_SUPPLEMENTS} from './content.js';
import {ALL_EXAMPLES} from './examples.js';
import {createFallbackModel} from './fallbackModel.js';

const settings = {packDir: (await buildTestPack()).directory};
const model = createFallbackModel(settings, {chunkDelayMs: 0});
const dictionary = new DictionaryService(settings);
after(model.onApplicationShutdown);
after(() => dictionary.onApplicationShutdown());

const generateLastReply = async (questions, about) => {
  const profile = {level: 'beginner', script: 'simplified', missedWords: []};
  const history = [];
  for (const question of questions) {
    const turn = {profile, about, history, question};
    const reply = await readText(generateReply({model, dictionary}, turn));
    history.push({question, reply});
  }
  return history.at(-1).reply;
};

for (const [questions, expected] of [
  [['What does 火鍋 mean?'], /火锅\*\* \(huǒguō\) means: hot ?pot/],
  [['How do I say "panda" in Chinese?'], /熊猫/],
  [['panda'], /熊猫/],
  [["How do you say I'm lost?"], /我迷路了/],
  [['咖啡 vs 茶'], /side by side.*coffee.*tea/s],
  [['When do I use 把?'], /moves a known object/],
  [['“把”怎么用？'], /把宾语放到动词前面/],
  [['Is this right? 他比我很高。'], /> 他比我高。.*never with 很/s],
  [['Is this right? 他比我很高。', 'Why?'], /this rule.*never with 很/s],
  [['Is 我很喜欢熊猫 correct?'], /cannot check everything.*panda/s],
  [['When do I use 把?', 'More examples'], /finished the homework/],
  [['When do I use 把?', 'Simpler, please'], /把 \+ the thing/],
  [['When do I use 把?', 'Quiz me'], /in Chinese:\n\n\*\*I have finished/],
  [['When do I use 把?', 'Quiz me', '我把作业做完了'], /Well done/],
  [['When do I use 把?', 'Quiz me', "I don't know"], /作业做完了/],
  [['What are the four tones?'], /high and level/],
  [['What is the difference between kafei and huoguo?'], /咖啡.*火锅/s],
  [['不 or 没?', 'Why not the first one with 有?'], /有 always takes 没/],
  [['Can I say 我有二个哥哥?'], /> 我有两个哥哥\n/],
  [['When do I use 把?', 'panda', 'Is it formal?'], /熊猫/],
  [['Hello!'], /你好/],
  [['Who won the cup last year?'], /I have nothing more on that/],
  [
    ['When do I use 把?', 'Who won the cup last year?'],
    /I have nothing more on that/,
  ],
]) {
  test(`replies to "${questions.join('", "')}"`, async () => {
    assert.match(await generateLastReply(questions), expected);
  });
}

test('a question without a topic is answered about the entry', async () => {
  assert.match(
    await generateLastReply(['Is it formal?'], '火锅 (huǒguō)'),
    /火锅.*not tag it as slang/s,
  );
});

test('a Latin-script lookup omits sensitive words', async () => {
  assert.doesNotMatch(await generateLastReply(['B']), /It can offend/);
});

test('every grammar note has a supplement', () => {
  assert.deepEqual(
    new Set(Object.keys(NOTE_SUPPLEMENTS)),
    new Set(GRAMMAR_NOTES.map(note => note.title)),
  );
});

test('no example violates a grammar rule', () => {
  const hasError = ({chinese}) =>
    matchGrammarNotes(chinese.replaceAll('*', '')).some(
      note => note.correction,
    );
  assert.deepEqual(ALL_EXAMPLES.filter(hasError), []);
});

test('any conversation ends with a reply that discloses the fallback', () => {
  const fragments = [
    '把',
    '火锅',
    '𠮷',
    '我不有钱',
    '考考我',
    '为什么',
    ' more examples ',
    ' similar ',
    ' say ',
    ' why ',
    '？',
    '**',
  ];
  const arbitraryQuestion = fc.string({
    unit: fc.constantFrom(...fragments),
    minLength: 1,
    maxLength: 3,
  });
  return fc.assert(
    fc.asyncProperty(
      fc.array(arbitraryQuestion, {minLength: 1, maxLength: 3}),
      async questions =>
        (await generateLastReply(questions)).endsWith(`\n\n${DISCLOSURE}`),
    ),
    {seed: 6, numRuns: 40},
  );
});
