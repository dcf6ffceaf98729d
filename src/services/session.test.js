import {MINUTE_MS} from '../../core/access/index.js';
import {ACCESS_TOKEN_MINUTES} from '../../core/validation/signIn.js';
import {createSession, installFakeDevice} from '../../test/jest/fakeDevice.js';
import {rejectWithNetworkError, stubApi} from '../../test/jest/stubApi.js';
import {outside} from '../config/outside.js';
import {createAccountStore} from '../store/accountStore.js';
import {useSession} from '../store/session.js';
import {deviceStorage} from './database/storage.js';
import {http} from './http/index.js';
import {queryClient} from './queryClient.js';
import {sendRevocations} from './revocations.js';
import {endSession, restoreSession, startSession} from './session.js';

const UNAUTHORIZED = {status: 401, data: {code: 'unauthorized'}};
const REFRESHED_SESSION = createSession('first', 1);

const useNotes = createAccountStore({note: ''}, {name: 'notes'});

const getUserId = () => useSession.getState().user?.id;

/** Stubs a `GET /me` that accepts only the access token of REFRESHED_SESSION. */
const stubExpiredAccessToken = (
  handleRefresh = () => ({data: REFRESHED_SESSION}),
) =>
  stubApi({
    '/auth/refresh': handleRefresh,
    '/me': ({headers}) =>
      headers.Authorization === `Bearer ${REFRESHED_SESSION.accessToken}`
        ? {status: 200}
        : UNAUTHORIZED,
  });

let tokenStorage;

beforeEach(async () => {
  stubApi({});
  ({tokenStorage} = await installFakeDevice());
  await startSession(createSession('first'));
});

describe('token refresh', () => {
  const systemClock = outside.clock;
  afterEach(() => {
    outside.clock = systemClock;
  });

  test('an expired access token is refreshed without being sent', async () => {
    const handleRequest = jest.fn(() => ({status: 200}));
    stubApi({
      '/auth/refresh': () => ({data: REFRESHED_SESSION}),
      '/me': handleRequest,
    });
    outside.clock = {now: () => Date.now() + ACCESS_TOKEN_MINUTES * MINUTE_MS};
    await http.get('/me');
    const [[firstRequest]] = handleRequest.mock.calls;
    expect(firstRequest.headers.Authorization).toBe(
      `Bearer ${REFRESHED_SESSION.accessToken}`,
    );
  });

  test('parallel requests share one refresh', async () => {
    const api = stubExpiredAccessToken();
    await Promise.all([http.get('/me'), http.get('/me'), http.get('/me')]);
    expect(api.getRequestBodies('/auth/refresh')).toHaveLength(1);
  });

  test('the rotated refresh token is persisted', async () => {
    stubExpiredAccessToken();
    await http.get('/me');
    expect(await tokenStorage.read()).toContain(REFRESHED_SESSION.refreshToken);
  });

  test.each([
    ['a network error', rejectWithNetworkError],
    ['a 503', () => ({status: 503, data: {code: 'unavailable'}})],
    ['a 401 from a proxy', () => ({status: 401, data: 'Proxy login'})],
    [
      'a captive portal page',
      () => ({headers: {'content-type': 'text/html'}, data: '<html>'}),
    ],
  ])('the session survives %s', async (_, handleRefresh) => {
    stubExpiredAccessToken(handleRefresh);
    await expect(http.get('/me')).rejects.toMatchObject({name: 'ApiError'});

    stubExpiredAccessToken();
    await expect(http.get('/me')).resolves.toMatchObject({status: 200});
  });

  test('a 401 from the API ends the session', async () => {
    stubExpiredAccessToken(() => UNAUTHORIZED);
    await expect(http.get('/me')).rejects.toMatchObject({status: 401});
    expect(getUserId()).toBeUndefined();
    expect(await tokenStorage.read()).toBeNull();
  });
});

describe('switching accounts', () => {
  test.each([200, 401])(
    'a late %i response for the previous account is discarded',
    async status => {
      const api = stubApi({
        '/sync': async () => {
          await startSession(createSession('second'));
          return {status};
        },
      });
      await expect(http.post('/sync', {})).rejects.toMatchObject({status: 401});
      expect(api.getRequestBodies('/sync')).toHaveLength(1);
      expect(getUserId()).toBe('second');
    },
  );

  test('the next account starts with empty stores', async () => {
    useNotes.setState({note: 'private'});
    await startSession(createSession('second'));
    expect(useNotes.getState().note).toBe('');
  });
});

describe('sign-out', () => {
  test('clears the query cache', async () => {
    queryClient.setQueryData(['partners'], ['partner']);
    await endSession();
    expect(queryClient.getQueryData(['partners'])).toBeUndefined();
  });

  test('keeps persisted stores for the next sign-in', async () => {
    useNotes.setState({note: 'private'});
    await endSession();
    await startSession(createSession('first'));
    expect(useNotes.getState().note).toBe('private');
  });

  test('with erase=true deletes persisted stores', async () => {
    useNotes.setState({note: 'private'});
    await endSession({erase: true});
    await startSession(createSession('first'));
    expect(useNotes.getState().note).toBe('');
  });

  test('while offline stores only the session id', async () => {
    await endSession();
    const revocations = await deviceStorage.entries('revoke:');
    expect([...revocations.values()]).toEqual(['session-first']);
    expect(await tokenStorage.read()).toBeNull();
  });

  test('while offline is sent once after reconnecting', async () => {
    await endSession();
    await sendRevocations();

    const api = stubApi({'/auth/sign-out': () => ({status: 204})});
    await Promise.all([sendRevocations(), sendRevocations()]);
    expect(api.getRequestBodies('/auth/sign-out')).toEqual([
      {sessionId: 'session-first'},
    ]);
  });
});

test('tokens that the iOS keychain kept across a reinstall are deleted', async () => {
  const storedTokens = await tokenStorage.read();
  await endSession({erase: true});
  await tokenStorage.write(storedTokens);

  await restoreSession([]);
  expect(getUserId()).toBeUndefined();
  expect(await tokenStorage.read()).toBeNull();
});

test('a session revoked while its account is opening is signed out', async () => {
  stubExpiredAccessToken(() => UNAUTHORIZED);
  const requestUser = async () => {
    await http.get('/me').catch(() => {});
  };
  await restoreSession([requestUser]);
  expect(getUserId()).toBeUndefined();
  await restoreSession([]);
});
