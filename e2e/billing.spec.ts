import { getCreditCount, openCredits } from './support/account';
import { answerSandbox, getButton, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { dropCalls } from './support/network';
import { reachWeeklyLimit } from './support/requests';

const OFFERS = [
  { name: 'purchase', button: /^Acheter pour 0,99/, path: '/purchases', failure: /n’a pas abouti/ },
  {
    name: 'video',
    button: 'Regarder une vidéo',
    path: '/rewards/*/claim',
    failure: /pas pu être lue/,
  },
];

for (const { name, button, path, failure } of OFFERS) {
  test(`a ${name} grants one request`, async ({ page, user }) => {
    await openCredits(page);
    await tapButton(page, button);
    await answerSandbox(page, 'succeed');

    await expect(page.getByTestId('balance').last()).toContainText('2demandes disponibles');
    expect(await getCreditCount(user)).toBe(2);
  });

  test(`a cancelled or failed ${name} grants nothing`, async ({ page, user }) => {
    await openCredits(page);
    await tapButton(page, button);
    await answerSandbox(page, 'cancel');
    await expect(getButton(page, button)).toBeEnabled();
    await expect(page.getByRole('alert')).toBeHidden();
    await tapButton(page, button);
    await answerSandbox(page, 'fail');

    await expect(page.getByRole('alert')).toHaveText(failure);
    expect(await getCreditCount(user)).toBe(1);
  });

  test(`an interrupted ${name} is granted at the next launch`, async ({ page, user }) => {
    const restoreCalls = await dropCalls(page, path);
    await openCredits(page);
    await tapButton(page, button);
    await answerSandbox(page, 'succeed');
    await expect(page.getByText(/attend sa confirmation/)).toBeVisible();
    expect(await getCreditCount(user)).toBe(1);

    await restoreCalls();
    await page.reload();

    await expect(page.getByText('2 demandes disponibles')).toBeVisible();
    expect(await getCreditCount(user)).toBe(2);
  });
}

test('restoring a purchase does not grant it again', async ({ page, user }) => {
  await openCredits(page);
  await tapButton(page, /^Acheter pour/);
  await answerSandbox(page, 'succeed');
  await expect(page.getByText(/ajoutée à votre solde/)).toBeVisible();
  await tapButton(page, 'Retour');
  await tapButton(page, /Achats et abonnement/);
  await tapButton(page, 'Restaurer mes achats');

  await expect(page.getByText(/Vos achats sont à jour/)).toBeVisible();
  await expect(page.getByText('Une demande', { exact: true })).toHaveCount(1);
  expect(await getCreditCount(user)).toBe(2);
});

test('a legal limit replaces the offers with its end date', async ({ page, user, dev }) => {
  await reachWeeklyLimit(dev, user.email);
  await page.goto('/');
  await tapButton(page, /disponible|Limite/);

  await expect(page.getByText(/Prochaine demande possible/)).toBeVisible();
  await expect(getButton(page, /Acheter|vidéo/)).toHaveCount(0);
});
