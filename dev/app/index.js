import {registerRootComponent} from 'expo';
import Constants from 'expo-constants';
import {nativePlatform} from '../../src/platform/native/index.js';
import {createDevApp} from './createDevApp.js';

// The API runs on the computer that serves this bundle.
const [host] = Constants.expoConfig.hostUri.split(':');

registerRootComponent(
  createDevApp({
    platform: nativePlatform,
    apiUrl: `http://${host}:${process.env.EXPO_PUBLIC_API_PORT}`,
    showPanel: true,
  }),
);
