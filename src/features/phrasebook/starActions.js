import {lightTap} from '../../services/haptics.js';
import {
  restoreStar,
  starWords,
  unstar,
  useStarredIds,
} from '../../services/study/stars.js';
import {showToast} from '../../store/toast.js';

export const useIsStarred = id => useStarredIds(state => state.ids.has(id));

const warnOfFailure = () =>
  showToast("Couldn't save that. Free some space and try again.");

export const addStar = word => {
  lightTap();
  return starWords([word]).catch(warnOfFailure);
};

/** Unstars with an offer to undo. Resolves to whether that was saved. */
export const removeStar = async entryId => {
  lightTap();
  try {
    await unstar(entryId);
  } catch {
    warnOfFailure();
    return false;
  }
  showToast('Removed from your phrasebook', {
    title: 'Undo',
    onPress: () => restoreStar(entryId).catch(warnOfFailure),
  });
  return true;
};
