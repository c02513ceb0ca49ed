import type { Page } from '@playwright/test';

import { API_URL } from './urls';

/** Aborts every API call and reports the device offline, while the app's files stay reachable. */
export async function goOffline(page: Page) {
  const reportOffline = () => {
    Object.defineProperty(navigator, 'onLine', { value: false, configurable: true });
    navigator.connection?.dispatchEvent(new Event('change'));
    window.dispatchEvent(new Event('offline'));
  };
  await page.route(`${API_URL}/**`, (route) => route.abort('internetdisconnected'));
  await page.addInitScript(reportOffline);
  await page.evaluate(reportOffline);
}

/** Aborts the calls to `path` until the returned function is called. */
export async function dropCalls(page: Page, path: string) {
  const dropCall = (route) => route.abort();
  await page.route(API_URL + path, dropCall);
  return () => page.unroute(API_URL + path, dropCall);
}

/** Leaves the calls to `url` pending. The returned function settles them, and all later ones. */
export async function holdCalls(page: Page, url: string | RegExp) {
  let settleCalls: (action: 'continue' | 'abort') => void;
  const action = new Promise<'continue' | 'abort'>((resolve) => (settleCalls = resolve));
  await page.route(url, async (route) => route[await action]());
  return settleCalls;
}

/** Edits the server's responses at `path`, for the cases that the dev data does not have. */
export async function editResponse(page: Page, path: string, edit: (body) => object) {
  await page.route(
    (url) => url.origin === API_URL && url.pathname === path,
    async (route) => {
      const response = await route.fetch();
      await route.fulfill({ response, json: edit(await response.json()) });
    },
  );
}
