import {KEY, byCost} from '../indexFormat.js';
import {americanWord} from './british.js';
import {listWordForms} from './forms.js';
import {LONGEST_PHRASE, parsePhrase} from './phrase.js';

// The cost of reaching a verb sense, or any other sense, from each form of the query.
const FORM_COSTS = {
  none: {verb: 2, other: 0},
  infinitive: {verb: 0, other: 60},
  noun: {verb: 45, other: 0},
  synonym: {verb: 6, other: 6},
  british: {verb: 30, other: 5},
  plural: {verb: 18, other: 12},
  pluralOnly: {verb: 24, other: 24},
  verb: {verb: 14, other: 45},
  degree: {verb: 60, other: 28},
  adverb: {verb: 60, other: 28},
  predicate: {verb: 30, other: 30},
};

const ARTICLE = /^(a|an|the) /;
const SUBJECT = /^(im|youre|its|it is|i|my) (?=\S)/;

const classifyTypedForm = (typedWords, {isVerb}) => {
  if (isVerb) {
    return 'infinitive';
  }
  return ARTICLE.test(typedWords.join(' ')) ? 'noun' : 'none';
};

/** Returns the `{letters, inflection}` forms under which the query may be indexed. */
const listPhraseForms = typedWords => {
  const phrase = parsePhrase(typedWords);
  const {words} = phrase;
  if (words.length > LONGEST_PHRASE) {
    return [];
  }
  const typedInflection = classifyTypedForm(typedWords, phrase);
  const forms = words.flatMap((typedWord, index) =>
    listWordForms(typedWord).map(({word, inflection}) => ({
      letters: [...words.slice(0, index), word, ...words.slice(index + 1)].join(
        '',
      ),
      inflection: inflection === 'none' ? typedInflection : inflection,
    })),
  );
  const americanWords = forms.map(({letters}) => americanWord(letters));
  for (const letters of americanWords.filter(Boolean)) {
    forms.push({letters, inflection: 'british'});
  }
  // "I'm hungry" is listed as "hungry".
  const text = words.join(' ');
  if (SUBJECT.test(text)) {
    forms.push({
      letters: text.replace(SUBJECT, '').replaceAll(' ', ''),
      inflection: 'predicate',
    });
  }
  return forms;
};

/**
 * Returns the `{key, extraCost, inflection, isFallback}` of each sense that `typedWords` may
 * equal. A fallback has the wrong part of speech for its inflection ("her" for "herring").
 */
export const listMeaningLookups = typedWords =>
  listPhraseForms(typedWords).flatMap(({letters, inflection}) => {
    const {verb, other} = FORM_COSTS[inflection];
    return [
      {
        key: KEY.meaning(letters, false),
        extraCost: other,
        inflection,
        isFallback: inflection === 'verb',
      },
      {
        key: KEY.meaning(letters, true),
        extraCost: verb,
        inflection,
        isFallback: inflection === 'degree' || inflection === 'adverb',
      },
    ];
  });

/** Returns the cheapest posting of `lookups`, or undefined. */
export const findBestPosting = (lookups, getPostings) =>
  lookups
    .flatMap(({key, extraCost}) =>
      getPostings(key, 1).map(({rank, cost}) => ({
        rank,
        cost: cost + extraCost,
      })),
    )
    .sort(byCost)[0];
