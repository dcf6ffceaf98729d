import dayjs from 'dayjs';
import {countOf} from '../../../core/countOf.js';

export const PLAN_WORDS = {
  annual: {title: 'Annual', period: 'year'},
  monthly: {title: 'Monthly', period: 'month'},
};

export const formatPrice = (price, currency) =>
  new Intl.NumberFormat(undefined, {style: 'currency', currency}).format(price);

export const describePrice = ({id, price, currency}) =>
  `${formatPrice(price, currency)} a ${PLAN_WORDS[id].period}`;

export const formatDate = time => dayjs(time).format('D MMM YYYY');

export const describeDaysLeft = days => `${countOf(days, 'day')} left`;

export const describeAchievements = ({starCount, knownCount, streak}) => {
  const parts = [
    starCount > 0 && countOf(starCount, 'starred word'),
    knownCount > 0 && countOf(knownCount, 'known word'),
    streak > 1 && `${streak} days in a row`,
  ].filter(Boolean);
  return parts.length > 0 && `Your progress is safe: ${parts.join(', ')}.`;
};
