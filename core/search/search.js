import {hasHanzi} from '../segmentation/index.js';
import {checkQueryLength} from '../validation/search.js';
import {searchHanzi} from './hanziSearch.js';
import {computeUnigramCost} from './indexFormat.js';
import {searchLatin} from './latinSearch.js';
import {cleanQuery} from './normalize.js';
import {toChineseNumeral} from './numbers.js';
import {searchNumber} from './numberSearch.js';
import {splitPinyinSentence} from './pinyinSentence.js';
import {dedupeRows} from './ranks.js';
import {findSuggestions} from './suggestions.js';
import {isPinyin} from './syllableOffsets.js';
import {parseTypedPinyin} from './typedPinyin.js';

const ERHUA_ENDINGS = [/r[1-5]?$/, /e\u0301?r[1-5]?$/];

/** Speakers add erhua to words that are listed without it: "dianyingr" finds 电影. */
const searchWithOptionalErhua = async (store, query) => {
  const matches = await searchLatin(store, query);
  if (matches.rows.length > 0) {
    return matches;
  }
  const decomposed = query.normalize('NFD');
  const stem = ERHUA_ENDINGS.filter(ending => ending.test(decomposed))
    .map(ending => decomposed.replace(ending, ''))
    .find(text => isPinyin(parseTypedPinyin(text)?.letters ?? ''));
  if (!stem) {
    return matches;
  }
  const stemMatches = await searchLatin(store, stem);
  return stemMatches.hasExactPinyin ? stemMatches : matches;
};

/** Returns the result for `query` as a pinyin sentence, or null if its word `matches` are better. */
const searchPinyinSentence = async (store, query, matches) => {
  const {rows, hasExactEnglish, isEnglishPrefix, hasPinyinMatch} = matches;
  // Spaced pinyin that matches only a name or a rare entry may be a sentence: "wo de" is not 沃德.
  const isWeakMatch = rows[0]?.kind !== 'word' && query.includes(' ');
  if (hasExactEnglish || isEnglishPrefix || (hasPinyinMatch && !isWeakMatch)) {
    return null;
  }
  const maxCost = hasPinyinMatch
    ? computeUnigramCost(rows[0].frequencyRank)
    : Infinity;
  const segments = await splitPinyinSentence(store, query, maxCost);
  if (!segments) {
    return null;
  }
  const words = segments.map(({entry}) => entry).filter(Boolean);
  if (!hasPinyinMatch) {
    return {rows: dedupeRows(words), segments};
  }
  const spelling = words.map(word => word.simplified).join('');
  const firstRow = rows.find(row => row.simplified === spelling) ?? rows[0];
  return {rows: dedupeRows([firstRow, ...words, ...rows]), segments};
};

/**
 * Returns `{rows, suggestions?, segments?}` for `text`, with `rows` of `entries`
 * best first. Each call to `store` (core/dictionary/store.js) runs about one statement.
 */
export const searchEntries = async (store, text) => {
  checkQueryLength(text);
  const query = cleanQuery(text);
  if (query === '') {
    return {rows: []};
  }
  if (hasHanzi(query)) {
    return searchHanzi(store, text);
  }
  const matches = await searchWithOptionalErhua(store, query);
  const {rows} = matches;
  const numeral = toChineseNumeral(query);
  if (numeral) {
    return searchNumber(store, {query, numeral, matches});
  }
  const sentence = await searchPinyinSentence(store, query, matches);
  if (sentence) {
    return sentence;
  }
  return rows.length > 0
    ? {rows}
    : {rows, suggestions: await findSuggestions(store, query)};
};
