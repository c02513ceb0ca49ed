import { StyleSheet } from 'react-native';

import { useAdapters } from '../../../adapters';
import { colors, MIN_TARGET_SIZE, radius, spacing, usePalette } from '../../../theme';
import { Text, Touchable } from '../../ui';

type Props = { label: string; isSelected: boolean; onSelect: () => void };

/** One option of a radio group of property types. */
export function TypeChip({ label, isSelected, onSelect }: Props) {
  const palette = usePalette();
  const { haptics } = useAdapters();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => {
        haptics.playSelection();
        onSelect();
      }}
      style={[
        styles.chip,
        isSelected
          ? { borderColor: palette.icon, backgroundColor: palette.tones.info.chip }
          : { borderColor: palette.border, backgroundColor: colors.transparent },
      ]}
    >
      <Text variant="label" color={isSelected ? 'text' : 'secondary'} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
  },
});
