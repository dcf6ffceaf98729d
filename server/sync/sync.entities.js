import {EntitySchema} from 'typeorm';

const ownedEntity = (name, tableName, columns) =>
  new EntitySchema({
    name,
    tableName,
    columns: {
      userId: {name: 'user_id', type: 'uuid', primary: true},
      revision: {type: 'bigint'},
      ...columns,
    },
  });

const VERSION_COLUMNS = {
  entryId: {name: 'entry_id', type: 'bigint', primary: true},
  updatedAt: {name: 'updated_at', type: 'timestamptz'},
  deleted: {type: 'boolean'},
  word: {type: 'json', nullable: true},
};

/** Its `revision` is the last one given to any of the user's records. */
export const SyncAccount = ownedEntity('SyncAccount', 'sync_accounts', {
  utcOffsetMinutes: {name: 'utc_offset_minutes', type: 'integer'},
});

/** The entity of each synced list. */
export const LIST_ENTITIES = {
  stars: ownedEntity('Star', 'stars', {
    ...VERSION_COLUMNS,
    createdAt: {name: 'created_at', type: 'timestamptz'},
  }),

  cards: ownedEntity('Card', 'cards', {
    ...VERSION_COLUMNS,
    state: {type: 'text'},
    ease: {type: 'double precision'},
    intervalDays: {name: 'interval_days', type: 'double precision'},
    due: {type: 'timestamptz'},
    reps: {type: 'integer'},
    lapses: {type: 'integer'},
    suspended: {type: 'boolean'},
  }),

  studyDays: ownedEntity('StudyDay', 'study_days', {
    date: {type: 'date', primary: true},
    newCount: {name: 'new_count', type: 'integer'},
    reviewCount: {name: 'review_count', type: 'integer'},
    correctRate: {name: 'correct_rate', type: 'double precision'},
  }),

  reviewLogs: ownedEntity('ReviewLog', 'review_logs', {
    id: {type: 'text', primary: true},
    entryId: {name: 'entry_id', type: 'bigint'},
    grade: {type: 'text'},
    at: {type: 'timestamptz'},
    elapsedMs: {name: 'elapsed_ms', type: 'bigint'},
    localDate: {name: 'local_date', type: 'date'},
    kind: {type: 'text'},
    voids: {type: 'text', nullable: true},
    sessionId: {name: 'session_id', type: 'text', nullable: true},
    mode: {type: 'text'},
    wasNew: {name: 'was_new', type: 'boolean'},
    intervalBefore: {
      name: 'interval_before',
      type: 'double precision',
      nullable: true,
    },
    intervalAfter: {
      name: 'interval_after',
      type: 'double precision',
      nullable: true,
    },
  }),
};
