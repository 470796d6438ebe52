import { defineConfig } from '@playwright/test';

import {
  API_PORT,
  API_URL,
  APP_PORT,
  APP_URL,
  findChromium,
  OUTPUT_DIRECTORY,
} from './e2e/support/environment';
import type { AppOptions } from './e2e/support/fixtures';

export default defineConfig<AppOptions>({
  testDir: 'e2e',
  outputDir: OUTPUT_DIRECTORY,
  globalSetup: './e2e/support/global-setup.ts',
  workers: 2,
  timeout: 60_000,
  expect: { timeout: 10_000 },
  forbidOnly: true,
  reporter: 'dot',
  use: {
    baseURL: APP_URL,
    locale: 'en-US',
    timezoneId: 'UTC',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'flows', testMatch: '*.spec.ts' },
    { name: 'benchmark', testMatch: '*.benchmark.ts', timeout: 300_000 },
    {
      name: 'screenshots',
      testMatch: '*.screenshots.ts',
      timeout: 180_000,
      // Chromium logs each request that a test fails in order to show an error state.
      use: { expectedError: /^Failed to load resource/ },
    },
  ],
  webServer: [
    {
      command: `.venv/bin/python -m dev --temporary-database --port ${API_PORT}`,
      cwd: 'server',
      url: `${API_URL}/health`,
      stderr: 'ignore',
      // The server drops its database on SIGTERM.
      gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
    },
    {
      command: `npx expo start dev --no-dev --localhost --port ${APP_PORT}`,
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
      url: APP_URL,
    },
  ],
});
