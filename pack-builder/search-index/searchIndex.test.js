import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {
  KEY,
  MAX_RESULTS,
  decodePostings,
} from '../../core/search/indexFormat.js';
import {buildEnglishLists} from './englishKeys.js';
import {
  addCompletionRows,
  appendToList,
  encodePostingList,
  packPosting,
  toSortedRows,
} from './postingLists.js';

const listRanks = postings =>
  decodePostings(encodePostingList(postings)).map(({rank}) => rank);

/** `definitions` maps each headword, most frequent first, to its senses separated by "/". */
const createEntries = definitions =>
  Object.entries(definitions).map(([simplified, text], index) => ({
    simplified,
    traditional: simplified,
    frequencyRank: index + 1,
    frequency: 400,
    kind: 'word',
    everyday: true,
    source: 'cedict',
    gloss: text.split('/')[0],
    senses: text.split('/').map(sense => ({text: sense, labels: []})),
  }));

/** Returns the headwords indexed under `key`, best first. `examples` are `[headword, English]`. */
const findHeadwords = (
  key,
  definitions,
  {examples = [], supplements = []} = {},
) => {
  const entries = createEntries(definitions);
  const sentences = examples.map(([headword, en]) => ({
    en,
    tokens: [{entry: entries.find(entry => entry.simplified === headword)}],
  }));
  const {meanings} = buildEnglishLists({entries, sentences, supplements});
  return listRanks(meanings.get(key) ?? []).map(
    rank => entries[rank - 1].simplified,
  );
};

const repeatExample = (count, headword, en) =>
  Array(count).fill([headword, en]);

const INDEXED_PHRASES = [
  ["to brush one's teeth", KEY.meaning('brushteeth', true)],
  ['to listen to', KEY.meaning('listen', true)],
  ['to get on or into (a bus)', KEY.meaning('geton', true)],
  ['Japanese language', KEY.meaning('japanese')],
  ['older brother', KEY.meaning('brother')],
  ['to have a fever', KEY.meaning('fever')],
  ['big, large', KEY.meaning('large')],
  ['(cooked) rice', KEY.meaning('cookedrice')],
  ['United Kingdom (UK)', KEY.meaning('uk')],
  ['Paris, capital of France', KEY.meaning('paris')],
];

for (const [sense, key] of INDEXED_PHRASES) {
  test(`the sense "${sense}" is indexed under "${key}"`, () => {
    assert.deepEqual(findHeadwords(key, {词语: sense}), ['词语']);
  });
}

test('a phrasal verb is not indexed under its bare verb', () => {
  assert.deepEqual(
    findHeadwords(KEY.meaning('give', true), {放弃: 'to give up'}),
    [],
  );
});

test('a single letter is not indexed as a meaning', () => {
  assert.deepEqual(findHeadwords(KEY.meaning('s'), {的: "of; 's"}), []);
});

test('a romanized name is not indexed as a meaning', () => {
  assert.deepEqual(
    findHeadwords(KEY.meaning('shi'), {浉: 'Shi, a river in Henan'}),
    [],
  );
});

test('a first sense precedes a later sense', () => {
  const definitions = {话: 'speech/language', 言: 'language'};
  assert.deepEqual(findHeadwords(KEY.meaning('language'), definitions), [
    '言',
    '话',
  ]);
});

const DEMOTED_HEADWORDS = [
  ['a character that no sentence uses', '虺'],
  ['a headword without hanzi', '530'],
];

for (const [description, headword] of DEMOTED_HEADWORDS) {
  test(`${description} follows a less frequent word`, () => {
    const definitions = {[headword]: 'sick', 生病: 'ill; sick'};
    const [first] = findHeadwords(KEY.meaning('sick'), definitions);
    assert.equal(first, '生病');
  });
}

test('the word that translators choose precedes a more frequent word', () => {
  const definitions = {教师: 'teacher', 老师: 'teacher', 学生: 'student'};
  const examples = [
    ...repeatExample(5, '老师', 'A teacher.'),
    ...repeatExample(20, '学生', 'A student.'),
  ];
  assert.deepEqual(
    findHeadwords(KEY.meaning('teacher'), definitions, {examples}),
    ['老师', '教师'],
  );
});

test('an unlisted meaning is learned from translations', () => {
  const definitions = {
    回家: 'to return home',
    归国: 'to go home',
    学生: 'student',
  };
  const examples = [
    ...repeatExample(5, '回家', 'Go home.'),
    ...repeatExample(20, '学生', 'A student.'),
  ];
  assert.deepEqual(
    findHeadwords(KEY.meaning('gohome', true), definitions, {examples}),
    ['回家', '归国'],
  );
});

const createSupplement = definition => ({
  traditional: '眼镜',
  source: 'wiktionary',
  definitions: [definition],
});

test('a definition from another source is searchable', () => {
  const supplements = [createSupplement('glasses')];
  assert.deepEqual(
    findHeadwords(KEY.meaning('glasses'), {眼镜: 'spectacles'}, {supplements}),
    ['眼镜'],
  );
});

test('a labelled definition from another source is ignored', () => {
  const supplements = [createSupplement('(derogatory) nerd')];
  assert.deepEqual(
    findHeadwords(KEY.meaning('nerd'), {眼镜: 'spectacles'}, {supplements}),
    [],
  );
});

test('addCompletionRows stores the best completions of exactly the prefixes over MAX_RESULTS', () => {
  const anyKey = fc.string({
    unit: fc.constantFrom('a', 'b'),
    minLength: 1,
    maxLength: 4,
  });
  const anyKeys = fc.array(anyKey.map(KEY.pinyin), {
    minLength: 150,
    maxLength: 700,
    size: 'max',
  });
  const property = fc.property(
    anyKeys,
    fc.constantFrom('pa', 'pb', 'pab'),
    (keys, prefix) => {
      const lists = new Map();
      const completionRanks = [];
      keys.forEach((key, rank) => {
        appendToList(lists, key, packPosting(rank));
        if (key.startsWith(prefix) && key !== prefix) {
          completionRanks.push(rank);
        }
      });
      const rows = new Map(addCompletionRows(toSortedRows(lists)));

      const expected =
        completionRanks.length > MAX_RESULTS
          ? completionRanks.slice(0, MAX_RESULTS)
          : [];
      assert.deepEqual(
        listRanks(rows.get(KEY.completions(prefix)) ?? []),
        expected,
      );
    },
  );
  fc.assert(property, {seed: 1, numRuns: 60});
});
