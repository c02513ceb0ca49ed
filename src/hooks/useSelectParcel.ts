import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useAdapters } from '../adapters';
import type { Parcel } from '../domain/api.gen';
import { seedParcel } from '../services/parcels';
import { showChoice, showParcel, type ChoiceReason, type Framing } from '../stores/mapSelection';
import { useRecentParcelsStore } from '../stores/recentParcels';

/** Opens parcels on the map. Neither function calls the server. */
export function useSelectParcel() {
  const queryClient = useQueryClient();
  const { haptics } = useAdapters();

  const selectParcel = useCallback(
    (parcel: Parcel, framing: Framing) => {
      haptics.playSelection();
      seedParcel(queryClient, parcel);
      showParcel(parcel, framing);
      useRecentParcelsStore.getState().addParcel(parcel);
    },
    [haptics, queryClient],
  );

  /** Opens the only match, or lets the user choose. A parcel that is merely near is no match. */
  const selectMatches = useCallback(
    (parcels: Parcel[], reason: ChoiceReason, framing: Framing) => {
      const [first, second] = parcels;
      if (first && !second && reason !== 'nearest') return selectParcel(first, framing);
      haptics.playSelection();
      showChoice(parcels, reason, framing);
    },
    [haptics, selectParcel],
  );

  return { selectParcel, selectMatches };
}
