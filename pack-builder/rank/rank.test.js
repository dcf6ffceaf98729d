import assert from 'node:assert/strict';
import {test} from 'node:test';
import {compileDictionary} from '../../test/support/builderInputs.js';

const HUSBAND = [
  '老公 老公 [lao3 gong5] /eunuch/',
  '老公 老公 [lao3 gong1] /husband/',
];
const ALL = ['都 都 [Du1] /surname Du/', '都 都 [dou1] /all/'];

const listReadings = options =>
  compileDictionary(options).entries.map(entry => entry.reading);

test('ranks entries by descending frequency', () => {
  const readings = listReadings({
    cedict: ['賣 卖 [mai4] /to sell/', '買 买 [mai3] /to buy/'],
    frequencies: {买: 550, 卖: 500},
  });
  assert.deepEqual(readings, ['mai3', 'mai4']);
});

test('ranks a surname after the everyday reading', () => {
  assert.deepEqual(listReadings({cedict: ALL}), ['dou1', 'Du1']);
});

test('ranks an archaic reading after the everyday reading', () => {
  const cedict = ['女 女 [ru3] /(archaic) thou/', '女 女 [nu:3] /woman/'];
  assert.deepEqual(listReadings({cedict}), ['nu:3', 'ru3']);
});

test('readings.tsv selects the everyday reading', () => {
  const readings = listReadings({
    cedict: HUSBAND,
    content: {readings: ['老公|老公|lao3 gong1']},
  });
  assert.deepEqual(readings, ['lao3 gong1', 'lao3 gong5']);
});

test('assigns the HSK level to the everyday reading only', () => {
  const {entries} = compileDictionary({cedict: ALL, hskLevels: {都: 1}});
  assert.deepEqual(
    entries.map(entry => entry.hskLevel),
    [1, null],
  );
});

test('ranks a rare reading of a very frequent character after ordinary words', () => {
  const readings = listReadings({
    cedict: [
      '的 的 [de5] /of/',
      '的 的 [di4] /target/',
      '筷子 筷子 [kuai4 zi5] /chopsticks/',
    ],
    frequencies: {的: 780, 筷子: 380},
  });
  assert.deepEqual(readings, ['de5', 'kuai4 zi5', 'di4']);
});

test('ranks Internet slang without a frequency before an obscure word', () => {
  const readings = listReadings({
    cedict: [
      '天溝 天沟 [tian1 gou1] /gutter/',
      '舔狗 舔狗 [tian3 gou3] /(Internet slang) simp/',
    ],
    frequencies: {天沟: 150},
  });
  assert.deepEqual(readings, ['tian3 gou3', 'tian1 gou1']);
});

test('without wordfreq, ranks a word with our gloss before a jieba artefact', () => {
  const readings = listReadings({
    cedict: [
      '石首 石首 [Shi2 shou3] /Shishou/',
      '再見 再见 [zai4 jian4] /goodbye/',
    ],
    frequencies: {石首: 550, 再见: 300},
    content: {glosses: ['再见|zai4 jian4|bye']},
    hasWordfreq: false,
  });
  assert.deepEqual(readings, ['zai4 jian4', 'Shi2 shou3']);
});

test('ranks a last-resort entry last, whatever its frequency', () => {
  const {entries} = compileDictionary({
    cedict: ALL,
    supplements: [
      {
        simplified: '戈特',
        reading: 'Ge1 te4',
        definitions: ['Gott'],
        source: 'cedpane',
        lastResort: true,
      },
    ],
    frequencies: {戈特: 600},
  });
  assert.equal(entries.at(-1).simplified, '戈特');
});

test('drops a wordnet entry that is a sequence of common words', () => {
  const {findEntry} = compileDictionary({
    cedict: ['一 一 [yi1] /one/', '杯 杯 [bei1] /cup/'],
    supplements: [
      {simplified: '一杯', definitions: ['nip; shot'], source: 'cow'},
    ],
    frequencies: {一: 650, 杯: 500},
  });
  assert.equal(findEntry('一杯'), undefined);
});
