import { defineConfig } from '@playwright/test';
import { execSync } from 'node:child_process';

import {
  API_ADDRESS,
  API_URL,
  APP_URL,
  BROWSER_PORT,
  DATABASE_URL,
  DEV_ADDRESS,
  DEV_URL,
} from './e2e/support/urls';

const executablePath =
  process.env.CHROMIUM_PATH ?? execSync('command -v chromium', { encoding: 'utf8' }).trim();

export default defineConfig({
  outputDir: 'build/playwright',
  // The tests share the server's clock and its stand-ins.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'fr-FR',
    timezoneId: 'Europe/Paris',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: 'screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
  ],
  webServer: [
    {
      command: 'go -C server run ./dev -reset',
      env: { DATABASE_URL, HTTP_ADDR: API_ADDRESS, DEV_ADDR: DEV_ADDRESS, PROVIDER_MODE: 'fake' },
      url: DEV_URL,
      reuseExistingServer: !process.env.CI,
      timeout: 600_000,
    },
    {
      // A development bundle, because only that one prints React's warnings.
      command: `npx expo start dev/browser --web --localhost --port ${BROWSER_PORT}`,
      env: {
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        BROWSER: 'none',
        EXPO_PUBLIC_API_URL: API_URL,
        EXPO_PUBLIC_DEV_URL: DEV_URL,
      },
      // Waiting for the bundle keeps its build out of the first test's timeout.
      url: `${APP_URL}/index.tsx.bundle?platform=web&dev=true&hot=false&lazy=true&transform.engine=hermes&transform.routerRoot=app&unstable_transformProfile=hermes-stable`,
      reuseExistingServer: !process.env.CI,
      timeout: 600_000,
    },
  ],
});
