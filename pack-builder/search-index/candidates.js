import {SYLLABLES} from '../../core/pinyin/index.js';
import {listBaseForms} from '../../core/search/english/forms.js';
import {
  LONGEST_PHRASE,
  tokenizeEnglish,
} from '../../core/search/english/phrase.js';
import {COSTS, computeMeaningCost} from './englishCosts.js';
import {extractGlossMeanings} from './meanings.js';

// A candidate is a `{phrase, isVerb, cost}` under which an entry is indexed.

export const isShortPhrase = ({words}) => words.length <= LONGEST_PHRASE;

// "Shi, a river in Henan" would make the query "shi" English as well as pinyin.
const isRomanizedName = ({phrase, sense}) =>
  SYLLABLES.has(phrase) && !sense.text.includes(phrase);

/** Returns the known singulars of `phrase`, whose last word may be a plural. */
export const listSingulars = (phrase, knownPhrases) =>
  listBaseForms(phrase)
    .filter(form => form.inflection === 'plural' && knownPhrases.has(form.word))
    .map(form => form.word);

const toCandidate = (meaning, extraCost = 0) => ({
  phrase: meaning.phrase,
  isVerb: meaning.isVerb,
  cost: computeMeaningCost(meaning) + extraCost,
});

/** Returns a function from a meaning to the cost of its absence from the gloss of `entry`. */
const createGlossCostLookup = entry => {
  const glossWords = tokenizeEnglish(entry.gloss);
  const ownMeanings = entry.hasOwnGloss ? extractGlossMeanings(entry) : [];
  return ({phrase, words}) => {
    if (ownMeanings.some(meaning => meaning.phrase === phrase)) {
      return COSTS.inOwnGloss;
    }
    if (words.every(word => glossWords.includes(word))) {
      return 0;
    }
    return entry.hasOwnGloss ? COSTS.outsideOwnGloss : COSTS.outsideGloss;
  };
};

export const listStatedCandidates = (entry, meanings) => {
  const getGlossCost = createGlossCostLookup(entry);
  return meanings
    .filter(meaning => isShortPhrase(meaning) && !isRomanizedName(meaning))
    .map(meaning => toCandidate(meaning, getGlossCost(meaning)));
};

/** The sense "wages" also matches "wage". */
export const listSingularCandidates = (entry, candidates, knownPhrases) =>
  candidates
    .filter(
      ({phrase, isVerb}) =>
        entry.kind === 'word' && !isVerb && phrase.endsWith('s'),
    )
    .flatMap(({phrase, cost}) =>
      listSingulars(phrase, knownPhrases).map(singular => ({
        phrase: singular,
        isVerb: false,
        cost: cost + COSTS.singular,
      })),
    );

/** The aliases of an ambiguous headword may belong to another reading, so they need evidence. */
export const listAliasCandidates = (aliases, {isAmbiguous, countSentences}) =>
  aliases
    .filter(({phrase}) => !isAmbiguous || countSentences(phrase).withBoth > 0)
    .map(meaning => toCandidate(meaning, COSTS.alias));

// A single character also co-occurs as part of a collocation (最 with "favorite"),
// so it learns only the words that its senses contain (辣, "hot (spicy)").
export const listLearnedCandidates = (
  {simplified, senses},
  unlistedPhrases,
) => {
  const isInSenses = phrase =>
    senses.some(({text}) => tokenizeEnglish(text).includes(phrase));
  return unlistedPhrases
    .filter(phrase => simplified.length > 1 || isInSenses(phrase))
    .map(phrase => ({
      phrase,
      isVerb: senses[0].text.startsWith('to '),
      cost: COSTS.unlisted,
    }));
};
