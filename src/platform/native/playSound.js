import {
  createAudioPlayer,
  setAudioModeAsync,
  setIsAudioActiveAsync,
} from 'expo-audio';
import {randomUUID} from 'expo-crypto';
import {File, Paths} from 'expo-file-system';
import {deleteCachedFile} from './deleteCachedFile.js';

const AUDIO_MODE = {playsInSilentMode: true, interruptionMode: 'duckOthers'};

// Keeps other apps ducked between two consecutive sounds.
const DEACTIVATION_DELAY_MS = 500;

let activeSoundCount = 0;
let deactivationTimer;

// iOS rejects while the session is busy; the next sound deactivates it again.
const deactivateSession = () => setIsAudioActiveAsync(false).catch(() => {});

/**
 * Ducks other apps' audio while `play` runs. By default expo-audio deactivates the
 * iOS session 100 ms after any pause, which would stop a sound that is still loading.
 */
const withAudioSession = async play => {
  clearTimeout(deactivationTimer);
  activeSoundCount += 1;
  try {
    await setAudioModeAsync(AUDIO_MODE);
    await setIsAudioActiveAsync(true);
    await play();
  } finally {
    activeSoundCount -= 1;
    if (activeSoundCount === 0) {
      deactivationTimer = setTimeout(deactivateSession, DEACTIVATION_DELAY_MS);
    }
  }
};

const waitUntilStopped = (player, signal) =>
  new Promise((resolve, reject) => {
    signal.addEventListener('abort', () => resolve());
    player.addListener('playbackStatusUpdate', status => {
      if (status.error) {
        reject(new Error(`Audio playback failed: ${status.error}`));
      } else if (status.didJustFinish) {
        resolve();
      }
    });
  });

const playFile = async (uri, {rate, signal}) => {
  if (signal.aborted) {
    return;
  }
  const player = createAudioPlayer({uri}, {keepAudioSessionActive: true});
  try {
    player.setPlaybackRate(rate, 'high');
    player.play();
    await waitUntilStopped(player, signal);
  } finally {
    player.removeAllListeners('playbackStatusUpdate');
    player.pause();
    player.remove();
    player.release();
  }
};

/** Plays the MP3 `bytes` at `rate`. Resolves when playback ends or `signal` aborts. */
export const playSound = async (bytes, {rate, signal}) => {
  // The native players read files, not bytes.
  const file = new File(Paths.cache, `speech-${randomUUID()}.mp3`);
  try {
    file.create();
    file.write(bytes);
    await withAudioSession(() => playFile(file.uri, {rate, signal}));
  } finally {
    deleteCachedFile(file.uri);
  }
};
