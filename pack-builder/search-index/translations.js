import {listWordForms} from '../../core/search/english/forms.js';
import {
  LONGEST_PHRASE,
  tokenizeEnglish,
  parsePhrase,
} from '../../core/search/english/phrase.js';
import {addTo, unique} from '../collections.js';
import {appendToList} from './postingLists.js';

// Thresholds for learning a phrase that the senses of an entry lack.
const MIN_COOCCURRENCES = 3;
const MIN_DICE_COEFFICIENT = 0.25;
const MIN_SHARE_OF_OCCURRENCES = 0.15;
const FRAGMENT_SHARE = 0.8;

const CLITIC = /['’](m|s|re|ll|ve|d)\b/g;

/**
 * Returns a function from a word to itself and its lemmas. A participle that is a
 * meaning in its own right ("tired") is no evidence for its verb ("tire").
 */
const createLemmatizer = knownPhrases => {
  const cache = new Map();
  return word => {
    if (!cache.has(word)) {
      const isAdjective = word.endsWith('ed') && knownPhrases.has(word);
      const inflections = isAdjective ? ['none'] : ['none', 'plural', 'verb'];
      const forms = listWordForms(word).filter(form =>
        inflections.includes(form.inflection),
      );
      cache.set(
        word,
        forms.map(form => form.word),
      );
    }
    return cache.get(word);
  };
};

/** Returns the n-grams of `english`, also with their first and last word lemmatized. */
const listPhrases = (english, listLemmas) => {
  // "I'm" and "Tom's" also count for "I" and "Tom".
  const phrases = new Set(tokenizeEnglish(english.replace(CLITIC, '')));
  const {words} = parsePhrase(tokenizeEnglish(english));
  words.forEach((word, start) => {
    let prefixes = listLemmas(word);
    prefixes.forEach(prefix => phrases.add(prefix));
    for (const nextWord of words.slice(start + 1, start + LONGEST_PHRASE)) {
      for (const lemma of listLemmas(nextWord)) {
        prefixes.forEach(prefix => phrases.add(`${prefix} ${lemma}`));
      }
      prefixes = prefixes.map(prefix => `${prefix} ${nextWord}`);
    }
  });
  return [...phrases];
};

/** Returns the ranks of the words of a sentence, and of the listed phrases that they form (多少钱). */
export const listSentenceRanks = (tokens, entriesBySpelling) => {
  const words = tokens.map(({entry}) => entry).filter(Boolean);
  const ranks = words.map(word => word.frequencyRank);
  words.forEach((word, start) => {
    let spelling = word.simplified;
    for (const nextWord of words.slice(start + 1, start + LONGEST_PHRASE)) {
      spelling += nextWord.simplified;
      const phraseEntry = entriesBySpelling.get(spelling)?.[0];
      if (phraseEntry) {
        ranks.push(phraseEntry.frequencyRank);
      }
    }
  });
  return unique(ranks);
};

const countItems = lists => {
  const counts = new Map();
  for (const list of lists) {
    list.forEach(item => addTo(counts, item));
  }
  return counts;
};

/** Drops "dioxide" from `[phrase, count]` pairs when it occurs mostly in "carbon dioxide". */
const dropFragments = counts => {
  const isFragment = (phrase, count) =>
    counts.some(
      ([longer, longerCount]) =>
        longer !== phrase &&
        longerCount >= count * FRAGMENT_SHARE &&
        ` ${longer} `.includes(` ${phrase} `),
    );
  return counts.filter(([phrase, count]) => !isFragment(phrase, count));
};

/**
 * Maps each rank to its occurrences: the `phrases` of the translation, and the
 * `unalignedPhrases`, which occur verbatim and are no word's listed meaning.
 */
const groupOccurrences = (
  sentences,
  {phraseLists, getListedPhrases, listLemmas},
) => {
  const occurrencesByRank = new Map();
  sentences.forEach(({en, ranks}, index) => {
    const phrases = phraseLists[index];
    const translation = ` ${parsePhrase(tokenizeEnglish(en)).words.join(' ')} `;
    const listedPhrases = new Set(ranks.flatMap(getListedPhrases));
    const unalignedPhrases = phrases.filter(
      phrase =>
        translation.includes(` ${phrase} `) &&
        !listLemmas(phrase).some(lemma => listedPhrases.has(lemma)),
    );
    for (const rank of ranks) {
      const isAligned = getListedPhrases(rank).some(phrase =>
        phrases.includes(phrase),
      );
      appendToList(occurrencesByRank, rank, {
        phrases,
        unalignedPhrases: isAligned ? [] : unalignedPhrases,
      });
    }
  });
  return occurrencesByRank;
};

/**
 * Learns from `sentences` (`{en, ranks}`) which words translators choose. Returns
 * a function from the rank of an entry to its evidence:
 * - `sentenceCount`: the number of sentences that use the entry;
 * - `countSentences(phrase)`: the sentence counts `{withEntry, withPhrase, withBoth, total}`;
 * - `unlistedPhrases`: phrases that the entry translates although its senses lack
 *   them (回家 is also "go home").
 */
export const learnTranslations = (
  sentences,
  {knownPhrases, getListedPhrases},
) => {
  const listLemmas = createLemmatizer(knownPhrases);
  const phraseLists = sentences.map(({en}) =>
    listPhrases(en, listLemmas).filter(phrase => knownPhrases.has(phrase)),
  );
  const phraseCounts = countItems(phraseLists);
  const occurrencesByRank = groupOccurrences(sentences, {
    phraseLists,
    getListedPhrases,
    listLemmas,
  });

  return rank => {
    const occurrences = occurrencesByRank.get(rank) ?? [];
    const cooccurrences = countItems(occurrences.map(({phrases}) => phrases));
    const countSentences = phrase => ({
      withEntry: occurrences.length,
      withPhrase: phraseCounts.get(phrase) ?? 0,
      withBoth: cooccurrences.get(phrase) ?? 0,
      total: sentences.length,
    });

    const isTranslation = ([phrase, count]) => {
      const diceCoefficient =
        (2 * count) / (phraseCounts.get(phrase) + occurrences.length);
      return (
        count >= MIN_COOCCURRENCES &&
        count / occurrences.length >= MIN_SHARE_OF_OCCURRENCES &&
        diceCoefficient >= MIN_DICE_COEFFICIENT
      );
    };
    const unalignedCounts = countItems(
      occurrences.map(({unalignedPhrases}) => unalignedPhrases),
    );
    const translations = dropFragments(
      [...unalignedCounts].filter(isTranslation),
    );
    return {
      sentenceCount: occurrences.length,
      countSentences,
      unlistedPhrases: translations.map(([phrase]) => phrase),
    };
  };
};
