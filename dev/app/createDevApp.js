import {create} from 'zustand';
import {createApp} from '../../App.js';
import {advanceDays, devClock, followServerClock} from './devClock.js';
import {localBilling, useStoreSwitches} from './localBilling.js';
import {DevFrame} from './panel/DevFrame.js';

const useIsLaunched = create(() => false);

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
    onLaunched: () => useIsLaunched.setState(true),
  });
  // The test logins write to the device database, which opens during the launch.
  const AppWithPanel = () => (
    <DevFrame isPanelVisible={useIsLaunched()}>
      <App />
    </DevFrame>
  );
  return showPanel ? AppWithPanel : App;
};
