import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

import { useDraftStore } from '../../stores/drafts';

const getDrafts = () => useDraftStore.getState().drafts;
const skipSubscription = () => () => {};

/** Subscribes only while the screen is focused: each keystroke in the wizard changes a draft. */
export function useFocusedDrafts() {
  const subscribe = useIsFocused() ? useDraftStore.subscribe : skipSubscription;
  return useSyncExternalStore(subscribe, getDrafts);
}
