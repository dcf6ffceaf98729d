import assert from 'node:assert/strict';
import {once} from 'node:events';
import {connect, createServer} from 'node:net';
import {pipeline} from 'node:stream';
import {after, before, test} from 'node:test';
import {startTestServer} from '../test/support/server.js';

const ORIGIN = 'https://app.example.com';

let server;
before(
  async () =>
    (server = await startTestServer({settings: {corsOrigins: [ORIGIN]}})),
);
after(() => server.close());

const postRaw = async (body, headers) => {
  const response = await server.fetch('/auth/email', {
    method: 'POST',
    body,
    headers: {'Content-Type': 'application/json', ...headers},
  });
  return response.json();
};

/** A link to PostgreSQL that can go down as the server itself would. */
const startDatabaseLink = async databaseUrl => {
  const url = new URL(databaseUrl);
  const {hostname, port} = url;
  const sockets = [];
  const link = createServer(socket => {
    sockets.push(socket);
    pipeline(socket, connect(port || 5432, hostname), socket, () => {});
  });
  await once(link.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${link.address().port}`;
  return {
    url: url.href,
    up: () => once(link.listen(url.port, '127.0.0.1'), 'listening'),
    down: () => {
      sockets.forEach(socket => socket.destroy());
      return once(link.close(), 'close');
    },
  };
};

test('/health answers GET and HEAD, with security headers', async () => {
  const {body, headers} = await server.get('/health');
  assert.deepEqual(body, {status: 'ok', app: 'cidou'});
  assert.equal(headers.get('X-Content-Type-Options'), 'nosniff');
  assert.equal(headers.get('Cache-Control'), 'no-store');
  assert.equal(headers.get('X-Powered-By'), null);
  assert.equal((await server.fetch('/health', {method: 'HEAD'})).status, 200);
});

test('only listed origins may call from a browser', async () => {
  const allowed = async Origin =>
    (await server.get('/me', {Origin})).headers.get(
      'Access-Control-Allow-Origin',
    );
  assert.equal(await allowed(ORIGIN), ORIGIN);
  assert.equal(await allowed('https://other.example.com'), null);
});

test('with no proxy configured, X-Forwarded-For escapes no limit', async () => {
  const send = index =>
    server.post(
      '/auth/email',
      {email: 'a@example.com'},
      {'X-Forwarded-For': `192.0.2.${index}`},
    );
  for (let index = 0; index < 10; index += 1) await send(index);
  assert.equal((await send(10)).status, 429);
});

test('a request that cannot be read gets a clear 4xx', async () => {
  const cases = [
    [400, '{"email": '],
    [400, ''],
    [400, '[]'],
    [400, `{"email":${'['.repeat(200_000)}${']'.repeat(200_000)}}`],
    [
      400,
      'email=a@example.com',
      {'Content-Type': 'application/x-www-form-urlencoded'},
    ],
    [400, '{}', {'Content-Encoding': 'gzip'}],
    [415, '{}', {'Content-Type': 'application/json; charset=gbk'}],
    [413, JSON.stringify({email: 'a'.repeat(1_100_000)})],
  ];
  for (const [status, body, headers] of cases) {
    const {statusCode, code, message} = await postRaw(body, headers);
    assert.equal(statusCode, status, body.slice(0, 20));
    assert.ok(code && message);
  }
  assert.equal((await server.get('/nowhere')).body.code, 'not_found');
});

test('the server answers 503 while PostgreSQL is away, and recovers by itself', async context => {
  const link = await startDatabaseLink(server.settings.databaseUrl);
  const linked = await startTestServer({
    settings: {databaseUrl: link.url},
    logger: false,
  });
  context.after(() => linked.close().then(link.down));
  const learner = await linked.signIn();
  const write = async () =>
    (await learner.post('/me/onboarding', {level: 'advanced'})).status;

  const running = Array.from({length: 30}, write);
  await Promise.race(running);
  await link.down();
  for (const status of await Promise.all(running))
    assert.match(String(status), /200|503/);
  assert.equal((await linked.get('/health')).status, 503);
  assert.equal(
    (await linked.post('/auth/refresh', {refreshToken: learner.refreshToken}))
      .status,
    503,
  );

  await link.up();
  assert.equal((await learner.get('/me')).body.level, 'advanced');
  assert.deepEqual(
    new Set(await Promise.all(Array.from({length: 10}, write))),
    new Set([200]),
  );
});
