import {numberedReading} from '../pinyin/index.js';
import {removeMatches} from './styledText.js';

const TONE_MARK = /[āáǎàēéěèīíǐìōóǒòūúǔùǖǘǚǜ]/i;

// Requires two hanzi: after one, the pinyin may select a reading, as in 行 (háng).
const AFTER_WORD = String.raw`(?<=\p{Script=Han}[，、]?\p{Script=Han}[。！？.!?"”」]{0,2})`;
const IN_BRACKETS = new RegExp(
  String.raw`${AFTER_WORD} ?[(（[][^()（）[\]]+[)）\]]`,
  'gu',
);
const AFTER_DASH = new RegExp(
  `${AFTER_WORD} [-–—] [^-–—]+?(?= [-–—] |$)`,
  'gu',
);

export const isPinyin = text => {
  if (!TONE_MARK.test(text)) return false;
  const words = text.replace(/^pinyin:/i, '').match(/\p{L}+/gu);
  return words.every(word => numberedReading(word.toLowerCase()));
};

/** Removes pinyin that the model wrote, since the app shows the dictionary's. */
export const stripModelPinyin = line => {
  const withoutBracketed = removeMatches(line, IN_BRACKETS, isPinyin);
  return removeMatches(withoutBracketed, AFTER_DASH, isPinyin);
};
