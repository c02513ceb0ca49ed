import { StyleSheet, View } from 'react-native';

import { radius, usePalette, type Tone } from '../../theme';
import { Text } from './Text';

/** A status label. It is not a control. */
export function Chip({ label, tone = 'neutral' }: { label: string; tone?: Tone }) {
  const { text, chip } = usePalette().tones[tone];
  return (
    <View style={[styles.chip, { backgroundColor: chip }]}>
      <Text variant="chip" maxFontSizeMultiplier={1.5} style={{ color: text }}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { paddingHorizontal: 10, paddingVertical: 5, borderRadius: radius.pill },
});
