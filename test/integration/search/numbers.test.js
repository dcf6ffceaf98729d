import assert from 'node:assert/strict';
import {test} from 'node:test';
import {openTestDictionary} from '../../support/dictionary.js';

const dictionary = await openTestDictionary();

test('a number with an entry returns that entry first', async () => {
  const {results} = await dictionary.search('7');
  assert.equal(results[0].simplified, '七');
});

test('a number without an entry is read out as a sentence', async () => {
  const {sentence} = await dictionary.search('365');
  assert.equal(sentence.pinyin, 'sān bǎi liù shí wǔ');
});

test('digits that are a headword are not read out as a number', async () => {
  const {kind} = await dictionary.search('996');
  assert.equal(kind, 'words');
});
