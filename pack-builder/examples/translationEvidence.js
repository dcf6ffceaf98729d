import {listWordForms} from '../../core/search/english/forms.js';
import {
  tokenizeEnglish,
  isContentWord,
} from '../../core/search/english/phrase.js';
import {removeParentheticals} from '../entries/gloss.js';

// These occur in too many senses and translations to connect one to the other.
const STOP_WORDS = new Set(
  'not no up down over out off into one do make have get take go come give put very so this you'.split(
    ' ',
  ),
);

const listKeywords = text =>
  tokenizeEnglish(text).filter(
    word => isContentWord(word) && !STOP_WORDS.has(word),
  );

const memoize = compute => {
  const cache = new Map();
  return key => {
    if (!cache.has(key)) {
      cache.set(key, compute(key));
    }
    return cache.get(key);
  };
};

/** Returns `isTranslated(entry, english)`: whether `english` has a word of the entry's senses. */
export const createTranslationMatcher = () => {
  const listForms = memoize(word => listWordForms(word).map(form => form.word));
  const listTranslationWords = memoize(english =>
    listKeywords(english.replace(/['’]s\b/g, '')).flatMap(listForms),
  );
  const getSenseWords = memoize(({gloss, senses}) => {
    const texts = senses
      .filter(sense => !sense.sensitive)
      .map(sense => sense.text);
    return new Set(
      [gloss, ...texts].flatMap(text =>
        listKeywords(removeParentheticals(text)),
      ),
    );
  });
  return (entry, english) => {
    const senseWords = getSenseWords(entry);
    return listTranslationWords(english).some(word => senseWords.has(word));
  };
};
