// Styled text is `{text, styles}`, where `styles[i]` is the style of `text[i]`.
export const PLAIN = '.';
export const BOLD = 'b';
export const ITALIC = 'i';

export const sliceStyled = ({text, styles}, start, end) => ({
  text: text.slice(start, end),
  styles: styles.slice(start, end),
});

/** Returns each match of the global `pattern` as styled text. */
export const extractMatches = (styled, pattern) =>
  [...styled.text.matchAll(pattern)].map(match =>
    sliceStyled(styled, match.index, match.index + match[0].length),
  );

/** Removes each match of the global `pattern` whose text satisfies `predicate`. */
export const removeMatches = (styled, pattern, predicate = () => true) => {
  let {text, styles} = styled;
  for (const match of [...text.matchAll(pattern)].reverse()) {
    if (!predicate(match[0])) continue;
    const end = match.index + match[0].length;
    text = text.slice(0, match.index) + text.slice(end);
    styles = styles.slice(0, match.index) + styles.slice(end);
  }
  return {...styled, text, styles};
};
