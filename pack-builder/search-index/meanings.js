import {englishWords, phraseOf} from '../../core/search/english/phrase.js';

const BRACKETED = /\((?:[^()]|\([^()]*\))*\)|\[[^\]]*\]/g;
const NOTE = '\u0000';
const LEAD_IN = /^\W*(lit|fig|esp|i\.e|e\.g)\.\s*/;
const HANZI_WITH_PINYIN = /\p{Script=Han}+( \S*[^\0-\x7f]\S*)?/gu;
const IS_ABOUT_THE_WORD =
  /^\W*(surname [A-Z]|see (also )?\p{Script=Han}|(\w+ )?variant of|used in \p{Script=Han}|also (written|pr)|Taiwan pr|abbr\. (for|of) \p{Script=Han})/u;

// "big, large" lists meanings; "Paris, capital of France" names one and describes it.
const splitAtCommas = clause => {
  const [first, ...others] = clause.split(/, /);
  const isList = others.every(
    other =>
      other.trim().split(' ').length <= 3 &&
      !/[A-Z]|\b(etc|or|and)\b/.test(other),
  );
  if (others.length === 0) {
    return [clause];
  }
  return isList ? [first, ...others, clause] : [first + NOTE, clause];
};

const meaningsOfSense = text =>
  text
    .replace(BRACKETED, NOTE)
    .split(/[;!?] /)
    .filter(clause => !IS_ABOUT_THE_WORD.test(clause))
    .flatMap(splitAtCommas)
    .map(clause => ({
      ...phraseOf(
        englishWords(
          clause.replace(LEAD_IN, '').replace(HANZI_WITH_PINYIN, ' '),
        ),
      ),
      isNarrowed: clause.includes(NOTE),
      isAffix: /^\W*-\w|\w-\W*$/.test(clause),
    }))
    .filter(({words}) => words.length > 0);

/** Each English phrase that an entry's senses give, with where it stands. */
export const meaningsOf = ({senses, glossary}) => [
  ...senses.flatMap((sense, senseIndex) =>
    meaningsOfSense(sense.text).map((meaning, position) => ({
      ...meaning,
      sense,
      senseIndex,
      position,
    })),
  ),
  ...meaningsOfSense(glossary ?? '').map(meaning => ({
    ...meaning,
    sense: {labels: []},
    senseIndex: 0,
    position: 1,
  })),
];

/** The words of an entry's bracketed notes. */
export const notedWords = ({senses}) =>
  senses.flatMap(({text}) =>
    englishWords(
      (text.match(BRACKETED) ?? []).join(' ').replace(HANZI_WITH_PINYIN, ' '),
    ),
  );
