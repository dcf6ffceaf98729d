import {hasHanzi} from '../segmentation/index.js';

const BRACKETED = /[[(（【]([^[\]()（）【】]*)[\])）】]/g;
const BOTH_SCRIPTS = /^([^[\]]+)\[([^[\]]+)\]$/;
const LIST_MARK = /^([\d０-９]+[.)、．）](?!\d)|[-*•·①-⑳])\s*/;
const SENTENCE_END = /([。！？]|\p{Script=Han}[.!?])["”」]?$/u;
const TWO_LATIN_WORDS = /\p{Script=Latin}{2} \p{Script=Latin}{2}/u;

const isOnlyChinese = text =>
  !/[\p{Script=Latin}[(（【/|｜]/u.test(text) ||
  (SENTENCE_END.test(text) && !TWO_LATIN_WORDS.test(text));

// Pleco writes `火锅[火鍋]`, `朋友[--]` or `yyds[yyds]`, unlike a note such as `hi[你好]`.
const isScriptPair = (simplified, traditional) =>
  simplified === traditional ||
  (hasHanzi(simplified) && simplified.length === traditional.length);

const TONE_MARK = /[āáǎàēéěèīíǐìōóǒòūúǔùǖǘǚǜ]/;

/** Returns the index after the last hanzi run that precedes any pinyin following `startIndex`. */
const findHeadwordEnd = (runs, startIndex) => {
  const pinyinIndex = runs.findIndex(
    (run, index) => index > startIndex && TONE_MARK.test(run),
  );
  const candidateRuns = pinyinIndex < 0 ? runs : runs.slice(0, pinyinIndex);
  return candidateRuns.findLastIndex(hasHanzi) + 1;
};

/** Parts a cell such as `1. 火锅 (huǒguō) hotpot` into its headword and the notes around it. */
export const readCell = cell => {
  const text = cell.replace(LIST_MARK, '');
  const [, simplified, traditional] = text.match(BOTH_SCRIPTS) ?? [];
  if (simplified && isScriptPair(simplified, traditional)) {
    return {headword: simplified, notes: [traditional], isBare: true};
  }
  if (!hasHanzi(text) || isOnlyChinese(text)) {
    return {headword: text, notes: [], isBare: true};
  }

  const unbracketed = text.replace(BRACKETED, '');
  const runs = (hasHanzi(unbracketed) ? unbracketed : text).split(
    /([^\p{L}\p{N}]+)/u,
  );
  const start = runs.findIndex(hasHanzi);
  const end = findHeadwordEnd(runs, start);
  const [headword, ...spellings] = runs
    .slice(start, end)
    .join('')
    .split(/[/|｜]/);
  const notes = [
    ...spellings,
    ...[...text.matchAll(BRACKETED)].map(([, inside]) => inside),
    runs.slice(0, Math.max(0, start - 1)).join(''),
    runs.slice(end + 1).join(''),
  ];
  return {headword: headword.trim(), notes: notes.map(note => note.trim())};
};
