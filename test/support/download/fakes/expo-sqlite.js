import {fileURLToPath} from 'node:url';
import Database from 'better-sqlite3';

export const openDatabases = new Set();

const closeDatabase = database => {
  database.close();
  openDatabases.delete(database);
};

export const closeAllDatabases = () => openDatabases.forEach(closeDatabase);

/** Like expo-sqlite, creates an empty database if the file is missing. */
export const openDatabaseAsync = async (name, options, directoryUri) => {
  const database = new Database(fileURLToPath(directoryUri + name));
  openDatabases.add(database);
  return {
    execAsync: async sql => {
      database.exec(sql);
    },
    prepareAsync: async sql => {
      const statement = database.prepare(sql);
      return {
        executeAsync: async params => ({
          getAllAsync: async () => statement.all(params),
        }),
        finalizeAsync: async () => {},
      };
    },
    closeAsync: async () => closeDatabase(database),
  };
};
