import {useKeepAwake} from 'expo-keep-awake';

/** Disables auto-lock while mounted. */
export const KeepAwake = () => {
  // Releasing the lock rejects if the Android activity has been destroyed.
  useKeepAwake(undefined, {suppressDeactivateWarnings: true});
  return null;
};
