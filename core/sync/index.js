export * from './accept.js';
export * from './cursor.js';
export * from './exchange.js';
export * from './merge.js';
export * from './records.js';
export * from './snapshot.js';
export * from './syncLoop.js';
