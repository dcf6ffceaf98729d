import {readFileSync} from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';
import {applyMainlandSpellings, toSimplified} from '../entries/scripts.js';
import {readTabbed} from './lines.js';

const lettersOf = text => text.replace(/[^\p{L}\p{N}]/gu, '');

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
