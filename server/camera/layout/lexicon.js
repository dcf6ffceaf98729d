import {setImmediate} from 'node:timers/promises';
import {joinText} from './glyphs.js';

const BATCH_SIZE = 200;

/** Wraps `dictionary` with the word lookups that layout needs. */
export const createLexicon = dictionary => {
  /** Returns a Map from each of `texts` that is a headword to its frequency rank. */
  const findRanks = async texts => {
    const uniqueTexts = [...new Set(texts)];
    const ranks = new Map();
    for (let offset = 0; offset < uniqueTexts.length; offset += BATCH_SIZE) {
      // SQLite lookups are synchronous, so yield to the event loop between batches.
      await setImmediate();
      const batch = uniqueTexts.slice(offset, offset + BATCH_SIZE);
      const matches = await dictionary.match(batch);
      for (const [index, [word]] of matches.entries()) {
        if (word) ranks.set(batch[index], word.frequencyRank);
      }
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
