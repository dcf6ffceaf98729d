const UNITS = [
  {short: 'min', long: 'minute', days: 1 / 1440, limit: 60, decimals: 0},
  {short: 'h', long: 'hour', days: 1 / 24, limit: 24, decimals: 0},
  {short: 'd', long: 'day', days: 1, limit: 100, decimals: 1},
  {short: 'mo', long: 'month', days: 365 / 12, limit: 12, decimals: 1},
  {short: 'y', long: 'year', days: 365, limit: Infinity, decimals: 1},
];

const amountIn = (unit, days) => {
  const amount = days / unit.days;
  const scale = amount < 10 ? 10 ** unit.decimals : 1;
  return Math.max(1, Math.round(amount * scale) / scale);
};

/** "10 min" or "2.5 d"; with `spoken`, "10 minutes" or "2.5 days". */
export const formatInterval = (days, {spoken = false} = {}) => {
  const unit = UNITS.find(each => amountIn(each, days) < each.limit);
  const amount = amountIn(unit, days);
  return spoken
    ? `${amount} ${unit.long}${amount === 1 ? '' : 's'}`
    : `${amount} ${unit.short}`;
};
