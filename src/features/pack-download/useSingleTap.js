import {useRef} from 'react';

export const DOUBLE_TAP_MS = 400;

/** Download turns into Pause under the finger, so a double tap's second half must not `undo` the first. */
export const useSingleTap = (action, undo) => {
  const lastTapAt = useRef(-Infinity);
  return () => {
    const isSecondHalf = performance.now() - lastTapAt.current < DOUBLE_TAP_MS;
    if (action !== undo) {
      lastTapAt.current = performance.now();
      action();
    } else if (!isSecondHalf) {
      action();
    }
  };
};
