import { useSafeAreaInsets } from 'react-native-safe-area-context';

const TAB_BAR_HEIGHT = 58;

/** The default `tabBarStyle`, which a screen that hides the tab bar must restore. */
export function useTabBarStyle() {
  return { height: TAB_BAR_HEIGHT + useSafeAreaInsets().bottom };
}
