import {PrivacyScreen, TermsScreen} from './legal/LegalScreens.js';
import {PaywallScreen} from './paywall/PaywallScreen.js';
import {watchSubscription} from './state/watchSubscription.js';
import {SubscriptionScreen} from './SubscriptionScreen.js';

export const subscriptionFeature = {
  screens: {
    Paywall: PaywallScreen,
    Subscription: SubscriptionScreen,
    Terms: TermsScreen,
    Privacy: PrivacyScreen,
  },
  onAccountOpen: watchSubscription,
};

export {EntryGate, Gate} from './Gate.js';
export {checkSubscription} from './state/checkSubscription.js';
export {useAccess} from './state/store.js';
export {TrialChip, TrialNotice} from './Trial.js';
