import BottomSheet, {
  BottomSheetHandle,
  type BottomSheetBackgroundProps,
  type BottomSheetHandleProps,
  type BottomSheetProps,
} from '@gorhom/bottom-sheet';
import type { Ref } from 'react';
import { View } from 'react-native';

import { PaletteProvider } from '../../theme';
import { darkSheetStyles } from '../../theme/sheetStyles';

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
export function DarkSheet(props: BottomSheetProps & { ref?: Ref<BottomSheet> }) {
  return (
    <PaletteProvider name="dark">
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enableDynamicSizing={false}
        enablePanDownToClose
        handleComponent={Handle}
        backgroundComponent={Background}
        {...darkSheetStyles}
        {...props}
      />
    </PaletteProvider>
  );
}
