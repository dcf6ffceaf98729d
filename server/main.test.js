import assert from 'node:assert/strict';
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtemp, readFile, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {after, before, test} from 'node:test';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import {createApiClient} from '../dev/api/learners.js';
import {codeSentTo} from '../test/support/codes.js';
import {createTestDatabase} from '../test/support/database.js';
import {TEST_SECRETS} from '../test/support/server.js';

const OPERATOR_MODULE = `
  import {writeFile} from 'node:fs/promises';
  export const send = message =>
    writeFile(new URL('texts.json', import.meta.url), JSON.stringify([message]));
  export const verify = async id => ({
    id, state: 'paid', plan: 'annual', willRenew: true,
    purchasedAt: '2020-01-01', paidUntil: '2099-01-01',
  });`;

const inbox = [];
const smtp = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  allowInsecureAuth: true,
  onAuth: ({username, password}, _, done) =>
    done(password === 'p@ss' ? null : new Error('Refused'), {user: username}),
  onRcptTo: ({address}, _, done) =>
    done(address.startsWith('nobody') ? new Error(`No ${address} here`) : null),
  onData: async (stream, _, done) => {
    const {from, to, text} = await simpleParser(stream);
    inbox.unshift({from: from.value[0].address, to: to.text, text});
    done();
  },
});

const children = [];

/** Runs `npm start`'s command. It resolves once the server listens or has exited. */
const start = env =>
  new Promise(resolve => {
    const child = spawn(
      process.execPath,
      ['--import', './server/register.js', 'server/main.js'],
      {env},
    );
    const started = {child, log: ''};
    const read = chunk => {
      started.log += chunk;
      const url = started.log.match(/listening at (\S+)\n/)?.[1];
      if (url) resolve(Object.assign(started, createApiClient(url)));
    };
    children.push(child);
    child.stdout.on('data', read);
    child.stderr.on('data', read);
    child.once('close', () => resolve(started));
  });

let database;
let folder;
let plain;
let full;

before(async () => {
  database = await createTestDatabase();
  folder = await mkdtemp(join(tmpdir(), 'cidou-operator-'));
  const operatorModule = join(folder, 'operator.mjs');
  await writeFile(operatorModule, OPERATOR_MODULE);
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const env = {
    ...TEST_SECRETS,
    PORT: '0',
    DATABASE_URL: database.url,
    SMTP_URL: `smtp://cidou:p%40ss@127.0.0.1:${smtp.server.address().port}`,
    CIDOU_MAIL_FROM: 'Cidou <codes@example.com>',
    CIDOU_MODEL_DIR: folder,
    CIDOU_PACK_DIR: folder,
  };
  [plain, full] = await Promise.all([
    start(env),
    start({
      ...env,
      CIDOU_SMS_MODULE: operatorModule,
      CIDOU_RECEIPTS_MODULE: operatorModule,
    }),
  ]);
});

after(async () => {
  children.forEach(child => child.kill('SIGKILL'));
  smtp.close();
  await Promise.all([database.drop(), rm(folder, {recursive: true})]);
});

test('it refuses to start without its settings, and names each', async () => {
  const {child, log} = await start({
    CIDOU_TOKEN_SECRET: 'short',
    PORT: 'eighty',
    CIDOU_CORS_ORIGINS: '*',
  });
  assert.equal(child.exitCode, 1);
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

test('two processes that start at once on an empty database both come up', async () => {
  for (const {get, log} of [plain, full]) {
    assert.equal((await get?.('/health'))?.status, 200, log);
  }
});

test('e-mail sign-in works through SMTP and across processes, and logs no secret', async () => {
  const email = 'learner@example.com';
  await plain.post('/auth/email', {email: ' Learner@Example.com '});
  assert.equal(inbox[0].from, 'codes@example.com');
  const code = codeSentTo(inbox, email);
  const {body} = await full.post('/auth/email', {email, code});
  assert.equal(
    (await plain.post('/auth/email', {email: 'nobody@example.com'})).body.code,
    'not_sent',
  );
  const headers = {Authorization: `Bearer ${body.accessToken}`};
  assert.equal((await plain.get('/me', headers)).body.email, email);
  assert.equal(
    (await plain.post('/me/receipts', {receipt: 'a'}, headers)).body.code,
    'purchases_unavailable',
  );
  for (const secret of [
    `is ${code}`,
    '@example.com',
    body.accessToken,
    body.refreshToken,
  ]) {
    assert.ok(!(plain.log + full.log).includes(secret));
  }
});

test('with no SMS module it offers e-mail only, and it has no dev routes', async () => {
  assert.deepEqual((await plain.get('/auth/methods')).body, {
    phone: false,
    email: true,
  });
  assert.equal(
    (await plain.post('/auth/phone/start', {phone: '+14155550100'})).body.code,
    'phone_unavailable',
  );
  assert.equal((await plain.get('/dev/outbox')).status, 404);
  assert.equal(
    (await plain.post('/dev/login', {login: 'subscriber'})).status,
    404,
  );
});

test("the operator's modules send texts and check receipts", async () => {
  const phone = '+14155550100';
  await full.post('/auth/phone/start', {phone});
  const code = codeSentTo(
    JSON.parse(await readFile(join(folder, 'texts.json'))),
    phone,
  );
  const {accessToken} = (await full.post('/auth/phone/verify', {phone, code}))
    .body;
  const {body} = await full.post(
    '/me/receipts',
    {receipt: 'a'},
    {Authorization: `Bearer ${accessToken}`},
  );
  assert.equal(body.status, 'active');
});

test('it stops cleanly on SIGTERM', async () => {
  plain.child.kill('SIGTERM');
  assert.deepEqual(await once(plain.child, 'exit'), [0, null]);
});
