import { execFileSync } from 'node:child_process';

import { getCreditCount } from './support/account';
import { answerSandbox, getButton, openTab, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { dropCalls, goOffline } from './support/network';
import { createPastRequests, PARCEL_IDS } from './support/requests';
import { API_URL } from './support/urls';
import {
  continueToStep,
  drawSignature,
  enterReason,
  getReasonField,
  goToCreditStep,
  goToSubmitStep,
  REASON_TEXT,
  startRequest,
} from './support/wizard';

/** Counts the blue pixels below « Signature du demandeur ». The form itself is black. */
function countSignaturePixels(pdfPath: string) {
  const [width, height] = [344, 176];
  const crop = ['-r', 144, '-x', 770, '-y', 1472, '-W', width, '-H', height].map(String);
  const pixels = execFileSync('pdftoppm', ['-l', '1', ...crop, pdfPath]).subarray(
    -width * height * 3,
  );
  return pixels.filter((blue, index) => index % 3 === 2 && blue - pixels[index - 2] > 50).length;
}

async function listStatuses(user) {
  return (await user.getJson('/requests')).requests.map(({ status }) => status);
}

test.describe('in English', () => {
  test.use({ locale: 'en-GB' });

  test('check 3: a canvassing reason blocks the wizard', async ({ page }) => {
    await startRequest(page, PARCEL_IDS.postal);
    await continueToStep(page, 2);

    await enterReason(page, 'publipostage de voisins');

    await expect(page.getByRole('alert')).toHaveText('Canvassing is not a lawful reason.');
    await expect(getButton(page, 'Continue')).toBeDisabled();
  });

  test('check 4: an emailed request is delivered and spends the credit', async ({ page, user }) => {
    await goToSubmitStep(page, PARCEL_IDS.email);
    expect(await getCreditCount(user)).toBe(1);

    await tapButton(page, 'Send the request');

    await expect(page.getByRole('heading', { name: 'Sent by email' })).toBeVisible();
    await expect(page.getByText('The office’s mail server accepted it.')).toBeVisible();
    expect(await listStatuses(user)).toEqual(['delivered']);
    expect(await getCreditCount(user)).toBe(0);
  });

  test('check 12: offline, a request cannot be sent and stays a draft', async ({ page, user }) => {
    await goToSubmitStep(page, PARCEL_IDS.email);

    await goOffline(page);

    await expect(page.getByText('Connection needed to send')).toBeVisible();
    await expect(getButton(page, 'Send the request')).toBeDisabled();
    await tapButton(page, 'Close');
    await page.goto('/');
    await openTab(page, 'Requests');
    await tapButton(page, /^Bourg-en-Bresse · AD 48/);
    await expect(getButton(page, 'Send the request')).toBeDisabled();
    expect(await listStatuses(user)).toEqual([]);
  });
});

test('check 5: a bounce refunds the credit', async ({ page, user }) => {
  await goToSubmitStep(page, PARCEL_IDS.bouncing);

  await tapButton(page, 'Envoyer la demande');

  await expect(page.getByRole('heading', { name: 'L’e-mail n’est pas arrivé' })).toBeVisible();
  expect(await listStatuses(user)).toEqual(['failed']);
  expect(await getCreditCount(user)).toBe(1);
  await tapButton(page, 'Voir et imprimer le PDF');
  await expect(page.getByTestId('pdf-view')).toBeVisible();
});

test('check 6: a postal request shares its filled and signed PDF', async ({ page, user }) => {
  await goToSubmitStep(page, PARCEL_IDS.postal);
  await tapButton(page, 'Valider la demande');

  const download = page.waitForEvent('download');
  await tapButton(page, 'Partager');

  const pdfPath = await (await download).path();
  const text = execFileSync('pdftotext', [pdfPath, '-'], { encoding: 'utf8' }).replace(/\s+/g, ' ');
  for (const expected of ['Camille Exemple', PARCEL_IDS.postal, 'Voisinage', REASON_TEXT]) {
    expect(text).toContain(expected);
  }
  expect(countSignaturePixels(pdfPath)).toBeGreaterThan(500);
  expect(await listStatuses(user)).toEqual(['ready_to_post']);
});

test('check 7: a sixth request in a week is blocked', async ({ page, user, dev }) => {
  await createPastRequests(dev, user.email, [6, 4, 3, 2, 1]);
  await dev.grantCredits(user.email, 1);

  await goToCreditStep(page, PARCEL_IDS.postal);

  const { reachedLimit } = (await user.getJson('/me')).quota;
  expect(reachedLimit.code).toBe('weekly_limit');
  await expect(page.getByText(/^Limite hebdomadaire atteinte.*Prochaine demande/)).toBeVisible();
  await expect(getButton(page, 'Continuer')).toBeDisabled();
});

test('check 8: an eleventh request in a month is refused and spends no credit', async ({
  page,
  user,
  dev,
}) => {
  const now = new Date();
  await dev.setClock(new Date(now.getFullYear(), now.getMonth(), 25, 12).toISOString());
  await createPastRequests(dev, user.email, [22, 20, 18, 16, 14, 12, 10, 8, 6]);
  await dev.grantCredits(user.email, 3);
  await goToSubmitStep(page, PARCEL_IDS.postal);
  // The tenth request comes from another phone, so that the server is the one to refuse.
  await dev.createRequest(user.email, { parcelId: PARCEL_IDS.email });

  await tapButton(page, 'Valider la demande');

  await expect(page.getByText(/^Limite mensuelle atteinte.*Prochaine demande/)).toBeVisible();
  await expect(getButton(page, 'Valider la demande')).toBeDisabled();
  expect(await getCreditCount(user)).toBe(2);
  expect(await listStatuses(user)).toHaveLength(10);
});

test('a retry after a dropped response shows one request and one spent credit', async ({
  page,
  user,
  dev,
}) => {
  await dev.grantCredits(user.email, 1);
  await goToSubmitStep(page, PARCEL_IDS.postal);
  // Without this, the app would find the request before the retry.
  await dropCalls(page, '/requests/*');
  await page.route(
    `${API_URL}/requests`,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await tapButton(page, 'Valider la demande');
  await expect(page.getByText('Connexion nécessaire pour envoyer')).toBeVisible();
  expect(await listStatuses(user)).toHaveLength(1);

  await tapButton(page, 'Réessayer');

  await expect(page.getByText('Il ne reste qu’à la poster')).toBeVisible();
  expect(await listStatuses(user)).toHaveLength(1);
  expect(await getCreditCount(user)).toBe(1);
});

test('a draft survives a reload, at its step', async ({ page }) => {
  await goToCreditStep(page, PARCEL_IDS.postal);
  await continueToStep(page, 4);
  await drawSignature(page);
  await expect(page.getByLabel('Zone de signature, signée')).toBeVisible();

  await page.reload();
  await tapButton(page, 'Demander l’extrait du propriétaire');

  await expect(page.getByLabel('Zone de signature, signée')).toBeVisible();
  await tapButton(page, 'Étape précédente');
  await tapButton(page, 'Étape précédente');
  await expect(getReasonField(page)).toHaveValue(REASON_TEXT);
});

test('a request takes at most 10 taps from the parcel sheet', async ({ page }) => {
  let tapCount = 0;
  await page.exposeFunction('countTap', () => tapCount++);
  await page.addInitScript("addEventListener('pointerdown', () => countTap(), true)");

  await goToSubmitStep(page, PARCEL_IDS.email);
  await tapButton(page, 'Envoyer la demande');

  await expect(getButton(page, 'Suivre ma demande')).toBeVisible();
  // The signature's stroke is counted, and stands for the tap that focuses the text field.
  expect(tapCount).toBeGreaterThan(0);
  expect(tapCount).toBeLessThanOrEqual(10);
});

test('back from a submitted request returns to the map', async ({ page }) => {
  await goToSubmitStep(page, PARCEL_IDS.postal);
  await tapButton(page, 'Valider la demande');
  await tapButton(page, 'Suivre ma demande');

  await tapButton(page, 'Retour');

  await expect(getButton(page, 'Demander l’extrait du propriétaire')).toBeVisible();
});

test('a credit that is bought on step 3 lets the request continue', async ({ page, user, dev }) => {
  await createPastRequests(dev, user.email, [0]);
  await goToCreditStep(page, PARCEL_IDS.postal);
  await expect(getButton(page, 'Continuer')).toBeDisabled();

  await tapButton(page, /^Acheter/);
  await answerSandbox(page, 'succeed');

  await continueToStep(page, 4);
});
