import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

/** Writes `items` to localStorage before the next page load. Later loads keep the app's changes. */
export async function presetStorage(page: Page, items: Record<string, string>) {
  await page.addInitScript(
    ({ items, presetKey }) => {
      // The script also runs in the PDF viewer's frame, which has no storage.
      if (window !== window.top || sessionStorage.getItem(presetKey)) return;
      sessionStorage.setItem(presetKey, 'applied');
      for (const [key, value] of Object.entries(items)) localStorage.setItem(key, value);
    },
    { items, presetKey: randomUUID() },
  );
}
