import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {PACK_FORMAT_VERSION} from '../pack/format.js';
import {INITIAL_STATE, isRunning, phaseOf, recordOf, reduce} from './state.js';

const createManifest = version => ({
  version,
  formatVersion: PACK_FORMAT_VERSION,
  sizeBytes: 250,
  sha256: version,
  chunkBytes: 100,
  chunks: ['a', 'b', 'c'],
});
const createConditionsEvent = changes => ({
  type: 'conditionsChanged',
  conditions: changes,
});

const EVENTS = {
  signIn: createConditionsEvent({signedIn: true}),
  signOut: createConditionsEvent({signedIn: false}),
  offline: createConditionsEvent({online: false}),
  online: createConditionsEvent({online: true}),
  metered: createConditionsEvent({metered: true}),
  start: {type: 'started'},
  allow: {type: 'started', allowsMetered: true},
  target: {type: 'targeted', manifest: createManifest('1'), missing: [0, 1, 2]},
  offer: {type: 'offered', manifest: createManifest('2')},
  offerUnreadable: {
    type: 'offered',
    manifest: {...createManifest('2'), formatVersion: 999},
  },
  chunk: {type: 'progressed', savedChunk: 0, at: 0},
  drop: {type: 'setBack', kind: 'connection', at: 1000},
  portal: {type: 'setBack', kind: 'portal', at: 1000},
  connect: {type: 'connected'},
  pause: {type: 'paused'},
  finish: {type: 'downloaded'},
  damage: {type: 'foundDamage', missing: [2]},
  verify: {type: 'verified'},
  install: {type: 'installed'},
  fail: {type: 'failed', failure: {reason: 'checksum'}},
  diskFull: {type: 'failed', failure: {reason: 'space', bytes: 5}},
  cancel: {type: 'cancelled'},
  remove: {type: 'removed'},
};
const INSTALL = 'start target finish verify install';

const applyScript = script =>
  `signIn ${script}`
    .split(' ')
    .reduce((pack, name) => reduce(pack, EVENTS[name]), INITIAL_STATE);

for (const [script, state, phase, downloadedBytes = 0] of [
  ['pause finish install fail', 'none', 'none'],
  ['start target chunk', 'downloading', 'downloading', 100],
  ['start target chunk chunk start', 'downloading', 'downloading', 100],
  ['start target chunk offline', 'downloading', 'offline', 100],
  ['start drop', 'downloading', 'retrying'],
  ['start drop offline', 'downloading', 'offline'],
  ['start drop offline online', 'downloading', 'downloading'],
  ['start portal', 'downloading', 'offline'],
  ['start portal connect', 'downloading', 'downloading'],
  ['metered start', 'downloading', 'wifi'],
  ['metered allow pause start', 'downloading', 'downloading'],
  ['metered allow cancel start', 'downloading', 'wifi'],
  ['start signOut', 'downloading', 'signIn'],
  [
    'start target chunk pause offline online drop finish',
    'paused',
    'paused',
    100,
  ],
  ['start target finish pause offline', 'verifying', 'verifying'],
  ['start target finish install', 'verifying', 'verifying'],
  ['start target finish verify', 'verifying', 'installing'],
  ['start target finish damage', 'downloading', 'downloading', 200],
  ['start target finish fail verify install', 'failed', 'failed'],
  ['start target chunk diskFull start', 'downloading', 'downloading', 100],
  [`${INSTALL} signOut`, 'installed', 'installed'],
  [`${INSTALL} offer`, 'installed', 'update'],
  [`${INSTALL} offerUnreadable`, 'installed', 'installed'],
  [`${INSTALL} offer start fail cancel`, 'installed', 'update'],
  [`${INSTALL} remove`, 'none', 'none'],
]) {
  test(`the events "${script}" result in phase ${phase}`, () => {
    const pack = applyScript(script);
    assert.deepEqual(
      [pack.state, phaseOf(pack), pack.downloadedBytes],
      [state, phase, downloadedBytes],
    );
  });
}

test('verifying is persisted as downloading', () => {
  assert.equal(
    recordOf(applyScript('start target finish verify')).state,
    'downloading',
  );
});

const USER_COMMANDS = ['start', 'allow', 'cancel', 'remove'];

/** Predicates that must hold for every transition `{previous, eventName, next}`. */
const INVARIANTS = {
  'downloadedBytes is between 0 and the target size': ({next}) =>
    next.downloadedBytes >= 0 &&
    next.downloadedBytes <= (next.target?.sizeBytes ?? 0),
  'failure is set only in state failed': ({next}) =>
    (next.failure !== null) === (next.state === 'failed'),
  'state installed has an installed pack': ({next}) =>
    next.state !== 'installed' || next.installed !== null,
  'the installed pack changes only after verification or removal': ({
    previous,
    eventName,
    next,
  }) =>
    next.installed === previous.installed ||
    previous.isInstalling ||
    eventName === 'remove',
  'only a user command leaves an idle state': ({previous, eventName, next}) =>
    next.state === previous.state ||
    isRunning(previous) ||
    USER_COMMANDS.includes(eventName),
};

const eventNamesArbitrary = fc
  .array(fc.constantFrom(...Object.keys(EVENTS), INSTALL), {
    minLength: 30,
    maxLength: 80,
  })
  .map(scripts => scripts.flatMap(script => script.split(' ')));

for (const [title, isSatisfied] of Object.entries(INVARIANTS)) {
  test(`in any event sequence, ${title}`, () => {
    const property = fc.property(eventNamesArbitrary, eventNames => {
      let previous = INITIAL_STATE;
      for (const eventName of eventNames) {
        const next = reduce(Object.freeze(previous), EVENTS[eventName]);
        assert.ok(isSatisfied({previous, eventName, next}));
        previous = next;
      }
    });
    fc.assert(property, {seed: 1, numRuns: 500});
  });
}
