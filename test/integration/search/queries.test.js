import assert from 'node:assert/strict';
import {test} from 'node:test';
import {openTestDictionary} from '../../support/dictionary.js';

const dictionary = await openTestDictionary();

const searchHeadwords = async query => {
  const {results} = await dictionary.search(query);
  return results.map(word => word.simplified);
};

const FIRST_RESULTS = [
  ['simplified hanzi', '电脑', '电脑'],
  ['traditional hanzi', '學習', '学习'],
  ['mixed scripts', '電脑', '电脑'],
  ['a variant character', '裏面', '里面'],
  ['a hanzi prefix', '画蛇', '画蛇添足'],
  ['a headword with Latin letters', '卡拉ok', '卡拉OK'],
  ['a numeric headword', '996', '996'],
  ['hanzi before pinyin', '你hao', '你好'],
  ['pinyin before traditional hanzi', 'dian腦', '电脑'],
  ['spaced pinyin', 'ni hao', '你好'],
  ['joined pinyin', 'niuroumian', '牛肉面'],
  ['tone number 3', 'mai3', '买'],
  ['tone number 4', 'mai4', '卖'],
  ['a tone mark', 'mài', '卖'],
  ['neutral tone as 5', 'ma5', '吗'],
  ['neutral tone as 0', 'ma0', '吗'],
  ['a tone on one syllable only', 'shuijiao4', '睡觉'],
  ['third-tone sandhi', 'ni2hao3', '你好'],
  ['sandhi of 不', 'bú kèqi', '不客气'],
  ['sandhi of 一', 'yi2ding4', '一定'],
  ['wrong tones', 'xiong4mao4', '熊猫'],
  ['an apostrophe', "xi'an", '西安'],
  ['a space as syllable break', 'xi an', '西安'],
  ['no syllable break', 'xian', '先'],
  ['ü as v', 'lvse', '绿色'],
  ['ü as u:', 'lu:4se4', '绿色'],
  ['ü as u', 'luse', '绿色'],
  ['ü with a tone mark', 'nǚ', '女'],
  ['erhua as r', 'yidianr', '一点儿'],
  ['erhua as er', 'yi hui er', '一会儿'],
  ['a tone number after erhua', 'nar3', '哪儿'],
  ['erhua on a word listed without it', 'xiongmaor', '熊猫'],
  ['a Taiwan reading', 'le4se4', '垃圾'],
  ['an unfinished syllable', 'zixingc', '自行车'],
  ['an English word', 'panda', '熊猫'],
  ['an English phrase', 'good night', '晚安'],
  ['an English prefix', 'chopst', '筷子'],
  ['an infinitive', 'to sell', '卖'],
  ['a word found only in the gloss', 'yes', '是'],
  ['a regular plural', 'dictionaries', '词典'],
  ['an irregular plural', 'mice', '老鼠'],
  ['the singular of a plural sense', 'chopstick', '筷子'],
  ['an irregular past tense', 'drank', '喝'],
  ['a word that resembles a comparative', 'forest', '森林'],
  ['a comparative', 'cheaper', '便宜'],
  ['a British spelling', 'colour', '颜色'],
  ['an English synonym', 'bye', '再见'],
  ['a subject before the predicate', "I'm hungry", '饿'],
  ['an uncontracted phrase', 'you are welcome', '不客气'],
  ['an everyday phrase', 'How are you?', '你好吗'],
  ['an uncontracted question word', 'what is your name', '你叫什么名字'],
  ['a plural-only noun', 'shorts', '短裤'],
  ['a meaning of our gloss', 'bill', '账单'],
  ['the older spelling of 什', '為甚麼', '为什么'],
  ['uppercase', 'NI HAO', '你好'],
  ['full-width forms', 'ｎｉ３ｈａｏ３', '你好'],
  ['a curly apostrophe', 'xi’an', '西安'],
  ['U+2006 from the iOS keyboard', 'ni\u2006hao', '你好'],
  ['a decomposed tone mark', 'ma\u0300i', '卖'],
  ['a breve for the third tone', 'măi', '买'],
  ['a compatibility ideograph', '\uf9fe', '茶'],
  ['a Kangxi radical', '\u2f24', '大'],
  ['zero-width characters', '\u200b你好\ufeff', '你好'],
  ['surrounding punctuation', '“火锅”！', '火锅'],
  ['an emoji', 'panda 🐼', '熊猫'],
];

for (const [description, query, expected] of FIRST_RESULTS) {
  test(`${description}: ${JSON.stringify(query)} returns ${expected} first`, async () => {
    const [first] = await searchHeadwords(query);
    assert.equal(first, expected);
  });
}

const ORDERINGS = [
  ['an exact match precedes a prefix match', '火', '火', '火锅'],
  ['a prefix match precedes an inner match', '面', '面条', '里面'],
  ['a typed tone does not exclude other tones', 'mai4', '卖', '买'],
  ['a typed break does not exclude other splits', "xi'an", '西安', '先'],
  ['a finished word precedes its completions', 'fact', '事实上', '工厂'],
  ['a plural-only noun is no sense of its singular', 'glass', '玻璃', '眼镜'],
  ['a main sense precedes a side sense', 'language', '语言', '话'],
];

for (const [description, query, earlier, later] of ORDERINGS) {
  test(description, async () => {
    const headwords = [...new Set(await searchHeadwords(query))];
    const pair = headwords.filter(word => word === earlier || word === later);
    assert.deepEqual(pair, [earlier, later]);
  });
}

const AMBIGUOUS_QUERIES = [
  ['he', ['他', '和']],
  ['you', ['你', '有']],
  ['long', ['长', '龙']],
  ['song', ['歌', '送']],
];

for (const [query, expectedWords] of AMBIGUOUS_QUERIES) {
  test(`"${query}" has the best match of each language in the first five`, async () => {
    const firstFive = (await searchHeadwords(query)).slice(0, 5);
    const missingWords = expectedWords.filter(
      word => !firstFive.includes(word),
    );
    assert.deepEqual(missingWords, []);
  });
}

const EXCLUSIONS = [
  ['% is no wildcard', 'n%hao', '你好'],
  ['_ is no wildcard', 'n_hao', '你好'],
  ['English does not match inside a word', 'anda', '熊猫'],
  ['pinyin does not match inside a syllable', 'ihao', '你好'],
  ['hanzi among pinyin does not match a homophone', '泥hao', '你好'],
  ['"news" is not the plural of "new"', 'news', '新'],
  ['"seed" is not the past tense of "see"', 'seed', '看'],
  ['"beer" is not a comparative of "be"', 'beer', '是'],
  ['"corner" is not a comparative of "corn"', 'corner', '玉米'],
  ['"butter" is not a comparative of "but"', 'butter', '但是'],
  ['spaced pinyin is not joined into an English word', 'ni ne', '九'],
  ['"cared" is not a form of "car"', 'cared', '汽车'],
];

for (const [description, query, excluded] of EXCLUSIONS) {
  test(description, async () => {
    const [existingWords] = await dictionary.match([excluded]);
    assert.notEqual(existingWords.length, 0);
    assert.ok(!(await searchHeadwords(query)).includes(excluded));
  });
}

for (const query of [
  '',
  '   ',
  '🐼',
  '_',
  "'",
  '"',
  '\u0001',
  "'; DROP TABLE entries; --",
]) {
  test(`${JSON.stringify(query)} has no results`, async () => {
    assert.deepEqual(await searchHeadwords(query), []);
  });
}
