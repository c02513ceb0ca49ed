import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Parcel } from '../../domain/api.gen';
import { colors, PaletteProvider, palettes, radius, spacing } from '../../theme';
import { ParcelActions } from './ParcelActions';
import { ParcelIdentity } from './ParcelIdentity';
import { ParcelTiles } from './ParcelTiles';
import { RequestFooter } from './RequestFooter';

/** The height of the low snap point, without the bottom safe-area inset. */
export const PARCEL_SHEET_LOW_HEIGHT = 350;

const LOW_INDEX = 0;
const FULL_INDEX = 1;

type Props = { parcel: Parcel; onClose: () => void };

export function ParcelSheet({ parcel, onClose }: Props) {
  const insets = useSafeAreaInsets();
  const sheet = useRef<BottomSheet>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const shownParcelId = useRef(parcel.id);

  useEffect(() => {
    if (shownParcelId.current === parcel.id) return;
    shownParcelId.current = parcel.id;
    sheet.current?.snapToIndex(LOW_INDEX);
  }, [parcel.id]);

  const renderFooter = useCallback(
    (props: BottomSheetFooterProps) => <RequestFooter {...props} parcel={parcel} />,
    [parcel],
  );

  return (
    <PaletteProvider name="dark">
      <BottomSheet
        ref={sheet}
        accessible={false}
        snapPoints={[PARCEL_SHEET_LOW_HEIGHT + insets.bottom, '100%']}
        topInset={insets.top + spacing.sm}
        enableDynamicSizing={false}
        enablePanDownToClose
        onChange={(index) => setIsExpanded(index === FULL_INDEX)}
        onClose={onClose}
        footerComponent={renderFooter}
        backgroundStyle={styles.background}
        handleStyle={styles.handle}
        handleIndicatorStyle={styles.handleIndicator}
      >
        <ParcelIdentity
          parcel={parcel}
          isExpanded={isExpanded}
          onToggle={() => sheet.current?.snapToIndex(isExpanded ? LOW_INDEX : FULL_INDEX)}
          onClose={onClose}
        />
        {/* The key resets the scroll offset and the state of each block for another parcel. */}
        <BottomSheetScrollView
          key={parcel.id}
          enableFooterMarginAdjustment
          contentContainerStyle={styles.content}
        >
          <ParcelTiles parcel={parcel} />
          <ParcelActions parcel={parcel} />
        </BottomSheetScrollView>
      </BottomSheet>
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
  content: { gap: 10, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
