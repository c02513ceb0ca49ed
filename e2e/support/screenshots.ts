import type { Page } from '@playwright/test';

const HIDE_REFRESH_BADGE = '.__expo_fast_refresh { display: none !important; }';

/** Writes build/screenshots/<name>.png, once two captures in a row show that nothing moves. */
export async function saveScreenshot(page: Page, name: string) {
  const MAX_CAPTURE_COUNT = 10;
  let previous = Buffer.alloc(0);
  for (let count = 0; count < MAX_CAPTURE_COUNT; count++) {
    const current = await page.screenshot({
      path: `build/screenshots/${name}.png`,
      style: HIDE_REFRESH_BADGE,
    });
    if (current.equals(previous)) return;
    previous = current;
  }
}

export const SMALL_VIEWPORT = { width: 320, height: 568 };
