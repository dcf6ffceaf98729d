import {test} from 'node:test';
import {SyncService} from '../../server/sync/sync.service.js';
import {startTestServer} from '../support/server.js';
import {createMemoryApi} from '../support/sync/memoryApi.js';
import {simulate} from '../support/sync/simulation.js';

const createTime = () => {
  let now = Date.UTC(2025, 2, 10);
  return {now: () => now, advance: ms => (now += ms)};
};

test('1,000 runs of three unlucky devices converge and lose nothing', async () => {
  for (let seed = 1; seed <= 1000; seed++) {
    const time = createTime();
    const api = createMemoryApi({clock: time, pageSize: 4 + (seed % 12)});
    await simulate(seed, {api, time});
  }
});

test('so do runs against PostgreSQL', async t => {
  const server = await startTestServer();
  t.after(() => server.close());
  const {database} = server.app.get(SyncService);
  for (let seed = 1; seed <= 10; seed++) {
    const {user} = await server.signIn();
    const time = createTime();
    const service = new SyncService(database, {
      now: () => new Date(time.now()),
    });
    const api = {
      push: changes => service.push(user.id, changes),
      pull: query => service.pull(user.id, query),
    };
    await simulate(seed, {api, time});
  }
});
