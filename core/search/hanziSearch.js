import {splitHeadword, segment, toSimplified} from '../segmentation/index.js';
import {KEY, byCost, byRank, costOfRank} from './indexFormat.js';
import {cleanQuery, normalizeSpelling, visibleText} from './normalize.js';
import {dedupeRows, firstRanks, firstRows} from './ranks.js';
import {readingCost} from './readingMatch.js';
import {lettersOfReading, parseTypedPinyin} from './typedPinyin.js';

const LONGEST_HEADWORD = 40;
const MOST_READINGS = 24;
const MOST_HOMOPHONES = 5;

const spellingKeys = spelling => [
  KEY.spelling(spelling),
  KEY.completions(KEY.spelling(spelling)),
  KEY.inside(spelling),
];

/** Exact matches, headwords that start with the spelling, and those that hold it. */
const spellingMatches = (getPostings, spelling) => {
  const [exact, completions, inside] = spellingKeys(spelling).map(key =>
    getPostings(key),
  );
  return [exact, completions.sort(byRank), inside];
};

/** The pinyin keys that hanzi, maybe among pinyin, can be read as. */
const soundKeys = ({units}, lookup) =>
  units
    .reduce(
      (starts, {letter, isHanzi}) => {
        const endings = isHanzi
          ? new Set(
              (lookup(letter) ?? []).flatMap(row =>
                lettersOfReading(row.reading),
              ),
            )
          : [letter];
        return starts
          .flatMap(start => [...endings].map(ending => start + ending))
          .slice(0, MOST_READINGS);
      },
      [''],
    )
    .map(KEY.pinyin);

const searchMixed = async (store, typed, lookup) => {
  const keys = soundKeys(typed, lookup);
  const leadingHanzi = typed.letters.match(/^[^a-z]+/g) ?? [];
  const tiers = [
    keys,
    [...keys, ...leadingHanzi.map(KEY.spelling)].map(KEY.completions),
  ];
  const getPostings = await store.postings(tiers.flat());
  const rows = await store.readRowsByRank(
    firstRanks(
      tiers.flat().map(key => getPostings(key)),
      Infinity,
    ),
  );
  const matching = tier =>
    firstRanks(
      tier.map(key => getPostings(key)),
      Infinity,
    )
      .map(rank => ({rank, cost: readingCost(typed, rows.get(rank))}))
      .filter(({cost}) => cost !== null)
      .map(({rank, cost}) => ({rank, cost: cost + costOfRank(rank)}))
      .sort(byCost);
  return firstRanks(tiers.map(matching)).map(rank => rows.get(rank));
};

/** A wrong pick on a pinyin keyboard: the same sound, and one character differs. */
const differsByOneCharacter = (spelling, {simplified}) =>
  spelling.length === simplified.length &&
  [...spelling].filter((character, at) => character !== [...simplified][at])
    .length === 1;

const isCompound = row => row.simplified.length > 2;

/** Appends the words of a long first result to `rows`: 同学们, then 同学 and 们. */
const appendParts = async (store, rows) => {
  const [first] = rows;
  if (!isCompound(first)) {
    return rows;
  }
  const lookup = await store.createLookup([first.simplified]);
  return dedupeRows([...rows, ...splitHeadword(first, lookup)]);
};

/** Searches text with hanzi. `segments` comes back when it is several words. */
export const searchHanzi = async (store, text) => {
  const spelling = normalizeSpelling(text);
  const mayBeHeadword = spelling.length <= LONGEST_HEADWORD;
  const asTyped = spellingMatches(
    await store.postings(mayBeHeadword ? spellingKeys(spelling) : []),
    spelling,
  );
  if (asTyped[0].length > 0) {
    return {rows: await appendParts(store, await firstRows(store, asTyped))};
  }

  const sentence = visibleText(text).trim();
  const lookup = await store.createLookup([sentence]);
  const typed = mayBeHeadword ? parseTypedPinyin(cleanQuery(text)) : null;
  if (typed?.units.some(unit => !unit.isHanzi)) {
    const rows = await searchMixed(store, typed, lookup);
    if (rows.length > 0) {
      return {rows};
    }
  }

  const segments = segment(sentence, lookup);
  const words = segments.map(({entry}) => entry).filter(Boolean);
  const simplified = toSimplified(spelling, lookup);
  const sounds = typed ? soundKeys(typed, lookup) : [];
  const getPostings = await store.postings(
    mayBeHeadword ? [...spellingKeys(simplified), ...sounds] : [],
  );
  const [exact, completions, inside] = spellingMatches(getPostings, simplified);
  const headwords = await firstRows(store, [
    exact,
    asTyped[1],
    completions,
    inside,
  ]);
  const homophones = (
    await firstRows(
      store,
      sounds.map(key => getPostings(key)),
    )
  )
    .filter(row => !row.sensitive && differsByOneCharacter(simplified, row))
    .slice(0, MOST_HOMOPHONES);
  if (headwords.length > 0) {
    return {rows: dedupeRows([...headwords, ...words, ...homophones])};
  }

  const parts = words
    .filter(isCompound)
    .flatMap(word => splitHeadword(word, lookup));
  const isSeveralWords =
    segments.filter(part => /[\p{L}\p{N}]/u.test(part.text)).length > 1;
  return {
    rows: dedupeRows([...words, ...homophones, ...parts]),
    segments: words.length > 0 && isSeveralWords ? segments : undefined,
  };
};
