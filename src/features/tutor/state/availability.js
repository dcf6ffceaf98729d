import {useEffect, useReducer} from 'react';
import {MESSAGES_PER_DAY} from '../../../../core/validation/tutor.js';
import {now} from '../../../config/outside.js';
import {formatResetTime} from '../../../services/formatResetTime.js';
import {useOnline} from '../../../services/network.js';
import {useTutorStore} from './conversations.js';

const RESET_CHECK_INTERVAL_MS = 20_000;

export const useRemainingMessageCount = () => {
  const {remaining, resetsAt} = useTutorStore(state => state.status);
  const [, forceRender] = useReducer(renderCount => renderCount + 1, 0);
  const remainingCount =
    Date.parse(resetsAt) > now() ? remaining : MESSAGES_PER_DAY;

  useEffect(() => {
    if (remainingCount > 0) return undefined;
    const timer = setInterval(forceRender, RESET_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [remainingCount]);

  return remainingCount;
};

/** Returns the Notice props that explain why no question can be sent, or null. */
export const useUnavailableNotice = () => {
  const isOnline = useOnline();
  const remainingCount = useRemainingMessageCount();
  const {available, resetsAt} = useTutorStore(state => state.status);
  if (!isOnline) {
    return {icon: 'cloud-offline-outline', message: 'Tutor needs a connection'};
  }
  if (!available) {
    return {
      icon: 'construct-outline',
      message:
        "The tutor isn't set up on this server yet. The dictionary and your reviews work as usual.",
    };
  }
  if (remainingCount === 0) {
    return {
      icon: 'moon-outline',
      message: `You've used today's ${MESSAGES_PER_DAY} messages. You can ask again ${formatResetTime(resetsAt)}.`,
    };
  }
  return null;
};
