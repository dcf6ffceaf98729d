import {setStringAsync} from 'expo-clipboard';
import {Platform} from 'react-native';
import {showToast} from '../store/toast.js';

const ANDROID_13_API_LEVEL = 33;

const hasSystemConfirmation = () =>
  Platform.OS === 'android' && Platform.Version >= ANDROID_13_API_LEVEL;

export const copyText = async text => {
  const isCopied = await setStringAsync(text);
  if (!isCopied) {
    showToast("Couldn't copy that");
  } else if (!hasSystemConfirmation()) {
    showToast('Copied');
  }
};
