import {isSameSyllable, listSyllables} from '../entries/syllables.js';

const containsReading = (token, entry) => {
  const offset = token.text.indexOf(entry.simplified);
  const tokenSyllables = listSyllables(token.entry.reading);
  return listSyllables(entry.reading).every((syllable, index) =>
    isSameSyllable(tokenSyllables[offset + index], syllable),
  );
};

/**
 * Segments a sentence that was written for `entry`. Gives null when the word is
 * there only inside a longer one that reads it another way.
 */
export const segmentAround = (text, entry, segment) => {
  const word = entry.simplified;
  const tokens = segment(text);

  const exact = tokens.filter(token => token.text === word);
  if (exact.length > 0) {
    // The writer's word on the reading counts for more than the segmenter's guess.
    const meant =
      exact.find(token => token.entry?.reading === entry.reading) ?? exact[0];
    meant.entry = entry;
    return tokens;
  }
  const longer = tokens.filter(
    token => token.entry && token.text.includes(word),
  );
  if (longer.length > 0) {
    return longer.some(token => containsReading(token, entry)) ? tokens : null;
  }
  const start = text.indexOf(word);
  return [
    ...segment(text.slice(0, start)),
    {text: word, entry},
    ...segment(text.slice(start + word.length)),
  ];
};
