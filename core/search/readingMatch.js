import {syllablesOfReading} from './typedPinyin.js';

// On the scale of `costOfRank`: frequency can outweigh the small costs, never the large.
const COSTS = {
  toneLeftOut: 2,
  uForUmlaut: 7,
  toneAsSpoken: 6,
  neutralTone: 13,
  otherReadingOfWord: 10,
  otherReadingOfCharacter: 30,
  wrongTone: 100,
  wrongVowel: 200,
  wrongBreak: 300,
};

/** From this cost on, something that was typed does not fit the reading. */
export const MISMATCH_COST = COSTS.wrongTone;

const hasCharacterAt = (word, index, character) =>
  [word.simplified, word.traditional].some(
    spelling => spelling.match(/[\p{L}\p{N}]/gu)?.[index] === character,
  );

/** Returns whether tone sandhi turns `syllables[index]` of `word` into `typedTone`. */
const isSandhiTone = (typedTone, syllables, index, word) => {
  const {letters, tone} = syllables[index];
  const next = syllables[index + (syllables[index + 1]?.isErhua ? 2 : 1)];
  if (!next) {
    return false;
  }
  const isBeforeFallingTone = next.tone >= 4;
  if (letters === 'bu' && hasCharacterAt(word, index, '不')) {
    return isBeforeFallingTone && (typedTone === 2 || typedTone === 4);
  }
  if (letters === 'yi' && hasCharacterAt(word, index, '一')) {
    return typedTone === (isBeforeFallingTone ? 2 : 4);
  }
  return tone === 3 && typedTone === 2 && (next.tone === 3 || next.tone === 5);
};

const computeToneCost = (typedTone, syllables, index, word) => {
  const {tone} = syllables[index];
  if (typedTone === tone || tone === 0) {
    return 0;
  }
  if (typedTone === 0) {
    return tone === 5 ? 0 : COSTS.toneLeftOut;
  }
  if (isSandhiTone(typedTone, syllables, index, word)) {
    return COSTS.toneAsSpoken;
  }
  return index > 0 && (tone === 5 || typedTone === 5)
    ? COSTS.neutralTone
    : COSTS.wrongTone;
};

// After j, q, x and y, u and ü are the same sound, and there is no lue or nue but with ü.
const vowelCost = (typedUmlaut, {letters, hasUmlaut}) => {
  if (typedUmlaut === hasUmlaut || /^[jqxy]u|ue$/.test(letters)) {
    return 0;
  }
  return hasUmlaut ? COSTS.uForUmlaut : COSTS.wrongVowel;
};

const computeMatchCost = ({units, hasTones}, reading, word) => {
  const syllables = syllablesOfReading(reading);
  let cost = 0;
  let at = 0;
  for (let index = 0; index < syllables.length && at < units.length; index++) {
    if (units[at].isHanzi) {
      if (!hasCharacterAt(word, index, units[at++].letter)) {
        return null;
      }
      continue;
    }
    const syllable = syllables[index];
    const letters =
      syllable.isErhua && units[at].letter === 'e' ? 'er' : syllable.letters;
    const length = Math.min(letters.length, units.length - at);
    let tone = 0;
    let isUmlaut = false;
    for (let offset = 0; offset < length; offset++) {
      const unit = units[at++];
      if (unit.letter !== letters[offset]) {
        return null;
      }
      if (
        (unit.endsSyllable && offset < letters.length - 1) ||
        (tone && unit.tone)
      ) {
        cost += COSTS.wrongBreak;
      }
      tone ||= unit.tone;
      isUmlaut ||= unit.isUmlaut;
    }
    // In "nar3" the number after the r is the tone of na.
    if (syllables[index + 1]?.isErhua && units[at]?.tone < 5) {
      tone ||= units[at].tone;
    }
    cost += vowelCost(isUmlaut, syllable);
    if (hasTones && !(syllable.isErhua && index > 0)) {
      cost += computeToneCost(tone, syllables, index, word);
    }
  }
  return at === units.length ? cost : null;
};

/** The cost of finding a word by a reading that is not its main one. */
export const otherReadingCost = word =>
  word.reading.includes(' ')
    ? COSTS.otherReadingOfWord
    : COSTS.otherReadingOfCharacter;

/**
 * How far typed pinyin is from the start of a word's reading, or of its Taiwan
 * reading: 0 when every typed tone, ü and break fits, null when the letters don't.
 */
export const readingCost = (typed, word) => {
  const main = computeMatchCost(typed, word.reading, word);
  const taiwan =
    main !== 0 && word.taiwanReading
      ? computeMatchCost(typed, word.taiwanReading, word)
      : null;
  return taiwan === null
    ? main
    : Math.min(main ?? Infinity, taiwan + otherReadingCost(word));
};
