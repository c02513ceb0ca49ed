import { expect, type Locator, type Page } from '@playwright/test';

import { saveScreenshot, SMALL_VIEWPORT } from './screenshots';

export const SIZES = [
  { suffix: '', viewport: { width: 390, height: 844 } },
  { suffix: '-small', viewport: SMALL_VIEWPORT },
];

/** Returns a function that waits for the text or the element of a state, then takes its picture. */
export function createStateSaver(page: Page, suffix = '') {
  return async (name: string, marker: string | RegExp | Locator) => {
    const isText = typeof marker === 'string' || marker instanceof RegExp;
    const locator = (isText ? page.getByText(marker) : marker).filter({ visible: true }).last();
    await locator.scrollIntoViewIfNeeded();
    await expect(locator).toBeInViewport();
    await saveScreenshot(page, name + suffix);
  };
}
