import {englishWords, parsePhrase} from '../../core/search/english/phrase.js';

const BRACKETED = /\((?:[^()]|\([^()]*\))*\)|\[[^\]]*\]/g;
// Replaces a bracketed note, so that its clause is known to be narrowed.
const NOTE_MARK = '\u0000';
const LEAD_IN = /^\W*(lit|fig|esp|i\.e|e\.g)\.\s*/;
const HANZI = /\p{Script=Han}+/gu;
const AFFIX = /^\W*-\w|\w-\W*$/;
const SHORT_NOTE = /^[a-z ]*\([a-z' ]{1,14}\)[a-z ]*$/;
const CROSS_REFERENCE =
  /^\W*(surname [A-Z]|(\w+ )?(variant of|pr\.)|also written|(see|see also|used in|abbr\. for|abbr\. of) \p{Script=Han})/u;
// "listen to" also means "listen". Particles are not listed: "give up" does not mean "give".
const PREPOSITIONS = new Set('to of with about at for from that'.split(' '));
const PLACE_KINDS = new Set(['municipality', 'province', 'city']);

const isListItem = text =>
  text.trim().split(' ').length <= 3 && !/[A-Z]|\b(etc|or|and)\b/.test(text);

// "big, large" lists meanings; "Paris, capital of France" names one and describes it.
const splitAtCommas = clause => {
  const [first, ...others] = clause.split(', ');
  if (others.length === 0) {
    return [clause];
  }
  return others.every(isListItem)
    ? [first, ...others, clause]
    : [first + NOTE_MARK, clause];
};

const classifyClause = clause => {
  if (AFFIX.test(clause)) {
    return 'affix';
  }
  return clause.includes(NOTE_MARK) ? 'narrowed' : 'stated';
};

const hasOptionalLastWord = (clause, words) =>
  PREPOSITIONS.has(words.at(-1)) ||
  (PLACE_KINDS.has(words.at(-1)) && /^[A-Z]/.test(clause));

const extractSenseMeanings = (sense, senseIndex) => {
  const meanings = [];
  const addMeaning = ({words, isVerb}, derivation, clauseIndex) => {
    if (words.length > 0) {
      const phrase = words.join(' ');
      meanings.push({
        words,
        phrase,
        isVerb,
        derivation,
        sense,
        senseIndex,
        clauseIndex,
      });
    }
  };

  const clauses = sense.text
    .replace(BRACKETED, NOTE_MARK)
    .split(/[;!?] /)
    .filter(clause => !CROSS_REFERENCE.test(clause))
    .flatMap(splitAtCommas);
  clauses.forEach((clause, clauseIndex) => {
    const {words, isVerb} = parsePhrase(
      englishWords(clause.replace(LEAD_IN, '')),
    );
    addMeaning({words, isVerb}, classifyClause(clause), clauseIndex);
    if (hasOptionalLastWord(clause, words)) {
      addMeaning({words: words.slice(0, -1), isVerb}, 'implied', clauseIndex);
    }
  });

  // A short note may be part of the phrase: "(cooked) rice", "to brush (teeth)".
  sense.text.split('; ').forEach((clause, clauseIndex) => {
    if (SHORT_NOTE.test(clause)) {
      addMeaning(parsePhrase(englishWords(clause)), 'noted', clauseIndex);
    }
  });
  return meanings;
};

/**
 * Returns each English phrase in an entry's senses and menu glossary. `derivation`
 * is 'stated', 'narrowed', 'affix', 'implied' or 'noted'.
 */
export const extractMeanings = ({senses, glossary}) => {
  const meanings = senses.flatMap(extractSenseMeanings);
  if (glossary) {
    meanings.push(...extractSenseMeanings({text: glossary, labels: []}, 1));
  }
  return meanings;
};

/** Returns the words of an entry's bracketed notes. */
export const extractNoteWords = ({senses}) =>
  senses
    .flatMap(({text}) => text.match(BRACKETED) ?? [])
    .flatMap(note => englishWords(note.replace(HANZI, ' ')));
