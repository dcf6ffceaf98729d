import Database from 'better-sqlite3';
import {connectSync} from '../../core/sql/index.js';
import {handIn} from '../../src/config/outside.js';
import {openDeviceDatabase} from '../../src/services/database/index.js';

const createMemoryTokenStorage = () => {
  let storedValue = null;
  return {
    read: async () => storedValue,
    write: async value => {
      storedValue = value;
    },
    clear: async () => {
      storedValue = null;
    },
  };
};

/** Installs a platform with an empty in-memory database and token storage, and returns it. */
export const installFakeDevice = async () => {
  const platform = {
    openDatabase: async () => connectSync(new Database(':memory:')),
    tokenStorage: createMemoryTokenStorage(),
  };
  handIn({apiUrl: 'http://localhost', platform});
  await openDeviceDatabase();
  return platform;
};

/** Returns the body of a sign-in response, or of refresh number `generation`. */
export const createSession = (userId, generation = 0) => ({
  accessToken: `access-${userId}-${generation}`,
  refreshToken: `session-${userId}.${generation}.signature`,
  user: {id: userId, onboarded: true},
});
