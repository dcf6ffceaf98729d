// Fakes the native side of each module that the whole app needs. Import it before App.js.
import 'react-native-gesture-handler/jestSetup.js';
import NativeFormData from 'react-native/Libraries/Network/FormData';
import NativeXMLHttpRequest from 'react-native/Libraries/Network/XMLHttpRequest';
import {fakeFetch} from './fakeNetworking.js';

jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  __esModule: true,
  default: require('./fakeNetworking.js').fakeNetworking,
}));

jest.mock('expo-camera', () => require('./fakeCamera.js'));

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: require('./fakeCamera.js').ImageManipulator,
  SaveFormat: {JPEG: 'jpeg'},
}));

jest.mock('expo-file-system', () =>
  require('../../support/download/fakes/expo-file-system.js'),
);

jest.mock('expo-sqlite', () =>
  require('../../support/download/fakes/expo-sqlite.js'),
);

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async key => items.get(key) ?? null,
    setItemAsync: async (key, value) => items.set(key, value),
    deleteItemAsync: async key => items.delete(key),
  };
});

// FlashList 2.0.2's own jestSetup.js refers to an export that it no longer has.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const listLayout = {x: 0, y: 0, width: 390, height: 600};
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: () => listLayout,
    measureFirstChildLayout: () => listLayout,
    measureItemLayout: () => ({...listLayout, height: 80}),
  };
});

globalThis.fetch = fakeFetch;
globalThis.FormData = NativeFormData;
globalThis.XMLHttpRequest = NativeXMLHttpRequest;

// Hermes lacks these, so a library that needs one must fail here too.
delete Array.prototype.toSorted;
delete Object.groupBy;
delete Map.groupBy;
delete Intl.Segmenter;
delete globalThis.WebAssembly;
