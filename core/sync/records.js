/** The synced lists, in the order in which a pull delivers them. */
export const LISTS = ['stars', 'cards', 'studyDays', 'reviewLogs'];

/** The lists whose records change, and where the later `updatedAt` wins. */
export const STAMPED_LISTS = ['stars', 'cards'];

export const KEY_FIELDS = {
  stars: 'entryId',
  cards: 'entryId',
  studyDays: 'date',
  reviewLogs: 'id',
};

/** What a record means when it leaves a field out. */
export const DEFAULTS = {
  stars: {deleted: false},
  cards: {suspended: false, deleted: false},
  studyDays: {},
  reviewLogs: {kind: 'grade', mode: 'reading', wasNew: false},
};

export const emptyLists = () =>
  Object.fromEntries(LISTS.map(list => [list, []]));
