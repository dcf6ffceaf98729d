import {setStringAsync} from 'expo-clipboard';
import {showToast} from '../store/toast.js';

export const copyText = async text =>
  showToast((await setStringAsync(text)) ? 'Copied' : "Couldn't copy that");
