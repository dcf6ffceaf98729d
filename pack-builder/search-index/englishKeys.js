import {listBaseForms} from '../../core/search/english/forms.js';
import {
  LONGEST_PHRASE,
  isContentWord,
  tokenizeEnglish,
} from '../../core/search/english/phrase.js';
import {KEY, MAX_COST} from '../../core/search/indexFormat.js';
import {bySimplified} from '../collections.js';
import {createAliasLookup} from './aliases.js';
import {
  COSTS,
  computeEntryCost,
  computeEvidenceCost,
  computeLengthCost,
  computeMeaningCost,
  computeMentionCost,
} from './englishCosts.js';
import {
  extractDefinitionMeanings,
  extractMeanings,
  extractNoteWords,
} from './meanings.js';
import {appendToList, packPosting} from './postingLists.js';
import {learnTranslations, listSentenceRanks} from './translations.js';

const isShortPhrase = ({words}) => words.length <= LONGEST_PHRASE;

// A symbol or affix ("N", "'s") would be the first result while 你 or 是 is being typed.
const isStraySymbol = ({frequency}, letters) =>
  /^[^ai\d]$/.test(letters) || (letters.length <= 2 && frequency === 0);

/** Returns the known singulars of `phrase`, whose last word may be a plural. */
const listSingulars = (phrase, knownPhrases) =>
  listBaseForms(phrase)
    .filter(form => form.inflection === 'plural' && knownPhrases.has(form.word))
    .map(form => form.word);

const createPosting = (entry, matchCost) => {
  const cost = Math.min(MAX_COST - 1, computeEntryCost(entry) + matchCost);
  return packPosting(entry.frequencyRank, entry.lastResort ? MAX_COST : cost);
};

const toCandidate = (meaning, extraCost = 0) => ({
  phrase: meaning.phrase,
  isVerb: meaning.isVerb,
  cost: computeMeaningCost(meaning) + extraCost,
});

/** The sense "wages" also matches "wage". */
const listSingularCandidates = (entry, candidates, knownPhrases) =>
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
const listAliasCandidates = (aliases, {isAmbiguous, countSentences}) =>
  aliases
    .filter(({phrase}) => !isAmbiguous || countSentences(phrase).withBoth > 0)
    .map(meaning => toCandidate(meaning, COSTS.alias));

// A single character also co-occurs as part of a collocation (最 with "favorite"),
// so it learns only the words that its senses contain (辣, "hot (spicy)").
const listLearnedCandidates = ({simplified, senses}, unlistedPhrases) => {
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

const indexCandidates = (lists, entry, candidates, countSentences) => {
  for (const {phrase, isVerb, cost} of candidates) {
    const letters = phrase.replaceAll(' ', '');
    if (!isStraySymbol(entry, letters)) {
      const lengthCost = computeLengthCost(entry, {phrase, isVerb});
      const evidenceCost = computeEvidenceCost(countSentences(phrase));
      appendToList(
        lists,
        KEY.meaning(letters, isVerb),
        createPosting(entry, cost + evidenceCost + lengthCost),
      );
    }
  }
};

const indexWords = (lists, entry, meanings) => {
  for (const meaning of meanings) {
    const posting = createPosting(entry, computeMentionCost(meaning));
    meaning.words.forEach(word => appendToList(lists, word, posting));
  }
  for (const word of extractNoteWords(entry)) {
    appendToList(lists, word, createPosting(entry, COSTS.onlyInNote));
  }
};

/** Keys each list by its word and, for a plural, also by its singular. */
const toMentionLists = (postingsByWord, knownPhrases) => {
  const lists = new Map();
  for (const [word, postings] of postingsByWord) {
    const singulars = listSingulars(word, knownPhrases);
    for (const key of [word, ...singulars]
      .filter(isContentWord)
      .map(KEY.mention)) {
      lists.set(key, postings.concat(lists.get(key) ?? []));
    }
  }
  return lists;
};

/** Returns the posting lists of whole English phrases (`meanings`) and of their words (`mentions`). */
export const buildEnglishLists = ({entries, sentences, supplements}) => {
  const meaningsByEntry = entries.map(extractMeanings);
  const phrasesByEntry = meaningsByEntry.map(meanings =>
    meanings.filter(isShortPhrase).map(({phrase}) => phrase),
  );
  const getAliases = createAliasLookup(supplements);
  const aliasesByEntry = entries.map(entry =>
    getAliases(entry).flatMap(extractDefinitionMeanings).filter(isShortPhrase),
  );
  const knownPhrases = new Set([
    ...phrasesByEntry.flat(),
    ...aliasesByEntry.flat().map(({phrase}) => phrase),
  ]);
  const entriesBySpelling = bySimplified(entries);
  const translations = sentences.map(({en, tokens}) => ({
    en,
    ranks: listSentenceRanks(tokens, entriesBySpelling),
  }));
  const getEvidence = learnTranslations(translations, {
    knownPhrases,
    getListedPhrases: rank => phrasesByEntry[rank - 1],
  });

  const meanings = new Map();
  const postingsByWord = new Map();
  entries.forEach((entry, index) => {
    const {countSentences, unlistedPhrases} = getEvidence(entry.frequencyRank);
    const isAmbiguous =
      entry.simplified.length === 1 ||
      entriesBySpelling.get(entry.simplified).length > 1;
    const listed = meaningsByEntry[index]
      .filter(isShortPhrase)
      .map(meaning => toCandidate(meaning));
    const candidates = [
      ...listed,
      ...listSingularCandidates(entry, listed, knownPhrases),
      ...listAliasCandidates(aliasesByEntry[index], {
        isAmbiguous,
        countSentences,
      }),
      ...listLearnedCandidates(entry, unlistedPhrases),
    ];
    indexCandidates(meanings, entry, candidates, countSentences);
    indexWords(postingsByWord, entry, meaningsByEntry[index]);
  });
  return {meanings, mentions: toMentionLists(postingsByWord, knownPhrases)};
};
