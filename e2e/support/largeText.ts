import type { Page } from '@playwright/test';

/** Sets the text size to 200 %, from the next page load. */
export async function enableLargeText(page: Page) {
  await page.addInitScript(() => {
    // The script also runs in the PDF viewer's frame, which has no storage.
    if (window === window.top) localStorage.setItem('dev.fontScale', '2');
  });
}
