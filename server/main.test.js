import assert from 'node:assert/strict';
import {once} from 'node:events';
import {readFile, writeFile} from 'node:fs/promises';
import {request as createRequest} from 'node:http';
import {join} from 'node:path';
import {after, before, describe, test} from 'node:test';
import {codeSentTo} from '../test/support/codes.js';
import {
  createDeployment,
  createSessionClient,
  spawnServer,
} from '../test/support/deployment.js';
import {REJECTED_RECIPIENT} from '../test/support/smtpServer.js';
import {waitUntil} from '../test/support/waitUntil.js';

const PHONE = '+14155550100';

const OPERATOR_MODULE = `
  import {writeFile} from 'node:fs/promises';
  export const send = message =>
    writeFile(new URL('sms.json', import.meta.url), JSON.stringify(message));
  export const verify = async id => ({
    id, state: 'paid', plan: 'annual', willRenew: true,
    purchasedAt: '2020-01-01', paidUntil: '2099-01-01',
  });`;

let deployment;
let defaultServer;
let serverWithModules;

const writeModule = async (fileName, source) => {
  const modulePath = join(deployment.directory, fileName);
  await writeFile(modulePath, source);
  return modulePath;
};

const createSignedInClient = async server =>
  createSessionClient(
    server,
    await deployment.signInByEmail(server, 'client@example.com'),
  );

before(async () => {
  deployment = await createDeployment();
  const modulePath = await writeModule('operator.mjs', OPERATOR_MODULE);
  [defaultServer, serverWithModules] = await Promise.all([
    deployment.startServer(),
    deployment.startServer({
      CIDOU_SMS_MODULE: modulePath,
      CIDOU_RECEIPTS_MODULE: modulePath,
    }),
  ]);
});

after(() => deployment.close());

describe('startup failure', () => {
  const getFailureLog = async env => {
    const server = spawnServer(env);
    assert.equal(await server.waitForExit(), 1);
    return server.getLog();
  };

  test('names every invalid setting', async () => {
    const log = await getFailureLog({
      CIDOU_TOKEN_SECRET: 'short',
      PORT: 'eighty',
      CIDOU_CORS_ORIGINS: '*',
    });
    assert.deepEqual(log.match(/(?<=^ {2})[A-Z_]+/gm), [
      'DATABASE_URL',
      'PORT',
      'CIDOU_TOKEN_SECRET',
      'CIDOU_HASH_SECRET',
      'CIDOU_CORS_ORIGINS',
      'SMTP_URL',
      'CIDOU_MAIL_FROM',
    ]);
  });

  test('names an operator module that lacks its export', async () => {
    const log = await getFailureLog({
      ...deployment.env,
      CIDOU_SMS_MODULE: await writeModule('empty.mjs', ''),
    });
    assert.match(log, /CIDOU_SMS_MODULE=.*empty\.mjs must export .*send/);
  });

  test('does not log the password of an unreachable database', async () => {
    const log = await getFailureLog({
      ...deployment.env,
      DATABASE_URL: `postgres://cidou:hunter2@localhost/cidou?host=${deployment.directory}`,
    });
    assert.match(log, /connect ENOENT/);
    assert.doesNotMatch(log, /hunter2/);
  });
});

describe('with only the required settings', () => {
  test('e-mail sign-in works over SMTP', async () => {
    const client = await createSignedInClient(defaultServer);
    assert.equal(deployment.smtp.messages[0].from, 'codes@example.com');
    assert.equal((await client.get('/me')).body.email, 'client@example.com');
  });

  test('phone sign-in is unavailable', async () => {
    const methods = await defaultServer.get('/auth/methods');
    assert.deepEqual(methods.body, {phone: false, email: true});
    const {body} = await defaultServer.post('/auth/phone/start', {
      phone: PHONE,
    });
    assert.equal(body.code, 'phone_unavailable');
  });

  test('purchases are unavailable', async () => {
    const client = await createSignedInClient(defaultServer);
    const {body} = await client.post('/me/receipts', {receipt: 'receipt'});
    assert.equal(body.code, 'purchases_unavailable');
  });

  test('the dev routes do not exist', async () => {
    assert.equal((await defaultServer.get('/dev/outbox')).status, 404);
    assert.equal((await defaultServer.post('/dev/login', {})).status, 404);
  });

  test('the log contains no user data', async () => {
    const email = 'private@example.com';
    const session = await deployment.signInByEmail(defaultServer, email);
    const client = createSessionClient(defaultServer, session);
    await client.get('/dict/search?q=private-text');
    await client.post('/tutor/messages', {
      conversationId: crypto.randomUUID(),
      messages: [{role: 'user', text: 'private-text'}],
    });
    // The SMTP server's error message quotes the recipient.
    await defaultServer.post('/auth/email', {email: REJECTED_RECIPIENT});
    await waitUntil(() => defaultServer.getLog().includes('EENVELOPE'));

    const privateValues = [
      codeSentTo(deployment.smtp.messages, email),
      session.accessToken,
      session.refreshToken,
      'example.com',
      'private-text',
    ];
    for (const value of privateValues) {
      assert.ok(!defaultServer.getLog().includes(value), `Logged ${value}`);
    }
  });
});

describe('operator modules', () => {
  test('CIDOU_SMS_MODULE delivers sign-in codes', async () => {
    await serverWithModules.post('/auth/phone/start', {phone: PHONE});
    const json = await readFile(join(deployment.directory, 'sms.json'));
    const {body} = await serverWithModules.post('/auth/phone/verify', {
      phone: PHONE,
      code: codeSentTo([JSON.parse(json)], PHONE),
    });
    assert.equal(body.user.phone, PHONE);
  });

  test('CIDOU_RECEIPTS_MODULE verifies receipts', async () => {
    const client = await createSignedInClient(serverWithModules);
    const {body} = await client.post('/me/receipts', {receipt: 'receipt'});
    assert.equal(body.status, 'active');
  });
});

test('SIGTERM lets an in-flight request finish before exiting', async () => {
  const server = await deployment.startServer();
  const request = createRequest(`${server.url}/auth/email`, {
    method: 'POST',
    headers: {'Content-Type': 'application/json', Expect: '100-continue'},
  });
  await once(request, 'continue');

  server.sendSignal('SIGTERM');
  await waitUntil(() => server.getLog().includes('Received SIGTERM'));
  request.end(JSON.stringify({email: 'in-flight@example.com'}));

  const [response] = await once(request, 'response');
  response.resume();
  assert.equal(response.statusCode, 200);
  assert.equal(await server.waitForExit(), 0);
});
