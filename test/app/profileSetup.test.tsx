import { screen } from '@testing-library/react-native';

import { pressButton, typeText } from '../support/actions';
import { createRefusal, dropConnection } from '../support/fakeServer';
import { buildAccount } from '../support/fixtures';
import { renderApp, waitForRoute } from '../support/renderApp';

async function fillProfile(postcode = '33000') {
  const emptyProfile = { fullName: '', address: '', postcode: '', city: '' };
  const app = await renderApp({
    account: buildAccount({ ...emptyProfile, acceptedTermsAt: undefined }),
  });
  app.server.on('PUT /me', buildAccount());
  typeText('Prénom et nom', ' Camille Exemple ');
  typeText('Numéro et rue', '12 rue des Tilleuls');
  typeText('Code postal', postcode);
  typeText('Ville', 'Bordeaux');
  return app;
}

test('a saved profile opens the map', async () => {
  await fillProfile();
  await pressButton('Ouvrir la carte');

  await waitForRoute('Map');
});

test('the profile is sent without stray spaces', async () => {
  const { server } = await fillProfile('33 000');
  await pressButton('Ouvrir la carte');
  await waitForRoute('Map');

  expect(server.getCalls('PUT /me')[0]?.body).toMatchObject({
    fullName: 'Camille Exemple',
    postcode: '33000',
  });
});

test('a short postcode is refused without a call', async () => {
  const { server } = await fillProfile('3300');
  await pressButton('Ouvrir la carte');

  expect(await screen.findByRole('alert')).toHaveTextContent('Saisissez 5 chiffres.');
  expect(server.getCalls('PUT /me')).toEqual([]);
});

test('a refusal that names a field is shown on that field', async () => {
  const { server } = await fillProfile();
  server.on('PUT /me', createRefusal(400, { code: 'invalid', message: 'Refusé.', field: 'city' }));
  await pressButton('Ouvrir la carte');

  expect(await screen.findByHintText('Refusé.')).toBe(screen.getByLabelText('Ville'));
});

test('a failed save keeps the typed text', async () => {
  const { server } = await fillProfile();
  server.on('PUT /me', dropConnection);
  await pressButton('Ouvrir la carte');

  expect(await screen.findByRole('alert')).toHaveTextContent(/injoignable/);
  expect(screen.getByLabelText('Ville')).toHaveDisplayValue('Bordeaux');
});
