// Most senses are plain text and most entries have one, so defaults are not stored.

const compact = ({text, traditionalText, labels, sensitive, links}) => {
  const extras = {
    ...(traditionalText !== text && {traditionalText}),
    ...(labels.length > 0 && {labels}),
    ...(sensitive && {sensitive}),
    ...(links.length > 0 && {
      links: links.map(link => [
        link.entryId,
        link.simplified,
        link.traditional,
        link.pinyin,
      ]),
    }),
  };
  return Object.keys(extras).length > 0 ? {text, ...extras} : text;
};

const expand = ({text, traditionalText, labels, sensitive, links = []}) => ({
  text,
  traditionalText: traditionalText ?? text,
  labels: labels ?? [],
  sensitive: sensitive ?? false,
  links: links.map(([entryId, simplified, traditional, pinyin]) => ({
    entryId,
    simplified,
    traditional,
    pinyin,
  })),
});

/** The `senses` column of an entry. */
export const encodeSenses = ({senses, gloss}) => {
  const stored = senses.map(compact);
  return stored.length === 1 && stored[0] === gloss
    ? null
    : JSON.stringify(stored);
};

/** The senses of a row of `entries`. */
export const decodeSenses = ({senses, gloss}) =>
  (senses === null ? [gloss] : JSON.parse(senses)).map(sense =>
    expand(typeof sense === 'string' ? {text: sense} : sense),
  );
