import {
  KEY,
  MAX_RESULTS,
  byCost,
  byRank,
} from '../../core/search/indexFormat.js';

const bestFirst = (a, b) => byCost(a, b) || byRank(a, b);

/** Sorts postings best first and keeps each entry's best one. */
export const bestPostings = (postings, limit = Infinity) => {
  const seen = new Set();
  return postings
    .sort(bestFirst)
    .filter(({rank}) => seen.size < limit && !seen.has(rank) && seen.add(rank));
};

export const addTo = (lists, key, item) => {
  const list = lists.get(key);
  if (list) {
    list.push(item);
  } else {
    lists.set(key, [item]);
  }
};

/**
 * Adds the best completions of every prefix that has more than a page of them,
 * so that no search scans more than a page. The keys must be of one kind.
 */
export const addCompletions = lists => {
  const visit = (prefix, keys) => {
    const longer = keys.filter(key => key !== prefix);
    const postings = longer.flatMap(key => lists.get(key));
    if (postings.length <= MAX_RESULTS) {
      return;
    }
    lists.set(KEY.completions(prefix), bestPostings(postings, MAX_RESULTS));
    const branches = new Map();
    for (const key of longer) {
      addTo(
        branches,
        String.fromCodePoint(key.codePointAt(prefix.length)),
        key,
      );
    }
    branches.forEach((branch, next) => visit(prefix + next, branch));
  };
  const keys = [...lists.keys()];
  visit(keys[0]?.[0], keys);
  return lists;
};
