import {emptyLists, LISTS} from '../../core/sync/index.js';

// Records with no more than the fields that the API requires.

export const at = minute =>
  new Date(Date.UTC(2025, 2, 10, 12, minute)).toISOString();

export const HOTPOT = {
  id: 2 ** 52,
  simplified: '火锅',
  traditional: '火鍋',
  pinyin: 'huǒguō',
  gloss: 'hotpot',
  audioKey: 'huo3guo1',
  sensitive: false,
};

export const star = (entryId, changes) => ({
  entryId,
  createdAt: at(0),
  updatedAt: at(0),
  deleted: false,
  ...changes,
});

export const card = (entryId, changes) => ({
  entryId,
  state: 'review',
  ease: 2.5,
  intervalDays: 10,
  due: at(0),
  reps: 3,
  lapses: 0,
  updatedAt: at(0),
  ...changes,
});

export const log = (id, changes) => ({
  id,
  entryId: 1,
  grade: 'good',
  at: at(0),
  elapsedMs: 1200,
  ...changes,
});

export const times = (count, make) =>
  Array.from({length: count}, (_, index) => make(index + 1));

/** Every page of `GET /sync` after a cursor, joined. */
export const pullAll = async (learner, since = 0) => {
  const all = {...emptyLists(), cursor: since};
  for (let hasMore = true; hasMore;) {
    const {body} = await learner.get(`/sync?since=${all.cursor}`);
    LISTS.forEach(list => all[list].push(...body[list]));
    all.cursor = body.cursor;
    hasMore = body.hasMore;
  }
  return all;
};
