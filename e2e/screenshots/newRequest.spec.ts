import { tapButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { enableLargeText, SMALL_VIEWPORT } from '../support/layouts';
import { dropCalls, goOffline, holdCalls } from '../support/network';
import { PARCEL_IDS, reachWeeklyLimit } from '../support/requests';
import { saveScreenshot, waitForPdf } from '../support/screenshots';
import { API_URL } from '../support/urls';
import {
  continueToStep,
  drawSignature,
  enterReason,
  goToCreditStep,
  goToSubmitStep,
  startRequest,
} from '../support/wizard';

/** Does not scroll to `text`, so that each step is shown as the user finds it. */
async function saveStep(page, name, text) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await page.mouse.move(0, 0);
  await saveScreenshot(page, `wizard-${name}`);
}

test('email route', async ({ page }) => {
  const settleOffices = await holdCalls(page, `${API_URL}/offices?*`);
  await startRequest(page, PARCEL_IDS.email);
  await saveStep(page, '1-loading', 'Service destinataire');
  settleOffices('continue');
  await saveStep(page, '1-email', 'Par e-mail');

  await continueToStep(page, 2);
  await saveStep(page, '2-empty', '0/500');
  await tapButton(page, 'Continuer');
  await saveStep(page, '2-incomplete', 'Choisissez un motif.');
  await enterReason(page, 'publipostage de voisins');
  await saveStep(page, '2-canvassing', 'Le démarchage n’est pas');
  await enterReason(page);
  await saveStep(page, '2-filled', '86/500');

  await continueToStep(page, 3);
  await saveStep(page, '3-available', 'Limites légales');

  await continueToStep(page, 4);
  await tapButton(page, 'Voir le formulaire rempli');
  await saveStep(page, '4-unsigned', 'Signez dans le cadre');
  await tapButton(page, 'Signer de mes initiales');
  await saveStep(page, '4-initials', 'Effacer');
  await tapButton(page, 'Effacer');
  await drawSignature(page);
  await saveStep(page, '4-signed', 'Effacer');
  await tapButton(page, 'Lire les règles d’utilisation');
  await saveStep(page, '4-rules', 'code pénal');

  const settlePreview = await holdCalls(page, `${API_URL}/requests/preview`);
  await continueToStep(page, 5);
  await saveStep(page, '5-loading', 'Relisez le formulaire');
  settlePreview('continue');
  await waitForPdf(page);
  await saveStep(page, '5-preview', 'Relisez le formulaire');

  await continueToStep(page, 6);
  await saveStep(page, '6-email', 'Envoyer la demande');
  await tapButton(page, 'Envoyer la demande');
  await saveStep(page, 'submitted-delivered', 'La messagerie du service');
});

test('queued, sent and bounced email', async ({ page }) => {
  await goToSubmitStep(page, PARCEL_IDS.bouncing);
  // The relay reports within seconds, so the earlier states are held in the responses.
  let overrides: object = { status: 'submitted', allowedStatuses: [], sentAt: undefined };
  await page.route(`${API_URL}/requests/*`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...overrides } });
  });
  await tapButton(page, 'Envoyer la demande');
  await saveStep(page, 'submitted-queued', 'Envoi en cours');
  overrides = { ...overrides, sentAt: new Date().toISOString() };
  await saveStep(page, 'submitted-sent', 'Nous attendons la confirmation');
  overrides = {};
  await saveStep(page, 'submitted-bounced', 'L’e-mail n’est pas arrivé');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('postal route and its failures', async ({ page }) => {
  await goToSubmitStep(page, PARCEL_IDS.postal);
  await saveStep(page, '6-postal', 'Valider la demande');

  const json = { code: 'form_unavailable', message: 'Le formulaire officiel est indisponible.' };
  await page.route(`${API_URL}/requests`, (route) => route.fulfill({ status: 503, json }), {
    times: 1,
  });
  await tapButton(page, 'Valider la demande');
  await saveStep(page, '6-refused', json.message);

  await page.route(`${API_URL}/requests`, (route) => route.abort(), { times: 1 });
  await tapButton(page, 'Valider la demande');
  await saveStep(page, '6-outcome-unknown', 'L’envoi n’a pas été confirmé');
  await tapButton(page, 'Réessayer');
  await saveStep(page, 'submitted-postal', 'Il ne reste qu’à la poster');

  await startRequest(page, PARCEL_IDS.postal);
  await saveStep(page, '1-repeat', 'Vous avez déjà demandé');
  await page.getByRole('checkbox').click();
  await continueToStep(page, 2);
  await enterReason(page);
  await continueToStep(page, 3);
  await saveStep(page, '3-no-credit', 'Regarder une vidéo');
});

test('several offices and none', async ({ page }) => {
  await startRequest(page, PARCEL_IDS.withSeveralOffices);
  await saveStep(page, '1-several-offices', 'Plusieurs services');
  await startRequest(page, PARCEL_IDS.withoutOffice);
  await saveStep(page, '1-no-office', 'Aucun service répertorié');
  await goToSubmitStep(page, PARCEL_IDS.withoutOffice);
  await tapButton(page, 'Valider la demande');
  await saveStep(page, 'submitted-no-office', 'Il ne reste qu’à la poster');
});

test('limit reached', async ({ page, user, dev }) => {
  await reachWeeklyLimit(dev, user.email);
  await dev.grantCredits(user.email, 2);
  await goToCreditStep(page, PARCEL_IDS.postal);
  await saveStep(page, '3-limit', 'Limite légale atteinte');
});

test('refused text, then offline', async ({ page }) => {
  await dropCalls(page, '/offices?*');
  await startRequest(page, PARCEL_IDS.postal);
  await saveStep(page, '1-offline', 'Le service s’affichera');
  await continueToStep(page, 2);
  await enterReason(page, 'Un arbre 🌳 menace ma toiture.');
  await continueToStep(page, 3);
  await continueToStep(page, 4);
  await drawSignature(page);
  await continueToStep(page, 5);
  await saveStep(page, '5-refused', 'Un détail à corriger');
  await tapButton(page, 'Corriger le motif');
  await saveStep(page, '2-refused', 'ne peut pas être imprimé');

  await enterReason(page);
  await goOffline(page);
  await continueToStep(page, 5);
  await saveStep(page, '5-offline', 'Aperçu indisponible');
  await continueToStep(page, 6);
  await saveStep(page, '6-offline', 'Connexion nécessaire pour envoyer');
  for (let stepNumber = 6; stepNumber > 3; stepNumber--) await tapButton(page, 'Étape précédente');
  await saveStep(page, '3-offline', 'hors ligne');
});

const VARIANTS = {
  small: { viewport: SMALL_VIEWPORT },
  english: { locale: 'en-GB' },
  'large-text': {},
};

for (const [variant, options] of Object.entries(VARIANTS)) {
  test.describe(variant, () => {
    test.use(options);

    test('every step, with long names', async ({ page, user }) => {
      const profile = {
        fullName: 'Marie-Charlotte Éléonore de La Rochefoucauld-Montbel d’Œuvray',
        address: '1234 bis avenue du Maréchal-de-Lattre-de-Tassigny, résidence des Tilleuls',
        postcode: '51290',
        city: 'Saint-Remy-en-Bouzemont-Saint-Genest-et-Isson',
        acceptedTerms: true,
      };
      await expect(await user.fetch('/me', { method: 'PUT', data: profile })).toBeOK();
      if (variant === 'large-text') await enableLargeText(page);
      await startRequest(page, PARCEL_IDS.withSeveralOffices);
      await page
        .getByRole('radio', { name: /Par courrier|By post/ })
        .first()
        .click();
      await saveStep(page, `1-${variant}`, /Plusieurs services|Several offices/);
      await continueToStep(page, 2);
      await enterReason(page);
      await saveStep(page, `2-${variant}`, '86/500');
      await continueToStep(page, 3);
      await saveStep(page, `3-${variant}`, /Limites légales|Legal limits/);
      await continueToStep(page, 4);
      await drawSignature(page);
      await saveStep(page, `4-${variant}`, /Effacer|Clear/);
      await continueToStep(page, 5);
      await waitForPdf(page);
      await saveStep(page, `5-${variant}`, 'Page 1');
      await continueToStep(page, 6);
      await saveStep(page, `6-${variant}`, profile.fullName);
      await tapButton(page, /^(Valider la demande|Submit the request)$/);
      await saveStep(page, `submitted-${variant}`, /Il ne reste|All that is left/);
    });
  });
}
