import {openSqlite} from '../openSqlite.js';

// A reloaded page may have to wait for the one before it to let go.
const CLAIM_WAIT_MS = 3000;

/** Only one tab can hold the database files, so the first keeps a lock while it lives. */
const claimFiles = () =>
  new Promise((resolve, reject) => {
    navigator.locks
      .request(
        'cidou.database',
        {signal: AbortSignal.timeout(CLAIM_WAIT_MS)},
        () => new Promise(() => resolve()),
      )
      .catch(() =>
        reject(
          new Error(
            'Cidou is open in another tab. Close that tab, then reload this one.',
          ),
        ),
      );
  });

export const openDatabase = async name => {
  await claimFiles();
  return openSqlite(name);
};
