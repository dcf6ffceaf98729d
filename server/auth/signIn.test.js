import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {MINUTE_MS} from '../../core/access/index.js';
import {codeSentTo, otherCodeThan} from '../../test/support/codes.js';
import {startTestServer} from '../../test/support/server.js';

let server;
let second;
let count = 0;

before(async () => {
  server = await startTestServer({settings: {proxyHops: 1}});
  second = await startTestServer({
    settings: server.settings,
    clock: server.clock,
    logger: false,
    mail: {send: () => Promise.reject(new Error('The mail server is down.'))},
  });
});
after(async () => {
  await second.close();
  await server.close();
});

/** Someone at the Welcome screen, by default with an address and network of their own. */
const visitor = ({
  email = `visitor${++count}@example.com`,
  address = `192.0.2.${++count}`,
} = {}) => {
  const post = (body, to = server) =>
    to.post('/auth/email', {email, ...body}, {'X-Forwarded-For': address});
  const askForCode = async () => {
    assert.equal((await post()).status, 200);
    return codeSentTo(server.outbox, email);
  };
  return {email, post, askForCode};
};

const inParallel = (length, request) =>
  Promise.all(Array.from({length}, (_, index) => request(index)));
const countOf = (replies, status) =>
  replies.filter(reply => reply.status === status).length;

/** Guesses five times, waits out the cooldown, and so on. Gives the last reply. */
const guessPatiently = async (guesser, code, times) => {
  let reply;
  for (let index = 0; index < times; index += 1) {
    reply = await guesser.post({code: otherCodeThan(code, index)});
    if (reply.body.code === 'too_many_attempts')
      server.clock.advance(MINUTE_MS);
  }
  return reply;
};

test('one number, however written, is one account', async () => {
  const signIn = async phone => {
    assert.equal((await server.post('/auth/phone/start', {phone})).status, 200);
    const code = codeSentTo(server.outbox, '+14155550100');
    return (await server.post('/auth/phone/verify', {phone, code})).body;
  };
  const first = await signIn('+1 415-555-0100');
  assert.deepEqual(Object.keys(first), ['accessToken', 'refreshToken', 'user']);
  assert.equal(first.user.phone, '+14155550100');
  assert.equal(first.user.onboarded, false);
  assert.match(first.user.inviteCode, /^[2-9A-HJKMNP-Z]{8}$/);
  assert.equal((await signIn('００１ (415) 555.0100')).user.id, first.user.id);
});

test('a number with no country code is a 400 that asks for one', async () => {
  const {status, body} = await server.post('/auth/phone/start', {
    phone: '415 555 0100',
  });
  assert.equal(status, 400);
  assert.match(body.message, /country code/);
});

test('a code is stored only as a hash, and fits only its own address', async () => {
  const owner = visitor();
  const code = await owner.askForCode();
  const rows = JSON.stringify([
    await server.query('SELECT * FROM sign_in_codes'),
    await server.query('SELECT key FROM rate_limits'),
  ]);
  for (const secret of [code, owner.email, '192.0.2.'])
    assert.ok(!rows.includes(secret));
  assert.equal((await visitor().post({code})).status, 401);
});

test('a code works once, even when sent four times at once', async () => {
  const owner = visitor();
  const code = await owner.askForCode();
  const replies = await inParallel(4, () => owner.post({code}));
  assert.deepEqual([countOf(replies, 200), countOf(replies, 401)], [1, 3]);
});

test('a code lasts ten minutes', async () => {
  for (const [minutes, status] of [
    [9, 200],
    [10, 401],
  ]) {
    const owner = visitor();
    const code = await owner.askForCode();
    server.clock.advance(minutes * MINUTE_MS);
    assert.equal((await owner.post({code})).status, status);
  }
});

test("a new code replaces the owner's last, and survives a change of network", async () => {
  const owner = visitor();
  const old = await owner.askForCode();
  const code = await owner.askForCode();
  assert.equal((await owner.post({code: old})).status, 401);
  assert.equal((await visitor({email: owner.email}).post({code})).status, 200);
});

test('five wrong tries stop even the right code for 60 seconds', async () => {
  const owner = visitor();
  const code = await owner.askForCode();
  assert.equal((await guessPatiently(owner, code, 4)).status, 401);
  const {status, body, headers} = await owner.post({code: otherCodeThan(code)});
  assert.equal(status, 429);
  assert.ok(body.retryAfter > 50 && body.retryAfter <= 60);
  assert.equal(headers.get('Retry-After'), String(body.retryAfter));
  assert.equal(
    (await owner.post({code: await owner.askForCode()})).status,
    429,
  );
  server.clock.advance(MINUTE_MS);
  assert.equal(
    (await owner.post({code: codeSentTo(server.outbox, owner.email)})).status,
    200,
  );
});

test('of sixty parallel guesses at two servers, five are checked', async () => {
  const guesser = visitor();
  const code = await guesser.askForCode();
  await server.query('DELETE FROM rate_limits');
  const replies = await inParallel(60, index =>
    guesser.post(
      {code: otherCodeThan(code, index)},
      index % 2 ? server : second,
    ),
  );
  assert.deepEqual([countOf(replies, 401), countOf(replies, 429)], [4, 56]);
  assert.deepEqual(
    await server.query('SELECT DISTINCT count FROM rate_limits'),
    [{count: 5}],
  );
});

test('a patient stranger is stopped for the day, and the owner still gets in', async () => {
  const owner = visitor();
  const stranger = visitor({email: owner.email});
  const code = await owner.askForCode();
  const {body} = await guessPatiently(stranger, code, 16);
  assert.ok(body.retryAfter > 23 * 3600);
  await guessPatiently(stranger, code, 60);
  assert.equal((await stranger.post({code})).status, 429);
  assert.equal(countOf(await inParallel(50, () => stranger.post()), 200), 10);

  assert.equal((await owner.post({code})).status, 200);
  await owner.askForCode();
  server.clock.advanceDays(1);
  await stranger.askForCode();
});

test('guesses and sends from many networks are capped by identifier', async () => {
  const {email, askForCode} = visitor();
  const code = await askForCode();
  await inParallel(15, () => guessPatiently(visitor({email}), code, 4));
  assert.equal((await visitor({email}).post({code})).status, 429);
  assert.equal(
    countOf(await inParallel(45, () => visitor({email}).post()), 200),
    39,
  );
});

test('guesses at many identifiers are capped by network, which for IPv6 is a /64', async () => {
  const replies = await inParallel(305, index =>
    visitor({
      email: `many${index}@example.com`,
      address: `2001:db8::${index}`,
    }).post({code: '000000'}),
  );
  assert.deepEqual([countOf(replies, 401), countOf(replies, 429)], [300, 5]);
});

test('a forged hop before the trusted proxy is ignored', async () => {
  const {email} = visitor();
  const replies = await inParallel(12, index =>
    visitor({email, address: `198.51.100.${index}, 203.0.113.1`}).post(),
  );
  assert.equal(countOf(replies, 200), 10);
});

test('replies do not reveal who has an account', async () => {
  const {user} = await server.signIn();
  const repliesTo = async ({email, post}) => [
    (await post()).body,
    (await post({code: otherCodeThan(codeSentTo(server.outbox, email))})).body,
  ];
  assert.deepEqual(
    await repliesTo(visitor({email: user.email})),
    await repliesTo(visitor()),
  );
});

test('a code that could not be sent says so, and uses up no sends', async () => {
  const owner = visitor();
  for (let index = 0; index < 11; index += 1) {
    assert.equal((await owner.post({}, second)).body.code, 'not_sent');
  }
  assert.equal(
    (await owner.post({code: await owner.askForCode()})).status,
    200,
  );
});
