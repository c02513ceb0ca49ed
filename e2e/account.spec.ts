import { readFile } from 'node:fs/promises';

import { openAccount } from './support/account';
import { getButton, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { dropCalls } from './support/network';

/** The HTTP status of a call with the session token of `user`. */
const getSessionStatus = async (user) => (await user.fetch('/me')).status();

async function confirmDeletion(page) {
  await tapButton(page, 'Supprimer mon compte');
  await tapButton(page, 'Supprimer mon compte');
  await tapButton(page, 'Supprimer définitivement');
}

test('an edited profile is saved and shown', async ({ page, user }) => {
  await openAccount(page);
  await tapButton(page, /^Modifier mon profil/);
  await page.getByLabel('Prénom et nom').fill('Camille Modèle');
  await tapButton(page, 'Enregistrer');

  await expect(getButton(page, /^Modifier mon profil, Camille Modèle/)).toBeVisible();
  expect((await user.getJson('/me')).fullName).toBe('Camille Modèle');
});

test('the export is a JSON file of the account', async ({ page, user }) => {
  await openAccount(page);
  await tapButton(page, /Réglages/);
  const pendingDownload = page.waitForEvent('download');
  await tapButton(page, 'Exporter mes données');
  const download = await pendingDownload;

  expect(download.suggestedFilename()).toBe('lopin-mes-donnees.json');
  expect(JSON.parse(await readFile(await download.path(), 'utf8'))).toEqual({
    ...(await user.getJson('/me/export')),
    exported_at: expect.any(String),
  });
});

test('a sign-out that missed the server is finished at the next launch', async ({ page, user }) => {
  const restoreCalls = await dropCalls(page, '/auth/logout');
  await openAccount(page);
  await tapButton(page, 'Se déconnecter');
  await expect(getButton(page, 'Suivant')).toBeVisible();
  expect(await getSessionStatus(user)).toBe(200);

  await restoreCalls();
  await page.reload();

  await expect.poll(() => getSessionStatus(user)).toBe(401);
});

test('deletion removes the account from the server and the phone', async ({ page, user }) => {
  const listLocalKeys = () =>
    page.evaluate((id) => Object.keys(localStorage).filter((key) => key.includes(id)), user.userId);
  await openAccount(page);
  expect(await listLocalKeys()).not.toEqual([]);
  await confirmDeletion(page);

  await expect(page.getByText('Votre compte a été supprimé.')).toBeVisible();
  await expect(getButton(page, 'Suivant')).toBeVisible();
  expect(await getSessionStatus(user)).toBe(401);
  expect(await listLocalKeys()).toEqual([]);
});
