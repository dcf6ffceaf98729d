const HANZI = /\p{Script=Han}/u;

// A Latin word, a number or an emoji is never cut in two.
const UNIT =
  /[\p{Script=Latin}\p{Nd}][\p{Script=Latin}\p{Nd}\p{M}]*|\P{Script=Han}|\p{Script=Han}/gu;

const LONGEST_WORD = 8;

export const hasHanzi = text => HANZI.test(text);

/** Radicals and compatibility ideographs become the hanzi that they look like. */
export const unitsOf = text =>
  (text.match(UNIT) ?? []).map(unit =>
    hasHanzi(unit) ? unit.normalize('NFKC') : unit,
  );

/** The spellings with hanzi that start at one unit, shortest first. */
export const spellingsAt = (units, start) => {
  const spellings = [];
  const last = Math.min(units.length, start + LONGEST_WORD);
  let text = '';
  for (let end = start + 1; end <= last; end++) {
    if (!/^[\p{L}\p{N}]/u.test(units[end - 1])) {
      break;
    }
    text += units[end - 1];
    if (hasHanzi(text)) {
      spellings.push({text, end});
    }
  }
  return spellings;
};

/** Every spelling that segmenting these texts may look up, to fetch them at once. */
export const spellingsIn = texts => {
  const spellings = new Set();
  for (const units of texts.map(unitsOf)) {
    units.forEach((_, start) =>
      spellingsAt(units, start).forEach(({text}) => spellings.add(text)),
    );
  }
  return [...spellings];
};
