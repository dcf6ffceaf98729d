import {costOfRank} from '../../core/search/indexFormat.js';
import {hasHanzi} from '../../core/segmentation/index.js';

// On the scale of `costOfRank`, where 10 equals a tenfold frequency rank.
export const COSTS = {
  base: 2,
  perHskLevel: 1.2,
  taughtOutsideHsk: 7,
  outsideHsk: 12,
  singleCharacter: 3,
  unusedCharacter: 9,
  withoutHanzi: 10,
  inOwnGloss: -5,
  outsideGloss: 4,
  outsideOwnGloss: 8,
  perMissingCharacter: 8,
  laterSense: 5,
  laterClause: 2,
  label: 3,
  unusualLabel: 9,
  sensitive: 8,
  fullTranslationShare: -36,
  maxUnattested: 20,
  unlisted: 14,
  alias: 9,
  singular: 6,
  personalName: 25,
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
// The most frequent words owe their rank to having many senses, so their lead is flattened.
const RANK_OFFSET = 250;
// Frequency lists count words only, so our phrases get the cost of a common word.
const MAX_OWN_PHRASE_COST = 26;
const MAX_OTHER_WORDS = 8;
// Added to the sentence count of a phrase, so that a small sample has little weight.
const SMOOTHING_COUNT = 2;
// Our examples are written for their word, so one co-occurrence says little about what translators choose.
const COUNT_DISCOUNT = 0.7;
// A main sense appears in at least this share of the translations of its word.
const MAIN_SENSE_SHARE = 0.05;
const PERSONAL_NAME = /\((\w+ )?(sur)?name\)/;

const UNUSUAL_LABEL =
  /literary|archaic|^old|dated|historical|dialect|bound|Taiwan|Cantonese|Hong Kong|slang|rare/i;

const computeLevelCost = ({hskLevel, isTaught}) => {
  if (hskLevel) {
    return hskLevel * COSTS.perHskLevel;
  }
  return isTaught ? COSTS.taughtOutsideHsk : COSTS.outsideHsk;
};

/** `sentenceCount` is the number of sentences that use `entry` as a word. */
export const computeEntryCost = (entry, sentenceCount) => {
  const {frequencyRank, kind, simplified, isOwnPhrase} = entry;
  const isCharacter = [...simplified].length === 1;
  // A character that no sentence uses alone is a bound form (末, 臂) or obsolete (虺).
  const isUnusedCharacter =
    isCharacter && sentenceCount === 0 && !entry.isTaught;
  const cost =
    COSTS.base +
    costOfRank(frequencyRank + RANK_OFFSET) +
    computeLevelCost(entry) +
    KIND_COSTS[kind] +
    (isCharacter ? COSTS.singleCharacter : 0) +
    (isUnusedCharacter ? COSTS.unusedCharacter : 0) +
    (hasHanzi(simplified) ? 0 : COSTS.withoutHanzi);
  return isOwnPhrase ? Math.min(cost, MAX_OWN_PHRASE_COST) : cost;
};

/** An English phrase rarely has more words than its translation has characters ("too much" is not 太). */
export const computeLengthCost = (
  {simplified, isOwnPhrase},
  {phrase, isVerb},
) => {
  const missingCount = phrase.split(' ').length - simplified.length;
  return isVerb || isOwnPhrase
    ? 0
    : COSTS.perMissingCharacter * Math.max(0, missingCount);
};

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
  (PERSONAL_NAME.test(sense.text) ? COSTS.personalName : 0) +
  (sense.sensitive ? COSTS.sensitive : 0);

/** Returns the cost of matching only one of the words of `meaning`. */
export const computeMentionCost = meaning =>
  computeMeaningCost(meaning) +
  COSTS.perOtherWord * Math.min(meaning.words.length - 1, MAX_OTHER_WORDS);

/**
 * Returns the cost that translated sentences add to a meaning: negative when
 * translators choose the entry for the phrase, and positive when the entry is
 * frequent in other senses only (大 for "uncle").
 */
export const computeEvidenceCost = ({
  withEntry,
  withPhrase,
  withBoth,
  total,
}) => {
  if (withEntry === 0) {
    return 0;
  }
  const countAboveChance = Math.max(
    0,
    withBoth - (withEntry * withPhrase) / total,
  );
  const translationShare =
    Math.max(0, countAboveChance - COUNT_DISCOUNT) /
    (withPhrase + SMOOTHING_COUNT);
  const shortfall = (withEntry * MAIN_SENSE_SHARE + 1) / (countAboveChance + 1);
  const unattestedCost = Math.min(
    COSTS.maxUnattested,
    10 * Math.log10(Math.max(1, shortfall)),
  );
  return (
    COSTS.fullTranslationShare * Math.sqrt(translationShare) + unattestedCost
  );
};
