import type { Page } from '@playwright/test';

/** Sets the text size to 200 %, from the next page load. */
export async function enableLargeText(page: Page) {
  await page.addInitScript(() => localStorage.setItem('dev.fontScale', '2'));
}
