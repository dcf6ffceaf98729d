import {KEY, MAX_RESULTS, byCost} from '../indexFormat.js';
import {isPinyin} from '../syllableOffsets.js';
import {listWordForms} from './forms.js';
import {findBestPosting, listMeaningLookups} from './lookups.js';
import {tokenizeEnglish, isContentWord, parsePhrase} from './phrase.js';

// A derived form follows the best non-verb sense of the query as typed, when that
// sense costs at most this much: "left" is 左 before 离开.
const MAX_OVERRIDING_COSTS = {
  plural: 35,
  pluralOnly: 70,
  verb: 35,
  degree: 50,
  adverb: 50,
  predicate: 70,
};
const MENTION_INFLECTIONS = new Set(['none', 'plural', 'verb', 'synonym']);
// A query with a match this cheap is a finished word, so its completions ("factory" for "fact") come last.
const MAX_FINISHED_WORD_COST = 45;
const COMPLETION_COSTS = {unfinished: 18, finished: 55};
// Matches of a finished word that cost more than this compete with the partial matches.
const MAX_ORDINARY_COST = 64;
// The words of an unlisted phrase precede obscure senses that happen to contain them all.
const SEPARATE_WORD_COST = 66;
const MAX_QUERY_WORDS = 12;

const listMentionKeys = typedWord =>
  listWordForms(typedWord)
    .filter(({inflection}) => MENTION_INFLECTIONS.has(inflection))
    .map(({word}) => KEY.mention(word));

// Array.concat is several times faster than flatMap on lists this long.
const concatLists = lists => [].concat(...lists);

const adjustCosts = (postings, extraCost, minCost = 0) =>
  postings.map(({rank, cost}) => ({
    rank,
    cost: Math.max(minCost, cost + extraCost),
  }));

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

/** Returns the postings of the senses that contain a key of each of `keyGroups`. */
const matchMentions = (keyGroups, getPostings) => {
  if (keyGroups.length === 0) {
    return [];
  }
  const limit = keyGroups.length === 1 ? MAX_RESULTS : Infinity;
  return keyGroups
    .map(keys => concatLists(keys.map(key => getPostings(key, limit))))
    .sort((a, b) => a.length - b.length)
    .reduce(intersectPair);
};

/** Returns the postings of `lookups`, cheapest first. `typedKey` is that of the uninflected query. */
const matchMeanings = (lookups, typedKey, getPostings) => {
  const typedCost = getPostings(typedKey, 1)[0]?.cost ?? Infinity;
  const lists = lookups
    .filter(({isFallback}) => !isFallback || typedCost === Infinity)
    .map(({key, extraCost, inflection}) => {
      const isOverridden = typedCost <= (MAX_OVERRIDING_COSTS[inflection] ?? 0);
      const minCost = isOverridden ? typedCost + 1 : 0;
      return adjustCosts(getPostings(key, MAX_RESULTS), extraCost, minCost);
    });
  return concatLists(lists).sort(byCost);
};

/** Returns the best posting of each word of a phrase, given the lookups of each word. */
const matchSeparateWords = (lookupsByWord, getPostings) =>
  lookupsByWord
    .map(lookups => findBestPosting(lookups, getPostings))
    .filter(Boolean)
    .map(({rank}) => ({rank, cost: SEPARATE_WORD_COST}));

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
  // Keys omit spaces, so "ni ne" would match "nine" unless the sense had to contain each word.
  const isSpacedPinyin = contentWords.length > 1 && typedWords.every(isPinyin);

  const rankMatches = getPostings => {
    const mentions = matchMentions(mentionKeyGroups, getPostings);
    const hasTypedWords = ({rank}) =>
      !isSpacedPinyin || mentions.some(mention => mention.rank === rank);
    const meanings = matchMeanings(
      meaningLookups,
      typedKey,
      getPostings,
    ).filter(hasTypedWords);
    const isFinished = meanings[0]?.cost <= MAX_FINISHED_WORD_COST;
    const completions = adjustCosts(
      getPostings(KEY.completions(typedKey)).filter(hasTypedWords),
      isFinished ? COMPLETION_COSTS.finished : COMPLETION_COSTS.unfinished,
    );
    const isUnlistedPhrase =
      meanings.length === 0 && completions.length === 0 && mentions.length > 0;
    const maxExactCost = isFinished ? MAX_ORDINARY_COST : Infinity;
    return {
      hasCompletions: completions.length > 0,
      exact: meanings.filter(({cost}) => cost <= maxExactCost),
      partial: concatLists([
        meanings.filter(({cost}) => cost > maxExactCost),
        mentions,
        completions,
        isUnlistedPhrase ? matchSeparateWords(lookupsByWord, getPostings) : [],
      ]),
    };
  };

  const lookups = [...meaningLookups, ...lookupsByWord.flat()];
  const meaningKeys = new Set(lookups.map(({key}) => key));
  return {
    keys: [...meaningKeys, ...mentionKeyGroups.flat(), ...completionKeys],
    rankMatches,
  };
};
