import assert from 'node:assert/strict';
import {test} from 'node:test';
import {openTestDictionary} from '../../support/dictionary.js';

const dictionary = await openTestDictionary();

const listSuggestions = async query => {
  const {suggestions} = await dictionary.search(query);
  return suggestions.map(word => word.simplified);
};

const SUGGESTIONS = [
  ['transposed pinyin', 'nihoa', ['你好']],
  ['pinyin with a missing letter', 'zhonguo', ['中国']],
  ['misspelled English', 'chopstiks', ['筷子']],
  ['trailing junk', 'xiongmaoqq', ['熊猫']],
  ['a typo that is valid pinyin', 'xiongmai', ['熊猫']],
  ['an unlisted English phrase', 'a panda with chopsticks', ['熊猫', '筷子']],
];

for (const [description, query, expected] of SUGGESTIONS) {
  test(`${description}: "${query}" suggests ${expected.join(' ')} first`, async () => {
    const suggestions = await listSuggestions(query);
    assert.deepEqual(suggestions.slice(0, expected.length), expected);
  });
}

test('a query with results has no suggestions', async () => {
  assert.deepEqual(await listSuggestions('nihao'), []);
});

test('a query near no word has no suggestions', async () => {
  assert.deepEqual(await listSuggestions('qqqxxxzzz'), []);
});

test('a sensitive entry is never suggested', async () => {
  const {results} = await dictionary.search('tamade');
  assert.equal(results[0].sensitive, true);
  assert.ok(
    !(await listSuggestions('tamadde')).includes(results[0].simplified),
  );
});

test('hanzi with one wrong homophone lists the intended word', async () => {
  const {results} = await dictionary.search('熊毛');
  assert.ok(results.some(word => word.simplified === '熊猫'));
});

test('an English phrase found only inside a sense also lists its words', async () => {
  const {results} = await dictionary.search('draw snake');
  assert.deepEqual(
    results.map(word => word.simplified),
    ['画蛇添足', '画', '蛇'],
  );
});
