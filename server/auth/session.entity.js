import {EntitySchema} from 'typeorm';

export const Session = new EntitySchema({
  name: 'Session',
  tableName: 'sessions',
  columns: {
    id: {type: 'uuid', primary: true},
    userId: {name: 'user_id', type: 'uuid'},
    // Goes up by one at each refresh.
    generation: {type: 'integer'},
    // When this generation was first used, which shows that the device has it.
    receivedAt: {name: 'received_at', type: 'timestamptz', nullable: true},
    expiresAt: {name: 'expires_at', type: 'timestamptz'},
  },
  relations: {
    user: {
      type: 'many-to-one',
      target: 'User',
      joinColumn: {name: 'user_id'},
      onDelete: 'CASCADE',
    },
  },
});
