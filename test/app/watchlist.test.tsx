import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { PAGE_SIZE } from '../../src/domain/paging';
import { hideSnackbar } from '../../src/stores/snackbar';
import { pressButton } from '../support/actions';
import { createFakeServer, createRefusal } from '../support/fakeServer';
import { navigateTo, renderApp } from '../support/renderApp';
import { buildAlert, buildSubscriber, buildWatch } from '../support/watchFixtures';

async function openWatchlist(totalCount = 1) {
  const server = createFakeServer();
  server.on('GET /watches', { watches: [buildWatch()] });
  server.on('GET /alerts', ({ query }) => ({
    alerts: [buildAlert({ id: `alert-${query.offset}`, summary: `Offset ${query.offset}` })],
    totalCount,
    unreadCount: totalCount,
  }));
  server.on('DELETE /watches/{id}', undefined);
  const app = await renderApp({ server, account: buildSubscriber() });
  await navigateTo('Tabs', { screen: 'Watchlist' });
  await screen.findByText(/^Vérifiée/);
  return app;
}

test('an offline unwatch is sent at the next launch', async () => {
  const { server, setOnline, restartApp } = await openWatchlist();
  await setOnline(false);
  await pressButton(/^Ne plus surveiller/);
  await act(async () => hideSnackbar());
  await restartApp({ isOnline: true });

  await waitFor(() => expect(server.getCalls('DELETE /watches/{id}')).toHaveLength(1));
});

test('a watch that the server fails to delete comes back with a message', async () => {
  const { server } = await openWatchlist();
  server.on('DELETE /watches/{id}', createRefusal(500, { code: 'internal', message: 'Erreur' }));
  await pressButton(/^Ne plus surveiller/);
  await act(async () => hideSnackbar());

  expect(await screen.findByText(/n’a pas pu être retirée/)).toBeOnTheScreen();
  expect(screen.getByText(/^Vérifiée/)).toBeOnTheScreen();
});

test('alerts that failed to load can be retried from the watchlist', async () => {
  const server = createFakeServer();
  server.on('GET /watches', { watches: [buildWatch()] });
  server.on('GET /alerts', createRefusal(500, { code: 'internal', message: 'Erreur' }));
  await renderApp({ server, account: buildSubscriber() });
  await navigateTo('Tabs', { screen: 'Watchlist' });
  await screen.findByText('Vos alertes n’ont pas pu être chargées.');
  server.on('GET /alerts', { alerts: [buildAlert()], totalCount: 1, unreadCount: 1 });

  await pressButton('Réessayer');

  expect(await screen.findByText('A devient AUc')).toBeOnTheScreen();
});

test('marking all alerts as read clears the badge', async () => {
  const { server } = await openWatchlist();
  server.on('POST /alerts/read', () => {
    server.on('GET /alerts', {
      alerts: [buildAlert({ read: true })],
      totalCount: 1,
      unreadCount: 0,
    });
  });
  await pressButton('Alertes, 1 non lue');
  await pressButton('Tout marquer comme lu');
  await pressButton('Retour');

  expect(await screen.findByRole('button', { name: 'Alertes' })).toBeOnTheScreen();
  expect(server.getCalls('POST /alerts/read')).toHaveLength(1);
});

test('the end of the alert list loads the next page', async () => {
  await openWatchlist(PAGE_SIZE + 1);
  await navigateTo('Alerts');
  await act(async () => fireEvent(screen.getByTestId('alert-list'), 'endReached'));

  expect(await screen.findByText(new RegExp(`Offset ${PAGE_SIZE}`))).toBeOnTheScreen();
});
