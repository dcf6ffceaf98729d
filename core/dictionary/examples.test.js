import assert from 'node:assert/strict';
import {test} from 'node:test';
import {selectExampleParts, toExample} from './examples.js';

/** Returns the parts selected for `headword`; `words` are listed from most to least frequent. */
const selectParts = (headword, words, sensitiveWord) => {
  const entries = words.map((simplified, index) => ({
    simplified,
    frequencyRank: index + 1,
    frequency: 400,
    kind: 'word',
    sensitive: simplified === sensitiveWord,
  }));
  const findEntries = spelling =>
    entries.filter(entry => entry.simplified === spelling);
  return selectExampleParts({simplified: headword}, findEntries).map(
    entry => entry.simplified,
  );
};

test('the longest part comes first', () => {
  assert.deepEqual(selectParts('烤牛肉', ['牛肉', '烤']), ['牛肉', '烤']);
});

test('of equally long parts, the rarest comes first', () => {
  assert.deepEqual(selectParts('大虾', ['大', '虾']), ['虾', '大']);
});

test('at most three parts are selected', () => {
  assert.equal(selectParts('酸甜苦辣', ['酸', '甜', '苦', '辣']).length, 3);
});

test('a sensitive part is never selected', () => {
  assert.deepEqual(selectParts('大虾', ['大', '虾'], '虾'), ['大']);
});

test('an example keeps the sourceId that its credit needs', () => {
  const row = {
    id: 1,
    en: 'OK.',
    tokens: ['OK'],
    source: 'tatoeba',
    sourceId: 42,
  };
  assert.equal(toExample(row, new Map()).sourceId, 42);
});
