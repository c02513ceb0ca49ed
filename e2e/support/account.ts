import { expect, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { openTab, tapButton } from './actions';

export function createEmail() {
  return `camille.${randomUUID().slice(0, 6)}@lopin.example`;
}

/** Returns the code of the first sign-in email sent to `email`. */
export async function readSignInCode(dev, email: string) {
  const [message] = await dev.listMessages(email);
  return message.subject.slice(0, 6);
}

/** Signs in from the email screen. */
export async function signIn(page: Page, dev, email: string) {
  await page.getByLabel('Adresse e-mail').fill(email);
  await tapButton(page, 'Recevoir mon code');
  const codeField = page.getByLabel('Code à 6 chiffres');
  await expect(codeField).toBeAttached();
  await codeField.fill(await readSignInCode(dev, email));
}

export async function openAccount(page: Page) {
  await page.goto('/');
  await openTab(page, 'Compte');
}

export async function openCredits(page: Page) {
  await openAccount(page);
  await tapButton(page, 'Ajouter une demande');
}

export async function getCreditCount(user) {
  return (await user.getJson('/me')).creditCount;
}
