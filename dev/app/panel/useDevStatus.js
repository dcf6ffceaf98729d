import {useCallback, useEffect, useState} from 'react';
import {codeIn} from '../../../core/validation/signIn.js';
import {publicHttp} from '../../../src/services/http/index.js';
import {useNetwork} from '../../../src/services/network.js';
import {useSession} from '../../../src/store/session.js';
import {showToast} from '../../../src/store/toast.js';
import {followServerClock} from '../devClock.js';
import {readSubscription} from '../localBilling.js';

const POLL_MS = 1500;
const CODES_SHOWN = 3;

const readStatus = async () => {
  const [outbox, subscription] = await Promise.all([
    publicHttp.get('/dev/outbox'),
    useSession.getState().user && readSubscription(),
    followServerClock(),
  ]);
  const codes = outbox.data
    .slice(0, CODES_SHOWN)
    .map(({to, text}) => ({to, code: codeIn(text)}));
  return {codes, subscription};
};

/** What the dev API holds, and `run(action)`, which reads it again afterwards. */
export const useDevStatus = () => {
  const [status, setStatus] = useState({codes: [], subscription: null});

  const refresh = useCallback(() => {
    // The app itself says when the API is out of reach.
    if (useNetwork.getState().online) readStatus().then(setStatus, () => {});
  }, []);

  useEffect(() => {
    refresh();
    const timer = setInterval(refresh, POLL_MS);
    return () => clearInterval(timer);
  }, [refresh]);

  const run = action =>
    action().then(refresh, error => showToast(error.message));
  return {...status, run};
};
