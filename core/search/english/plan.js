import {KEY, MAX_RESULTS, byCost} from '../indexFormat.js';
import {americanWord} from './british.js';
import {listWordForms} from './forms.js';
import {
  LONGEST_PHRASE,
  tokenizeEnglish,
  isContentWord,
  parsePhrase,
} from './phrase.js';

// The cost of reaching a verb sense, or any other sense, from each form of the query.
const FORM_COSTS = {
  none: {verb: 2, other: 0},
  infinitive: {verb: 0, other: 60},
  noun: {verb: 45, other: 0},
  synonym: {verb: 6, other: 6},
  british: {verb: 30, other: 5},
  plural: {verb: 18, other: 12},
  verb: {verb: 14, other: 45},
  degree: {verb: 60, other: 28},
  adverb: {verb: 60, other: 28},
  predicate: {verb: 30, other: 30},
};
// A derived form follows the best non-verb sense of the query as typed, when that
// sense costs at most this much: "left" is 左边 before 离开, and "butter" is not "more but".
const MAX_OVERRIDING_COSTS = {
  plural: 35,
  verb: 35,
  degree: 50,
  adverb: 50,
  predicate: 70,
};
const MENTION_INFLECTIONS = new Set(['none', 'plural', 'verb', 'synonym']);
const COMPLETION_COST = 18;
// The words of an unlisted phrase precede obscure senses that happen to contain them all.
const SEPARATE_WORD_COST = 70;
const MAX_QUERY_WORDS = 12;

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

const listMeaningLookups = typedWords =>
  listPhraseForms(typedWords).flatMap(({letters, inflection}) => {
    const {verb, other} = FORM_COSTS[inflection];
    return [
      {key: KEY.meaning(letters, false), extraCost: other, inflection},
      {key: KEY.meaning(letters, true), extraCost: verb, inflection},
    ];
  });

const listMentionKeys = typedWord =>
  listWordForms(typedWord)
    .filter(({inflection}) => MENTION_INFLECTIONS.has(inflection))
    .map(({word}) => KEY.mention(word));

const adjustCosts = (postings, {extraCost, minCost = 0}) =>
  postings
    .slice(0, MAX_RESULTS)
    .map(({rank, cost}) => ({rank, cost: Math.max(minCost, cost + extraCost)}));

/** Returns the ranks that are in both lists, each with the higher of its two costs. */
const intersectPair = (first, second) => {
  const costsByRank = new Map(first.map(({rank, cost}) => [rank, cost]));
  return second
    .filter(({rank}) => costsByRank.has(rank))
    .map(({rank, cost}) => ({
      rank,
      cost: Math.max(cost, costsByRank.get(rank)),
    }));
};

const intersectPostings = lists =>
  lists.length === 0
    ? []
    : lists.sort((a, b) => a.length - b.length).reduce(intersectPair);

/** Returns the best posting of each word of a phrase, given the lookups of each word. */
const matchSeparateWords = (lookupsByWord, getPostings) =>
  lookupsByWord.flatMap(lookups => {
    const [best] = lookups
      .flatMap(lookup =>
        adjustCosts(getPostings(lookup.key).slice(0, 1), lookup),
      )
      .sort(byCost);
    return best ? [{rank: best.rank, cost: SEPARATE_WORD_COST}] : [];
  });

/**
 * Plans the search for `query` as English. Returns the index `keys` to read, and
 * `rankMatches(getPostings)`, which returns the postings of the senses that equal
 * the query (`exact`) and of those that contain or complete it (`partial`).
 */
export const planEnglish = query => {
  const typedWords = tokenizeEnglish(query).slice(0, MAX_QUERY_WORDS);
  const {words} = parsePhrase(typedWords);
  const meaningLookups = listMeaningLookups(typedWords);
  const contentWords = words.filter(isContentWord);
  const mentionKeyGroups = contentWords.map(listMentionKeys);
  const lookupsByWord =
    contentWords.length > 1
      ? contentWords.map(word => listMeaningLookups([word]))
      : [];
  const typedKey = KEY.meaning(words.join(''), false);
  const completionKeys = words.length > 0 ? [KEY.completions(typedKey)] : [];

  const rankMatches = getPostings => {
    // Array.concat is several times faster than flatMap on lists this long.
    const concatPostings = keys => [].concat(...keys.map(getPostings));
    const typedCost = getPostings(typedKey)[0]?.cost ?? Infinity;
    const exact = meaningLookups.flatMap(({key, extraCost, inflection}) => {
      const isOverridden = typedCost <= (MAX_OVERRIDING_COSTS[inflection] ?? 0);
      const minCost = isOverridden ? typedCost + 1 : 0;
      return adjustCosts(getPostings(key), {extraCost, minCost});
    });
    const mentions = intersectPostings(mentionKeyGroups.map(concatPostings));
    const completions = adjustCosts(concatPostings(completionKeys), {
      extraCost: COMPLETION_COST,
    });
    const isUnlistedPhrase =
      exact.length === 0 && completions.length === 0 && mentions.length > 0;
    const separateWords = isUnlistedPhrase
      ? matchSeparateWords(lookupsByWord, getPostings)
      : [];
    return {
      exact: exact.sort(byCost),
      partial: [
        ...mentions.sort(byCost).slice(0, MAX_RESULTS),
        ...completions,
        ...separateWords,
      ],
    };
  };

  const lookups = [...meaningLookups, ...lookupsByWord.flat()];
  const meaningKeys = new Set(lookups.map(({key}) => key));
  return {
    keys: [...meaningKeys, ...mentionKeyGroups.flat(), ...completionKeys],
    rankMatches,
  };
};
