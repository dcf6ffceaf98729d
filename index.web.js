import {registerRootComponent} from 'expo';
import {createApp} from './App.js';
import {browserPlatform} from './src/platform/browser/index.js';

registerRootComponent(
  createApp({
    platform: browserPlatform,
    apiUrl: process.env.EXPO_PUBLIC_API_URL,
  }),
);
