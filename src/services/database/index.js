import {outside} from '../../config/outside.js';
import {migrate} from './migrations.js';

let connection;

export const openDeviceDatabase = async () => {
  connection = await outside.platform.openDatabase('cidou.db');
  await migrate(connection);
};

/** The device's own database, which holds the data of every account used on it. */
export const deviceDatabase = () => connection;

export const eraseAccountData = userId =>
  connection.transaction(async tx => {
    const tables = await tx.all(
      "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%'",
    );
    for (const {name} of tables) {
      await tx.run(`DELETE FROM ${name} WHERE user_id = ?`, [userId]);
    }
  });
