import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, usePalette } from '../../theme';
import { CARD_PADDING } from './Card';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  isChecked: boolean;
  onPress: () => void;
  accessibilityLabel?: string;
  children: ReactNode;
};

/** An option of a radio group, as a row of a `RowsCard`. */
export function RadioRow({ isChecked, onPress, accessibilityLabel, children }: Props) {
  const palette = usePalette();
  return (
    <Touchable
      role="radio"
      aria-label={accessibilityLabel}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.row}
    >
      <Icon
        name={isChecked ? 'radiobox-marked' : 'radiobox-blank'}
        color={isChecked ? palette.icon : palette.secondary}
      />
      <View style={styles.texts}>{children}</View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: CARD_PADDING },
  texts: { flex: 1, gap: 1 },
});
