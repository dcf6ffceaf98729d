export * from './calendar.js';
export * from './dates.js';
export * from './growth.js';
export * from './level.js';
export * from './streak.js';
export * from './studyDays.js';
