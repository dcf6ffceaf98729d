// Two production server processes share a PostgreSQL cluster that this file starts.
import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {setTimeout as sleep} from 'node:timers/promises';
import {createDeployment, createSessionClient} from '../support/deployment.js';
import {startPostgresCluster} from '../support/postgresCluster.js';
import {pullAll, star} from '../support/studyRecords.js';
import {waitUntil} from '../support/waitUntil.js';

const WRITERS_PER_SERVER = 4;
const RETRY_DELAY_MS = 20;
const NETWORK_ERROR = 'network error';

let cluster;
let deployment;
let servers;

before(async () => {
  cluster = await startPostgresCluster();
  deployment = await createDeployment({DATABASE_URL: cluster.url});
  servers = await Promise.all([
    deployment.startServer(),
    deployment.startServer(),
  ]);
});

after(async () => {
  await deployment?.close();
  await cluster?.close();
});

/** Pushes distinct stars through each of `targetServers` in parallel until stopped. */
const startWriters = (session, targetServers) => {
  const acknowledgedIds = [];
  const failures = new Set();
  let nextEntryId = 1;
  let isStopped = false;

  const runWriter = async server => {
    const client = createSessionClient(server, session);
    while (!isStopped) {
      const entryId = nextEntryId++;
      const {status} = await client
        .post('/sync', {stars: [star(entryId)]})
        .catch(() => ({status: NETWORK_ERROR}));
      if (status === 200) {
        acknowledgedIds.push(entryId);
      } else {
        failures.add(status);
        await sleep(RETRY_DELAY_MS);
      }
    }
  };
  const writers = targetServers.flatMap(server =>
    Array.from({length: WRITERS_PER_SERVER}, () => runWriter(server)),
  );

  return {
    acknowledgedIds,
    failures,
    waitForWrites: count => {
      const expectedCount = acknowledgedIds.length + count;
      return waitUntil(() => acknowledgedIds.length >= expectedCount);
    },
    stop: () => {
      isStopped = true;
      return Promise.all(writers);
    },
  };
};

const findLostIds = async (session, acknowledgedIds) => {
  const {stars} = await pullAll(createSessionClient(servers[0], session));
  const storedIds = new Set(stars.map(({entryId}) => entryId));
  return acknowledgedIds.filter(entryId => !storedIds.has(entryId));
};

test('a rate limit is shared by both processes', async () => {
  const requests = servers.flatMap(server =>
    Array.from({length: 10}, () =>
      server.post('/auth/email', {email: 'limited@example.com'}),
    ),
  );
  const statuses = (await Promise.all(requests)).map(({status}) => status);
  assert.equal(statuses.filter(status => status === 200).length, 10);
  assert.equal(statuses.filter(status => status === 429).length, 10);
});

test('a sign-out on one process ends the session on the other', async () => {
  const session = await deployment.signInByEmail(servers[0], 'a@example.com');
  const client = createSessionClient(servers[1], session);
  assert.equal((await client.get('/me')).status, 200);

  await servers[0].post('/auth/sign-out', {refreshToken: session.refreshToken});
  assert.equal((await client.get('/me')).status, 401);
});

test('SIGKILL of one process loses no acknowledged write', async context => {
  const killedServer = await deployment.startServer();
  const session = await deployment.signInByEmail(killedServer, 'b@example.com');
  const writers = startWriters(session, [killedServer, servers[0]]);
  context.after(writers.stop);

  await writers.waitForWrites(30);
  await killedServer.sendSignal('SIGKILL');
  await writers.waitForWrites(30);
  await writers.stop();

  assert.deepEqual(await findLostIds(session, writers.acknowledgedIds), []);
  assert.deepEqual([...writers.failures], [NETWORK_ERROR]);
});

test('a PostgreSQL crash loses no acknowledged write', async context => {
  const session = await deployment.signInByEmail(servers[0], 'c@example.com');
  const writers = startWriters(session, servers);
  context.after(writers.stop);

  await writers.waitForWrites(30);
  await cluster.crashPostmaster();
  await waitUntil(() => writers.failures.size > 0);
  await cluster.startPostmaster();
  await writers.waitForWrites(30);
  await writers.stop();

  assert.deepEqual(await findLostIds(session, writers.acknowledgedIds), []);
  assert.deepEqual([...writers.failures], [503]);
});

test('/health on both processes follows a PostgreSQL restart', async () => {
  const getHealthStatuses = () =>
    Promise.all(
      servers.map(async server => (await server.get('/health')).status),
    );

  await cluster.crashPostmaster();
  assert.deepEqual(await getHealthStatuses(), [503, 503]);
  await cluster.startPostmaster();
  assert.deepEqual(await getHealthStatuses(), [200, 200]);
});
