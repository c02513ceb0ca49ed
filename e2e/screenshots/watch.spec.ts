import { answerSandbox, openTab, tapButton } from '../support/actions';
import { test } from '../support/fixtures';
import { enableLargeText, SIZES, SMALL_VIEWPORT } from '../support/layouts';
import { dropCalls, goOffline, holdCalls } from '../support/network';
import { createStateSaver } from '../support/screenshots';
import { changeZone, expireSubscription, openWatchlist, watchParcels } from '../support/watch';

const WATCHED_IDS = ['33063000AB0150', '13100000BI0078', '480920000A0316'];

async function createAlerts(dev, user) {
  await watchParcels(dev, user, WATCHED_IDS);
  await changeZone(dev, WATCHED_IDS[0]);
  await changeZone(dev, WATCHED_IDS[1]);
  await dev.publishSale(WATCHED_IDS[2]);
  await dev.runDailyJob();
}

for (const { suffix, viewport } of SIZES) {
  test.describe(`${viewport.width} dp`, () => {
    test.use({ viewport });

    test('paywall', async ({ page }) => {
      const saveState = createStateSaver(page, suffix);
      await page.goto(`/parcels/${WATCHED_IDS[0]}`);
      await tapButton(page, 'Surveiller');
      await saveState('paywall-offer', 'par mois');
      await tapButton(page, 'S’abonner');
      await answerSandbox(page, 'fail');
      await saveState('paywall-failed', /n’a pas abouti/);

      await openWatchlist(page);
      await saveState('watchlist-paywall', 'par mois');
      const restoreCalls = await dropCalls(page, '/purchases');
      await tapButton(page, 'S’abonner');
      await answerSandbox(page, 'succeed');
      await saveState('paywall-pending', /attend sa confirmation/);
      await restoreCalls();
      await tapButton(page, 'Réessayer');
      await saveState('watchlist-empty', 'Aucune parcelle surveillée');
      await tapButton(page, 'Alertes');
      await saveState('alerts-empty', 'Aucune alerte');
    });

    test('watchlist and alerts', async ({ page, user, dev }) => {
      const saveState = createStateSaver(page, suffix);
      await createAlerts(dev, user);
      await openWatchlist(page);
      await saveState('watchlist-push-disabled', /notifications sont désactivées/);
      await tapButton(page, 'Activer les notifications');
      await saveState('watchlist-filled', 'Alertes récentes');
      await tapButton(page, 'Voir toutes les alertes');
      await saveState('alerts-unread', 'Nouvelle vente');
      await tapButton(page, 'Tout marquer comme lu');
      await saveState('alerts-read', 'Nouvelle vente');
      await tapButton(page, 'Retour');
      await tapButton(page, /^Ne plus surveiller Marvejols/);
      await saveState('watchlist-undo', /n’est plus surveillée/);
      await tapButton(page, 'Annuler');

      await expireSubscription(dev);
      await page.evaluate(() => {
        const queryKeys = Object.keys(localStorage).filter((key) => key.includes('/query'));
        queryKeys.forEach((key) => localStorage.removeItem(key));
      });
      await openWatchlist(page);
      await saveState('watchlist-lapsed', /Votre abonnement est terminé/);
      await goOffline(page);
      await saveState('watchlist-offline', /Vous êtes hors ligne/);
      await tapButton(page, 'Renouveler l’abonnement');
      await saveState('paywall-offline', /connexion est nécessaire/);
    });
  });
}

test('loading and failure', async ({ page, user, dev }) => {
  const saveState = createStateSaver(page);
  const skeleton = page.getByRole('progressbar', { name: 'Chargement' });
  const urlPattern = /\/(watches|alerts\?.*)$/;
  await dev.subscribe(user.email);
  await holdCalls(page, urlPattern);
  await openWatchlist(page);
  await saveState('watchlist-loading', skeleton);
  await tapButton(page, 'Alertes');
  await saveState('alerts-loading', skeleton);

  await page.route(urlPattern, (route) => route.abort());
  await openWatchlist(page);
  await saveState('watchlist-error', 'Pas de connexion');
  await tapButton(page, 'Alertes');
  await saveState('alerts-error', 'Pas de connexion');
});

test('large text', async ({ page, user, dev }) => {
  await createAlerts(dev, user);
  await enableLargeText(page);
  await openWatchlist(page);
  await createStateSaver(page, '-large-text')('watchlist', /^Parcelles surveillées/);
});

test.describe('English', () => {
  test.use({ locale: 'en-GB', viewport: SMALL_VIEWPORT });

  test('watchlist', async ({ page, user, dev }) => {
    await createAlerts(dev, user);
    await page.goto('/');
    await openTab(page, 'Watchlist');
    await createStateSaver(page, '-small-en')('watchlist-filled', 'Recent alerts');
  });
});
