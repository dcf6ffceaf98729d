// Splits one Markdown line into `text` blocks and Chinese `sentence` blocks.
import {hasHanzi} from '../segmentation/index.js';
import {isWrittenInChinese} from './language.js';
import {QUOTE} from './markdownLines.js';
import {extractMatches, removeMatches, sliceStyled} from './styledText.js';

const MIN_UNPUNCTUATED_SENTENCE_LENGTH = 6;
const CHINESE_PHRASE =
  /\p{Script=Han}(?:[\p{Script=Han}\dA-Z，]*\p{Script=Han})?[。！？]?/gu;
const CHINESE_SENTENCE = /[^。！？\s][^。！？]*[。！？]*[”」）]*/g;
const ENGLISH_ENDING = /[a-z][.!?)）"”]*$/;
const ORPHANED_PUNCTUATION = /^["”」]?[.,]?\s*|\s*["“「]?$/g;
const TRANSLATION_START = /^\s*[-–—:：=→(（"“A-Z].*[a-z]/;
const TRANSLATION_SEPARATOR = /^[-–—:：=→\s]*/;

const isSentence = phrase =>
  /..[。！？]$/u.test(phrase) ||
  phrase.length >= MIN_UNPUNCTUATED_SENTENCE_LENGTH;

const createBlock = (kind, {text, styles}) => ({kind, text, styles});

/** Removes a leading separator, and brackets or quotes that enclose all of `text`. */
export const unwrapTranslation = text =>
  text
    .replace(TRANSLATION_SEPARATOR, '')
    .replace(/^[(（]([^()（）]*)[)）]?$/, '$1')
    .replace(/^["“]([^"“”]*)["”]?$/, '$1');

/** Parses a line such as "我很好。 – I am fine.", or returns null. */
const parseInlineExample = line => {
  const [chinese = ''] = line.text.match(CHINESE_PHRASE) ?? [];
  const remainder = line.text.slice(chinese.length);
  const isExample =
    line.text.startsWith(chinese) &&
    isSentence(chinese) &&
    TRANSLATION_START.test(remainder) &&
    !hasHanzi(remainder);
  if (!isExample) return null;
  return {
    ...createBlock('sentence', sliceStyled(line, 0, chinese.length)),
    translation: unwrapTranslation(remainder),
  };
};

/** Returns no block if only punctuation lies between `start` and `end`. */
const createTextBlocks = (line, start, end) => {
  const styled = removeMatches(
    sliceStyled(line, start, end),
    ORPHANED_PUNCTUATION,
  );
  return /[\p{L}\p{N}\p{S}]/u.test(styled.text)
    ? [createBlock('text', styled)]
    : [];
};

/** Each whole Chinese sentence becomes a block, so it can be played and starred. */
const splitEnglishLine = line => {
  const matches = [...line.text.matchAll(CHINESE_PHRASE)].filter(([phrase]) =>
    isSentence(phrase),
  );
  if (matches.length === 0) return [createBlock('text', line)];

  const blocks = [];
  let offset = 0;
  for (const match of matches) {
    const end = match.index + match[0].length;
    blocks.push(
      ...createTextBlocks(line, offset, match.index),
      createBlock('sentence', sliceStyled(line, match.index, end)),
    );
    offset = end;
  }
  return [...blocks, ...createTextBlocks(line, offset)];
};

const splitChineseLine = line => {
  // A quoted example stays whole, since its translation covers all of it.
  const sentences =
    line.container === QUOTE ? [line] : extractMatches(line, CHINESE_SENTENCE);
  return sentences.map(styled => createBlock('sentence', styled));
};

export const splitLineIntoBlocks = line => {
  const example = parseInlineExample(line);
  if (example) return [example];
  const isChinese =
    isWrittenInChinese(line.text) && !ENGLISH_ENDING.test(line.text);
  return isChinese ? splitChineseLine(line) : splitEnglishLine(line);
};
