import assert from 'node:assert/strict';
import fc from 'fast-check';
import {DAY_MS} from '../../../core/access/index.js';
import {
  answerCard,
  GRADES,
  newCard,
  voidOf,
} from '../../../core/scheduler/index.js';
import {studyDaysOf} from '../../../core/sync/index.js';
import {HOTPOT} from '../studyRecords.js';
import {Crash, createStudyDevice} from './studyDevice.js';

const STEPS = 40;
const SHARED_IDS = [1, 2, 3];
const CLOCK_ERRORS = [0, 1 / 24, -1 / 24, 3, -3, 400, -400].map(
  n => n * DAY_MS,
);

const dropped = () => Object.assign(new Error('dropped'), {isNetwork: true});

/**
 * Three devices study through lost and repeated requests, crashes and wrong clocks.
 * Once all is calm they must agree, and hold everything that was ever saved.
 * `time` is the server's clock, as `{now(), advance(ms)}`.
 */
export const simulate = async (seed, {api, time}) => {
  const dice = fc.sample(fc.noBias(fc.nat()), {seed, numRuns: STEPS * 20});
  let rolls = 0;
  const roll = sides => dice[rolls++ % dice.length] % sides;
  const pick = options => options[roll(options.length)];

  const savedLogs = [];
  const ownStars = new Map();
  const latePushes = [];
  let isStormy = true;

  const toggleStar = async device => {
    const id = pick([...SHARED_IDS, ...device.ownIds]);
    const deleted = device
      .read('stars')
      .some(s => s.entryId === id && !s.deleted);
    await device.save({stars: [{entryId: id, deleted, word: {...HOTPOT, id}}]});
    if (device.ownIds.includes(id)) {
      ownStars.set(id, deleted);
    }
  };

  const review = async device => {
    const [id, now] = [pick(SHARED_IDS), device.clock.now()];
    const held = device.read('cards').find(c => c.entryId === id && !c.deleted);
    const before = held ?? newCard({...HOTPOT, id}, now);
    const stamp = () => ({id: `log ${savedLogs.length}`, now, elapsedMs: 900});
    const {card, log} = answerCard(before, pick(GRADES), stamp());
    await device.save({cards: [card], reviewLogs: [log]});
    savedLogs.push(log);
    if (roll(5) === 0) {
      const undo = voidOf(log, stamp());
      await device.save({
        cards: [{...before, deleted: !held}],
        reviewLogs: [undo],
      });
      savedLogs.push(undo);
    }
  };

  const overBadLink = async (device, send) => {
    const fate = isStormy ? roll(8) : null;
    if (fate === 0) throw dropped();
    time.advance(roll(200));
    const reply = await send();
    time.advance(roll(200));
    if (fate === 1) throw dropped();
    if (fate === 2) await pick([toggleStar, review])(device);
    return reply;
  };

  const createDevice = async number => {
    const clock = {
      error: pick(CLOCK_ERRORS),
      now: () => time.now() + clock.error,
    };
    const device = await createStudyDevice({
      clock,
      api: {
        pull: query => overBadLink(device, () => api.pull(query)),
        push: changes => {
          latePushes.push(changes);
          return overBadLink(device, () => api.push(changes));
        },
      },
    });
    return Object.assign(device, {
      clock,
      ownIds: [number * 10, number * 10 + 1],
    });
  };

  const sync = device => device.sync();
  const setClock = device => (device.clock.error = pick(CLOCK_ERRORS));
  const repeatAPush = () => latePushes.length > 0 && api.push(pick(latePushes));
  const crash = async device => {
    device.crashAfter(roll(16));
    try {
      await pick([toggleStar, review, sync])(device);
    } finally {
      device.crashAfter(Infinity);
      await device.restart();
    }
  };
  const everyday = [toggleStar, review, sync];
  const actions = [...everyday, ...everyday, setClock, repeatAPush, crash];

  const devices = await Promise.all([1, 2, 3].map(createDevice));
  for (let step = 0; step < STEPS; step++) {
    time.advance(pick([1000, 30_000, DAY_MS / 4]));
    try {
      await pick(actions)(pick(devices));
    } catch (error) {
      if (!error.isNetwork && !(error instanceof Crash)) throw error;
    }
  }

  isStormy = false;
  time.advance(1000);
  const reinstalled = await createDevice(4);
  for (const device of [...devices, ...devices, reinstalled]) {
    await device.sync();
  }

  const truth = reinstalled.contents();
  const check = (actual, expected) =>
    assert.deepEqual({seed, found: actual}, {seed, found: expected});
  for (const device of [...devices, reinstalled]) {
    check(device.contents(), truth);
    check((await device.store.queue.count()).waiting, 0);
    device.close();
  }
  check(
    Object.keys(truth.reviewLogs).sort(),
    savedLogs.map(log => log.id).sort(),
  );
  for (const {details, ...day} of studyDaysOf(savedLogs)) {
    check(truth.studyDays[day.date], day);
  }
  for (const [id, deleted] of ownStars) {
    check([id, truth.stars[id].deleted], [id, deleted]);
  }
};
