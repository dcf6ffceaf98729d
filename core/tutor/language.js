import {hasHanzi} from '../segmentation/index.js';

const MIN_ENGLISH_WORD_COUNT = 3;
const ENGLISH_WORD = /\b[A-Za-z][a-z']*\b/g;
const ENGLISH_QUESTION_KEYWORD =
  /\b(what|why|how|when|which|is|does|do|can|vs|or|and|means?|meaning|please|translate|explain|check|correct|right|examples?|quiz|define|use|pronounce|compare|break)\b/i;
const CHINESE_TRANSLATION_REQUEST = /怎么说|怎麼說|什[么麼]意思|翻[译譯]成/;
const ENGLISH_QUESTION_QUOTING_CHINESE =
  /^(what|why|how|when) .*\p{Script=Han}.*[a-z]/iu;

/**
 * Distinguishes writing in Chinese from quoting it: "Is 我很好 right?" is English,
 * and "hello是什么意思？" is Chinese.
 */
export const isWrittenInChinese = text => {
  if (CHINESE_TRANSLATION_REQUEST.test(text)) {
    return !ENGLISH_QUESTION_QUOTING_CHINESE.test(text);
  }
  const englishWords = text.match(ENGLISH_WORD) ?? [];
  return (
    hasHanzi(text) &&
    englishWords.length < MIN_ENGLISH_WORD_COUNT &&
    !ENGLISH_QUESTION_KEYWORD.test(text)
  );
};
