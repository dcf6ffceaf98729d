export * from './modes.js';
export * from './newWords.js';
export * from './pace.js';
