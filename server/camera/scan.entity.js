import {EntitySchema} from 'typeorm';

export const CameraScan = new EntitySchema({
  name: 'CameraScan',
  tableName: 'camera_scans',
  columns: {
    id: {type: 'uuid', primary: true},
    userId: {name: 'user_id', type: 'uuid', select: false},
    createdAt: {name: 'created_at', type: 'timestamptz'},
    lines: {type: 'json'},
  },
});
