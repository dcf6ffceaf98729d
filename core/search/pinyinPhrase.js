import {LONGEST_SYLLABLE, SYLLABLES} from '../pinyin/index.js';
import {KEY, costOfRank} from './indexFormat.js';
import {firstRanks} from './ranks.js';
import {otherReadingCost, readingCost} from './readingMatch.js';

const MAX_PHRASE_LETTERS = 60;
const MAX_WORD_LETTERS = 16;
const MAX_HOMOPHONES = 8;
const COST_PER_WORD = 5;

/** Returns the offsets in `letters` that a run of whole syllables from offset 0 can reach. */
const findSyllableEnds = letters => {
  const ends = new Set([0]);
  for (const start of ends) {
    const maxEnd = Math.min(letters.length, start + LONGEST_SYLLABLE);
    for (let end = start + 1; end <= maxEnd; end++) {
      if (SYLLABLES.has(letters.slice(start, end))) {
        ends.add(end);
      }
    }
  }
  return ends;
};

export const isPinyin = letters =>
  letters !== '' && findSyllableEnds(letters).has(letters.length);

const listWordSpans = letters => {
  const offsets = [...findSyllableEnds(letters)].sort((a, b) => a - b);
  return offsets.flatMap(start =>
    offsets
      .filter(end => end > start && end - start <= MAX_WORD_LETTERS)
      .map(end => ({start, end, key: KEY.pinyin(letters.slice(start, end))})),
  );
};

/** Returns the rows of the most probable words of `typed`, a phrase in pinyin. */
export const splitPinyinPhrase = async (store, typed) => {
  const {letters, units, hasTones} = typed;
  if (letters.length > MAX_PHRASE_LETTERS) {
    return [];
  }
  const spans = listWordSpans(letters);
  const getPostings = await store.postings(spans.map(({key}) => key));
  const candidateLists = spans.map(({key}) =>
    getPostings(key).slice(0, hasTones ? MAX_HOMOPHONES : 2),
  );
  const rowsByRank = await store.rows(firstRanks(candidateLists, Infinity));

  const bestByEnd = [{cost: 0, rows: []}];
  spans.forEach(({start, end}, spanIndex) => {
    const prefix = bestByEnd[start];
    if (!prefix) {
      return;
    }
    const typedWord = {units: units.slice(start, end), hasTones};
    for (const {rank} of candidateLists[spanIndex]) {
      const row = rowsByRank.get(rank);
      const mismatchCost = readingCost(typedWord, row) ?? otherReadingCost(row);
      const cost =
        prefix.cost + COST_PER_WORD + costOfRank(rank) + mismatchCost;
      if (cost < (bestByEnd[end]?.cost ?? Infinity)) {
        bestByEnd[end] = {cost, rows: [...prefix.rows, row]};
      }
    }
  });
  return bestByEnd[letters.length]?.rows ?? [];
};
