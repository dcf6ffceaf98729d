import {readFileSync} from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';
import {toSimplified} from '../entries/scripts.js';
import {readTabbed} from './lines.js';

const lettersOf = text => text.replace(/[^\p{L}\p{N}]/gu, '');

// Many sentences were converted from traditional characters one by one.
const MAINLAND_SPELLINGS = [
  [/甚么/g, '什么'],
  [/计画/g, '计划'],
  [/想像/g, '想象'],
  [/部份/g, '部分'],
  [/义大利/g, '意大利'],
  [/(?<![显名原巨专卓土编所昭])著(?![名作称述者])/g, '着'],
];

const applyMainlandSpellings = text =>
  MAINLAND_SPELLINGS.reduce(
    (result, [pattern, spelling]) => result.replace(pattern, spelling),
    text,
  );

/** The translated file has no sentence numbers, so they come from the raw one. */
export const readTatoeba = directory => {
  const data = path.join(directory, 'tatoeba-2025/data');
  const numbers = new Map(
    readTabbed(path.join(data, 'raw/sentences/tatoeba_cmn_sentences.tsv')).map(
      ([number, , text]) => [lettersOf(toSimplified(text)), Number(number)],
    ),
  );
  const csv = readFileSync(
    path.join(data, 'cleaned/sentences_tatoeba.csv'),
    'utf8',
  );
  return Papa.parse(csv, {header: true, skipEmptyLines: true}).data.map(
    ({sentence, translation}) => {
      const simplified = toSimplified(sentence);
      return {
        simplified: applyMainlandSpellings(simplified),
        en: translation,
        source: 'tatoeba',
        sourceId: numbers.get(lettersOf(simplified)),
      };
    },
  );
};
