import {AppState} from 'react-native';

const subscribeToAppState = (expectedState, listener) => {
  const subscription = AppState.addEventListener('change', state => {
    if (state === expectedState) {
      listener();
    }
  });
  return () => subscription.remove();
};

/** Calls `listener` when the app becomes active. Returns the unsubscribe function. */
export const onForeground = listener => subscribeToAppState('active', listener);

/** Calls `listener` when the app enters the background. Returns the unsubscribe function. */
export const onBackground = listener =>
  subscribeToAppState('background', listener);
