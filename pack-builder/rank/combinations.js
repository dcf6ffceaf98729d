import {isOneCharacter, splitIntoWords} from '../entries/splitIntoWords.js';

// As in segmentation, each additional word lowers a sequence's frequency by this much.
const WORD_COST = 960;
const MIN_CHANCE_FREQUENCY = 60;
const MIN_COMMON_FREQUENCY = 380;
const WORDNET_SOURCES = ['cow', 'omw'];

const isTrusted = entry =>
  entry.source === 'cedict' || entry.isOwnContent || entry.hskLevel !== null;

/**
 * The supplementary sources list sequences of common words, such as 一本 "of the
 * same root" and 中有 "bardo". Their listed frequency counts the ordinary words,
 * so it is lowered until segmentation prefers those. The wordnets' sequences are
 * mostly misaligned (一杯 "nip; shot") and are dropped.
 */
export const demoteCombinations = entries => {
  const frequencies = new Map(
    entries
      .filter(entry => entry.everyday && isTrusted(entry))
      .map(entry => [entry.simplified, entry.frequency]),
  );
  const getCost = word => {
    if (frequencies.has(word)) {
      return WORD_COST - frequencies.get(word);
    }
    return isOneCharacter(word) ? WORD_COST : undefined;
  };
  const isCommon = word => frequencies.get(word) >= MIN_COMMON_FREQUENCY;

  const dropped = new Set();
  for (const entry of entries.filter(candidate => !isTrusted(candidate))) {
    const words = splitIntoWords(entry.simplified, getCost);
    const totalCost = words.reduce((sum, word) => sum + getCost(word), 0);
    const chanceFrequency = WORD_COST - totalCost;
    entry.isPhrase =
      entry.kind === 'rare' &&
      entry.simplified.length > 2 &&
      words.every(isCommon);
    if (chanceFrequency >= MIN_CHANCE_FREQUENCY) {
      entry.frequency = Math.min(entry.frequency, chanceFrequency - 1);
      entry.kind = 'rare';
      if (WORDNET_SOURCES.includes(entry.source)) {
        dropped.add(entry);
      }
    }
  }
  return entries.filter(entry => !dropped.has(entry));
};
