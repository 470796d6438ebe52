import { defineConfig } from '@playwright/test';

import { API_PORT, API_URL, APP_PORT, APP_URL, findChromium } from './e2e/support/environment';

export default defineConfig({
  testDir: 'e2e',
  outputDir: `test-results/${API_PORT}`,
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
    { name: 'screenshots', testMatch: '*.screenshots.ts', timeout: 180_000 },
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
      reuseExistingServer: true,
    },
  ],
});
