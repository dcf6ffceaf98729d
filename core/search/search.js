import {hasHanzi} from '../segmentation/index.js';
import {checkQueryLength} from '../validation/search.js';
import {searchHanzi} from './hanziSearch.js';
import {searchLatin} from './latinSearch.js';
import {cleanQuery} from './normalize.js';
import {isPinyin} from './pinyinPhrase.js';
import {findSuggestions} from './suggestions.js';
import {parseTypedPinyin} from './typedPinyin.js';

const ERHUA_ENDINGS = [/r[1-5]?$/, /e\u0301?r[1-5]?$/];

/** Speakers add erhua to words that are listed without it: "dianyingr" finds 电影. */
const searchWithoutErhua = async (store, query) => {
  const decomposed = query.normalize('NFD');
  const stem = ERHUA_ENDINGS.filter(ending => ending.test(decomposed))
    .map(ending => decomposed.replace(ending, ''))
    .find(text => isPinyin(parseTypedPinyin(text)?.letters ?? ''));
  return stem ? searchLatin(store, stem) : [];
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
  let rows = await searchLatin(store, query);
  if (rows.length === 0) {
    rows = await searchWithoutErhua(store, query);
  }
  return rows.length > 0
    ? {rows}
    : {rows, suggestions: await findSuggestions(store, query)};
};
