import {FREE_ENTRIES, GRACE_DAYS} from '../../../core/access/index.js';
import {describeDaysLeft, formatDate, PLAN_WORDS} from './wording.js';

const trial = ({daysLeft, expiresAt}) => ({
  title: 'Free trial',
  icon: 'hourglass-outline',
  fill: 'cyan',
  facts: {Status: describeDaysLeft(daysLeft), Ends: formatDate(expiresAt)},
  note: 'Nothing is charged when it ends. Subscribe sooner, and the days left are added on.',
});

const renewing = ({plan, expiresAt, renewsAt}) => ({
  title: 'Subscribed',
  icon: 'ribbon-outline',
  fill: 'mint',
  facts: {
    Plan: PLAN_WORDS[plan].title,
    Renews: formatDate(renewsAt),
    ...(formatDate(expiresAt) !== formatDate(renewsAt) && {
      'With trial days, runs to': formatDate(expiresAt),
    }),
  },
  note: 'To cancel, open Subscriptions in your store account. You keep access for the time you have paid for.',
});

const cancelled = ({plan, expiresAt}) => ({
  title: 'Not renewing',
  icon: 'calendar-outline',
  fill: 'sun',
  facts: {Plan: PLAN_WORDS[plan].title, Ends: formatDate(expiresAt)},
  note: "You keep everything until then, and won't be charged again.",
});

const grace = ({plan, renewsAt}) => ({
  title: 'Renewal not confirmed',
  icon: 'cloud-offline-outline',
  fill: 'sun',
  facts: {Plan: PLAN_WORDS[plan].title, 'Was due': formatDate(renewsAt)},
  note: `Everything stays open for ${GRACE_DAYS} days past the end of your plan. Go online before then to confirm the renewal.`,
});

const expired = ({plan, expiresAt, hadTrialBefore}) => ({
  title: plan ? 'Subscription ended' : 'Trial ended',
  icon: 'lock-closed-outline',
  fill: 'coral',
  facts: {
    ...(plan && {Plan: PLAN_WORDS[plan].title}),
    ...(expiresAt &&
      (plan || !hadTrialBefore) && {Ended: formatDate(expiresAt)}),
  },
  note: `Search, your phrasebook, your progress and your last ${FREE_ENTRIES} entries stay open.`,
});

/** The status card's `{title, icon, fill, facts, note}`. */
export const describeStatus = access => {
  const active = access.renewsAt ? renewing : cancelled;
  return {trial, active, grace, expired}[access.phase](access);
};
