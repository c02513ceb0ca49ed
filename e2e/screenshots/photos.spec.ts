import { answerSandbox, getButton, tapButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { SMALL_VIEWPORT } from '../support/layouts';
import { NOTIFIED_REQUEST, PARCEL_IDS, takePhotos } from '../support/requests';
import { saveScreenshot } from '../support/screenshots';

async function openReplies(page) {
  await page.goto(`/parcels/${PARCEL_IDS.postal}`);
  await tapButton(page, /^Réponses/);
  await expect(page.getByText('Aucune réponse pour cette parcelle')).toBeVisible();
}

async function openCamera(page, permission) {
  await page.evaluate((state) => localStorage.setItem('dev.permission.camera', state), permission);
  await tapButton(page, /Photographier la réponse/);
}

test('replies of a parcel without a request', async ({ page }) => {
  await openReplies(page);
  await saveScreenshot(page, 'replies-no-request');
});

test('camera in every permission state', async ({ page, user, dev }) => {
  await dev.createRequest(user.email, NOTIFIED_REQUEST);
  await openReplies(page);
  await saveScreenshot(page, 'replies-empty');

  await openCamera(page, 'denied');
  await expect(getButton(page, 'Autoriser l’appareil photo')).toBeVisible();
  await saveScreenshot(page, 'camera-denied');
  await tapButton(page, 'Fermer');

  await openCamera(page, 'blocked');
  await expect(getButton(page, 'Ouvrir les réglages')).toBeVisible();
  await saveScreenshot(page, 'camera-blocked');

  await tapButton(page, 'Ouvrir les réglages');
  await answerSandbox(page, 'succeed');
  await expect(getButton(page, 'Prendre la photo')).toBeEnabled();
  await saveScreenshot(page, 'camera-ready');

  await tapButton(page, 'Prendre la photo');
  await expect(getButton(page, 'Terminé')).toBeVisible();
  await page.setViewportSize(SMALL_VIEWPORT);
  await saveScreenshot(page, 'camera-captured-small');
});

test('photos in the lists and the viewer', async ({ page, user, dev }) => {
  await dev.createRequest(user.email, NOTIFIED_REQUEST);
  await openReplies(page);
  await takePhotos(page, 3);
  await saveScreenshot(page, 'replies-filled');

  await page.getByTestId('request-card').click();
  await expect(page.getByTestId('request-status')).toBeVisible();
  await saveScreenshot(page, 'request-with-photos');

  await tapButton(page, /^Photo 2,/);
  await expect(page.getByText('Photo 2 sur 3')).toBeVisible();
  await saveScreenshot(page, 'viewer');

  await page.getByRole('img', { name: /^Photo 2,/ }).dblclick();
  await expect(getButton(page, 'Photo suivante')).toBeDisabled();
  await saveScreenshot(page, 'viewer-zoomed');

  await tapButton(page, 'Supprimer la photo');
  await expect(page.getByText(/^Supprimer cette photo/)).toBeVisible();
  await saveScreenshot(page, 'viewer-delete');
});
