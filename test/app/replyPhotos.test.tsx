import { act, screen, waitFor } from '@testing-library/react-native';

import { navigationRef } from '../../src/navigation/RootNavigator';
import { useReplyPhotoStore } from '../../src/stores/replyPhotos';
import { pressButton } from '../support/actions';
import { createFakeAdapters } from '../support/fakeAdapters';
import { buildRequest, PARCEL_ID, REQUEST_ID } from '../support/fixtures';
import { getCurrentRoute, navigateTo, renderApp } from '../support/renderApp';
import { createRequestServer } from '../support/requestFixtures';

const LIBRARY_URIS = ['file:///cache/page-1.jpg', 'file:///cache/page-2.jpg'];

async function openReplies(state: Parameters<typeof createFakeAdapters>[0] = {}) {
  const app = await renderApp({
    server: createRequestServer([buildRequest({ status: 'notified' })]),
    adapters: createFakeAdapters(state),
  });
  await navigateTo('Replies', { parcelId: PARCEL_ID });
  return app;
}

const getPhotos = () => useReplyPhotoStore.getState().photos;

test('library photos are filed with the request and its parcel, in order', async () => {
  await openReplies({ libraryUris: LIBRARY_URIS });

  await pressButton('Choisir dans la galerie');

  expect(getPhotos()).toMatchObject([
    { requestId: REQUEST_ID, parcelId: PARCEL_ID, fileName: 'photo-1.jpg' },
    { requestId: REQUEST_ID, parcelId: PARCEL_ID, fileName: 'photo-2.jpg' },
  ]);
});

describe('a photo that cannot be stored', () => {
  async function pickWithOneFailure() {
    const { adapters } = await openReplies({ libraryUris: LIBRARY_URIS });
    adapters.photos.store.mockRejectedValueOnce(new Error('No space left on device.'));
    await pressButton('Choisir dans la galerie');
  }

  test('is reported', async () => {
    await pickWithOneFailure();

    expect(screen.getByText(/^Une photo n’a pas pu être enregistrée/)).toBeOnTheScreen();
  });

  test('does not stop the next one', async () => {
    await pickWithOneFailure();

    expect(getPhotos()).toHaveLength(1);
  });
});

test('a screen with a photo closes without sliding over the prices below it', async () => {
  await openReplies({ libraryUris: LIBRARY_URIS });

  await pressButton('Choisir dans la galerie');

  expect(navigationRef.getCurrentOptions()).toMatchObject({ animation: 'none' });
});

test('the camera opens when a denied permission is granted', async () => {
  const { adapters } = await openReplies({ permissionAnswer: 'denied' });
  await pressButton(/Photographier la réponse/);
  await screen.findByText('Lopin a besoin de l’appareil photo');
  adapters.state.permissionAnswer = 'granted';

  await pressButton('Autoriser l’appareil photo');

  expect(await screen.findByTestId('camera-preview')).toBeOnTheScreen();
});

test('a blocked camera leads to the system settings', async () => {
  const { adapters } = await openReplies({ cameraPermission: 'blocked' });
  await pressButton(/Photographier la réponse/);

  await pressButton('Ouvrir les réglages');

  expect(adapters.openSettings).toHaveBeenCalledTimes(1);
});

test('a camera that fails to start offers the library', async () => {
  const { adapters } = await openReplies();
  await pressButton(/Photographier la réponse/);
  await screen.findByTestId('camera-preview');

  await act(async () => screen.UNSAFE_getByType(adapters.camera.Preview).props.onError());
  await pressButton('Choisir dans la galerie');

  expect(getPhotos()).toHaveLength(1);
});

describe('deleting the only photo', () => {
  async function openViewer() {
    const app = await openReplies();
    await pressButton('Choisir dans la galerie');
    await pressButton(/^Photo 1,/);
    return app;
  }

  async function confirmDeletion() {
    await pressButton('Supprimer la photo');
    await pressButton('Supprimer');
  }

  test('removes its file', async () => {
    const { adapters } = await openViewer();

    await confirmDeletion();

    expect(adapters.state.photoFileNames.size).toBe(0);
  });

  test('closes the viewer', async () => {
    await openViewer();

    await confirmDeletion();

    await waitFor(() => expect(getCurrentRoute()?.name).toBe('Replies'));
  });

  test('keeps it in the index when its file cannot be deleted', async () => {
    const { adapters } = await openViewer();
    jest.spyOn(adapters.photos, 'delete').mockRejectedValueOnce(new Error('Permission denied.'));

    await confirmDeletion();
    await screen.findByText(/^La photo n’a pas pu être supprimée/);

    expect(getPhotos()).toHaveLength(1);
  });
});

test('Replies finds the request of the parcel on a later page', async () => {
  const others = Array.from({ length: 60 }, (_, index) =>
    buildRequest({ id: `id-${index}`, parcelId: '33063000AB0001' }),
  );
  await renderApp({
    server: createRequestServer([...others, buildRequest({ status: 'notified' })]),
  });

  await navigateTo('Replies', { parcelId: PARCEL_ID });

  expect(await screen.findByText('Photographier la réponse')).toBeOnTheScreen();
});
