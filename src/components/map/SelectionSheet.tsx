import { useSelectParcel } from '../../hooks/useSelectParcel';
import { clearSelection, useMapSelectionStore } from '../../stores/mapSelection';
import type { SheetRef } from '../parcel/DarkSheet';
import { ParcelSheet } from '../parcel/ParcelSheet';
import { ParcelChooser } from './ParcelChooser';

/** The sheet of the map's selection, if it has one. Closing the sheet clears the selection. */
export function SelectionSheet({ sheetRef }: { sheetRef: SheetRef }) {
  const selection = useMapSelectionStore((state) => state.selection);
  const { selectParcel } = useSelectParcel();

  switch (selection?.kind) {
    case 'parcel':
      return <ParcelSheet sheetRef={sheetRef} parcel={selection.parcel} onClose={clearSelection} />;
    case 'choice':
      return (
        <ParcelChooser
          sheetRef={sheetRef}
          parcels={selection.parcels}
          reason={selection.reason}
          onChoose={(parcel) => selectParcel(parcel, 'frame')}
          onClose={clearSelection}
        />
      );
    default:
      return null;
  }
}
