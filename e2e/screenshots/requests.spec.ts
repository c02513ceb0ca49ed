import { openTab, tapButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { enableLargeText, SMALL_VIEWPORT } from '../support/layouts';
import { editResponse, goOffline } from '../support/network';
import { createDraft, EMPTY_LIST_TEXT, expectStatus, PARCEL_IDS } from '../support/requests';
import { saveScreenshot, waitForPdf } from '../support/screenshots';
import { API_URL } from '../support/urls';

const LIST_URL = `${API_URL}/requests?*`;
const FAILURE = { status: 500, json: { code: 'internal', message: 'Une erreur est survenue.' } };

/** Oldest first, and within the legal limits. */
const REQUESTS = [
  {
    name: 'notified',
    chip: 'Reçue',
    rowText: 'Marvejols',
    parcelId: '480920000A0315',
    daysAgo: 60,
    reason: 'inheritance',
    steps: ['taken_in_charge', 'notified'],
  },
  {
    name: 'overdue',
    chip: 'Sans réponse',
    rowText: 'Pérouges',
    parcelId: '012900000B0712',
    daysAgo: 40,
    reason: 'access',
  },
  {
    name: 'taken-in-charge',
    chip: 'En cours',
    rowText: 'Strasbourg',
    parcelId: '67482000640001',
    daysAgo: 20,
    reason: 'works',
    steps: ['taken_in_charge'],
  },
  {
    name: 'posted',
    chip: 'Postée',
    rowText: 'AB 124',
    parcelId: '33063000AB0124',
    daysAgo: 15,
    reason: 'dispute',
    steps: ['posted'],
  },
  {
    name: 'delivered',
    chip: 'Remise',
    rowText: 'AD 48',
    parcelId: PARCEL_IDS.email,
    daysAgo: 5,
    reason: 'purchase',
  },
  {
    name: 'failed',
    chip: 'Non remise',
    rowText: 'Laon',
    parcelId: PARCEL_IDS.bouncing,
    daysAgo: 2,
  },
  {
    name: 'no-office',
    chip: 'À poster',
    rowText: 'Gap',
    parcelId: PARCEL_IDS.withoutOffice,
    daysAgo: 1,
  },
  { name: 'ready-to-post', chip: 'À poster', rowText: 'AB 123', parcelId: PARCEL_IDS.postal },
];

async function createRequests(dev, email) {
  for (const { parcelId, daysAgo, reason, steps } of REQUESTS) {
    await dev.createRequest(email, { parcelId, daysAgo, reason, steps });
  }
}

async function openRequest(page, text) {
  await page.getByTestId('request-card').filter({ hasText: text }).click();
}

test('list without requests', async ({ page }) => {
  const heldRoute = new Promise((resolve) => page.route(LIST_URL, resolve, { times: 1 }));
  await page.goto('/');
  await openTab(page, 'Demandes');
  await expect(page.getByTestId('request-list').getByRole('progressbar')).toBeVisible();
  await saveScreenshot(page, 'requests-loading');

  await page.route(LIST_URL, (route) => route.fulfill(FAILURE), { times: 1 });
  await (await heldRoute).fulfill(FAILURE);
  await expect(page.getByText('Chargement impossible')).toBeVisible();
  await saveScreenshot(page, 'requests-error');

  await tapButton(page, 'Réessayer');
  await expect(page.getByText(EMPTY_LIST_TEXT)).toBeVisible();
  await saveScreenshot(page, 'requests-empty');
});

test('list and detail in every status', async ({ page, user, dev }) => {
  test.slow();
  await createRequests(dev, user.email);
  await createDraft(page, '13100000BI0078');
  await openTab(page, 'Demandes');
  await expect(page.getByText('Non remises · 1')).toBeVisible();
  await saveScreenshot(page, 'requests-list');

  await tapButton(page, /^Annuler le brouillon/);
  await expect(page.getByText(/^Annuler ce brouillon/)).toBeVisible();
  await saveScreenshot(page, 'requests-cancel-draft');
  await tapButton(page, 'Garder le brouillon');

  for (const { name, chip, rowText } of REQUESTS) {
    await openRequest(page, rowText);
    await expectStatus(page, chip);
    await saveScreenshot(page, `request-${name}`);
    await tapButton(page, 'Retour');
  }

  await page.setViewportSize(SMALL_VIEWPORT);
  await saveScreenshot(page, 'requests-list-small');
  await goOffline(page);
  await page
    .getByText(/^Vous êtes hors ligne/)
    .last()
    .scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'requests-offline-small');
  await openRequest(page, 'AD 48');
  await expectStatus(page, 'Remise');
  await saveScreenshot(page, 'request-offline-small');
});

test('email before its delivery report', async ({ page, user, dev }) => {
  const email = { parcelId: PARCEL_IDS.email, isUnreported: true };
  const unreported = await dev.createRequest(user.email, { ...email, daysAgo: 3 });
  await page.goto(`/requests/${unreported.id}`);
  await expect(page.getByText('Remise non confirmée')).toBeVisible();
  await saveScreenshot(page, 'request-unreported');

  const sent = await dev.createRequest(user.email, { ...email, parcelId: '01053000AD0031' });
  await page.goto(`/requests/${sent.id}`);
  await expectStatus(page, 'Envoyée');
  await saveScreenshot(page, 'request-sent');

  // The server sends a queued email at once.
  await editResponse(page, `/requests/${sent.id}`, (request) => ({
    ...request,
    sentAt: undefined,
    deadline: undefined,
  }));
  await expectStatus(page, 'En attente');
  await saveScreenshot(page, 'request-queued');
});

test('list and detail with large text', async ({ page, user, dev }) => {
  await dev.createRequest(user.email, { parcelId: PARCEL_IDS.email, daysAgo: 40 });
  await dev.createRequest(user.email, { parcelId: PARCEL_IDS.postal });
  await enableLargeText(page);
  await page.goto('/');
  await openTab(page, 'Demandes');
  await expect(page.getByText('À poster · 1')).toBeVisible();
  await saveScreenshot(page, 'requests-list-large-text');

  await openRequest(page, 'AD 48');
  await expectStatus(page, 'Sans réponse');
  await saveScreenshot(page, 'request-overdue-large-text');
  await page.getByText('Remise au service').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'request-timeline-large-text');
});

test('end of the detail, its PDF and a missing request', async ({ page, user, dev }) => {
  const { id } = await dev.createRequest(user.email, { parcelId: PARCEL_IDS.email });
  await page.goto(`/requests/${id}`);
  await page.getByText(/^L’extrait indique le propriétaire/).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'request-end');

  await page.route(`${API_URL}/requests/${id}/pdf`, (route) => route.abort(), { times: 2 });
  await tapButton(page, 'Ouvrir le PDF');
  await expect(page.getByText('Pas de connexion')).toBeVisible();
  await saveScreenshot(page, 'request-pdf-offline');
  await tapButton(page, 'Réessayer');
  await waitForPdf(page);
  await saveScreenshot(page, 'request-pdf');
  await page.setViewportSize(SMALL_VIEWPORT);
  await saveScreenshot(page, 'request-pdf-small');

  await page.goto('/requests/00000000-0000-4000-8000-000000000000');
  await expect(page.getByText('Chargement impossible')).toBeVisible();
  await saveScreenshot(page, 'request-error-small');
});

test.describe('in English', () => {
  test.use({ locale: 'en-GB', viewport: SMALL_VIEWPORT });

  test('overdue request with long names', async ({ page, user, dev }) => {
    const { id } = await dev.createRequest(user.email, { parcelId: PARCEL_IDS.email, daysAgo: 40 });
    await editResponse(page, `/requests/${id}`, (request) => ({
      ...request,
      parcel: { ...request.parcel, communeName: 'Saint-Remy-en-Bouzemont-Saint-Genest-et-Isson' },
    }));
    await page.goto(`/requests/${id}`);
    await expectStatus(page, 'No reply');
    await saveScreenshot(page, 'request-overdue-english-small');
    await page.getByText(/^Appeal to the CADA/).scrollIntoViewIfNeeded();
    await saveScreenshot(page, 'request-overdue-options-english-small');
  });
});
