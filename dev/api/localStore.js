import {randomUUID} from 'node:crypto';
import dayjs from 'dayjs';

const PERIODS = {monthly: 'month', annual: 'year'};

/**
 * Stands in for an app store, and for the receipt module that asks it.
 * `ledger` holds a subscription for each store account, which is the buyer's
 * identity at the store and not a Cidou account.
 */
export const createLocalStore = (clock, ledger = []) => {
  const isDue = ({paidUntil}) => new Date(paidUntil) <= clock.now();

  const charge = (subscription, from) =>
    Object.assign(subscription, {
      state: 'paid',
      paidUntil: dayjs(from).add(1, PERIODS[subscription.plan]).toISOString(),
      charges: subscription.charges + 1,
    });

  const find = (field, value) => {
    const found = ledger.findLast(item => item[field] === value) ?? null;
    while (found?.state === 'paid' && found.willRenew && isDue(found)) {
      charge(found, found.paidUntil);
    }
    return found;
  };

  /** The account's running or pending subscription. */
  const current = account => {
    const found = find('account', account);
    const isRunning = found?.state === 'paid' && !isDue(found);
    return isRunning || found?.state === 'pending' ? found : null;
  };

  const open = (account, plan) => {
    const now = clock.now().toISOString();
    ledger.push({
      id: randomUUID(),
      receipt: randomUUID(),
      account,
      plan,
      state: 'pending',
      purchasedAt: now,
      paidUntil: now,
      willRenew: true,
      charges: 0,
    });
    return ledger.at(-1);
  };

  const purchase = (account, plan, {isPending = false} = {}) => {
    const subscription = current(account) ?? open(account, plan);
    if (isPending) return subscription;
    const isPaid = subscription.state === 'paid';
    const isOwned = isPaid && subscription.plan === plan;
    Object.assign(subscription, {plan, willRenew: true});
    if (isOwned) return subscription;
    if (!isPaid) subscription.purchasedAt = clock.now().toISOString();
    return charge(
      subscription,
      isPaid ? subscription.paidUntil : subscription.purchasedAt,
    );
  };

  const ifSubscribed = change => account => {
    const subscription = current(account);
    return subscription && change(subscription);
  };

  return {
    verify: async receipt => structuredClone(find('receipt', receipt)),
    current,
    purchase,
    approve: ifSubscribed(({account, plan}) => purchase(account, plan)),
    cancel: ifSubscribed(found => Object.assign(found, {willRenew: false})),
    refund: ifSubscribed(found =>
      Object.assign(found, {state: 'refunded', willRenew: false}),
    ),
  };
};
