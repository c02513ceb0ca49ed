import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, spacing, usePalette } from '../../theme';

export const CARD_PADDING = 14;

type Props = {
  variant?: 'plain' | 'highlighted' | 'dashed';
  /** False for a card of rows, which have their own padding. */
  isPadded?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
};

export function Card({ variant = 'plain', isPadded = true, style, testID, children }: Props) {
  const palette = usePalette();
  const borderColor = variant === 'plain' ? palette.border : palette.tones.info.border;
  return (
    <View
      testID={testID}
      style={[
        styles.card,
        { backgroundColor: palette.card, borderColor },
        variant === 'dashed' && styles.dashed,
        isPadded && styles.padded,
        style,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, borderWidth: 1, overflow: 'hidden' },
  dashed: { borderStyle: 'dashed' },
  padded: { padding: CARD_PADDING, gap: spacing.sm },
});
