import {createConnection} from './connection.js';

/**
 * A connection on an open better-sqlite3 database. Statements are prepared once,
 * so pass lists through `json_each(?)` instead of building SQL for each length.
 */
export const connectSync = database => {
  const statements = new Map();
  const prepare = sql => {
    if (!statements.has(sql)) {
      statements.set(sql, database.prepare(sql));
    }
    return statements.get(sql);
  };

  return createConnection({
    all: (sql, params) => prepare(sql).all(params),
    run: (sql, params) => prepare(sql).run(params),
    exec: sql => void database.exec(sql),
    close: () => void database.close(),
  });
};
