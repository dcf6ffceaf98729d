import {useShallow} from 'zustand/react/shallow';
import {accessAt, advanceTrustedTime} from '../../../../core/access/index.js';
import {now} from '../../../config/outside.js';
import {createAccountStore} from '../../../store/accountStore.js';

export const useSubscription = createAccountStore(
  {
    // The server's last word, and its time as carried forward since.
    entitlement: null,
    reading: null,
    // What the server has yet to confirm.
    openedEntries: [],
    receipts: [],
    // 'started' or 'pending' until the store has given a purchase's result.
    purchase: null,
    isNoticeDismissed: false,
  },
  {name: 'subscription'},
);

/** `busy` is 'purchase' or 'restore'; `checkError` is why the last check failed. */
export const useRequests = createAccountStore({busy: null, checkError: null});

const LABELS = {
  trial: 'Trial',
  active: 'Active',
  grace: 'Renewal due',
  expired: 'Expired',
};

const UNKNOWN = {hasAccess: false, phase: 'unknown', status: null, label: ''};

export const accessOf = ({entitlement, reading}) => {
  if (!entitlement) return UNKNOWN;
  const access = accessAt(entitlement, reading.time);
  const {plan, expiresAt, renewsAt, hadTrialBefore} = entitlement;
  return {
    ...access,
    status: access.hasAccess ? entitlement.status : 'expired',
    label: LABELS[access.phase],
    plan,
    expiresAt,
    renewsAt,
    hadTrialBefore,
  };
};

/** The entitlement as it stands now. `phase` is 'unknown' until the server has first answered. */
export const useAccess = () => useSubscription(useShallow(accessOf));

export const advanceTime = () =>
  useSubscription.setState(({reading}) => ({
    reading: reading && advanceTrustedTime(reading, now()),
  }));

export const acceptEntitlement = entitlement =>
  useSubscription.setState({
    entitlement,
    reading: {time: Date.parse(entitlement.serverTime), deviceTime: now()},
  });

export const keepReceipts = found =>
  useSubscription.setState(({receipts}) => ({
    receipts: [...new Set([...receipts, ...found])],
    purchase: null,
  }));
