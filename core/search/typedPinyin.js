import {ERHUA, TONE_MARKS, parseSyllable} from '../pinyin/index.js';
import {hasHanzi} from '../segmentation/index.js';

const BREVE = '\u0306';
const CIRCUMFLEX = '\u0302';
const DIAERESIS = '\u0308';

const toneOfMark = mark =>
  mark === BREVE || mark === CIRCUMFLEX ? 3 : TONE_MARKS.indexOf(mark) + 1;

const newUnit = character => ({
  letter: character === 'v' ? 'u' : character,
  isHanzi: hasHanzi(character),
  isUmlaut: character === 'v',
  tone: 0,
  endsSyllable: false,
});

/**
 * Reads a clean query as pinyin, maybe among hanzi, without deciding where its
 * syllables end: one unit for each letter or hanzi, with the tone, ü or break
 * typed at it. `letters` is its key, with ü as u. Null if it cannot be pinyin.
 */
export const parseTypedPinyin = query => {
  const units = [];
  for (const character of query.normalize('NFD')) {
    const last = units[units.length - 1];
    if (/[a-z]/.test(character) || hasHanzi(character)) {
      units.push(newUnit(character));
    } else if (
      /[0-5]/.test(character) &&
      last &&
      !last.isHanzi &&
      !(last.tone && last.endsSyllable)
    ) {
      last.tone = Number(character) || 5;
      last.endsSyllable = true;
    } else if (/[\p{L}\p{N}]/u.test(character)) {
      return null;
    } else if (
      last?.letter === 'u' &&
      (character === DIAERESIS || character === ':')
    ) {
      last.isUmlaut = true;
    } else if (last && /\p{M}/u.test(character)) {
      last.tone = toneOfMark(character);
    } else if (last) {
      last.endsSyllable = true;
    }
  }
  if (units.length === 0) {
    return null;
  }
  // Punctuation after the last letter is stray, not a syllable break.
  units[units.length - 1].endsSyllable &&= units[units.length - 1].tone > 0;
  return {
    units,
    letters: units.map(unit => unit.letter).join(''),
    hasTones: units.some(unit => unit.tone > 0),
    isBare: !units.some(
      unit => unit.tone || unit.isUmlaut || unit.endsSyllable,
    ),
  };
};

const syllableCache = new Map();

const createSyllable = part => {
  const {letters, tone} = parseSyllable(part) ?? {
    letters: part.toLowerCase().replace(/[^a-z]/g, ''),
    tone: 0,
  };
  return {
    letters: letters.replace(/v/g, 'u'),
    hasUmlaut: letters.includes('v'),
    isErhua: letters === ERHUA && tone > 0,
    tone,
  };
};

const toSyllable = part => {
  let syllable = syllableCache.get(part);
  if (!syllable) {
    syllable = createSyllable(part);
    syllableCache.set(part, syllable);
  }
  return syllable;
};

/** A numbered reading in the terms of `parseTypedPinyin`. */
export const syllablesOfReading = reading =>
  reading
    .split(' ')
    .map(toSyllable)
    .filter(({letters}) => letters);

/** The letters that a reading is typed with: two ways for erhua, as r and as er. */
export const lettersOfReading = reading => {
  const syllables = syllablesOfReading(reading);
  const spell = erhua =>
    syllables.map(({letters, isErhua}) => (isErhua ? erhua : letters)).join('');
  return [...new Set([spell('r'), spell('er')])].filter(Boolean);
};
