import {CryptoDigestAlgorithm, digest} from 'expo-crypto';
import {useStore} from 'zustand';
import {openDictionary} from '../../../core/dictionary/index.js';
import {createDownloader} from '../../../core/download/index.js';
import {now, outside} from '../../config/outside.js';
import {deviceStorage} from '../../services/database/storage.js';
import {setLocalDictionary} from '../../services/dictionary.js';
import {onForeground} from '../../services/foreground.js';
import {fetchWithSession} from '../../services/http/index.js';
import {
  onReconnect,
  recheckNetwork,
  useNetwork,
} from '../../services/network.js';

const sha256 = async bytes => {
  const hash = new Uint8Array(
    await digest(CryptoDigestAlgorithm.SHA256, bytes),
  );
  return Array.from(hash, byte => byte.toString(16).padStart(2, '0')).join('');
};

const after = (ms, callback) => {
  const timer = setTimeout(callback, ms);
  return () => clearTimeout(timer);
};

/** The device's one downloader, from launch on. */
export let downloader;

export const usePack = selector => useStore(downloader.store, selector);

export const launchDownloader = () => {
  downloader = createDownloader({
    files: outside.platform.packFiles,
    storage: deviceStorage,
    request: fetchWithSession,
    sha256,
    clock: {now, after},
    random: Math.random,
    openDictionary,
    onSwitch: setLocalDictionary,
    onSetback: recheckNetwork,
  });
  const followNetwork = ({online, metered}) =>
    downloader.setConditions({online, metered});
  followNetwork(useNetwork.getState());
  useNetwork.subscribe(followNetwork);
  return downloader.restoreState();
};

/** The pack belongs to the device, but fetching it needs a session. */
export const downloadWhileSignedIn = () => {
  downloader.setConditions({signedIn: true});
  downloader.checkLatest();
  const stops = [onReconnect, onForeground].map(on =>
    on(downloader.checkLatest),
  );
  return () => {
    stops.forEach(stop => stop());
    downloader.setConditions({signedIn: false});
  };
};
