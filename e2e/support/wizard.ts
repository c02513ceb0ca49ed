import { expect, type Page } from '@playwright/test';

import { tapButton } from './actions';

export const REASON_TEXT =
  'Un arbre de cette parcelle menace ma toiture et je souhaite écrire à son propriétaire.';

export async function startRequest(page: Page, parcelId: string) {
  await page.goto(`/parcels/${parcelId}`);
  await tapButton(page, /^(Demander l’extrait du propriétaire|Request owner extract)$/);
  await expectStep(page, 1);
}

async function expectStep(page: Page, stepNumber: number) {
  const progress = page.getByText(new RegExp(`^(Étape|Step) ${stepNumber} (sur|of) 6`));
  // The draft's card in Requests has the same text.
  await expect(progress.filter({ visible: true })).toBeVisible();
}

/** Taps the button that leaves the current step, and waits for step `stepNumber`. */
export async function continueToStep(page: Page, stepNumber: number) {
  await tapButton(
    page,
    /^(Continuer?( sans aperçu)?|Voir le formulaire rempli|View the filled form)$/,
  );
  await expectStep(page, stepNumber);
}

export function getReasonField(page: Page) {
  return page.getByLabel(/^(Expliquez en quelques mots|Explain in a few words)$/);
}

export async function enterReason(page: Page, text = REASON_TEXT) {
  await page.getByRole('radio', { name: /^(Voisinage|Neighbourhood)$/ }).click();
  await getReasonField(page).fill(text);
}

/** Draws four loops with the mouse. */
export async function drawSignature(page: Page) {
  const POINT_COUNT = 40;
  const pad = page.getByTestId('signature-pad');
  await pad.hover();
  const { x, y, width, height } = (await pad.boundingBox())!;
  for (let index = 0; index <= POINT_COUNT; index++) {
    const progress = index / POINT_COUNT;
    const angle = progress * 8 * Math.PI;
    await page.mouse.move(
      x + width * (0.2 + 0.6 * progress + 0.07 * Math.sin(angle)),
      y + height * (0.5 + 0.25 * (1 - 0.6 * progress) * Math.cos(angle)),
    );
    if (index === 0) await page.mouse.down();
  }
  await page.mouse.up();
}

export async function goToCreditStep(page: Page, parcelId: string) {
  await startRequest(page, parcelId);
  await continueToStep(page, 2);
  await enterReason(page);
  await continueToStep(page, 3);
}

export async function goToSubmitStep(page: Page, parcelId: string) {
  await goToCreditStep(page, parcelId);
  await continueToStep(page, 4);
  await drawSignature(page);
  await continueToStep(page, 5);
  await expect(page.getByTestId('pdf-view')).toBeVisible();
  await continueToStep(page, 6);
}
