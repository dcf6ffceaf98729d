import {
  KEY,
  MAX_RESULTS,
  encodePosting,
} from '../../core/search/indexFormat.js';

// During the build a posting is one 31-bit integer that sorts by cost, then by
// rank. Millions of objects would take several times the time and memory.
const RANK_RANGE = 2 ** 20;
const MIN_COST = -36;
const STEPS_PER_COST = 16;

export const packPosting = (rank, cost = 0) => {
  const steps = Math.round(Math.max(0, cost - MIN_COST) * STEPS_PER_COST);
  return steps * RANK_RANGE + rank;
};

const getRank = posting => posting % RANK_RANGE;
const getCost = posting =>
  Math.floor(posting / RANK_RANGE) / STEPS_PER_COST + MIN_COST;

/** Sorts `postings` by cost and keeps the cheapest one of each entry. */
const selectBestPostings = (postings, limit = Infinity) => {
  if (postings.length === 1) {
    return postings;
  }
  const bestByRank = new Map();
  for (const posting of Int32Array.from(postings).sort()) {
    if (bestByRank.size === limit) {
      break;
    }
    if (!bestByRank.has(getRank(posting))) {
      bestByRank.set(getRank(posting), posting);
    }
  }
  return [...bestByRank.values()];
};

export const encodePostingList = postings =>
  selectBestPostings(postings)
    .map(posting => encodePosting(getRank(posting), getCost(posting)))
    .join('');

export const appendToList = (lists, key, item) => {
  const list = lists.get(key);
  if (list) {
    list.push(item);
  } else {
    lists.set(key, [item]);
  }
};

/** Converts a map of posting lists to `[key, postings]` rows in key order. */
export const toSortedRows = lists =>
  [...lists.keys()].sort().map(key => [key, lists.get(key)]);

/**
 * Returns `rows` plus one row with the best completions of each prefix that has
 * more than MAX_RESULTS of them, which bounds the range scan of a search. `rows`
 * must be sorted, and their keys must share the first letter.
 */
export const addCompletionRows = rows => {
  if (rows.length === 0) {
    return rows;
  }
  const completionRows = [];
  let rowIndex = 0;
  const hasPrefix = (index, prefix) => rows[index]?.[0].startsWith(prefix);

  /** Consumes the rows that start with `prefix`; returns their posting count and best postings. */
  const consumePrefix = prefix => {
    let exactPostings = [];
    if (rows[rowIndex][0] === prefix) {
      exactPostings = rows[rowIndex][1];
      rowIndex++;
    }
    let completions = [];
    let completionCount = 0;
    while (hasPrefix(rowIndex, prefix)) {
      const [key] = rows[rowIndex];
      const childPrefix =
        prefix + String.fromCodePoint(key.codePointAt(prefix.length));
      const isOnlyKey = !hasPrefix(rowIndex + 1, childPrefix);
      const child = consumePrefix(isOnlyKey ? key : childPrefix);
      completions.push(...child.postings);
      completionCount += child.postingCount;
    }
    if (completionCount > MAX_RESULTS) {
      completions = selectBestPostings(completions, MAX_RESULTS);
      completionRows.push([KEY.completions(prefix), completions]);
    }
    return {
      postingCount: exactPostings.length + completionCount,
      postings: exactPostings.concat(completions),
    };
  };

  const [firstKey] = rows[0];
  consumePrefix(firstKey[0]);
  return rows.concat(completionRows);
};
