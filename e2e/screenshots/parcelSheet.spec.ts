import { addMinutes } from 'date-fns';

import { getButton, tapButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { enableLargeText, SMALL_VIEWPORT } from '../support/layouts';
import { editResponse, goOffline, holdCalls } from '../support/network';
import {
  expandSheet,
  getBlock,
  openExpandedSheet,
  scrollToBlock,
  waitForBlocks,
} from '../support/parcelSheet';
import { saveScreenshot } from '../support/screenshots';
import { API_URL } from '../support/urls';

const PARCEL_ID = '33063000AB0123';
const PARCEL_PATH = `/parcels/${PARCEL_ID}`;
const BLOCK_URL = new RegExp(`^${API_URL}/parcels/\\w+/(address|sales|zoning|risks)`);
const SHOW_ALL_LABEL = /^(Voir les|See all) \d+/;

async function saveBlock(page, block, name) {
  await waitForBlocks(page);
  await scrollToBlock(page, block);
  await saveScreenshot(page, `sheet-${name}`);
}

async function saveSheetStates(page, suffix) {
  await page.goto(PARCEL_PATH);
  await expect(getButton(page, SHOW_ALL_LABEL)).toBeVisible();
  await saveScreenshot(page, `sheet-low${suffix}`);
  await expandSheet(page);
  await saveScreenshot(page, `sheet-full${suffix}`);
  await scrollToBlock(page, 'sales');
  await getBlock(page, 'sales').getByRole('img').first().click();
  await expect(page.getByTestId('chart-caption')).toContainText(/20\d\d/);
  await saveBlock(page, 'sales', `sales${suffix}`);
  await saveBlock(page, 'zoning', `zoning${suffix}`);
  await saveBlock(page, 'risks', `risks${suffix}`);
  await tapButton(page, SHOW_ALL_LABEL);
  await expect(page.getByTestId('sales-list')).toBeVisible();
  await saveScreenshot(page, `sales-list${suffix}`);
}

test('filled', async ({ page }) => {
  await saveSheetStates(page, '');
  await page.getByRole('radio', { name: /^Terrains/ }).click();
  await expect(page.getByTestId('sale-row').first()).toContainText('Terrain · ');
  await saveScreenshot(page, 'sales-list-filtered');
});

test('small screen with long names and an unknown area', async ({ page }) => {
  await page.setViewportSize(SMALL_VIEWPORT);
  await editResponse(page, PARCEL_PATH, (parcel) => ({
    ...parcel,
    communeName: 'Saint-Remy-en-Bouzemont-Saint-Genest-et-Isson',
    departmentName: 'Alpes-de-Haute-Provence',
    areaM2: undefined,
  }));
  await editResponse(page, `${PARCEL_PATH}/address`, () => ({
    nearestAddress: '1250 bis avenue du Maréchal Jean de Lattre de Tassigny',
  }));
  await saveSheetStates(page, '-small');
});

test('large text', async ({ page }) => {
  await enableLargeText(page);
  await saveSheetStates(page, '-large-text');
});

test.describe('in English', () => {
  test.use({ locale: 'en-GB' });
  test('filled', ({ page }) => saveSheetStates(page, '-english'));
});

test('loading, then unavailable', async ({ page }) => {
  const settleCalls = await holdCalls(page, BLOCK_URL);
  await openExpandedSheet(page, PARCEL_ID);
  await expect(page.getByRole('progressbar')).toHaveCount(3);
  await saveScreenshot(page, 'sheet-loading');

  settleCalls('abort');
  await expect(page.getByText('Données indisponibles')).toHaveCount(3);
  await saveScreenshot(page, 'sheet-unavailable');
});

test('sales list: loading, then failed', async ({ page }) => {
  const settleCalls = await holdCalls(page, /\/sales\?.*offset=/);
  await openExpandedSheet(page, PARCEL_ID);
  await tapButton(page, SHOW_ALL_LABEL);
  await page.getByRole('radio', { name: /^Terrains/ }).click();
  await expect(page.getByRole('progressbar')).toBeInViewport();
  await saveScreenshot(page, 'sales-list-loading');

  settleCalls('abort');
  await expect(getButton(page, 'Réessayer')).toBeInViewport();
  await saveScreenshot(page, 'sales-list-failed');
});

test('sales list: emptied by a refresh', async ({ page }) => {
  await openExpandedSheet(page, PARCEL_ID);
  await expect(getButton(page, SHOW_ALL_LABEL)).toBeVisible();
  await editResponse(page, `${PARCEL_PATH}/sales`, SALES_CASES.empty.edit);
  // The list refreshes the overview only when it is stale.
  await page.clock.setSystemTime(addMinutes(new Date(), 5));
  await tapButton(page, SHOW_ALL_LABEL);
  await expect(page.getByRole('heading', { name: 'Aucune vente à proximité' })).toBeInViewport();
  await saveScreenshot(page, 'sales-list-empty');
});

test('watched, then offline', async ({ page, dev, user }) => {
  await dev.subscribe(user.email);
  await page.goto(PARCEL_PATH);
  await tapButton(page, 'Surveiller');
  await expect(getButton(page, /^Surveillée/)).toBeVisible();
  await waitForBlocks(page);
  await saveScreenshot(page, 'sheet-watched');

  await goOffline(page);
  await openExpandedSheet(page, PARCEL_ID);
  await expect(page.getByText('Données du')).toHaveCount(3);
  await saveScreenshot(page, 'sheet-offline');
  await saveBlock(page, 'zoning', 'offline-zoning');
  await tapButton(page, SHOW_ALL_LABEL);
  await page.getByRole('radio', { name: /^Terrains/ }).click();
  await expect(getButton(page, 'Réessayer')).toBeVisible();
  await saveScreenshot(page, 'sales-list-offline');
});

const TOWN_CASES = [
  ['split', '33063000AB0130', 'zoning', 'à cheval sur 2 zones'],
  ['point-only', '33063000AB0140', 'zoning', 'un seul point'],
  ['natural', '33063000AB0124', 'zoning', 'Non constructible en principe'],
  ['conditional', '012900000B0712', 'zoning', 'Constructible sous conditions'],
  ['communal-map', '480920000A0315', 'zoning', 'carte communale'],
  ['national-rules', '05061000AB0012', 'zoning', 'Règles nationales'],
  ['no-plan', '49228000AL0104', 'zoning', 'Aucun plan en ligne'],
  ['not-covered', '67482000640001', 'sales', 'livre foncier'],
  ['no-price', '33063000AB0124', 'sales', 'Prix non publié'],
  ['flood-frequent', '33063000AB0210', 'risks', 'crue fréquente'],
  ['flood-medium', '33063000AB0215', 'risks', 'une fois par siècle'],
  ['flood-rare', '33063000AC0017', 'risks', 'crue rare'],
  ['flood-plan', '2A0040000A1162', 'risks', 'dans une zone du plan'],
  ['flood-commune', '69384000AV0059', 'risks', 'hors des zones cartographiées'],
  ['flood-no-map', '02408000AC0007', 'risks', 'sans carte en ligne'],
  ['pollution-high', '67482000640001', 'risks', 'réglementé par l’État'],
] as const;

for (const [name, parcelId, block, expectedText] of TOWN_CASES) {
  test(`${block}: ${name}`, async ({ page }) => {
    await openExpandedSheet(page, parcelId);
    await expect(getBlock(page, block)).toContainText(expectedText);
    await saveBlock(page, block, `${block}-${name}`);
  });
}

const SALES_CASES = {
  empty: {
    expectedText: 'Aucune vente à proximité',
    edit: (body) => ({ ...body, totalCount: 0, sales: [], statistics: [] }),
  },
  'no-median': {
    expectedText: 'Pas de prix au m²',
    edit: (body) => ({
      ...body,
      statistics: body.statistics.filter(({ type }) => type === 'Terrain'),
    }),
  },
  few: {
    expectedText: 'Trop peu de ventes',
    edit: ({ sales, statistics, ...body }) => ({
      ...body,
      totalCount: 2,
      statistics: [{ ...statistics[0], pricedCount: 1 }],
      sales: [
        { ...sales[1], isBulk: true, unitCount: 6, pricePerM2: undefined },
        { ...sales[2], type: 'Autre', builtAreaM2: undefined, pricePerM2: undefined },
      ],
    }),
  },
};

for (const [name, { expectedText, edit }] of Object.entries(SALES_CASES)) {
  test(`sales: ${name}`, async ({ page }) => {
    await editResponse(page, `${PARCEL_PATH}/sales`, edit);
    await openExpandedSheet(page, PARCEL_ID);
    await expect(getBlock(page, 'sales')).toContainText(expectedText);
    await saveBlock(page, 'sales', `sales-${name}`);
  });
}

test('zoning: stale, with the rarer categories', async ({ page }) => {
  const zones = [
    ['2AU', 'future_urban_blocked', 'not_buildable'],
    ['A', 'agricultural', 'not_buildable'],
    ['Nh', 'limited', 'conditional'],
    ['ZCa', 'business_sector', 'conditional'],
    ['ZnC', 'closed_sector', 'not_buildable'],
    ['UP1*1L30', 'other', 'unknown'],
  ].map(([code, category, buildability]) => ({
    code,
    label: '',
    category,
    buildability,
    sharePercent: 16,
  }));
  await editResponse(page, `${PARCEL_PATH}/zoning`, (zoning) => ({
    ...zoning,
    zones,
    buildability: 'mixed',
    isStale: true,
  }));
  await openExpandedSheet(page, PARCEL_ID);
  await expect(getBlock(page, 'zoning')).toContainText('Données du');
  await saveBlock(page, 'zoning', 'zoning-stale');
});

test('risks: one source fails', async ({ page }) => {
  await editResponse(page, `${PARCEL_PATH}/risks`, (risks) => ({
    ...risks,
    flood: { level: 'unknown', scope: 'parcel', basis: 'provider_failure' },
    clay: { level: 'unknown', scope: 'parcel', basis: 'not_mapped' },
  }));
  await openExpandedSheet(page, PARCEL_ID);
  await expect(getButton(page, /^Réessayer\s: Risques$/)).toBeVisible();
  await saveBlock(page, 'risks', 'risks-partial');
});
