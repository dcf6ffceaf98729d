import {pinyin} from 'pinyin-pro';
import {isValidReading} from '../../core/pinyin/index.js';
import {addTo, bestOf} from '../collections.js';
import {fromTraditional} from './scripts.js';
import {isOneCharacter, splitIntoWords} from './splitIntoWords.js';

// Readings that a character has in phrases but rarely in compounds. `<>` marks the character.
const PHRASE_READINGS = [
  [/^.<得>.$|.<得>[住起了]$/u, 'de5'],
  [/.<都>[不没沒是会會让讓要有]/u, 'dou1'],
  [/<倒>(水|茶|酒|垃圾|過來)/u, 'dao4'],
];
const SUGGESTION_WEIGHT = 3;
const WORD_COST = 1400;
const CHARACTER_COST = 1150;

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
export const createReadingGenerator = (entries, frequencies) => {
  const words = new Map();
  const votes = new Map();
  for (const entry of entries) {
    const characters = [...entry.traditional];
    const reading = entry.reading.toLowerCase();
    const syllables = reading.split(' ');
    if (syllables.length !== characters.length || !isValidReading(reading)) {
      continue;
    }
    const known = words.get(entry.traditional);
    if (characters.length > 1 && (!known || known.isName || entry.preference)) {
      words.set(entry.traditional, entry);
    }
    syllables.forEach((syllable, index) => {
      for (const context of contextsOf(characters, index)) {
        votes.set(context, addTo(votes.get(context) ?? new Map(), syllable));
      }
    });
  }

  const readCharacter = (characters, index) => {
    const word = characters.join('');
    const markedWord = characters
      .with(index, `<${characters[index]}>`)
      .join('');
    const [, phraseReading] =
      PHRASE_READINGS.find(([pattern]) => pattern.test(markedWord)) ?? [];
    if (phraseReading) {
      return phraseReading;
    }
    const counts = contextsOf(characters, index)
      .map(context => votes.get(context))
      .find(Boolean);
    if (!counts) {
      return characters[index] === '，' ? ',' : usualReading(characters[index]);
    }
    if (counts.size === 1) {
      return [...counts.keys()][0];
    }
    const suggested = usualReading(fromTraditional(word))?.split(' ')[index];
    const [bestSyllable] = bestOf(counts, ([syllable, count]) =>
      syllable === suggested ? count * SUGGESTION_WEIGHT : count,
    );
    return bestSyllable;
  };
  const getCost = word => {
    if (isOneCharacter(word)) {
      return CHARACTER_COST;
    }
    const entry = words.get(word);
    return entry && WORD_COST - (frequencies.get(entry.simplified) ?? 0);
  };

  return traditional => {
    const characters = [...traditional];
    let index = 0;
    const parts = splitIntoWords(traditional, getCost).map(word => {
      const reading =
        words.get(word)?.reading.toLowerCase() ??
        readCharacter(characters, index);
      index += [...word].length;
      return reading;
    });
    return parts.includes(null) ? null : parts.join(' ');
  };
};
