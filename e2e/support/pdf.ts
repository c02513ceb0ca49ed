import { expect } from '@playwright/test';

/** Chromium's viewer is blank at first, and the PNG of a blank view is small. */
export async function waitForPdf(page) {
  const MIN_PAGE_BYTES = 10_000;
  const getByteCount = async () => (await page.getByTestId('pdf-view').screenshot()).length;
  await expect.poll(getByteCount).toBeGreaterThan(MIN_PAGE_BYTES);
}
