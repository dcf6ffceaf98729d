import {useNetwork} from '../../../services/network.js';
import {askStore} from './askStore.js';
import {sendReceipts} from './checkSubscription.js';
import {accessOf, keepReceipts, useRequests, useSubscription} from './store.js';

/** Runs one store request at a time, so a double tap gives null and no second charge. */
const exclusively = async (busy, request) => {
  if (useRequests.getState().busy) return null;
  if (!useNetwork.getState().online) return 'offline';
  useRequests.setState({busy});
  try {
    return await request();
  } catch {
    return 'store_failed';
  } finally {
    useRequests.setState({busy: null});
  }
};

const confirmWithServer = async (receipts, success) => {
  keepReceipts(receipts);
  const refusal = await sendReceipts().catch(() => 'unconfirmed');
  const {status} = accessOf(useSubscription.getState());
  return refusal ?? (status === 'active' ? success : 'nothing_to_restore');
};

/** Like `restorePurchases`, it gives an outcome that `outcomes.js` puts into words. */
export const purchasePlan = plan =>
  exclusively('purchase', async () => {
    useSubscription.setState({purchase: 'started'});
    const {outcome, receipt} = await askStore('purchase', plan);
    if (outcome === 'purchased') return confirmWithServer([receipt], outcome);
    useSubscription.setState({
      purchase: outcome === 'pending' ? outcome : null,
    });
    return outcome;
  });

export const restorePurchases = () =>
  exclusively('restore', async () => {
    const receipts = await askStore('restore');
    if (receipts.length === 0) return 'nothing_to_restore';
    return confirmWithServer(receipts, 'restored');
  });
