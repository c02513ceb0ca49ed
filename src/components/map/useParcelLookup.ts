import { useEffect } from 'react';

import { useSelectParcel } from '../../hooks/useSelectParcel';
import { useNearbyParcels, useParcel } from '../../services/parcels';
import { useMapSelectionStore } from '../../stores/mapSelection';

/** Turns an ID or an address into a selection. Returns the lookup's state until it has one. */
export function useParcelLookup() {
  const selection = useMapSelectionStore((state) => state.selection);
  const { selectParcel, selectMatches } = useSelectParcel();
  const parcelQuery = useParcel(selection?.kind === 'idLookup' ? selection.id : undefined);
  const nearbyQuery = useNearbyParcels(
    selection?.kind === 'addressLookup' ? selection.position : undefined,
  );
  const parcel = parcelQuery.data;
  const nearby = nearbyQuery.data;

  useEffect(() => {
    if (parcel) selectParcel(parcel, 'frame');
  }, [parcel, selectParcel]);

  useEffect(() => {
    if (!nearby?.parcels.length) return;
    selectMatches(nearby.parcels, nearby.containsPoint ? 'overlap' : 'nearest', 'frame');
  }, [nearby, selectMatches]);

  const { error, isFetching, refetch } = selection?.kind === 'idLookup' ? parcelQuery : nearbyQuery;
  return { error, isFetching, refetch, isEmpty: nearby?.parcels.length === 0 };
}

export type ParcelLookup = ReturnType<typeof useParcelLookup>;
