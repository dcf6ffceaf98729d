import {TONE_MARKS, capitalize, isCapitalized} from './format.js';
import {ERHUA, LONGEST_SYLLABLE, SYLLABLES, isSyllable} from './syllables.js';

/** Parses one letter with its marks. `tone` is 0 without a tone mark, and ü becomes v. */
const parseLetter = text => {
  const decomposed = text.normalize('NFD').toLowerCase();
  const tone = TONE_MARKS.findIndex(mark => decomposed.includes(mark)) + 1;
  const toneless = tone
    ? decomposed.replace(TONE_MARKS[tone - 1], '')
    : decomposed;
  return {text, letters: toneless === 'u\u0308' ? 'v' : toneless, tone};
};

/** Returns the syllables that can begin at `units[start]`, each with its `end` index. */
const listSyllablesAt = (units, start) => {
  const syllables = [];
  let text = '';
  let letters = '';
  let tone = 0;
  for (const unit of units.slice(start, start + LONGEST_SYLLABLE)) {
    if (tone && unit.tone) {
      break;
    }
    text += unit.text;
    letters += unit.letters;
    tone ||= unit.tone;
    const isAbbreviation = /^[A-Z]+$/.test(text);
    if (isSyllable(letters) && !isAbbreviation) {
      syllables.push({
        text,
        letters,
        tone: tone || 5,
        end: start + letters.length,
      });
    }
  }
  return syllables;
};

// Inside a word, a, o and e start a syllable only where an apostrophe was forgotten.
const computeSyllableCost = ({letters}, start) =>
  1 +
  (start > 0 && /^[aoe]/.test(letters) ? 2 : 0) +
  (SYLLABLES.has(letters) || letters === ERHUA ? 0 : 4);

const splitWord = word => {
  const units = word.match(/\p{L}\p{M}*/gu).map(parseLetter);
  const bestByEnd = [{cost: 0, syllables: []}];
  for (let start = 0; start < units.length; start++) {
    const prefix = bestByEnd[start];
    if (!prefix) {
      continue;
    }
    for (const syllable of listSyllablesAt(units, start)) {
      const cost = prefix.cost + computeSyllableCost(syllable, start);
      if (cost < (bestByEnd[syllable.end]?.cost ?? Infinity)) {
        bestByEnd[syllable.end] = {
          cost,
          syllables: [...prefix.syllables, syllable],
        };
      }
    }
  }
  return bestByEnd[units.length]?.syllables;
};

const splitMarked = pinyin =>
  (pinyin.match(/(?:\p{L}\p{M}*)+|\P{L}+/gu) ?? []).flatMap(
    run => (/^\p{L}/u.test(run) && splitWord(run)) || [{text: run, tone: null}],
  );

/**
 * Cuts marked pinyin into `{text, tone}` spans that join back to the input. The
 * tone is 1–5 (5 for the r of erhua), or null for what is no syllable.
 */
export const toneSpans = pinyin =>
  splitMarked(pinyin).map(({text, tone}) => ({text, tone}));

/** The reverse of `formatReading`: `nǚ'ér` → `nu:3 er2`; null if it is not all pinyin. */
export const numberedReading = pinyin => {
  const parts = splitMarked(pinyin).filter(({text}) => /[\p{L}\d]/u.test(text));
  if (parts.length === 0 || parts.some(({tone}) => tone === null)) {
    return null;
  }
  return parts
    .map(({text, letters, tone}) => {
      const numbered = letters.replace('v', 'u:') + tone;
      return isCapitalized(text) ? capitalize(numbered) : numbered;
    })
    .join(' ');
};
