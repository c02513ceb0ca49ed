import { getButton, tapButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { enableLargeText, REGULAR_VIEWPORT, SIZES, SMALL_VIEWPORT } from '../support/layouts';
import {
  expectSelectedParcel,
  getParcel,
  openMap,
  openReferenceForm,
  openSearch,
  submitReference,
  typeSearch,
} from '../support/map';
import { goOffline, holdCalls } from '../support/network';
import { createStateSaver, saveScreenshot } from '../support/screenshots';

const TILE_URLS = '**/tiles/parcels/**';
const LAYOUTS = [
  ...SIZES,
  { suffix: '-large-text', viewport: REGULAR_VIEWPORT, hasLargeText: true },
];

for (const { suffix, viewport, hasLargeText } of LAYOUTS) {
  test.describe(hasLargeText ? 'large text' : `${viewport.width} dp`, () => {
    test.use({ viewport });
    if (hasLargeText) test.beforeEach(({ page }) => enableLargeText(page));

    test('map', async ({ page }) => {
      const saveState = createStateSaver(page, suffix);
      await openMap(page);
      await saveState('map-street', 'Touchez une parcelle');
      await tapButton(page, 'Vue aérienne');
      await saveState('map-aerial', 'Vue plan');
      await getParcel(page, '33063000AB0123').click();
      await expectSelectedParcel(page, 'AB 123');
      await saveScreenshot(page, `map-aerial-selected${suffix}`);
      await tapButton(page, 'Vue plan');
      await saveState('map-selected', getButton(page, 'Vue aérienne'));

      await goOffline(page);
      await page.reload();
      await saveState('map-offline', /^Hors ligne/);
      await openSearch(page);
      await saveState('search-recent-offline', 'Bordeaux · AB 123');
      await typeSearch(page, 'bordeaux');
      await saveState('search-offline', 'Pas de connexion');
    });

    test('map failures', async ({ page }) => {
      const saveState = createStateSaver(page, suffix);
      await page.route(TILE_URLS, (route) => route.abort());
      await page.goto('/');
      await saveState('map-tiles-failed', /n’ont pas pu être chargées/);
      await holdCalls(page, TILE_URLS);
      await tapButton(page, 'Réessayer');
      await saveState('map-loading', 'Chargement des parcelles');
      await tapButton(page, 'Me situer');
      await saveState('map-location-denied', 'Zoomez pour voir les parcelles');
      await page.goto('/parcels/33063000ZZ9999');
      await expect(getButton(page, 'Fermer')).toBeVisible();
      await saveScreenshot(page, `map-parcel-not-found${suffix}`);
    });

    test('search', async ({ page }) => {
      const saveState = createStateSaver(page, suffix);
      await openMap(page);
      await openSearch(page);
      await saveState('search-examples', 'Vous pouvez chercher');
      await typeSearch(page, 'zzzzzz');
      await saveState('search-empty', 'Aucun résultat');
      await typeSearch(page, '20004');
      await saveState('search-refused', /2A/);
      await typeSearch(page, '13100 BI 78');
      await saveState('search-parcels', 'Saint-Rémy-de-Provence · BI 78');
      await typeSearch(page, '14 rue des tilleuls');
      await saveState('search-addresses', '14 Rue des Tilleuls');
      await tapButton(page, /^14 Rue des Tilleuls.*Bordeaux/);
      await saveState('map-choice-nearest', /placée sur la voie/);
      await tapButton(page, 'Fermer');

      await openSearch(page);
      await openReferenceForm(page);
      await saveState('search-reference', 'Trouver la parcelle');
      await submitReference(page, '13100', 'BI', '78');
      await expect(page.getByText('Aix-en-Provence')).toBeVisible();
      await saveState('search-reference-ambiguous', /Plusieurs communes/);
      await submitReference(page, '49228', 'ZZ', '9');
      await expect(getParcel(page, '33063000AB0123')).toBeHidden();
      await saveState('search-reference-not-found', /n’a pas de parcelle/);
      await submitReference(page, '49228', 'AL', '104');
      await expect(page.getByText('073 AL 104', { exact: true })).toBeInViewport();
      await saveState('map-choice-prefix', /existe plusieurs fois/);
    });

    test('search while the geocoder fails', async ({ page, dev }) => {
      const saveState = createStateSaver(page, suffix);
      await openMap(page);
      await dev.setFailure('geocoder', '500');
      await openSearch(page);
      await typeSearch(page, 'strasbourg 64 1');
      await saveState('search-partial', /il peut manquer des résultats/);
      await tapButton(page, /^Strasbourg/);
      await saveState('map-numeric-section', 'section 64 n° 1');
    });
  });
}

test.describe('English', () => {
  test.use({ locale: 'en-GB', viewport: SMALL_VIEWPORT });

  test('map and reference form', async ({ page }) => {
    await openMap(page);
    await saveScreenshot(page, 'map-street-small-en');
    await tapButton(page, /^Search for an address/);
    await page.getByRole('radio', { name: 'Reference' }).click();
    await expect(getButton(page, 'Find the parcel')).toBeVisible();
    await saveScreenshot(page, 'search-reference-small-en');
  });
});
