import {fileURLToPath} from 'node:url';
import Database from 'better-sqlite3';

export const openDatabases = new Set();

const closeDatabase = database => {
  database.close();
  openDatabases.delete(database);
};

export const closeAllDatabases = () => openDatabases.forEach(closeDatabase);

const executeStatement = (statement, params) =>
  statement.reader
    ? {getAllAsync: async () => statement.all(params)}
    : statement.run(params);

/**
 * Like expo-sqlite, creates an empty database if the file is missing. Without
 * `directoryUri` the database is in memory.
 */
export const openDatabaseAsync = async (name, options, directoryUri) => {
  const path = directoryUri ? fileURLToPath(directoryUri + name) : ':memory:';
  const database = new Database(path);
  openDatabases.add(database);
  return {
    execAsync: async sql => {
      database.exec(sql);
    },
    prepareAsync: async sql => {
      const statement = database.prepare(sql);
      return {
        executeAsync: async params => executeStatement(statement, params),
        finalizeAsync: async () => {},
      };
    },
    closeAsync: async () => closeDatabase(database),
  };
};
