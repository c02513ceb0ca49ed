import { act, waitFor } from '@testing-library/react-native';

import type { PermissionState } from '../../src/adapters/permission';
import { useSettingsStore } from '../../src/stores/settings';
import { createFakeAdapters } from '../support/fakeAdapters';
import { createFakeServer } from '../support/fakeServer';
import { navigateTo, renderApp } from '../support/renderApp';
import { pressButton } from '../support/signIn';

async function launchApp(notificationPermission: PermissionState) {
  const server = createFakeServer();
  server.on('PUT /me/push-token', undefined);
  const app = await renderApp({ server, adapters: createFakeAdapters({ notificationPermission }) });
  const listLanguages = () =>
    server.getCalls('PUT /me/push-token').map(({ headers }) => headers.get('Accept-Language'));
  return { ...app, listLanguages };
}

test('the permission is asked only when the user turns notifications on', async () => {
  const { adapters, listLanguages } = await launchApp('undetermined');
  await navigateTo('Settings');
  expect(adapters.notifications.requestPermission).not.toHaveBeenCalled();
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
