import {bestOf, bySimplified, unique} from '../collections.js';
import {rejectLines} from '../readers/content.js';
import {createEntry} from './createEntry.js';
import {LABEL_OF_REGISTER} from './labels.js';
import {markAsPhrase} from './phrases.js';
import {MIN_EVERYDAY_FREQUENCY} from './summarizeSenses.js';
import {validateSyllables} from './syllables.js';

const SLANG_LABELS = ['slang', 'Internet slang', 'neologism', 'vulgar'];

/** The entries that a line of content can mean. */
export const entriesReadAs = (row, spellings) => {
  const all = (spellings.get(row.simplified) ?? []).filter(
    entry => entry.reading.toLowerCase() === row.pinyin.toLowerCase(),
  );
  const exact = all.filter(entry => entry.reading === row.pinyin);
  return exact.length > 0 ? exact : all;
};

const isSlangFirstOfAll = ({senses}) =>
  senses.length === 0 ||
  senses[0].labels.some(label => SLANG_LABELS.includes(label));

const isInformalWord = ({senses}) =>
  Boolean(senses[0].pointer) ||
  senses[0].labels.includes('colloquial') ||
  senses.some(({labels}) => labels.includes('neologism'));

const addSlang = (entry, row, isEveryday) => {
  entry.isOwnSlang = true;
  const sense = {
    text: row.meaning,
    labels: [LABEL_OF_REGISTER[row.register]].filter(Boolean),
    sensitive: row.sensitive === 'yes',
  };
  if (isSlangFirstOfAll(entry) || (!isEveryday && isInformalWord(entry))) {
    entry.senses.unshift(sense);
  } else {
    entry.senses.push({...sense, isSideSense: true});
  }
};

const addGlossary = (entry, english, isEveryday) => {
  if (entry.senses.length === 0 || !(isEveryday || isSlangFirstOfAll(entry))) {
    const others = entry.senses.filter(
      ({text}) => text.toLowerCase() !== english.toLowerCase(),
    );
    entry.senses = [{text: english, labels: [], sensitive: false}, ...others];
  }
};

const inLowerCase = sign =>
  sign.replace(/^(?!Wi-Fi|Chin)[A-Z](?=[a-z])/, letter => letter.toLowerCase());

/** Adds our words, slang, dishes and signs, and marks the readings that our content prefers. */
export const withOwnContent = (
  dictionaryEntries,
  {content, writtenFrequencies},
) => {
  const entries = [...dictionaryEntries];
  const spellings = bySimplified(entries);
  const errors = [];

  const findOrCreate = row => {
    const {simplified, traditional, pinyin: reading} = row;
    let entry = bestOf(entriesReadAs(row, spellings), found =>
      Number(found.traditional === traditional),
    );
    if (!entry) {
      const message = validateSyllables(row, spellings);
      if (message) {
        errors.push({row, message});
      }
      entry = createEntry({
        simplified,
        traditional,
        reading,
        definitions: [],
        isName: false,
        source: 'cidou',
      });
      entries.push(entry);
      spellings.set(simplified, [...(spellings.get(simplified) ?? []), entry]);
    }
    entry.isOwnContent = true;
    return entry;
  };
  const requireEntries = row => {
    const found = entriesReadAs(row, spellings).filter(
      entry => !row.traditional || entry.traditional === row.traditional,
    );
    if (found.length === 0) {
      const known = (spellings.get(row.simplified) ?? []).map(
        e => `${e.traditional} ${e.reading}`,
      );
      const hint =
        known.length > 0 ? `; candidates: ${unique(known).join(', ')}` : '';
      errors.push({
        row,
        message: `no entry matches ${row.simplified} ${row.pinyin}${hint}`,
      });
    }
    return found;
  };
  const assignToEntries = (rows, fields) =>
    rows.flatMap(requireEntries).forEach(entry => Object.assign(entry, fields));

  const isEveryday = row =>
    writtenFrequencies.get(row.simplified) >= MIN_EVERYDAY_FREQUENCY;

  content.slang.forEach(row =>
    addSlang(findOrCreate(row), row, isEveryday(row)),
  );
  for (const [rows, asGloss] of [
    [content.dishes, String],
    [content.signs, inLowerCase],
  ]) {
    for (const row of rows) {
      const entry = findOrCreate(row);
      addGlossary(entry, asGloss(row.english), isEveryday(row));
      entry.glossary ??= row.english;
    }
  }
  content.words.forEach(row =>
    addGlossary(findOrCreate(row), row.english, false),
  );
  for (const row of content.phrases) {
    const entry = findOrCreate(row);
    addGlossary(entry, row.english, false);
    markAsPhrase(entry, row);
  }
  assignToEntries(content.glosses, {isTaught: true});
  for (const row of content.warnings) {
    for (const sense of requireEntries(row).flatMap(entry => entry.senses)) {
      sense.sensitive = row.sensitive === 'yes';
    }
  }
  // An example may be for a word that only the downloaded sources have.
  assignToEntries(
    content.examples.filter(row => spellings.has(row.simplified)),
    {preference: 1, isTaught: true},
  );
  assignToEntries(content.readings, {preference: 2});
  assignToEntries(content.polyphones, {isCommonReading: true});
  rejectLines(errors);
  return entries;
};

/** Gives each learner's gloss to the commonest entry with that reading. */
export const applyGlosses = (rankedEntries, rows) => {
  const spellings = bySimplified(rankedEntries);
  for (const row of rows) {
    const [entry] = entriesReadAs(row, spellings);
    entry.gloss = row.gloss;
    entry.hasOwnGloss = true;
  }
};
