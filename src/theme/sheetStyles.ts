import { StyleSheet } from 'react-native';

import { colors, palettes } from './colors';
import { radius, spacing } from './metrics';

/** The style props of a dark `BottomSheet`. */
export const darkSheetStyles = StyleSheet.create({
  backgroundStyle: {
    borderRadius: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderTopWidth: 4,
    borderColor: colors.accentLine,
    backgroundColor: colors.navy,
  },
  handleStyle: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  handleIndicatorStyle: { width: 42, backgroundColor: palettes.dark.strongBorder },
});
