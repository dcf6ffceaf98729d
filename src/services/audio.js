import {createAudioPlayer, setAudioModeAsync} from 'expo-audio';
import {create} from 'zustand';
import {outside} from '../config/outside.js';
import {showToast} from '../store/toast.js';
import {getDictionary} from './dictionary.js';

const SLOW_RATE = 0.65;
const RELEASE_DELAY_MS = 2000;

export const usePlayback = create(() => ({audioKey: null}));

let sound = null;
let latestRequest = 0;

export const prepareAudio = () =>
  setAudioModeAsync({playsInSilentMode: true, interruptionMode: 'duckOthers'});

export const stopAudio = () => {
  latestRequest += 1;
  usePlayback.setState({audioKey: null});
  if (!sound) {
    return;
  }
  const {player, clip, subscription} = sound;
  sound = null;
  subscription.remove();
  // Browsers raise an error when a sound is stopped before it has begun.
  player.muted = true;
  setTimeout(() => {
    player.remove();
    player.release();
    clip.release();
  }, RELEASE_DELAY_MS);
};

export const playAudio = async (audioKey, {slow = false} = {}) => {
  stopAudio();
  const request = latestRequest;
  try {
    const bytes = await getDictionary().audio(audioKey);
    if (request !== latestRequest) {
      return;
    }
    const clip = outside.platform.createAudioClip(bytes);
    const player = createAudioPlayer({uri: clip.uri});
    const subscription = player.addListener('playbackStatusUpdate', status => {
      if (status.didJustFinish) {
        stopAudio();
      }
    });
    sound = {player, clip, subscription};
    player.setPlaybackRate(slow ? SLOW_RATE : 1, 'high');
    player.play();
    usePlayback.setState({audioKey});
  } catch (error) {
    showToast(
      error.isNetwork
        ? 'Download the dictionary to hear words offline'
        : "Couldn't play that. Try again.",
    );
  }
};
