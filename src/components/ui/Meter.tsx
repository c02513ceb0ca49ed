import { StyleSheet, View } from 'react-native';

import { radius, usePalette } from '../../theme';

type Props = { value: number; max: number; color?: string };

/** `max` segments, of which the first `value` are filled. The adjacent text must give the value. */
export function Meter({ value, max, color }: Props) {
  const palette = usePalette();
  return (
    <View aria-hidden style={styles.meter}>
      {Array.from({ length: max }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { backgroundColor: index < value ? (color ?? palette.icon) : palette.track },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', gap: 3 },
  segment: { flex: 1, height: 6, borderRadius: radius.pill },
});
