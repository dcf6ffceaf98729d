import {addTo, bySimplified} from '../collections.js';
import {isAllHanzi} from '../entries/scripts.js';
import {demoteCombinations} from './combinations.js';
import {createEverydayScore, hasOnlyRareSenses} from './everyday.js';
import {getFrequency} from './frequency.js';

// Frequencies are 100 * log10(uses in a billion words).
const OTHER_READING_PENALTY = 250;
// Keeps 的 dì and 部份 out of the common words, unless sentences use them.
const SECONDARY_CEILING = 300;
const MIN_USE_COUNT = 3;
const WELL_DEFINED_SOURCES = ['cedict', 'cidou'];

const byRank = (a, b) =>
  a.lastResort - b.lastResort ||
  b.frequency - a.frequency ||
  a.readingOrder - b.readingOrder;

// The sort is stable, so ties keep the order of the sources: the best first.
const inRankOrder = entries =>
  entries
    .toSorted(byRank)
    .map((entry, index) => Object.assign(entry, {frequencyRank: index + 1}));

const isNonstandardSpelling = ({senses}) =>
  senses.every(
    ({pointer, text}) =>
      pointer?.kind === 'variant' && !text.startsWith('erhua'),
  );

const getKind = entry => {
  if (entry.hskLevel) {
    return 'word';
  }
  if (entry.isName) {
    return 'name';
  }
  const isWellDefined =
    WELL_DEFINED_SOURCES.includes(entry.source) ||
    (entry.source === 'wiktionary' && entry.frequency > 0);
  const isRare = hasOnlyRareSenses(entry) || isNonstandardSpelling(entry);
  return entry.everyday && isWellDefined && !isRare ? 'word' : 'rare';
};

/** Sorts entries by frequency. A spelling's frequency and level go to its everyday reading. */
export const rankEntries = (entries, sources) => {
  const scoreOf = createEverydayScore(entries, sources.writtenFrequencies);
  for (const [simplified, group] of bySimplified(entries)) {
    group.sort((a, b) => scoreOf(b) - scoreOf(a));
    const frequency = getFrequency(group[0], sources);
    group.forEach((entry, index) => {
      entry.readingOrder = index;
      entry.everyday = index === 0;
      entry.frequency = entry.everyday
        ? frequency
        : Math.max(0, frequency - OTHER_READING_PENALTY);
      entry.hskLevel =
        (entry.everyday && sources.hskLevels.get(simplified)) || null;
      entry.kind = getKind(entry);
      if (
        !entry.everyday ||
        (entry.kind === 'rare' && entry.source !== 'cedict')
      ) {
        entry.frequency = Math.min(entry.frequency, SECONDARY_CEILING);
      }
    });
  }
  return inRankOrder(demoteCombinations(entries));
};

/**
 * Corrects the ranks by use in sentences, which shows the second readings that
 * are common (得 děi, 长 zhǎng) and the spoken words that written lists rate low.
 */
export const rerankByUse = (entries, sentences, isTranslated) => {
  const uses = new Map();
  const translatedUses = new Map();
  let wordCount = 0;
  for (const {tokens, en} of sentences) {
    for (const {entry} of tokens.filter(token => token.entry)) {
      wordCount += 1;
      addTo(uses, entry);
      if (!entry.everyday && isTranslated(entry, en)) {
        addTo(translatedUses, entry);
      }
    }
  }
  const hasEnoughUses = entry =>
    uses.get(entry) >= MIN_USE_COUNT && !entry.isName && !entry.lastResort;

  for (const group of bySimplified(entries).values()) {
    const [everyday, ...others] = group;
    const total = group.reduce((sum, entry) => sum + (uses.get(entry) ?? 0), 0);
    if (hasEnoughUses(everyday) && isAllHanzi(everyday.simplified)) {
      const observed = 100 * Math.log10(((total - 1) / wordCount) * 1e9);
      everyday.frequency += Math.round(
        Math.max(0, observed - everyday.frequency) / 2,
      );
    }
    // OpenCC also selects 里 over 裡 inside names, which are not uses of that entry.
    const isConfirmed = other =>
      other.reading !== everyday.reading ||
      translatedUses.get(other) >= MIN_USE_COUNT;
    for (const other of others.filter(hasEnoughUses).filter(isConfirmed)) {
      const share = Math.floor(100 * Math.log10(uses.get(other) / (total + 1)));
      other.frequency = Math.max(other.frequency, everyday.frequency + share);
      other.kind = hasOnlyRareSenses(other) ? 'rare' : 'word';
    }
  }
  return inRankOrder(entries);
};
