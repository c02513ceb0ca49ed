import type { Page } from '@playwright/test';

import { presetStorage } from './storage';

export const REGULAR_VIEWPORT = { width: 390, height: 844 };
export const SMALL_VIEWPORT = { width: 320, height: 568 };

/** `suffix` ends the names of the screenshots taken at that size. */
export const SIZES = [
  { suffix: '', viewport: REGULAR_VIEWPORT },
  { suffix: '-small', viewport: SMALL_VIEWPORT },
];

/** Sets the text size to 200 %, from the next page load. */
export async function enableLargeText(page: Page) {
  await presetStorage(page, { 'dev.fontScale': '2' });
}
