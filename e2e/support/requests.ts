import { expect, type Page } from '@playwright/test';

import { tapButton } from './actions';
import { startRequest } from './wizard';

/** A parcel for each kind of office. */
export const PARCEL_IDS = {
  postal: '33063000AB0123',
  email: '01053000AD0048',
  bouncing: '02408000AC0007',
  withoutOffice: '05061000AB0012',
  withSeveralOffices: '69384000AV0059',
};

export const NOTIFIED_REQUEST = {
  parcelId: PARCEL_IDS.postal,
  daysAgo: 20,
  steps: ['posted', 'taken_in_charge', 'notified'],
};

export const EMPTY_LIST_TEXT = 'Aucune demande : choisissez une parcelle sur la carte.';

/** Files one request for each age, on distinct Bordeaux parcels. */
export async function createPastRequests(dev, email: string, agesInDays: number[]) {
  for (const [index, daysAgo] of agesInDays.entries()) {
    await dev.createRequest(email, { parcelId: `33063000AB00${10 + index}`, daysAgo });
  }
}

export async function reachWeeklyLimit(dev, email: string) {
  await createPastRequests(dev, email, [5, 4, 3, 2, 1]);
}

/** Waits for the status in the summary of Request Detail. */
export async function expectStatus(page: Page, label: string) {
  await expect(page.getByTestId('request-status')).toContainText(label);
}

/** Opens the wizard from the parcel's sheet, which saves a draft, and restarts the app. */
export async function createDraft(page: Page, parcelId: string) {
  await startRequest(page, parcelId);
  await page.goto('/');
}

/** Takes `count` pictures from a screen that offers the camera, and returns to it. */
export async function takePhotos(page: Page, count: number) {
  await tapButton(page, /Photographier la réponse/);
  for (let number = 1; number <= count; number++) {
    await tapButton(page, 'Prendre la photo');
    await expect(page.getByText(new RegExp(`^${number} photos? enregistrées?`))).toBeVisible();
  }
  await tapButton(page, 'Terminé');
}
