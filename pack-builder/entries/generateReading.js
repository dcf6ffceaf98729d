import {pinyin} from 'pinyin-pro';
import {isValidReading} from '../../core/pinyin/index.js';
import {addTo, bestOf} from '../collections.js';
import {isOneCharacter, splitIntoWords} from './splitIntoWords.js';

/** pinyin-pro's usual reading of a word, or null. */
export const usualReading = word => {
  const reading = pinyin(word, {toneType: 'num', toneSandhi: false})
    .replaceAll('0', '5')
    .replaceAll('ü', 'u:');
  return isValidReading(reading) ? reading : null;
};

/** What a character's reading depends on, the most telling first. */
const contextsOf = (characters, index) => [
  `${characters[index - 1] ?? '^'}<${characters[index]}>${characters[index + 1] ?? '$'}`,
  `<${characters[index]}>${index === characters.length - 1 ? '$' : index === 0 ? '^' : '-'}`,
  characters[index],
];

/**
 * Reads a traditional headword the way its parts are read in known entries:
 * whole words first, then each character as it is most often read in that position.
 */
export const createReadingGenerator = entries => {
  const words = new Map();
  const votes = new Map();
  for (const entry of entries) {
    const characters = [...entry.traditional];
    const reading = entry.reading.toLowerCase();
    const syllables = reading.split(' ');
    if (syllables.length !== characters.length || !isValidReading(reading)) {
      continue;
    }
    if (characters.length > 1 && !words.has(entry.traditional)) {
      words.set(entry.traditional, reading);
    }
    syllables.forEach((syllable, index) => {
      for (const context of contextsOf(characters, index)) {
        votes.set(context, addTo(votes.get(context) ?? new Map(), syllable));
      }
    });
  }

  const readCharacter = (characters, index) => {
    const counts = contextsOf(characters, index)
      .map(context => votes.get(context))
      .find(Boolean);
    if (counts) {
      return bestOf(counts, ([, count]) => count)[0];
    }
    return characters[index] === '，' ? ',' : usualReading(characters[index]);
  };
  const costOf = word =>
    isOneCharacter(word) ? 1.1 : words.has(word) ? 1 : undefined;

  return traditional => {
    const characters = [...traditional];
    let index = 0;
    const parts = splitIntoWords(traditional, costOf).map(word => {
      const reading = words.get(word) ?? readCharacter(characters, index);
      index += [...word].length;
      return reading;
    });
    return parts.includes(null) ? null : parts.join(' ');
  };
};
