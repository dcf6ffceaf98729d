import {numberedReading} from '../../core/pinyin/index.js';
import {KEY, MAX_RESULTS} from '../../core/search/indexFormat.js';
import {spellingKey} from '../../core/search/normalize.js';
import {lettersOfReading} from '../../core/search/typedPinyin.js';
import {hasHanzi} from '../../core/segmentation/index.js';
import {addTo} from './postingLists.js';

export const spellingLists = entries => {
  const lists = new Map();
  for (const {
    simplified,
    traditional,
    variants,
    frequencyRank: rank,
  } of entries) {
    const add = (spelling, cost) =>
      addTo(lists, KEY.spelling(spellingKey(spelling)), {rank, cost});
    new Set([simplified, traditional]).forEach(spelling => add(spelling, 0));
    variants.forEach(spelling => add(spelling, 1));
  }
  return lists;
};

/** For each headword, the commonest longer ones that hold it after their start. */
export const insideLists = (entries, spellings) => {
  const lists = new Map();
  for (const {simplified, traditional, frequencyRank: rank} of entries) {
    const parts = new Set();
    for (const spelling of new Set([simplified, traditional])) {
      const characters = [...spellingKey(spelling)];
      for (let start = 1; start < characters.length; start++) {
        for (let end = start + 1; end <= characters.length; end++) {
          parts.add(characters.slice(start, end).join(''));
        }
      }
    }
    for (const part of parts) {
      const isHeadword = spellings.has(KEY.spelling(part)) && hasHanzi(part);
      if (isHeadword && lists.get(KEY.inside(part))?.length !== MAX_RESULTS) {
        addTo(lists, KEY.inside(part), {rank, cost: 0});
      }
    }
  }
  return lists;
};

const NOTED_READING =
  /\b(?:pr\.|pronounced|pronunciation:?) ([\p{Script=Latin}']+)/gu;

const readingsOf = ({reading, taiwanReading, senses}) => [
  reading,
  taiwanReading,
  ...senses.flatMap(({text}) =>
    [...text.matchAll(NOTED_READING)].map(([, pinyin]) =>
      numberedReading(pinyin),
    ),
  ),
];

export const pinyinLists = entries => {
  const lists = new Map();
  for (const entry of entries) {
    for (const letters of new Set(
      readingsOf(entry).filter(Boolean).flatMap(lettersOfReading),
    )) {
      addTo(lists, KEY.pinyin(letters), {rank: entry.frequencyRank, cost: 0});
    }
  }
  return lists;
};
