import { act, screen, waitFor } from '@testing-library/react-native';
import { z } from 'zod';

import { createAccountStore } from '../../src/stores/accountStore';
import { useSettingsStore } from '../../src/stores/settings';
import { pressButton } from '../support/actions';
import { createRefusal, withholdResponse, type FakeServer } from '../support/fakeServer';
import { buildAccount } from '../support/fixtures';
import { getCurrentRoute, renderApp, waitForRoute } from '../support/renderApp';
import { signIn } from '../support/signIn';

const useNoteStore = createAccountStore({
  name: 'notes',
  version: 1,
  schema: z.object({ note: z.string() }),
  initialData: { note: '' },
  createActions: () => ({}),
});

const OTHER_ACCOUNT = buildAccount({ id: 'other-user', email: 'alex@lopin.example' });

/** A change of language refetches every query; the second one restores French. */
async function refetchQueries() {
  await act(async () => useSettingsStore.getState().setLanguage('en'));
  await act(async () => useSettingsStore.getState().setLanguage(null));
}

async function expireSession(server: FakeServer) {
  await act(async () => useSettingsStore.getState().acknowledgeRules());
  server.on('GET /me', createRefusal(401, { code: 'unauthorized', message: 'Expirée.' }));
  await refetchQueries();
  await screen.findByText(/Votre session a expiré/);
}

test.each([
  ['Authorization', 'Bearer test-token'],
  ['Accept-Language', 'en'],
])('calls carry the header %s', async (name, expected) => {
  const { server } = await renderApp({ language: 'en' });

  expect(server.getCalls('GET /me')[0]?.headers.get(name)).toBe(expected);
});

test('a 401 returns to sign-in', async () => {
  const { server } = await renderApp();
  await expireSession(server);

  expect(getCurrentRoute()?.name).toBe('SignIn');
});

test('a 401 deletes the token', async () => {
  const { server, adapters } = await renderApp();
  await expireSession(server);

  expect(adapters.state.token).toBeNull();
});

test('another account sees nothing of the first', async () => {
  const { server } = await renderApp();
  useNoteStore.setState({ note: 'private' });
  await expireSession(server);
  await signIn(server, OTHER_ACCOUNT);

  expect(useNoteStore.getState().note).toBe('');
});

test('the first account finds its data again after another one', async () => {
  const { server } = await renderApp();
  useNoteStore.setState({ note: 'first' });
  await expireSession(server);
  await signIn(server, OTHER_ACCOUNT);
  useNoteStore.setState({ note: 'second' });
  await expireSession(server);
  await signIn(server);

  expect(useNoteStore.getState().note).toBe('first');
});

test('an offline launch opens on the cached account', async () => {
  const { restartApp } = await renderApp();
  await restartApp({ isOnline: false });

  expect(getCurrentRoute()?.name).toBe('Map');
});

test('an account that failed to load is loaded when the network returns', async () => {
  const { setOnline } = await renderApp({ isOnline: false });
  await screen.findByText('Pas de connexion');
  await setOnline(true);

  await waitForRoute('Map');
});

test('signing out revokes the session', async () => {
  const { server } = await renderApp({ account: buildAccount({ acceptedTermsAt: undefined }) });
  await pressButton('Se déconnecter');

  await waitFor(() => expect(server.getCalls('POST /auth/logout')).toHaveLength(1));
});

test('signing out does not wait for the server', async () => {
  const { server } = await renderApp({ account: buildAccount({ acceptedTermsAt: undefined }) });
  server.on('POST /auth/logout', withholdResponse);
  await pressButton('Se déconnecter');

  await waitForRoute('Onboarding');
});

async function signOutOffline() {
  const app = await renderApp({ isOnline: false });
  await pressButton('Se déconnecter');
  await waitForRoute('Onboarding');
  return app;
}

test('an offline sign-out lasts after a restart', async () => {
  const { restartApp } = await signOutOffline();
  await restartApp();

  expect(getCurrentRoute()?.name).toBe('Onboarding');
});

test('an offline sign-out revokes the session when the network returns', async () => {
  const { adapters, server, setOnline } = await signOutOffline();
  await setOnline(true);

  await waitFor(() => expect(adapters.state.token).toBeNull());
  expect(server.getCalls('POST /auth/logout')[0]?.headers.get('Authorization')).toBe(
    'Bearer test-token',
  );
});
