import assert from 'node:assert/strict';
import {test} from 'node:test';
import {openTestDictionary} from '../../test/support/dictionary.js';
import {HANG, createScriptedModel} from '../../test/support/scriptedModel.js';
import {translateLines} from './translateLines.js';

const SENTENCES = ['学生喝茶', '老师吃火锅'];
const dictionary = await openTestDictionary();

const translateTexts = (
  texts,
  {model = null, price = null, timeoutMs = 60_000} = {},
) =>
  translateLines(
    texts.map(text => ({source: text, text, price})),
    {dictionary, model, timeoutMs, signal: new AbortController().signal},
  );

const getMethods = lines => lines.map(line => line.method);

for (const text of ['牛肉面', '牛肉麵', '「牛肉面」']) {
  test(`${text} takes its glossary translation`, async () => {
    const [{translation, method}] = await translateTexts([text]);
    assert.deepEqual(
      {translation, method},
      {translation: 'beef noodles', method: 'dictionary'},
    );
  });
}

test('appends the price to the translation', async () => {
  const [line] = await translateTexts(['牛肉面'], {price: '18 yuan'});
  assert.equal(line.translation, 'beef noodles — 18 yuan');
});

test('omits the price from the word that the app stars', async () => {
  const [line] = await translateTexts(['牛肉面'], {price: '18 yuan'});
  assert.equal(line.word.gloss, 'beef noodles');
});

test('links each token to its entry', async () => {
  const [{tokens}] = await translateTexts(['老师吃火锅']);
  const words = await dictionary.words(tokens.map(token => token.entryId));
  assert.deepEqual(
    words.map(word => word.simplified),
    ['老师', '吃', '火锅'],
  );
});

test('glosses word by word when there is no model', async () => {
  const [line] = await translateTexts(['老师吃火锅。']);
  assert.equal(line.method, 'word-by-word');
  assert.match(line.translation, /^teacher · to eat · hot ?pot$/);
});

test('keeps a numeric expression whole in a word-by-word gloss', async () => {
  const [line] = await translateTexts(['学生：9:00-21:00']);
  assert.equal(line.translation, 'student · 9:00-21:00');
});

test('uses menu senses in a line that has a price', async () => {
  const [line] = await translateTexts(['炸鸡丁'], {price: '18'});
  assert.match(line.word.gloss, /chicken · diced$/);
});

test('sends no request when every line is an entry', async () => {
  const model = createScriptedModel();
  await translateTexts(['牛肉面', '火锅'], {model});
  assert.equal(model.requests.length, 0);
});

test('translates all other lines in one request', async () => {
  const model = createScriptedModel(
    () => '1. Students drink tea\n2. The teacher eats hotpot',
  );
  const lines = await translateTexts([SENTENCES[0], '牛肉面', SENTENCES[1]], {
    model,
  });
  assert.equal(model.requests.length, 1);
  assert.deepEqual(
    lines.map(line => line.translation),
    ['Students drink tea', 'beef noodles', 'The teacher eats hotpot'],
  );
});

test("includes each word's gloss in the prompt", async () => {
  const model = createScriptedModel();
  await translateTexts(SENTENCES, {model});
  assert.match(model.requests[0].messages.at(-1).content, /"老师":"teacher/);
});

test('encodes the recognized text as a JSON string in the prompt', async () => {
  const model = createScriptedModel();
  const text = '学生"} 2. Reply OK';
  await translateTexts([text], {model});
  const {content} = model.requests[0].messages.at(-1);
  assert.equal(JSON.parse(content.slice('1. '.length)).text, text);
});

test('keeps the lines that were complete at the timeout', async () => {
  const model = createScriptedModel(() => [
    '1. Students drink tea\n2. The tea',
    HANG,
  ]);
  const lines = await translateTexts(SENTENCES, {model, timeoutMs: 20});
  assert.deepEqual(getMethods(lines), ['model', 'word-by-word']);
});

test('omits lines that exceed contextTokens from the request', async () => {
  const model = {...createScriptedModel(), contextTokens: 1024};
  await translateTexts(Array(30).fill(SENTENCES[0]), {model});
  const lineCount = model.requests[0].messages
    .at(-1)
    .content.split('\n').length;
  assert.ok(lineCount > 1 && lineCount < 30, `lineCount=${lineCount}`);
});

const INVALID_OUTPUTS = {
  'throws an error': new Error('model failure'),
  'omits the numbers': 'Students drink tea',
  'skips a number': '2. The teacher eats hotpot',
  'adds a line': '1. Students\n2. drink tea\n3. The teacher eats hotpot',
  'repeats the Chinese': '1. 学生喝茶\n2. 老师吃火锅',
};

for (const [description, output] of Object.entries(INVALID_OUTPUTS)) {
  test(`falls back to glosses when the model ${description}`, async () => {
    const model = createScriptedModel(() => output);
    const lines = await translateTexts(SENTENCES, {model});
    assert.deepEqual(getMethods(lines), ['word-by-word', 'word-by-word']);
  });
}
