import {randomBytes} from 'node:crypto';
import {queryOnce} from './database.js';

/** The secret, moved clock and store ledger, which must last as long as the dev database's rows. */
export const loadDevState = async url => {
  await queryOnce(
    url,
    `CREATE SCHEMA IF NOT EXISTS dev;
     CREATE TABLE IF NOT EXISTS dev.state (id integer PRIMARY KEY, state jsonb)`,
  );
  const [{state}] = await queryOnce(
    url,
    `INSERT INTO dev.state VALUES (1, $1)
     ON CONFLICT (id) DO UPDATE SET id = 1 RETURNING state`,
    [{secret: randomBytes(32).toString('hex'), offsetMs: 0, ledger: []}],
  );
  return state;
};

export const saveDevState = (database, state) =>
  database.query('UPDATE dev.state SET state = $1', [state]);
