import {tokenizeEnglish} from './english/phrase.js';
import {findBestPosting, listMeaningLookups} from './english/lookups.js';
import {computeUnigramCost} from './indexFormat.js';
import {listEnglishTypoKeys, listPinyinTypoKeys} from './suggestions.js';
import {findSyllableOffsets} from './syllableOffsets.js';
import {parseTypedPinyin} from './typedPinyin.js';
import {decodePinyinClauses} from './wordLattice.js';

// The costs of the competing explanations of a query, on the scale of `computeUnigramCost`.
const TYPO_COST = 24;
const ENGLISH_WORD_COST = 22;
const MEANING_COST_WEIGHT = 0.5;
const UNKNOWN_WORD_COST_PER_LETTER = 10;
const MAX_UNFINISHED_LETTERS = 4;

// The 3 of "wo you 3 ge" would be read as a tone and vanish from the sentence.
const SEPARATE_NUMBER = / \d/;
const CLAUSE = /([^,.!?;。、]*)([,.!?;。、]?)/g;
const CHINESE_PUNCTUATION = {
  ',': '，',
  '.': '。',
  '!': '！',
  '?': '？',
  ';': '；',
};

const sumValues = values => values.reduce((sum, value) => sum + value, 0);

const splitClauses = query =>
  [...query.matchAll(CLAUSE)]
    .map(([, text, mark]) => ({
      typed: parseTypedPinyin(text),
      punctuation: CHINESE_PUNCTUATION[mark] ?? mark,
    }))
    .filter(({typed}) => typed !== null);

const canBePinyin = typed =>
  typed !== null &&
  typed.letters.length - findSyllableOffsets(typed).at(-1) <=
    MAX_UNFINISHED_LETTERS;

const listTypoLookups = word =>
  listEnglishTypoKeys(word).map(key => ({
    key,
    extraCost: TYPO_COST / MEANING_COST_WEIGHT,
  }));

/** Returns the lower of the costs of `query` as English and as one mistyped pinyin word. */
const computeAlternativeCost = async (store, query, typed) => {
  const typoKeys = listPinyinTypoKeys(typed.letters);
  const words = tokenizeEnglish(query);
  const lookupsByWord = words.map(word => [
    ...listMeaningLookups([word]),
    ...(words.length === 1 ? listTypoLookups(word) : []),
  ]);
  const getPostings = await store.postings([
    ...typoKeys,
    ...lookupsByWord.flat().map(({key}) => key),
  ]);

  const wordCosts = words.map((word, index) => {
    const posting = findBestPosting(lookupsByWord[index], getPostings);
    const meaningCost = MEANING_COST_WEIGHT * (posting?.cost ?? Infinity);
    const spellingCost = UNKNOWN_WORD_COST_PER_LETTER * word.length;
    return ENGLISH_WORD_COST + Math.min(meaningCost, spellingCost);
  });
  const typoCosts = typoKeys
    .flatMap(key => getPostings(key, 1))
    .map(({rank}) => computeUnigramCost(rank) + TYPO_COST);
  const englishCost = typed.hasTones ? Infinity : sumValues(wordCosts);
  return Math.min(englishCost, ...typoCosts);
};

const toSegments = (rows, punctuation) => {
  const segments = rows.map(row => ({text: row.simplified, entry: row}));
  return punctuation
    ? [...segments, {text: punctuation, entry: null}]
    : segments;
};

/**
 * Reads a normalized `query` as a sentence in pinyin and returns its `{text, entry}`
 * segments. Returns null if the sentence costs `maxCost` or more, or if the query
 * is more probable as English or as a typing error.
 */
export const splitPinyinSentence = async (store, query, maxCost) => {
  const typed = parseTypedPinyin(query);
  if (!canBePinyin(typed) || SEPARATE_NUMBER.test(query)) {
    return null;
  }
  const clauses = splitClauses(query);
  const paths = await decodePinyinClauses(
    store,
    clauses.map(clause => clause.typed),
  );
  const cost = sumValues(paths.map(path => path.cost));
  const wordCount = sumValues(paths.map(path => path.rows.length));
  if (
    wordCount < 2 ||
    cost >= maxCost ||
    cost >= (await computeAlternativeCost(store, query, typed))
  ) {
    return null;
  }
  return paths.flatMap(({rows}, index) =>
    toSegments(rows, clauses[index].punctuation),
  );
};
