import {emptyLists, LISTS} from './records.js';

export const PAGE_SIZE = 2500;

// Between pulls a cursor is a revision. Within one it is `from-to-list-after`.
export const CURSOR_PATTERN = /^\d{1,15}(-\d{1,15}-[0-3]-\d{1,15})?$/;

/** Whether `cursor` is inside a pull that has already delivered every card. */
export const isCursorPastCards = cursor => {
  const listIndex = Number(cursor.split('-')[2]);
  return listIndex > LISTS.indexOf('cards');
};

/**
 * The page after a cursor. A pull covers the revisions up to the one at which it
 * began, list by list, so that stars and cards come before any log. A record that
 * changes meanwhile moves past that revision, and comes after the last list.
 *
 * `read(list, {after, to, limit})` gives `{revision, record}` in revision order.
 */
export const readPage = async ({since, revision, read, size = PAGE_SIZE}) => {
  const [from, to = revision, firstList = 0, resumeAfter = from] = String(since)
    .split('-')
    .map(Number);
  const lists = emptyLists();
  if (Math.max(from, to) > revision) {
    return {...lists, cursor: 0, hasMore: revision > 0, rewound: true};
  }
  let room = size;
  for (let index = firstList; index < LISTS.length && from < to; index++) {
    const after = index === firstList ? resumeAfter : from;
    const rows = await read(LISTS[index], {after, to, limit: room});
    lists[LISTS[index]] = rows.map(row => row.record);
    room -= rows.length;
    if (room === 0) {
      const cursor = [from, to, index, rows.at(-1).revision].join('-');
      return {...lists, cursor, hasMore: true};
    }
  }
  return {...lists, cursor: to, hasMore: to < revision};
};
