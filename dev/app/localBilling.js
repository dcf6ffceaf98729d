import {create} from 'zustand';
import {storageOf} from '../../src/services/database/storage.js';
import {publicHttp} from '../../src/services/http/index.js';
import {currentTokens} from '../../src/services/http/tokens.js';

const PLANS = [
  {id: 'monthly', price: 7.99, currency: 'USD'},
  {id: 'annual', price: 47.88, currency: 'USD'},
];

/** With no `account`, each learner has the store account named by their number or address. */
export const useStoreSwitches = create(() => ({
  nextOutcome: 'purchased',
  account: null,
}));

const storeAccount = async () => {
  const {phone, email} = await storageOf(currentTokens().userId).get('user');
  return useStoreSwitches.getState().account ?? phone ?? email;
};

// The ledger is on the dev API, as a real store's is not on the device.
export const readSubscription = async () => {
  const params = {account: await storeAccount()};
  return (await publicHttp.get('/dev/store', {params})).data.subscription;
};

export const changeSubscription = async change => {
  const body = {...change, account: await storeAccount()};
  return (await publicHttp.post('/dev/store', body)).data.subscription;
};

/** @type {import('../../src/services/billing.js').Billing} */
export const localBilling = {
  getPlans: async () => PLANS,

  purchase: async plan => {
    const outcome = useStoreSwitches.getState().nextOutcome;
    useStoreSwitches.setState({nextOutcome: 'purchased'});
    if (outcome === 'unreachable') throw new Error('The store did not answer.');
    if (outcome === 'cancelled' || outcome === 'declined') return {outcome};

    const isPending = outcome === 'pending';
    const {receipt} = await changeSubscription({
      action: 'purchase',
      plan,
      isPending,
    });
    return isPending ? {outcome} : {outcome, receipt};
  },

  restore: async () => {
    const subscription = await readSubscription();
    return subscription?.state === 'paid' ? [subscription.receipt] : [];
  },

  getEntitlement: async () => {
    const {state, plan, paidUntil, receipt} = (await readSubscription()) ?? {};
    return state === 'paid'
      ? {status: 'active', plan, expiresAt: paidUntil, receipt}
      : {
          status: 'expired',
          plan: null,
          expiresAt: null,
          isPending: state === 'pending',
        };
  },
};
