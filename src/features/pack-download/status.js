import {phaseOf, speedOf} from '../../../core/download/index.js';
import {formatDuration, formatSpace, formatSpeed, sizeOf} from './amounts.js';

const FAILURE_MESSAGES = {
  space: ({bytes}) =>
    `Not enough space. Free ${formatSpace(bytes)}, then retry. Your progress is kept.`,
  storage: ({bytes}) =>
    `Couldn't save the dictionary. Check that ${formatSpace(bytes)} is free, then retry.`,
  checksum: () =>
    "The download didn't match its checksum, so it wasn't installed.",
  corrupt: () =>
    'The download keeps arriving damaged. Retry on another network.',
  unreadable: () =>
    "The downloaded dictionary couldn't be opened, so it wasn't installed.",
  format: () =>
    "This version of Cidou can't read the latest dictionary. Update the app, then retry.",
};

const MISSING_PACK_TEXTS = {
  lost: {
    summary: 'Dictionary missing',
    message:
      'The offline dictionary is no longer on this device. Download it again.',
  },
  outdated: {
    summary: 'Dictionary too old',
    message:
      'This version of Cidou needs a newer dictionary. Download it to search offline again.',
  },
};

const RETRY_MESSAGES = {
  connection: 'The connection dropped.',
  corrupt: 'A part arrived damaged.',
};

const RESTART_MESSAGE =
  'A newer dictionary replaced the one you were downloading, so the download started again.';

const formatTransferRate = (pack, now) => {
  const speed = speedOf(pack.samples, now);
  if (speed === null) {
    return 'Connecting…';
  }
  if (speed === 0) {
    return 'Waiting for data…';
  }
  const secondsLeft = (sizeOf(pack) - pack.downloadedBytes) / speed;
  return `${formatSpeed(speed)} · about ${formatDuration(secondsLeft)} left`;
};

const describeOffer = pack => {
  if (!pack.conditions.online) {
    return {
      icon: 'cloud-offline-outline',
      message:
        "You're offline. Tap Download, and it will start when you're connected.",
    };
  }
  if (pack.notice) {
    return {
      icon: 'information-circle-outline',
      ...MISSING_PACK_TEXTS[pack.notice],
    };
  }
  return {
    icon: 'cloud-download-outline',
    summary: 'Search offline too',
    detail: 'You can keep using Cidou while it downloads.',
  };
};

const getTransferSummary = ({notice, installed}) => {
  if (notice === 'replaced') {
    return 'Restarted: new version';
  }
  return installed ? 'Updating dictionary' : 'Downloading dictionary';
};

const describeRetry = ({retry}, now) => ({
  icon: 'refresh',
  summary: 'Reconnecting…',
  message: RETRY_MESSAGES[retry.kind] ?? "The server couldn't send it.",
  detail:
    retry.at > now
      ? `Trying again in ${formatDuration((retry.at - now) / 1000)}`
      : 'Trying again…',
});

const DESCRIBE_BY_PHASE = {
  none: describeOffer,
  update: () => ({
    icon: 'sparkles-outline',
    summary: 'Newer dictionary',
    message:
      'A newer dictionary is ready. Yours keeps working while it downloads.',
  }),
  downloading: (pack, now) => ({
    icon: 'cloud-download-outline',
    summary: getTransferSummary(pack),
    detail: formatTransferRate(pack, now),
  }),
  offline: () => ({
    icon: 'cloud-offline-outline',
    summary: 'Offline — will resume',
    message: "You're offline — download will resume when connected",
  }),
  wifi: () => ({
    icon: 'wifi-outline',
    summary: 'Waiting for Wi-Fi',
    message: "You're on mobile data, so the download is waiting for Wi-Fi.",
  }),
  signIn: () => ({
    icon: 'person-outline',
    summary: 'Waiting for sign-in',
    message: 'The download will carry on when you sign in.',
  }),
  retrying: describeRetry,
  paused: () => ({
    icon: 'pause-circle-outline',
    summary: 'Download paused',
    message: 'Paused. Your progress is kept.',
  }),
  verifying: () => ({
    icon: 'shield-checkmark-outline',
    summary: 'Verifying…',
    message: 'Verifying the download…',
  }),
  installing: () => ({
    icon: 'file-tray-outline',
    summary: 'Installing…',
    message: 'Installing the dictionary…',
  }),
  installed: () => ({
    icon: 'checkmark-circle-outline',
    message: 'Installed. Lookup and audio now work offline.',
  }),
  failed: ({failure}) => ({
    icon: 'alert-circle-outline',
    summary:
      failure.reason === 'space' ? 'Not enough space' : 'Download failed',
    message: FAILURE_MESSAGES[failure.reason](failure),
  }),
};

/**
 * Returns `{phase, icon}` and the texts that apply to `pack`, each optional:
 * - `summary`: one line for the strip at 320 points. Without it the strip is hidden.
 * - `message`: the screen's notice, which screen readers announce.
 * - `detail`: speed, countdown or a hint. It may change every second, so it is not announced.
 * - `restartMessage`: why the download restarted from 0.
 */
export const getStatus = (pack, now) => {
  const phase = phaseOf(pack);
  return {
    phase,
    restartMessage: pack.notice === 'replaced' ? RESTART_MESSAGE : undefined,
    ...DESCRIBE_BY_PHASE[phase](pack, now),
  };
};
