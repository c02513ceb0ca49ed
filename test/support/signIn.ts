import { act, screen, waitFor } from '@testing-library/react-native';

import type { Account } from '../../src/domain/api.gen';
import { useSettingsStore } from '../../src/stores/settings';
import { pressButton, typeText } from './actions';
import type { FakeServer } from './fakeServer';
import { buildAccount } from './fixtures';
import { getCurrentRoute, renderApp } from './renderApp';

function scriptSignIn(server: FakeServer, account: Account) {
  server.on('POST /auth/code', undefined);
  server.on('POST /auth/verify', { token: `token-${account.id}`, userId: account.id });
  server.on('GET /me', account);
}

async function skipOnboarding() {
  await act(async () => useSettingsStore.getState().acknowledgeRules());
  await screen.findByLabelText('Adresse e-mail');
}

async function submitEmail(email: string) {
  typeText('Adresse e-mail', email);
  await pressButton('Recevoir mon code');
  await screen.findByText('Saisissez votre code');
}

export async function openSignIn() {
  const app = await renderApp({ signedIn: false });
  scriptSignIn(app.server, buildAccount());
  await skipOnboarding();
  return app;
}

export async function openCodeScreen(email = buildAccount().email) {
  const app = await openSignIn();
  await submitEmail(email);
  return app;
}

/** Signs `account` in through the screens of a French app that is signed out. */
export async function signIn(server: FakeServer, account = buildAccount()) {
  scriptSignIn(server, account);
  await skipOnboarding();
  await submitEmail(account.email);
  typeText('Code à 6 chiffres', '123456');
  await waitFor(() => expect(getCurrentRoute()?.name).toMatch(/^(?!SignIn)/));
}
