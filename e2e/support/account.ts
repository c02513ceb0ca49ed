import { expect, type Page } from '@playwright/test';
import { addDays } from 'date-fns';
import { randomUUID } from 'node:crypto';

import { openTab, tapButton } from './actions';
import { API_URL } from './urls';

export async function openAccount(page: Page) {
  await page.goto('/');
  await openTab(page, 'Compte');
}

export async function openCredits(page: Page) {
  await openAccount(page);
  await tapButton(page, 'Ajouter une demande');
}

export async function openWatchlist(page: Page) {
  await page.goto('/');
  await openTab(page, 'Veille');
}

/** Ends the purchase or the video that the sandbox is showing. */
export async function answerSandbox(page: Page, answer: 'succeed' | 'cancel' | 'fail') {
  await page.getByTestId(`sandbox-${answer}`).click();
  await expect(page.getByTestId(`sandbox-${answer}`)).toBeHidden();
}

/** Drops the calls to `path` until the returned function is called. */
export async function dropCalls(page: Page, path: string) {
  const dropCall = (route) => route.abort();
  await page.route(API_URL + path, dropCall);
  return () => page.unroute(API_URL + path, dropCall);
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
export const lapseSubscription = (dev) => dev.setClock(addDays(new Date(), 35).toISOString());

export async function reachWeeklyLimit(dev, user) {
  for (let daysAgo = 1; daysAgo <= 5; daysAgo++) {
    await dev.createRequest(user.email, { parcelId: `33063000AB015${daysAgo}`, daysAgo });
  }
}
