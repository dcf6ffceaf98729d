import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  createPopulatedAccount,
  startCompleteServer,
} from '../../test/support/populatedAccount.js';
import {
  createRouteTable,
  sendRouteRequest,
} from '../../test/support/routeTable.js';

test('on trial day 8 only the tutor and camera routes return 402', async context => {
  const server = await startCompleteServer();
  context.after(server.close);
  const routeTable = createRouteTable(await createPopulatedAccount(server));

  const gatedRoutes = [];
  for (const [route, request] of Object.entries(routeTable)) {
    // Each route gets a new user, because DELETE /me is among them.
    const client = await server.signIn();
    server.clock.advanceDays(7);
    const {status} = await sendRouteRequest(client, route, request);
    if (status === 402) gatedRoutes.push(route);
  }

  assert.deepEqual(gatedRoutes.sort(), [
    'POST /camera/translate',
    'POST /tutor/messages',
  ]);
});
