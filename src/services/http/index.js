import axios from 'axios';
import {outside} from '../../config/outside.js';
import {ApiError} from './ApiError.js';
import {
  currentTokens,
  forgetTokens,
  isRefreshDue,
  saveTokens,
} from './tokens.js';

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
      // The API serves no pages, so one must be a captive portal's.
      if (/^text\/html/.test(response.headers['content-type'])) {
        throw new ApiError();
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

const refreshes = new Map();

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
    refreshes.delete(stale);
  }
};

const sharedRefresh = stale => {
  if (!refreshes.has(stale)) {
    refreshes.set(stale, refresh(stale));
  }
  return refreshes.get(stale);
};

const paymentListeners = new Set();

/** Calls back when the server refuses a request for want of a subscription. */
export const onPaymentRequired = listener => {
  paymentListeners.add(listener);
  return () => paymentListeners.delete(listener);
};

const withSession = async request => {
  const tokens = currentTokens();
  // One account's request, and its reply, never pass to the next account.
  const checkAccount = () => {
    if (!tokens || currentTokens()?.userId !== tokens.userId) {
      throw new ApiError(SIGNED_OUT);
    }
  };
  const attempt = async () => {
    checkAccount();
    const response = await request(`Bearer ${currentTokens().accessToken}`);
    checkAccount();
    if (response.status === 402) {
      paymentListeners.forEach(listener => listener());
    }
    return response;
  };

  if (tokens && isRefreshDue(tokens)) {
    await sharedRefresh(tokens);
  }
  const sentTokens = currentTokens();
  const response = await attempt();
  if (response.status !== 401) {
    return response;
  }
  if (currentTokens() === sentTokens) {
    await sharedRefresh(sentTokens);
  }
  return attempt();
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
