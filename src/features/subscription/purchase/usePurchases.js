import {useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {getBilling} from '../../../services/billing.js';
import {lightTap} from '../../../services/haptics.js';
import {useOnline} from '../../../services/network.js';
import {showToast} from '../../../store/toast.js';
import {purchasePlan, restorePurchases} from '../state/purchases.js';
import {useRequests, useSubscription} from '../state/store.js';
import {NOTICES, SUCCESSES} from './outcomes.js';

// These show for as long as they hold, and not as the result of a tap.
const STANDING = ['pending', 'unconfirmed', 'offline'];

const waitOf = ({purchase, receipts}) => {
  if (receipts.length > 0) return 'unconfirmed';
  return purchase === 'pending' ? purchase : null;
};

/** The store's plans and actions, and the one `notice` to show about them. */
export const usePurchases = () => {
  const hasStore = Boolean(getBilling());
  const online = useOnline();
  const busy = useRequests(state => state.busy);
  const wait = useSubscription(waitOf);
  const [outcome, setOutcome] = useState(null);
  const plans = useQuery({
    queryKey: ['plans'],
    queryFn: () => getBilling().getPlans(),
    enabled: hasStore && online,
  });

  const follow = async request => {
    setOutcome(null);
    const result = await request;
    if (result in SUCCESSES) {
      lightTap();
      showToast(SUCCESSES[result]);
    } else if (!STANDING.includes(result)) {
      setOutcome(result);
    }
  };

  const state = [
    !hasStore && 'unavailable',
    wait,
    !online && 'offline',
    outcome,
    plans.isLoadingError && 'store_failed',
  ].find(Boolean);

  return {
    hasStore,
    plans,
    busy,
    notice: busy ? undefined : NOTICES[state],
    canAct: online && !busy && !wait,
    purchase: plan => follow(purchasePlan(plan)),
    restore: () => follow(restorePurchases()),
  };
};
