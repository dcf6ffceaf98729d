import {baseForms} from '../../core/search/english/forms.js';
import {
  LONGEST_PHRASE,
  isContentWord,
} from '../../core/search/english/phrase.js';
import {KEY, MAX_COST} from '../../core/search/indexFormat.js';
import {
  COSTS,
  computeEntryCost,
  computeEvidenceCost,
  computeMeaningCost,
  computeMentionCost,
} from './englishCosts.js';
import {extractMeanings, extractNoteWords} from './meanings.js';
import {appendToList, packPosting} from './postingLists.js';
import {learnTranslations} from './translations.js';

const isShortPhrase = ({words}) => words.length <= LONGEST_PHRASE;

// The symbol of an obscure entry ("N") would be the first result while 你 is being typed.
const isStraySymbol = ({frequency}, letters) =>
  letters.length <= 2 && frequency === 0;

const createPosting = (entry, matchCost) => {
  const cost = Math.min(MAX_COST - 1, computeEntryCost(entry) + matchCost);
  return packPosting(entry.frequencyRank, entry.lastResort ? MAX_COST : cost);
};

const indexMeanings = (lists, entry, meanings, {getShare, unlistedPhrases}) => {
  const addPhrase = (phrase, isVerb, cost) => {
    const letters = phrase.replaceAll(' ', '');
    if (!isStraySymbol(entry, letters)) {
      const posting = createPosting(
        entry,
        cost + computeEvidenceCost(getShare(phrase)),
      );
      appendToList(lists, KEY.meaning(letters, isVerb), posting);
    }
  };
  for (const meaning of meanings.filter(isShortPhrase)) {
    addPhrase(meaning.phrase, meaning.isVerb, computeMeaningCost(meaning));
  }
  for (const phrase of unlistedPhrases) {
    addPhrase(phrase, meanings[0]?.isVerb, COSTS.unlisted);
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
    const singulars = baseForms(word)
      .filter(
        form => form.inflection === 'plural' && knownPhrases.has(form.word),
      )
      .map(form => form.word);
    for (const key of [word, ...singulars]
      .filter(isContentWord)
      .map(KEY.mention)) {
      lists.set(key, postings.concat(lists.get(key) ?? []));
    }
  }
  return lists;
};

/** Returns the posting lists of whole English phrases (`meanings`) and of their words (`mentions`). */
export const buildEnglishLists = (entries, sentences) => {
  const meaningsByEntry = entries.map(extractMeanings);
  const phrasesByEntry = meaningsByEntry.map(meanings =>
    meanings.filter(isShortPhrase).map(({phrase}) => phrase),
  );
  const knownPhrases = new Set(phrasesByEntry.flat());
  const getEvidence = learnTranslations(sentences, {
    knownPhrases,
    getListedPhrases: rank => phrasesByEntry[rank - 1],
  });

  const meanings = new Map();
  const postingsByWord = new Map();
  entries.forEach((entry, index) => {
    indexMeanings(
      meanings,
      entry,
      meaningsByEntry[index],
      getEvidence(entry.frequencyRank),
    );
    indexWords(postingsByWord, entry, meaningsByEntry[index]);
  });
  return {meanings, mentions: toMentionLists(postingsByWord, knownPhrases)};
};
