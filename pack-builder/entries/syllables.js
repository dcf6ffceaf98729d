import {isAllHanzi} from './scripts.js';

export const listSyllables = reading => reading.toLowerCase().split(' ');

/** Compares numbered syllables. The neutral tone matches every tone. */
export const isSameSyllable = (first = '', second) =>
  first.slice(0, -1) === second.slice(0, -1) &&
  (first === second || first.endsWith('5') || second.endsWith('5'));

/** Returns an error message if `row.pinyin` gives a character a reading that it does not have. */
export const validateSyllables = (row, spellings) => {
  const characters = [...row.simplified];
  if (!isAllHanzi(row.simplified) || characters.length === 1) {
    return null;
  }
  for (const [index, syllable] of listSyllables(row.pinyin).entries()) {
    const readings = (spellings.get(characters[index]) ?? []).map(entry =>
      entry.reading.toLowerCase(),
    );
    if (
      readings.length > 0 &&
      !readings.some(reading => isSameSyllable(reading, syllable))
    ) {
      return `${characters[index]} is not read ${syllable}; expected ${[...new Set(readings)].join(' or ')}`;
    }
  }
  return null;
};
