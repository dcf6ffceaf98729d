import {PACK_FORMAT_VERSION} from '../pack/format.js';
import {isSamePack, sizeOfChunks} from './chunks.js';
import {addSample} from './speed.js';

const AT_REST = {retry: null, samples: [], isInstalling: false};

const NO_DOWNLOAD = {
  ...AT_REST,
  target: null,
  missing: [],
  downloadedBytes: 0,
  allowsMetered: false,
  failure: null,
  notice: null,
};

/**
 * `state` is none, downloading, paused, verifying, installed or failed. It follows
 * the download of `target`; the `installed` pack keeps working in all of them.
 * `latest` is what the server last offered.
 */
export const INITIAL_STATE = {
  ...NO_DOWNLOAD,
  state: 'none',
  installed: null,
  latest: null,
  conditions: {online: true, metered: false, signedIn: false},
};

export const isReadable = pack => pack.formatVersion === PACK_FORMAT_VERSION;

export const isRunning = ({state}) =>
  state === 'downloading' || state === 'verifying';

export const hasUpdate = ({installed, latest}) =>
  Boolean(installed && latest) && !isSamePack(installed, latest);

/** Why nothing may be fetched now: signIn, offline, wifi or null. */
export const blockerOf = ({conditions, allowsMetered}) => {
  if (!conditions.signedIn) {
    return 'signIn';
  }
  if (!conditions.online) {
    return 'offline';
  }
  return conditions.metered && !allowsMetered ? 'wifi' : null;
};

/** What outlives the app. Progress is not in it: the bytes on disk are its record. */
export const recordOf = ({
  state,
  installed,
  latest,
  target,
  allowsMetered,
  failure,
  notice,
}) => ({
  state: state === 'verifying' ? 'downloading' : state,
  installed,
  latest,
  target,
  allowsMetered,
  failure,
  notice,
});

const summaryOf = ({version, formatVersion, sizeBytes, sha256}) => ({
  version,
  formatVersion,
  sizeBytes,
  sha256,
});

const progressOf = (target, missing, partialBytes = 0) => ({
  missing,
  downloadedBytes: target
    ? target.sizeBytes - sizeOfChunks(target, missing) + partialBytes
    : 0,
});

const isFaultOfPack = failure =>
  ['format', 'corrupt', 'checksum', 'unreadable'].includes(failure?.reason);

/** Each event's changes, and the states in which it counts (any, without `from`). */
const EVENTS = {
  restored: {
    from: ['none'],
    changes: (_, {record, missing}) => ({
      ...record,
      ...progressOf(record.target, missing),
    }),
  },
  lost: {
    changes: ({state}, {notice}) => ({
      state: state === 'installed' ? 'none' : state,
      installed: null,
      notice,
    }),
  },
  conditionsChanged: {
    changes: (pack, event) => {
      const conditions = {...pack.conditions, ...event.conditions};
      const isBlocked = blockerOf({...pack, conditions}) !== null;
      return isBlocked ? {conditions, retry: null, samples: []} : {conditions};
    },
  },
  offered: {changes: (_, {manifest}) => ({latest: summaryOf(manifest)})},
  started: {
    from: ['none', 'downloading', 'paused', 'installed', 'failed'],
    changes: (pack, {allowsMetered = false}) => ({
      // The server may have a better pack by now, so the manifest is read again.
      ...(isFaultOfPack(pack.failure) || pack.state === 'none'
        ? NO_DOWNLOAD
        : AT_REST),
      state: 'downloading',
      failure: null,
      allowsMetered: pack.allowsMetered || allowsMetered,
    }),
  },
  targeted: {
    from: ['downloading'],
    changes: (pack, {manifest, missing}) => ({
      ...AT_REST,
      ...progressOf(manifest, missing),
      target: manifest,
      notice: pack.target ? 'replaced' : null,
    }),
  },
  connected: {from: ['downloading'], changes: () => AT_REST},
  progressed: {
    from: ['downloading'],
    changes: (pack, {savedChunk, partialBytes, at}) => {
      const missing = pack.missing.filter(index => index !== savedChunk);
      const progress = progressOf(pack.target, missing, partialBytes);
      return {
        ...progress,
        samples: addSample(pack.samples, {at, bytes: progress.downloadedBytes}),
      };
    },
  },
  setBack: {
    from: ['downloading'],
    changes: (_, {kind, at}) => ({...AT_REST, retry: {kind, at}}),
  },
  paused: {
    from: ['downloading'],
    changes: () => ({...AT_REST, state: 'paused'}),
  },
  downloaded: {
    from: ['downloading'],
    changes: ({target}) => target && {...AT_REST, state: 'verifying'},
  },
  foundDamage: {
    from: ['verifying'],
    changes: ({target}, {missing}) => ({
      ...AT_REST,
      ...progressOf(target, missing),
      state: 'downloading',
    }),
  },
  verified: {from: ['verifying'], changes: () => ({isInstalling: true})},
  installed: {
    from: ['verifying'],
    changes: ({target, isInstalling}) =>
      isInstalling && {
        ...NO_DOWNLOAD,
        state: 'installed',
        installed: summaryOf(target),
      },
  },
  failed: {
    from: ['downloading', 'verifying'],
    changes: (_, {failure}) => ({...AT_REST, state: 'failed', failure}),
  },
  cancelled: {
    changes: ({installed}) => ({
      ...NO_DOWNLOAD,
      state: installed ? 'installed' : 'none',
    }),
  },
  removed: {changes: () => ({...NO_DOWNLOAD, state: 'none', installed: null})},
};

export const reduce = (pack, event) => {
  const {from, changes} = EVENTS[event.type];
  const changed = (!from || from.includes(pack.state)) && changes(pack, event);
  return changed ? {...pack, ...changed} : pack;
};

/** The one word for what the learner should be told: a state, or a finer step of it. */
export const phaseOf = pack => {
  if (pack.state === 'verifying') {
    return pack.isInstalling ? 'installing' : 'verifying';
  }
  if (pack.state === 'installed') {
    return hasUpdate(pack) && isReadable(pack.latest) ? 'update' : 'installed';
  }
  if (pack.state !== 'downloading') {
    return pack.state;
  }
  const setback =
    pack.retry && (pack.retry.kind === 'portal' ? 'offline' : 'retrying');
  return blockerOf(pack) ?? setback ?? 'downloading';
};
