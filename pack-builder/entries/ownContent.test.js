import assert from 'node:assert/strict';
import {test} from 'node:test';
import {compileDictionary} from '../../test/support/builderInputs.js';

const compileSlang = ({definitions, sensitive = 'no', frequency = 0}) =>
  compileDictionary({
    cedict: definitions ? [`躺平 躺平 [tang3 ping2] /${definitions}/`] : [],
    frequencies: {躺平: frequency},
    content: {
      slang: [
        `躺平|躺平|tang3 ping2|internet|${sensitive}|work|to opt out|躺平！|Opt out!`,
      ],
    },
  }).findEntry('躺平');

test('slang that no source has becomes an entry', () => {
  const {source, register, gloss} = compileSlang({});
  assert.deepEqual(
    {source, register, gloss},
    {source: 'cidou', register: 'internet', gloss: 'to opt out'},
  );
});

test('slang marked sensitive makes a sensitive entry', () => {
  assert.equal(compileSlang({sensitive: 'yes'}).sensitive, true);
});

test('slang is the first sense of a neologism', () => {
  const {senses} = compileSlang({
    definitions: 'to lie flat/(neologism) to give up',
  });
  assert.equal(senses[0].text, 'to opt out');
});

test('slang follows the literal gloss of an uncommon word', () => {
  assert.equal(
    compileSlang({definitions: 'to lie flat'}).gloss,
    'to lie flat; (slang) to opt out',
  );
});

test('slang stays out of the gloss of an everyday word', () => {
  assert.equal(
    compileSlang({definitions: 'to lie flat', frequency: 500}).gloss,
    'to lie flat',
  );
});

test('a sensitive slang side sense stays out of the gloss', () => {
  assert.equal(
    compileSlang({definitions: 'to lie flat', sensitive: 'yes'}).gloss,
    'to lie flat',
  );
});

test('glosses.tsv replaces the gloss of its reading only', () => {
  const {entries} = compileDictionary({
    cedict: ['會 会 [hui4] /to assemble/', '會 会 [kuai4] /accounting/'],
    content: {glosses: ['会|hui4|can; will']},
  });
  assert.deepEqual(
    entries.map(entry => entry.gloss),
    ['can; will', 'accounting'],
  );
});

test('a sign keeps its wording in the glossary field', () => {
  const {entries} = compileDictionary({
    cedict: [],
    content: {signs: ['吸烟区|吸煙區|xi1 yan1 qu1|Smoking area']},
  });
  assert.equal(entries[0].glossary, 'Smoking area');
});

test('warnings.tsv overrides the flag that a label sets', () => {
  const {entries} = compileDictionary({
    cedict: ['行徑 行径 [xing2 jing4] /(derog.) conduct/'],
    content: {warnings: ['行径|xing2 jing4|no']},
  });
  assert.equal(entries[0].sensitive, false);
});
