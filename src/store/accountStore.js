import {create} from 'zustand';
import {showToast} from './toast.js';

const KEY_PREFIX = 'store:';
const stores = [];

/**
 * A store of the signed-in account, emptied at sign-out. With a `name` it is also
 * saved on the device at each change, and filled again before the app shows.
 */
export const createAccountStore = (initialState, {name} = {}) => {
  const useStore = create(() => initialState);
  stores.push({useStore, key: name && KEY_PREFIX + name});
  return useStore;
};

const warnOfFailedSave = () =>
  showToast("Couldn't save on this device. Free some space and try again.");

/** Fills the stores from an account's storage. Gives the function that empties them. */
export const openAccountStores = async storage => {
  const saved = await storage.entries(KEY_PREFIX);
  const subscriptions = stores.map(({useStore, key}) => {
    useStore.setState({...useStore.getInitialState(), ...saved.get(key)}, true);
    return (
      key &&
      useStore.subscribe(state =>
        storage.set(key, state).catch(warnOfFailedSave),
      )
    );
  });

  return () => {
    subscriptions.forEach(unsubscribe => unsubscribe?.());
    for (const {useStore} of stores) {
      useStore.setState(useStore.getInitialState(), true);
    }
  };
};
