import assert from 'node:assert/strict';
import {after, describe, test} from 'node:test';
import {
  PRIVATE_TEXT,
  createPopulatedAccount,
  dumpTables,
  startCompleteServer,
} from '../support/populatedAccount.js';
import {
  createRouteTable,
  listServedRoutes,
  sendRouteRequest,
} from '../support/routeTable.js';

const PUBLIC_ROUTE = / \/(health$|auth\/)/;

const server = await startCompleteServer();
after(server.close);
const account = await createPopulatedAccount(server);
const routeTable = createRouteTable(account);
const guardedRoutes = Object.entries(routeTable).filter(
  ([route]) => !PUBLIC_ROUTE.test(route),
);
const listRows = async () => Object.values(await dumpTables(server)).flat();
const ownerRows = await listRows();

test('the route table lists every served route', () => {
  assert.deepEqual(
    Object.keys(routeTable).sort(),
    listServedRoutes(server).sort(),
  );
});

describe('returns 401 with no session', () => {
  for (const [route, request] of guardedRoutes) {
    test(route, async () => {
      assert.equal(
        (await sendRouteRequest(server, route, request)).status,
        401,
      );
    });
  }
});

describe("reveals nothing of another user's data", () => {
  for (const [route, request] of guardedRoutes) {
    test(route, async () => {
      const {body, headers} = await sendRouteRequest(
        await server.signIn(),
        route,
        request,
      );
      assert.notEqual(headers.get('Content-Type'), 'image/jpeg');
      for (const privateValue of [PRIVATE_TEXT, account.owner.user.email]) {
        assert.ok(!JSON.stringify(body).includes(privateValue));
      }
    });
  }
});

describe("changes none of another user's rows", () => {
  for (const [route, request] of guardedRoutes) {
    test(route, async () => {
      await sendRouteRequest(await server.signIn(), route, request);
      const currentRows = new Set(await listRows());
      assert.deepEqual(
        ownerRows.filter(row => !currentRows.has(row)),
        [],
      );
    });
  }
});
