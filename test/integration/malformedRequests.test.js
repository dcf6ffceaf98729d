import assert from 'node:assert/strict';
import {after, describe, test} from 'node:test';
import fc from 'fast-check';
import {createImageForm} from '../support/imageForm.js';
import {
  SMALL_JPEG,
  createPopulatedAccount,
  startCompleteServer,
} from '../support/populatedAccount.js';
import {
  createRouteTable,
  listServedRoutes,
  sendRouteRequest,
} from '../support/routeTable.js';

const FUZZ_OPTIONS = {seed: 20_270_109, numRuns: 60};
const EDGE_STRINGS = [
  '',
  '\0',
  'a\0b',
  '%',
  "'; --",
  '__proto__',
  'constructor',
  '1e999',
  '-1',
  '9'.repeat(30),
  '好'.repeat(700),
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59Z',
  '2025-02-30',
];
const MALFORMED_BODIES = [
  ['application/json', '{"a":'],
  ['application/json', 'null'],
  ['application/json', `${'['.repeat(20_000)}${']'.repeat(20_000)}`],
  ['application/json; charset=unknown', '{}'],
  ['multipart/form-data', 'no boundary'],
  ['multipart/form-data; boundary=x', '--x\r\nbroken'],
  ['text/plain', 'hello'],
];

const arbitraryString = fc.oneof(
  fc.constantFrom(...EDGE_STRINGS),
  fc.string({unit: 'binary'}),
);
const arbitraryValue = fc.oneof(
  arbitraryString,
  fc.constantFrom('\ud800', null, -1, 0.5, 2 ** 31, 2 ** 53, 1e308),
  fc.jsonValue({maxDepth: 2}),
);

const mapValues = (object, transformValue) =>
  Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, transformValue(value)]),
  );

/** Generates copies of `validValue` with one node replaced, so that most validation passes. */
const mutateOneNode = validValue => {
  if (typeof validValue !== 'object') {
    return arbitraryValue;
  }
  const mutations = Object.entries(validValue).map(([key, child]) =>
    mutateOneNode(child).map(mutatedChild =>
      Object.assign(structuredClone(validValue), {[key]: mutatedChild}),
    ),
  );
  return fc.oneof(
    {arbitrary: arbitraryValue, weight: 1},
    {arbitrary: fc.oneof(...mutations), weight: 6},
  );
};

const truncatedImageForm = fc
  .nat(SMALL_JPEG.length - 1)
  .map(length => createImageForm(SMALL_JPEG.subarray(0, length)));

const createBodyArbitrary = body => {
  if (body === undefined) {
    return fc.constant(undefined);
  }
  return body instanceof FormData ? truncatedImageForm : mutateOneNode(body);
};

const createRequestArbitrary = ({parameter, query = {}, body}) =>
  fc.record({
    parameter: fc.oneof(arbitraryString, fc.constant(parameter)),
    query: fc.record(
      mapValues(query, value => fc.oneof(arbitraryString, fc.constant(value))),
    ),
    body: createBodyArbitrary(body),
  });

const server = await startCompleteServer();
after(server.close);
const routes = listServedRoutes(server);

describe('returns no 5xx for generated input', () => {
  for (const route of routes) {
    test(route, async () => {
      const account = await createPopulatedAccount(server);
      const requests = createRequestArbitrary(createRouteTable(account)[route]);
      const property = fc.asyncProperty(requests, async request => {
        const {status} = await sendRouteRequest(account.owner, route, request);
        assert.ok(status < 500, `status ${status}`);
      });
      await fc.assert(property, FUZZ_OPTIONS);
    });
  }
});

describe('returns 4xx for a malformed body', () => {
  for (const route of routes.filter(name => /^(POST|PATCH)/.test(name))) {
    test(route, async () => {
      const client = await server.signIn();
      const [method, path] = route.split(' ');
      for (const [contentType, body] of MALFORMED_BODIES) {
        const {status} = await client.fetch(path, {
          method,
          body,
          headers: {'Content-Type': contentType},
        });
        assert.match(String(status), /^4/, `${contentType}: status ${status}`);
      }
    });
  }
});
