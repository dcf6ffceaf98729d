import {useEffect, useState} from 'react';
import {now} from '../../config/outside.js';

const secondsUntil = time => Math.max(0, Math.ceil((time - now()) / 1000));

/** Gives the seconds left, and the function that starts again from a number of seconds. */
export const useCountdown = (initialSeconds = 0) => {
  const [end, setEnd] = useState(() => now() + initialSeconds * 1000);
  const [secondsLeft, setSecondsLeft] = useState(initialSeconds);
  const isRunning = secondsLeft > 0;

  useEffect(() => {
    if (!isRunning) return undefined;
    // Timers stop while the learner is in their inbox, so the clock is read each time.
    const timer = setInterval(() => setSecondsLeft(secondsUntil(end)), 250);
    return () => clearInterval(timer);
  }, [end, isRunning]);

  const start = seconds => {
    setEnd(now() + seconds * 1000);
    setSecondsLeft(seconds);
  };
  return [secondsLeft, start];
};
