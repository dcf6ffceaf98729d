import {defineConfig} from '@playwright/test';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: `${import.meta.dirname}/test/e2e/globalSetup.js`,
  outputDir: `${import.meta.dirname}/test-results`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 150_000,
  expect: {timeout: 20_000},
  use: {actionTimeout: 30_000},
});
