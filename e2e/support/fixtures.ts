import { test as base, expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { createDevControls } from './devControls';
import { API_URL } from './urls';

// Chromium reports every refused or dropped call, and libraries warn about their own web builds.
const FOREIGN_MESSAGES = [
  /^Failed to load resource/,
  /`useNativeDriver` is not supported/,
  /props\.pointerEvents is deprecated/,
  /"shadow\*" style props are deprecated/,
];

export const test = base.extend({
  dev: async ({ request }, provide) => {
    const dev = createDevControls(request);
    await provide(dev);
    await dev.reset();
  },

  /** A new account with a profile, whose session the page holds from its first load. */
  user: async ({ dev, context, request }, provide) => {
    const email = `camille.${randomUUID().slice(0, 6)}@lopin.example`;
    const { token, userId } = await dev.createAccount(email);
    await context.addInitScript(
      (session) => {
        if (window !== window.top || localStorage.getItem('e2e.hasLaunched')) return;
        localStorage.setItem('e2e.hasLaunched', 'true');
        localStorage.setItem('dev.token', session.token);
        localStorage.setItem('session/userId', session.userId);
      },
      { token, userId },
    );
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
