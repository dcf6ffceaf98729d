import {hasHanzi} from '../segmentation/index.js';

const BRACKETED = /[[(（【]([^[\]()（）【】]*)[\])）】]/g;
const BOTH_SCRIPTS = /^([^[\]]+)\[([^[\]]+)\]$/;
const LIST_MARK = /^(\d+[.)、．](?!\d)|[-*•·])\s*/;
const SENTENCE_END = /([。！？]|\p{Script=Han}[.!?])["”」]?$/u;

const isOnlyChinese = text =>
  !/[\p{Script=Latin}[(（【/|｜]/u.test(text) ||
  (SENTENCE_END.test(text) && !/[a-z]{2} [a-z]{2}/i.test(text));

/** Parts a cell such as `1. 火锅 (huǒguō) hotpot` into its headword and the notes around it. */
export const readCell = cell => {
  const text = cell.replace(LIST_MARK, '');
  if (!hasHanzi(text) || isOnlyChinese(text)) {
    return {headword: text, notes: [], isBare: true};
  }
  const [, simplified, traditional] = text.match(BOTH_SCRIPTS) ?? [];
  if (
    simplified &&
    hasHanzi(simplified) &&
    simplified.length === traditional.length
  ) {
    return {headword: simplified, notes: [traditional], isBare: true};
  }

  const unbracketed = text.replace(BRACKETED, '');
  const runs = (hasHanzi(unbracketed) ? unbracketed : text).split(
    /([^\p{L}\p{N}]+)/u,
  );
  const start = runs.findIndex(hasHanzi);
  const end = runs.findLastIndex(hasHanzi) + 1;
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
