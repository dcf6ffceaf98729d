import {toIsoString} from '../toIsoString.js';
import {DAY_MS} from './durations.js';

export const PLANS = ['monthly', 'annual'];
export const TRIAL_DAYS = 7;
export const GRACE_DAYS = 7;
const NOTICE_DAYS = 2;

/** When access stops, unless the store is heard from first. */
export const accessEndOf = ({expiresAt, willRenew}) =>
  (Date.parse(expiresAt) || 0) + (willRenew ? GRACE_DAYS * DAY_MS : 0);

/**
 * The rule that gates, in the app and on the server. `phase` is the status,
 * or 'grace' while a renewal is due but could not be confirmed.
 */
export const accessAt = (entitlement, now) => {
  if (entitlement.status === 'expired' || now >= accessEndOf(entitlement)) {
    return {hasAccess: false, phase: 'expired', daysLeft: 0, isEnding: false};
  }
  const msLeft = Date.parse(entitlement.expiresAt) - now;
  const phase = msLeft > 0 ? entitlement.status : 'grace';
  const daysLeft = Math.max(0, Math.ceil(msLeft / DAY_MS));
  const isEnding = phase === 'trial' && daysLeft <= NOTICE_DAYS;
  return {hasAccess: true, phase, daysLeft, isEnding};
};

/** The unused part of a trial, which is added to the end of a subscription. */
export const trialCreditMs = (trialEndsAt, purchasedAt) =>
  Math.min(TRIAL_DAYS * DAY_MS, Math.max(0, trialEndsAt - purchasedAt));

const fromTrial = trialEndsAt => ({
  status: 'trial',
  plan: null,
  expiresAt: trialEndsAt ? toIsoString(trialEndsAt) : null,
  willRenew: false,
  renewsAt: null,
});

const fromSubscription = subscription => {
  const {plan, paidUntil, refunded} = subscription;
  const willRenew = subscription.willRenew && !refunded;
  return {
    status: refunded ? 'expired' : 'active',
    plan,
    expiresAt: toIsoString(
      +paidUntil + (refunded ? 0 : subscription.trialCreditMs),
    ),
    willRenew,
    renewsAt: willRenew ? toIsoString(paidUntil) : null,
  };
};

const latestFirst = (a, b) => accessEndOf(b) - accessEndOf(a);

/** An account's entitlement: a running subscription, else the trial, else whichever ended last. */
export const entitlementOf = ({trialEndsAt, subscriptions}, now) => {
  const grants = [
    ...subscriptions.map(fromSubscription).sort(latestFirst),
    fromTrial(trialEndsAt),
  ];
  const running = grants.find(grant => accessAt(grant, now).hasAccess);
  return running ?? {...grants.sort(latestFirst)[0], status: 'expired'};
};
