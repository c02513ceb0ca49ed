import { test as base, expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { createDevControls } from './devControls';
import { presetStorage } from './storage';
import { API_URL, DEV_URL } from './urls';

// Chromium reports every refused or dropped call, and libraries warn about their own web builds.
const FOREIGN_MESSAGES = [
  /^Failed to load resource/,
  // A development bundle looks for Metro, which does not serve it here.
  /^WebSocket connection to '.+\/(hot|message)' failed/,
  /`useNativeDriver` is not supported/,
  /props\.pointerEvents is deprecated/,
  /"shadow\*" style props are deprecated/,
];

export const test = base.extend({
  page: async ({ page }, provide) => {
    await presetStorage(page, { 'dev.apiUrl': API_URL, 'dev.devUrl': DEV_URL });
    await provide(page);
  },

  dev: async ({ request }, provide) => {
    const dev = createDevControls(request);
    await provide(dev);
    await dev.reset();
  },

  /** A new account with a profile, whose session the page holds from its first load. */
  user: async ({ dev, page, request }, provide) => {
    const email = `camille.${randomUUID().slice(0, 6)}@lopin.example`;
    const { token, userId } = await dev.createAccount(email);
    await presetStorage(page, { 'dev.token': token, 'session/userId': userId });
    const headers = { Authorization: `Bearer ${token}` };
    await provide({
      email,
      userId,
      /** Calls the API as this user. */
      fetch: (path, options = {}) => request.fetch(API_URL + path, { headers, ...options }),
      getJson: async (path) => (await request.get(API_URL + path, { headers })).json(),
    });
  },

  consoleGuard: [
    async ({ page }, provide) => {
      const problems = [];
      page.on('pageerror', (error) => problems.push(error.message));
      page.on('console', (message) => {
        const isProblem = ['error', 'warning'].includes(message.type());
        if (isProblem && !FOREIGN_MESSAGES.some((pattern) => pattern.test(message.text()))) {
          problems.push(message.text());
        }
      });
      await provide(undefined);
      expect(problems, 'console errors and warnings').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
