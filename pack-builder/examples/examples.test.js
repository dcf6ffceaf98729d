import assert from 'node:assert/strict';
import {test} from 'node:test';
import {compileDictionary} from '../../test/support/builderInputs.js';

const CEDICT = [
  '我 我 [wo3] /I/',
  '他 他 [ta1] /he/',
  '是 是 [shi4] /to be/',
  '喝 喝 [he1] /to drink/',
  '茶 茶 [cha2] /tea/',
  '茶杯 茶杯 [cha2 bei1] /teacup/',
  '買 买 [mai3] /to buy/',
  '喜歡 喜欢 [xi3 huan5] /to like/',
  '朋友 朋友 [peng2 you5] /friend/',
  '每天 每天 [mei3 tian1] /every day/',
  '早上 早上 [zao3 shang5] /morning/',
  '吐 吐 [tu3] /to spit/',
  '吐 吐 [tu4] /to vomit/',
  '面 面 [mian4] /face/',
  '麵 面 [mian4] /noodles/',
  '一 一 [yi1] /one/',
  '臺 台 [tai2] /classifier for machines/',
  '檯 台 [tai2] /desk/',
  '王 王 [wang2] /king/',
  '王 王 [Wang2] /surname Wang/',
  '阿爾 阿尔 [A1 er3] /Al/',
  '傻逼 傻逼 [sha3 bi1] /(vulgar) idiot/',
];

const compileSentences = (sentences, content) =>
  compileDictionary({cedict: CEDICT, sentences, content});

test('links a sentence to the words that it uses', () => {
  const {listExamples} = compileSentences([['我喝茶。', 'I drink tea.']]);
  assert.deepEqual(listExamples('茶'), ['我喝茶。']);
});

test('does not link a sentence to a substring of a word', () => {
  const {listExamples} = compileSentences([['我买茶杯。', 'I buy tea cups.']]);
  assert.deepEqual(listExamples('茶'), []);
});

test('entries that share a sentence share its id', () => {
  const {findEntry} = compileSentences([['我喝茶。', 'I drink tea.']]);
  assert.deepEqual(
    [findEntry('茶').examples, findEntry('喝').examples],
    [[1], [1]],
  );
});

test('keeps one of two sentences that differ only in punctuation', () => {
  const {sentences} = compileSentences([
    ['我喝茶。', 'I drink tea.'],
    ['我喝茶!', 'I am drinking tea!'],
  ]);
  assert.equal(sentences.length, 1);
});

test('lists a short sentence before a long one', () => {
  const long = '我朋友每天早上喜欢买茶，每天早上喜欢喝茶。';
  const {listExamples} = compileSentences([
    [long, 'My friend likes to buy and drink tea every morning.'],
    ['他喝茶。', 'He drinks tea.'],
  ]);
  assert.deepEqual(listExamples('茶'), ['他喝茶。', long]);
});

test('lists the sentence written for a word first', () => {
  const {listExamples} = compileSentences(
    [['他每天喜欢买茶。', 'He likes buying tea daily.']],
    {
      examples: ['茶|cha2|我喝茶。|I drink tea.'],
    },
  );
  assert.deepEqual(listExamples('茶'), ['我喝茶。', '他每天喜欢买茶。']);
});

test('selects at most five examples', () => {
  const words = ['我', '他', '是', '喝', '买', '喜欢', '朋友'];
  const {listExamples} = compileSentences(
    words.map((word, index) => [`${word}茶。`, `Tea ${index}.`]),
  );
  assert.equal(listExamples('茶').length, 5);
});

test('the translation selects a reading of polyphones.tsv', () => {
  const {listExamples} = compileSentences(
    [['我朋友每天吐。', 'My friend vomits every day.']],
    {
      polyphones: ['吐|tu4|他吐。|He is being sick.'],
    },
  );
  assert.deepEqual(listExamples('吐', 'tu4'), ['他吐。', '我朋友每天吐。']);
});

test('the translation selects the traditional spelling', () => {
  const {sentences} = compileSentences([['我喜欢面。', 'I like noodles.']]);
  assert.equal(sentences[0].traditional, '我喜歡麵。');
});

test('the translation does not replace a measure word', () => {
  const {sentences} = compileSentences([
    ['我买一台。', 'I buy one for my desk.'],
  ]);
  assert.equal(sentences[0].traditional, '我買一臺。');
});

test('the translation selects a surname', () => {
  const {listExamples} = compileSentences([['他是王。', 'He is Wang.']]);
  assert.deepEqual(listExamples('王', 'Wang2'), ['他是王。']);
});

test('does not link a name that the translation lacks', () => {
  const {listExamples} = compileSentences([['他是阿尔茶。', 'He is Alcha.']]);
  assert.deepEqual(listExamples('阿尔'), []);
});

test('links a vulgar sentence to its sensitive entry only', () => {
  const {entries} = compileSentences([['他是傻逼。', 'He is an idiot.']]);
  const illustrated = entries.filter(entry => entry.examples.length > 0);
  assert.deepEqual(
    illustrated.map(entry => entry.simplified),
    ['傻逼'],
  );
});

for (const [text, description] of [
  ['茶。', 'is only the headword'],
  ['我喝茶。」', 'has an unpaired quotation mark'],
  ['我沏茶。', 'has a character without an entry'],
]) {
  test(`skips a sentence that ${description}`, () => {
    assert.deepEqual(compileSentences([[text, 'Tea.']]).listExamples('茶'), []);
  });
}
