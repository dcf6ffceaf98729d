import nzh from 'nzh/cn';

const UNITS =
  `zero one two three four five six seven eight nine ten eleven twelve
  thirteen fourteen fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const SCALES = [
  ['billion', 1e9],
  ['million', 1e6],
  ['thousand', 1e3],
  ['hundred', 100],
];

const CARDINAL = /^(0|[1-9]\d{0,11}|[1-9]\d{0,2}(,\d{3}){1,3})(\.\d{1,6})?$/;
const ORDINAL = /^([1-9]\d{0,3})(st|nd|rd|th)$/;

const parseBelowHundred = words => {
  const [first, second] = words;
  if (words.length === 1 && UNITS.includes(first)) {
    return UNITS.indexOf(first);
  }
  if (words.length > 2 || !TENS.includes(first)) {
    return NaN;
  }
  const tens = 20 + 10 * TENS.indexOf(first);
  if (words.length === 1) {
    return tens;
  }
  const unit = UNITS.indexOf(second);
  return unit >= 1 && unit <= 9 ? tens + unit : NaN;
};

/** Returns the value of English number `words`, or NaN. */
const parseNumberWords = words => {
  for (const [name, scale] of SCALES) {
    const index = words.indexOf(name);
    if (index >= 0) {
      const multiplier = parseNumberWords(words.slice(0, index));
      const rest = words.slice(index + (words[index + 1] === 'and' ? 2 : 1));
      const remainder = rest.length > 0 ? parseNumberWords(rest) : 0;
      const isWellFormed = multiplier < 1000 && remainder < scale;
      return isWellFormed ? multiplier * scale + remainder : NaN;
    }
  }
  return parseBelowHundred(words);
};

// A leading 2 is 两 before 百, 千, 万 and 亿.
const formatCardinal = digits =>
  nzh.encodeS(digits).replace(/^二(?=[百千万亿])/, '两');

/**
 * Returns the hanzi of a normalized `query` that is a number ("365", "3rd", "twenty-one"),
 * or null. A single English word is left to the English search.
 */
export const toChineseNumeral = query => {
  if (CARDINAL.test(query)) {
    return formatCardinal(query.replaceAll(',', ''));
  }
  const [, ordinalDigits] = query.match(ORDINAL) ?? [];
  if (ordinalDigits) {
    return `第${nzh.encodeS(ordinalDigits)}`;
  }
  const words = query.split(/[ -]/);
  const value = words.length > 1 ? parseNumberWords(words) : NaN;
  return Number.isNaN(value) ? null : formatCardinal(String(value));
};
