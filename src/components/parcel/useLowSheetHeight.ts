import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

const MAX_CONTENT_HEIGHT = 332;

/** The low snap point of a sheet over the map. It never reaches the centre of the map. */
export function useLowSheetHeight(): number {
  const insets = useSafeAreaInsets();
  const safeHeight = useSafeAreaFrame().height - insets.top - insets.bottom;
  return Math.min(MAX_CONTENT_HEIGHT, Math.floor(safeHeight / 2)) + insets.bottom;
}
