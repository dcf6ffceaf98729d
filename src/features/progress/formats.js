import dayjs from 'dayjs';
import {daysBetween} from '../../../core/progress/index.js';

export const formatPercent = share =>
  share === null ? '–' : `${Math.round(share * 100)}%`;

export const formatDuration = milliseconds => {
  const seconds = Math.round(milliseconds / 1000);
  return seconds < 60 ? `${seconds} s` : `${Math.round(seconds / 60)} min`;
};

export const formatDay = (date, today) => {
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  return (
    ['Today', 'Yesterday'][daysBetween(date, today)] ??
    dayjs(date).format(isThisYear ? 'ddd D MMM' : 'D MMM YYYY')
  );
};
