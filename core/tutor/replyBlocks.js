import {numberedReading} from '../pinyin/index.js';
import {hasHanzi} from '../segmentation/index.js';
import {splitLineIntoBlocks, unwrapTranslation} from './lineBlocks.js';
import {parseMarkdownLines} from './markdownLines.js';
import {isPinyin, stripModelPinyin} from './modelPinyin.js';
import {BOLD, extractMatches, ITALIC} from './styledText.js';

const SCRIPT_RUN = /\p{Script=Han}+|\P{Script=Han}+/gu;
const STYLE_RUN = /(.)\1*/g;
// Out of context, the dictionary's first reading of these is often not the one meant.
const AMBIGUOUS_CHARACTER = /^[得地着著只还還行长長为為重]$/;
const BRACKETED_LINE = /^[(（].*[)）]$/;
const LEADING_BRACKETED_WORD = /^["”]? ?[(（[](\p{L}+)[,)）\]]/u;

const isTranslationLine = (line, block) => {
  if (block.translation || hasHanzi(line.text)) return false;
  const hasSameContainer = line.container && line.container === block.container;
  return hasSameContainer || BRACKETED_LINE.test(line.text);
};

const parseBlocks = markdown => {
  const blocks = [];
  for (const line of parseMarkdownLines(markdown)) {
    const previous = blocks[blocks.length - 1];
    const isAfterSentence = previous?.kind === 'sentence';
    if (isAfterSentence && isPinyin(line.text)) continue;
    if (isAfterSentence && isTranslationLine(line, previous)) {
      previous.translation = unwrapTranslation(line.text);
      continue;
    }
    const {depth, container} = line;
    splitLineIntoBlocks(stripModelPinyin(line)).forEach((block, index) => {
      const marker = index === 0 ? line.marker : undefined;
      blocks.push({...block, depth, container, marker});
    });
  }
  return blocks;
};

const splitByStyle = ({text, styles}) =>
  [...styles.matchAll(STYLE_RUN)].map(run => ({
    text: text.slice(run.index, run.index + run[0].length),
    isBold: run[1] === BOLD,
    isItalic: run[1] === ITALIC,
  }));

const hasLeadingReading = (text = '') => {
  const word = text.match(LEADING_BRACKETED_WORD)?.[1];
  return Boolean(word && numberedReading(word));
};

/** A word needs pinyin only once in a reply; `seenWords` is updated in place. */
const createSpans = (block, seenWords) => {
  const runs = extractMatches(block, SCRIPT_RUN);
  return runs.flatMap((run, index) => {
    if (!hasHanzi(run.text)) return splitByStyle(run);
    const needsPinyin =
      !seenWords.has(run.text) &&
      !AMBIGUOUS_CHARACTER.test(run.text) &&
      !hasLeadingReading(runs[index + 1]?.text);
    seenWords.add(run.text);
    return {text: run.text, isChinese: true, needsPinyin};
  });
};

/**
 * Parses a reply into `text` blocks with `spans`, and Chinese `sentence` blocks with
 * an optional `translation`. `isProse` marks a sentence that is part of an
 * explanation in Chinese rather than an example.
 */
export const parseReply = markdown => {
  const blocks = parseBlocks(markdown);
  const firstParagraph = blocks.find(block => !block.container);
  const isChineseReply = firstParagraph?.kind === 'sentence';
  const seenWords = new Set();
  return blocks.map(({container, ...block}) =>
    block.kind === 'text'
      ? {...block, spans: createSpans(block, seenWords)}
      : {...block, isProse: isChineseReply && !container},
  );
};

/** Returns the distinct texts of `block` that the dictionary must annotate. */
export const listChineseTexts = block => {
  if (block.kind === 'sentence') return [block.text];
  const chineseSpans = block.spans.filter(span => span.isChinese);
  return [...new Set(chineseSpans.map(span => span.text))];
};

/** Sets `highlighted` on each of `tokens` that overlaps bold text of `block`. */
export const highlightBoldTokens = (tokens, block) => {
  let offset = 0;
  return tokens.map(token => {
    const styles = block.styles.slice(offset, offset + token.text.length);
    offset += token.text.length;
    return {...token, highlighted: styles.includes(BOLD)};
  });
};
