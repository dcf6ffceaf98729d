import {manifestSchema} from '../validation/pack.js';
import {retryAfterMs} from './backoff.js';
import {Setback, stopIfAborted} from './errors.js';

export const SILENCE_MS = 20_000;

const NETWORK_LOGIN_REQUIRED = 511;
const KIND_BY_STATUS = {404: 'gone', 410: 'gone', 416: 'range'};

const refuseBadReply = ({status, headers}, now) => {
  // Our API never sends a page, though a gateway in front of it may with an error.
  const isPage = /html/i.test(headers.get('Content-Type') ?? '');
  if (status === NETWORK_LOGIN_REQUIRED || (isPage && status <= 403)) {
    throw new Setback('portal');
  }
  if (status !== 200 && status !== 206) {
    throw new Setback(
      KIND_BY_STATUS[status] ?? 'server',
      retryAfterMs(headers, now),
    );
  }
};

/**
 * Makes one request and lets `read(response, listen)` take the reply. Each wait
 * for the network goes through `listen`, which gives up after a silence. The
 * connection is closed at the end, so a refused body is not paid for.
 */
export const exchange = async (
  {request, clock, signal},
  path,
  headers,
  read,
) => {
  const connection = new AbortController();
  let giveUp;
  const handleAbort = () => giveUp?.();

  const listen = async begin => {
    stopIfAborted(signal);
    let cancelTimer;
    try {
      return await new Promise((resolve, reject) => {
        giveUp = () => reject(new Setback('connection'));
        cancelTimer = clock.after(SILENCE_MS, giveUp);
        begin().then(resolve, giveUp);
      });
    } finally {
      cancelTimer();
    }
  };

  signal.addEventListener('abort', handleAbort);
  try {
    const response = await listen(() =>
      request(path, {headers, signal: connection.signal}),
    );
    refuseBadReply(response, clock.now());
    return await read(response, listen);
  } finally {
    signal.removeEventListener('abort', handleAbort);
    connection.abort();
  }
};

export const fetchManifest = run =>
  exchange(run, '/dict/manifest', {}, async (response, listen) => {
    const {data: manifest} = manifestSchema.safeParse(
      await listen(() => response.json()),
    );
    if (!manifest) {
      throw new Setback('server');
    }
    run.dispatch({type: 'offered', manifest});
    return manifest;
  });
