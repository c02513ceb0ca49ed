import { expect, type Page } from '@playwright/test';

import { tapButton } from './actions';

export const getParcel = (page: Page, id: string) => page.getByTestId(`parcel-${id}`);

/** Opens the app, which starts on Bordeaux, and waits for its parcels. */
export async function openMap(page: Page) {
  await page.goto('/');
  await expect(getParcel(page, '33063000AB0123')).toBeVisible();
}

export async function openSearch(page: Page) {
  await tapButton(page, /^Rechercher une adresse/);
}

export async function typeSearch(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Adresse, commune ou parcelle' }).fill(text);
}

export async function openReferenceForm(page: Page) {
  await page.getByRole('radio', { name: 'Référence' }).click();
}

export async function submitReference(
  page: Page,
  commune: string,
  section: string,
  number: string,
) {
  await page.getByRole('textbox', { name: 'Commune', exact: true }).fill(commune);
  await page.getByRole('textbox', { name: 'Section' }).fill(section);
  await page.getByRole('textbox', { name: 'Numéro' }).fill(number);
  await tapButton(page, 'Trouver la parcelle');
}

/** Waits until the camera rests on the highlighted parcel, labelled `reference`. */
export async function expectSelectedParcel(page: Page, reference: string) {
  await expect(page.getByTestId('selected-parcel')).toBeInViewport({ ratio: 1 });
  await expect(
    page.getByTestId('map-frame').getByText(reference, { exact: true }),
  ).toBeInViewport();
}
