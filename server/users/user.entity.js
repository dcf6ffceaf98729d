import {EntitySchema} from 'typeorm';

/** Every column is shown to its owner at `GET /me`. */
export const User = new EntitySchema({
  name: 'User',
  tableName: 'users',
  columns: {
    id: {type: 'uuid', primary: true, generated: 'uuid'},
    phone: {type: 'text', nullable: true, unique: true},
    email: {type: 'text', nullable: true, unique: true},
    displayName: {name: 'display_name', type: 'text', default: 'Learner'},
    photoUrl: {name: 'photo_url', type: 'text', nullable: true},
    level: {type: 'text', default: 'beginner'},
    dailyNewGoal: {name: 'daily_new_goal', type: 'integer', default: 10},
    inviteCode: {name: 'invite_code', type: 'text', unique: true},
    onboarded: {type: 'boolean', default: false},
    createdAt: {name: 'created_at', type: 'timestamptz'},
  },
});
