import { expect, type Page } from '@playwright/test';
import { addDays } from 'date-fns';
import { randomUUID } from 'node:crypto';

import { openTab } from './actions';

export async function openWatchlist(page: Page) {
  await page.goto('/');
  await openTab(page, 'Veille');
}

/** Subscribes `user` and watches the parcels through the API. */
export async function watchParcels(dev, user, parcelIds: string[]) {
  await dev.subscribe(user.email);
  for (const parcelId of parcelIds) {
    await expect(await user.fetch('/watches', { method: 'POST', data: { parcelId } })).toBeOK();
  }
}

/** Gives the parcel a zone code that it never had, runs the daily job and returns the code. */
export async function changeZone(dev, parcelId: string) {
  const code = `AU${randomUUID().slice(0, 4)}`;
  await dev.setZone(parcelId, code, 'AUc');
  await dev.runDailyJob();
  return code;
}

/** Moves the server's clock past the end of a subscription bought today. */
export async function expireSubscription(dev) {
  await dev.setClock(addDays(new Date(), 35).toISOString());
}
