import {useSyncExternalStore} from 'react';
import {localDateOf} from '../../core/progress/index.js';
import {now} from '../config/outside.js';
import {onForeground} from './foreground.js';

// A timer set for midnight would miss a change of time zone or of the clock.
const CHECK_EVERY_MS = 5000;

export const today = () => localDateOf(now());

const subscribe = check => {
  const timer = setInterval(check, CHECK_EVERY_MS);
  const unsubscribe = onForeground(check);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
};

/** The device's date, which moves on when midnight passes with the app open. */
export const useToday = () => useSyncExternalStore(subscribe, today);
