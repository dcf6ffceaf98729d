import {MAX_RESULTS} from './indexFormat.js';

/** The first distinct ranks of some lists of postings. */
export const firstRanks = (lists, limit = MAX_RESULTS) => {
  const ranks = new Set();
  for (const postings of lists) {
    for (let at = 0; at < postings.length && ranks.size < limit; at++) {
      ranks.add(postings[at].rank);
    }
  }
  return [...ranks];
};

/** The rows of the first distinct postings, in their order. */
export const firstRows = async (store, lists, limit) => {
  const ranks = firstRanks(lists, limit);
  const rows = await store.readRowsByRank(ranks);
  return ranks.map(rank => rows.get(rank));
};

/** Returns the first MAX_RESULTS distinct `rows`, in order. */
export const dedupeRows = rows => {
  const rowsById = new Map(rows.map(row => [row.id, row]));
  return [...rowsById.values()].slice(0, MAX_RESULTS);
};
