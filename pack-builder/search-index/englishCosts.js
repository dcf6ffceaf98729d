import {costOfRank} from '../../core/search/indexFormat.js';

// On the scale of `costOfRank`, where 10 equals a tenfold frequency rank.
export const COSTS = {
  base: 4,
  perHskLevel: 1.2,
  outsideHsk: 11,
  singleCharacter: 3,
  laterSense: 5,
  laterClause: 2,
  label: 3,
  unusualLabel: 9,
  sensitive: 8,
  fullTranslationShare: -36,
  unlisted: 9,
  perOtherWord: 3,
  onlyInNote: 35,
};
const KIND_COSTS = {word: 0, name: 3, rare: 8};
const DERIVATION_COSTS = {
  stated: 0,
  narrowed: 2,
  implied: 7,
  affix: 10,
  noted: 14,
};
const MAX_OTHER_WORDS = 8;

const UNUSUAL_LABEL =
  /literary|archaic|^old|dated|historical|dialect|bound|Taiwan|Cantonese|Hong Kong|slang|rare/i;

export const computeEntryCost = ({frequencyRank, hskLevel, kind, simplified}) =>
  COSTS.base +
  costOfRank(frequencyRank) +
  (hskLevel ? hskLevel * COSTS.perHskLevel : COSTS.outsideHsk) +
  KIND_COSTS[kind] +
  (simplified.length === 1 ? COSTS.singleCharacter : 0);

const computeLabelCost = labels => {
  if (labels.some(label => UNUSUAL_LABEL.test(label))) {
    return COSTS.unusualLabel;
  }
  return labels.length > 0 ? COSTS.label : 0;
};

export const computeMeaningCost = ({
  sense,
  senseIndex,
  clauseIndex,
  derivation,
}) =>
  COSTS.laterSense * Math.log2(1 + senseIndex) +
  COSTS.laterClause * Math.log2(1 + clauseIndex) +
  DERIVATION_COSTS[derivation] +
  computeLabelCost(sense.labels) +
  (sense.sensitive ? COSTS.sensitive : 0);

/** Returns the cost of matching only one of the words of `meaning`. */
export const computeMentionCost = meaning =>
  computeMeaningCost(meaning) +
  COSTS.perOtherWord * Math.min(meaning.words.length - 1, MAX_OTHER_WORDS);

/** Returns the (negative) cost for a translation `share` between 0 and 1. */
export const computeEvidenceCost = share =>
  COSTS.fullTranslationShare * Math.sqrt(share);
