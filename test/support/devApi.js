import {once} from 'node:events';
import axios from 'axios';
import getPort from 'get-port';
import {spawnDevApi} from '../../dev/spawnDevApi.js';
import {createTestDatabase} from './database.js';

/** The dev API in a process of its own, on a throwaway database and a free port. */
export const startDevApi = async ({packDir, env = {}}) => {
  const database = await createTestDatabase();
  const port = await getPort();
  const child = await spawnDevApi({
    PORT: port,
    DATABASE_URL: database.url,
    CIDOU_PACK_DIR: packDir,
    CIDOU_FETCH_MODELS: '0',
    CIDOU_MODEL_DIR: '.data/no-models',
    ...env,
  });

  const url = `http://127.0.0.1:${port}`;
  const client = axios.create({baseURL: url, proxy: false});
  const call = async (method, path, data, session) => {
    const headers = session && {Authorization: `Bearer ${session.accessToken}`};
    return (await client.request({method, url: path, data, headers})).data;
  };

  return {
    url,
    databaseUrl: database.url,
    get: (path, session) => call('GET', path, undefined, session),
    post: (path, body, session) => call('POST', path, body, session),
    /** `who` is the body of POST /dev/login. Gives a session. */
    login: (who = {onboarded: true}) => call('POST', '/dev/login', who),
    close: async () => {
      if (child.kill()) {
        await once(child, 'exit');
      }
      await database.drop();
    },
  };
};
