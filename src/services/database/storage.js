import {deviceDatabase} from './index.js';

/** JSON values of one account, by key. */
export const storageOf = userId => ({
  get: async key => {
    const row = await deviceDatabase().get(
      'SELECT value FROM account_values WHERE user_id = ? AND key = ?',
      [userId, key],
    );
    return row && JSON.parse(row.value);
  },
  entries: async prefix => {
    const rows = await deviceDatabase().all(
      'SELECT key, value FROM account_values WHERE user_id = ? AND instr(key, ?) = 1',
      [userId, prefix],
    );
    return new Map(rows.map(row => [row.key, JSON.parse(row.value)]));
  },
  set: (key, value) =>
    deviceDatabase().run('REPLACE INTO account_values VALUES (?, ?, ?)', [
      userId,
      key,
      JSON.stringify(value),
    ]),
  remove: key =>
    deviceDatabase().run(
      'DELETE FROM account_values WHERE user_id = ? AND key = ?',
      [userId, key],
    ),
});

/** Values that belong to no account and so outlive sign-out, such as the pack's state. */
export const deviceStorage = storageOf('');
