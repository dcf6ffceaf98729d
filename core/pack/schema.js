const withoutAll = (sql, characters) =>
  [...characters].reduce(
    (inner, character) => `replace(${inner}, '${character}', '')`,
    sql,
  );

/**
 * The pack's main tables; search, audio and strokes add their own. Tables refer
 * to an entry by `frequencyRank`, which is small but holds for one pack only.
 * Everything outside the pack refers to it by `id`.
 */
export const PACK_SCHEMA = `
CREATE TABLE meta (
  key TEXT PRIMARY KEY,  -- version, formatVersion, entries, credits
  value TEXT NOT NULL    -- JSON
) WITHOUT ROWID;

CREATE TABLE entries (
  frequencyRank INTEGER PRIMARY KEY, -- 1 is the commonest; no gaps or ties
  id INTEGER NOT NULL UNIQUE,
  simplified TEXT NOT NULL,
  traditional TEXT NOT NULL,
  reading TEXT NOT NULL,             -- numbered, as in CC-CEDICT: nu:3 hai2 r5
  pinyin TEXT NOT NULL,              -- tone marks, joined by word
  gloss TEXT NOT NULL,
  register TEXT NOT NULL,
  sensitive INTEGER NOT NULL,        -- the whole entry; senses have their own flag
  hskLevel INTEGER,                  -- 1 to 6, and 7 for levels 7 to 9
  frequency INTEGER NOT NULL,        -- 100 * log10(uses in a billion words); 0 if unknown
  everyday INTEGER NOT NULL,         -- 1 for the usual entry of each simplified spelling
  kind TEXT NOT NULL,                -- word, name or rare; only words become flashcards
  source TEXT NOT NULL,              -- a credit's id
  taiwanReading TEXT,
  glossary TEXT,                     -- its English on a menu or sign
  senses TEXT,                       -- see decodeSenses
  variants TEXT,                     -- JSON: other spellings folded into this entry
  measureWords TEXT,                 -- JSON: frequency ranks
  examples TEXT,                     -- JSON: sentence ids, best first
  pinyinPlain TEXT AS (${withoutAll("replace(lower(reading), 'u:', 'v')", '12345 ')})
);

CREATE TABLE sentences (
  id INTEGER PRIMARY KEY,
  simplified TEXT NOT NULL,
  traditional TEXT,                  -- null where its tokens' traditional forms spell it
  en TEXT NOT NULL,
  tokens TEXT NOT NULL,              -- JSON: a word's frequency rank, or other text as a string
  source TEXT NOT NULL,              -- a credit's id
  sourceId INTEGER                   -- its number at Tatoeba
);
`;
