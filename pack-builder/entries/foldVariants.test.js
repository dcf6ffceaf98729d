import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {
  compileDictionary,
  compileEntry,
} from '../../test/support/builderInputs.js';

/** Returns each entry's traditional spelling, followed by its variants. */
const listSpellings = cedict =>
  compileDictionary({cedict}).entries.map(entry => [
    entry.traditional,
    ...entry.variants.toSorted(),
  ]);

test('folds a variant into its main entry', () => {
  const cedict = [
    '箇 个 [ge4] /variant of 個|个[ge4]/',
    '個 个 [ge4] /individual/',
  ];
  assert.deepEqual(listSpellings(cedict), [['個', '箇']]);
});

test('folds a chain of variants in any source order', () => {
  const lines = [
    '鬥 斗 [dou4] /to fight/',
    '鬭 斗 [dou4] /variant of 鬥|斗[dou4]/',
    '鬦 斗 [dou4] /variant of 鬭|斗[dou4]/',
  ];
  fc.assert(
    fc.property(fc.shuffledSubarray(lines, {minLength: 3}), cedict => {
      assert.deepEqual(listSpellings(cedict), [['鬥', '鬦', '鬭']]);
    }),
    {seed: 1, numRuns: 12},
  );
});

test('folds identically defined spellings into the standard one', () => {
  const cedict = ['那裏 那里 [na4 li5] /there/', '那裡 那里 [na4 li5] /there/'];
  assert.deepEqual(listSpellings(cedict), [['那裡', '那裏']]);
});

test('keeps the meanings that only the variant has', () => {
  const {senses} = compileEntry(
    '杯 杯 [bei1] /cup/',
    '盃 杯 [bei1] /variant of 杯[bei1]/cup/trophy/',
  );
  assert.deepEqual(
    senses.map(sense => sense.text),
    ['cup', 'trophy'],
  );
});

test('keeps different words with one simplified spelling apart', () => {
  const cedict = ['面 面 [mian4] /face/', '麵 面 [mian4] /noodles/'];
  assert.deepEqual(listSpellings(cedict), [['面'], ['麵']]);
});

test('keeps two entries that are variants of each other', () => {
  const cedict = [
    '巖 岩 [yan2] /variant of 嵒|岩[yan2]/',
    '嵒 岩 [yan2] /variant of 巖|岩[yan2]/',
  ];
  assert.equal(listSpellings(cedict).length, 2);
});

test('a variant with another simplified spelling gets the gloss of its target', () => {
  const entry = compileEntry(
    '惟一 惟一 [wei2 yi1] /variant of 唯一[wei2 yi1]/',
    '唯一 唯一 [wei2 yi1] /only/',
  );
  assert.equal(entry.gloss, 'only');
});
