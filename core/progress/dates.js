import dayjs from 'dayjs';
import {DAY_MS} from '../access/durations.js';

/** The device's calendar date at a time, as YYYY-MM-DD. */
export const localDateOf = time => dayjs(time).format('YYYY-MM-DD');

export const endOfLocalDay = time => dayjs(time).endOf('day').valueOf();

// Calendar dates are counted in UTC, where every day has 24 hours.

export const addDays = (date, days) =>
  new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);

export const daysBetween = (from, to) =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;
