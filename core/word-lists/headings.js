import {readCell} from './cell.js';

const MOST_TITLE_ROWS = 6;

const WORD_LABEL =
  /^(words?|hanzi|chinese|characters?|simplified|traditional|headword|term|front|汉字|漢字|词语|詞語|生词|生詞|单词|單詞|词汇|詞彙|简体|簡體|繁体|繁體)$/i;
const OTHER_LABEL =
  /^(pinyin|reading|pronunciation|english|meanings?|definitions?|translation|gloss|back|拼音|英文|英语|英語|意思|释义|釋義|翻译|翻譯)$/i;

const STARTS_WITH_LATIN = /^\p{Script=Latin}/u;

const LIST_TITLE =
  /^第.{1,3}[课課周週章]|(生[词詞]|[单單][词詞]|[词詞][汇彙语語])[表本]?$/;

/** It takes labels of two kinds, since `汉字, hanzi, character` is a word's own row. */
export const isHeaderRow = ({cells}) =>
  cells.some(cell => WORD_LABEL.test(cell) || cell === '中文') &&
  cells.some(cell => OTHER_LABEL.test(cell));

const isWide = row => row.cells.filter(Boolean).length > 1;

/** How many rows at the top are titles. A bare word is none: Pleco lists some so. */
export const countTitles = rows => {
  const top = rows.slice(0, MOST_TITLE_ROWS + 1);
  const isTable = rows.filter(isWide).length >= rows.length / 2;
  const isTitle = (row, index) => {
    const cell = row.cells.find(Boolean);
    const {headword, isBare} = readCell(cell);
    const namesTheList = WORD_LABEL.test(headword) || LIST_TITLE.test(headword);
    return (
      !isWide(row) &&
      (top.slice(index).some(isHeaderRow) ||
        (index === 0 && namesTheList) ||
        (isTable && !isBare && STARTS_WITH_LATIN.test(cell)))
    );
  };
  return Math.max(
    0,
    top.findIndex((row, index) => !isTitle(row, index)),
  );
};
