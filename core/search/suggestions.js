import {LONGEST_SYLLABLE, SYLLABLES} from '../pinyin/index.js';
import {planEnglish} from './english/plan.js';
import {tokenizeEnglish, isContentWord, parsePhrase} from './english/phrase.js';
import {KEY, byCost, costOfRank} from './indexFormat.js';
import {firstRows} from './ranks.js';
import {parseTypedPinyin} from './typedPinyin.js';

const MAX_SUGGESTIONS = 8;
const LONGEST_TYPO = 20;
const LONGEST_PINYIN_PHRASE = 60;
const LONGEST_PINYIN_WORD = 16;
const SHORTEST_PREFIX = 3;
const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];

/** Where a run of whole syllables from the start can end. */
const syllableEnds = letters => {
  const ends = new Set([0]);
  for (const start of ends) {
    const last = Math.min(letters.length, start + LONGEST_SYLLABLE);
    for (let end = start + 1; end <= last; end++) {
      if (SYLLABLES.has(letters.slice(start, end))) {
        ends.add(end);
      }
    }
  }
  return ends;
};

const isPinyin = letters => syllableEnds(letters).has(letters.length);

/** Everything one slip away: a letter missing, extra, wrong or swapped. */
const slipsOf = letters => {
  const slips = new Set();
  for (let at = 0; at <= letters.length; at++) {
    const [head, tail] = [letters.slice(0, at), letters.slice(at)];
    slips.add(head + tail.slice(1));
    slips.add(head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
    for (const letter of ALPHABET) {
      slips.add(head + letter + tail).add(head + letter + tail.slice(1));
    }
  }
  return [...slips];
};

const withFrequencyCost = ({rank}) => ({rank, cost: costOfRank(rank)});

const planTypos = (english, pinyin) => {
  const near = letters =>
    letters.length >= SHORTEST_PREFIX && letters.length <= LONGEST_TYPO
      ? slipsOf(letters)
      : [];
  const meanings = near(english).flatMap(slip => [
    KEY.meaning(slip, false),
    KEY.meaning(slip, true),
  ]);
  const sounds = near(pinyin).filter(isPinyin).map(KEY.pinyin);
  return {
    keys: [...meanings, ...sounds],
    pick: postingsOf => {
      const best = key => postingsOf(key).slice(0, 2);
      return [
        ...meanings.flatMap(best),
        ...sounds.flatMap(best).map(withFrequencyCost),
      ].sort(byCost);
    },
  };
};

/** The likeliest words of a phrase typed in pinyin. */
const planPinyinWords = letters => {
  const ends =
    letters.length <= LONGEST_PINYIN_PHRASE && isPinyin(letters)
      ? [...syllableEnds(letters)].sort((a, b) => a - b)
      : [];
  const spans = ends.flatMap(start =>
    ends
      .filter(end => end > start && end - start <= LONGEST_PINYIN_WORD)
      .map(end => ({start, end, key: KEY.pinyin(letters.slice(start, end))})),
  );
  return {
    keys: spans.map(({key}) => key),
    pick: postingsOf => {
      const best = [{cost: 0, words: []}];
      for (const {start, end, key} of spans) {
        const [word] = postingsOf(key);
        const cost =
          word && best[start] && best[start].cost + costOfRank(word.rank) + 10;
        if (cost < (best[end]?.cost ?? Infinity)) {
          best[end] = {cost, words: [...best[start].words, word]};
        }
      }
      return best[letters.length]?.words ?? [];
    },
  };
};

const planEnglishWords = words => {
  const plans = words
    .filter(isContentWord)
    .slice(0, MAX_SUGGESTIONS)
    .map(planEnglish);
  return {
    keys: plans.flatMap(plan => plan.keys),
    pick: postingsOf =>
      plans.flatMap(plan => plan.rankMatches(postingsOf).exact.slice(0, 1)),
  };
};

/** What the longest start of the query that leads anywhere leads to. */
const planShorter = letters => {
  const starts = [];
  const shortest = Math.max(SHORTEST_PREFIX, letters.length / 2);
  for (
    let end = Math.min(letters.length - 1, LONGEST_TYPO);
    end >= shortest;
    end--
  ) {
    const keys = [KEY.pinyin, KEY.meaning].map(keyOf =>
      keyOf(letters.slice(0, end)),
    );
    starts.push(keys.map(key => [key, KEY.completions(key)]));
  }
  return {
    keys: starts.flat(2),
    pick: postingsOf =>
      starts
        .map(([sounds, meanings]) =>
          [
            ...sounds.flatMap(postingsOf).map(withFrequencyCost),
            ...meanings.flatMap(postingsOf),
          ].sort(byCost),
        )
        .find(postings => postings.length > 0) ?? [],
  };
};

/** Near misses for a clean query without hanzi that matched nothing. */
export const suggest = async (store, query) => {
  const {words} = parsePhrase(tokenizeEnglish(query));
  const pinyin = parseTypedPinyin(query)?.letters ?? '';
  const plans = [
    planTypos(words.join(''), pinyin),
    pinyin && isPinyin(pinyin)
      ? planPinyinWords(pinyin)
      : planEnglishWords(words),
    planShorter(words.join('')),
  ];
  const postingsOf = await store.postings(plans.flatMap(plan => plan.keys));
  return firstRows(
    store,
    plans.map(plan => plan.pick(postingsOf)),
    MAX_SUGGESTIONS,
  );
};
