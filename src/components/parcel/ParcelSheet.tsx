import {
  BottomSheetScrollView,
  type BottomSheetFooterProps,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { useCallback, useDeferredValue, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Parcel } from '../../domain/api.gen';
import { spacing } from '../../theme';
import { DarkSheet, FULL_SNAP_INDEX, LOW_SNAP_INDEX, type SheetRef } from './DarkSheet';
import { Glossary } from './Glossary';
import { ParcelActions } from './ParcelActions';
import { ParcelFacts } from './ParcelFacts';
import { ParcelIdentity } from './ParcelIdentity';
import { RequestFooter } from './RequestFooter';
import { RisksBlock } from './RisksBlock';
import { SalesBlock } from './sales/SalesBlock';
import { ZoningBlock } from './ZoningBlock';

/** Only a vertical drag moves the sheet, which leaves horizontal drags to the chart. */
const DRAG_OFFSET = 8;

/** These lie below the low snap point, so they render after the frame that responds to the tap. */
function DataBlocks({ parcelId }: { parcelId: string }) {
  const isMounted = useDeferredValue(true, false);
  if (!isMounted) return null;
  return (
    <>
      <SalesBlock parcelId={parcelId} />
      <ZoningBlock parcelId={parcelId} />
      <RisksBlock parcelId={parcelId} />
      <Glossary />
    </>
  );
}

type Props = { sheetRef: SheetRef; parcel: Parcel; onClose: () => void };

export function ParcelSheet({ sheetRef, parcel, onClose }: Props) {
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const shownParcelId = useRef(parcel.id);

  useEffect(() => {
    if (shownParcelId.current === parcel.id) return;
    shownParcelId.current = parcel.id;
    sheetRef.current?.snapToIndex(LOW_SNAP_INDEX);
  }, [parcel.id, sheetRef]);

  function handleSnap(index: number) {
    setIsExpanded(index === FULL_SNAP_INDEX);
    if (index === LOW_SNAP_INDEX) scrollViewRef.current?.scrollTo({ y: 0 });
  }

  const renderFooter = useCallback(
    (props: BottomSheetFooterProps) => <RequestFooter {...props} parcel={parcel} />,
    [parcel],
  );

  return (
    <DarkSheet
      ref={sheetRef}
      activeOffsetY={[-DRAG_OFFSET, DRAG_OFFSET]}
      onChange={handleSnap}
      onClose={onClose}
      footerComponent={renderFooter}
    >
      <ParcelIdentity
        parcel={parcel}
        isExpanded={isExpanded}
        onToggle={() =>
          sheetRef.current?.snapToIndex(isExpanded ? LOW_SNAP_INDEX : FULL_SNAP_INDEX)
        }
        onClose={() => sheetRef.current?.close()}
      />
      {/* The key resets the scroll offset and the state of each block for another parcel. */}
      <BottomSheetScrollView
        key={parcel.id}
        ref={scrollViewRef}
        enableFooterMarginAdjustment
        contentContainerStyle={styles.content}
      >
        <ParcelFacts parcel={parcel} />
        <ParcelActions parcel={parcel} />
        <DataBlocks parcelId={parcel.id} />
      </BottomSheetScrollView>
    </DarkSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
