import {findBestPosting, listMeaningLookups} from './english/lookups.js';
import {isContentWord, parsePhrase, tokenizeEnglish} from './english/phrase.js';
import {KEY, byCost, costOfRank} from './indexFormat.js';
import {firstRows} from './ranks.js';
import {isPinyin} from './syllableOffsets.js';
import {parseTypedPinyin} from './typedPinyin.js';

// A plan is `{keys, selectPostings(getPostings)}`, so that one statement reads the keys of all plans.

const MAX_SUGGESTIONS = 8;
const MIN_TYPO_LENGTH = 3;
const MAX_TYPO_LENGTH = 20;
const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];

/** Returns every string that one deletion, transposition, insertion or substitution makes of `letters`. */
const listEdits = letters => {
  if (letters.length < MIN_TYPO_LENGTH || letters.length > MAX_TYPO_LENGTH) {
    return [];
  }
  const edits = new Set();
  for (let index = 0; index <= letters.length; index++) {
    const head = letters.slice(0, index);
    const tail = letters.slice(index);
    edits.add(head + tail.slice(1));
    edits.add(head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
    for (const letter of ALPHABET) {
      edits.add(head + letter + tail);
      edits.add(head + letter + tail.slice(1));
    }
  }
  return [...edits];
};

export const listPinyinTypoKeys = letters =>
  listEdits(letters).filter(isPinyin).map(KEY.pinyin);

export const listEnglishTypoKeys = letters =>
  listEdits(letters).flatMap(edit => [
    KEY.meaning(edit, false),
    KEY.meaning(edit, true),
  ]);

const addFrequencyCost = ({rank}) => ({rank, cost: costOfRank(rank)});

const planTypos = (englishLetters, pinyinLetters) => {
  const meaningKeys = listEnglishTypoKeys(englishLetters);
  const pinyinKeys = listPinyinTypoKeys(pinyinLetters);
  return {
    keys: [...meaningKeys, ...pinyinKeys],
    selectPostings: getPostings => {
      const getFirstTwo = key => getPostings(key).slice(0, 2);
      return [
        ...meaningKeys.flatMap(getFirstTwo),
        ...pinyinKeys.flatMap(getFirstTwo).map(addFrequencyCost),
      ].sort(byCost);
    },
  };
};

/** Plans the best match of each content word of an English phrase. */
const planEnglishWords = words => {
  const lookupsByWord = words
    .filter(isContentWord)
    .slice(0, MAX_SUGGESTIONS)
    .map(word => listMeaningLookups([word]));
  return {
    keys: lookupsByWord.flat().map(({key}) => key),
    selectPostings: getPostings =>
      lookupsByWord.flatMap(
        lookups => findBestPosting(lookups, getPostings) ?? [],
      ),
  };
};

/** Plans the matches of the longest prefix of `letters` that has any. */
const planPrefixes = letters => {
  const minLength = Math.max(
    MIN_TYPO_LENGTH,
    Math.floor(letters.length / 2) + 1,
  );
  const maxLength = Math.min(letters.length - 1, MAX_TYPO_LENGTH);
  const listKeys = key => [key, KEY.completions(key)];
  const prefixes = [];
  for (let length = maxLength; length >= minLength; length--) {
    const prefix = letters.slice(0, length);
    prefixes.push({
      pinyinKeys: listKeys(KEY.pinyin(prefix)),
      meaningKeys: listKeys(KEY.meaning(prefix)),
    });
  }
  return {
    keys: prefixes.flatMap(({pinyinKeys, meaningKeys}) => [
      ...pinyinKeys,
      ...meaningKeys,
    ]),
    selectPostings: getPostings => {
      for (const {pinyinKeys, meaningKeys} of prefixes) {
        const postings = [
          ...pinyinKeys.flatMap(key => getPostings(key)).map(addFrequencyCost),
          ...meaningKeys.flatMap(key => getPostings(key)),
        ];
        if (postings.length > 0) {
          return postings.sort(byCost);
        }
      }
      return [];
    },
  };
};

/**
 * Returns near misses for a normalized `query` without hanzi that matched nothing.
 * Sensitive entries are excluded, because the user did not ask for them.
 */
export const findSuggestions = async (store, query) => {
  const {words} = parsePhrase(tokenizeEnglish(query));
  const typed = parseTypedPinyin(query);
  const plans = [
    planTypos(words.join(''), typed?.letters ?? ''),
    planEnglishWords(words),
    planPrefixes(words.join('')),
  ];
  const getPostings = await store.postings(plans.flatMap(plan => plan.keys));
  const rows = await firstRows(
    store,
    plans.map(plan => plan.selectPostings(getPostings)),
    2 * MAX_SUGGESTIONS,
  );
  return rows.filter(row => !row.sensitive).slice(0, MAX_SUGGESTIONS);
};
