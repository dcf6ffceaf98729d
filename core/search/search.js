import {hasHanzi} from '../segmentation/index.js';
import {QUERY_TOO_LONG, fitsInQuery} from '../validation/search.js';
import {searchHanzi} from './hanziSearch.js';
import {searchLatin} from './latinSearch.js';
import {cleanQuery} from './normalize.js';
import {suggest} from './suggestions.js';

export class QueryTooLongError extends Error {
  code = 'query_too_long';

  constructor() {
    super(QUERY_TOO_LONG);
  }
}

/**
 * Finds rows of `entries`, best first: `{rows, suggestions?, segments?}`. The
 * store (core/dictionary/store.js) answers each call with about one statement.
 */
export const search = async (store, text) => {
  if (!fitsInQuery(text)) {
    throw new QueryTooLongError();
  }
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
    : {rows, suggestions: await suggest(store, query)};
};
