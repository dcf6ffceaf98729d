import {
  BOUNDARY_RANK,
  KEY,
  computeUnigramCost,
} from '../../core/search/indexFormat.js';
import {addTo} from '../collections.js';
import {appendToList, packPosting} from './postingLists.js';

// Absolute discounting, so that a pair seen once has little weight.
const DISCOUNT = 0.7;
const SMOOTHING_COUNT = 3;
const MIN_COST_SAVING = 3;
const MAX_SUCCESSORS = 400;

/** Maps each rank to the ranks that follow it, one for each occurrence. */
const groupSuccessors = sentences => {
  const successorsByRank = new Map();
  for (const {tokens} of sentences) {
    const ranks = tokens.map(
      ({entry}) => entry?.frequencyRank ?? BOUNDARY_RANK,
    );
    let previousRank = BOUNDARY_RANK;
    for (const rank of [...ranks, BOUNDARY_RANK]) {
      if (rank !== BOUNDARY_RANK || previousRank !== BOUNDARY_RANK) {
        appendToList(successorsByRank, previousRank, rank);
      }
      previousRank = rank;
    }
  }
  return successorsByRank;
};

const toPostings = successors => {
  const countsByRank = new Map();
  successors.forEach(rank => addTo(countsByRank, rank));
  return [...countsByRank]
    .map(([rank, count]) => {
      const probability =
        (count - DISCOUNT) / (successors.length + SMOOTHING_COUNT);
      return {rank, cost: -10 * Math.log10(probability)};
    })
    .filter(
      ({rank, cost}) => cost <= computeUnigramCost(rank) - MIN_COST_SAVING,
    )
    .map(({rank, cost}) => packPosting(rank, cost))
    .sort((a, b) => a - b)
    .slice(0, MAX_SUCCESSORS);
};

/**
 * Builds the bigram model that selects the homophones of a pinyin sentence: for each
 * word, the words that follow it in `sentences` more often than their rank predicts.
 */
export const buildSuccessorLists = sentences =>
  new Map(
    [...groupSuccessors(sentences)]
      .map(([rank, successors]) => [
        KEY.successors(rank),
        toPostings(successors),
      ])
      .filter(([, postings]) => postings.length > 0),
  );
