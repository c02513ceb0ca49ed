import { useEffect } from 'react';
import type { DimensionValue, StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radius, usePalette } from '../../theme';

const PULSE_DURATION_MS = 800;

type Props = { width?: DimensionValue; height?: number; style?: StyleProp<ViewStyle> };

/** A pulsing placeholder. Reanimated stops the pulse when the system reduces motion. */
export function Skeleton({ width = '100%', height = 14, style }: Props) {
  const palette = usePalette();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      aria-hidden
      style={[
        { width, height, borderRadius: radius.sm, backgroundColor: palette.border },
        style,
        pulseStyle,
      ]}
    />
  );
}
