import {STUDY_TABLES} from '../study/tables.js';

const ACCOUNT_VALUES = `
  CREATE TABLE account_values (
    user_id TEXT NOT NULL,
    key TEXT NOT NULL,
    value TEXT NOT NULL,
    PRIMARY KEY (user_id, key)
  );`;

// A released step never changes: add a new one. Every table has a user_id.
const STEPS = [ACCOUNT_VALUES + STUDY_TABLES];

export const migrate = async connection => {
  const {user_version: done} = await connection.get('PRAGMA user_version');
  for (let step = done; step < STEPS.length; step++) {
    await connection.transaction(tx =>
      tx.exec(`${STEPS[step]}; PRAGMA user_version = ${step + 1}`),
    );
  }
};
