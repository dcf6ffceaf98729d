import assert from 'node:assert/strict';
import {after, beforeEach, test} from 'node:test';
import {
  MAX_PARTNER_COUNT,
  formatInvitation,
} from '../../core/validation/partners.js';
import {startTestServer} from '../../test/support/server.js';
import {card, log} from '../../test/support/studyRecords.js';

const UNKNOWN_CODE = '00000000';

const server = await startTestServer();
after(server.close);

let inviter;
let invitee;
beforeEach(async () => {
  inviter = await server.signIn();
  invitee = await server.signIn();
});

const submitCode = (client, inviteCode) =>
  client.post('/partners', {inviteCode});
const linkAccounts = async () =>
  (await submitCode(invitee, inviter.user.inviteCode)).body;
const listPartners = async client => (await client.get('/partners')).body;
const toFullWidth = text =>
  text.replace(/./g, letter =>
    String.fromCharCode(letter.charCodeAt(0) + 0xfee0),
  );

const recordReviewToday = client =>
  client.post('/sync', {
    cards: [card(1, {intervalDays: 21}), card(2, {intervalDays: 20})],
    reviewLogs: [log('log-1', {at: server.clock.now().toISOString()})],
  });

test('both users list the same partnership', async () => {
  const {id} = await linkAccounts();
  assert.equal((await listPartners(inviter))[0].id, id);
  assert.equal((await listPartners(invitee))[0].id, id);
});

test('a partner has only an id, name, photo, streak and word count', async () => {
  await inviter.patch('/me', {displayName: '小豆'});
  await recordReviewToday(inviter);
  const {id} = await linkAccounts();
  assert.deepEqual(await listPartners(invitee), [
    {id, displayName: '小豆', photoUrl: null, streak: 1, wordsKnown: 1},
  ]);
});

test("a partner's streak lapses after a missed day", async () => {
  await recordReviewToday(inviter);
  await linkAccounts();
  server.clock.advanceDays(2);
  assert.equal((await listPartners(invitee))[0].streak, 0);
});

const CODE_FORMATS = {
  'lower case': code => code.toLowerCase(),
  'spaces and a Unicode dash': code =>
    ` ${code.slice(0, 4)} – ${code.slice(4)}\n`,
  'full-width characters': toFullWidth,
  'the whole invitation': formatInvitation,
};
for (const [name, formatCode] of Object.entries(CODE_FORMATS)) {
  test(`accepts a code with ${name}`, async () => {
    assert.equal(
      (await submitCode(invitee, formatCode(inviter.user.inviteCode))).status,
      201,
    );
  });
}

test("rejects the caller's own code", async () => {
  assert.equal(
    (await submitCode(invitee, invitee.user.inviteCode)).body.code,
    'own_code',
  );
});

test('rejects an unknown code', async () => {
  assert.equal(
    (await submitCode(invitee, UNKNOWN_CODE)).body.code,
    'unknown_code',
  );
});

test('rejects a code of the wrong length', async () => {
  assert.match(
    (await submitCode(invitee, 'ABC')).body.message,
    /8 letters and digits/,
  );
});

test("rejects an existing partner's code", async () => {
  await linkAccounts();
  assert.equal(
    (await submitCode(inviter, invitee.user.inviteCode)).body.code,
    'already_partners',
  );
});

test('simultaneous requests from both users create one partnership', async () => {
  const responses = await Promise.all([
    submitCode(inviter, invitee.user.inviteCode),
    submitCode(invitee, inviter.user.inviteCode),
  ]);
  assert.deepEqual(responses.map(({status}) => status).sort(), [201, 409]);
});

test('checks only 10 of 25 parallel wrong codes', async () => {
  const responses = await Promise.all(
    Array.from({length: 25}, () => submitCode(invitee, UNKNOWN_CODE)),
  );
  assert.equal(responses.filter(({status}) => status === 404).length, 10);
  assert.equal(responses.filter(({status}) => status === 429).length, 15);
});

test('rejects a partner beyond MAX_PARTNER_COUNT', async () => {
  for (let index = 0; index < MAX_PARTNER_COUNT; index++) {
    const {user} = await server.signIn();
    assert.equal((await submitCode(inviter, user.inviteCode)).status, 201);
  }
  assert.equal((await linkAccounts()).code, 'too_many_partners');
});

test('removal ends the partnership for both users', async () => {
  const {id} = await linkAccounts();
  await inviter.delete(`/partners/${id}`);
  assert.deepEqual(await listPartners(inviter), []);
  assert.deepEqual(await listPartners(invitee), []);
});

test("removal invalidates the remover's code", async () => {
  const {id} = await linkAccounts();
  await inviter.delete(`/partners/${id}`);
  assert.equal((await linkAccounts()).code, 'unknown_code');
});

test("removal returns the remover's new code", async () => {
  const {id} = await linkAccounts();
  const {body} = await inviter.delete(`/partners/${id}`);
  assert.equal((await submitCode(invitee, body.inviteCode)).status, 201);
});
