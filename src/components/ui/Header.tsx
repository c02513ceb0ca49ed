import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, maxFontScales, MIN_TARGET_SIZE, PaletteProvider, spacing } from '../../theme';
import { Text } from './Text';

type Props = {
  title: string;
  left?: ReactNode;
  right?: ReactNode;
  /** Drawn below the title, on the dark palette. */
  children?: ReactNode;
};

export function Header({ title, left, right, children }: Props) {
  const insets = useSafeAreaInsets();
  return (
    <PaletteProvider name="dark">
      <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
        <View style={styles.row}>
          <View style={styles.side}>{left}</View>
          <Text
            variant="header"
            role="heading"
            isCentered
            maxFontSizeMultiplier={maxFontScales.fixed}
            style={styles.title}
          >
            {title}
          </Text>
          <View style={styles.side}>{right}</View>
        </View>
        {children}
      </View>
    </PaletteProvider>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingBottom: 10,
    backgroundColor: colors.navy,
    borderBottomWidth: 3,
    borderBottomColor: colors.accentLine,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  side: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE },
  title: { flex: 1 },
});
