import { useWindowDimensions } from 'react-native';

const MIN_WIDTH = 350;

/** False when the labels of the sheet's buttons need the width that their icons would take. */
export function useHasButtonIcons(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= MIN_WIDTH;
}
