import {formsOf} from '../../core/search/english/forms.js';
import {
  LONGEST_PHRASE,
  englishWords,
  phraseOf,
} from '../../core/search/english/phrase.js';
import {addTo} from './postingLists.js';

const phrasesIn = (english, formsOfWord) => {
  // "I'm" and "Tom's" also count for "I" and "Tom".
  const phrases = new Set(
    englishWords(english.replace(/['’](m|s|re|ll|ve|d)\b/g, '')),
  );
  const {words} = phraseOf(englishWords(english));
  words.forEach((word, start) => {
    let heads = formsOfWord(word);
    heads.forEach(head => phrases.add(head));
    for (const next of words.slice(start + 1, start + LONGEST_PHRASE)) {
      heads.forEach(head =>
        formsOfWord(next).forEach(form => phrases.add(head + form)),
      );
      heads = heads.map(head => head + next);
    }
  });
  return phrases;
};

/**
 * Learns from translated sentences which word translators choose. Gives
 * `share(letters, rank)`: of the sentences with an English phrase, the share whose
 * Chinese has that entry, beyond chance. A few sentences count for little.
 */
export const learnTranslations = (sentences, wantedPhrases) => {
  const forms = new Map();
  const formsOfWord = word => {
    if (!forms.has(word)) {
      forms.set(
        word,
        formsOf(word)
          .filter(form => form.inflection !== 'degree')
          .map(form => form.word),
      );
    }
    return forms.get(word);
  };

  const sentencesByPhrase = new Map();
  const uses = new Map();
  for (const {en, tokens} of sentences) {
    const ranks = new Set(tokens.map(({entry}) => entry?.frequencyRank));
    ranks.forEach(rank => uses.set(rank, (uses.get(rank) ?? 0) + 1));
    for (const phrase of phrasesIn(en, formsOfWord)) {
      if (wantedPhrases.has(phrase)) {
        addTo(sentencesByPhrase, phrase, ranks);
      }
    }
  }

  return (letters, rank) => {
    const matching = sentencesByPhrase.get(letters);
    if (!matching || !uses.has(rank)) {
      return 0;
    }
    const together = matching.reduce(
      (count, ranks) => count + ranks.has(rank),
      0,
    );
    return Math.max(
      0,
      together / (matching.length + 2) - uses.get(rank) / sentences.length,
    );
  };
};
