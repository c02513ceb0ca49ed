import { StyleSheet } from 'react-native';
import { Divider as PaperDivider } from 'react-native-paper';

import { usePalette } from '../../theme';
import { CARD_PADDING } from './Card';

/** `isInset` is for a divider between the rows of a card without padding. */
export function Divider({ isInset = false }: { isInset?: boolean }) {
  const palette = usePalette();
  return (
    <PaperDivider bold style={[{ backgroundColor: palette.border }, isInset && styles.inset]} />
  );
}

const styles = StyleSheet.create({ inset: { marginHorizontal: CARD_PADDING } });
