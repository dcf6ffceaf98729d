import {defineConfig} from '@playwright/test';
import endToEnd from '../../playwright.config.js';

export default defineConfig({
  ...endToEnd,
  testDir: '.',
  testMatch: '*.shots.js',
  timeout: 400_000,
});
