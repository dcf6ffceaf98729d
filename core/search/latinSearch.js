import {planEnglish} from './english/plan.js';
import {KEY, MAX_RESULTS, byCost, costOfRank} from './indexFormat.js';
import {normalizeSpelling} from './normalize.js';
import {firstRanks} from './ranks.js';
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

const rankByFrequency = (postings, costOffset) =>
  postings
    .map(({rank}) => ({rank, cost: costOfRank(rank) + costOffset}))
    .sort(byCost);

const rankPinyinMatches = postings =>
  rankByFrequency(postings, PINYIN_COST_OFFSET).map(({rank, cost}) => ({
    rank,
    cost: rank >= MIN_RARE_RANK ? cost + RARE_PINYIN_COST : cost,
  }));

/** Orders exact matches into lists, so that the first five rows hold the best of both. */
const interleaveMatches = (pinyin, english, typed) => {
  if (pinyin.length === 0 || english.length === 0) {
    return [pinyin, english];
  }
  if (pinyin[0].cost >= MISMATCH_COST) {
    return typed.hasTones && english[0].cost > MAX_STRONG_ENGLISH_COST
      ? [pinyin, english]
      : [english.slice(0, 4), pinyin, english];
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
    partial: [...english.partial, ...completions],
  };
};

/** Adds the cost of the typed tones and syllable breaks to each posting that has a row. */
const addReadingCosts = (postings, typed, rowsByRank) =>
  postings
    .filter(({rank}) => rowsByRank.has(rank))
    .map(({rank, cost}) => {
      const row = rowsByRank.get(rank);
      return {
        rank,
        cost: cost + (readingCost(typed, row) ?? otherReadingCost(row)),
      };
    })
    .sort(byCost);

/** Searches a normalized `query` without hanzi as pinyin, as English and as a headword. */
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

  const written = rankWrittenMatches(
    query,
    englishPlan.rankMatches(getPostings),
    getPostings,
  );
  const mergeRanks = (exact, completions) =>
    firstRanks([
      ...interleaveMatches(exact, written.exact, typed),
      [...completions, ...written.partial].sort(byCost),
    ]);

  const exact = rankPinyinMatches(getPostings(pinyinKey));
  const completions =
    exact.length < MAX_RESULTS
      ? rankPinyinMatches(getPostings(KEY.completions(pinyinKey)))
      : [];

  // A typed tone or break can move any pinyin candidate to the top, so all their rows are read.
  const rowsByRank = await store.rows(
    typed && !typed.isBare
      ? [...firstRanks([exact, completions], Infinity), ...mergeRanks([], [])]
      : mergeRanks(exact, completions),
  );
  const ranks = mergeRanks(
    addReadingCosts(exact, typed, rowsByRank),
    addReadingCosts(completions, typed, rowsByRank),
  );
  return ranks.map(rank => rowsByRank.get(rank)).filter(Boolean);
};
