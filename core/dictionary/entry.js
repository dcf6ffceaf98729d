import {decodeSenses} from '../pack/senses.js';
import {formatReading} from '../pinyin/index.js';
import {KEY, byRank} from '../search/indexFormat.js';
import {normalizeSpelling} from '../search/normalize.js';
import {firstRanks} from '../search/ranks.js';
import {syllablesOfReading} from '../search/typedPinyin.js';
import {hasHanzi, spellingsIn} from '../segmentation/index.js';
import {selectExampleParts, takeInTurns, toExample} from './examples.js';
import {toWord} from './word.js';

const MOST_CONTAINING = 30;

const tonedSyllables = row =>
  syllablesOfReading(row.reading).filter(({tone}) => tone > 0);
const hanziOf = spelling => [...spelling].filter(hasHanzi);

// A syllable may lose its tone inside a word.
const soundsLike = (inWord, alone) =>
  inWord?.letters === alone?.letters &&
  (inWord?.tone === 5 || inWord?.tone === alone?.tone);

/** The entry of each distinct character, as it is written and read in this word. */
const charactersOf = (row, lookup) => {
  const syllables = tonedSyllables(row);
  const traditional = hanziOf(row.traditional);
  const characters = hanziOf(row.simplified).map((character, index) => {
    const fit = candidate => {
      const [syllable] = tonedSyllables(candidate);
      return (
        (candidate.id === row.id ? 16 : 0) +
        (syllable?.letters === syllables[index]?.letters ? 8 : 0) +
        (soundsLike(syllables[index], syllable) ? 4 : 0) +
        (candidate.kind === 'name' ? 0 : 2) +
        (candidate.traditional === traditional[index] ? 1 : 0)
      );
    };
    return [...(lookup(character) ?? [])].sort((a, b) => fit(b) - fit(a))[0];
  });
  return [...new Set(characters.filter(Boolean))];
};

/** 银行 holds 行 háng, and not 行 xíng. */
const holdsReading = (longer, row) => {
  const syllables = tonedSyllables(longer);
  const wanted = tonedSyllables(row);
  return syllables.some((_, start) =>
    wanted.every((syllable, offset) =>
      soundsLike(syllables[start + offset], syllable),
    ),
  );
};

const containingRanks = async (store, {simplified}) => {
  const spelling = normalizeSpelling(simplified);
  const keys = [KEY.completions(KEY.spelling(spelling)), KEY.inside(spelling)];
  const getPostings = await store.postings(keys);
  return firstRanks(
    [keys.flatMap(key => getPostings(key)).sort(byRank)],
    Infinity,
  );
};

export const readEntry = async (store, id) => {
  const row = await store.fullRow(id);
  if (!row) {
    return null;
  }
  const spelled = await store.spelled([
    row.simplified,
    ...spellingsIn([row.simplified]),
  ]);
  const lookup = spelling => spelled.get(spelling);

  const hasOwnExamples = JSON.parse(row.examples ?? '[]').length > 0;
  const illustrated = hasOwnExamples ? [row] : selectExampleParts(row, lookup);
  const examples = takeInTurns(
    await store.examples(illustrated.map(part => part.frequencyRank)),
  );
  const measureWords = JSON.parse(row.measureWords ?? '[]');
  const containing = await containingRanks(store, row);
  const rows = await store.readRowsByRank([
    ...measureWords,
    ...containing,
    ...examples.flatMap(({tokens}) => tokens.filter(Number.isInteger)),
  ]);

  return {
    ...toWord(row),
    senses: decodeSenses(row),
    source: row.source,
    glossary: row.glossary,
    variants: JSON.parse(row.variants ?? '[]'),
    taiwanPinyin: row.taiwanReading && formatReading(row.taiwanReading),
    measureWords: measureWords.map(rank => toWord(rows.get(rank))),
    otherReadings: (lookup(row.simplified) ?? [])
      .filter(
        other => other.id !== row.id && other.simplified === row.simplified,
      )
      .map(toWord),
    characters: charactersOf(row, lookup).map(toWord),
    containedIn: containing
      .map(rank => rows.get(rank))
      .filter(longer => holdsReading(longer, row))
      .filter(longer => row.sensitive || !longer.sensitive)
      .slice(0, MOST_CONTAINING)
      .map(toWord),
    examples: examples.map(example => toExample(example, rows)),
    examplesAreOfParts: !hasOwnExamples && examples.length > 0,
  };
};
