import dayjs from 'dayjs';
import {now} from '../config/outside.js';
import {formatTime} from './formatTime.js';

/** Formats a daily limit's `resetsAt` as "at 9:30 am" or "tomorrow at 9:30 am". */
export const formatResetTime = resetsAt => {
  const roundedUp = dayjs(resetsAt).add(59, 'second');
  const time = formatTime(roundedUp);
  return roundedUp.isSame(now(), 'day') ? `at ${time}` : `tomorrow at ${time}`;
};
