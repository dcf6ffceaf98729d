import {hasHanzi} from '../segmentation/index.js';
import {readCell} from './cell.js';
import {countTitles, isHeaderRow} from './headings.js';
import {checkRowCount, checkSize, notText} from './limits.js';
import {readTable} from './table.js';

const LONGEST_WORD = 12;

// Three Latin words before any hanzi indicate a definition: `the initials of 永远的神`.
const ENGLISH_PREFIX = /^(\P{L}*[a-z]+\b){3}/iu;
// A headword with no hanzi: `yyds`, `520` or Pleco's `yyds[yyds]`.
const ALPHANUMERIC_HEADWORD = /^\w+(\[\w+\])?$/;
const WORD_CHARACTERS = /^[\p{Script=Han}A-Z\d、]+$/u;

const filled = cells => cells.filter(Boolean);

// A column of lessons repeats itself, and one of examples runs long.
const headwordColumnOf = rows => {
  const columns = [];
  for (const {cells} of rows) {
    cells.forEach((cell, at) => {
      if (hasHanzi(cell) && !ENGLISH_PREFIX.test(cell)) {
        (columns[at] ??= new Set()).add(cell);
      }
    });
  }
  const scores = columns.map(
    cells =>
      cells.size + [...cells].filter(c => c.length <= LONGEST_WORD).length,
  );
  const best = scores.reduce((most, score) => Math.max(most, score), 0);
  return Math.max(
    0,
    scores.findIndex(score => score >= best * 0.7),
  );
};

const textOf = row => filled(row.cells).join(' · ');

const findHeadwordIndex = (cells, column) => {
  const cell = cells[column] ?? '';
  if (hasHanzi(cell) || ALPHANUMERIC_HEADWORD.test(cell)) {
    return column;
  }
  const hanziIndex = cells.findIndex(hasHanzi);
  return hanziIndex >= 0 ? hanziIndex : cells.findIndex(Boolean);
};

const createItem = (row, column) => {
  const {line, cells} = row;
  const headwordIndex = findHeadwordIndex(cells, column);
  const {headword, notes} = readCell(cells[headwordIndex]);
  const others = cells.flatMap((cell, index) =>
    index === headwordIndex ? [] : cell.split(' — '),
  );
  return {
    line,
    text: textOf(row),
    headword,
    notes: filled([...notes, ...others]),
  };
};

const isChineseWord = cell => hasHanzi(cell) && WORD_CHARACTERS.test(cell);

// Up to two thirds, the cells may be columns: simplified, traditional and pinyin.
const isRowOfWords = row => {
  const cells = filled(row.cells);
  const wordCount = cells.filter(isChineseWord).length;
  return cells.length > 1 && wordCount * 3 > cells.length * 2;
};

const everyCellAsItem = ({line, cells}) =>
  filled(cells.flatMap(cell => cell.split('、'))).map(headword => ({
    line,
    text: headword,
    headword,
    notes: [],
  }));

/**
 * Reads a pasted or picked list. Each row ends up in `items`, as `{line, text,
 * headword, notes}`, or as `{line, text}` in `skipped`. The notes are whatever else
 * the row says, such as the other script, pinyin and a meaning.
 */
export const parseWordList = text => {
  checkSize(text.length);
  checkSize(new TextEncoder().encode(text).length);
  if (text.includes('\0')) {
    throw notText();
  }
  const table = readTable(text);
  const unremarked = table.filter(row => !row.isRemark);
  const rows = unremarked
    .slice(countTitles(unremarked))
    .filter(row => !isHeaderRow(row));

  const column = headwordColumnOf(rows);
  const items = rows.flatMap(row =>
    isRowOfWords(row) ? everyCellAsItem(row) : createItem(row, column),
  );
  checkRowCount(items.length);

  const read = new Set(rows);
  const skipped = table
    .filter(row => !read.has(row))
    .map(row => ({line: row.line, text: textOf(row)}));
  return {items, skipped};
};
