import axios from 'axios';
import {outside} from '../../config/outside.js';
import {ApiError} from './ApiError.js';
import {currentTokens, forgetTokens, saveTokens} from './tokens.js';

export {ApiError};

const TIMEOUT_MS = 20_000;
const SIGNED_OUT = {status: 401, data: {message: 'Please sign in again.'}};

const createClient = adapter => {
  const client = axios.create({
    adapter: config => adapter({...config, baseURL: outside.apiUrl}),
    timeout: TIMEOUT_MS,
    validateStatus: null,
  });
  client.interceptors.response.use(
    response => {
      if (response.status >= 400) {
        throw new ApiError(response);
      }
      return response;
    },
    error => {
      const gotNoReply = axios.isAxiosError(error) && !axios.isCancel(error);
      throw gotNoReply ? new ApiError() : error;
    },
  );
  return client;
};

const send = config => axios.getAdapter(axios.defaults.adapter, config)(config);

/** For the routes that need no session. */
export const publicHttp = createClient(send);

let refreshing = null;

const refresh = async stale => {
  try {
    const {data} = await publicHttp.post('/auth/refresh', {
      refreshToken: stale.refreshToken,
    });
    if (currentTokens() === stale) {
      await saveTokens(data);
    }
  } catch (error) {
    // Only our server's own refusal ends a session, never a portal's or a proxy's.
    if (error.status === 401 && error.code && currentTokens() === stale) {
      await forgetTokens();
    }
    throw error;
  } finally {
    refreshing = null;
  }
};

const withSession = async request => {
  const bearerOf = tokens => `Bearer ${tokens.accessToken}`;
  const tokens = currentTokens();
  if (!tokens) {
    throw new ApiError(SIGNED_OUT);
  }
  const response = await request(bearerOf(tokens));
  if (response.status === 401 && currentTokens() === tokens) {
    await (refreshing ??= refresh(tokens));
  }
  // One account's request, and its reply, never pass to the next account.
  if (currentTokens()?.userId !== tokens.userId) {
    throw new ApiError(SIGNED_OUT);
  }
  return response.status === 401
    ? request(bearerOf(currentTokens()))
    : response;
};

/** axios with the session's token. It rejects with an ApiError. */
export const http = createClient(config =>
  withSession(Authorization =>
    send({...config, headers: config.headers.concat({Authorization})}),
  ),
);

/** `fetch` with the session's token, for replies that are read as they arrive. */
export const fetchWithSession = (path, init = {}) =>
  withSession(Authorization =>
    fetch(outside.apiUrl + path, {
      ...init,
      headers: {...init.headers, Authorization},
    }),
  );
