import assert from 'node:assert/strict';
import {before, test} from 'node:test';
import Database from 'better-sqlite3';
import fc from 'fast-check';
import {openDictionary} from '../../core/dictionary/index.js';
import {connectSync} from '../../core/sql/index.js';
import {
  decodeWordList,
  exportWordList,
  parseWordList,
  previewImport,
  wordsToImport,
} from '../../core/word-lists/index.js';
import {buildTestPack} from '../support/pack.js';

let dictionary;
before(async () => {
  const {file} = await buildTestPack();
  dictionary = openDictionary(
    connectSync(new Database(file, {readonly: true})),
  );
});

const importOf = async (text, {starredIds = [], ...options} = {}) => {
  const preview = await previewImport(text, {dictionary, starredIds});
  const words = await wordsToImport(preview, {
    dictionary,
    starredIds,
    ...options,
  });
  return {...preview, words, pinyin: words.map(word => word.pinyin).join(' ')};
};

const CSV =
  '火锅,huǒguō,hotpot\n行,háng,"row, line; profession"\n朋友,péngyou,friend\n';

const SAME_LIST = {
  CSV,
  'a byte-order mark and Windows line ends': `\ufeff${CSV.replaceAll('\n', '\r\n')}`,
  'semicolons and empty rows':
    '\n火锅;huoguo;hotpot\n;;\n \n行;hang2;row, line, trade\n朋友;;friend',
  'a title and a header': `Week 3,,\n\nHanzi,Pinyin,English\n${CSV}`,
  'a Chinese title and header': `学习\n汉字,拼音,英文\n${CSV}`,
  'a Chinese title over one column': '第三课生词\n火锅\n行 háng\n朋友',
  'a title alone': `HSK 1 学习\n${CSV}`,
  'words in a later column':
    '1,学习,hotpot,火锅,\n2,学习,row,行,háng\n3,学习,friend,朋友,',
  'traditional, with odd spaces': '\u3000火鍋\u200b\n行\u00a0ha\u0301ng\n朋友 ',
  'notes typed by hand':
    'My words\n1. 火锅 (huǒguō) hotpot\n2. 行 háng - row\n- friend: 朋友',
  'full-width commas':
    '火锅，huǒguō，hotpot\n行，háng，row\n朋友，péngyou，friend',
  'a Markdown code fence': `\`\`\`csv\n${CSV}\`\`\``,
  'a Markdown table':
    '| Hanzi | Pinyin |\n|---|---|\n| 火锅 | huǒguō |\n| **行** | háng |\n| 朋友 | |',
  'a numbered list whose later rows contain commas':
    '1. **火锅** (huǒguō) - hotpot\n2. 行 (háng): row, line\n3. 朋友: friend, pal',
  'full-width or circled list numbers': '１．火锅\n②行 háng\n3、朋友',
  'both scripts separated by a space':
    '火鍋 火锅 [huo3 guo1] hotpot\n行 行 [hang2] row\n朋友 朋友 péngyou',
  'an example after the meaning':
    '火锅 huǒguō hotpot 我们吃火锅。\n行 háng row 第一行\n朋友 péngyou CL:个',
  'a meaning that selects the reading': '火锅\thotpot\n行\trow\n朋友\tfriend',
  Pleco:
    '//Food/吃\n火锅[火鍋]\thuo3guo1\t"fire pot\ueab1吃火锅\n// More\n行[行]\thang2\trow"\n朋友[--]\tpeng2you5',
  Anki: [
    '#separator:tab\n#html:true\n#guid column:1\n#deck column:2\n#tags column:5',
    '"#a1"\t学习\t<b>火</b>锅&nbsp;[sound:火.mp3]\t"hot\npot"\t吃',
    'b2\t中文\t<ruby>行<rt>háng</rt></ruby>\trow\t走',
    'c3\t汉语\t"<div class=""zh"">{{c1::&#26379;友::hint}}</div>"\tfriend\t人',
  ].join('\n'),
};

for (const [name, text] of Object.entries(SAME_LIST)) {
  test(`reads ${name}`, async () => {
    const {pinyin, ambiguous, notFound} = await importOf(text);
    assert.deepEqual(
      [pinyin, ambiguous, notFound],
      ['huǒguō háng péngyou', [], []],
    );
  });
}

for (const text of [
  '火锅,火鍋\n朋友、T恤',
  '火锅, 朋友, T恤',
  '火锅，朋友，T恤',
  '火锅；朋友；T恤',
  '火锅 朋友 T恤',
  '火锅, hotpot\n朋友, T恤',
]) {
  test(`reads every word of ${JSON.stringify(text)}`, async () => {
    const {words} = await importOf(text);
    const headwords = words.map(word => word.simplified);
    assert.deepEqual(headwords, ['火锅', '朋友', 'T恤']);
  });
}

for (const text of ['你好，朋友！', '我 喜欢 火锅\tI like hotpot']) {
  test(`keeps the sentence in ${JSON.stringify(text)} as one phrase`, async () => {
    const {words} = await importOf(text, {withPhrases: true});
    assert.equal(words.length, 1);
  });
}

test('reads a Pleco headword that contains no hanzi', async () => {
  const {words} = await importOf(
    'yyds[yyds]\tYYDS\tthe best; initials of 永远的神',
  );
  assert.equal(words[0].simplified, 'yyds');
});

test('a repeated unknown phrase is counted once', async () => {
  const {notFound} = await importOf('锅锅火\n锅锅火');
  assert.equal(notFound.length, 1);
});

test('a word that names a column is still a word in its own row', () => {
  const {items} = parseWordList('汉字,hanzi,character\n意思,yisi,meaning');
  assert.deepEqual(
    items.map(item => item.headword),
    ['汉字', '意思'],
  );
});

test('the preview accounts for every row by its line', async () => {
  const preview = await importOf('Dinner\n火锅\n\n行\n锅锅火\n火鍋\nqqqq');
  const groups = ['skipped', 'matched', 'ambiguous', 'already', 'notFound'];
  assert.deepEqual(
    groups.map(group => preview[group].map(row => row.line)),
    [[1], [2], [4], [6], [5, 7]],
  );
  assert.equal(preview.pinyin, 'huǒguō xíng');
});

test('no row with anything in it goes unreported', () => {
  const pieces = [
    '火锅',
    '汉字',
    'pinyin',
    'x',
    ',',
    ';',
    '\t',
    ' ',
    '#',
    '(',
    '、',
    '/',
  ];
  const line = fc.array(fc.constantFrom(...pieces)).map(all => all.join(''));
  fc.assert(
    fc.property(fc.array(line), lines => {
      const {items, skipped} = parseWordList(lines.join('\n'));
      const reported = new Set([...items, ...skipped].map(row => row.line));
      lines.forEach((text, at) =>
        assert.ok(!/\p{L}/u.test(text) || reported.has(at + 1)),
      );
    }),
    {seed: 8, numRuns: 1000},
  );
});

test('importing twice adds nothing, whichever reading was picked', async () => {
  const text =
    '火锅\n行\n我们去吃火鍋吧。\twǒmen qù chī huǒguō ba\tLet us have hotpot.';
  const first = await importOf(text);
  const [row] = first.ambiguous;
  const words = await wordsToImport(first, {
    dictionary,
    starredIds: [],
    choices: new Map([[row, row.words.find(word => word.pinyin === 'háng')]]),
    withPhrases: true,
  });
  assert.deepEqual(
    [words[1].pinyin, words[2].simplified, words[2].gloss],
    ['háng', '我们去吃火锅吧。', 'Let us have hotpot.'],
  );
  const starredIds = words.map(word => word.id);
  assert.deepEqual(
    (await importOf(text, {starredIds, withPhrases: true})).words,
    [],
  );
});

test('both exports come back as the same words', async () => {
  const list = `${CSV}行,xíng\n我喜欢吃火锅。,,"I like ""hotpot""."`;
  const {words} = await importOf(list, {withPhrases: true});
  for (const format of ['anki', 'pleco']) {
    const text = exportWordList(words, {format, script: 'traditional'});
    assert.deepEqual((await importOf(text, {withPhrases: true})).words, words);
  }
});

test('what cannot be imported is refused with the reason', async () => {
  const read = bytes => parseWordList(decodeWordList(Uint8Array.from(bytes)));
  assert.throws(() => read([0xbb, 0xf0, 0xb9, 0xf8]), /CSV UTF-8/);
  assert.throws(() => read(Buffer.from('你好\n', 'utf16le')), /CSV UTF-8/);
  assert.throws(() => parseWordList('火\n'.repeat(50_001)), /over 50,000 rows/);
  assert.throws(() => parseWordList('火'.repeat(3_500_000)), /over 10 MB/);
  await assert.rejects(importOf('\n,,\n'), /no words/);
  assert.equal(parseWordList('火\n\n'.repeat(50_000)).items.length, 50_000);
});

for (const separator of [',', ' ']) {
  test(`rejects 50,001 words on one line separated by "${separator}"`, async () => {
    const text = Array(50_001).fill('火').join(separator);
    await assert.rejects(importOf(text), /over 50,000/);
  });
}
