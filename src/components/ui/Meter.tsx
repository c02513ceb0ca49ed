import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, usePalette } from '../../theme';

type Props = {
  value: number;
  max: number;
  /** The accessible name. Omit it when the adjacent text gives the value. */
  label?: string;
  color?: string;
  height?: number;
  style?: StyleProp<ViewStyle>;
};

/** `max` segments, of which the first `value` are filled. */
export function Meter({ value, max, label, color, height = 6, style }: Props) {
  const palette = usePalette();
  return (
    <View
      accessible={label !== undefined}
      aria-hidden={label === undefined}
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={Math.min(value, max)}
      style={[styles.meter, style]}
    >
      {Array.from({ length: max }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { height, backgroundColor: index < value ? (color ?? palette.icon) : palette.track },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', gap: 3 },
  segment: { flex: 1, borderRadius: radius.pill },
});
