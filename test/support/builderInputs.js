import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {compileEntries, linkExamples} from '../../pack-builder/compile.js';
import {parseCedictLine} from '../../pack-builder/readers/cedict.js';
import {readContent} from '../../pack-builder/readers/content.js';

export const CONTENT_HEADERS = {
  examples: 'word|pinyin|chinese|english',
  polyphones: 'word|pinyin|chinese|english',
  warnings: 'word|pinyin|sensitive',
  words: 'simplified|traditional|pinyin|english',
  glosses: 'word|pinyin|gloss',
  readings: 'word|traditional|pinyin',
  dishes: 'simplified|traditional|pinyin|english',
  phrases: 'words|traditional|pinyin|english',
  signs: 'simplified|traditional|pinyin|english',
  slang:
    'simplified|traditional|pinyin|register|sensitive|topic|meaning|chinese|english',
};

/** Runs `readContent` on `files`, a map from file name to text with `|` for a tab. */
export const readContentFiles = files => {
  const directory = mkdtempSync(path.join(tmpdir(), 'cidou-content-'));
  try {
    for (const [name, text] of Object.entries(files)) {
      writeFileSync(path.join(directory, name), text.replaceAll('|', '\t'));
    }
    return readContent(directory);
  } finally {
    rmSync(directory, {recursive: true});
  }
};

/** Parses `linesByKind`, such as `{glosses: ['会|hui4|can']}`. The first row is line 2. */
export const parseContent = linesByKind =>
  readContentFiles(
    Object.fromEntries(
      Object.entries(linesByKind).map(([kind, lines]) => [
        `${kind}.tsv`,
        [CONTENT_HEADERS[kind], ...lines].join('\n'),
      ]),
    ),
  );

/** Creates the builder's `sources` from CC-CEDICT lines and `[chinese, english]` sentences. */
export const createSources = ({
  cedict,
  content = {},
  frequencies = {},
  hasWordfreq = true,
  hskLevels = {},
  supplements = [],
  sentences = [],
}) => ({
  cedict: {
    date: '2026-01-01',
    records: cedict.map(line => ({...parseCedictLine(line), source: 'cedict'})),
  },
  content: parseContent(content),
  writtenFrequencies: new Map(Object.entries(frequencies)),
  spokenFrequencies: new Map(hasWordfreq ? Object.entries(frequencies) : []),
  hskLevels: new Map(Object.entries(hskLevels)),
  supplements,
  sentences: sentences.map(([simplified, en]) => ({
    simplified,
    en,
    source: 'tatoeba',
  })),
  creditIds: ['cedict'],
  notices: {},
});

/** Runs every stage before the SQLite output. Takes the options of `createSources`. */
export const compileDictionary = options => {
  const sources = createSources(options);
  const {entries, sentences} = linkExamples(compileEntries(sources), sources);
  const findEntry = (simplified, reading) =>
    entries.find(
      entry =>
        entry.simplified === simplified &&
        (!reading || entry.reading === reading),
    );
  const listExamples = (simplified, reading) =>
    findEntry(simplified, reading).examples.map(
      id => sentences.find(sentence => sentence.id === id).simplified,
    );
  return {entries, sentences, findEntry, listExamples};
};

/** Compiles CC-CEDICT `lines` and returns the entry of the first one. */
export const compileEntry = (...lines) => {
  const {simplified, reading} = parseCedictLine(lines[0]);
  return compileDictionary({cedict: lines}).findEntry(simplified, reading);
};
