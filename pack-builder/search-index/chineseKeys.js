import {numberedReading} from '../../core/pinyin/index.js';
import {KEY, MAX_RESULTS} from '../../core/search/indexFormat.js';
import {normalizeSpelling} from '../../core/search/normalize.js';
import {lettersOfReading} from '../../core/search/typedPinyin.js';
import {hasHanzi} from '../../core/segmentation/index.js';
import {appendToList, packPosting} from './postingLists.js';

const VARIANT_COST = 1;
const MAX_SUBSTRING_LENGTH = 4;
const NOTED_READING = /\bpr\. ([\p{Script=Latin}']+)/gu;

/** Hong Kong and older books write 什麼 as 甚麼 in every word that contains it. */
const listOlderSpellings = spelling =>
  /什[么麼]/.test(spelling) ? [spelling.replaceAll('什', '甚')] : [];

export const buildSpellingLists = entries => {
  const lists = new Map();
  for (const {simplified, traditional, variants, frequencyRank} of entries) {
    const addSpelling = (spelling, cost) =>
      appendToList(
        lists,
        KEY.spelling(normalizeSpelling(spelling)),
        packPosting(frequencyRank, cost),
      );
    new Set([simplified, traditional]).forEach(spelling =>
      addSpelling(spelling, 0),
    );
    const olderSpellings = [simplified, traditional].flatMap(
      listOlderSpellings,
    );
    for (const spelling of [...variants, ...olderSpellings]) {
      addSpelling(spelling, VARIANT_COST);
    }
  }
  return lists;
};

/** Returns the substrings of `spelling` that start after its first character. */
const listInnerSubstrings = spelling => {
  const substrings = [];
  for (let start = 1; start < spelling.length; start++) {
    const maxEnd = Math.min(spelling.length, start + MAX_SUBSTRING_LENGTH);
    for (let end = start + 1; end <= maxEnd; end++) {
      substrings.push(spelling.slice(start, end));
    }
  }
  return substrings;
};

/** Lists, for each headword, the most frequent headwords that contain it after their start. */
export const buildInsideLists = (entries, spellingLists) => {
  const lists = new Map();
  const isHeadword = text =>
    spellingLists.has(KEY.spelling(text)) && hasHanzi(text);
  for (const {simplified, traditional, frequencyRank} of entries) {
    for (const substring of new Set(
      [simplified, traditional].flatMap(listInnerSubstrings),
    )) {
      const key = KEY.inside(substring);
      const postingCount = lists.get(key)?.length ?? 0;
      if (postingCount < MAX_RESULTS && isHeadword(substring)) {
        appendToList(lists, key, packPosting(frequencyRank));
      }
    }
  }
  return lists;
};

/** Returns the main reading, the Taiwan reading and those noted in senses ("also pr. shéi"). */
const listReadings = ({reading, taiwanReading, senses}) => {
  const notedReadings = senses
    .flatMap(({text}) => [...text.matchAll(NOTED_READING)])
    .map(([, pinyin]) => numberedReading(pinyin));
  return [reading, taiwanReading, ...notedReadings].filter(Boolean);
};

export const buildPinyinLists = entries => {
  const lists = new Map();
  for (const entry of entries) {
    for (const letters of new Set(
      listReadings(entry).flatMap(lettersOfReading),
    )) {
      appendToList(
        lists,
        KEY.pinyin(letters),
        packPosting(entry.frequencyRank),
      );
    }
  }
  return lists;
};
