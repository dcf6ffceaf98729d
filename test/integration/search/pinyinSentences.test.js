import assert from 'node:assert/strict';
import {test} from 'node:test';
import {openTestDictionary} from '../../support/dictionary.js';

const dictionary = await openTestDictionary();

const SENTENCES = [
  ['spaced by syllable', 'ni chi le ma', '你 吃 了 吗'],
  ['spaced by word', 'wo xihuan chi huoguo', '我 喜欢 吃 火锅'],
  ['without spaces', 'woxihuanxiongmao', '我 喜欢 熊猫'],
  ['with tone marks', 'wǒ xiǎng qù běijīng', '我 想 去 北京'],
  ['whose tone selects a word', 'wo3 mai4 cha2', '我 卖 茶'],
  ['with one wrong tone', 'wo3 xi3huan xiong4mao1', '我 喜欢 熊猫'],
  ['whose context selects a homophone', 'women zou ba', '我们 走 吧'],
  ['whose syllables also form a word', 'wo shi xuesheng', '我 是 学生'],
  ['with erhua', 'ni qu nar', '你 去 哪儿'],
  ['with an unfinished last word', 'wo xihuan xiongm', '我 喜欢 熊猫'],
  ['with punctuation', 'Xiexie, zaijian!', '谢谢 ， 再见 ！'],
];

for (const [description, query, expected] of SENTENCES) {
  test(`pinyin ${description}: "${query}" is split into ${expected}`, async () => {
    const {sentence} = await dictionary.search(query);
    assert.equal(sentence.tokens.map(({text}) => text).join(' '), expected);
  });
}

const NON_SENTENCES = [
  ['an English typo', 'chinise'],
  ['an English phrase', 'she made me'],
  ['an English phrase with a typo', 'she can dence'],
  ['an English typo made of common syllables', 'tomate'],
  ['pinyin with a number', 'wo you 3 ge haizi'],
  ['an unfinished English word', 'machi'],
  ['a spaced headword', 'xi shou jian'],
];

for (const [description, query] of NON_SENTENCES) {
  test(`${description}, "${query}", is not a pinyin sentence`, async () => {
    const {kind} = await dictionary.search(query);
    assert.equal(kind, 'words');
  });
}

test('the results of a pinyin sentence are its words', async () => {
  const {results} = await dictionary.search('wo xihuan xiongmao');
  assert.deepEqual(
    results.map(word => word.simplified),
    ['我', '喜欢', '熊猫'],
  );
});

test('a pinyin sentence of 495 characters is split completely', async () => {
  const {sentence} = await dictionary.search('xiongmao '.repeat(55));
  assert.equal(sentence.simplified, '熊猫'.repeat(55));
});

test('a listed phrase inside a hanzi sentence is split into its words', async () => {
  const {sentence} = await dictionary.search('我想你是学生');
  assert.deepEqual(
    sentence.tokens.map(({text}) => text),
    ['我', '想', '你', '是', '学生'],
  );
});
