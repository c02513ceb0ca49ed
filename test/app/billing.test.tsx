import { screen } from '@testing-library/react-native';

import { unavailableCommerce } from '../../src/adapters/commerce/unavailableCommerce';
import { pressButton } from '../support/actions';
import { createFakeAdapters, type FakeAdapters } from '../support/fakeAdapters';
import { dropConnection } from '../support/fakeServer';
import { navigateTo, renderApp } from '../support/renderApp';

test.each([
  ['Credits', /Achats et vidéos indisponibles/],
  ['Paywall', /L’abonnement n’est pas disponible/],
  ['Purchases', /L’abonnement n’est pas disponible/],
] as const)('without a vendor, %s says so and offers nothing', async (route, text) => {
  const adapters = { ...createFakeAdapters(), ...unavailableCommerce } as FakeAdapters;
  await renderApp({ adapters });
  await navigateTo(route);

  expect(await screen.findByText(text)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Acheter|vidéo|abonner|Restaurer/ })).toBeNull();
});

test('a second purchase is disabled while the first awaits its confirmation', async () => {
  const { server } = await renderApp();
  server.on('POST /purchases', dropConnection);
  await navigateTo('Credits');
  await pressButton(/^Acheter/);
  await screen.findByText(/attend sa confirmation/);

  expect(screen.getByRole('button', { name: /^Acheter/ })).toBeDisabled();
});
