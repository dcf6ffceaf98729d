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

export const readCedpane = directory =>
  readLines(
    path.join(directory, 'cedpane/other-formats/CedPane-ChinaScribe.txt'),
  )
    .map(parseCedictLine)
    .filter(Boolean)
    .map(record => ({
      ...record,
      // An underscore stands between words.
      reading: record.reading.replace(/[_-]/g, ' '),
      pinyin: record.reading.split(/[_-]/).map(formatReading).join(' '),
      definitions: withoutInvertedTwins(record.definitions),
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
