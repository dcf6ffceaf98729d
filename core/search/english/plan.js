import {KEY, MAX_RESULTS, byCost} from '../indexFormat.js';
import {americanWord} from './british.js';
import {listWordForms} from './forms.js';
import {
  LONGEST_PHRASE,
  englishWords,
  isContentWord,
  parsePhrase,
} from './phrase.js';

// What it costs to reach a verb's sense, or any other, from a form of the word.
const FORM_COSTS = {
  none: {verb: 0, other: 0},
  infinitive: {verb: 0, other: 45},
  synonym: {verb: 6, other: 6},
  british: {verb: 8, other: 5},
  plural: {verb: 18, other: 12},
  verb: {verb: 14, other: 45},
  degree: {verb: 60, other: 28},
};
const MENTION_COST = 0;
const COMPLETION_COST = 18;
const MOST_WORDS = 12;

const phraseForms = ({words, isVerb}) => {
  const forms = words.flatMap((typed, index) =>
    listWordForms(typed).map(({word, inflection}) => ({
      letters: words.map((other, at) => (at === index ? word : other)).join(''),
      inflection: isVerb && inflection === 'none' ? 'infinitive' : inflection,
    })),
  );
  const american = forms
    .map(({letters}) => ({
      letters: americanWord(letters),
      inflection: 'british',
    }))
    .filter(({letters}) => letters);
  return [...forms, ...american];
};

const meaningCosts = phrase => {
  const costs = new Map();
  const add = (key, cost) =>
    costs.set(key, Math.min(cost, costs.get(key) ?? cost));
  if (phrase.words.length <= LONGEST_PHRASE) {
    for (const {letters, inflection} of phraseForms(phrase)) {
      add(KEY.meaning(letters, false), FORM_COSTS[inflection].other);
      add(KEY.meaning(letters, true), FORM_COSTS[inflection].verb);
    }
  }
  return costs;
};

const withExtraCost = (postings, extra) =>
  postings
    .slice(0, MAX_RESULTS)
    .map(({rank, cost}) => ({rank, cost: cost + extra}));

const inEveryList = lists =>
  lists.length === 0
    ? []
    : lists
        .sort((a, b) => a.length - b.length)
        .reduce((kept, list) => {
          const costs = new Map(kept.map(({rank, cost}) => [rank, cost]));
          return list
            .filter(({rank}) => costs.has(rank))
            .map(({rank, cost}) => ({
              rank,
              cost: Math.max(cost, costs.get(rank)),
            }));
        });

/**
 * The keys to read for a query taken as English, and `rank(postingsOf)`, which
 * gives the senses that are the query (`exact`) and those that hold or complete it.
 */
export const planEnglish = query => {
  const phrase = parsePhrase(englishWords(query).slice(0, MOST_WORDS));
  const meanings = meaningCosts(phrase);
  const mentions = phrase.words.filter(isContentWord).map(typed =>
    listWordForms(typed)
      .filter(({inflection}) => inflection !== 'degree')
      .map(({word}) => KEY.mention(word)),
  );
  const letters = phrase.words.join('');
  const completions = letters ? [KEY.completions(KEY.meaning(letters))] : [];

  return {
    keys: [...meanings.keys(), ...mentions.flat(), ...completions],
    rank: postingsOf => {
      const union = keys => [].concat(...keys.map(postingsOf));
      return {
        exact: []
          .concat(
            ...[...meanings].map(([key, cost]) =>
              withExtraCost(postingsOf(key), cost),
            ),
          )
          .sort(byCost),
        partial: [
          ...withExtraCost(
            inEveryList(mentions.map(union)).sort(byCost),
            MENTION_COST,
          ),
          ...withExtraCost(union(completions), COMPLETION_COST),
        ],
      };
    },
  };
};
