import { act, waitFor } from '@testing-library/react-native';

import { pressButton } from '../support/actions';
import { createFakeAdapters } from '../support/fakeAdapters';
import { buildAccount, buildParcel, PARCEL_ID, REQUEST_ID } from '../support/fixtures';
import { getCurrentRoute, navigateTo, openUrl, renderApp } from '../support/renderApp';
import { signIn } from '../support/signIn';

const PARCEL_URL = `lopin://parcels/${PARCEL_ID}`;
const REQUEST_URL = `lopin://requests/${REQUEST_ID}`;
const REQUEST_ROUTE = { name: 'RequestDetail', params: { requestId: REQUEST_ID } };

function waitForRouteMatch(route: object) {
  return waitFor(() => expect(getCurrentRoute()).toMatchObject(route));
}

test('a link that launches the app opens its request', async () => {
  await renderApp({ initialUrl: REQUEST_URL });

  await waitForRouteMatch(REQUEST_ROUTE);
});

test('a parcel link returns to the map and loads its parcel', async () => {
  const { server } = await renderApp();
  server.on('GET /parcels/{id}', buildParcel());
  await navigateTo('Legal');
  await openUrl(PARCEL_URL);

  await waitForRouteMatch({ name: 'Map' });
  await waitFor(() =>
    expect(server.getCalls('GET /parcels/{id}')[0]?.params).toEqual({ id: PARCEL_ID }),
  );
});

test('a link received while signed out opens after sign-in', async () => {
  const { server } = await renderApp({ signedIn: false, initialUrl: REQUEST_URL });
  await signIn(server);

  await waitForRouteMatch(REQUEST_ROUTE);
});

test('a link waits until the profile is complete', async () => {
  const account = buildAccount({ acceptedTermsAt: undefined });
  const { server } = await renderApp({ account, initialUrl: REQUEST_URL });
  server.on('PUT /me', buildAccount());
  await pressButton('Ouvrir la carte');

  await waitForRouteMatch(REQUEST_ROUTE);
});

test('a notification that launches the app opens its request', async () => {
  await renderApp({ adapters: createFakeAdapters({ launchUrl: REQUEST_URL }) });

  await waitForRouteMatch(REQUEST_ROUTE);
});

test('a notification tap opens its request', async () => {
  const { adapters } = await renderApp();
  await act(async () => adapters.notifications.emitTap(REQUEST_URL));

  await waitForRouteMatch(REQUEST_ROUTE);
});

test.each(['lopin://requests/42', 'lopin://account', `other://requests/${REQUEST_ID}`])(
  '%s is ignored',
  async (url) => {
    await renderApp();
    await navigateTo('Legal');
    await openUrl(url);

    expect(getCurrentRoute()?.name).toBe('Legal');
  },
);
