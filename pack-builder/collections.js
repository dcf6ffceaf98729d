export const groupBy = (items, keyOf) => {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (groups.has(key)) {
      groups.get(key).push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
};

export const bySimplified = entries =>
  groupBy(entries, entry => entry.simplified);

export const unique = items => [...new Set(items)];

export const addTo = (counts, key, amount = 1) =>
  counts.set(key, (counts.get(key) ?? 0) + amount);

/** The first of the items with the highest score. */
export const bestOf = (items, scoreOf) => {
  let best;
  let bestScore = -Infinity;
  for (const item of items) {
    const score = scoreOf(item);
    if (score > bestScore) {
      best = item;
      bestScore = score;
    }
  }
  return best;
};
