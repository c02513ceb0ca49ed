import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { nativeNotifications } from '../../src/adapters/notifications/nativeNotifications';

let mockLastResponse = null;
const mockResponseListeners = new Set();

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getLastNotificationResponse: () => mockLastResponse,
  clearLastNotificationResponse: () => (mockLastResponse = null),
  addNotificationResponseReceivedListener(listener) {
    mockResponseListeners.add(listener);
    return { remove: () => mockResponseListeners.delete(listener) };
  },
}));

const URL = 'lopin://parcels/33063000AB0123';

function tapNotification(data) {
  const response = { notification: { request: { content: { data } } } };
  mockLastResponse = response;
  mockResponseListeners.forEach((listener) => listener(response));
}

beforeEach(() => {
  jest.clearAllMocks();
  mockLastResponse = null;
  mockResponseListeners.clear();
});

test('returns the URL of the launching tap only once', async () => {
  tapNotification({ url: URL });

  expect(await nativeNotifications.getLaunchUrl()).toBe(URL);
  expect(await nativeNotifications.getLaunchUrl()).toBeNull();
});

test('reports the URL of a later tap', () => {
  const listener = jest.fn();
  nativeNotifications.addTapListener(listener);

  tapNotification({ url: URL });

  expect(listener.mock.calls).toEqual([[URL]]);
});

test('does not return a reported tap as the launch URL', async () => {
  nativeNotifications.addTapListener(jest.fn());

  tapNotification({ url: URL });

  expect(await nativeNotifications.getLaunchUrl()).toBeNull();
});

test.each([undefined, {}, { url: 7 }])('ignores a tap whose data is %j', (data) => {
  const listener = jest.fn();
  nativeNotifications.addTapListener(listener);

  tapNotification(data);

  expect(listener).not.toHaveBeenCalled();
});

test('reports no tap to a removed listener', () => {
  const listener = jest.fn();
  const removeListener = nativeNotifications.addTapListener(listener);

  removeListener();
  tapNotification({ url: URL });

  expect(listener).not.toHaveBeenCalled();
});

test('shows a banner for a notification received in the foreground', async () => {
  await nativeNotifications.configure('Demandes et alertes');

  const [handler] = ExpoNotifications.setNotificationHandler.mock.lastCall;
  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test('creates the channel on Android only', async () => {
  await nativeNotifications.configure('Demandes et alertes');

  expect(ExpoNotifications.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.select({
      android: [['default', { name: 'Demandes et alertes', importance: 6 }]],
      ios: [],
    }),
  );
});
