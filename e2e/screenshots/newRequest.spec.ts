import { goOffline, tapButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { enableLargeText } from '../support/largeText';
import { waitForPdf } from '../support/pdf';
import { saveScreenshot, SMALL_VIEWPORT } from '../support/screenshots';
import { PARCEL_IDS } from '../support/tracking';
import { API_URL } from '../support/urls';
import {
  continueToStep,
  createPastRequests,
  drawSignature,
  enterReason,
  goToCreditStep,
  goToSubmitStep,
  startRequest,
} from '../support/wizard';

async function saveState(page, name, text) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await page.mouse.move(0, 0);
  await saveScreenshot(page, `wizard-${name}`);
}

/** Holds the calls to `url` until the returned function is called. */
async function holdCalls(page, url) {
  let releaseCalls;
  const release = new Promise((resolve) => (releaseCalls = resolve));
  await page.route(url, (route) => release.then(() => route.fallback()));
  return releaseCalls;
}

test('email route', async ({ page, user: _user }) => {
  const releaseOffices = await holdCalls(page, `${API_URL}/offices?*`);
  await startRequest(page, PARCEL_IDS.email);
  await saveState(page, '1-loading', 'Service destinataire');
  releaseOffices();
  await saveState(page, '1-email', 'Par e-mail');

  await continueToStep(page, 2);
  await saveState(page, '2-empty', '0/500');
  await tapButton(page, 'Continuer');
  await saveState(page, '2-incomplete', 'Choisissez un motif.');
  await enterReason(page, 'publipostage de voisins');
  await saveState(page, '2-canvassing', 'Le démarchage n’est pas');
  await enterReason(page);
  await saveState(page, '2-filled', '86/500');

  await continueToStep(page, 3);
  await saveState(page, '3-available', 'Limites légales');

  await continueToStep(page, 4);
  await tapButton(page, 'Voir le formulaire rempli');
  await saveState(page, '4-unsigned', 'Signez dans le cadre');
  await tapButton(page, 'Signer de mes initiales');
  await saveState(page, '4-initials', 'Effacer');
  await tapButton(page, 'Effacer');
  await drawSignature(page);
  await saveState(page, '4-signed', 'Effacer');
  await tapButton(page, 'Lire les règles d’utilisation');
  await saveState(page, '4-rules', 'code pénal');

  const releasePreview = await holdCalls(page, `${API_URL}/requests/preview`);
  await continueToStep(page, 5);
  await saveState(page, '5-loading', 'Relisez le formulaire');
  releasePreview();
  await waitForPdf(page);
  await saveState(page, '5-preview', 'Relisez le formulaire');

  await continueToStep(page, 6);
  await saveState(page, '6-email', 'Envoyer la demande');
  await tapButton(page, 'Envoyer la demande');
  await saveState(page, 'submitted-delivered', 'La messagerie du service');
});

test('queued, sent and bounced email', async ({ page, user: _user }) => {
  await goToSubmitStep(page, PARCEL_IDS.bouncing);
  // The relay reports within seconds, so the earlier states are held in the responses.
  let overrides: object = { status: 'submitted', allowedStatuses: [], sentAt: undefined };
  await page.route(`${API_URL}/requests/*`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...overrides } });
  });
  await tapButton(page, 'Envoyer la demande');
  await saveState(page, 'submitted-queued', 'Envoi en cours');
  overrides = { ...overrides, sentAt: new Date().toISOString() };
  await saveState(page, 'submitted-sent', 'Nous attendons la confirmation');
  overrides = {};
  await saveState(page, 'submitted-bounced', 'L’e-mail n’est pas arrivé');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('postal route and its failures', async ({ page, user: _user }) => {
  await goToSubmitStep(page, PARCEL_IDS.postal);
  await saveState(page, '6-postal', 'Valider la demande');

  const json = { code: 'form_unavailable', message: 'Le formulaire officiel est indisponible.' };
  await page.route(`${API_URL}/requests`, (route) => route.fulfill({ status: 503, json }), {
    times: 1,
  });
  await tapButton(page, 'Valider la demande');
  await saveState(page, '6-refused', json.message);

  await page.route(`${API_URL}/requests`, (route) => route.abort(), { times: 1 });
  await tapButton(page, 'Valider la demande');
  await saveState(page, '6-outcome-unknown', 'L’envoi n’a pas été confirmé');
  await tapButton(page, 'Réessayer');
  await saveState(page, 'submitted-postal', 'Il ne reste qu’à la poster');

  await startRequest(page, PARCEL_IDS.postal);
  await saveState(page, '1-repeat', 'Vous avez déjà demandé');
  await page.getByRole('checkbox').click();
  await continueToStep(page, 2);
  await enterReason(page);
  await continueToStep(page, 3);
  await saveState(page, '3-no-credit', 'Regarder une vidéo');
});

test('several offices and none', async ({ page, user: _user }) => {
  await startRequest(page, PARCEL_IDS.withSeveralOffices);
  await saveState(page, '1-several-offices', 'Plusieurs services');
  await startRequest(page, PARCEL_IDS.withoutOffice);
  await saveState(page, '1-no-office', 'Aucun service répertorié');
  await goToSubmitStep(page, PARCEL_IDS.withoutOffice);
  await tapButton(page, 'Valider la demande');
  await saveState(page, 'submitted-no-office', 'Il ne reste qu’à la poster');
});

test('limit reached', async ({ page, user, dev }) => {
  await createPastRequests(dev, user.email, [5, 4, 3, 2, 1]);
  await dev.grantCredits(user.email, 2);
  await goToCreditStep(page, PARCEL_IDS.postal);
  await saveState(page, '3-limit', 'Limite légale atteinte');
});

test('refused text, then offline', async ({ page, user: _user }) => {
  await page.route(`${API_URL}/offices?*`, (route) => route.abort());
  await startRequest(page, PARCEL_IDS.postal);
  await saveState(page, '1-offline', 'Le service s’affichera');
  await continueToStep(page, 2);
  await enterReason(page, 'Un arbre 🌳 menace ma toiture.');
  await continueToStep(page, 3);
  await continueToStep(page, 4);
  await drawSignature(page);
  await continueToStep(page, 5);
  await saveState(page, '5-refused', 'Un détail à corriger');
  await tapButton(page, 'Corriger le motif');
  await saveState(page, '2-refused', 'ne peut pas être imprimé');

  await enterReason(page);
  await goOffline(page);
  await continueToStep(page, 5);
  await saveState(page, '5-offline', 'Aperçu indisponible');
  await continueToStep(page, 6);
  await saveState(page, '6-offline', 'Connexion nécessaire pour envoyer');
  for (let stepNumber = 6; stepNumber > 3; stepNumber--) await tapButton(page, 'Étape précédente');
  await saveState(page, '3-offline', 'hors ligne');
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
      await saveState(page, `1-${variant}`, /Plusieurs services|Several offices/);
      await continueToStep(page, 2);
      await enterReason(page);
      await saveState(page, `2-${variant}`, '86/500');
      await continueToStep(page, 3);
      await saveState(page, `3-${variant}`, /Limites légales|Legal limits/);
      await continueToStep(page, 4);
      await drawSignature(page);
      await saveState(page, `4-${variant}`, /Effacer|Clear/);
      await continueToStep(page, 5);
      await waitForPdf(page);
      await saveState(page, `5-${variant}`, 'Page 1');
      await continueToStep(page, 6);
      await saveState(page, `6-${variant}`, profile.fullName);
      await tapButton(page, /^(Valider la demande|Submit the request)$/);
      await saveState(page, `submitted-${variant}`, /Il ne reste|All that is left/);
    });
  });
}
