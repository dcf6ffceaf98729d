import dayjs from 'dayjs';
import {countOf} from '../../../core/countOf.js';
import {formatTime} from '../../services/formatTime.js';

const describeLastSync = (syncedAt, now) => {
  if (syncedAt === null) {
    return 'Not synced on this device yet';
  }
  const time = dayjs(syncedAt);
  const day = time.isSame(now, 'day') ? 'today' : time.format('[on] D MMM');
  return `Last synced ${day} at ${formatTime(time)}`;
};

/** The icon and the two lines that tell a learner whether their work is backed up. */
export const describeSync = (status, now) => {
  const {waiting, refused, syncedAt, isSyncing, error} = status;
  const lastSync = describeLastSync(syncedAt, now);
  const pending = `${countOf(waiting, 'change')} waiting to sync`;

  if (error) {
    const [icon, title, cause] = error.isNetwork
      ? ['cloud-offline-outline', "You're offline", 'Syncs when connected']
      : ['alert-circle-outline', "Couldn't sync", 'Trying again soon'];
    return {
      icon,
      title: waiting ? pending : title,
      detail: `${lastSync}. ${cause}.`,
    };
  }
  if (refused > 0 && refused === waiting) {
    return {
      icon: 'alert-circle-outline',
      title: `${countOf(refused, 'change')} couldn't be synced`,
      detail: `Kept on this device. ${lastSync}.`,
    };
  }
  if (waiting > 0) {
    return {icon: 'cloud-upload-outline', title: pending, detail: lastSync};
  }
  return isSyncing || syncedAt === null
    ? {icon: 'cloud-download-outline', title: 'Syncing…', detail: lastSync}
    : {icon: 'cloud-done-outline', title: 'All synced', detail: lastSync};
};
