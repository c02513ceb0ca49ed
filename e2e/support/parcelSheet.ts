import { expect, type Page } from '@playwright/test';

import { getButton } from './actions';

export const getBlock = (page: Page, name: 'sales' | 'zoning' | 'risks') =>
  page.getByTestId(`${name}-block`);

export async function expandSheet(page: Page) {
  const button = getButton(page, /^(Agrandir la fiche|Expand the parcel sheet)$/);
  await expect(button).toBeInViewport({ ratio: 1 });
  // While the sheet slides in, `click` would scroll its clipped container, as no finger can.
  await button.dispatchEvent('click');
  await expect(getButton(page, /^(Réduire la fiche|Collapse the parcel sheet)$/)).toBeVisible();
}

export async function openExpandedSheet(page: Page, parcelId: string) {
  await page.goto(`/parcels/${parcelId}`);
  await expandSheet(page);
}

/** The blocks, and their progress bars, mount one frame after the sheet. */
export async function waitForBlocks(page: Page) {
  await expect(getBlock(page, 'risks')).toBeAttached();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
}

/** Scrolls the sheet until the block is at its top. */
export async function scrollToBlock(page: Page, name: Parameters<typeof getBlock>[1]) {
  await getBlock(page, name).evaluate((element) => {
    let container = element.parentElement;
    while (getComputedStyle(container).overflowY !== 'auto') container = container.parentElement;
    container.scrollTop +=
      element.getBoundingClientRect().top - container.getBoundingClientRect().top;
  });
}
