import {saveStudy} from '../../services/study/index.js';
import {showToast} from '../../store/toast.js';

/** Saves a card, a log or both. Resolves to whether it could, and says so if not. */
export const saveMove = async ({card, log}) => {
  try {
    await saveStudy({cards: card ? [card] : [], reviewLogs: log ? [log] : []});
    return true;
  } catch {
    showToast("Couldn't save that. Free some space and try again.");
    return false;
  }
};
