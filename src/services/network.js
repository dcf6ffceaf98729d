import NetInfo from '@react-native-community/netinfo';
import {create} from 'zustand';
import {outside} from '../config/outside.js';
import {onForeground} from './foreground.js';

/** `online` means that our own server answers, so a captive portal is offline. */
export const useNetwork = create(() => ({online: true, metered: false}));

export const useOnline = () => useNetwork(state => state.online);

/** Probes the server now, as after a request that got no proper answer. */
export const recheckNetwork = () => NetInfo.refresh();

export const onReconnect = listener =>
  useNetwork.subscribe((state, before) => {
    if (state.online && !before.online) {
      listener();
    }
  });

export const watchNetwork = () => {
  // By default netinfo probes a Google address.
  NetInfo.configure({
    reachabilityUrl: `${outside.apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async response => (await response.json()).app === 'cidou',
    reachabilityShortTimeout: 3000,
    useNativeReachability: false,
  });
  NetInfo.addEventListener(
    ({isConnected, isInternetReachable, type, details}) =>
      useNetwork.setState(({online}) => ({
        // Reachability is null during a probe, when the last answer still stands.
        online: isConnected !== false && (isInternetReachable ?? online),
        metered: type === 'cellular' || Boolean(details?.isConnectionExpensive),
      })),
  );
  // iOS delivers no network events to a suspended app.
  onForeground(recheckNetwork);
};
