import { act, screen, waitFor } from '@testing-library/react-native';

import type { PermissionState } from '../../src/adapters/permission';
import { useSettingsStore } from '../../src/stores/settings';
import { pressButton } from '../support/actions';
import { createFakeAdapters } from '../support/fakeAdapters';
import { createFakeServer } from '../support/fakeServer';
import { navigateTo, renderApp } from '../support/renderApp';

async function launchApp(notificationPermission: PermissionState) {
  const server = createFakeServer();
  server.on('PUT /me/push-token', undefined);
  const app = await renderApp({ server, adapters: createFakeAdapters({ notificationPermission }) });
  const listLanguages = () =>
    server.getCalls('PUT /me/push-token').map(({ headers }) => headers.get('Accept-Language'));
  return { ...app, listLanguages };
}

test.each([
  ['granted', 'Activées'],
  ['denied', 'Désactivées'],
] as const)('the Account tab shows a %s permission as "%s"', async (permission, text) => {
  await launchApp(permission);
  await navigateTo('Tabs', { screen: 'Account' });

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('the permission is not requested without a tap', async () => {
  const { adapters } = await launchApp('undetermined');
  await navigateTo('Settings');

  expect(adapters.notifications.requestPermission).not.toHaveBeenCalled();
});

test('turning notifications on from the Account tab registers the token', async () => {
  const { listLanguages } = await launchApp('undetermined');
  await navigateTo('Tabs', { screen: 'Account' });
  await pressButton('Notifications');
  await pressButton('Activer les notifications');

  await waitFor(() => expect(listLanguages()).toEqual(['fr']));
});

test('the token is registered again in a new language', async () => {
  const { listLanguages } = await launchApp('granted');
  await waitFor(() => expect(listLanguages()).toEqual(['fr']));
  await act(async () => useSettingsStore.getState().setLanguage('en'));

  await waitFor(() => expect(listLanguages()).toEqual(['fr', 'en']));
});

test('a blocked permission leads to the system settings', async () => {
  const { adapters } = await launchApp('blocked');
  await navigateTo('Settings');
  await pressButton('Ouvrir les réglages du téléphone');

  expect(adapters.openSettings).toHaveBeenCalledTimes(1);
});
