import {addTo} from '../collections.js';
import {usualReading} from '../entries/generateReading.js';
import {toTraditional} from '../entries/scripts.js';
import {isOneCharacter} from '../entries/splitIntoWords.js';

const RARE_LABELS = [
  'archaic',
  'old',
  'literary',
  'dialect',
  'Cantonese',
  'rare',
];
const RARE_TEXT = /^\(?(used in|(old|archaic|ancient|Japanese) variant of) /;

export const hasOnlyRareSenses = ({senses}) =>
  senses.every(
    ({text, labels}) =>
      RARE_TEXT.test(text) || labels.some(label => RARE_LABELS.includes(label)),
  );

/** How much each traditional character is used with each reading inside longer words. */
const countUseInCompounds = (entries, frequencies) => {
  const use = new Map();
  for (const {simplified, traditional, reading} of entries) {
    const syllables = reading.toLowerCase().split(' ');
    if (syllables.length > 1 && frequencies.has(simplified)) {
      const weight = 10 ** (frequencies.get(simplified) / 200);
      [...traditional].forEach((character, index) =>
        addTo(use, character + syllables[index], weight),
      );
    }
  }
  return use;
};

/**
 * Scores an entry against others of its spelling: the highest is the everyday one.
 * It reads only npm sources, so that every build makes the same choice.
 */
export const createEverydayScore = (entries, writtenFrequencies) => {
  const use = countUseInCompounds(
    entries.filter(entry => entry.source === 'cedict'),
    writtenFrequencies,
  );
  const soundScore = ({simplified, traditional, reading}) =>
    isOneCharacter(simplified)
      ? 6 * (reading === usualReading(simplified)) +
        4 * Math.log10(1 + (use.get(traditional + reading) ?? 0))
      : 3 * reading.endsWith('5') + 2 * (reading === usualReading(simplified));

  return entry =>
    1000 * (entry.preference ?? 0) -
    200 * hasOnlyRareSenses(entry) -
    100 * entry.isName -
    50 * entry.senses.every(sense => sense.pointer) +
    soundScore(entry) +
    2 * (entry.traditional === toTraditional(entry.simplified)) +
    Math.min(entry.senses.length, 5) / 2;
};
