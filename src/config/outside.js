/**
 * What the entry point handed in: `platform`, `apiUrl`, `billing` (null until a
 * store build supplies one) and `clock`.
 */
export const outside = {billing: null, clock: {now: () => Date.now()}};

export const handIn = parts => Object.assign(outside, parts);

/** The device's time in milliseconds. Use it instead of Date.now(). */
export const now = () => outside.clock.now();
