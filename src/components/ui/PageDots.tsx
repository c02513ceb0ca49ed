import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { durations, radius, spacing, usePalette } from '../../theme';

const DOT_SIZE = 7;
const ACTIVE_DOT_WIDTH = 20;

function Dot({ isActive }: { isActive: boolean }) {
  const palette = usePalette();
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(isActive ? ACTIVE_DOT_WIDTH : DOT_SIZE, { duration: durations.short }),
  }));
  const backgroundColor = isActive ? palette.icon : palette.strongBorder;
  return <Animated.View style={[styles.dot, { backgroundColor }, widthStyle]} />;
}

type Props = { label: string; pageCount: number; pageIndex: number };

export function PageDots({ label, pageCount, pageIndex }: Props) {
  return (
    <View accessible role="img" aria-label={label} style={styles.dots}>
      {Array.from({ length: pageCount }, (_, index) => (
        <Dot key={index} isActive={index === pageIndex} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 6,
    padding: spacing.md,
    paddingBottom: spacing.xs,
  },
  dot: { height: DOT_SIZE, borderRadius: radius.pill },
});
