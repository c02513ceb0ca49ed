import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE, radius, spacing, usePalette } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = { label: string; isChecked: boolean; onChange: (isChecked: boolean) => void };

/** The whole row is one control, so that the label is part of the target. */
export function Checkbox({ label, isChecked, onChange }: Props) {
  const palette = usePalette();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={label}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <Icon
        name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={26}
        color={isChecked ? palette.icon : palette.secondary}
      />
      <Text style={styles.label}>{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: spacing.xs,
    borderRadius: radius.sm,
  },
  label: { flex: 1 },
});
