import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {entryId} from './ids.js';
import {decodeSenses, encodeSenses} from './senses.js';

const HELLO = {traditional: '你好', simplified: '你好', reading: 'ni3 hao3'};
const text = fc.string({unit: 'grapheme'});

test('the id of 你好 is the value that stored stars and cards hold', () => {
  assert.equal(entryId(HELLO), 3030517130097674);
});

for (const field of Object.keys(HELLO)) {
  test(`the id depends on ${field}`, () => {
    assert.notEqual(entryId({...HELLO, [field]: '您'}), entryId(HELLO));
  });
}

test('every id is a positive safe integer', () => {
  const headwords = fc.record({
    traditional: text,
    simplified: text,
    reading: text,
  });
  fc.assert(
    fc.property(headwords, headword => {
      const id = entryId(headword);
      assert.ok(Number.isSafeInteger(id) && id > 0);
    }),
    {seed: 1},
  );
});

test('decodeSenses inverts encodeSenses', () => {
  const options = {noNullPrototype: true};
  const link = fc.record(
    {entryId: fc.nat(), simplified: text, traditional: text, pinyin: text},
    options,
  );
  const meaning = fc.constantFrom('tea', 'water');
  const sense = fc.record(
    {
      text: meaning,
      traditionalText: meaning,
      labels: fc.array(text, {maxLength: 1}),
      sensitive: fc.boolean(),
      links: fc.array(link, {maxLength: 1}),
    },
    options,
  );
  fc.assert(
    fc.property(
      fc.array(sense, {minLength: 1, maxLength: 2}),
      meaning,
      (senses, gloss) => {
        const row = {gloss, senses: encodeSenses({senses, gloss})};
        assert.deepEqual(decodeSenses(row), senses);
      },
    ),
    {seed: 1, numRuns: 500},
  );
});
