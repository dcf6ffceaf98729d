import {registerRootComponent} from 'expo';
import {browserPlatform} from '../../src/platform/browser/index.js';
import {createDevApp} from './createDevApp.js';

// The file adapters' contract test drives the real one through this.
window.cidouPlatform = browserPlatform;

registerRootComponent(
  createDevApp({
    platform: browserPlatform,
    apiUrl: `http://${location.hostname}:${process.env.EXPO_PUBLIC_API_PORT}`,
    showPanel: true,
    // End-to-end tests share one bundle, and each has an API of its own.
    ...window.cidouDevOptions,
  }),
);
