import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {
  SYLLABLES,
  formatReading,
  isValidReading,
  numberedReading,
  plainPinyin,
  toneSpans,
} from './index.js';

for (const [reading, written, plain] of [
  ['Ou1 zhou1', 'Ōuzhōu', 'ouzhou'],
  ['Xi1 an1', "Xī'ān", 'xian'],
  ['nu:3', 'nǚ', 'nu'],
  ['lu:e4', 'lüè', 'lue'],
  ['yi1 xia4 r5', 'yīxiàr', 'yixiar'],
  ['ma1 ma5', 'māma', 'mama'],
  ['liu2 shui3', 'liúshuǐ', 'liushui'],
  ['guo3 rou4', 'guǒròu', 'guorou'],
  ['Mao2 Ze2 dong1', 'Máo Zédōng', 'maozedong'],
  ['A A zhi4', 'AA zhì', 'aazhi'],
  ['ka3 la1 O K', 'kǎlā OK', 'kalaok'],
  ['3 C', '3C', '3c'],
  ['bu4 pa4 man4 , jiu4 pa4 zhan4', 'bùpàmàn, jiùpàzhàn', 'bupamanjiupazhan'],
  ['ng2', 'ńg', 'ng'],
]) {
  test(`${reading} is written ${written}`, () => {
    assert.equal(formatReading(reading), written);
    assert.equal(plainPinyin(reading), plain);
    assert.equal(plainPinyin(written), plain);
  });
}

test('a reading is valid when every part is a syllable with a tone', () => {
  assert.ok(['nu:3 er2', 'Bei3 jing1', 'na3 r5'].every(isValidReading));
  assert.ok(!['', 'ni', 'ni6', 'xx5', 'T xu4', 'fi1'].some(isValidReading));
});

test('tone spans follow the spelling rules', () => {
  const spansOf = pinyin =>
    toneSpans(pinyin)
      .map(({text, tone}) => text + (tone ?? ''))
      .join('|');
  assert.equal(spansOf('fǎngǎn'), 'fǎn3|gǎn3');
  assert.equal(spansOf("fāng'àn"), "fāng1|'|àn4");
  assert.equal(spansOf('yīxiàr, péngyou'), 'yī1|xià4|r5|, |péng2|you5');
  assert.equal(spansOf('AA zhì'), 'AA| |zhì4');
  assert.equal(spansOf('Tom'), 'Tom');
});

test('what is not pinyin has no numbered reading', () => {
  assert.deepEqual(['', 'Tom lái', '3 ge'].map(numberedReading), [
    null,
    null,
    null,
  ]);
});

test('any reading survives being written and read back', () => {
  const syllable = fc
    .tuple(fc.constantFrom(...SYLLABLES), fc.integer({min: 1, max: 5}))
    .map(([letters, tone]) => letters.replace('v', 'u:') + tone);
  fc.assert(
    fc.property(fc.array(syllable, {minLength: 1, maxLength: 5}), parts => {
      const reading = parts.join(' ');
      assert.equal(numberedReading(formatReading(reading)), reading);
    }),
    {seed: 1, numRuns: 1000},
  );
});

test('the spans of any text join back to it', () => {
  fc.assert(
    fc.property(fc.string({unit: 'binary'}), text => {
      assert.equal(
        toneSpans(text)
          .map(span => span.text)
          .join(''),
        text,
      );
    }),
    {seed: 1},
  );
});
