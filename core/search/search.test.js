import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {cleanQuery, matchesWord} from './index.js';
import {
  MAX_COST,
  MAX_RANK,
  decodePostings,
  encodePosting,
} from './indexFormat.js';
import {MISMATCH_COST, readingCost} from './readingMatch.js';
import {parseTypedPinyin} from './typedPinyin.js';

const OPTIONS = {seed: 1, numRuns: 2000};

test('cleanQuery returns no control character, which index keys reserve', () => {
  const anyText = fc.oneof(
    fc.string({unit: 'binary'}),
    fc.string({unit: 'binary-ascii'}),
  );
  fc.assert(
    fc.property(anyText, text =>
      assert.doesNotMatch(cleanQuery(text), /\p{Cc}/u),
    ),
    OPTIONS,
  );
});

test('cleanQuery maps composed and decomposed letters to the same text', () => {
  const anyLetters = fc.string({
    unit: fc.constantFrom(...'āÁǎàēěīǐōǒūǖǘǚǜÜñç你 n'),
  });
  fc.assert(
    fc.property(anyLetters, text =>
      assert.equal(cleanQuery(text.normalize('NFD')), cleanQuery(text)),
    ),
    OPTIONS,
  );
});

test('decodePostings reverses encodePosting', () => {
  const anyPosting = fc
    .tuple(fc.nat(MAX_RANK), fc.nat(MAX_COST))
    .map(([rank, cost]) => ({rank, cost}));
  fc.assert(
    fc.property(fc.array(anyPosting), postings => {
      const encoded = postings.map(({rank, cost}) => encodePosting(rank, cost));
      assert.deepEqual(decodePostings(encoded.join('')), postings);
    }),
    OPTIONS,
  );
});

const SANDHI_CASES = [
  ['bu2dui4', '不对', 'bu4 dui4', true],
  ['bu2dui4', '部队', 'bu4 dui4', false],
  ['yi4sheng1', '一生', 'yi1 sheng1', true],
  ['yi4sheng1', '医生', 'yi1 sheng1', false],
  ['xiao2jie3', '小姐', 'xiao3 jie5', true],
  ['lao2shi1', '老师', 'lao3 shi1', false],
];

for (const [query, simplified, reading, expected] of SANDHI_CASES) {
  test(`${query} ${expected ? 'is' : 'is not'} a spoken form of ${simplified}`, () => {
    const word = {simplified, traditional: simplified, reading};
    assert.equal(
      readingCost(parseTypedPinyin(query), word) < MISMATCH_COST,
      expected,
    );
  });
}

const HOT_POT = {
  simplified: '火锅',
  traditional: '火鍋',
  pinyin: 'huǒguō',
  gloss: 'hot pot',
};

for (const query of [
  '',
  '锅',
  '火鍋',
  'HUO',
  'huo3guo1',
  'guō',
  '火guo',
  'pot',
  'hot pots',
]) {
  test(`matchesWord accepts "${query}" for 火锅`, () => {
    assert.equal(matchesWord(query, HOT_POT), true);
  });
}

for (const query of ['锅火', 'uog', 'ot', 'cold pot', '%', '水guo']) {
  test(`matchesWord rejects "${query}" for 火锅`, () => {
    assert.equal(matchesWord(query, HOT_POT), false);
  });
}
