import {createStore} from 'zustand/vanilla';
import {shallow} from 'zustand/vanilla/shallow';
import {INITIAL_STATE, recordOf, reduce} from './state.js';

const RECORD_KEY = 'pack';

/** Wraps the reducer in a store and persists `recordOf(state)` in `storage`. */
export const createPackStore = storage => {
  const store = createStore(() => INITIAL_STATE);
  const {getState} = store;
  const applyEvent = event => store.setState(reduce(getState(), event), true);

  /** Applies `event` synchronously and persists the result in the background. */
  const dispatch = event => {
    const previousRecord = recordOf(getState());
    applyEvent(event);
    const record = recordOf(getState());
    if (!shallow(previousRecord, record)) {
      storage.set(RECORD_KEY, record).catch(() => {});
    }
  };

  /** Persists the result of `event`, then applies it. Rejects if the write fails. */
  const commit = async event => {
    const previousState = getState();
    await storage.set(RECORD_KEY, recordOf(reduce(previousState, event)));
    // A concurrent dispatch may have overwritten the record without this event.
    return getState() === previousState ? applyEvent(event) : commit(event);
  };

  /** Like `commit`, but applies `event` even if the write fails, as on a full disk. */
  const commitOrApply = event => commit(event).catch(() => applyEvent(event));

  return {
    store,
    getState,
    applyEvent,
    dispatch,
    commit,
    commitOrApply,
    readRecord: () => storage.get(RECORD_KEY),
  };
};
