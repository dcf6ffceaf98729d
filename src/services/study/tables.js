// Columns are named as the records' fields are. Times are ISO text in UTC, which
// sorts as time does; `word`, `details` and `record` are JSON.
export const STUDY_TABLES = `
  CREATE TABLE stars (
    user_id TEXT NOT NULL,
    entryId INTEGER NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    deleted INTEGER NOT NULL,
    word TEXT,
    PRIMARY KEY (user_id, entryId)
  );
  CREATE INDEX stars_by_age ON stars (user_id, deleted, createdAt, entryId);
  CREATE INDEX stars_without_word ON stars (user_id) WHERE word IS NULL;

  CREATE TABLE cards (
    user_id TEXT NOT NULL,
    entryId INTEGER NOT NULL,
    state TEXT NOT NULL,
    ease REAL NOT NULL,
    intervalDays REAL NOT NULL,
    due TEXT NOT NULL,
    reps INTEGER NOT NULL,
    lapses INTEGER NOT NULL,
    suspended INTEGER NOT NULL,
    deleted INTEGER NOT NULL,
    updatedAt TEXT NOT NULL,
    word TEXT,
    PRIMARY KEY (user_id, entryId)
  );
  CREATE INDEX cards_by_due ON cards (user_id, deleted, suspended, due)
    WHERE word IS NOT NULL;
  CREATE INDEX cards_by_interval ON cards (user_id, deleted, intervalDays, suspended);
  CREATE INDEX cards_by_lapses ON cards (user_id, deleted, suspended, lapses);
  CREATE INDEX cards_without_word ON cards (user_id) WHERE word IS NULL;

  CREATE TABLE review_logs (
    user_id TEXT NOT NULL,
    id TEXT NOT NULL,
    entryId INTEGER NOT NULL,
    grade TEXT,
    at TEXT NOT NULL,
    elapsedMs INTEGER NOT NULL,
    localDate TEXT NOT NULL,
    kind TEXT NOT NULL,
    voids TEXT,
    sessionId TEXT,
    mode TEXT NOT NULL,
    wasNew INTEGER NOT NULL,
    intervalBefore REAL,
    intervalAfter REAL,
    PRIMARY KEY (user_id, localDate, id)
  ) WITHOUT ROWID;

  CREATE TABLE study_days (
    user_id TEXT NOT NULL,
    date TEXT NOT NULL,
    newCount INTEGER NOT NULL,
    reviewCount INTEGER NOT NULL,
    correctRate REAL NOT NULL,
    details TEXT,
    PRIMARY KEY (user_id, date)
  );

  CREATE TABLE sync_queue (
    position INTEGER PRIMARY KEY AUTOINCREMENT,
    user_id TEXT NOT NULL,
    list TEXT NOT NULL,
    key TEXT NOT NULL,
    record TEXT NOT NULL,
    refusal TEXT,
    UNIQUE (user_id, list, key)
  );

  CREATE TABLE sync_state (
    user_id TEXT PRIMARY KEY,
    cursor TEXT NOT NULL,
    skewMs INTEGER NOT NULL,
    syncedAt INTEGER
  );`;
