// Importing this module registers hooks that give each test a new phone and a newly
// published pack, served by the real server through the fault proxy.
import assert from 'node:assert/strict';
import {once} from 'node:events';
import {readFileSync} from 'node:fs';
import {createServer} from 'node:http';
import {after, afterEach, beforeEach} from 'node:test';
import {createFaultProxy} from '../../../dev/download/faultProxy.js';
import {startTestServer} from '../server.js';
import {waitUntil} from '../waitUntil.js';
import {listDiskFiles} from './fakes/expo-file-system.js';
import {openDatabases} from './fakes/expo-sqlite.js';
import {createPackDirectory} from './packDirectory.js';
import {configureHttpClient, SimulatedPhone} from './simulatedPhone.js';

export const packDirectory = createPackDirectory();
export const server = await startTestServer({
  settings: {packDir: packDirectory.path},
  logger: ['error'],
});
export const proxy = createFaultProxy();
export let phone;
export let publishedPack;

const {hostname: host, port} = new URL(server.url);
const proxyServer = createServer((request, response) =>
  proxy.handle(request, response, {host, port}),
);
// An idle socket that times out just as it is reused would be an uninjected fault.
proxyServer.keepAliveTimeout = 0;
await once(proxyServer.listen(0, '127.0.0.1'), 'listening');
const proxyUrl = `http://127.0.0.1:${proxyServer.address().port}`;

const launchNewPhone = async () => {
  proxy.clear();
  phone = new SimulatedPhone();
  await phone.launchApp();
};

export const replacePhone = async () => {
  phone.close();
  await launchNewPhone();
};

beforeEach(async () => {
  publishedPack = packDirectory.publishPack();
  await configureHttpClient(proxyUrl, await server.signIn());
  await launchNewPhone();
});

afterEach(() => phone.close());

after(async () => {
  proxyServer.close().closeAllConnections();
  await server.close();
  packDirectory.deleteDirectory();
});

export const getRequestedRanges = () => proxy.transfers.map(({range}) => range);

export const createStatusFault = (status, retryAfter) => ({
  kind: 'status',
  status,
  retryAfter,
});

/** Whether the last transfer is stalled and the phone has read all of its bytes. */
export const isStalled = () => {
  const transfer = proxy.transfers.at(-1);
  return (
    transfer?.isOpen &&
    transfer.isStalled &&
    phone.pendingReadOffset === transfer.sentBytes
  );
};

/** Starts a download whose response stalls after `afterBytes`, and waits for the stall. */
export const downloadUntilStall = async afterBytes => {
  proxy.inject({kind: 'stall', afterBytes});
  await phone.downloader.startDownload();
  await waitUntil(isStalled);
};

/** Calls `callback` once, before the next call of the dependency method `methodName`. */
export const runBeforeNextCall = (methodName, callback) => {
  phone.hooks[methodName] = () => {
    delete phone.hooks[methodName];
    callback();
  };
};

/** Asserts that the pack is open, is identical to the server's and is the only file on disk. */
export const assertInstalled = async ({manifest, bytes} = publishedPack) => {
  await phone.downloader.waitUntilIdle();
  const {state, failure} = phone.packState;
  assert.deepEqual({state, failure}, {state: 'installed', failure: null});
  assert.equal((await phone.dictionary.info()).version, manifest.version);
  const paths = listDiskFiles();
  assert.equal(paths.length, 1);
  assert.ok(readFileSync(paths[0]).equals(bytes));
  assert.equal(openDatabases.size, 1);
};

export const assertInstalledWithoutRefetch = async () => {
  await assertInstalled();
  assert.equal(phone.receivedBytes, publishedPack.bytes.length);
};
