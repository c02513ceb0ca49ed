import { getButton, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';
import {
  expectSelectedParcel,
  getParcel,
  openMap,
  openReferenceForm,
  openSearch,
  submitReference,
  typeSearch,
} from './support/map';
import { goOffline } from './support/network';

/** The app draws a tile before the browser has stored it. */
function isParcelStored(page, parcelId: string) {
  return page.evaluate(async (id) => {
    const responses = await (await caches.open('tiles')).matchAll();
    const texts = await Promise.all(responses.map((response) => response.text()));
    return texts.some((text) => text.includes(id));
  }, parcelId);
}

test.beforeEach(({ page }) => openMap(page));

test('a tap opens the sheet of a parcel', async ({ page }) => {
  await getParcel(page, '33063000AB0123').click();

  await expectSelectedParcel(page, 'AB 123');
  await expect(page.getByTestId('parcel-identity')).toContainText('33063000AB0123');
});

test('a drag loads the parcels of the next streets', async ({ page }) => {
  const parcels = page.getByTestId(/^parcel-33063000/);
  const listIds = () => parcels.evaluateAll((nodes) => nodes.map((node) => node.dataset.testid));
  const initialIds = await listIds();

  await page.mouse.move(370, 400);
  await page.mouse.down();
  await page.mouse.move(20, 400, { steps: 3 });
  await page.mouse.up();

  await expect(getParcel(page, '33063000AB0123')).toBeHidden();
  await expect
    .poll(async () => (await listIds()).some((id) => !initialIds.includes(id)))
    .toBe(true);
});

test('a failed banner moves no control', async ({ page }) => {
  await expect(page.getByTestId('ad-banner')).toBeVisible();
  const expectedBox = await getButton(page, 'Me situer').boundingBox();

  await page.evaluate(() => localStorage.setItem('dev.adBanner', 'failed'));
  await openMap(page);

  await expect(page.getByTestId('ad-banner')).toBeHidden();
  expect(await getButton(page, 'Me situer').boundingBox()).toEqual(expectedBox);
});

test('a denied location centres France, and search still works', async ({ page }) => {
  await tapButton(page, 'Me situer');
  await expect(page.getByTestId('france-outline')).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, 'Ouvrir les réglages')).toBeVisible();

  await openSearch(page);
  await typeSearch(page, 'Gap AB 12');
  await tapButton(page, /^Gap · AB 12/);

  await expectSelectedParcel(page, 'AB 12');
});

test('a viewed parcel opens after an offline restart', async ({ page }) => {
  await expect(page.getByText('Touchez une parcelle')).toBeVisible();
  await expect.poll(() => isParcelStored(page, '33063000AB0123')).toBe(true);
  await goOffline(page);
  await page.reload();
  await expect(page.getByText(/^Hors ligne/)).toBeVisible();

  await getParcel(page, '33063000AB0123').click();

  await expectSelectedParcel(page, 'AB 123');
  await expect(page.getByText(/^642\sm²$/)).toBeInViewport();
});

test.describe('search', () => {
  test.beforeEach(({ page }) => openSearch(page));

  test('check 2: a commune code, section and number open the parcel', async ({ page }) => {
    await openReferenceForm(page);

    await submitReference(page, '33063', 'AB', '0123');

    await expectSelectedParcel(page, 'AB 123');
    await expect(page.getByText(/^642\sm²$/)).toBeInViewport();
  });

  test('each spelling of a reference finds the same parcel', async ({ page }) => {
    const spellings = ['33063 AB 123', '33063000ab0123', '33063-000-AB-0123', 'Bordeaux AB 123'];
    for (const spelling of spellings) {
      await typeSearch(page, spelling);
      await expect(page.getByLabel('Recherche en cours')).toBeHidden();

      await expect(getButton(page, /^Bordeaux · AB 123/)).toBeVisible();
    }
  });

  test('an address opens its parcel', async ({ page }) => {
    await typeSearch(page, '12 rue des tilleuls laon');
    await tapButton(page, /^12 Rue des Tilleuls.*Laon/);

    await expectSelectedParcel(page, 'AC 7');
  });

  test('an address on the road offers the nearest parcels', async ({ page }) => {
    await typeSearch(page, '14 rue des tilleuls bordeaux');
    await tapButton(page, /^14 Rue des Tilleuls.*Bordeaux/);

    await expect(page.getByText(/placée sur la voie/)).toBeVisible();
    await expect(page.getByTestId('candidate-parcel').first()).toBeInViewport();
    await expect(page.getByTestId('selected-parcel')).toBeHidden();
  });

  test('a tap on a commune at low zoom zooms to its parcels', async ({ page }) => {
    await typeSearch(page, 'perouges');
    await tapButton(page, /^Pérouges/);
    await expect(page.getByText('Zoomez pour voir les parcelles')).toBeVisible();

    await page.getByTestId('map').click();

    await expect(getParcel(page, '012900000B0712')).toBeInViewport();
  });

  test('a number that is a postcode and an INSEE code offers both communes', async ({ page }) => {
    await typeSearch(page, '13100 BI 78');

    await expect(getButton(page, /^Aix-en-Provence · BI 78/)).toBeVisible();
    await expect(getButton(page, /^Saint-Rémy-de-Provence · BI 78/)).toBeVisible();
  });

  test('a code that starts with 20 explains the Corsican codes', async ({ page }) => {
    await typeSearch(page, '20004');

    await expect(page.getByRole('alert')).toHaveText(/2A.*2B/);
  });

  test('a reference under two prefixes lets the user choose', async ({ page }) => {
    await openReferenceForm(page);
    await submitReference(page, '49228', 'AL', '104');

    await tapButton(page, /Préfixe 073/);

    await expectSelectedParcel(page, '073 AL 104');
  });

  test('text that matches nothing says so', async ({ page }) => {
    await typeSearch(page, 'zzzzzz');

    await expect(page.getByText('Aucun résultat')).toBeVisible();
  });
});
