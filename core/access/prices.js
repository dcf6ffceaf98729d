const MONTHS = {monthly: 1, annual: 12};

export const monthlyPriceOf = ({id, price}) => price / MONTHS[id];

/** How much less a year costs on the annual plan, in percent. It is never rounded up. */
export const annualSavingOf = plans => {
  const [monthly, annual] = ['monthly', 'annual'].map(id =>
    plans.find(plan => plan.id === id),
  );
  if (!monthly?.price || !annual) return 0;
  const percent = 100 * (1 - monthlyPriceOf(annual) / monthly.price);
  // Without the rounding, floating point would turn an exact 20 into 19.
  return Math.max(0, Math.floor(Number(percent.toFixed(6))));
};
