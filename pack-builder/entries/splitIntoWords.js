const LONGEST_WORD = 6;

/**
 * Cuts a phrase into known shorter words and single characters.
 * `costOf(text)` is lower for likelier pieces, and undefined for unknown ones.
 */
export const splitIntoWords = (phrase, costOf) => {
  const characters = [...phrase];
  const best = [{cost: 0, words: []}];
  for (let end = 1; end <= characters.length; end++) {
    for (let start = Math.max(0, end - LONGEST_WORD); start < end; start++) {
      const word = characters.slice(start, end).join('');
      const isWhole = word === phrase && characters.length > 1;
      const cost =
        best[start].cost + (isWhole ? Infinity : (costOf(word) ?? Infinity));
      if (cost < (best[end]?.cost ?? Infinity)) {
        best[end] = {cost, words: [...best[start].words, word]};
      }
    }
  }
  return best.at(-1).words;
};

export const isOneCharacter = text => [...text].length === 1;
