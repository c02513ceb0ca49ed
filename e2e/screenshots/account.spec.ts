import { openAccount, openCredits } from '../support/account';
import { answerSandbox, openTab, tapButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { enableLargeText, SIZES, SMALL_VIEWPORT } from '../support/layouts';
import { dropCalls, goOffline, holdCalls } from '../support/network';
import { reachWeeklyLimit } from '../support/requests';
import { createStateSaver } from '../support/screenshots';
import { presetStorage } from '../support/storage';
import { API_URL } from '../support/urls';

const LEGAL_PAGES = [
  ['independence', /Un service privé/, 'Ce que fait Lopin'],
  ['freeRoute', /La démarche gratuite/, '1. Relevez la référence'],
  ['terms', /Conditions d’utilisation/, /Ces conditions vous lient/],
  ['privacy', /Confidentialité/, 'Ce que Lopin conserve'],
  ['sources', /Sources des données/, /Lopin réutilise/],
];

for (const { suffix, viewport } of SIZES) {
  test.describe(`${viewport.width} dp`, () => {
    test.use({ viewport });

    test('account, profile, settings and deletion', async ({ page }) => {
      const saveState = createStateSaver(page, suffix);
      await openAccount(page);
      await saveState('account-new', /^Offerte/);
      await tapButton(page, /^Modifier mon profil/);
      await saveState('account-profile', /Ces coordonnées/);
      await page.getByLabel('Ville').fill('Pessac');
      await tapButton(page, 'Retour');
      await saveState('account-profile-discard', /Abandonner les modifications/);
      await tapButton(page, 'Abandonner');

      await tapButton(page, /Réglages/);
      await saveState('account-settings', 'Désactivées');
      await tapButton(page, 'Activer les notifications');
      await saveState('account-settings-enabled', 'Ouvrir les réglages du téléphone');
      await tapButton(page, 'Retour');

      await tapButton(page, 'Supprimer mon compte');
      await saveState('account-delete', 'Ce qui sera supprimé');
      await tapButton(page, 'Supprimer mon compte');
      await saveState('account-delete-confirm', 'Supprimer définitivement');
      await dropCalls(page, '/me');
      await tapButton(page, 'Supprimer définitivement');
      await saveState('account-delete-error', /injoignable/);
    });

    test('credits and purchases', async ({ page, user, dev }) => {
      const saveState = createStateSaver(page, suffix);
      await dev.subscribe(user.email);
      await openCredits(page);
      await saveState('credits-offers', 'Regarder une vidéo');
      await tapButton(page, /^Acheter pour/);
      await answerSandbox(page, 'fail');
      await saveState('credits-failed', /n’a pas abouti/);
      const restoreCalls = await dropCalls(page, '/purchases');
      await tapButton(page, /^Acheter pour/);
      await answerSandbox(page, 'succeed');
      await saveState('credits-pending', /attend sa confirmation/);
      await restoreCalls();
      await tapButton(page, 'Réessayer');
      await saveState('credits-added', /^Dont une offerte/);
      await tapButton(page, 'Retour');
      await tapButton(page, /Achats et abonnement/);
      await saveState('purchases-filled', 'Veille, un mois');
      await tapButton(page, 'Retour');

      await goOffline(page);
      await saveState('account-offline', /Vous êtes hors ligne/);
      await tapButton(page, 'Ajouter une demande');
      await saveState('credits-offline', /connexion est nécessaire/);
    });
  });
}

test('purchase history before the first purchase', async ({ page }) => {
  const saveState = createStateSaver(page);
  const url = `${API_URL}/purchases?*`;
  await openAccount(page);
  await page.route(url, (route) => route.abort());
  await tapButton(page, /Achats et abonnement/);
  await saveState('purchases-error', 'Pas de connexion');
  await holdCalls(page, url);
  await tapButton(page, 'Réessayer');
  await saveState('purchases-loading', page.getByRole('progressbar', { name: 'Chargement' }));
  await page.unrouteAll();
  await openAccount(page);
  await tapButton(page, /Achats et abonnement/);
  await saveState('purchases-empty', 'Aucun achat pour le moment');
});

test('legal limit', async ({ page, user, dev }) => {
  const saveState = createStateSaver(page);
  await reachWeeklyLimit(dev, user.email);
  await page.goto('/');
  await tapButton(page, /disponible/);
  await saveState('credits-limit', /Prochaine demande possible/);
  await tapButton(page, 'Retour');
  await openTab(page, 'Compte');
  await saveState('account-limit', /Prochaine demande possible/);
});

test('without a billing or ad vendor', async ({ page }) => {
  const saveState = createStateSaver(page, '-unavailable');
  await presetStorage(page, { 'dev.commerce': 'unavailable' });
  await openCredits(page);
  await saveState('credits', /Achats et vidéos indisponibles/);
  await tapButton(page, 'Retour');
  await tapButton(page, /Achats et abonnement/);
  await saveState('purchases', 'Aucun achat pour le moment');
  await tapButton(page, 'Retour');
  await openTab(page, 'Veille');
  await saveState('paywall', /restent gratuites/);
});

test('large text', async ({ page }) => {
  const saveState = createStateSaver(page, '-large-text');
  await enableLargeText(page);
  await openAccount(page);
  await saveState('account', /^Offerte/);
  await tapButton(page, 'Ajouter une demande');
  await saveState('credits', 'Regarder une vidéo');
  await tapButton(page, 'Retour');
  await tapButton(page, /^Modifier mon profil/);
  await saveState('account-profile', 'Code postal');
  await tapButton(page, 'Retour');
  await tapButton(page, /Réglages/);
  await saveState('account-settings', 'Désactivées');
  await tapButton(page, 'Retour');
  await openTab(page, 'Veille');
  await saveState('paywall', 'par mois');
});

test('legal pages', async ({ page }) => {
  const saveState = createStateSaver(page);
  await openAccount(page);
  await tapButton(page, /Mentions légales/);
  await saveState('legal-menu', 'Producteurs et licences');
  for (const [name, button, text] of LEGAL_PAGES) {
    await tapButton(page, button);
    await saveState(`legal-${name}`, text);
    await tapButton(page, 'Retour');
  }
});

test.describe('English', () => {
  test.use({ locale: 'en-GB', viewport: SMALL_VIEWPORT });

  test('account with a long name', async ({ page, user }) => {
    const saveState = createStateSaver(page, '-small-en');
    const fullName = 'Marie-Charlotte Exemple de La Tour-Saint-Barthélemy du Grand-Modèle';
    const { address, postcode, city } = await user.getJson('/me');
    const data = { fullName, address, postcode, city, acceptedTerms: true };
    await expect(await user.fetch('/me', { method: 'PUT', data })).toBeOK();
    await page.goto('/');
    await openTab(page, 'Account');
    await saveState('account-long-name', fullName);
    await tapButton(page, 'Add a request');
    await saveState('credits-offers', 'Watch a video');
  });
});
