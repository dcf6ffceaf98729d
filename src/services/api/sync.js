import {http} from '../http/index.js';

// A full page is some 60 kB when compressed, which a weak signal needs time for.
const TIMEOUT_MS = 60_000;

/** Once `signal` aborts, nothing more is sent or received. */
export const createSyncApi = signal => {
  const options = {signal, timeout: TIMEOUT_MS};
  return {
    push: async changes => (await http.post('/sync', changes, options)).data,
    pull: async params => (await http.get('/sync', {...options, params})).data,
  };
};
