/**
 * Simplifies text character by character, to find words typed in a mix of
 * scripts (電脑) or with a variant character (裏面).
 */
export const toSimplified = (text, lookup) =>
  [...text]
    .map(character => {
      const usual = lookup(character)?.[0].simplified ?? character;
      return [...usual].length === 1 ? usual : character;
    })
    .join('');
