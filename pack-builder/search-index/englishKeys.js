import {isContentWord} from '../../core/search/english/phrase.js';
import {KEY, MAX_COST} from '../../core/search/indexFormat.js';
import {bySimplified} from '../collections.js';
import {createAliasLookup} from './aliases.js';
import {
  isShortPhrase,
  listAliasCandidates,
  listLearnedCandidates,
  listSingularCandidates,
  listSingulars,
  listStatedCandidates,
} from './candidates.js';
import {
  COSTS,
  computeEntryCost,
  computeEvidenceCost,
  computeLengthCost,
  computeMentionCost,
} from './englishCosts.js';
import {
  extractDefinitionMeanings,
  extractMeanings,
  extractNoteWords,
} from './meanings.js';
import {appendToList, packPosting} from './postingLists.js';
import {learnTranslations, listSentenceRanks} from './translations.js';

// A symbol or affix ("N", "'s") would be the first result while 你 or 是 is being typed.
const isStraySymbol = ({frequency}, letters) =>
  /^[^ai\d]$/.test(letters) || (letters.length <= 2 && frequency === 0);

const createPosting = (entry, totalCost) => {
  const cost = Math.min(MAX_COST - 1, totalCost);
  return packPosting(entry.frequencyRank, entry.lastResort ? MAX_COST : cost);
};

const indexCandidates = (
  lists,
  entry,
  {entryCost, candidates, countSentences},
) => {
  for (const {phrase, isVerb, cost} of candidates) {
    const letters = phrase.replaceAll(' ', '');
    if (!isStraySymbol(entry, letters)) {
      const lengthCost = computeLengthCost(entry, {phrase, isVerb});
      const evidenceCost = computeEvidenceCost(countSentences(phrase));
      appendToList(
        lists,
        KEY.meaning(letters, isVerb),
        createPosting(entry, entryCost + cost + evidenceCost + lengthCost),
      );
    }
  }
};

const indexWords = (lists, entry, {entryCost, meanings}) => {
  for (const meaning of meanings) {
    const posting = createPosting(
      entry,
      entryCost + computeMentionCost(meaning),
    );
    meaning.words.forEach(word => appendToList(lists, word, posting));
  }
  for (const word of extractNoteWords(entry)) {
    appendToList(
      lists,
      word,
      createPosting(entry, entryCost + COSTS.onlyInNote),
    );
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
    const {sentenceCount, countSentences, unlistedPhrases} = getEvidence(
      entry.frequencyRank,
    );
    const isAmbiguous =
      entry.simplified.length === 1 ||
      entriesBySpelling.get(entry.simplified).length > 1;
    const listed = listStatedCandidates(entry, meaningsByEntry[index]);
    const candidates = [
      ...listed,
      ...listSingularCandidates(entry, listed, knownPhrases),
      ...listAliasCandidates(aliasesByEntry[index], {
        isAmbiguous,
        countSentences,
      }),
      ...listLearnedCandidates(entry, unlistedPhrases),
    ];
    const entryCost = computeEntryCost(entry, sentenceCount);
    indexCandidates(meanings, entry, {entryCost, candidates, countSentences});
    indexWords(postingsByWord, entry, {
      entryCost,
      meanings: meaningsByEntry[index],
    });
  });
  return {meanings, mentions: toMentionLists(postingsByWord, knownPhrases)};
};
