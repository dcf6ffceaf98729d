import {decodeHTMLStrict} from 'entities/decode';
import Papa from 'papaparse';
import {visibleText} from '../search/normalize.js';
import {checkRowCount} from './limits.js';

const DELIMITERS = ['\t', ',', ';', '|'];
const ANKI_SEPARATORS = {
  tab: '\t',
  comma: ',',
  semicolon: ';',
  pipe: '|',
  colon: ':',
  space: ' ',
};

// Anki headers start with #, Pleco categories with //, Markdown code fences with ```.
const REMARK = /^(#|\/\/|```)/;

const delimiterOf = text => {
  const named = text.match(/^#separator: ?(\w+)/im)?.[1].toLowerCase();
  const lines = text
    .slice(0, 50_000)
    .replace(/"[^"\n]*"/g, 'quoted')
    .split('\n')
    .map(line => line.trim())
    .filter(line => !REMARK.test(line));
  const count = test => lines.filter(test).length;
  // Meanings are full of commas and semicolons, but hardly ever hold a tab.
  const scores = DELIMITERS.map(
    mark =>
      count(line => line.includes(mark)) * (mark === '\t' ? 10 : 2) +
      count(line => line.match(/[\t,;|]/)?.[0] === mark),
  );
  return Object.hasOwn(ANKI_SEPARATORS, named)
    ? ANKI_SEPARATORS[named]
    : DELIMITERS[scores.indexOf(Math.max(...scores))];
};

/** A cell without Anki's markup, Pleco's private formatting codes or odd spaces. */
const plainText = cell => {
  const unmarked = cell
    .replace(/<(br|div|p|li)\b[^<>]*>|\[sound:[^[\]]*\]/gi, ' ')
    .replace(/<rt>([^<>]*)/gi, '[$1]')
    .replace(/<\/?[a-z][^<>]*>/gi, '')
    .replace(/\{\{c\d+::([^{}]*)\}\}/g, (_, cloze) => cloze.split('::')[0]);
  return visibleText(decodeHTMLStrict(unmarked))
    .replace(/\ueac1..|[\s\p{Cc}\p{Co}]/gu, ' ')
    .replace(/ +/g, ' ')
    .trim()
    .normalize('NFC');
};

const parse = (text, options) => {
  const rows = [];
  let line = 1;
  let hasStrayQuote = false;
  Papa.parse(text, {
    ...options,
    newline: '\n',
    step: ({data: cells, errors}) => {
      // A single line can hold the whole list, one word per cell.
      checkRowCount(cells.length);
      const joined = cells.join('');
      hasStrayQuote ||= errors.length > 0;
      if (joined.trim()) {
        checkRowCount(rows.push({line, cells}));
      }
      line += joined.split('\n').length;
    },
  });
  return {rows, hasStrayQuote};
};

// Pleco quotes nothing, so a meaning that opens with " must not swallow later rows.
const parseRows = text => {
  const delimiter = delimiterOf(text);
  const {rows, hasStrayQuote} = parse(text, {delimiter});
  const rowInCell = new RegExp(`\n[\\p{Script=Han}[\\]]+[${delimiter}]`, 'u');
  const hasSwallowed = ({cells}) => cells.some(cell => rowInCell.test(cell));
  return hasStrayQuote || rows.some(hasSwallowed)
    ? parse(text, {delimiter, fastMode: true}).rows
    : rows;
};

/**
 * The rows of a CSV, TSV, Pleco or Anki text as `{line, cells, isRemark}`. Empty
 * rows are left out, and so are the columns where Anki names its deck and tags.
 */
export const readTable = source => {
  const text = source.replace(/^\ufeff/, '').replace(/\r{0,2}\n|\r/g, '\n');
  const ankiColumns = [
    ...text.matchAll(/^#(?:guid|notetype|deck|tags) column: ?(\d+)/gm),
  ].map(([, number]) => number - 1);
  return parseRows(text)
    .map(({line, cells}) => {
      const hasGuid = ankiColumns.includes(0) && cells.slice(1).some(Boolean);
      const isRemark = REMARK.test(cells[0].trim()) && !hasGuid;
      const kept = cells.filter(
        (_, at) => isRemark || !ankiColumns.includes(at),
      );
      return {line, cells: kept.map(plainText), isRemark};
    })
    .filter(row => row.cells.some(Boolean));
};
