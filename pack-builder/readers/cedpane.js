import path from 'node:path';
import {formatReading, isCapitalized} from '../../core/pinyin/index.js';
import {parseCedictLine} from './cedict.js';
import {readLines, readTabbed} from './lines.js';

const wordsOf = text => text.toLowerCase().match(/[\p{L}\d]+/gu) ?? [];

/** CedPane indexes "gold lamp" under "lamp, gold" too. */
export const withoutInvertedTwins = definitions =>
  definitions.filter((text, index) => {
    const earlier = new Set(definitions.slice(0, index).flatMap(wordsOf));
    return !(
      text.includes(',') && wordsOf(text).every(word => earlier.has(word))
    );
  });

const TAG = /^<(.*)>$/;
const EDITORIAL_NOTE = / \[\p{sc=Han}+\]| \(pinyin uncertain\)/u;
const LABEL_OF_TAG = {
  'comp.': 'computing',
  'mus.': 'music',
  'Budd.': 'Buddhism',
  'phy.': 'physics',
  'math.': 'mathematics',
  'chem.': 'chemistry',
  'med.': 'medicine',
  'coll.': 'colloquial',
  'derog.': 'derogatory',
  TW: 'Taiwan',
  HK: 'Hong Kong',
  PRC: 'mainland',
  law: 'law',
  loan: 'loanword',
  netspeak: 'Internet slang',
  slang: 'slang',
  vulgar: 'vulgar',
};

/** Converts tags such as `<comp.>`, which apply to all of `definitions`, to labels. */
export const cleanDefinitions = definitions => {
  const labels = definitions
    .flatMap(text => TAG.exec(text)?.[1].split(/[|,? ]+/) ?? [])
    .flatMap(tag => LABEL_OF_TAG[tag] ?? []);
  const prefix = labels.length > 0 ? `(${labels.join(', ')}) ` : '';
  return withoutInvertedTwins(definitions.filter(text => !TAG.test(text))).map(
    text =>
      prefix +
      text
        .replace(EDITORIAL_NOTE, '')
        .replaceAll('|', '/')
        .replaceAll('( = ', '('),
  );
};

const isMandarin = ({definitions}) =>
  !definitions.some(text => /<.*(Cant|Wu|topo|typo)|\(Cantonese/.test(text));

export const readCedpane = directory =>
  readLines(
    path.join(directory, 'cedpane/other-formats/CedPane-ChinaScribe.txt'),
  )
    .map(parseCedictLine)
    .filter(record => record && isMandarin(record))
    .map(record => ({
      ...record,
      // An underscore stands between words.
      reading: record.reading.replace(/[_-]/g, ' '),
      pinyin: record.reading.split(/[_-]/).map(formatReading).join(' '),
      definitions: cleanDefinitions(record.definitions),
      isName: isCapitalized(record.reading),
      source: 'cedpane',
    }));

/** This file lists each word in both scripts, on separate lines. */
export const readCedpaneDefinitions = directory =>
  readTabbed(path.join(directory, 'cedpane/PD-English-Definitions.tsv')).map(
    ([word, , english]) => ({
      simplified: word,
      definitions: [english.replaceAll('/', '; ')],
      isName: isCapitalized(english),
      source: 'cedpane',
    }),
  );
