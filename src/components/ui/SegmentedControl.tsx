import { StyleSheet, View } from 'react-native';

import { useAdapters } from '../../adapters';
import { colors, MIN_TARGET_SIZE, radius, spacing, usePalette } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props<Value extends string> = {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) {
  const palette = usePalette();
  const { haptics } = useAdapters();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: palette.border }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => {
              haptics.playSelection();
              onChange(option.value);
            }}
            style={[
              styles.segment,
              isSelected && { backgroundColor: palette.card, borderColor: palette.icon },
            ]}
          >
            <Text variant="label" color={isSelected ? 'accent' : 'text'} isCentered>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: 3, borderRadius: radius.control },
  segment: {
    flex: 1,
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE,
    padding: spacing.xs,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
});
