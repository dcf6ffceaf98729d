import {EntitySchema} from 'typeorm';

/** One row per changed setting, so that each has its own `updatedAt`. */
export const Setting = new EntitySchema({
  name: 'Setting',
  tableName: 'settings',
  columns: {
    userId: {name: 'user_id', type: 'uuid', primary: true},
    name: {type: 'text', primary: true},
    value: {type: 'jsonb'},
    updatedAt: {name: 'updated_at', type: 'timestamptz'},
  },
});
