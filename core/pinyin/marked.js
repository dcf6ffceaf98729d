import {TONE_MARKS, capitalize, isCapitalized} from './format.js';
import {ERHUA, LONGEST_SYLLABLE, SYLLABLES, isSyllable} from './syllables.js';

const TONE_MARK = new RegExp(TONE_MARKS.join('|'), 'g');

const readSyllable = text => {
  const decomposed = text.normalize('NFD').toLowerCase();
  const marks = decomposed.match(TONE_MARK) ?? [];
  const letters = decomposed.replace(TONE_MARK, '').replace('u\u0308', 'v');
  const tone = TONE_MARKS.indexOf(marks[0]) + 1 || 5;
  const isAbbreviation = /^[A-Z]+$/.test(text);
  return marks.length < 2 && isSyllable(letters) && !isAbbreviation
    ? {text, letters, tone}
    : null;
};

// Inside a word, a, o and e start a syllable only where an apostrophe was forgotten.
const costOf = ({letters}, start) =>
  1 +
  (start > 0 && /^[aoe]/.test(letters) ? 2 : 0) +
  (SYLLABLES.has(letters) || letters === ERHUA ? 0 : 4);

const splitWord = word => {
  const units = word.match(/\p{L}\p{M}*/gu);
  const best = [{cost: 0, syllables: []}];
  for (let end = 1; end <= units.length; end++) {
    for (
      let start = Math.max(0, end - LONGEST_SYLLABLE);
      start < end;
      start++
    ) {
      const syllable =
        best[start] && readSyllable(units.slice(start, end).join(''));
      const cost = syllable && best[start].cost + costOf(syllable, start);
      if (syllable && cost < (best[end]?.cost ?? Infinity)) {
        best[end] = {cost, syllables: [...best[start].syllables, syllable]};
      }
    }
  }
  return best[units.length]?.syllables;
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
