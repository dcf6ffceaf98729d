import {phaseOf, speedOf} from '../../../core/download/index.js';
import {
  formatDuration,
  formatSize,
  formatSpace,
  formatSpeed,
  sizeOf,
} from './amounts.js';

const OFFLINE = "You're offline — download will resume when connected";

const FAILURES = {
  space: ({bytes}) =>
    `Not enough space. Free ${formatSpace(bytes)}, then retry. What you've downloaded is kept.`,
  storage: ({bytes}) =>
    `Couldn't save the dictionary. Check that ${formatSpace(bytes)} is free, then retry.`,
  checksum: () =>
    "The download didn't match its checksum, so it wasn't installed.",
  corrupt: () =>
    'The download keeps arriving damaged. Retry on another network.',
  unreadable: () =>
    "The downloaded dictionary couldn't be opened, so it wasn't installed.",
  format: () =>
    'This version of Cidou can’t read the latest dictionary. Update the app, then retry.',
};

const NOTICES = {
  lost: 'The offline dictionary is gone, perhaps cleared to free space. Download it again.',
  outdated:
    'This version of Cidou needs a newer dictionary. Download it to search offline again.',
  replaced:
    'A newer dictionary replaced the one you were downloading, so the download started again.',
};

const withSize = (text, pack) =>
  sizeOf(pack) ? `${text} · ${formatSize(sizeOf(pack))}` : text;

const paceOf = (pack, now) => {
  const speed = speedOf(pack.samples, now);
  if (!speed) {
    return speed === null ? 'Connecting…' : 'Waiting for data…';
  }
  const secondsLeft = (sizeOf(pack) - pack.downloadedBytes) / speed;
  return `${formatSpeed(speed)} · about ${formatDuration(secondsLeft)} left`;
};

const offerOf = pack => {
  if (pack.notice) {
    return {icon: 'information-circle-outline', message: NOTICES[pack.notice]};
  }
  return pack.conditions.online
    ? {
        icon: 'cloud-download-outline',
        message: 'You can keep using Cidou while it downloads.',
        brief: withSize('Search offline too', pack),
        isQuiet: true,
      }
    : {
        icon: 'cloud-offline-outline',
        message: "You're offline, and the dictionary isn't on this device yet.",
      };
};

const retryOf = ({retry}, now) => {
  const cause =
    {connection: 'The connection dropped.', corrupt: 'A part arrived damaged.'}[
      retry.kind
    ] ?? "The server couldn't send it.";
  const when =
    retry.at > now ? ` in ${formatDuration((retry.at - now) / 1000)}.` : '…';
  return {
    icon: 'refresh',
    message: `${cause} Trying again${when}`,
    brief: 'Reconnecting…',
  };
};

const STATUSES = {
  none: offerOf,
  update: pack => ({
    icon: 'sparkles-outline',
    message:
      'A newer dictionary is ready. Yours keeps working while it downloads.',
    brief: withSize('Newer dictionary', pack),
  }),
  downloading: (pack, now) => ({
    icon: 'cloud-download-outline',
    message: paceOf(pack, now),
    brief: pack.installed ? 'Updating dictionary' : 'Downloading dictionary',
    isQuiet: true,
  }),
  offline: () => ({icon: 'cloud-offline-outline', message: OFFLINE}),
  wifi: () => ({
    icon: 'wifi-outline',
    message: "You're on mobile data, so the download is waiting for Wi-Fi.",
    brief: 'Waiting for Wi-Fi',
  }),
  signIn: () => ({
    icon: 'person-outline',
    message: 'The download will carry on when you sign in.',
  }),
  retrying: retryOf,
  paused: () => ({
    icon: 'pause-circle-outline',
    message: "Paused. What you've downloaded is kept.",
    brief: 'Download paused',
  }),
  verifying: () => ({
    icon: 'shield-checkmark-outline',
    message: 'Verifying the download…',
  }),
  installing: () => ({
    icon: 'file-tray-outline',
    message: 'Installing the dictionary…',
  }),
  installed: () => ({
    icon: 'checkmark-circle-outline',
    message: 'Installed. Lookup and audio now work offline.',
  }),
  failed: ({failure}) => ({
    icon: 'alert-circle-outline',
    message: FAILURES[failure.reason](failure),
    isError: true,
  }),
};

/**
 * What to tell the learner: `{phase, icon, message, brief, isError?, isQuiet?, aside?}`.
 * `brief` is for tight places, and `aside` explains a restart.
 */
export const statusOf = (pack, now) => {
  const phase = phaseOf(pack);
  const status = STATUSES[phase](pack, now);
  const aside = pack.notice === 'replaced' ? NOTICES.replaced : undefined;
  return {phase, brief: status.message, aside, ...status};
};
