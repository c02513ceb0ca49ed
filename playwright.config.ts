import { defineConfig } from '@playwright/test';
import { execSync } from 'node:child_process';

import { REGULAR_VIEWPORT } from './e2e/support/layouts';
import { APP_URL } from './e2e/support/urls';
import { getAppServerConfig, getDevServerConfig } from './e2e/support/webServers';

const WORKER_COUNT = 2;

/** Returns CHROMIUM_PATH, or else the first of `commands` that is on the PATH. */
function findChromium(...commands: string[]) {
  const lookup = commands.map((command) => `command -v ${command}`).join(' || ');
  return process.env.CHROMIUM_PATH ?? execSync(lookup, { encoding: 'utf8' }).trim();
}

export default defineConfig({
  outputDir: 'build/playwright',
  workers: WORKER_COUNT,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: REGULAR_VIEWPORT,
    locale: 'fr-FR',
    timezoneId: 'Europe/Paris',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium('chromium') },
  },
  projects: [
    {
      name: 'e2e',
      testDir: 'e2e',
      testIgnore: 'screenshots/**',
      // The headless shell opens no window for each test. It has no PDF viewer for the screenshots.
      use: {
        launchOptions: { executablePath: findChromium('chromium-headless-shell', 'chromium') },
      },
    },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
  ],
  webServer: [
    ...Array.from({ length: WORKER_COUNT }, (_, index) => getDevServerConfig(index)),
    // Only a development bundle prints React's warnings.
    getAppServerConfig('--dev --no-minify'),
  ],
});
