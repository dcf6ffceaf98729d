import {loadFonts} from '../theme/loadFonts.js';
import {stopAudio} from './audio.js';
import {openDeviceDatabase} from './database/index.js';
import {onBackground} from './foreground.js';
import {watchKeyboard} from './keyboard.js';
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
  watchKeyboard();
  onReconnect(retryFailedQueries);
  // expo-audio would otherwise resume mid-word when the app returns.
  onBackground(stopAudio);
  await Promise.all([
    openDevice(features),
    // The app is usable with system fonts.
    loadFonts().catch(() => {}),
  ]);
};
