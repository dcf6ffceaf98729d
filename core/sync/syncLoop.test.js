import assert from 'node:assert/strict';
import {test} from 'node:test';
import {setImmediate} from 'node:timers/promises';
import {createSyncLoop} from './syncLoop.js';

const startLoop = (t, attempt = () => {}) => {
  t.mock.timers.enable({apis: ['setTimeout', 'Date']});
  const runs = [];
  const loop = createSyncLoop({
    random: () => 1,
    sync: async () => attempt(runs.push(Date.now() / 1000)),
  });
  const pass = async seconds => {
    await setImmediate();
    for (let ticks = 0; ticks < seconds * 4; ticks++) {
      t.mock.timers.tick(250);
      await setImmediate();
    }
  };
  return {loop, runs, pass};
};

test('changes in quick succession share a run, and an idle device checks each minute', async t => {
  const {loop, runs, pass} = startLoop(t);
  loop.runSoon();
  await pass(0.25);
  loop.runSoon();
  await pass(61);
  assert.deepEqual(runs, [0.5, 60.5]);
  loop.stop();
  loop.runSoon();
  await loop.runNow();
  await pass(61);
  assert.equal(runs.length, 2);
});

test('failures back off, wait as long as the server asks, and are then forgotten', async t => {
  const {loop, runs, pass} = startLoop(t, count => {
    if (count <= 4) {
      throw Object.assign(new Error(), count === 4 && {retryAfter: 30});
    }
  });
  await loop.runNow();
  loop.runSoon();
  await pass(45);
  loop.runSoon();
  await pass(1);
  assert.deepEqual(runs, [0, 2, 6, 14, 44, 45.5]);
});

test('a call during a run is answered by one further run', async t => {
  const takeTwoSeconds = () => new Promise(done => setTimeout(done, 2000));
  const {loop, runs, pass} = startLoop(t, takeTwoSeconds);
  loop.runNow();
  await pass(1);
  const finished = Promise.all([loop.runNow(), loop.runNow()]).then(Date.now);
  await pass(10);
  assert.deepEqual([runs, await finished], [[0, 2], 4000]);
});
