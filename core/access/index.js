export * from './durations.js';
export * from './entitlement.js';
export * from './openEntries.js';
export * from './trustedTime.js';
export * from './prices.js';
