import { test as base, expect } from '@playwright/test';

import { createEmail } from './account';
import { createDevControls } from './devControls';
import { presetStorage } from './storage';
import { API_URL, DEV_URL } from './urls';

const IGNORED_CONSOLE_MESSAGES = [
  // Chromium reports every refused or aborted call.
  /^Failed to load resource/,
  // A development bundle looks for Metro, which does not serve it here.
  /^WebSocket connection to '.+\/(hot|message)' failed/,
  // Libraries warn about their own web builds.
  /`useNativeDriver` is not supported/,
  /props\.pointerEvents is deprecated/,
  /"shadow\*" style props are deprecated/,
];

/** A test on a new phone. It fails on a console error or warning. */
export const signedOutTest = base.extend({
  page: async ({ page }, provide) => {
    const problems = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      const isProblem = ['error', 'warning'].includes(message.type());
      const isIgnored = IGNORED_CONSOLE_MESSAGES.some((pattern) => pattern.test(message.text()));
      if (isProblem && !isIgnored) problems.push(message.text());
    });
    await presetStorage(page, { 'dev.apiUrl': API_URL, 'dev.devUrl': DEV_URL });
    await provide(page);
    expect(problems, 'console errors and warnings').toEqual([]);
  },

  dev: async ({ request }, provide) => {
    const dev = createDevControls(request);
    await provide(dev);
    await dev.reset();
  },
});

/** A test whose page is signed in as `user`, a new account with a profile. */
export const test = signedOutTest.extend({
  user: [
    async ({ dev, page, request }, provide) => {
      const email = createEmail();
      const { token, userId } = await dev.createAccount(email);
      await presetStorage(page, { 'dev.token': token, 'session/userId': userId });
      const headers = { Authorization: `Bearer ${token}` };
      await provide({
        email,
        userId,
        /** Calls the API as this user. */
        fetch: (path, options = {}) => request.fetch(API_URL + path, { headers, ...options }),
        async getJson(path) {
          const response = await request.get(API_URL + path, { headers });
          await expect(response).toBeOK();
          return response.json();
        },
      });
    },
    { auto: true },
  ],
});

export { expect };
