import {registerRootComponent} from 'expo';
import {createApp} from './App.js';
import {nativePlatform} from './src/platform/native/index.js';

registerRootComponent(
  createApp({
    platform: nativePlatform,
    apiUrl: process.env.EXPO_PUBLIC_API_URL,
  }),
);
