import {
  BOUNDARY_RANK,
  KEY,
  byCost,
  byRank,
  computeUnigramCost,
} from './indexFormat.js';
import {firstRanks} from './ranks.js';
import {otherReadingCost, readingCost} from './readingMatch.js';
import {findSyllableOffsets} from './syllableOffsets.js';

const MAX_WORD_LETTERS = 20;
const MAX_HOMOPHONES = 10;
const UNFINISHED_WORD_COST = 8;
// Caps the cost of a wrong tone, so that one mistake does not reject a sentence.
const MAX_READING_COST = 35;

/** Returns each `{start, end, key}` of `typed` that may be a word. The last word may be unfinished. */
const listSpans = typed => {
  const {letters} = typed;
  const starts = findSyllableOffsets(typed);
  const isUnfinished = !starts.includes(letters.length);
  const ends = isUnfinished ? [...starts, letters.length] : starts;
  return starts.flatMap(start =>
    ends
      .filter(end => end > start && end - start <= MAX_WORD_LETTERS)
      .map(end => {
        const key = KEY.pinyin(letters.slice(start, end));
        return isUnfinished && end === letters.length
          ? {start, end, key: KEY.completions(key), cost: UNFINISHED_WORD_COST}
          : {start, end, key, cost: 0};
      }),
  );
};

/** Returns a function that computes the cost of the word `rank` after the word `previousRank`. */
const createBigramModel = getPostings => {
  const costsByPreviousRank = new Map();
  return (previousRank, rank) => {
    if (!costsByPreviousRank.has(previousRank)) {
      const postings = getPostings(KEY.successors(previousRank));
      costsByPreviousRank.set(
        previousRank,
        new Map(postings.map(posting => [posting.rank, posting.cost])),
      );
    }
    const costsByRank = costsByPreviousRank.get(previousRank);
    return costsByRank.get(rank) ?? computeUnigramCost(rank);
  };
};

/** Viterbi search. Returns the cheapest `{cost, rows}` over `words`, which are sorted by `start`. */
const findBestPath = (words, letterCount, getBigramCost) => {
  const pathsByEnd = Array.from({length: letterCount + 1}, () => []);
  pathsByEnd[0].push({cost: 0, lastRank: BOUNDARY_RANK, rows: []});
  const findBestPrefix = (end, nextRank) =>
    pathsByEnd[end]
      .map(({cost, lastRank, rows}) => ({
        cost: cost + getBigramCost(lastRank, nextRank),
        rows,
      }))
      .sort(byCost)[0];

  for (const {start, end, row, cost} of words) {
    const prefix = findBestPrefix(start, row.frequencyRank);
    if (prefix) {
      pathsByEnd[end].push({
        cost: prefix.cost + cost,
        lastRank: row.frequencyRank,
        rows: [...prefix.rows, row],
      });
    }
  }
  const path = findBestPrefix(letterCount, BOUNDARY_RANK);
  return path ?? {cost: Infinity, rows: []};
};

const toLatticeWord = (typed, {start, end, cost}, row) => {
  const typedWord = {...typed, units: typed.units.slice(start, end)};
  const mismatchCost = readingCost(typedWord, row) ?? otherReadingCost(row);
  return {
    start,
    end,
    row,
    cost: cost + Math.min(mismatchCost, MAX_READING_COST),
  };
};

/**
 * Returns the most probable words of each of `clauses` (from `parseTypedPinyin`)
 * as `{cost, rows}`. The cost is Infinity for a clause that is not pinyin.
 */
export const decodePinyinClauses = async (store, clauses) => {
  const spanLists = clauses.map(listSpans);
  const keys = [...new Set(spanLists.flat().map(({key}) => key))];
  const getPostings = await store.postings(keys);
  const homophonesByKey = new Map(
    keys.map(key => [
      key,
      getPostings(key).sort(byRank).slice(0, MAX_HOMOPHONES),
    ]),
  );
  const ranks = firstRanks(homophonesByKey.values(), Infinity);
  const rowsByRank = await store.readRowsByRank(ranks);
  const getBigramCost = createBigramModel(
    await store.postings([BOUNDARY_RANK, ...ranks].map(KEY.successors)),
  );

  return clauses.map((typed, index) => {
    const words = spanLists[index].flatMap(span =>
      homophonesByKey
        .get(span.key)
        .map(({rank}) => toLatticeWord(typed, span, rowsByRank.get(rank))),
    );
    return findBestPath(words, typed.letters.length, getBigramCost);
  });
};
