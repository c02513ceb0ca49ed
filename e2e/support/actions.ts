import type { Page } from '@playwright/test';

import { API_URL } from './urls';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export async function tapButton(page: Page, name: string | RegExp) {
  await getButton(page, name).click();
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tablist').getByLabel(name).click();
}

/** Cuts the API and tells the app, while the bundler stays reachable for a restart. */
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
