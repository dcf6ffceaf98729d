import assert from 'node:assert/strict';
import {test} from 'node:test';
import {GRAMMAR_NOTES, matchGrammarNotes} from './index.js';

const findCorrection = text =>
  matchGrammarNotes(text).find(note => note.correction)?.correction;

const CORRECTIONS = [
  ['我常常去了公园。', '我常常去公园。'],
  ['我不去过中国。', '我没去过中国。'],
  ['我不有钱', '我没有钱'],
  ['他不有时间。', '他没有时间。'],
  ['我没是学生。', '我不是学生。'],
  ['我没吃了早饭。', '我没吃早饭。'],
  ['我昨天不去学校。', '我昨天没去学校。'],
  ['他跑的很快。', '他跑得很快。'],
  ['我睡的很晚。', '我睡得很晚。'],
  ['你说中文很好', '你说中文说得很好'],
  ['我学中文了两年。', '我学了两年中文。'],
  ['我看了电视一个小时。', '我看了一个小时电视。'],
  ['我昨天吃火锅了两次。', '我昨天吃了两次火锅。'],
  ['我想见面你。', '我想跟你见面。'],
  ['你能帮忙我吗？', '你能帮我吗？'],
  ['我工作在北京。', '我在北京工作。'],
  ['我去北京明天。', '我明天去北京。'],
  ['我是很高兴', '我很高兴'],
  ['她是漂亮。', '她很漂亮。'],
  ['请把门关', '请把门关上'],
  ['你把作业做。', '你把作业做完。'],
  ['我把作业没做完。', '我没把作业做完。'],
  ['他比我很高。', '他比我高。'],
  ['你是不是学生吗？', '你是不是学生？'],
  ['你叫什么名字吗？', '你叫什么名字？'],
  ['我有三个书。', '我有三本书。'],
  ['我有一猫。', '我有一只猫。'],
  ['我有三朋友。', '我有三个朋友。'],
  ['我有二个哥哥', '我有两个哥哥'],
  ['他十点才起床了。', '他十点才起床。'],
  ['他昨天再迟到了。', '他昨天又迟到了。'],
  ['我明天又来。', '我明天再来。'],
  ['你喝茶或者咖啡？', '你喝茶还是咖啡？'],
  ['我今天一点儿累。', '我今天有点儿累。'],
  ['也我喜欢猫。', '我也喜欢猫。'],
  ['我喜欢茶，和我喜欢咖啡。', '我喜欢茶，我也喜欢咖啡。'],
  ['天气越来越很热。', '天气越来越热。'],
  ['我家从学校很远。', '我家离学校很远。'],
  ['我很感兴趣历史。', '我对历史很感兴趣。'],
];

for (const [sentence, expected] of CORRECTIONS) {
  test(`${sentence} is corrected to ${expected}`, () => {
    assert.equal(findCorrection(`Is ${sentence} right`), expected);
  });
}

test('a corrected sentence needs no further correction', () => {
  const sentences = CORRECTIONS.map(([, expected]) => expected);
  assert.deepEqual(sentences.filter(findCorrection), []);
});

test('no example of a note is corrected', () => {
  const examples = GRAMMAR_NOTES.flatMap(note => note.examples).map(example =>
    example.replaceAll('*', ''),
  );
  assert.deepEqual(examples.filter(findCorrection), []);
});

for (const sentence of [
  '这本书不有趣。',
  '他是第二个。',
  '大千世界，无奇不有。',
  '我有一个书包。',
  '你知道他是谁吗？',
  '他是很聪明，可是不努力。',
  '我一点儿也不累。',
]) {
  test(`${sentence} is not corrected`, () =>
    assert.equal(findCorrection(sentence), undefined));
}
