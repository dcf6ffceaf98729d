import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {MAX_RESULTS} from '../../../core/search/index.js';
import {
  MAX_QUERY_LENGTH,
  QueryTooLongError,
} from '../../../core/validation/search.js';
import {openTestDictionary} from '../../support/dictionary.js';

const dictionary = await openTestDictionary();

const anyWord = fc.constantFrom(
  ...(await dictionary.studyWords({limit: 3000})),
);
const queryCharacter = fc.constantFrom(
  ...'aeinghrsuvüǎ135 \':%_"\\你好的學儿。🐼\u0301\u0001\0',
  '\ud83d',
);
const anyQuery = fc.oneof(
  fc.string({unit: 'binary'}),
  fc.string({unit: 'grapheme'}),
  fc.string({unit: queryCharacter, maxLength: 8}),
);

const assertProperty = (arbitrary, predicate) =>
  fc.assert(fc.asyncProperty(arbitrary, predicate), {seed: 1, numRuns: 400});

const searchIds = async query => {
  const {results} = await dictionary.search(query);
  return results.map(word => word.id);
};

const toFullWidth = text =>
  text.replace(/[!-~]/g, character =>
    String.fromCharCode(character.charCodeAt(0) + 0xfee0),
  );

test('any Unicode query resolves to at most MAX_RESULTS results', () =>
  assertProperty(anyQuery, async query => {
    assert.ok((await searchIds(query)).length <= MAX_RESULTS);
  }));

test('results contain no duplicates', () =>
  assertProperty(anyQuery, async query => {
    const ids = await searchIds(query);
    assert.equal(new Set(ids).size, ids.length);
  }));

test('a one-letter query returns exactly MAX_RESULTS results', async () => {
  assert.equal((await searchIds('s')).length, MAX_RESULTS);
});

for (const field of ['simplified', 'traditional', 'pinyin', 'reading']) {
  test(`every word is found by its ${field} field`, () =>
    assertProperty(anyWord, async word => {
      assert.ok((await searchIds(word[field])).includes(word.id));
    }));
}

const EQUIVALENT_FORMS = {
  uppercase: text => text.toUpperCase(),
  decomposed: text => text.normalize('NFD'),
  'full-width': toFullWidth,
  padded: text => `\u3000${text}\u2006🐼`,
};

for (const [name, convert] of Object.entries(EQUIVALENT_FORMS)) {
  test(`${name} pinyin returns the same results as clean pinyin`, () =>
    assertProperty(anyWord, async ({pinyin}) => {
      assert.deepEqual(
        await searchIds(convert(pinyin)),
        await searchIds(pinyin),
      );
    }));
}

test('the tokens of a text join back to that text', () =>
  assertProperty(
    fc.array(
      fc.oneof(
        anyWord.map(word => word.traditional),
        queryCharacter,
      ),
    ),
    async pieces => {
      const text = pieces.join('');
      const [{tokens}] = await dictionary.annotate([text]);
      assert.equal(tokens.map(token => token.text).join(''), text);
    },
  ));

test('a query of MAX_QUERY_LENGTH characters is split into words', async () => {
  const {sentence} = await dictionary.search(
    '熊猫'.repeat(MAX_QUERY_LENGTH / 2),
  );
  assert.equal(sentence.tokens.length, MAX_QUERY_LENGTH / 2);
});

test('a query longer than MAX_QUERY_LENGTH is rejected', async () => {
  await assert.rejects(
    dictionary.search('猫'.repeat(MAX_QUERY_LENGTH + 1)),
    QueryTooLongError,
  );
});
