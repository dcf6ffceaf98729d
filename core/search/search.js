import {hasHanzi} from '../segmentation/index.js';
import {checkQueryLength} from '../validation/search.js';
import {searchHanzi} from './hanziSearch.js';
import {searchLatin} from './latinSearch.js';
import {cleanQuery} from './normalize.js';
import {findSuggestions} from './suggestions.js';

/**
 * Finds rows of `entries`, best first: `{rows, suggestions?, segments?}`. The
 * store (core/dictionary/store.js) answers each call with about one statement.
 */
export const search = async (store, text) => {
  checkQueryLength(text);
  const query = cleanQuery(text);
  if (query === '') {
    return {rows: []};
  }
  if (hasHanzi(query)) {
    return searchHanzi(store, text);
  }
  const rows = await searchLatin(store, query);
  return rows.length > 0
    ? {rows}
    : {rows, suggestions: await findSuggestions(store, query)};
};
