import { createEmail, getCreditCount, signIn } from './support/account';
import { getButton, openTab, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { expectSelectedParcel } from './support/map';
import { goOffline } from './support/network';
import {
  createDraft,
  EMPTY_LIST_TEXT,
  expectStatus,
  PARCEL_IDS,
  takePhotos,
} from './support/requests';

async function signOut(page) {
  await openTab(page, 'Compte');
  await tapButton(page, 'Se déconnecter');
}

test('check 1: a new user has no request and one credit', async ({ page, user }) => {
  await page.goto('/');

  await openTab(page, 'Demandes');
  await expect(page.getByText(EMPTY_LIST_TEXT)).toBeVisible();

  await openTab(page, 'Compte');
  await expect(page.getByTestId('balance')).toContainText(/^1\s*demande disponible/);
  expect(await getCreditCount(user)).toBe(1);
});

test('a bounced request continues by post without spending a credit', async ({
  page,
  user,
  dev,
}) => {
  const { id } = await dev.createRequest(user.email, { parcelId: PARCEL_IDS.bouncing });
  const creditCount = await getCreditCount(user);
  await page.goto(`/requests/${id}`);
  await expect(page.getByText('Votre crédit vous a été rendu.')).toBeVisible();

  await tapButton(page, 'Envoyer par la poste');
  await expect(page.getByText('Adresse sur l’enveloppe')).toBeVisible();
  await tapButton(page, 'Marquer comme postée');

  await expectStatus(page, 'Postée');
  await expect(page.getByText(/Réponse attendue vers le .+ \(estimation\)/)).toBeVisible();
  expect(await getCreditCount(user)).toBe(creditCount);
});

test('the latest step can be undone once', async ({ page, user, dev }) => {
  const { id } = await dev.createRequest(user.email, { parcelId: PARCEL_IDS.email });
  await page.goto(`/requests/${id}`);
  await tapButton(page, 'Marquer comme prise en charge');
  await tapButton(page, 'Marquer la réponse comme reçue');
  await expectStatus(page, 'Reçue');

  await tapButton(page, 'Annuler la dernière étape');

  await expectStatus(page, 'En cours');
  await expect(getButton(page, 'Annuler la dernière étape')).toBeHidden();
  expect(await user.getJson(`/requests/${id}`)).toMatchObject({ status: 'taken_in_charge' });
});

test('a double tap marks one step', async ({ page, user, dev }) => {
  const { id } = await dev.createRequest(user.email, { parcelId: PARCEL_IDS.email });
  await page.goto(`/requests/${id}`);

  await getButton(page, 'Marquer comme prise en charge').dblclick({ delay: 60 });

  await expect(getButton(page, 'Marquer la réponse comme reçue')).toBeEnabled();
  expect(await user.getJson(`/requests/${id}`)).toMatchObject({ status: 'taken_in_charge' });
});

test('an overdue request gives a follow-up letter', async ({ page, user, dev }) => {
  const { id } = await dev.createRequest(user.email, { parcelId: PARCEL_IDS.email, daysAgo: 40 });
  await page.goto(`/requests/${id}`);
  await expect(page.getByText(/Un mois de silence vaut refus/)).toBeVisible();

  await tapButton(page, /Relancer le service/);
  const download = page.waitForEvent('download');
  await tapButton(page, 'Partager');

  expect((await download).suggestedFilename()).toMatch(/^relance-01053000AD0048-.+\.pdf$/);
});

test('a request seen only in the list opens after an offline restart', async ({
  page,
  user,
  dev,
}) => {
  await dev.createRequest(user.email, { parcelId: PARCEL_IDS.email });
  await page.goto('/');
  await openTab(page, 'Demandes');
  await expect(page.getByText('Remises · 1')).toBeVisible();

  await goOffline(page);
  await page.reload();
  await openTab(page, 'Demandes');
  await page.getByTestId('request-card').click();

  await expectStatus(page, 'Remise');
  await expect(page.getByText(/^Vous êtes hors ligne/).filter({ visible: true })).toBeVisible();
});

test('a request links to its parcel on the map', async ({ page, user, dev }) => {
  const { id } = await dev.createRequest(user.email, { parcelId: PARCEL_IDS.email });
  await page.goto(`/requests/${id}`);

  await tapButton(page, /Voir la parcelle sur la carte/);

  await expectSelectedParcel(page, 'AD 48');
});

test('drafts, photos and requests belong to one account of the phone', async ({
  page,
  user,
  dev,
}) => {
  const otherEmail = createEmail();
  await dev.createAccount(otherEmail);
  await dev.createRequest(user.email, { parcelId: PARCEL_IDS.postal, steps: ['posted'] });
  await createDraft(page, PARCEL_IDS.email);
  await openTab(page, 'Demandes');
  await page.getByTestId('request-card').click();
  await takePhotos(page, 1);
  await tapButton(page, 'Retour');

  await signOut(page);
  await tapButton(page, 'Passer');
  await page.getByRole('checkbox').click();
  await tapButton(page, 'Continuer');
  await signIn(page, dev, otherEmail);
  await openTab(page, 'Demandes');
  await expect(page.getByText(EMPTY_LIST_TEXT)).toBeVisible();
  await page.goto(`/parcels/${PARCEL_IDS.postal}`);
  await tapButton(page, /^Réponses/);
  await expect(page.getByText('Aucune réponse pour cette parcelle')).toBeVisible();

  await page.goto('/');
  await signOut(page);
  await signIn(page, dev, user.email);
  await openTab(page, 'Demandes');
  await expect(page.getByTestId('draft-card')).toContainText('Bourg-en-Bresse');
  await page.getByTestId('request-card').click();
  await expect(page.getByTestId('reply-photo')).toHaveCount(1);
});
