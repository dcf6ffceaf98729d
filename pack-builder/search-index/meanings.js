import {
  tokenizeEnglish,
  parsePhrase,
} from '../../core/search/english/phrase.js';

const BRACKETED = /\((?:[^()]|\([^()]*\))*\)|\[[^\]]*\]/g;
// Replaces a bracketed note, so that its clause is known to be narrowed.
const NOTE_MARK = '\u0000';
const LEAD_IN = /^\W*(lit|fig|esp|i\.e|e\.g)\.\s*/;
const HANZI_OR_NUMBER = /\p{Script=Han}+|\b\d+\b/gu;
const AFFIX = /^\W*-\w|\w-\W*$/;
const SHORT_NOTE = /^[a-z ]*\([a-z' ]{1,14}\)[a-z ]*$/;
const ABBREVIATION_NOTE = /\w \(([A-Z]{2,5})\)/;
const CROSS_REFERENCE =
  /^\W*(surname [A-Z]|(\w+ )?(variant of|pr\.)|also written|(see|see also|used in|abbr\. for|abbr\. of) \p{Script=Han})/u;
// "listen to" also means "listen". Particles are not listed: "give up" does not mean "give".
const PREPOSITIONS = new Set('to of with about at for from that'.split(' '));
const NAME_KINDS = new Set([
  'municipality',
  'province',
  'city',
  'language',
  'person',
  'people',
]);
// Chinese has no everyday word for "brother" or "cousin" in general.
const QUALIFIED_RELATIVE =
  /^((older|elder|younger|maternal|paternal|male|female) )+(brother|sister|cousin|uncle|aunt|grand\w+)$/;
// "to have a fever" is the translation of "fever".
const HAVING = /^to have an? \w+$/;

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

/** Returns the shorter phrase that `words` imply, or an empty array. */
const getImpliedWords = (clause, {words, isVerb}) => {
  const lastWord = words.at(-1);
  const isClassifiedName = NAME_KINDS.has(lastWord) && /^[A-Z]/.test(clause);
  if (PREPOSITIONS.has(lastWord) || isClassifiedName) {
    return words.slice(0, -1);
  }
  if (QUALIFIED_RELATIVE.test(words.join(' '))) {
    return [lastWord];
  }
  // "to get on or into" implies "to get on".
  return isVerb && words.at(-2) === 'or' ? words.slice(0, -2) : [];
};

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
    .split(/[;!?],? /)
    .filter(clause => !CROSS_REFERENCE.test(clause))
    .flatMap(splitAtCommas);
  clauses.forEach((clause, clauseIndex) => {
    const {words, isVerb} = parsePhrase(
      tokenizeEnglish(clause.replace(LEAD_IN, '')),
    );
    addMeaning({words, isVerb}, classifyClause(clause), clauseIndex);
    addMeaning(
      {words: getImpliedWords(clause, {words, isVerb}), isVerb},
      'implied',
      clauseIndex,
    );
    if (HAVING.test(clause)) {
      addMeaning(
        {words: words.slice(1), isVerb: false},
        'implied',
        clauseIndex,
      );
    }
  });

  // A short note may be part of the phrase: "(cooked) rice", "to brush (teeth)".
  sense.text.split('; ').forEach((clause, clauseIndex) => {
    if (SHORT_NOTE.test(clause)) {
      addMeaning(parsePhrase(tokenizeEnglish(clause)), 'noted', clauseIndex);
    }
    const [, abbreviation] = clause.match(ABBREVIATION_NOTE) ?? [];
    if (abbreviation) {
      addMeaning(
        parsePhrase(tokenizeEnglish(abbreviation)),
        'implied',
        clauseIndex,
      );
    }
  });
  return meanings;
};

/** Returns each clause of the gloss as a sense. A written gloss can reorder the senses or add to them. */
const splitGloss = ({gloss, senses}) =>
  gloss.split(/; (?![^(]*\))/).map(text => {
    const source = senses.find(sense => sense.text.includes(text));
    return {labels: [], ...source, text};
  });

export const extractGlossMeanings = entry =>
  splitGloss(entry).flatMap(extractSenseMeanings);

/**
 * Returns each English phrase in the senses, gloss and menu glossary of `entry`.
 * `derivation` is 'stated', 'narrowed', 'affix', 'implied' or 'noted'.
 */
export const extractMeanings = entry => {
  const {senses, gloss, glossary, frequency} = entry;
  const meanings = senses.flatMap(extractSenseMeanings);
  if (frequency > 0 && !senses[0].text.startsWith(gloss)) {
    meanings.push(...extractGlossMeanings(entry));
  }
  if (glossary) {
    meanings.push(...extractSenseMeanings({text: glossary, labels: []}, 1));
  }
  return meanings;
};

/** Returns the meanings of `definitions`, which are plain strings in sense order. */
export const extractDefinitionMeanings = definitions =>
  definitions.flatMap((text, index) =>
    extractSenseMeanings({text, labels: []}, index),
  );

/** Returns the words of an entry's bracketed notes. */
export const extractNoteWords = ({senses}) =>
  senses
    .flatMap(({text}) => text.match(BRACKETED) ?? [])
    .flatMap(note => tokenizeEnglish(note.replace(HANZI_OR_NUMBER, ' ')));
