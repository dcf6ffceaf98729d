import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import Papa from 'papaparse';
import {exportWordList} from './index.js';

const WORD = {
  simplified: '火锅',
  traditional: '火鍋',
  pinyin: 'huǒguō',
  gloss: 'hot\t"pot"\n',
};

test('format=anki writes a quoted two-field note in the selected script', () => {
  const text = exportWordList([WORD], {format: 'anki', script: 'traditional'});
  assert.equal(
    text,
    '#separator:tab\n#html:false\n火鍋\t"huǒguō — hot ""pot"""\n',
  );
});

test('format=pleco writes three unquoted fields under a category', () => {
  const text = exportWordList([WORD], {format: 'pleco'});
  assert.equal(text, '//Cidou\n火锅[火鍋]\thuǒguō\thot "pot"\n');
});

test('no exported cell starts a formula under any delimiter', () => {
  const text = fc.string({unit: fc.constantFrom(...'=+-@＝",;\t\r\n a火')});
  const word = fc.record({
    simplified: text,
    traditional: text,
    pinyin: text,
    gloss: text,
  });
  fc.assert(
    fc.property(
      fc.array(word),
      fc.constantFrom('anki', 'pleco'),
      fc.constantFrom('\t', ',', ';'),
      (words, format, delimiter) => {
        const exported = exportWordList(words, {format, script: 'simplified'});
        for (const cell of Papa.parse(exported, {delimiter}).data.flat()) {
          assert.doesNotMatch(cell, /^[=+\-@＝]/);
        }
      },
    ),
    {seed: 3, numRuns: 1000},
  );
});
