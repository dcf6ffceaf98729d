import assert from 'node:assert/strict';
import {beforeEach, test} from 'node:test';
import {DAY_MS} from '../../core/access/index.js';
import {at, card, HOTPOT, log, star, times} from '../support/studyRecords.js';
import {createMemoryApi} from '../support/sync/memoryApi.js';
import {Crash, createStudyDevice} from '../support/sync/studyDevice.js';

let now;
let api;
const clock = {now: () => now};
beforeEach(() => {
  now = Date.parse(at(10));
  api = createMemoryApi({clock});
});

const newDevice = (clockError = 0) =>
  createStudyDevice({api, clock: {now: () => now + clockError}});
const dated = (id, changes) => log(id, {localDate: '2025-03-10', ...changes});
const waitingOn = async device => ({...(await device.store.queue.count())});

test('a grade is saved whole or not at all, wherever the app dies', async () => {
  const grade = {cards: [card(1)], reviewLogs: [dated('a')]};
  const device = await newDevice();
  const empty = device.contents();
  for (let calls = 0; calls < 8; calls++) {
    device.crashAfter(calls);
    await assert.rejects(device.save(grade), Crash);
    assert.deepEqual(device.contents(), empty);
    assert.equal((await waitingOn(device)).waiting, 0);
  }
  await device.save(grade);
  assert.equal(device.read('studyDays')[0].reviewCount, 1);
  assert.equal((await waitingOn(device)).waiting, 2);
});

test('the truly later change wins, though its clock is a year slow', async () => {
  const [fast, slow] = [
    await newDevice(DAY_MS),
    await newDevice(-365 * DAY_MS),
  ];
  await fast.sync();
  await slow.sync();
  await slow.restart();
  await fast.save({cards: [card(1, {reps: 9})]});
  now += 5000;
  await slow.save({cards: [card(1, {reps: 2})]});
  for (const device of [slow, fast, slow]) {
    await device.sync();
    assert.equal(device.read('cards')[0].reps, 2);
  }
});

test('a refused row is kept aside, and the rest go through', async () => {
  const [device, other] = [await newDevice(), await newDevice()];
  await device.save({
    reviewLogs: [dated('a'), dated('bad', {elapsedMs: -1}), dated('c')],
  });
  await device.sync();
  await other.sync();
  assert.deepEqual(Object.keys(other.contents().reviewLogs), ['a', 'c']);
  assert.deepEqual(await waitingOn(device), {waiting: 1, refused: 1});
  await device.store.queue.retryRefused();
  assert.deepEqual(await waitingOn(device), {waiting: 1, refused: 0});
});

test('a body that is refused whole is halved until the row at fault is alone', async () => {
  const device = await newDevice();
  device.api = {
    pull: api.pull,
    push: changes =>
      changes.stars.length > 100 || changes.stars.some(s => s.entryId === 77)
        ? Promise.reject({status: 413, message: 'Too large.'})
        : api.push(changes),
  };
  await device.save({stars: times(600, entryId => ({entryId}))});
  await device.sync();
  assert.equal((await api.pull({since: 0})).stars.length, 599);
  assert.deepEqual(await waitingOn(device), {waiting: 1, refused: 1});
});

test("a captive portal's page takes nothing off the queue", async () => {
  const device = await newDevice();
  const portal = async () => '<html>Welcome to the hotel</html>';
  device.api = {pull: portal, push: portal};
  await device.save({stars: [{entryId: 1}]});
  await assert.rejects(device.sync());
  assert.deepEqual(await waitingOn(device), {waiting: 1, refused: 0});
  assert.equal(device.store.syncState().syncedAt, null);
});

test('reviews are sent even while pulling fails', async () => {
  const device = await newDevice();
  device.api = {push: api.push, pull: () => Promise.reject({status: 500})};
  await device.save({reviewLogs: [dated('a')]});
  await assert.rejects(device.sync());
  assert.equal((await api.pull({since: 0})).reviewLogs.length, 1);
});

test('unsent work waits for its own account', async () => {
  const device = await newDevice();
  await device.save({stars: [{entryId: 1}], reviewLogs: [dated('a')]});

  const othersApi = createMemoryApi({clock});
  device.api = othersApi;
  await device.restart('someone else');
  await device.sync();
  assert.equal((await othersApi.pull({since: 0})).cursor, 0);
  assert.deepEqual(device.read('stars'), []);

  device.api = api;
  await device.restart('learner');
  await device.sync();
  assert.equal((await api.pull({since: 0})).reviewLogs.length, 1);
});

test('a server that lost its records gets them back', async () => {
  const device = await newDevice();
  await device.save({
    stars: [{entryId: 1}],
    cards: [card(1)],
    reviewLogs: [dated('a')],
  });
  await device.sync();
  await device.sync();

  device.api = api = createMemoryApi({clock});
  await device.sync();
  const other = await newDevice();
  await other.sync();
  assert.deepEqual(other.contents(), device.contents());
});

test('a posted day stands until there are logs for it', async () => {
  const day = {date: '2025-03-10', newCount: 1, reviewCount: 9, correctRate: 1};
  await api.push({studyDays: [day]});
  const device = await newDevice();
  await device.sync();
  assert.deepEqual(device.read('studyDays'), [day]);
  await api.push({reviewLogs: [log('a')]});
  await device.sync();
  assert.equal(device.read('studyDays')[0].reviewCount, 1);
});

test('a star with no word is filled in, and keeps it through later versions', async () => {
  await api.push({stars: [star(HOTPOT.id)]});
  const device = await newDevice();
  await device.sync();
  assert.deepEqual(await device.store.idsWithoutWord(), [HOTPOT.id]);
  await device.store.fillWords([{...HOTPOT, frequencyRank: 9}]);
  assert.equal((await waitingOn(device)).waiting, 0);

  await api.push({stars: [star(HOTPOT.id, {updatedAt: at(1)})]});
  await device.sync();
  assert.deepEqual(device.read('stars')[0].word, HOTPOT);
});

test('any text can be starred and synced', async () => {
  const device = await newDevice();
  const word = {
    id: 5,
    simplified: `火\0${'𠮷'.repeat(900)}`,
    gloss: 'hot\ud83d',
  };
  await device.save({stars: [{entryId: 5, word}]});
  await device.sync();
  assert.equal((await api.pull({since: 0})).stars[0].word.gloss, 'hot');
});

test("screens hear of real changes, and not of a device's own echo", async () => {
  const [device, other] = [await newDevice(), await newDevice()];
  await device.save({
    cards: [card(HOTPOT.id, {intervalDays: 10 / 1440, word: HOTPOT})],
    reviewLogs: [dated('a')],
  });
  for (const each of [device, device, other]) {
    await each.sync();
  }
  const lists = ['cards', 'reviewLogs'];
  assert.deepEqual(device.changes, [{lists, pulled: false}]);
  assert.deepEqual(other.changes, [{lists, pulled: true}]);
});
