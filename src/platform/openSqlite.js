import {openDatabaseAsync} from 'expo-sqlite';
import {createConnection} from '../../core/sql/index.js';

/** An expo-sqlite database as a core/sql connection. */
export const openSqlite = async (name, directory) => {
  const database = await openDatabaseAsync(
    name,
    {useNewConnection: true},
    directory,
  );

  // Each call crosses to another thread, and preparing once halves the crossings.
  const statements = new Map();
  const execute = async (sql, params, read) => {
    if (!statements.has(sql)) {
      statements.set(sql, await database.prepareAsync(sql));
    }
    const statement = statements.get(sql);
    try {
      return await read(await statement.executeAsync(params));
    } catch (error) {
      // A failed statement reports its error again when it is next reset.
      statements.delete(sql);
      await statement.finalizeAsync().catch(() => {});
      throw error;
    }
  };

  return createConnection({
    all: (sql, params) => execute(sql, params, result => result.getAllAsync()),
    run: (sql, params) => execute(sql, params, ({changes}) => ({changes})),
    exec: sql => database.execAsync(sql),
    close: async () => {
      for (const statement of statements.values()) {
        await statement.finalizeAsync();
      }
      await database.closeAsync();
    },
  });
};
