import { answerSandbox, getButton, openTab, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { expectSelectedParcel } from './support/map';
import { goOffline } from './support/network';
import { presetStorage } from './support/storage';
import { API_URL } from './support/urls';
import { changeZone, expireSubscription, openWatchlist, watchParcels } from './support/watch';

const PARCEL_ID = '33063000AB0150';
const UNWATCH_LABEL = 'Ne plus surveiller Bordeaux · AB 150';

const getWatchRow = (page) => getButton(page, /^Bordeaux · AB 150 Vérifiée/);
const listWatches = async (user) => (await user.getJson('/watches')).watches;

test('check 10: a parcel is watched once the user subscribes', async ({ page, user }) => {
  await page.goto(`/parcels/${PARCEL_ID}`);
  await tapButton(page, 'Surveiller');
  await expect(page.getByText(/2,99\s€ par mois/)).toBeVisible();
  await tapButton(page, 'S’abonner');
  await answerSandbox(page, 'succeed');
  await expect(getButton(page, /^Surveillée/)).toBeVisible();
  await openWatchlist(page);

  await expect(getWatchRow(page)).toBeVisible();
  expect(await listWatches(user)).toMatchObject([{ parcelId: PARCEL_ID, active: true }]);
});

test('check 11: a zoning change sends a push and an alert', async ({ page, user, dev }) => {
  await dev.subscribe(user.email);
  await page.goto(`/parcels/${PARCEL_ID}`);
  const registration = page.waitForResponse(`${API_URL}/me/push-token`);
  await tapButton(page, 'Surveiller');
  await registration;
  await openWatchlist(page);
  await expect(getWatchRow(page)).toBeVisible();

  const code = await changeZone(dev, PARCEL_ID);

  await expect(page.getByTestId('push-banner')).toContainText(`devient ${code}`);
  await expect(
    getButton(page, new RegExp(`^Non lue, Le zonage a changé.*${code}`, 's')),
  ).toBeVisible();
  await page.getByTestId('push-banner').click();
  await expectSelectedParcel(page, 'AB 150');
});

test('a tap on a push that launches the app opens its parcel', async ({ page }) => {
  await presetStorage(page, { 'dev.launchUrl': `lopin://parcels/${PARCEL_ID}` });
  await page.goto('/');

  await expectSelectedParcel(page, 'AB 150');
});

test('a cancelled or failed subscription grants nothing', async ({ page, user }) => {
  await openWatchlist(page);
  await tapButton(page, 'S’abonner');
  await answerSandbox(page, 'cancel');
  await tapButton(page, 'S’abonner');
  await answerSandbox(page, 'fail');

  await expect(page.getByRole('alert')).toHaveText(/n’a pas abouti/);
  expect((await user.getJson('/me')).entitlement).toEqual({ watchActive: false });
});

test('a tap on an alert opens its parcel and marks it read', async ({ page, user, dev }) => {
  await watchParcels(dev, user, [PARCEL_ID]);
  await changeZone(dev, PARCEL_ID);
  await page.goto('/');
  await tapButton(page, 'Alertes, 1 non lue');
  await tapButton(page, /^Non lue/);

  await expectSelectedParcel(page, 'AB 150');
  await expect.poll(async () => (await user.getJson('/alerts')).unreadCount).toBe(0);
});

test('undoing an unwatch keeps the watch and its alerts', async ({ page, user, dev }) => {
  await watchParcels(dev, user, [PARCEL_ID]);
  await changeZone(dev, PARCEL_ID);
  await openWatchlist(page);
  await tapButton(page, UNWATCH_LABEL);
  await expect(page.getByText('Aucune parcelle surveillée')).toBeVisible();
  await tapButton(page, 'Annuler');

  await expect(getWatchRow(page)).toBeVisible();
  await expect(getButton(page, /^Non lue/)).toBeVisible();
  expect((await user.getJson('/alerts')).totalCount).toBe(1);
});

test('an unwatch reaches the server when the undo expires', async ({ page, user, dev }) => {
  await watchParcels(dev, user, [PARCEL_ID]);
  await openWatchlist(page);
  await tapButton(page, UNWATCH_LABEL);

  await expect.poll(() => listWatches(user)).toEqual([]);
});

test('watches and alerts open offline', async ({ page, user, dev }) => {
  await watchParcels(dev, user, [PARCEL_ID]);
  await changeZone(dev, PARCEL_ID);
  await openWatchlist(page);
  await expect(getWatchRow(page)).toBeVisible();
  await goOffline(page);
  await page.reload();
  await openTab(page, 'Veille');

  await expect(getWatchRow(page)).toBeVisible();
  await expect(getButton(page, /^Non lue/)).toBeVisible();
});

test('a lapsed watch is paused until the user renews', async ({ page, user, dev }) => {
  await watchParcels(dev, user, [PARCEL_ID]);
  await expireSubscription(dev);
  await openWatchlist(page);
  await expect(page.getByText(/^En pause/)).toBeVisible();
  await tapButton(page, 'Renouveler l’abonnement');
  await tapButton(page, 'S’abonner');
  await answerSandbox(page, 'succeed');

  await expect(getWatchRow(page)).toBeVisible();
});

test('a renewal by the store reaches the server at launch', async ({ page, user, dev }) => {
  await watchParcels(dev, user, [PARCEL_ID]);
  await expireSubscription(dev);
  const { receipt } = await dev.buyProduct('watch_monthly');
  await presetStorage(page, { 'dev.receipts': JSON.stringify([receipt]) });
  await openWatchlist(page);

  await expect(getWatchRow(page)).toBeVisible();
  expect((await user.getJson('/me')).entitlement.watchActive).toBe(true);
});
