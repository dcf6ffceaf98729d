export * from './formatInterval.js';
export * from './records.js';
export * from './schedule.js';
export * from './session.js';
