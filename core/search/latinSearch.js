import {planEnglish} from './english/plan.js';
import {KEY, MAX_RESULTS, byCost, costOfRank} from './indexFormat.js';
import {normalizeSpelling} from './normalize.js';
import {firstRanks, firstRows} from './ranks.js';
import {MISMATCH_COST, otherReadingCost, readingCost} from './readingMatch.js';
import {parseTypedPinyin} from './typedPinyin.js';

// Offsets that make a frequency cost comparable with the cost of an English match.
const PINYIN_COST_OFFSET = -5;
const LATIN_HEADWORD_COST_OFFSET = 12;
// Many English words spell the pinyin of some rare word (nice, wage, dune).
const MIN_RARE_RANK = 25_000;
const RARE_PINYIN_COST = 22;
// An interpretation of the query that costs this much more gets only the fifth row.
const WEAK_INTERPRETATION_MARGIN = 25;
const MAX_STRONG_ENGLISH_COST = 50;
// A strong English match is rarely the start of pinyin: "sit" is not 斯坦 being typed.
const UNLIKELY_COMPLETION_COST = 25;

const rankByFrequency = (postings, costOffset) =>
  postings
    .map(({rank}) => ({rank, cost: costOfRank(rank) + costOffset}))
    .sort(byCost);

const rankPinyinMatches = (postings, extraCost = 0) =>
  rankByFrequency(postings, PINYIN_COST_OFFSET + extraCost).map(
    ({rank, cost}) => ({
      rank,
      cost: rank >= MIN_RARE_RANK ? cost + RARE_PINYIN_COST : cost,
    }),
  );

/** Orders exact matches into lists, so that the first five rows hold the best of both. */
const interleaveMatches = (pinyin, english, typed) => {
  if (pinyin.length === 0 || english.length === 0) {
    return [pinyin, english];
  }
  if (pinyin[0].cost >= MISMATCH_COST) {
    return typed.hasTones && english[0].cost > MAX_STRONG_ENGLISH_COST
      ? [pinyin, english]
      : [english.slice(0, 5), pinyin, english];
  }
  if (typed.hasTones) {
    return [pinyin, english];
  }
  const pinyinLead = english[0].cost - pinyin[0].cost;
  const [first, second] =
    pinyinLead >= 0 ? [pinyin, english] : [english, pinyin];
  const firstFive =
    Math.abs(pinyinLead) > WEAK_INTERPRETATION_MARGIN
      ? [...first.slice(0, 4), second[0]]
      : [first[0], second[0], first[1], second[1], pinyin[2]];
  return [firstFive.filter(Boolean), first, second];
};

/** Returns the `exact` and `partial` matches of `query` as English or as a headword (996). */
const rankWrittenMatches = (query, english, getPostings) => {
  const key = KEY.spelling(normalizeSpelling(query));
  const costOffset = /\d/.test(query)
    ? -MISMATCH_COST
    : LATIN_HEADWORD_COST_OFFSET;
  const headwords = rankByFrequency(getPostings(key), costOffset);
  const completions = rankByFrequency(
    getPostings(KEY.completions(key)),
    costOffset,
  );
  return {
    exact: [...english.exact, ...headwords].sort(byCost),
    partial: english.partial.concat(completions),
  };
};

/** Adds the cost of the typed tones and syllable breaks to each of `postings`. */
const addReadingCosts = (postings, typed, rowsByRank) =>
  postings
    .map(({rank, cost}) => {
      const row = rowsByRank.get(rank);
      return {
        rank,
        cost: cost + (readingCost(typed, row) ?? otherReadingCost(row)),
      };
    })
    .sort(byCost);

/** Returns the `exact` and `partial` matches of both interpretations as lists in result order. */
const orderMatches = (pinyin, written, typed) => [
  ...interleaveMatches(pinyin.exact, written.exact, typed),
  pinyin.partial.concat(written.partial).sort(byCost),
];

/** Reads the rows of the best matches, and reorders them by how well their readings fit `typed`. */
const readByReadingCost = async (store, {pinyin, written, typed}) => {
  const ranks = new Set(firstRanks(orderMatches(pinyin, written, typed)));
  // A typed tone or break can move any exact match to the top.
  if (!typed.isBare) {
    pinyin.exact.concat(written.exact).forEach(({rank}) => ranks.add(rank));
  }
  const rowsByRank = await store.readRowsByRank([...ranks]);
  const hasRow = ({rank}) => rowsByRank.has(rank);
  const lists = orderMatches(
    {
      exact: addReadingCosts(pinyin.exact.filter(hasRow), typed, rowsByRank),
      partial: addReadingCosts(
        pinyin.partial.filter(hasRow),
        typed,
        rowsByRank,
      ),
    },
    {
      exact: written.exact.filter(hasRow),
      partial: written.partial.filter(hasRow),
    },
    typed,
  );
  return firstRanks(lists).map(rank => rowsByRank.get(rank));
};

/**
 * Searches a normalized `query` without hanzi as pinyin, as English and as a headword.
 * Returns `{rows, hasPinyinMatch, hasExactPinyin, hasExactEnglish, isEnglishPrefix}`.
 */
export const searchLatin = async (store, query) => {
  const typed = parseTypedPinyin(query);
  const englishPlan = planEnglish(query);
  const pinyinKey = KEY.pinyin(typed?.letters ?? '');
  const chineseKeys = [
    KEY.spelling(normalizeSpelling(query)),
    ...(typed ? [pinyinKey] : []),
  ];
  const getPostings = await store.postings([
    ...englishPlan.keys,
    ...chineseKeys,
    ...chineseKeys.map(KEY.completions),
  ]);

  const english = englishPlan.rankMatches(getPostings);
  const written = rankWrittenMatches(query, english, getPostings);
  const exact = rankPinyinMatches(getPostings(pinyinKey));
  const isOnlyEnglish =
    exact.length === 0 && written.exact[0]?.cost <= MAX_STRONG_ENGLISH_COST;
  const completions =
    exact.length < MAX_RESULTS
      ? rankPinyinMatches(
          getPostings(KEY.completions(pinyinKey)),
          isOnlyEnglish ? UNLIKELY_COMPLETION_COST : 0,
        )
      : [];
  const hasPinyinMatch = exact.length + completions.length > 0;
  const pinyin = {exact, partial: completions};
  const rows = hasPinyinMatch
    ? await readByReadingCost(store, {pinyin, written, typed})
    : await firstRows(store, orderMatches(pinyin, written, typed));
  return {
    rows,
    hasPinyinMatch,
    hasExactPinyin: exact.length > 0,
    hasExactEnglish: written.exact.length > 0,
    isEnglishPrefix: english.hasCompletions && !typed?.hasTones,
  };
};
