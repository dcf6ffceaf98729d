import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {
  createPopulatedAccount,
  dumpTables,
  startCompleteServer,
} from '../support/populatedAccount.js';

const server = await startCompleteServer();
after(server.close);

const listTablesWhere = (rowsByTable, matchesRows) =>
  Object.keys(rowsByTable).filter(table =>
    matchesRows(rowsByTable[table], table),
  );

test('the fixture has a row in every table that can belong to a user', async () => {
  await createPopulatedAccount(server);
  const emptyTables = listTablesWhere(
    await dumpTables(server),
    rows => rows.length === 0,
  );
  assert.deepEqual(emptyTables, ['sign_in_codes']);
});

test("DELETE /me leaves only the trial's keyed hash", async () => {
  const rowsBefore = await dumpTables(server);
  const {owner, partner} = await createPopulatedAccount(server);

  await owner.delete('/me');
  await partner.delete('/me');

  const grownTables = listTablesWhere(
    await dumpTables(server),
    (rows, table) => rows.length > rowsBefore[table].length,
  );
  assert.deepEqual(grownTables, ['used_trials']);
});

test("DELETE /me leaves no row with the user's id or e-mail address", async () => {
  const {owner} = await createPopulatedAccount(server);
  await owner.delete('/me');

  const matchingTables = listTablesWhere(await dumpTables(server), rows =>
    rows.some(
      row => row.includes(owner.user.id) || row.includes(owner.user.email),
    ),
  );
  assert.deepEqual(matchingTables, []);
});

test('DELETE /me ends the sessions of other devices', async () => {
  const firstDevice = await server.signIn();
  const secondDevice = await server.signIn({email: firstDevice.user.email});
  await firstDevice.delete('/me');
  assert.equal((await secondDevice.get('/me')).status, 401);
});

test("DELETE /me removes the user from a partner's list", async () => {
  const {owner, partner} = await createPopulatedAccount(server);
  await owner.delete('/me');
  assert.deepEqual((await partner.get('/partners')).body, []);
});

test('DELETE /me frees the purchase for another account', async () => {
  const {owner, partner, receipt} = await createPopulatedAccount(server);
  await owner.delete('/me');
  assert.equal(
    (await partner.post('/me/receipts', {receipt})).body.status,
    'active',
  );
});
