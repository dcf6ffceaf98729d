import {isHanzi} from './glyphs.js';

const MAX_WORD_LENGTH = 4;
const BEAM_WIDTH = 12;
const UNKNOWN_WORD_RANK = 200_000;
// The weight of a word's log frequency relative to the OCR log probability.
const FREQUENCY_WEIGHT = 0.5;

/** Estimates a word's log frequency from its rank, by Zipf's law. */
const estimateLogFrequency = rank => Math.log(0.1 / (rank + 100));

const listCandidates = glyph =>
  isHanzi(glyph) ? glyph.candidates.filter(isHanzi) : [glyph];

const extendSpelling = (spelling, glyph) =>
  listCandidates(glyph).map(candidate => ({
    text: spelling.text + candidate.text,
    probability: spelling.probability * candidate.probability,
    glyphCount: spelling.glyphCount + 1,
  }));

/** Lists the likeliest spellings of 1 to MAX_WORD_LENGTH glyphs from `startIndex`. */
const listSpellings = (glyphs, startIndex) => {
  const spellings = [];
  let beam = [{text: '', probability: 1, glyphCount: 0}];
  for (const glyph of glyphs.slice(startIndex, startIndex + MAX_WORD_LENGTH)) {
    beam = beam
      .flatMap(spelling => extendSpelling(spelling, glyph))
      .sort((a, b) => b.probability - a.probability)
      .slice(0, BEAM_WIDTH);
    spellings.push(...beam);
  }
  return spellings;
};

/**
 * Returns a line's text by Viterbi search over the OCR candidates with a unigram
 * word model, so that 金融 wins over a slightly likelier 企融.
 */
export const chooseCharacters = async (glyphs, lexicon) => {
  const spellingsByIndex = glyphs.map((_, index) =>
    listSpellings(glyphs, index),
  );
  const ranks = await lexicon.findRanks(
    spellingsByIndex.flat().map(spelling => spelling.text),
  );
  const bestPrefixes = [{text: '', score: 0}];
  for (const [startIndex, spellings] of spellingsByIndex.entries()) {
    const prefix = bestPrefixes[startIndex];
    for (const {text, probability, glyphCount} of spellings) {
      if (glyphCount > 1 && !ranks.has(text)) continue;
      const rank = ranks.get(text) ?? UNKNOWN_WORD_RANK;
      const score =
        prefix.score +
        Math.log(probability) +
        FREQUENCY_WEIGHT * estimateLogFrequency(rank);
      const endIndex = startIndex + glyphCount;
      if (score > (bestPrefixes[endIndex]?.score ?? -Infinity)) {
        bestPrefixes[endIndex] = {text: prefix.text + text, score};
      }
    }
  }
  return bestPrefixes.at(-1).text;
};
