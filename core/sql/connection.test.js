import assert from 'node:assert/strict';
import {test} from 'node:test';
import {setImmediate} from 'node:timers/promises';
import Database from 'better-sqlite3';
import {connectSync} from './index.js';

test('a failed transaction takes back its own writes and no others', async () => {
  const connection = connectSync(new Database(':memory:'));
  await connection.exec('CREATE TABLE notes (text TEXT)');

  const failing = connection.transaction(async tx => {
    await tx.run('INSERT INTO notes VALUES (?)', ['inside']);
    await setImmediate();
    throw new Error('stopped');
  });
  const outside = connection.run('INSERT INTO notes VALUES (?)', ['outside']);

  await assert.rejects(failing, /stopped/);
  await outside;
  assert.deepEqual(await connection.all('SELECT text FROM notes'), [
    {text: 'outside'},
  ]);
});

test('get answers null when there is no row', async () => {
  const connection = connectSync(new Database(':memory:'));
  assert.equal(await connection.get('SELECT 1 WHERE 0'), null);
});
