import {PACK_SCHEMA} from '../../core/pack/schema.js';
import {encodeSenses} from '../../core/pack/senses.js';

const listOrNull = items => (items.length > 0 ? JSON.stringify(items) : null);

const entryRow = entry => ({
  frequencyRank: entry.frequencyRank,
  id: entry.id,
  simplified: entry.simplified,
  traditional: entry.traditional,
  reading: entry.reading,
  pinyin: entry.pinyin,
  gloss: entry.gloss,
  register: entry.register,
  sensitive: Number(entry.sensitive),
  hskLevel: entry.hskLevel,
  frequency: entry.frequency,
  everyday: Number(entry.everyday),
  kind: entry.kind,
  source: entry.source,
  taiwanReading: entry.taiwanReading,
  glossary: entry.glossary,
  senses: encodeSenses(entry),
  variants: listOrNull(entry.variants),
  measureWords: listOrNull(entry.measureWords),
  examples: listOrNull(entry.examples),
});

const sentenceRow = ({id, simplified, en, tokens, source, sourceId}) => ({
  id,
  simplified,
  en,
  tokens: JSON.stringify(
    tokens.map(({text, entry}) => entry?.frequencyRank ?? text),
  ),
  source,
  sourceId,
});

const insertAll = (database, table, rows) => {
  if (rows.length === 0) {
    return;
  }
  const columns = Object.keys(rows[0]);
  const insert = database.prepare(
    `INSERT INTO ${table} (${columns}) VALUES (${columns.map(() => '?')})`,
  );
  database.transaction(() =>
    rows.forEach(row => insert.run(Object.values(row))),
  )();
};

export const writeTables = (database, {entries, sentences}) => {
  database.exec(PACK_SCHEMA);
  insertAll(database, 'entries', entries.map(entryRow));
  insertAll(
    database,
    'sentences',
    sentences.filter(({id}) => id).map(sentenceRow),
  );
};

export const writeMeta = (database, meta) =>
  insertAll(
    database,
    'meta',
    Object.entries(meta).map(([key, value]) => ({
      key,
      value: JSON.stringify(value),
    })),
  );
