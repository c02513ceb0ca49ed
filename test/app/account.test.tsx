import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { useReplyPhotoStore } from '../../src/stores/replyPhotos';
import { pressButton, typeText } from '../support/actions';
import type { FakeAdapters } from '../support/fakeAdapters';
import { createRefusal, dropConnection, withholdResponse } from '../support/fakeServer';
import { buildAccount, PARCEL_ID, REQUEST_ID, USER_ID } from '../support/fixtures';
import {
  advanceTimers,
  getCurrentRoute,
  navigateTo,
  renderApp,
  waitForRoute,
} from '../support/renderApp';

const UNAUTHORIZED = createRefusal(401, { code: 'unauthorized', message: 'Session expirée.' });

/** A notification makes the app read the account again. */
const receiveNotification = (adapters: FakeAdapters) =>
  act(async () => adapters.notifications.emitReceive());

/** Launches the app with one reply photo and one cached PDF. */
async function launchWithFiles() {
  const app = await renderApp();
  const { photos, documents, state } = app.adapters;
  const fileName = await photos.store('file:///cache/capture.jpg');
  const photo = {
    id: '1',
    requestId: REQUEST_ID,
    parcelId: PARCEL_ID,
    fileName,
    takenAt: '2027-01-04',
  };
  await documents.write(USER_ID, 'request.pdf', new Uint8Array(1));
  await act(async () => useReplyPhotoStore.getState().addPhoto(photo));
  app.server.on('DELETE /me', undefined);
  const countFiles = () => ({ photos: state.photoFileNames.size, pdfs: state.documents.size });
  return { ...app, countFiles };
}

async function confirmAccountDeletion() {
  // The time of a deletion is compared with that of the account's last read.
  await advanceTimers(1);
  await navigateTo('DeleteAccount');
  await pressButton('Supprimer mon compte');
  await pressButton('Supprimer définitivement');
}

async function deleteAccountWithPhotos() {
  await confirmAccountDeletion();
  await pressButton('Supprimer les photos et le compte');
}

test('photos have their own confirmation before anything is deleted', async () => {
  const { server, countFiles } = await launchWithFiles();
  await confirmAccountDeletion();

  expect(await screen.findByText(/Supprimer aussi votre photo/)).toBeOnTheScreen();
  expect(server.getCalls('DELETE /me')).toEqual([]);
  expect(countFiles()).toEqual({ photos: 1, pdfs: 1 });
});

test('deletion erases the photos and the PDFs', async () => {
  const { countFiles } = await launchWithFiles();
  await deleteAccountWithPhotos();
  await waitForRoute('Onboarding');

  expect(countFiles()).toEqual({ photos: 0, pdfs: 0 });
});

test('deletion erases the map tiles, which show the areas viewed', async () => {
  const { adapters, server } = await renderApp();
  await adapters.map.tileStore.writeText('tile.json', '{}');
  server.on('DELETE /me', undefined);
  await confirmAccountDeletion();
  await waitForRoute('Onboarding');

  expect(await adapters.map.tileStore.listFiles()).toEqual([]);
});

test('a deletion that the server refuses erases nothing', async () => {
  const { server, countFiles } = await launchWithFiles();
  server.on('DELETE /me', createRefusal(500, { code: 'internal', message: 'Service en panne.' }));
  await deleteAccountWithPhotos();

  expect(await screen.findByText('Service en panne.')).toBeOnTheScreen();
  expect(countFiles()).toEqual({ photos: 1, pdfs: 1 });
});

test('a deletion whose response was lost erases the files once the server refuses the session', async () => {
  const { server, adapters, countFiles } = await launchWithFiles();
  server.on('DELETE /me', dropConnection);
  await deleteAccountWithPhotos();
  await screen.findByText(/injoignable/);
  server.on('GET /me', UNAUTHORIZED);
  await receiveNotification(adapters);

  await waitFor(() => expect(countFiles()).toEqual({ photos: 0, pdfs: 0 }));
});

test('a deletion during which the app was killed erases the files at the next launch', async () => {
  const { server, adapters, restartApp, countFiles } = await launchWithFiles();
  server.on('DELETE /me', withholdResponse);
  await deleteAccountWithPhotos();
  await waitFor(() => expect(server.getCalls('DELETE /me')).toHaveLength(1));
  await act(async () => focusManager.setFocused(false));
  server.on('GET /me', UNAUTHORIZED);
  await restartApp();
  await act(async () => focusManager.setFocused(true));
  await receiveNotification(adapters);

  await waitFor(() => expect(countFiles()).toEqual({ photos: 0, pdfs: 0 }));
});

test('an expired session erases nothing once the account was seen after a failed deletion', async () => {
  const { server, adapters, countFiles } = await launchWithFiles();
  server.on('DELETE /me', dropConnection);
  await deleteAccountWithPhotos();
  await screen.findByText(/injoignable/);
  server.on('GET /me', buildAccount({ creditCount: 7 }));
  await receiveNotification(adapters);
  await navigateTo('Credits');
  await screen.findByText('7');
  server.on('GET /me', UNAUTHORIZED);
  await receiveNotification(adapters);
  await waitForRoute('Onboarding');

  expect(countFiles()).toEqual({ photos: 1, pdfs: 1 });
});

test('an expired session erases nothing when the account was read but not yet rendered', async () => {
  const { server, adapters, countFiles } = await launchWithFiles();
  server.on('DELETE /me', dropConnection);
  await deleteAccountWithPhotos();
  await screen.findByText(/injoignable/);

  // React renders when `act` ends, after both reads.
  await act(async () => {
    for (const response of [buildAccount(), UNAUTHORIZED]) {
      server.on('GET /me', response);
      adapters.notifications.emitReceive();
      await jest.advanceTimersByTimeAsync(1);
    }
  });
  await waitForRoute('Onboarding');

  expect(countFiles()).toEqual({ photos: 1, pdfs: 1 });
});

test('signing out erases the PDFs and keeps the photos', async () => {
  const { countFiles } = await launchWithFiles();
  await navigateTo('Tabs', { screen: 'Account' });
  await pressButton('Se déconnecter');

  await waitFor(() => expect(countFiles()).toEqual({ photos: 1, pdfs: 0 }));
});

test('declining to discard an edited profile keeps the text', async () => {
  await renderApp();
  await navigateTo('EditProfile');
  typeText('Ville', 'Pessac');
  await pressButton('Retour');
  await pressButton('Continuer la saisie');

  expect(getCurrentRoute()?.name).toBe('EditProfile');
  expect(screen.getByLabelText('Ville')).toHaveDisplayValue('Pessac');
});
