import {createApp} from '../../App.js';
import {advanceDays, devClock, followServerClock} from './devClock.js';
import {localBilling, useStoreSwitches} from './localBilling.js';
import {DevFrame} from './panel/DevFrame.js';

export const createDevApp = ({
  platform,
  apiUrl,
  showPanel,
  billing = localBilling,
}) => {
  // With no API in reach the app starts on the device's own time.
  const clockIsSet = followServerClock(apiUrl).catch(() => {});
  // The app opens its database before it reads the time.
  const openDatabase = (...args) =>
    platform.openDatabase(...args).finally(() => clockIsSet);

  // The panel's switches, for end-to-end tests and the console.
  globalThis.cidouDev = {advanceDays, setStore: useStoreSwitches.setState};

  const App = createApp({
    platform: {...platform, openDatabase},
    apiUrl,
    billing,
    clock: devClock,
  });
  const AppWithPanel = () => (
    <DevFrame>
      <App />
    </DevFrame>
  );
  return showPanel ? AppWithPanel : App;
};
