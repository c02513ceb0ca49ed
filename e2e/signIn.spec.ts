import { createEmail, signIn } from './support/account';
import { tapButton } from './support/actions';
import { expect, signedOutTest as test } from './support/fixtures';

test('a new user goes from onboarding to the map with an emailed code', async ({ page, dev }) => {
  await page.goto('/');
  await tapButton(page, 'Suivant');
  await expect(page.getByRole('heading', { name: /^Vous signez/ })).toBeInViewport({ ratio: 1 });
  await tapButton(page, 'Suivant');
  await page.getByRole('checkbox').click();
  await tapButton(page, 'Continuer');

  await signIn(page, dev, createEmail());
  await page.getByLabel('Prénom et nom').fill('Camille Exemple');
  await page.getByLabel('Numéro et rue').fill('3 rue des Lilas');
  await page.getByLabel('Code postal').fill('33 000');
  await page.getByLabel('Ville').fill('Bordeaux');
  await tapButton(page, 'Ouvrir la carte');

  await expect(page.getByText('1 demande disponible')).toBeVisible();
});
