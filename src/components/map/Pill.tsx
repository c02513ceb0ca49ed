import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, PaletteProvider, radius, shadows } from '../../theme';

/** The dark rounded surface of the controls that float over the map. */
export function Pill({ style, ...props }: ViewProps) {
  return (
    <PaletteProvider name="dark">
      <View {...props} style={[styles.pill, style]} />
    </PaletteProvider>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.accentLine,
    backgroundColor: colors.navy,
    boxShadow: shadows.floating,
  },
});
