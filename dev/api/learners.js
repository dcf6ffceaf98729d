import {randomUUID} from 'node:crypto';
import {SessionsService} from '../../server/auth/sessions.service.js';
import {Tokens} from '../../server/auth/tokens.js';
import {UsersService} from '../../server/users/users.service.js';

const bodyOf = async response => {
  const type = response.headers.get('Content-Type') ?? 'text/plain';
  if (type.includes('json')) return response.json();
  if (type.startsWith('text/')) return response.text();
  return Buffer.from(await response.arrayBuffer());
};

/** Calls the API. Each method gives `{status, headers, body}`; `fetch` gives the Response. */
export const createApiClient = (url, ownHeaders = async () => ({})) => {
  const fetchPath = async (path, {headers, ...options} = {}) =>
    fetch(new URL(path, url), {
      ...options,
      headers: {...(await ownHeaders()), ...headers},
    });

  const request = async (method, path, body, headers) => {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetchPath(path, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(isJson && {'Content-Type': 'application/json'}),
        ...headers,
      },
    });
    return {
      status: response.status,
      headers: response.headers,
      body: await bodyOf(response),
    };
  };

  return {
    fetch: fetchPath,
    request,
    get: (path, headers) => request('GET', path, undefined, headers),
    post: (...args) => request('POST', ...args),
    put: (...args) => request('PUT', ...args),
    patch: (...args) => request('PATCH', ...args),
    delete: (...args) => request('DELETE', ...args),
  };
};

/** Signs in with no code. The client that it gives keeps working when the clock moves. */
export const signInLearner = async (
  app,
  {
    phone,
    email = `learner-${randomUUID().slice(0, 8)}@example.com`,
    onboarded = true,
    level = 'beginner',
    dailyNewGoal = 10,
  } = {},
) => {
  const users = app.get(UsersService);
  const tokens = app.get(Tokens);
  let user = await users.findOrCreate(phone ? {phone} : {email});
  const isNew = !user.onboarded;
  if (onboarded && isNew)
    user = await users.onboard(user, {level, dailyNewGoal});

  const session = await app.get(SessionsService).start(user);
  const claim = tokens.readRefreshToken(session.refreshToken);
  const headers = async () => ({
    Authorization: `Bearer ${(await tokens.issue(claim)).accessToken}`,
  });
  return {
    ...session,
    isNew,
    headers,
    ...createApiClient(await app.getUrl(), headers),
  };
};
