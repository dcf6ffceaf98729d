// The rows of a statement cross from SQLite to JavaScript as one delimited string,
// which is faster than separate rows or JSON.
const SEPARATOR = '\u001f';

const COLUMNS = [
  'frequencyRank',
  'entries.id',
  'simplified',
  'traditional',
  'reading',
  'pinyin',
  'gloss',
  'register',
  'sensitive',
  'hskLevel',
  'frequency',
  'kind',
  'taiwanReading',
];

// printf writes NULL as an empty string.
const ROW_FORMAT = COLUMNS.map(() => '%s').join(SEPARATOR);

/** The SQL result column, named `text`, that `parseWordRows` reads. */
export const WORD_ROWS = `group_concat(printf('${ROW_FORMAT}', ${COLUMNS.join(', ')}), '${SEPARATOR}') AS text`;

/** Returns the rows in `text`, which is null when the statement selected none. */
export const parseWordRows = text => {
  const values = text?.split(SEPARATOR) ?? [];
  const rows = [];
  for (let offset = 0; offset < values.length; offset += COLUMNS.length) {
    rows.push({
      frequencyRank: Number(values[offset]),
      id: Number(values[offset + 1]),
      simplified: values[offset + 2],
      traditional: values[offset + 3],
      reading: values[offset + 4],
      pinyin: values[offset + 5],
      gloss: values[offset + 6],
      register: values[offset + 7],
      sensitive: Number(values[offset + 8]),
      hskLevel: Number(values[offset + 9]) || null,
      frequency: Number(values[offset + 10]),
      kind: values[offset + 11],
      taiwanReading: values[offset + 12] || null,
    });
  }
  return rows;
};
