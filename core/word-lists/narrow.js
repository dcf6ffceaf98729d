import {isCapitalized} from '../pinyin/index.js';
import {cleanQuery} from '../search/normalize.js';
import {MISMATCH_COST, readingCost} from '../search/readingMatch.js';
import {lettersOfReading, parseTypedPinyin} from '../search/typedPinyin.js';

const LONGEST_READING = 80;

/** The pinyin that a note may begin with, as in `huǒ guō hotpot`. */
const readingsIn = note => {
  const words = cleanQuery(note.slice(0, LONGEST_READING)).split(/[ ,;/]+/);
  return words
    .map((_, last) => parseTypedPinyin(words.slice(0, last + 1).join(' ')))
    .filter(Boolean);
};

const soundCost = (readings, word) => {
  const spellings = lettersOfReading(word.reading);
  const costs = readings
    .filter(typed => spellings.includes(typed.letters))
    .map(typed => (typed.hasTones ? readingCost(typed, word) : 0));
  return Math.min(MISMATCH_COST, ...costs.filter(cost => cost !== null));
};

const splitSenses = text =>
  text.split(/[;,/]/).map(sense => sense.trim().replace(/^to /, ''));

const keepBest = (words, costOf) => {
  const costs = words.map(word => Number(costOf(word)));
  return words.filter((_, index) => costs[index] === Math.min(...costs));
};

/** Of the entries spelled as a row's headword, those that the rest of the row allows. */
export const narrowByNotes = (words, {headword, notes}) => {
  if (words.length < 2) {
    return words;
  }
  const readings = notes.flatMap(readingsIn);
  const senses = notes.flatMap(splitSenses).filter(Boolean);
  return [
    word => soundCost(readings, word),
    word => ![word.simplified, word.traditional].includes(headword),
    word => !notes.includes(word.traditional),
    word => !notes.includes(word.gloss),
    word => !splitSenses(word.gloss).some(sense => senses.includes(sense)),
    // A list that gives 高 means the word, not the surname that sounds the same.
    word =>
      word !== words[0] &&
      isCapitalized(word.reading) &&
      words.some(other => other.reading === word.reading.toLowerCase()),
  ].reduce(keepBest, words);
};
