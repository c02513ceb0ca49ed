import { expect, type Locator, type Page } from '@playwright/test';

/** A loading state never stops moving, so its last capture is kept. */
const MAX_CAPTURE_COUNT = 10;
const MIN_PDF_CAPTURE_BYTES = 10_000;

/** Writes build/screenshots/<name>.png, once two captures in a row show that nothing moves. */
export async function saveScreenshot(page: Page, name: string) {
  let previous = Buffer.alloc(0);
  for (let count = 0; count < MAX_CAPTURE_COUNT; count++) {
    const current = await page.screenshot({ path: `build/screenshots/${name}.png` });
    if (current.equals(previous)) return;
    previous = current;
  }
}

/** Returns a function that scrolls to the text or the element of a state, then saves a screenshot. */
export function createStateSaver(page: Page, suffix = '') {
  return async (name: string, marker: string | RegExp | Locator) => {
    const isText = typeof marker === 'string' || marker instanceof RegExp;
    const locator = (isText ? page.getByText(marker) : marker).filter({ visible: true }).last();
    await locator.scrollIntoViewIfNeeded();
    await expect(locator).toBeInViewport();
    await saveScreenshot(page, name + suffix);
  };
}

/** Chromium's viewer is blank at first, and the PNG of a blank view is small. */
export async function waitForPdf(page: Page) {
  const getByteCount = async () => (await page.getByTestId('pdf-view').screenshot()).length;
  await expect.poll(getByteCount).toBeGreaterThan(MIN_PDF_CAPTURE_BYTES);
}
