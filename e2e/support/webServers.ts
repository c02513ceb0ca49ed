import { resolve } from 'node:path';

import { APP_PORT, APP_URL, getServerSettings } from './urls';

const ROOT_DIRECTORY = resolve(__dirname, '../..');
const BUILD_TIMEOUT_MS = 600_000;

/** The `webServer` entry that starts a worker's dev server on an empty database. */
export function getDevServerConfig(parallelIndex: number) {
  const settings = getServerSettings(parallelIndex);
  return {
    command: 'go -C server run ./dev -reset',
    cwd: ROOT_DIRECTORY,
    env: { ...settings, PROVIDER_MODE: 'fake' },
    url: `http://${settings.DEV_ADDR}`,
    timeout: BUILD_TIMEOUT_MS,
  };
}

/** The `webServer` entry that builds the browser preview once, and serves its files. */
export function getAppServerConfig(exportFlags = '') {
  const exportCommand = `npx expo export --platform web ${exportFlags}`;
  return {
    command: `${exportCommand} && node ../../e2e/support/serveApp.mjs dist ${APP_PORT}`,
    cwd: resolve(ROOT_DIRECTORY, 'dev/browser'),
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    url: APP_URL,
    timeout: BUILD_TIMEOUT_MS,
  };
}
