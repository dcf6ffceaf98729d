import dayjs from 'dayjs';

export const PLAN_WORDS = {
  annual: {title: 'Annual', period: 'year'},
  monthly: {title: 'Monthly', period: 'month'},
};

export const formatPrice = (price, currency) =>
  new Intl.NumberFormat(undefined, {style: 'currency', currency}).format(price);

export const describePrice = ({id, price, currency}) =>
  `${formatPrice(price, currency)} a ${PLAN_WORDS[id].period}`;

export const formatDate = time => dayjs(time).format('D MMM YYYY');

export const describeDaysLeft = days =>
  days === 1 ? '1 day left' : `${days} days left`;
