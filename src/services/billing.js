import {outside} from '../config/outside.js';

/**
 * The store's side of a subscription, which an entry point hands in. Nothing
 * that it says unlocks the app: its receipts go to the server, which checks them.
 * A method rejects when the store can't be reached.
 *
 * @typedef {object} Billing
 * @property {() => Promise<{id: 'monthly'|'annual', price: number, currency: string}[]>} getPlans
 * @property {(plan: string) => Promise<{outcome: 'purchased'|'pending'|'cancelled'|'declined', receipt?: string}>} purchase
 *   Also changes the plan of a running subscription, or renews a cancelled one.
 * @property {() => Promise<string[]>} restore
 *   The receipts of the store account's running subscriptions.
 * @property {() => Promise<{status: string, plan: ?string, expiresAt: ?string, receipt?: string, isPending?: boolean}>} getEntitlement
 *   What the store account holds now. It must not prompt the learner.
 */

/** @returns {?Billing} Null in a build that has no store. */
export const getBilling = () => outside.billing;
