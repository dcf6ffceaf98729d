import {Lexer} from 'marked';
import {BOLD, extractMatches, ITALIC, PLAIN} from './styledText.js';

export const QUOTE = 'quote';

const STYLE_BY_TOKEN_TYPE = {strong: BOLD, em: ITALIC};
const TRIMMED_LINE = /\S(.*\S)?/g;

const flattenInlineTokens = (inlineTokens, baseStyle = PLAIN) => {
  const styled = {text: '', styles: ''};
  // CommonMark leaves "**" literal beside Chinese punctuation, and while unclosed.
  let isInLiteralBold = false;

  const appendText = (text, style) => {
    text.split('**').forEach((part, index) => {
      if (index > 0) isInLiteralBold = !isInLiteralBold;
      styled.text += part;
      styled.styles += (isInLiteralBold ? BOLD : style).repeat(part.length);
    });
  };
  const appendTokens = (tokens, style) => {
    for (const {type, text = '\n', tokens: children} of tokens) {
      if (children) appendTokens(children, STYLE_BY_TOKEN_TYPE[type] ?? style);
      else appendText(text, style);
    }
  };

  appendTokens(inlineTokens, baseStyle);
  return styled;
};

const convertInlineTokens = (tokens, context, style) =>
  extractMatches(flattenInlineTokens(tokens, style), TRIMMED_LINE).map(
    line => ({...line, ...context}),
  );

const convertList = (list, context) =>
  list.items.flatMap((item, itemIndex) => {
    const marker = list.ordered ? `${list.start + itemIndex}.` : '•';
    const itemContext = {depth: context.depth + 1, container: item};
    return convertBlockTokens(item.tokens, itemContext).map((line, index) =>
      index === 0 ? {marker, ...line} : line,
    );
  });

const convertTable = ({header, rows}, context) =>
  [header, ...rows].flatMap(cells => {
    const tokens = cells.flatMap(cell => [{text: ' – '}, ...cell.tokens]);
    const style = cells === header ? BOLD : PLAIN;
    return convertInlineTokens(tokens.slice(1), context, style);
  });

const convertBlockTokens = (tokens, context) =>
  tokens.flatMap(token => {
    switch (token.type) {
      case 'list':
        return convertList(token, context);
      case 'blockquote':
        return convertBlockTokens(token.tokens, {...context, container: QUOTE});
      case 'table':
        return convertTable(token, context);
      case 'heading':
        return convertInlineTokens(token.tokens, context, BOLD);
      default:
        return convertInlineTokens([token], context);
    }
  });

/**
 * Parses Markdown into lines of styled text, each with its list `depth`, its list
 * `marker` and its `container` (QUOTE or a list item). Links and HTML stay text.
 */
export const parseMarkdownLines = markdown =>
  convertBlockTokens(Lexer.lex(markdown), {depth: 0});
