import {useEffect, useReducer} from 'react';
import {now} from '../../config/outside.js';
import {usePack} from './downloader.js';
import {getStatus} from './status.js';

/** The pack's state with its wording. Speed and countdowns move on even when no byte comes. */
export const useStatus = () => {
  const pack = usePack();
  const [, tick] = useReducer(count => count + 1, 0);
  const status = getStatus(pack, now());
  const isTimed = status.phase === 'downloading' || status.phase === 'retrying';

  useEffect(() => {
    if (isTimed) {
      const timer = setInterval(tick, 1000);
      return () => clearInterval(timer);
    }
  }, [isTimed]);

  return {
    pack,
    ...status,
    isUnderWay: pack.state !== 'none' && pack.state !== 'installed',
  };
};
