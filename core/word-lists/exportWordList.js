import Papa from 'papaparse';

/**
 * One line that no spreadsheet runs as a formula, even one that strips quotes or
 * splits the file at commas or semicolons.
 */
const inertCell = text =>
  text
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .replace(/(^|[,;])(?=["\s]*[=＝＋－＠]|"*[+\-@])/g, "$1'");

const FORMATS = {
  // Two fields, so that it fits Anki's Basic note type as it is.
  anki: (words, script) => [
    '#separator:tab',
    '#html:false',
    Papa.unparse(
      words.map(word =>
        [
          word[script],
          [word.pinyin, word.gloss].filter(Boolean).join(' — '),
        ].map(inertCell),
      ),
      // Anki skips a line that begins with #.
      {delimiter: '\t', newline: '\n', quotes: cell => cell.startsWith('#')},
    ),
  ],

  pleco: words => [
    '//Cidou',
    ...words.map(({simplified, traditional, pinyin, gloss}) =>
      [`${simplified}[${traditional}]`, pinyin, gloss]
        .map(inertCell)
        .join('\t'),
    ),
  ],
};

/** Words as the text that `format`, 'anki' or 'pleco', imports. */
export const exportWordList = (words, {format, script}) =>
  `${FORMATS[format](words, script).join('\n')}\n`;
