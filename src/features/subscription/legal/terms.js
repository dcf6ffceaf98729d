import {
  FREE_ENTRIES,
  GRACE_DAYS,
  TRIAL_DAYS,
} from '../../../../core/access/index.js';

export const TERMS = [
  {
    title: 'The free trial',
    twin: '试用',
    text: `You get ${TRIAL_DAYS} days of full access, once for each phone number or e-mail address. It needs no card and never turns into a subscription by itself.`,
  },
  {
    title: 'Paying',
    twin: '付费',
    text: 'Your store account is charged when you subscribe, and again each month or year until you cancel. If you subscribe during the trial, its remaining days are added to the end of your subscription.',
  },
  {
    title: 'Cancelling and refunds',
    twin: '取消',
    text: 'Cancel in your store account at least a day before the renewal. You keep access for the time you have paid for. The store handles refunds, and a refund ends the subscription. Deleting the app or your Cidou account does not cancel it.',
  },
  {
    title: 'Offline',
    twin: '离线',
    text: `If a renewal falls due while you are offline, everything stays open for ${GRACE_DAYS} more days.`,
  },
  {
    title: 'Without a subscription',
    twin: '免费功能',
    text: `You keep search, your phrasebook, your progress, your partners and the last ${FREE_ENTRIES} entries that you opened. Other entries, Review, Tutor and Camera need a subscription.`,
  },
  {
    title: 'Fair use',
    twin: '使用',
    text: 'An account is for one learner. Tutor and Camera have daily limits. Use a name and photo that you have the right to show to your partners.',
  },
  {
    title: 'Mistakes',
    twin: '准确性',
    text: 'The tutor, camera translations and some examples come from language models and can be wrong. Do not rely on them alone for allergies, medicine, law or safety.',
  },
];
