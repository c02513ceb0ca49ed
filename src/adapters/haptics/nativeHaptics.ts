import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

import type { Haptics } from './types';

// A phone without a vibrator must not fail the action that the feedback accompanies.
function ignoreError() {}

export const nativeHaptics: Haptics = {
  playSelection() {
    selectionAsync().catch(ignoreError);
  },
  playSuccess() {
    notificationAsync(NotificationFeedbackType.Success).catch(ignoreError);
  },
};
