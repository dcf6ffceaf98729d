export * from './tokens.js';
export * from './useTheme.js';
