import {dedupeRows} from './ranks.js';

/**
 * Returns the result for a `query` that is the number `numeral`: a headword spelled
 * with those digits (996), the numeral's entry, the best of the other `matches`
 * (两 for 2), the numeral's characters, then longer headwords.
 */
export const searchNumber = async (store, {query, numeral, matches}) => {
  // Segmentation would find unrelated words in a numeral, such as 二百五 "idiot" in 250.
  const characters = [...numeral];
  const rowsBySpelling = await store.spelled([numeral, ...characters]);
  const findRow = spelling => rowsBySpelling.get(spelling)?.[0] ?? null;
  const segments = characters.map(text => ({text, entry: findRow(text)}));
  const exactRows = [
    ...matches.rows.filter(row => row.simplified === query),
    findRow(numeral),
  ].filter(Boolean);
  const rows = [
    ...exactRows,
    matches.hasExactEnglish && matches.rows[0],
    ...segments.map(({entry}) => entry),
    ...matches.rows.filter(row => row.simplified.startsWith(query)),
  ];
  return {
    rows: dedupeRows(rows.filter(Boolean)),
    segments: exactRows.length > 0 ? undefined : segments,
  };
};
