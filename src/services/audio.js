import {create} from 'zustand';
import {outside} from '../config/outside.js';
import {showToast} from '../store/toast.js';
import {getDictionary} from './dictionary.js';

const SLOW_RATE = 0.65;

export const usePlayback = create(() => ({audioKey: null}));

let abortController = null;

export const stopAudio = () => {
  abortController?.abort();
  usePlayback.setState({audioKey: null});
};

const getErrorMessage = error =>
  error.isNetwork
    ? 'Download the dictionary to hear words offline'
    : "Couldn't play that. Try again.";

/** Stops the current sound and plays `audioKey`. A failure shows a toast and never rejects. */
export const playAudio = async (audioKey, {slow = false} = {}) => {
  stopAudio();
  abortController = new AbortController();
  const {signal} = abortController;
  try {
    const bytes = await getDictionary().audio(audioKey);
    if (signal.aborted) {
      return;
    }
    usePlayback.setState({audioKey});
    const rate = slow ? SLOW_RATE : 1;
    await outside.platform.playSound(bytes, {rate, signal});
  } catch (error) {
    if (!signal.aborted) {
      showToast(getErrorMessage(error));
    }
  }
  if (!signal.aborted) {
    usePlayback.setState({audioKey: null});
  }
};
