import BottomSheet, {
  BottomSheetHandle,
  type BottomSheetBackgroundProps,
  type BottomSheetHandleProps,
  type BottomSheetProps,
} from '@gorhom/bottom-sheet';
import type { RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, durations, PaletteProvider, palettes, radius, spacing } from '../../theme';
import { useLowSheetHeight } from './useLowSheetHeight';

export const LOW_SNAP_INDEX = 0;
export const FULL_SNAP_INDEX = 1;
const ANIMATION = { duration: durations.medium, easing: Easing.out(Easing.cubic) };

export type SheetRef = RefObject<BottomSheet | null>;

function Handle(props: BottomSheetHandleProps) {
  return (
    <View aria-hidden>
      <BottomSheetHandle {...props} accessible={false} />
    </View>
  );
}

function Background({ style, pointerEvents }: BottomSheetBackgroundProps) {
  return <View style={style} pointerEvents={pointerEvents} />;
}

/**
 * A sheet over the map. The library's container, handle and background are sliders with English
 * names to a screen reader, so they are silenced: the content must have its own buttons.
 */
export function DarkSheet(props: BottomSheetProps & { ref: SheetRef }) {
  const insets = useSafeAreaInsets();
  const lowHeight = useLowSheetHeight();
  return (
    <PaletteProvider name="dark">
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        snapPoints={[lowHeight, '100%']}
        topInset={insets.top + spacing.sm}
        enableDynamicSizing={false}
        enablePanDownToClose
        animationConfigs={ANIMATION}
        handleComponent={Handle}
        backgroundComponent={Background}
        backgroundStyle={styles.background}
        handleStyle={styles.handle}
        handleIndicatorStyle={styles.handleIndicator}
        {...props}
      />
    </PaletteProvider>
  );
}

const styles = StyleSheet.create({
  background: {
    borderRadius: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderTopWidth: 4,
    borderColor: colors.accentLine,
    backgroundColor: colors.navy,
  },
  handle: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  handleIndicator: { width: 42, backgroundColor: palettes.dark.strongBorder },
});
