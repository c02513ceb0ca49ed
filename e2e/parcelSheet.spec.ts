import { getButton, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { SMALL_VIEWPORT } from './support/layouts';
import { goOffline } from './support/network';
import {
  expandSheet,
  getBlock,
  openExpandedSheet,
  scrollToBlock,
  waitForBlocks,
} from './support/parcelSheet';

const PARCEL_ID = '33063000AB0123';
const REQUEST_LABEL = 'Demander l’extrait du propriétaire';

test('the sheet shows the sales, zoning and risks of a parcel', async ({ page, user }) => {
  const { totalCount, statistics } = await user.getJson(`/parcels/${PARCEL_ID}/sales`);

  await openExpandedSheet(page, PARCEL_ID);

  await expect(page.getByTestId('parcel-identity')).toContainText('12 rue des Tilleuls');
  const sales = getBlock(page, 'sales');
  const median = statistics[0].medianPricePerM2.toLocaleString('fr');
  await expect(sales).toContainText(`${median} €/m²`);
  await expect(sales.getByTestId('sale-row').first()).toContainText('Cette parcelle');
  await expect(getButton(page, `Voir les ${totalCount} ventes`)).toBeVisible();
  await expect(getBlock(page, 'zoning')).toContainText(/UM6.*Constructible en principe/);
  await expect(page.getByTestId('risk-flood')).toContainText('Rien de recensé');
  await expect(page.getByTestId('risk-clay')).toContainText('Moyen');
  await expect(page.getByTestId('risk-pollution')).toContainText('Faible');
});

test('a block fails alone and recovers on retry', async ({ page, dev }, { repeatEachIndex }) => {
  // The server's cache would hide the failure for a parcel that was opened before.
  const parcelId = `33063000AC0${100 + repeatEachIndex}`;
  await dev.setFailure('zoning', '500');
  await openExpandedSheet(page, parcelId);
  await expect(getBlock(page, 'zoning')).toContainText('Données indisponibles');
  await expect(getBlock(page, 'sales')).toContainText('prix médian');
  await expect(getBlock(page, 'risks')).toContainText('Sols argileux');

  await dev.setFailure('zoning', 'none');
  await tapButton(page, /^Réessayer\s: Urbanisme$/);

  await expect(getBlock(page, 'zoning')).toContainText('Lire le règlement');
});

test('after an offline restart, each block shows its saved data with a date', async ({ page }) => {
  await openExpandedSheet(page, PARCEL_ID);
  await waitForBlocks(page);
  await expect(page.getByText('Données du')).toHaveCount(0);

  await goOffline(page);
  await openExpandedSheet(page, PARCEL_ID);

  await expect(getBlock(page, 'sales')).toContainText(/Données du \d.*prix médian/);
  await expect(getBlock(page, 'zoning')).toContainText(/Données du \d.*UM6/);
  await expect(getBlock(page, 'risks')).toContainText(/Données du \d.*Sols argileux/);
});

test('a parcel in Strasbourg says why it has no sales', async ({ page }) => {
  await openExpandedSheet(page, '67482000640001');

  await expect(getBlock(page, 'sales')).toContainText(/Ventes non publiées ici.*livre foncier/);
});

test('the full list filters sales by type', async ({ page, user }) => {
  const { totalCount } = await user.getJson(`/parcels/${PARCEL_ID}/sales?type=Terrain`);
  await openExpandedSheet(page, PARCEL_ID);
  await tapButton(page, /^Voir les \d+ ventes$/);

  await page.getByRole('radio', { name: `Terrains · ${totalCount}` }).click();

  await expect(page.getByTestId('sale-row')).toHaveText(Array(totalCount).fill(/Terrain · /));
});

test('the sheet is where it was left after a visit to the full list', async ({ page }) => {
  await openExpandedSheet(page, PARCEL_ID);
  await waitForBlocks(page);
  await scrollToBlock(page, 'zoning');
  const initialBox = await getBlock(page, 'zoning').boundingBox();
  // A real click would first scroll the button into view.
  await getButton(page, /^Voir les \d+ ventes$/).dispatchEvent('click');

  await tapButton(page, 'Retour');

  await expect.poll(() => getBlock(page, 'zoning').boundingBox()).toEqual(initialBox);
});

test('collapsing the sheet brings its actions back into view', async ({ page }) => {
  await openExpandedSheet(page, PARCEL_ID);
  await waitForBlocks(page);
  await scrollToBlock(page, 'zoning');
  await expect(getButton(page, 'Surveiller')).not.toBeInViewport();

  await tapButton(page, 'Réduire la fiche');

  await expect(getButton(page, 'Surveiller')).toBeInViewport({ ratio: 1 });
});

test('a sideways drag on the chart inspects sales without moving the sheet', async ({ page }) => {
  await openExpandedSheet(page, PARCEL_ID);
  const chart = page.getByRole('img', { name: /^Graphique des prix/ });
  await chart.hover({ position: { x: 60, y: 60 } });
  const initialBox = await chart.boundingBox();

  await page.mouse.down();
  await page.mouse.move(initialBox.x + 250, initialBox.y + 100, { steps: 20 });

  await expect(page.getByTestId('chart-caption')).toContainText(/€\/m².*20\d\d/);
  expect(await chart.boundingBox()).toEqual(initialBox);
});

test('a downward drag on the chart moves the sheet', async ({ page }) => {
  await openExpandedSheet(page, PARCEL_ID);
  const chart = page.getByRole('img', { name: /^Graphique des prix/ });
  await chart.hover({ position: { x: 60, y: 60 } });
  const initialBox = await chart.boundingBox();

  await page.mouse.down();
  await page.mouse.move(initialBox.x + 60, initialBox.y + 260, { steps: 20 });

  await expect.poll(async () => (await chart.boundingBox()).y).toBeGreaterThan(initialBox.y + 100);
});

test('the request button is in view at both snap points of a small screen', async ({ page }) => {
  await page.setViewportSize(SMALL_VIEWPORT);
  await page.goto(`/parcels/${PARCEL_ID}`);
  await expect(getButton(page, REQUEST_LABEL)).toBeInViewport({ ratio: 1 });

  await expandSheet(page);

  await expect(getButton(page, REQUEST_LABEL)).toBeInViewport({ ratio: 1 });
});
