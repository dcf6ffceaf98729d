import assert from 'node:assert/strict';
import {test} from 'node:test';
import {compileDictionary} from '../../test/support/builderInputs.js';
import {assertDistinctIds} from './index.js';

const CEDICT = [
  '銀行 银行 [yin2 hang2] /bank/',
  '行人 行人 [xing2 ren2] /pedestrian/',
  '卡 卡 [ka3] /card/',
  '美麗 美丽 [mei3 li4] /beautiful/',
  '的 的 [de5] /of/',
  '唔 唔 [wu2] /oh/',
];

const compileWithSupplement = (record, cedict = CEDICT) =>
  compileDictionary({
    cedict,
    supplements: [
      {definitions: ['supplement'], source: 'wiktionary', ...record},
    ],
  });

test('a supplement does not replace a CC-CEDICT headword', () => {
  const {entries} = compileWithSupplement({traditional: '銀行'});
  assert.ok(entries.every(entry => entry.source === 'cedict'));
});

test('a traditional supplement gets a simplified spelling', () => {
  const {findEntry} = compileWithSupplement({traditional: '銀行卡'});
  assert.equal(findEntry('银行卡').traditional, '銀行卡');
});

test('a Taiwanese spelling of a known word becomes its variant', () => {
  const {entries} = compileWithSupplement(
    {simplified: '甚么', traditional: '甚麼'},
    ['什麼 什么 [shen2 me5] /what/'],
  );
  assert.deepEqual(
    entries.map(entry => entry.variants),
    [['甚么', '甚麼']],
  );
});

test('a missing reading is composed from known words', () => {
  const {findEntry} = compileWithSupplement({traditional: '銀行卡'});
  assert.equal(findEntry('银行卡').reading, 'yin2 hang2 ka3');
});

test('a generated reading uses the phrase reading of 都', () => {
  const cedict = [
    '首都 首都 [shou3 du1] /capital/',
    '不怕 不怕 [bu4 pa4] /fearless/',
  ];
  const {findEntry} = compileWithSupplement({traditional: '死都不怕'}, cedict);
  assert.equal(findEntry('死都不怕').reading, 'si3 dou1 bu4 pa4');
});

for (const [traditional, description] of [
  ['美麗的', 'a known word with a particle'],
  ['唔行', 'a Cantonese spelling'],
  ['銀行ATM', 'a headword with Latin letters'],
]) {
  test(`skips a supplement that is ${description}`, () => {
    assert.equal(
      compileWithSupplement({traditional}).entries.length,
      CEDICT.length,
    );
  });
}

test('supplements do not change the ids of other entries', () => {
  const listIds = ({entries}) =>
    entries
      .filter(entry => entry.source === 'cedict')
      .map(entry => entry.id)
      .sort();
  assert.deepEqual(
    listIds(compileWithSupplement({traditional: '銀行卡'})),
    listIds(compileDictionary({cedict: CEDICT})),
  );
});

test('a generated reading does not affect the id', () => {
  const [first, second] = ['ka3', 'qia3'].map(reading =>
    compileWithSupplement({traditional: '銀行卡'}, [
      CEDICT[0],
      `卡 卡 [${reading}] /card/`,
    ]).findEntry('银行卡'),
  );
  assert.notEqual(first.reading, second.reading);
  assert.equal(first.id, second.id);
});

test('an id collision throws an error that names both entries', () => {
  const entries = [
    {id: 7, simplified: '买', reading: 'mai3'},
    {id: 7, simplified: '卖', reading: 'mai4'},
  ];
  assert.throws(
    () => assertDistinctIds(entries),
    /买 \[mai3\] and 卖 \[mai4\] both have the id 7/,
  );
});
