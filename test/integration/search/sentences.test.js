import assert from 'node:assert/strict';
import {test} from 'node:test';
import {openTestDictionary} from '../../support/dictionary.js';

const dictionary = await openTestDictionary();

const annotateText = async text => (await dictionary.annotate([text]))[0];

const SEGMENTATIONS = [
  '我/喜欢/吃/火锅',
  '他們/在/學校/學習/漢語/。',
  '我/的/電脑',
  '研究/生命',
  '他们/都/会/说/汉语',
  '三/个/人',
  '这/是/我/的/个人/问题',
  '我/的/iPhone15/坏/了',
  '我/买/了/T恤',
];

for (const expected of SEGMENTATIONS) {
  test(`splits ${expected}`, async () => {
    const {tokens} = await annotateText(expected.replaceAll('/', ''));
    assert.equal(tokens.map(token => token.text).join('/'), expected);
  });
}

const READINGS = [
  ['他说汉语', '说', 'shuō'],
  ['我们都是学生', '都', 'dōu'],
  ['我吃了', '了', 'le'],
  ['我得走', '得', 'děi'],
  ['他跑得很快', '得', 'de'],
  ['她得了第一', '得', 'dé'],
  ['她高兴地说', '地', 'de'],
  ['这块地很大', '地', 'dì'],
  ['这条路很长', '长', 'cháng'],
  ['他长高了', '长', 'zhǎng'],
  ['他还没来', '还', 'hái'],
  ['你还我钱', '还', 'huán'],
  ['我有两只猫', '只', 'zhī'],
  ['我只喝茶', '只', 'zhǐ'],
  ['我去过中国', '过', 'guo'],
  ['我们过马路', '过', 'guò'],
  ['看电影儿', '儿', 'r'],
  ['他看着我', '着', 'zhe'],
  ['她得了第一', '了', 'le'],
  ['你吃得了吗', '了', 'liǎo'],
  ['你吃得了吗', '得', 'de'],
  ['白天变长了', '长', 'cháng'],
  ['大家选他为代表', '为', 'wéi'],
  ['他从不那么干', '干', 'gàn'],
  ['他炸了土豆', '炸', 'zhá'],
  ['杯子里盛着水', '盛', 'chéng'],
  ['我载她去', '载', 'zài'],
  ['我转了三圈', '转', 'zhuàn'],
  ['我把书落在家里了', '落', 'là'],
  ['她帮他系了领带', '系', 'jì'],
  ['他冲我笑', '冲', 'chòng'],
  ['我有兩隻貓', '隻', 'zhī'],
];

for (const [text, word, expected] of READINGS) {
  test(`${word} in ${text} is read ${expected}`, async () => {
    const {tokens} = await annotateText(text);
    assert.equal(tokens.find(token => token.text === word)?.pinyin, expected);
  });
}

test('sentence pinyin follows Latin orthography', async () => {
  const {pinyin} = await annotateText('你好，我是学生。谢谢！');
  assert.equal(pinyin, 'Nǐhǎo, wǒ shì xuésheng. Xièxie!');
});

test('a pasted sentence lists its words in order', async () => {
  const {results} = await dictionary.search('我喜欢熊猫。');
  assert.deepEqual(
    results.map(word => word.simplified),
    ['我', '喜欢', '熊猫'],
  );
});

test('a pasted sentence has kind "sentence"', async () => {
  assert.equal((await dictionary.search('我喜欢熊猫。')).kind, 'sentence');
});

test('a headword with punctuation has kind "words"', async () => {
  assert.equal((await dictionary.search('熊猫。')).kind, 'words');
});

test('a token has the gloss of its entry', async () => {
  const [[word]] = await dictionary.match(['熊猫']);
  const {tokens} = await annotateText('我喜欢熊猫');
  assert.equal(tokens.at(-1).gloss, word.gloss);
});

test('only the token of a sensitive entry is flagged', async () => {
  const {tokens} = await annotateText('他是傻逼');
  assert.deepEqual(
    tokens.map(token => token.sensitive),
    [false, false, true],
  );
});

test('a hanzi without an entry becomes a token without entryId', async () => {
  const {tokens} = await annotateText('我𠮷');
  assert.deepEqual([tokens[1].text, tokens[1].entryId], ['𠮷', null]);
});
