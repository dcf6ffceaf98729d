import {onForeground} from '../../../services/foreground.js';
import {onPaymentRequired} from '../../../services/http/index.js';
import {onReconnect, useNetwork} from '../../../services/network.js';
import {checkSubscription, sendOpenedEntries} from './checkSubscription.js';
import {accessOf, advanceTime, useRequests, useSubscription} from './store.js';

const TICK_MS = 10_000;

const checkIfOnline = () =>
  useNetwork.getState().online ? checkSubscription() : advanceTime();

/** Lets time pass, and asks the server only when there is something to settle. */
export const tick = () => {
  const before = accessOf(useSubscription.getState()).phase;
  advanceTime();
  if (!useNetwork.getState().online) return;
  const state = useSubscription.getState();
  const isUnsettled =
    accessOf(state).phase !== before ||
    state.purchase ||
    state.receipts.length > 0 ||
    useRequests.getState().checkError;
  if (isUnsettled) checkSubscription();
  // They are sent again at the next tick.
  else sendOpenedEntries().catch(() => {});
};

export const watchSubscription = () => {
  checkIfOnline();
  const timer = setInterval(tick, TICK_MS);
  const stops = [onForeground, onReconnect, onPaymentRequired].map(listen =>
    listen(checkIfOnline),
  );
  return () => {
    clearInterval(timer);
    stops.forEach(stop => stop());
  };
};
