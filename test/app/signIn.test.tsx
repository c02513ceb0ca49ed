import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { pressButton, typeText } from '../support/actions';
import { createRefusal, dropConnection } from '../support/fakeServer';
import { buildAccount } from '../support/fixtures';
import { advanceTimers, waitForRoute } from '../support/renderApp';
import { openCodeScreen, openSignIn } from '../support/signIn';

test('a malformed email address is refused without a call', async () => {
  const { server } = await openSignIn();
  typeText('Adresse e-mail', 'camille@lopin');
  await pressButton('Recevoir mon code');

  expect(await screen.findByRole('alert')).toHaveTextContent(/adresse complète/);
  expect(server.getCalls('POST /auth/code')).toEqual([]);
});

test('the email address is sent trimmed and in lower case', async () => {
  const { server } = await openCodeScreen(' Camille@Lopin.example ');

  expect(server.getCalls('POST /auth/code')[0]?.body).toEqual({ email: 'camille@lopin.example' });
});

test('a double tap sends one code', async () => {
  const { server } = await openSignIn();
  typeText('Adresse e-mail', 'camille@lopin.example');
  const button = screen.getByRole('button', { name: 'Recevoir mon code' });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await screen.findByText('Saisissez votre code');

  expect(server.getCalls('POST /auth/code')).toHaveLength(1);
});

test('a refusal to send the code is shown verbatim', async () => {
  const { server } = await openSignIn();
  server.on('POST /auth/code', createRefusal(429, { code: 'rate_limited', message: 'Trop tôt.' }));
  typeText('Adresse e-mail', 'camille@lopin.example');
  await pressButton('Recevoir mon code');

  expect(await screen.findByRole('alert')).toHaveTextContent('Trop tôt.');
});

test('the sixth digit signs in', async () => {
  await openCodeScreen();
  typeText('Code à 6 chiffres', '123456');

  await waitForRoute('Map');
});

test('a sign-in stores the token', async () => {
  const { adapters } = await openCodeScreen();
  typeText('Code à 6 chiffres', '123456');
  await waitForRoute('Map');

  expect(adapters.state.token).toBe(`token-${buildAccount().id}`);
});

test('the paste button finds the code in copied text', async () => {
  const { server } = await openCodeScreen();
  jest.mocked(Clipboard.getStringAsync).mockResolvedValueOnce('Votre code : 123 456.');
  await pressButton('Coller le code');

  await waitForRoute('Map');
  expect(server.getCalls('POST /auth/verify')[0]?.body.code).toBe('123456');
});

async function enterRefusedCode() {
  const { server } = await openCodeScreen();
  const refusal = { code: 'invalid_code', message: 'Code faux.' };
  server.on('POST /auth/verify', createRefusal(401, refusal));
  typeText('Code à 6 chiffres', '000000');
  await screen.findByRole('alert');
}

test('a refused code shows the message of the server', async () => {
  await enterRefusedCode();

  expect(screen.getByRole('alert')).toHaveTextContent('Code faux.');
});

test('a refused code is cleared', async () => {
  await enterRefusedCode();

  expect(screen.getByLabelText('Code à 6 chiffres')).toHaveDisplayValue('');
});

test('a code that got no response is kept for a retry', async () => {
  const { server } = await openCodeScreen();
  server.on('POST /auth/verify', dropConnection);
  typeText('Code à 6 chiffres', '123456');

  expect(await screen.findByRole('alert')).toHaveTextContent(/injoignable/);
  expect(
    await screen.findByRole('button', { name: 'Me connecter', disabled: false }),
  ).toBeVisible();
});

test('the code cannot be sent again before 60 seconds', async () => {
  await openCodeScreen();
  await advanceTimers(55_000);

  expect(screen.queryByRole('button', { name: 'Renvoyer le code' })).toBeNull();
});

test('the code can be sent again after 60 seconds', async () => {
  const { server } = await openCodeScreen();
  await advanceTimers(60_000);
  await pressButton('Renvoyer le code');

  expect(server.getCalls('POST /auth/code')).toHaveLength(2);
});

test('sending the code again restarts the countdown', async () => {
  await openCodeScreen();
  await advanceTimers(60_000);
  await pressButton('Renvoyer le code');

  expect(await screen.findByText('Renvoyer le code dans 60 s')).toBeVisible();
});
