import assert from 'node:assert/strict';
import {test} from 'node:test';
import {MINUTE_MS} from '../../core/access/index.js';
import {startTestServer} from '../../test/support/server.js';
import {waitUntil} from '../../test/support/waitUntil.js';

test('a running server deletes expired rows every 10 minutes', async context => {
  context.mock.timers.enable({apis: ['setInterval']});
  const server = await startTestServer();
  context.after(server.close);
  const countSessions = async () =>
    (await server.query('SELECT 1 FROM sessions')).length;

  await server.signIn();
  server.clock.advanceDays(400);
  assert.equal(await countSessions(), 1);

  context.mock.timers.tick(10 * MINUTE_MS);
  await waitUntil(async () => (await countSessions()) === 0);
});
