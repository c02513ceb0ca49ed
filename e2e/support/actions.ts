import { expect, type Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export async function tapButton(page: Page, name: string | RegExp) {
  await getButton(page, name).click();
}

export function getTab(page: Page, name: string) {
  return page.getByRole('tablist').getByLabel(name);
}

export async function openTab(page: Page, name: string) {
  await getTab(page, name).click();
}

/** Answers the sheet that stands in for the store, the ad provider or the phone's settings. */
export async function answerSandbox(page: Page, answer: 'succeed' | 'cancel' | 'fail') {
  await page.getByTestId(`sandbox-${answer}`).click();
  await expect(page.getByTestId(`sandbox-${answer}`)).toBeHidden();
}
