import dayjs from 'dayjs';
import {now} from '../config/outside.js';

/** Formats a daily limit's `resetsAt` as "at 9:30 am" or "tomorrow at 9:30 am". */
export const formatResetTime = resetsAt => {
  const roundedUp = dayjs(resetsAt).add(59, 'second');
  const time = roundedUp.format('h:mm a');
  return roundedUp.isSame(now(), 'day') ? `at ${time}` : `tomorrow at ${time}`;
};
