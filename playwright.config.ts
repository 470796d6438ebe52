import { defineConfig } from '@playwright/test';

import { API_PORT, API_URL, APP_PORT, APP_URL, findChromium } from './e2e/support/environment';

export default defineConfig({
  testDir: 'e2e',
  outputDir: `test-results/${API_PORT}`,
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
      // Waiting for the bundle keeps its build time out of the first test.
      url: `${APP_URL}/index.tsx.bundle?platform=web&dev=false`,
      timeout: 300_000,
      reuseExistingServer: true,
    },
  ],
});
