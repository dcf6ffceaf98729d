import pLimit from 'p-limit';
import {
  getEntitlement,
  postOpenedEntries,
  postReceipt,
} from '../../../services/api/entitlement.js';
import {askStore} from './askStore.js';
import {
  acceptEntitlement,
  advanceTime,
  keepReceipts,
  useRequests,
  useSubscription,
} from './store.js';

const FINAL_REFUSALS = ['invalid_receipt', 'other_account'];

// Every reply is a whole entitlement, so an older one must not arrive last.
const inTurn = pLimit(1);

/** Gives the code of a refusal, if it was final. Any other failure keeps the receipt. */
const redeem = async receipt => {
  const refusal = await postReceipt(receipt).then(acceptEntitlement, error => {
    if (!FINAL_REFUSALS.includes(error.code)) throw error;
    return error.code;
  });
  useSubscription.setState(({receipts}) => ({
    receipts: receipts.filter(kept => kept !== receipt),
  }));
  return refusal;
};

export const sendReceipts = () =>
  inTurn(async () => {
    const refusals = [];
    for (const receipt of useSubscription.getState().receipts) {
      refusals.push(await redeem(receipt));
    }
    return refusals.find(Boolean);
  });

export const sendOpenedEntries = () =>
  inTurn(async () => {
    const {openedEntries} = useSubscription.getState();
    if (openedEntries.length === 0) return;
    acceptEntitlement(await postOpenedEntries(openedEntries));
    if (useSubscription.getState().openedEntries === openedEntries) {
      useSubscription.setState({openedEntries: []});
    }
  });

/** Picks up a purchase that was pending, or whose result a killed app never heard. */
const resumePurchase = async () => {
  const isWaiting = () =>
    useSubscription.getState().purchase && !useRequests.getState().busy;
  if (!isWaiting()) return;
  const {receipt, isPending} = await askStore('getEntitlement');
  if (!isWaiting()) return;
  if (isPending) useSubscription.setState({purchase: 'pending'});
  else keepReceipts(receipt ? [receipt] : []);
};

const fetchEntitlement = () =>
  inTurn(async () => {
    useRequests.setState({checkError: null});
    await getEntitlement().then(acceptEntitlement, checkError =>
      useRequests.setState({checkError}),
    );
  });

/** Brings device, store and server into step. It never rejects: what fails waits for the next check. */
export const checkSubscription = async () => {
  advanceTime();
  await Promise.allSettled([
    fetchEntitlement(),
    sendOpenedEntries(),
    resumePurchase().finally(sendReceipts),
  ]);
};
