import {isFalseCompound} from './falseCompounds.js';
import {READING_RULES} from './readingRules.js';
import {hasHanzi, spellingsAt, unitsOf} from './text.js';

// Costs are in the unit of an entry's frequency: 100 * log10.
const CERTAIN = 900;
const WORD_COST = 60;
const UNKNOWN_COST = 1200;
const LOWEST_FREQUENCY = {hsk: 380, word: 200, name: 120, rare: 40};

// A listed phrase of common words (我不知道) costs more than its words, so it is split.
const COST_PER_WORD_OF_PHRASE = 520;

const computeEntryCost = ({frequency, hskLevel, kind, pinyin = ''}) => {
  const isListedPhrase = frequency === 0 && !hskLevel && pinyin.includes(' ');
  if (isListedPhrase) {
    return COST_PER_WORD_OF_PHRASE * pinyin.split(' ').length;
  }
  const minFrequency = LOWEST_FREQUENCY[hskLevel ? 'hsk' : kind];
  return CERTAIN + WORD_COST - Math.max(frequency, minFrequency);
};

const computeWordCost = entries => Math.min(...entries.map(computeEntryCost));

/** The likeliest way to cut the text into words, each with all its entries. */
const cutIntoWords = (text, lookup) => {
  const units = unitsOf(text);
  const best = [];
  best[units.length] = {cost: 0};
  for (let start = units.length - 1; start >= 0; start--) {
    const cost = UNKNOWN_COST + best[start + 1].cost;
    best[start] = {cost, text: units[start], end: start + 1, entries: []};
    for (const spelling of spellingsAt(units, start)) {
      const entries = lookup(spelling.text);
      const isWholeText = start === 0 && spelling.end === units.length;
      if (
        entries?.length &&
        (isWholeText || !isFalseCompound(spelling.text, units[start - 1]))
      ) {
        const total = computeWordCost(entries) + best[spelling.end].cost;
        if (total <= best[start].cost) {
          best[start] = {...spelling, cost: total, entries};
        }
      }
    }
  }
  const words = [];
  for (let start = 0; start < units.length; start = best[start].end) {
    words.push(best[start]);
  }
  return words;
};

const isInClause = word =>
  word !== undefined && /[\p{L}\p{N}]/u.test(word.text);

const simplifiedOf = word =>
  isInClause(word) ? (word.entries[0]?.simplified ?? word.text) : '';

const CLAUSE_REACH = 8;

const contextOf = (words, index) => {
  let [start, end] = [index, index + 1];
  while (isInClause(words[start - 1]) && index - start < CLAUSE_REACH) {
    start--;
  }
  while (isInClause(words[end]) && end - index < CLAUSE_REACH) {
    end++;
  }
  return {
    before: simplifiedOf(words[index - 1]),
    next: simplifiedOf(words[index + 1]),
    glossBefore: words[index - 1]?.entries[0]?.gloss ?? '',
    glossNext: words[index + 1]?.entries[0]?.gloss ?? '',
    clause: words.slice(start, end).map(simplifiedOf).join(''),
  };
};

const entryInContext = (words, index) => {
  const {entries} = words[index];
  const rules =
    words.length > 1 &&
    entries.length > 1 &&
    READING_RULES.get(entries[0].simplified);
  if (!rules) {
    return entries[0] ?? null;
  }
  const context = contextOf(words, index);
  const [reading] = rules.find(([, holds]) => holds(context)) ?? [];
  return entries.find(entry => entry.reading === reading) ?? entries[0];
};

const isFiller = ({text, entry}) =>
  !entry && !/[\p{L}\p{N}]/u.test(text) && !hasHanzi(text);

/**
 * Splits text into `{text, entry}` words, with the reading that the context
 * calls for. `lookup(spelling)` gives that spelling's entries, commonest first.
 * Punctuation, Latin words and unknown hanzi have a null entry.
 */
export const segment = (text, lookup) => {
  const words = cutIntoWords(text, lookup);
  const segments = [];
  words.forEach((word, index) => {
    const current = {text: word.text, entry: entryInContext(words, index)};
    const previous = segments[segments.length - 1];
    if (previous && isFiller(previous) && isFiller(current)) {
      previous.text += current.text;
    } else {
      segments.push(current);
    }
  });
  return segments;
};

/** Returns the distinct entries that the headword `simplified` consists of. */
export const splitHeadword = ({simplified}, lookup) => {
  const lookupPart = spelling =>
    spelling === simplified ? undefined : lookup(spelling);
  const entries = segment(simplified, lookupPart).map(({entry}) => entry);
  return [...new Set(entries.filter(Boolean))];
};

/** Spelling → entries by rank, those that only have it as a variant last. */
const groupBySpelling = entries => {
  const groups = new Map();
  const add = (spelling, entry) => {
    const group = groups.get(spelling) ?? [];
    groups.set(spelling, group.includes(entry) ? group : [...group, entry]);
  };
  for (const entry of entries) {
    add(entry.simplified, entry);
    add(entry.traditional, entry);
  }
  for (const entry of entries) {
    entry.variants?.forEach(variant => add(variant, entry));
  }
  return groups;
};

/** `segment` over entries that are in memory, sorted by rank. */
export const createSegmenter = entries => {
  const groups = groupBySpelling(entries);
  return text => segment(text, spelling => groups.get(spelling));
};
