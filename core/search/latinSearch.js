import {planEnglish} from './english/plan.js';
import {KEY, MAX_RESULTS, byCost, costOfRank} from './indexFormat.js';
import {spellingKey} from './normalize.js';
import {firstRanks} from './ranks.js';
import {MISMATCH_COST, otherReadingCost, readingCost} from './readingMatch.js';
import {parseTypedPinyin} from './typedPinyin.js';

// Added to a word's frequency cost to compare it with an English match.
const PINYIN_HANDICAP = -5;
const LATIN_HEADWORD_HANDICAP = 12;
// A reading of the query that is this much weaker gets only the fifth place.
const FAR_WEAKER = 25;

const byFrequency = (postings, handicap) =>
  postings
    .map(({rank}) => ({rank, cost: costOfRank(rank) + handicap}))
    .sort(byCost);

/** Merges exact matches so that the best of both readings are in the first five. */
const interleave = (pinyin, english, typed) => {
  if (pinyin.length === 0 || english.length === 0) {
    return [pinyin, english];
  }
  if (pinyin[0].cost >= MISMATCH_COST) {
    return typed.hasTones && english[0].cost > 50
      ? [pinyin, english]
      : [english.slice(0, 4), pinyin, english];
  }
  if (typed.hasTones) {
    return [pinyin, english];
  }
  const [first, second] =
    pinyin[0].cost <= english[0].cost ? [pinyin, english] : [english, pinyin];
  const top =
    second[0].cost - first[0].cost > FAR_WEAKER
      ? [...first.slice(0, 4), second[0]]
      : [first[0], second[0], first[1], second[1], pinyin[2]];
  return [top.filter(Boolean), first, second];
};

/** Searches a clean query with no hanzi as pinyin, as English and as a headword (996). */
export const searchLatin = async (store, query) => {
  const typed = parseTypedPinyin(query);
  const englishPlan = planEnglish(query);
  const spelling = KEY.spelling(spellingKey(query));
  const sound = KEY.pinyin(typed?.letters ?? '');
  const postingsOf = await store.postings([
    ...englishPlan.keys,
    ...[spelling, ...(typed ? [sound] : [])].flatMap(key => [
      key,
      KEY.completions(key),
    ]),
  ]);

  const english = englishPlan.rank(postingsOf);
  const isWordLike = /^\D*$/.test(query);
  const headwordHandicap = isWordLike
    ? LATIN_HEADWORD_HANDICAP
    : -MISMATCH_COST;
  const written = [
    ...english.exact,
    ...byFrequency(postingsOf(spelling), headwordHandicap),
  ].sort(byCost);
  const partlyWritten = [
    ...english.partial,
    ...byFrequency(postingsOf(KEY.completions(spelling)), headwordHandicap),
  ];
  const order = (exact, completions) =>
    firstRanks([
      ...interleave(exact, written, typed),
      [...completions, ...partlyWritten].sort(byCost),
    ]);

  const exact = byFrequency(postingsOf(sound), PINYIN_HANDICAP);
  const completions =
    exact.length < MAX_RESULTS
      ? byFrequency(postingsOf(KEY.completions(sound)), PINYIN_HANDICAP)
      : [];

  // Tones and breaks are checked against rows, and can lift any candidate to the top.
  const rows = await store.rows(
    typed && !typed.isBare
      ? firstRanks([exact, completions], Infinity).concat(order([], []))
      : order(exact, completions),
  );
  const checked = candidates =>
    candidates
      .filter(({rank}) => rows.has(rank))
      .map(({rank, cost}) => {
        const row = rows.get(rank);
        return {
          rank,
          cost: cost + (readingCost(typed, row) ?? otherReadingCost(row)),
        };
      })
      .sort(byCost);

  return order(checked(exact), checked(completions))
    .map(rank => rows.get(rank))
    .filter(Boolean);
};
