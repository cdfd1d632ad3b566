import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './support/getChromiumLaunchOptions.js';

export default defineConfig({
  testDir: 'browser',
  outputDir: '../test-results',
  globalSetup: './support/serveWebBuild.js',
  reporter: 'list',
  retries: 0,
  workers: '50%',
  forbidOnly: true,
  timeout: 240_000,
  // Longer than the 35 s after which the app restarts a listener that the emulator left unanswered.
  expect: { timeout: 60_000 },
  use: {
    baseURL: process.env.PORCHLIGHT_APP_URL,
    actionTimeout: 60_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    screenshot: 'only-on-failure',
    launchOptions: getChromiumLaunchOptions(),
  },
});
