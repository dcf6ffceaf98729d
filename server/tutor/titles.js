const TITLE_LENGTH = 48;
const PREVIEW_LENGTH = 120;
const TRAILING_PARTIAL_WORD = / [\p{Script=Latin}']{0,15}$/u;
const MARKDOWN_SYNTAX = /^[ #>-]+|[*`]/gm;
const HEADING_LINE = /^(#+ .*[\p{L}\d]|\*\*.*[\p{L}\d]\*\*)$/gmu;

const truncateText = (text, maxLength) => {
  const characters = [...text.replace(/\s+/g, ' ').trim()];
  if (characters.length <= maxLength) return characters.join('');
  const prefix = characters.slice(0, maxLength).join('');
  return `${prefix.replace(TRAILING_PARTIAL_WORD, '')}…`;
};

export const createTitle = ({about, question}) =>
  truncateText(about ?? question.text, TITLE_LENGTH);

export const createPreview = markdown => {
  const text = markdown
    .replace(HEADING_LINE, '$1:')
    .replace(MARKDOWN_SYNTAX, '');
  return truncateText(text, PREVIEW_LENGTH);
};
