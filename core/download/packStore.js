import {createStore} from 'zustand/vanilla';
import {shallow} from 'zustand/vanilla/shallow';
import {INITIAL_STATE, recordOf, reduce} from './state.js';

const RECORD_KEY = 'pack';

/** The state machine in a store, with its lasting part saved in `storage`. */
export const createPackStore = storage => {
  const store = createStore(() => INITIAL_STATE);
  const {getState} = store;
  const apply = event => store.setState(reduce(getState(), event), true);

  /** For events that hold even if a full disk can't record them, such as a pause. */
  const dispatch = event => {
    const before = recordOf(getState());
    apply(event);
    const record = recordOf(getState());
    if (!shallow(before, record)) {
      storage.set(RECORD_KEY, record).catch(() => {});
    }
  };

  /** For events that count only once they are recorded. */
  const commit = async event => {
    const before = getState();
    await storage.set(RECORD_KEY, recordOf(reduce(before, event)));
    // An event in the meantime has saved a record without this one.
    return getState() === before ? apply(event) : commit(event);
  };

  return {
    store,
    getState,
    apply,
    dispatch,
    commit,
    readRecord: () => storage.get(RECORD_KEY),
  };
};
