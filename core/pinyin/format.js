import {ERHUA, parseSyllable} from './syllables.js';

/** The combining marks of tones 1 to 4. */
export const TONE_MARKS = ['\u0304', '\u0301', '\u030c', '\u0300'];

// a or e takes the mark, then the o of ou, then the last vowel, then m or n.
const TONE_BEARERS = [/[ae]/, /o(?=u)/, /[iouü](?![iouü])/, /[mn]/];

const markSyllable = ({letters, tone}) => {
  const text = letters.replace('v', 'ü');
  const bearer = TONE_BEARERS.find(pattern => pattern.test(text));
  return bearer && tone < 5
    ? text.replace(bearer, `$&${TONE_MARKS[tone - 1]}`).normalize('NFC')
    : text;
};

export const capitalize = text => text.charAt(0).toUpperCase() + text.slice(1);

export const isCapitalized = text => /^\p{Lu}/u.test(text);

const separatorBefore = (part, previous) => {
  if (!previous || /^[,，、-]$/.test(part.text) || previous.text === '-') {
    return '';
  }
  if (!part.syllable || !previous.syllable) {
    const isSpelledOut = /^\w\w$/.test(previous.text + part.text);
    return isSpelledOut ? '' : ' ';
  }
  if (isCapitalized(part.text)) {
    return ' ';
  }
  return /^[aoe]/.test(part.syllable.letters) ? "'" : '';
};

const writePart = ({text, syllable}) => {
  if (!syllable) {
    return text.replace(/[，、]/, ',').replace(/^(\D{2,})[1-5]$/, '$1');
  }
  const marked = markSyllable(syllable);
  return isCapitalized(text) && syllable.letters !== ERHUA
    ? capitalize(marked)
    : marked;
};

/**
 * Writes one word's numbered reading with marks: `Xi1 an1` → `Xī'ān`. A capital
 * starts a new word, as in `Máo Zédōng`. CC-CEDICT's unknown `xx5` is left out.
 */
export const formatReading = reading =>
  reading
    .split(/[\s·]+/)
    .filter(text => text && text !== 'xx5')
    .map(text => ({text, syllable: parseSyllable(text)}))
    .map(
      (part, index, parts) =>
        separatorBefore(part, parts[index - 1]) + writePart(part),
    )
    .join('');

/** Numbered or marked pinyin as bare lower-case letters, ü as u: `nu:3 er2` → `nuer`. */
export const plainPinyin = pinyin =>
  pinyin
    .normalize('NFD')
    .toLowerCase()
    .replace(/([a-z]):?[1-5]/g, '$1')
    .replace(/[^a-z0-9]/g, '');
