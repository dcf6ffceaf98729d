import axios from 'axios';
import {create} from 'zustand';
import {outside} from '../../src/config/outside.js';
import {checkSubscription} from '../../src/features/subscription/index.js';
import {publicHttp} from '../../src/services/http/index.js';
import {queryClient} from '../../src/services/queryClient.js';
import {useSession} from '../../src/store/session.js';

export const useDevClock = create(() => ({offsetMs: 0}));

/** The device's clock, moved as far as the dev API's. */
export const devClock = {
  now: () => Date.now() + useDevClock.getState().offsetMs,
};

export const followServerClock = async (apiUrl = outside.apiUrl) => {
  const {offsetMs} = (await axios.get(`${apiUrl}/dev/clock`, {timeout: 3000}))
    .data;
  if (
    !Number.isFinite(offsetMs) ||
    offsetMs === useDevClock.getState().offsetMs
  )
    return;
  useDevClock.setState({offsetMs});
  if (useSession.getState().user) {
    queryClient.invalidateQueries();
    await checkSubscription();
  }
};

export const advanceDays = async days => {
  await publicHttp.post('/dev/clock', {advanceDays: days});
  await followServerClock();
};
