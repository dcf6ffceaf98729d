import {DEFAULTS} from '../../../core/sync/index.js';

const table = (name, key, fields) => ({
  name,
  key,
  fields: fields.trim().split(/\s+/),
});

export const TABLES = {
  stars: table('stars', 'entryId', 'entryId createdAt updatedAt deleted word'),
  cards: table(
    'cards',
    'entryId',
    `entryId state ease intervalDays due reps lapses suspended deleted updatedAt
     word`,
  ),
  studyDays: table(
    'study_days',
    'date',
    'date newCount reviewCount correctRate details',
  ),
  reviewLogs: table(
    'review_logs',
    'localDate, id',
    `id entryId grade at elapsedMs localDate kind voids sessionId mode wasNew
     intervalBefore intervalAfter`,
  ),
};

const READERS = {
  deleted: Boolean,
  suspended: Boolean,
  wasNew: Boolean,
  word: JSON.parse,
  details: JSON.parse,
};

/** The record in a row of a list's table. Null and unselected columns are left out. */
export const recordOf = (list, row) => {
  const record = {};
  for (const field of TABLES[list].fields) {
    if (row[field] != null) {
      record[field] = READERS[field]?.(row[field]) ?? row[field];
    }
  }
  return record;
};

// A version with no word keeps the word that the device already has.
const newValueOf = field =>
  field === 'word' ? 'coalesce(excluded.word, word)' : `excluded.${field}`;

const writeSqlOf = list => {
  const {name, key, fields} = TABLES[list];
  const values = fields.map(newValueOf);
  const onConflict =
    list === 'reviewLogs'
      ? 'NOTHING'
      : `UPDATE SET (${fields}) = (${values}) WHERE (${fields}) IS NOT (${values})`;
  return `
    INSERT INTO ${name} (user_id, ${fields})
    SELECT ?, ${fields.map((_, index) => `value ->> ${index}`)}
    FROM json_each(?) WHERE true
    ON CONFLICT (user_id, ${key}) DO ${onConflict}`;
};

/** Writes any number of records in one statement, and counts those that were news. */
export const writeRecords = async (tx, userId, list, records) => {
  if (records.length === 0) {
    return 0;
  }
  const rows = records.map(record =>
    TABLES[list].fields.map(field => record[field] ?? DEFAULTS[list][field]),
  );
  const result = await tx.run(writeSqlOf(list), [userId, JSON.stringify(rows)]);
  return result.changes;
};
