import {AppState} from 'react-native';

/** Calls back each time the learner returns to the app. Gives the unsubscriber. */
export const onForeground = listener => {
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'active') {
      listener();
    }
  });
  return () => subscription.remove();
};
