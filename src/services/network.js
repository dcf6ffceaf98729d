import NetInfo from '@react-native-community/netinfo';
import {create} from 'zustand';
import {onForeground} from './foreground.js';
import {publicHttp} from './http/index.js';

const PROBE_TIMEOUT_MS = 15_000;
const ONLINE_PROBE_INTERVAL_MS = 60_000;
const OFFLINE_PROBE_INTERVAL_MS = 3000;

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

let probeController = null;
let probeTimer;

const cancelProbe = () => {
  probeController?.abort();
  clearTimeout(probeTimer);
};

const isServerReachable = async signal => {
  try {
    const config = {signal, timeout: PROBE_TIMEOUT_MS};
    const {data} = await publicHttp.get('/health', config);
    return data.app === 'cidou';
  } catch {
    return false;
  }
};

const probeServer = async () => {
  probeController = new AbortController();
  const {signal} = probeController;
  const online = await isServerReachable(signal);
  if (signal.aborted) {
    return;
  }
  probeTimer = setTimeout(
    probeServer,
    online ? ONLINE_PROBE_INTERVAL_MS : OFFLINE_PROBE_INTERVAL_MS,
  );
  useNetwork.setState({online});
};

const handleConnectionChange = ({isConnected, type, details}) => {
  cancelProbe();
  const metered =
    type === 'cellular' || Boolean(details?.isConnectionExpensive);
  if (isConnected === false) {
    useNetwork.setState({metered, online: false});
  } else {
    useNetwork.setState({metered});
    probeServer();
  }
};

export const watchNetwork = () => {
  // netinfo's own probe is off. On Android each refresh overwrites its result with
  // the system's check of a Google address, which fails in mainland China.
  NetInfo.configure({reachabilityShouldRun: () => false});
  NetInfo.addEventListener(handleConnectionChange);
  // iOS delivers no network events to a suspended app.
  onForeground(recheckNetwork);
};
