import './nativeModules.js';
import {mkdirSync} from 'node:fs';
import NetInfo from '@react-native-community/netinfo';
import {
  act,
  configure,
  fireEvent,
  fireEventAsync,
  renderAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';
import {createApp} from '../../../App.js';
import {localBilling} from '../../../dev/app/localBilling.js';
import {HomeTabs} from '../../../src/navigation/HomeTabs.js';
import {nativePlatform} from '../../../src/platform/native/index.js';
import {publicHttp} from '../../../src/services/http/index.js';
import {queryClient} from '../../../src/services/queryClient.js';
import {endSession, startSession} from '../../../src/services/session.js';
import {
  Paths,
  mountEmptyDisk,
  unmountDisk,
} from '../../support/download/fakes/expo-file-system.js';
import {camera} from './fakeCamera.js';
import {network} from './fakeNetworking.js';
import {findNativeErrors} from './findNativeErrors.js';
import {startApi} from './startApi.js';

// Covers building the test pack when it is not cached.
const SETUP_TIMEOUT_MS = 300_000;

configure({asyncUtilTimeout: 30_000});

let App;

/** Makes every request fail, and reports the lost connection through netinfo. */
export const disconnectNetwork = () => {
  network.isConnected = false;
  for (const [listener] of NetInfo.addEventListener.mock.calls) {
    listener({type: 'none', isConnected: false});
  }
};

/**
 * Registers hooks that create the app on the native platform against a real API,
 * and that fail a test on any console error or warning.
 */
export const setUpPhoneApp = () => {
  const logError = jest.fn();
  let api;

  beforeAll(async () => {
    // Real I/O completes between `act` calls, as it does on a device.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    jest.spyOn(console, 'error').mockImplementation(logError);
    jest.spyOn(console, 'warn').mockImplementation(logError);
    // With the default gcTime, cache timers would keep Jest running for five minutes.
    queryClient.setQueryDefaults([], {gcTime: Infinity});
    api = await startApi();
    camera.jpeg = api.menuJpeg;
    mountEmptyDisk();
    mkdirSync(Paths.cache.path);
    App = createApp({
      platform: nativePlatform,
      apiUrl: api.url,
      billing: localBilling,
    });
  }, SETUP_TIMEOUT_MS);

  afterEach(() => {
    const messages = logError.mock.calls;
    logError.mockClear();
    expect(messages).toEqual([]);
  });

  afterAll(async () => {
    await endSession();
    disconnectNetwork();
    await api.stop();
    unmountDisk();
  });
};

/** `login` is a key of TEST_LOGINS in dev/api/testLogins.js. */
export const signIn = async login => {
  const {data: session} = await publicHttp.post('/dev/login', {login});
  await startSession(session);
};

export const renderApp = () => renderAsync(<App />);

/** Renders the signed-in app and navigates to the stack route `name`. */
export const openRoute = async (name, params) => {
  await renderApp();
  const {navigation} = screen.UNSAFE_getByType(HomeTabs).props;
  await act(async () => navigation.navigate(name, params));
};

/** Waits until `text` is displayed, then checks the tree with findNativeErrors. */
export const expectText = async text => {
  await screen.findAllByText(text);
  expect(findNativeErrors(screen.toJSON())).toEqual([]);
};

const isTouchable = element => {
  if (!element) {
    return true;
  }
  const {style, pointerEvents = StyleSheet.flatten(style)?.pointerEvents} =
    element.props;
  return pointerEvents !== 'none' && isTouchable(element.parent);
};

/** Presses the first button with the accessible name `name`, once it accepts touches. */
export const pressButton = async name => {
  const button = await waitFor(() => {
    const [match] = screen.getAllByRole('button', {name, disabled: false});
    expect(isTouchable(match)).toBe(true);
    return match;
  });
  // fireEventAsync would await the handler, which can outlast the test, as playAudio does.
  await act(async () => {
    fireEvent.press(button);
  });
};

export const typeText = async (label, text) =>
  fireEventAsync.changeText(await screen.findByLabelText(label), text);
