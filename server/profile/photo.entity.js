import {EntitySchema} from 'typeorm';

/** One row per user. `id` changes with each upload, so the old URL stops working. */
export const Photo = new EntitySchema({
  name: 'Photo',
  tableName: 'photos',
  columns: {
    userId: {name: 'user_id', type: 'uuid', primary: true},
    id: {type: 'uuid', unique: true},
    jpeg: {type: 'bytea'},
  },
});
