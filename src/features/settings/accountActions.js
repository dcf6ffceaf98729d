import {countOf} from '../../../core/countOf.js';
import {deleteUser} from '../../services/api/profile.js';
import {endSession} from '../../services/session.js';
import {flushSync} from '../../services/sync/index.js';
import {confirm} from '../../store/confirm.js';
import {showToast} from '../../store/toast.js';

const createSignOutPrompt = unsyncedCount => {
  if (unsyncedCount === 0) {
    return {
      title: 'Sign out?',
      message:
        'Your words and progress are saved to your account. The dictionary stays on this device.',
      confirmTitle: 'Sign out',
    };
  }
  return {
    title: `${countOf(unsyncedCount, 'change')} not synced yet`,
    message:
      "Cidou couldn't send your latest work. It stays on this device, and syncs when you sign in to this account here again.",
    confirmTitle: 'Sign out anyway',
    danger: true,
  };
};

export const signOut = async () => {
  const unsyncedCount = await flushSync();
  if (await confirm(createSignOutPrompt(unsyncedCount))) {
    await endSession();
  }
};

export const deleteAccount = async () => {
  const isConfirmed = await confirm({
    title: 'Delete your account?',
    message:
      "Your words, progress, conversations, photo and partners are deleted for good, on every device.\n\nThis doesn't cancel a subscription. Cancel it separately in the App Store or Google Play.",
    confirmTitle: 'Delete my account',
    danger: true,
  });
  if (isConfirmed) {
    await deleteUser();
    await endSession({erase: true});
    showToast('Your account has been deleted');
  }
};
