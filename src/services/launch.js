import {loadFonts} from '../theme/loadFonts.js';
import {prepareAudio} from './audio.js';
import {openDeviceDatabase} from './database/index.js';
import {onReconnect, watchNetwork} from './network.js';
import {retryFailedQueries} from './queryClient.js';
import {restoreSession} from './session.js';

const openDevice = async features => {
  await openDeviceDatabase();
  await Promise.all(features.map(feature => feature.onLaunch?.()));
  await restoreSession(
    features.flatMap(feature => feature.onAccountOpen ?? []),
  );
};

/** All that comes before the first screen. None of it waits for the network. */
export const launch = async features => {
  watchNetwork();
  onReconnect(retryFailedQueries);
  await Promise.all([
    openDevice(features),
    // The app is usable with system fonts and the default audio mode.
    Promise.allSettled([loadFonts(), prepareAudio()]),
  ]);
};
