import { getButton, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { REGULAR_VIEWPORT } from './support/layouts';
import { NOTIFIED_REQUEST, PARCEL_IDS, takePhotos } from './support/requests';

/** Counts hidden elements too, such as those of the screens below the current one. */
async function expectNoPriceMounted(page) {
  await expect(page.getByTestId('reply-photo').last()).toBeVisible();
  expect(await page.locator('#root').textContent()).not.toContain('€');
}

async function exportAccount(user) {
  const { exported_at: _, ...data } = await user.getJson('/me/export');
  return data;
}

test('check 9: a reply photo is never uploaded or shown with a price', async ({
  page,
  user,
  dev,
}) => {
  await dev.createRequest(user.email, NOTIFIED_REQUEST);
  await page.goto(`/parcels/${PARCEL_IDS.postal}`);
  await expect(page.getByTestId('sales-block')).toContainText('€');
  const dataBefore = await exportAccount(user);
  const calls = [];
  page.on('request', (call) => call.url().startsWith('http') && calls.push(call));

  await tapButton(page, /^Réponses/);
  await page.getByTestId('request-card').click();
  await takePhotos(page, 1);
  await expectNoPriceMounted(page);
  await tapButton(page, 'Retour');
  await expectNoPriceMounted(page);
  await tapButton(page, /^Photo 1,/);
  await expect(page.getByText('Photo 1 sur 1')).toBeVisible();
  await expectNoPriceMounted(page);

  expect(await exportAccount(user)).toEqual(dataBefore);
  expect(calls.length).toBeGreaterThan(0);
  const callsWithPayload = calls.filter((call) => call.postDataBuffer() || call.url().length > 500);
  expect(callsWithPayload.map((call) => call.url())).toEqual([]);
});

test('prices return to the sheet once no photo is mounted', async ({ page, user, dev }) => {
  await dev.createRequest(user.email, NOTIFIED_REQUEST);
  await page.goto(`/parcels/${PARCEL_IDS.postal}`);
  await tapButton(page, /^Réponses/);
  await takePhotos(page, 1);

  await tapButton(page, 'Retour');

  await expect(page.getByTestId('sales-block')).toContainText('€');
  await expect(page.getByTestId('reply-photo')).toHaveCount(0);
});

test('a photo from the library is still there after a restart', async ({ page, user, dev }) => {
  const { id } = await dev.createRequest(user.email, NOTIFIED_REQUEST);
  await page.goto(`/requests/${id}`);
  const chooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Choisir dans la galerie');
  await (await chooser).setFiles('assets/icon.png');
  await expect(getButton(page, /^Photo 1,/)).toBeVisible();

  await page.goto(`/requests/${id}`);

  await expect(getButton(page, /^Photo 1,/)).toBeVisible();
});

test('a double tap zooms the photo in, then out', async ({ page, user, dev }) => {
  const { id } = await dev.createRequest(user.email, NOTIFIED_REQUEST);
  await page.goto(`/requests/${id}`);
  await takePhotos(page, 1);
  await tapButton(page, /^Photo 1,/);
  const frame = page.getByRole('img', { name: /^Photo 1,/ });
  const getPhotoWidth = async () => (await frame.getByTestId('reply-photo').boundingBox()).width;

  await frame.dblclick();
  await expect.poll(getPhotoWidth).toBe(REGULAR_VIEWPORT.width * 2.5);

  await frame.dblclick();
  await expect.poll(getPhotoWidth).toBe(REGULAR_VIEWPORT.width);
});

test('the viewer deletes the photo that was swiped to', async ({ page, user, dev }) => {
  const { id } = await dev.createRequest(user.email, NOTIFIED_REQUEST);
  const listFiles = () =>
    page.evaluate(() => Object.keys(localStorage).filter((key) => key.startsWith('dev.photo.')));
  await page.goto(`/requests/${id}`);
  await takePhotos(page, 1);
  const firstFiles = await listFiles();
  await takePhotos(page, 1);
  await tapButton(page, /^Photo 1,/);

  await page.getByRole('img', { name: /^Photo 1,/ }).hover();
  await page.mouse.wheel(REGULAR_VIEWPORT.width, 0);
  await expect(page.getByText('Photo 2 sur 2')).toBeVisible();
  await tapButton(page, 'Supprimer la photo');
  await tapButton(page, 'Supprimer');

  await expect(page.getByText('Photo 1 sur 1')).toBeVisible();
  expect(await listFiles()).toEqual(firstFiles);
});
