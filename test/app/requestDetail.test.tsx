import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';

import type { Request } from '../../src/domain/api.gen';
import { pressButton } from '../support/actions';
import { createRefusal, dropConnection } from '../support/fakeServer';
import { buildOffice, buildRequest, REQUEST_ID } from '../support/fixtures';
import { navigateTo, renderApp } from '../support/renderApp';
import { buildEmailRequest, createRequestServer } from '../support/requestFixtures';

const PDF_BYTES = new Uint8Array([37, 80, 68, 70]);

async function openDetail(requests: Request[]) {
  const server = createRequestServer(requests);
  server.on('GET /requests/{id}/pdf', PDF_BYTES);
  const app = await renderApp({ server });
  await navigateTo('RequestDetail', { requestId: REQUEST_ID });
  await screen.findByTestId('request-status');
  return app;
}

test('a request without an allowed status has no action', async () => {
  await openDetail([buildRequest({ allowedStatuses: [] })]);

  expect(screen.queryByLabelText(/^(Marquer|Annuler)/)).toBeNull();
});

async function openBouncedRequest() {
  const requests = [buildEmailRequest([], { createdAt: new Date().toISOString() })];
  const app = await openDetail(requests);
  requests[0] = buildEmailRequest(['failed'], { allowedStatuses: ['ready_to_post'] });
  return app;
}

test('a bounce appears without a refresh', async () => {
  await openBouncedRequest();

  expect(await screen.findByText(/Votre crédit vous a été rendu/)).toBeOnTheScreen();
});

test('a bounce reloads the credit balance', async () => {
  const { server } = await openBouncedRequest();
  const accountCallCount = server.getCalls('GET /me').length;

  await screen.findByText(/Votre crédit vous a été rendu/);

  expect(server.getCalls('GET /me').length).toBeGreaterThan(accountCallCount);
});

test('a request with a deadline asks for the notification permission', async () => {
  const deadline = {
    responseDueOn: '2099-02-04',
    appealDueOn: '2099-04-04',
    isEstimate: true,
    isOverdue: false,
  };
  const { adapters } = await openDetail([buildRequest({ status: 'posted', deadline })]);

  await pressButton(/Activer les notifications/);

  expect(adapters.notifications.requestPermission).toHaveBeenCalledTimes(1);
});

test('a refused step shows the message of the server', async () => {
  const { server } = await openDetail([buildRequest()]);
  const message = 'Cette étape n’est plus possible.';
  server.on(
    'POST /requests/{id}/status',
    createRefusal(409, { code: 'invalid_transition', message }),
  );

  await pressButton('Marquer comme postée');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('a step whose response is lost still shows', async () => {
  const requests = [buildRequest()];
  const { server } = await openDetail(requests);
  server.on('POST /requests/{id}/status', () => {
    requests[0] = buildRequest({ status: 'posted', allowedStatuses: ['taken_in_charge'] });
    return dropConnection();
  });

  await pressButton('Marquer comme postée');

  expect(await screen.findByLabelText('Marquer comme prise en charge')).toBeOnTheScreen();
});

test('the list shows a step even when it cannot reload', async () => {
  const { server } = await renderApp({ server: createRequestServer([buildRequest()]) });
  server.on('POST /requests/{id}/status', buildRequest({ status: 'posted' }));
  await navigateTo('Tabs', { screen: 'Requests' });
  await pressButton(/Bordeaux · AB 123/);
  server.on('GET /requests', dropConnection);

  await pressButton('Marquer comme postée');
  await pressButton('Retour');

  expect(await screen.findByText('Postées · 1')).toBeOnTheScreen();
});

test('a PDF that was opened once opens after an offline restart', async () => {
  const { restartApp } = await openDetail([buildRequest()]);
  await pressButton('Ouvrir le PDF');
  await screen.findByTestId('pdf-view');

  await restartApp({ isOnline: false });
  await navigateTo('RequestPdf', { requestId: REQUEST_ID, document: 'form' });

  expect(await screen.findByTestId('pdf-view')).toHaveTextContent(/demande-33063000AB0123-/);
});

test.each([
  ['Imprimer', 'print'],
  ['Partager', 'share'],
  ['Enregistrer le PDF', 'save'],
] as const)('"%s" hands the downloaded file to documents.%s', async (label, method) => {
  const { adapters } = await openDetail([buildRequest()]);
  await pressButton('Ouvrir le PDF');

  await pressButton(label);

  await waitFor(() => expect(adapters.documents[method]).toHaveBeenCalledTimes(1));
  const [uri = ''] = adapters.documents[method].mock.lastCall ?? [];
  expect(adapters.state.documents.get(uri)).toEqual(PDF_BYTES);
});

test('the envelope address can be copied', async () => {
  await openDetail([buildRequest()]);

  await pressButton('Copier l’adresse');

  expect(setStringAsync).toHaveBeenLastCalledWith(
    'Service des impôts fonciers de la Gironde\n1 rue de l’Exemple\n33000 Bordeaux',
  );
});

test('the phone number of the office is dialled without its spaces', async () => {
  await openDetail([buildRequest({ office: buildOffice({ phone: '05 36 49 00 00' }) })]);

  await pressButton(/Appeler le 05 36 49 00 00/);

  expect(openURL).toHaveBeenLastCalledWith('tel:0536490000');
});
