import {EntitySchema} from 'typeorm';

export const Entitlement = new EntitySchema({
  name: 'Entitlement',
  tableName: 'entitlements',
  columns: {
    userId: {name: 'user_id', type: 'uuid', primary: true},
    trialEndsAt: {name: 'trial_ends_at', type: 'timestamptz'},
    openEntries: {name: 'open_entries', type: 'jsonb', default: []},
    entriesFixedFor: {
      name: 'entries_fixed_for',
      type: 'timestamptz',
      nullable: true,
    },
  },
});

/** A store's subscription, under the id that it keeps through renewals. */
export const Subscription = new EntitySchema({
  name: 'Subscription',
  tableName: 'subscriptions',
  columns: {
    id: {type: 'text', primary: true},
    userId: {name: 'user_id', type: 'uuid'},
    receipt: {type: 'text'},
    plan: {type: 'text'},
    paidUntil: {name: 'paid_until', type: 'timestamptz'},
    willRenew: {name: 'will_renew', type: 'boolean'},
    refunded: {type: 'boolean'},
    trialCreditMs: {name: 'trial_credit_ms', type: 'integer'},
    checkedAt: {name: 'checked_at', type: 'timestamptz'},
  },
});
