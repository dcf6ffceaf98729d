import {EntitySchema} from 'typeorm';

/** `userA` is the lower id, so a unique index allows one row per pair. */
export const Partnership = new EntitySchema({
  name: 'Partnership',
  tableName: 'partnerships',
  columns: {
    id: {type: 'uuid', primary: true, generated: 'uuid'},
    userA: {name: 'user_a', type: 'uuid'},
    userB: {name: 'user_b', type: 'uuid'},
    createdAt: {name: 'created_at', type: 'timestamptz'},
  },
});
