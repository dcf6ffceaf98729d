import {readFileSync} from 'node:fs';
import path from 'node:path';
import {readCedict} from './cedict.js';
import {readCedpane, readCedpaneDefinitions} from './cedpane.js';
import {readContent} from './content.js';
import {readJiebaFrequencies, readWordfreq} from './frequencies.js';
import {readHskLevels, readHskSentences} from './hsk.js';
import {readTatoeba} from './tatoeba.js';
import {readWiktionary} from './wiktionary.js';
import {
  readChineseOpenWordnet,
  readSynsets,
  readWiktionaryWordnet,
} from './wordnets.js';

// These licences ask for their text to travel with every copy.
const NOTICES = {
  cow: 'omw/wns/cow/LICENSE',
  wordnet: 'omw/wns/eng/LICENSE',
  hsk: 'hsk-vocabulary/LICENSE',
  wordfreq: 'wordfreq/NOTICE.md',
};

/** What `npm ci` and this repository give. */
export const readNpmSources = () => ({
  cedict: readCedict(),
  content: readContent(),
  writtenFrequencies: readJiebaFrequencies(),
  spokenFrequencies: new Map(),
  hskLevels: new Map(),
  supplements: [],
  sentences: [],
  creditIds: ['cedict', 'cidou', 'jieba', 'opencc', 'pinyin-pro'],
  notices: {},
});

const lengthOf = record => [...record.simplified].length;

const isTechnicalNoun = record =>
  record.isNoun &&
  !record.isName &&
  lengthOf(record) <= 6 &&
  !/[的属科或与等]|尤指|一种|之一|用于/.test(record.simplified);

/** Words beyond CC-CEDICT, best source first: the first record of a spelling wins. */
const readSupplements = (directory, isAttested) => {
  const wiktionary = readWiktionary(directory);
  const cedpane = [
    ...readCedpane(directory),
    ...readCedpaneDefinitions(directory),
  ];
  const synsets = readSynsets();
  const isWord = record => lengthOf(record) > 1 && !record.isTaxon;
  const translations = readWiktionaryWordnet(directory, synsets).filter(isWord);
  const wordnet = readChineseOpenWordnet(directory, synsets).filter(isWord);

  const words = [
    ...wiktionary,
    ...cedpane,
    ...translations,
    ...wordnet.filter(isAttested),
  ];
  const lastResorts = [
    ...wiktionary.filter(record => record.isName),
    ...[...cedpane, ...translations, ...wordnet].filter(
      record => record.isName && isAttested(record),
    ),
    ...wordnet.filter(isTechnicalNoun),
  ];
  return [
    ...words.filter(record => !record.isName),
    ...lastResorts.map(record => ({...record, lastResort: true})),
  ];
};

/** The npm sources, and the pinned ones in the cache at `directory`. */
export const readAllSources = directory => {
  const npm = readNpmSources();
  const spokenFrequencies = readWordfreq(directory);
  const isAttested = ({simplified}) =>
    spokenFrequencies.has(simplified) || npm.writtenFrequencies.has(simplified);
  return {
    ...npm,
    spokenFrequencies,
    hskLevels: readHskLevels(directory),
    supplements: readSupplements(directory, isAttested),
    sentences: [...readHskSentences(directory), ...readTatoeba(directory)],
    creditIds: [
      ...npm.creditIds,
      ...['wiktionary', 'cedpane', 'cow', 'omw', 'wordnet'],
      ...['hsk', 'tatoeba', 'hsk-sentences', 'wordfreq'],
    ],
    notices: Object.fromEntries(
      Object.entries(NOTICES).map(([id, file]) => [
        id,
        readFileSync(path.join(directory, file), 'utf8'),
      ]),
    ),
  };
};
