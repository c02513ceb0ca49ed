import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Request } from '../../src/domain/api.gen';
import { useDraftStore } from '../../src/stores/drafts';
import { pressButton, typeText } from '../support/actions';
import { dropConnection } from '../support/fakeServer';
import { buildParcel, buildRequest } from '../support/fixtures';
import { getCurrentRoute, navigateTo, renderApp } from '../support/renderApp';
import { buildEmailRequest, createRequestServer } from '../support/requestFixtures';

async function openList(requests: Request[]) {
  const app = await renderApp({ server: createRequestServer(requests) });
  await navigateTo('Tabs', { screen: 'Requests' });
  return app;
}

async function addDraft(): Promise<string> {
  return act(async () => useDraftStore.getState().openDraft(buildParcel()));
}

test('500 requests mount only the visible rows', async () => {
  const requests = Array.from({ length: 500 }, (_, index) => buildRequest({ id: `id-${index}` }));
  await openList(requests);
  await screen.findByText('À poster · 500');
  const getItemCount = () => screen.getByTestId('request-list').props.data.length;

  await waitFor(() => {
    fireEvent(screen.getByTestId('request-list'), 'endReached');
    expect(getItemCount()).toBe(requests.length + 1);
  });

  expect(screen.getAllByTestId('request-card').length).toBeLessThan(20);
});

test('a page that failed to load is not requested again by scrolling', async () => {
  const requests = Array.from({ length: 60 }, (_, index) => buildRequest({ id: `id-${index}` }));
  const { server } = await openList(requests);
  await screen.findByText('À poster · 60');
  server.on('GET /requests', dropConnection);
  await pressButton('Afficher la suite');
  await screen.findByText('Le suivi n’a pas pu être actualisé.');
  const callCount = server.getCalls('GET /requests').length;

  await act(async () => fireEvent(screen.getByTestId('request-list'), 'endReached'));

  expect(server.getCalls('GET /requests')).toHaveLength(callCount);
});

test('pulling the list reloads it', async () => {
  const requests = [buildRequest()];
  await openList(requests);
  await screen.findByText('À poster · 1');
  requests[0] = buildRequest({ status: 'posted' });

  await act(async () => fireEvent(screen.getByTestId('request-list'), 'refresh'));

  expect(await screen.findByText('Postées · 1')).toBeOnTheScreen();
});

test('a delivery appears in the list without a refresh', async () => {
  const requests = [buildEmailRequest([], { createdAt: new Date().toISOString() })];
  await openList(requests);
  await screen.findByText('Envoyées · 1');

  requests[0] = buildEmailRequest(['delivered']);

  expect(await screen.findByText('Remises · 1')).toBeOnTheScreen();
});

test('a draft reopens the wizard', async () => {
  await openList([]);
  const draftId = await addDraft();

  await pressButton(/Étape 1 sur 6/);

  expect(getCurrentRoute()).toMatchObject({ name: 'NewRequest', params: { draftId } });
});

test('the list shows the progress that a draft made in the wizard', async () => {
  await openList([]);
  await addDraft();
  await pressButton(/Étape 1 sur 6/);
  typeText('Numéros de lot (facultatif)', '12');
  await pressButton('Continuer');

  await pressButton('Fermer');

  expect(await screen.findByTestId('draft-card')).toHaveTextContent(/Étape 2 sur 6/);
});

test('a draft is kept until its cancellation is confirmed', async () => {
  await openList([]);
  await addDraft();

  await pressButton('Annuler le brouillon Bordeaux · AB 123');

  expect(useDraftStore.getState().drafts).toHaveLength(1);
});

test('a confirmed cancellation removes the draft', async () => {
  await openList([]);
  await addDraft();

  await pressButton('Annuler le brouillon Bordeaux · AB 123');
  await pressButton('Annuler le brouillon');

  expect(await screen.findByText(/^Aucune demande/)).toBeOnTheScreen();
});

test('a draft whose submit has an unknown outcome cannot be cancelled', async () => {
  await openList([]);
  const draftId = await addDraft();

  await act(async () => useDraftStore.getState().setOutcomeUnknown(draftId, true));

  expect(screen.getByText('Envoi en cours de vérification')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Annuler le brouillon/)).toBeNull();
});
