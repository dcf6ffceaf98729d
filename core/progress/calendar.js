import {addDays} from './dates.js';

/** The seven dates of a date's week, from Monday. */
export const weekOf = date => {
  const sinceMonday = (new Date(date).getUTCDay() + 6) % 7;
  return Array.from({length: 7}, (_, day) => addDays(date, day - sinceMonday));
};

/** The weeks of a month given as YYYY-MM, with null for dates outside it. */
export const weeksOfMonth = month => {
  const weeks = [];
  let week = weekOf(`${month}-01`);
  while (week.some(date => date.startsWith(month))) {
    weeks.push(week.map(date => (date.startsWith(month) ? date : null)));
    week = weekOf(addDays(week[0], 7));
  }
  return weeks;
};
