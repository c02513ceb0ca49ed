import { createEmail, readSignInCode } from '../support/account';
import { tapButton } from '../support/actions';
import { signedOutTest as test } from '../support/fixtures';
import { enableLargeText, SIZES } from '../support/layouts';
import { dropCalls } from '../support/network';
import { createStateSaver } from '../support/screenshots';

for (const { suffix, viewport } of SIZES) {
  test.describe(`${viewport.width} dp`, () => {
    test.use({ viewport });

    test('onboarding and sign-in', async ({ page, dev }) => {
      const saveState = createStateSaver(page, suffix);
      const email = createEmail();
      await page.goto('/');
      await saveState('onboarding-explore', 'À qui est');
      await tapButton(page, 'Suivant');
      await saveState('onboarding-request', 'Vous signez,');
      await tapButton(page, 'Suivant');
      await page.getByRole('checkbox').click();
      await saveState('onboarding-rules', 'Quatre règles');
      await tapButton(page, 'Continuer');

      await saveState('signIn-email', 'Bienvenue sur Lopin');
      await page.getByLabel('Adresse e-mail').fill('camille');
      await tapButton(page, 'Recevoir mon code');
      await saveState('signIn-email-invalid', /adresse complète/);
      const restoreCalls = await dropCalls(page, '/auth/code');
      await page.getByLabel('Adresse e-mail').fill(email);
      await tapButton(page, 'Recevoir mon code');
      await saveState('signIn-offline', /injoignable/);
      await restoreCalls();
      await tapButton(page, 'Recevoir mon code');

      await saveState('signIn-code', 'Saisissez votre code');
      const code = await readSignInCode(dev, email);
      await page.getByLabel('Code à 6 chiffres').fill(code === '000000' ? '111111' : '000000');
      await saveState('signIn-code-wrong', page.getByRole('alert'));
      await page.getByLabel('Code à 6 chiffres').fill(code);

      await saveState('signIn-profile', /Où recevoir la réponse/);
      await tapButton(page, 'Ouvrir la carte');
      await saveState('signIn-profile-invalid', 'Saisissez votre prénom et votre nom.');
    });
  });
}

test('large text', async ({ page }) => {
  const saveState = createStateSaver(page, '-large-text');
  await enableLargeText(page);
  await page.goto('/');
  await tapButton(page, 'Passer');
  await page.getByRole('checkbox').click();
  await saveState('onboarding-rules', 'Quatre règles');
  await tapButton(page, 'Continuer');
  await saveState('signIn-email', 'Bienvenue sur Lopin');
});
