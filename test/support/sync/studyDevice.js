import Database from 'better-sqlite3';
import {createConnection} from '../../../core/sql/index.js';
import {exchange, KEY_FIELDS, LISTS} from '../../../core/sync/index.js';
import {recordOf, TABLES} from '../../../src/services/study/rows.js';
import {openStudyStore} from '../../../src/services/study/studyStore.js';
import {STUDY_TABLES} from '../../../src/services/study/tables.js';

export class Crash extends Error {}

/** Lists as objects by key, in which the last version of a record stands. */
export const byKey = lists =>
  Object.fromEntries(
    LISTS.map(list => [
      list,
      Object.fromEntries(
        lists[list].map(({details, ...record}) => [
          record[KEY_FIELDS[list]],
          record,
        ]),
      ),
    ]),
  );

/** The app's own store and sync on an SQLite database that can be made to crash. */
export const createStudyDevice = async ({clock, api, userId = 'learner'}) => {
  const database = new Database(':memory:').exec(STUDY_TABLES);
  const statements = {};
  let callsLeft = Infinity;
  const prepare = sql => {
    if (callsLeft-- === 0) {
      throw new Crash();
    }
    return (statements[sql] ??= database.prepare(sql));
  };
  const connection = createConnection({
    all: (sql, params) => prepare(sql).all(params),
    run: (sql, params) => prepare(sql).run(params),
    exec: sql => prepare(sql).run(),
  });

  const device = {
    api,
    changes: [],
    /** Starts the app again, as the same account or another. */
    restart: async (account = userId) => {
      userId = account;
      const onChange = change => device.changes.push(change);
      device.store = await openStudyStore({
        connection,
        userId,
        clock,
        onChange,
      });
    },
    crashAfter: calls => (callsLeft = calls),
    save: changes => device.store.save(changes),
    sync: () => exchange({store: device.store, api: device.api, clock}),
    read: list =>
      database
        .prepare(`SELECT * FROM ${TABLES[list].name} WHERE user_id = ?`)
        .all(userId)
        .map(row => recordOf(list, row)),
    contents: () =>
      byKey(Object.fromEntries(LISTS.map(list => [list, device.read(list)]))),
    close: () => database.close(),
  };
  await device.restart();
  return device;
};
