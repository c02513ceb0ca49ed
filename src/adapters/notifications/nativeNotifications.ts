import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { toPermissionState } from '../permission';
import type { Notifications } from './types';

/** Matches `defaultChannel` in app.config.ts. */
const CHANNEL_ID = 'default';

/** Returns the response's URL, and clears the response so that it is handled only once. */
function consumeResponse(response: ExpoNotifications.NotificationResponse | null): string | null {
  ExpoNotifications.clearLastNotificationResponse();
  const url = response?.notification.request.content.data?.url;
  return typeof url === 'string' ? url : null;
}

export const nativeNotifications: Notifications = {
  async configure(channelName) {
    ExpoNotifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        // Android shows no banner for a silent notification.
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    if (Platform.OS === 'android') {
      await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: channelName,
        importance: ExpoNotifications.AndroidImportance.HIGH,
      });
    }
  },

  getPermission: async () => toPermissionState(await ExpoNotifications.getPermissionsAsync()),

  requestPermission: async () =>
    toPermissionState(await ExpoNotifications.requestPermissionsAsync()),

  // The module reads the project ID from `extra.eas` in app.config.ts.
  getPushToken: async () => (await ExpoNotifications.getExpoPushTokenAsync()).data,

  getLaunchUrl: async () => consumeResponse(ExpoNotifications.getLastNotificationResponse()),

  addTapListener(listener) {
    const subscription = ExpoNotifications.addNotificationResponseReceivedListener((response) => {
      const url = consumeResponse(response);
      if (url) listener(url);
    });
    return () => subscription.remove();
  },

  addReceiveListener(listener) {
    const subscription = ExpoNotifications.addNotificationReceivedListener(() => listener());
    return () => subscription.remove();
  },
};
