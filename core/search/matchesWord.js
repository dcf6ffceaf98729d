import {numberedReading, plainPinyin} from '../pinyin/index.js';
import {hasHanzi} from '../segmentation/index.js';
import {listWordForms} from './english/forms.js';
import {tokenizeEnglish, parsePhrase} from './english/phrase.js';
import {cleanQuery, normalizeSpelling} from './normalize.js';
import {readingCost} from './readingMatch.js';
import {parseTypedPinyin} from './typedPinyin.js';

/** Remembers a result for as long as its word lives, since each keystroke asks again. */
const perWord = compute => {
  const results = new WeakMap();
  return word => {
    if (!results.has(word)) {
      results.set(word, compute(word));
    }
    return results.get(word);
  };
};

const getSpellings = perWord(({simplified, traditional}) =>
  [simplified, traditional ?? simplified].map(normalizeSpelling),
);
const lettersOf = perWord(({pinyin}) => plainPinyin(pinyin ?? ''));
const readingOf = perWord(({pinyin}) => numberedReading(pinyin ?? ''));
const getGlossWords = perWord(
  ({gloss}) => ` ${tokenizeEnglish(gloss ?? '').join(' ')} `,
);

// Each character may be typed in either script.
const holdsSpelling = (word, spelling) => {
  const [simplified, traditional] = getSpellings(word);
  for (let start = 0; start + spelling.length <= simplified.length; start++) {
    let at = 0;
    while (
      at < spelling.length &&
      (spelling[at] === simplified[start + at] ||
        spelling[at] === traditional[start + at])
    ) {
      at++;
    }
    if (at === spelling.length) {
      return true;
    }
  }
  return false;
};

const soundMatcher = typed => {
  // Splitting into syllables is slow, so only words with these pieces get that far.
  const letterRuns = typed.letters.split(/[^a-z]+|e(?=r|$)/).filter(Boolean);
  const hanzi = typed.units.filter(unit => unit.isHanzi);
  return word => {
    if (
      !hanzi.every(({letter}) => holdsSpelling(word, letter)) ||
      !letterRuns.every(run => lettersOf(word).includes(run))
    ) {
      return false;
    }
    if (lettersOf(word).startsWith(typed.letters)) {
      return true;
    }
    if (typed.letters.length === 1) {
      return false;
    }
    const syllables = readingOf(word)?.split(' ');
    if (!syllables) {
      return lettersOf(word).includes(typed.letters);
    }
    return syllables.some((_, start) => {
      const [simplified, traditional] = getSpellings(word).map(spelling =>
        spelling.slice(start),
      );
      const reading = syllables.slice(start).join(' ');
      return readingCost(typed, {simplified, traditional, reading}) !== null;
    });
  };
};

const createGlossMatcher = query => {
  const needles = parsePhrase(tokenizeEnglish(query)).words.map(typed => [
    ` ${typed}`,
    ...listWordForms(typed).map(({word}) => ` ${word} `),
  ]);
  return word =>
    needles.length > 0 &&
    needles.every(forms =>
      forms.some(form => getGlossWords(word).includes(form)),
    );
};

const createMatcher = text => {
  const query = cleanQuery(text);
  const spelling = normalizeSpelling(query);
  const typed = /[a-z]/.test(query.normalize('NFD')) && parseTypedPinyin(query);
  const matchers = [
    word => holdsSpelling(word, spelling),
    !hasHanzi(query) && createGlossMatcher(query),
    typed && soundMatcher(typed),
  ].filter(Boolean);
  return word => matchers.some(matches => matches(word));
};

let latest = {query: null, matches: null};

/**
 * Whether a saved word holds the query in its hanzi, its pinyin (from any
 * syllable on) or its gloss. An empty query matches every word.
 */
export const matchesWord = (query, word) => {
  if (latest.query !== query) {
    latest = {query, matches: createMatcher(query)};
  }
  return latest.matches(word);
};
