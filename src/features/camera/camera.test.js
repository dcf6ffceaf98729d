import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {QueryClientProvider, notifyManager} from '@tanstack/react-query';
import {
  act,
  fireEvent,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import {useCameraPermissions} from 'expo-camera';
import {AppState} from 'react-native';
import {rejectWithNetworkError, stubApi} from '../../../test/jest/stubApi.js';
import {
  createEntitlement,
  signInWithEntitlement,
} from '../../../test/jest/subscriptionFixtures.js';
import {outside} from '../../config/outside.js';
import {useNetwork} from '../../services/network.js';
import {queryClient} from '../../services/queryClient.js';
import {useToast} from '../../store/toast.js';
import {cameraFeature} from './index.js';

jest.mock('expo-camera', () => ({
  useCameraPermissions: jest.fn(),
  CameraView: function CameraView({ref, ...props}) {
    const {View} = require('react-native');
    require('react').useImperativeHandle(ref, () => ({
      takePictureAsync: async () => ({uri: 'file:///cache/original.jpg'}),
    }));
    return <View {...props} />;
  },
}));
// FlashList updates its state from layout timers, which fire outside act().
jest.mock('@shopify/flash-list', () => ({
  ...jest.requireActual('@shopify/flash-list'),
  FlashList: ({data, renderItem}) => renderItem({item: data[0], index: 0}),
}));
jest.mock('../../services/images.js', () => ({
  convertToJpeg: async () => ({
    uri: 'file:///cache/upload.jpg',
    width: 1600,
    height: 1200,
  }),
}));

// By default React Query also notifies from a timer.
notifyManager.setScheduler(queueMicrotask);

const Stack = createNativeStackNavigator();
const TOKEN = {simplified: '火锅', traditional: '火鍋', entryId: 1};
const LINE = {
  method: 'word-by-word',
  price: null,
  word: {...TOKEN, id: 1, pinyin: 'huǒguō', gloss: 'hotpot'},
  tokens: [TOKEN],
  outline: [
    [0, 0],
    [1, 0],
    [1, 1],
    [0, 1],
  ],
};

const stubTranslation = handleRequest =>
  stubApi({'/camera/translate': handleRequest});

const stubLines = lines => stubTranslation(() => ({data: {id: 'scan', lines}}));

const renderCamera = async ({status = 'granted', daysLeft = 7} = {}) => {
  const getPermission = jest.fn();
  const requestPermission = jest.fn(async () => ({granted: false}));
  const permission = {status, granted: status === 'granted', canAskAgain: true};
  useCameraPermissions.mockReturnValue([
    permission,
    requestPermission,
    getPermission,
  ]);
  await signInWithEntitlement(createEntitlement({status: 'trial', daysLeft}));
  Object.assign(outside.platform, {
    deleteCachedFile: jest.fn(),
    jpegFormPart: async uri => uri,
    openSettings: jest.fn(),
  });
  await renderAsync(
    <QueryClientProvider client={queryClient}>
      <NavigationContainer>
        <Stack.Navigator screenOptions={{headerShown: false}}>
          <Stack.Screen name="Home" component={cameraFeature.tab.component} />
          <Stack.Screen
            name="ScanResult"
            component={cameraFeature.screens.ScanResult}
          />
        </Stack.Navigator>
      </NavigationContainer>
    </QueryClientProvider>,
  );
  return {getPermission, requestPermission};
};

const pressButton = name =>
  act(async () => fireEvent.press(screen.getByRole('button', {name})));

const emitCameraEvent = name =>
  fireEvent(screen.getByTestId('camera-preview'), name);

const capturePhoto = () => {
  emitCameraEvent('cameraReady');
  return pressButton('Take photo');
};

const expectText = async text =>
  expect(
    await screen.findByText(text, {}, {timeout: 10_000}),
  ).toBeOnTheScreen();

afterEach(() => queryClient.clear());

test('shows the paywall when the trial has expired', async () => {
  await renderCamera({daysLeft: -1});
  await expectText(/Subscribe to keep using Camera/);
});

test('opens the system settings when the permission is denied', async () => {
  await renderCamera({status: 'denied'});
  await pressButton('Open Settings');
  expect(outside.platform.openSettings).toHaveBeenCalled();
});

test('requests a denied permission again when canAskAgain is true', async () => {
  const {requestPermission} = await renderCamera({status: 'denied'});
  await pressButton('Allow the camera');
  expect(requestPermission).toHaveBeenCalled();
});

test('shows a toast when a repeated permission request is denied', async () => {
  await renderCamera({status: 'denied'});
  await pressButton('Allow the camera');
  expect(useToast.getState().toast.message).toMatch(/Allow it in Settings/);
});

test('reads the permission again on return to the foreground', async () => {
  AppState.addEventListener.mockClear();
  const {getPermission} = await renderCamera({status: 'denied'});
  for (const [, listener] of AppState.addEventListener.mock.calls) {
    await act(async () => listener('active'));
  }
  expect(getPermission).toHaveBeenCalled();
});

test('disables the shutter until the camera is ready', async () => {
  await renderCamera();
  expect(screen.getByRole('button', {name: 'Take photo'})).toBeDisabled();
});

test('the torch switch sets enableTorch', async () => {
  await renderCamera();
  emitCameraEvent('cameraReady');
  fireEvent.press(screen.getByRole('switch', {name: 'Torch'}));
  expect(screen.getByTestId('camera-preview')).toHaveProp('enableTorch', true);
});

test('explains a camera that fails to start', async () => {
  await renderCamera();
  emitCameraEvent('mountError');
  await expectText("Couldn't start the camera");
});

test('releases the camera when the screen loses focus', async () => {
  await renderCamera();
  await capturePhoto();
  expect(screen.queryByTestId('camera-preview', {hidden: true})).toBeNull();
});

test('labels a word-by-word translation', async () => {
  await renderCamera();
  stubLines([LINE]);
  await capturePhoto();
  await expectText('Word by word');
});

test('conceals the translation of a sensitive line', async () => {
  await renderCamera();
  stubLines([{...LINE, word: {...LINE.word, sensitive: true}}]);
  await capturePhoto();
  await expectText('Content warning');
  expect(screen.queryByText('hotpot')).toBeNull();
});

test('explains an empty result', async () => {
  await renderCamera();
  stubLines([]);
  await capturePhoto();
  await expectText('No Chinese text found — try closer');
});

test('states when the daily limit resets', async () => {
  await renderCamera();
  const data = {code: 'daily_limit', resetsAt: new Date(2027, 2, 2, 9, 30)};
  stubTranslation(() => ({status: 429, data}));
  await capturePhoto();
  await expectText(/at 9:30 am/);
});

test('retries a failed upload', async () => {
  await renderCamera();
  stubTranslation(rejectWithNetworkError);
  await capturePhoto();
  await expectText('Try again');
  stubLines([LINE]);
  await pressButton('Try again');
  await expectText('hotpot');
});

test('uploads an offline photo on reconnection', async () => {
  await renderCamera();
  stubLines([LINE]);
  await act(async () => useNetwork.setState({online: false}));
  await capturePhoto();
  await expectText("You're offline");
  await act(async () => useNetwork.setState({online: true}));
  await expectText('hotpot');
});

test('keeps the photo when the user leaves during the upload', async () => {
  await renderCamera();
  stubTranslation(() => new Promise(() => {}));
  await capturePhoto();
  await pressButton('Back');
  await expectText('1 photo waiting');
});

test('deletes both image files after the user leaves a result', async () => {
  await renderCamera();
  stubLines([LINE]);
  await capturePhoto();
  await expectText('hotpot');
  await pressButton('New photo');
  expect(outside.platform.deleteCachedFile.mock.calls.flat()).toEqual([
    'file:///cache/original.jpg',
    'file:///cache/upload.jpg',
  ]);
});
