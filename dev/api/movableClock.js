import {DAY_MS} from '../../core/access/index.js';

/** Runs with real time, `state.offsetMs` ahead of it. */
export const createMovableClock = (state = {offsetMs: 0}) => ({
  now: () => new Date(Date.now() + state.offsetMs),
  advance: ms => (state.offsetMs += ms),
  advanceDays: days => (state.offsetMs += Math.round(days * DAY_MS)),
  set: time => (state.offsetMs = new Date(time) - Date.now()),
});
