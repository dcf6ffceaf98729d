import {joinText} from './glyphs.js';

/** Wraps `dictionary` with the word lookups that layout needs. */
export const createLexicon = dictionary => {
  /** Returns a Map from each of `texts` that is a headword to its frequency rank. */
  const findRanks = async texts => {
    const uniqueTexts = [...new Set(texts)];
    const matches = await dictionary.match(uniqueTexts);
    const ranks = new Map();
    for (const [index, [word]] of matches.entries()) {
      if (word) ranks.set(uniqueTexts[index], word.frequencyRank);
    }
    return ranks;
  };

  /** Returns a synchronous `isWord(glyphs)` that is valid for each of `glyphPairs`. */
  const createWordTest = async glyphPairs => {
    const ranks = await findRanks(glyphPairs.map(joinText));
    return glyphs => ranks.has(joinText(glyphs));
  };

  return {findRanks, createWordTest};
};
