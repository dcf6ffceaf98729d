import {DataSource} from 'typeorm';
import {createApiClient, signInLearner} from '../../dev/api/learners.js';
import {createLocalStore} from '../../dev/api/localStore.js';
import {createMovableClock} from '../../dev/api/movableClock.js';
import {createOutbox} from '../../dev/api/outbox.js';
import {readSettings} from '../../server/config/settings.js';
import {createServer} from '../../server/createServer.js';
import {stopServer} from '../../server/stopOnSignal.js';
import {createTestDatabase} from './database.js';

export const TEST_SECRETS = {
  CIDOU_TOKEN_SECRET: 'a token secret that only the tests use',
  CIDOU_HASH_SECRET: 'a hash secret that only the tests use',
};

/**
 * The real server on a free port and a throwaway database. Any part or setting
 * can be replaced; `settings.databaseUrl` joins another server's database.
 */
export const startTestServer = async ({
  settings: changes = {},
  clock = createMovableClock(),
  ...parts
} = {}) => {
  const database = changes.databaseUrl ? null : await createTestDatabase();
  const DATABASE_URL = changes.databaseUrl ?? database.url;
  const settings = {
    ...readSettings({...TEST_SECRETS, DATABASE_URL}),
    databasePoolSize: 5,
    ...changes,
  };
  const outbox = createOutbox();
  const store = createLocalStore(clock);
  let app;
  const close = async () => {
    if (app) await stopServer(app, 200);
    await database?.drop();
  };

  try {
    app = await createServer({
      settings,
      clock,
      mail: outbox,
      sms: outbox,
      receipts: store,
      ...parts,
    });
    await app.listen(0, '127.0.0.1');
  } catch (error) {
    await close();
    throw error;
  }

  const url = await app.getUrl();
  return {
    ...createApiClient(url),
    app,
    url,
    settings,
    clock,
    store,
    outbox: outbox.messages,
    query: (sql, params) => app.get(DataSource).query(sql, params),
    signIn: options => signInLearner(app, options),
    close,
  };
};
