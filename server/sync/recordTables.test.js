import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {KEY_FIELDS} from '../../core/sync/index.js';
import {startTestServer} from '../../test/support/server.js';
import {card, log, star, times} from '../../test/support/studyRecords.js';
import {RECORD_TABLES} from './recordTables.js';

const server = await startTestServer();
after(server.close);

const keys = times(1000, number => number);
const client = await server.signIn();
await client.post('/sync', {
  stars: keys.map(key => star(key)),
  cards: keys.map(key => card(key)),
  reviewLogs: keys.map(key => log(key)),
});
await server.query('ANALYZE stars, cards, review_logs');

/** Returns the query plan of `find` for a user who is absent from the statistics. */
const explainFind = async list => {
  let planRows;
  const manager = {
    query: async (sql, parameters) => {
      planRows = await server.query(`EXPLAIN ${sql}`, parameters);
      return [];
    },
  };
  await RECORD_TABLES[list].find(manager, randomUUID(), KEY_FIELDS[list], keys);
  return JSON.stringify(planRows);
};

for (const list of ['stars', 'cards', 'reviewLogs']) {
  test(`${list} are found without a row filter despite stale statistics`, async () => {
    assert.doesNotMatch(await explainFind(list), /Filter/);
  });
}
