import {openSqlite} from './openSqlite.js';

export const packDatabaseName = id => `pack-${id}.sqlite`;

export const openPackDatabase = async (id, directory) => {
  const connection = await openSqlite(packDatabaseName(id), directory);
  // expo-sqlite has no read-only flag.
  await connection.exec('PRAGMA query_only = ON');
  return connection;
};
