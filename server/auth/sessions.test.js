import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {MINUTE_MS} from '../../core/access/index.js';
import {startTestServer} from '../../test/support/server.js';
import {ExpiredRows} from '../database/expiredRows.js';

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

const statusWith = async ({accessToken}) =>
  (await server.get('/me', {Authorization: `Bearer ${accessToken}`})).status;
const refresh = async ({refreshToken}) =>
  (await server.post('/auth/refresh', {refreshToken})).body;

test('an access token lasts 15 minutes, and a refresh gives two new tokens', async () => {
  const first = await server.signIn();
  assert.equal(await statusWith(first), 200);
  server.clock.advance(15 * MINUTE_MS);
  assert.equal(await statusWith(first), 401);
  const next = await refresh(first);
  assert.notEqual(next.refreshToken, first.refreshToken);
  assert.equal(next.user.id, first.user.id);
  assert.equal(await statusWith(next), 200);
});

test('a lost refresh reply is survivable, days later too', async () => {
  const first = await server.signIn();
  await refresh(first);
  server.clock.advanceDays(3);
  assert.equal(await statusWith(await refresh(await refresh(first))), 200);
});

test('parallel refreshes all get the same successor', async () => {
  const first = await server.signIn();
  const replies = await Promise.all(
    Array.from({length: 8}, () => refresh(first)),
  );
  assert.equal(new Set(replies.map(reply => reply.refreshToken)).size, 1);
  assert.equal(await statusWith(await refresh(replies[0])), 200);
});

test('replaying a token after its successor was put to use ends the session', async () => {
  for (const use of [refresh, statusWith]) {
    const first = await server.signIn();
    const next = await refresh(first);
    await use(next);
    server.clock.advance(2 * MINUTE_MS);
    assert.equal((await refresh(first)).statusCode, 401);
    assert.equal(await statusWith(next), 401);
  }
});

test('altered or swapped tokens are refused, and harm no session', async () => {
  const learner = await server.signIn();
  const {accessToken, refreshToken} = learner;
  const unsigned = `${Buffer.from('{"alg":"none"}').toString('base64url')}.${accessToken.split('.')[1]}.`;
  for (const token of ['', 'junk', refreshToken, `${accessToken}x`, unsigned]) {
    assert.equal(await statusWith({accessToken: token}), 401);
  }
  for (const token of [
    '',
    '\0.\ud800',
    accessToken,
    refreshToken.replace('.0.', '.1.'),
  ]) {
    assert.equal((await refresh({refreshToken: token})).statusCode, 401);
  }
  assert.equal(
    (await server.get(`/me?access_token=${accessToken}`)).status,
    401,
  );
  assert.equal(await statusWith(learner), 200);
});

test('signing out ends that session at once, and no other', async () => {
  const email = 'three-devices@example.com';
  const [phone, tablet, laptop] = await Promise.all(
    [1, 2, 3].map(() => server.signIn({email})),
  );
  await server.post('/auth/sign-out', {refreshToken: phone.refreshToken});
  await server.post('/auth/sign-out', {
    sessionId: tablet.refreshToken.split('.')[0],
  });
  assert.deepEqual(
    await Promise.all([phone, tablet, laptop].map(statusWith)),
    [401, 401, 200],
  );
  assert.equal((await refresh(phone)).statusCode, 401);
});

test('deleting the account ends all of its sessions at once', async () => {
  const phone = await server.signIn();
  const tablet = await server.signIn({email: phone.user.email});
  assert.equal((await phone.delete('/me')).status, 204);
  assert.equal(await statusWith(tablet), 401);
  assert.equal((await refresh(tablet)).statusCode, 401);
});

test('expired sessions, codes and counts are cleared, and live ones kept', async () => {
  const idle = await server.signIn();
  await server.post('/auth/email', {email: 'old@example.com'});
  server.clock.advanceDays(400);
  assert.equal((await refresh(idle)).statusCode, 401);
  await server.signIn();
  await server.post('/auth/email', {email: 'new@example.com'});

  await server.app.get(ExpiredRows).clear();
  for (const [table, rows] of Object.entries({
    sessions: 1,
    sign_in_codes: 1,
    rate_limits: 3,
  })) {
    assert.equal(
      (await server.query(`SELECT 1 FROM ${table}`)).length,
      rows,
      table,
    );
  }
});
