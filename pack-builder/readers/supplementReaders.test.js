import assert from 'node:assert/strict';
import {test} from 'node:test';
import {cleanDefinitions} from './cedpane.js';
import {parseArticle} from './wiktionary.js';

const WIKTIONARY_SENSES = [
  ['noun', 'fish &amp; <b>chips</b>.', ['fish & chips']],
  ['noun', 'cart (Classifier: 輛／辆)', ['cart']],
  ['noun', 'a kind of 車／车', ['a kind of 車|车']],
  ['verb', '(Cantonese) to look', []],
  ['verb', '(Mandarin, Wu) to look', ['(Mandarin, Wu) to look']],
  ['verb', '(obsolete) to look', []],
  ['verb', 'Alternative form of 看', []],
  ['name', 'a village in Hubei, China', []],
];

for (const [partOfSpeech, item, expected] of WIKTIONARY_SENSES) {
  test(`Wiktionary's "${item}" parses to ${JSON.stringify(expected)}`, () => {
    const senses = parseArticle(
      `<i>${partOfSpeech}</i><br><ol><li>${item}</li></ol>`,
    );
    assert.deepEqual(
      senses.map(sense => sense.text),
      expected,
    );
  });
}

const CEDPANE_DEFINITIONS = [
  [['gold lamp', 'lamp, gold'], ['gold lamp']],
  [['firewall', '<comp.>'], ['(computing) firewall']],
  [['wise ( = have wisdom)'], ['wise (have wisdom)']],
  [['Gulliver (pinyin uncertain)'], ['Gulliver']],
];

for (const [definitions, expected] of CEDPANE_DEFINITIONS) {
  test(`CedPane's "${definitions.join('/')}" is cleaned to "${expected}"`, () => {
    assert.deepEqual(cleanDefinitions(definitions), expected);
  });
}
