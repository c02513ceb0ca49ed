import { useEffect, useState } from 'react';

import { useAdapters } from '../../adapters';
import { ADDRESS_ZOOM, FRANCE_CAMERA } from '../../domain/camera';
import { usePendingAction } from '../../hooks/usePendingAction';
import { showArea, useMapSelectionStore } from '../../stores/mapSelection';

export function useLocateUser() {
  const { location } = useAdapters();
  const [failure, setFailure] = useState<'denied' | 'unavailable'>();

  // Once the user has found a parcel another way, the notice has no purpose.
  useEffect(
    () => useMapSelectionStore.subscribe(({ selection }) => selection && setFailure(undefined)),
    [],
  );

  const { isPending, runAction } = usePendingAction(async () => {
    setFailure(undefined);
    const { selection } = useMapSelectionStore.getState();
    const result = await location.getCurrentPosition();
    // A position can take seconds, and must not close a parcel that the user opened meanwhile.
    if (useMapSelectionStore.getState().selection !== selection) return;

    if (result.status === 'granted') {
      const center = [result.longitude, result.latitude];
      showArea({ center, zoom: ADDRESS_ZOOM }, center);
      return;
    }
    setFailure(result.status);
    if (result.status === 'denied') showArea(FRANCE_CAMERA);
  });

  return { locateUser: runAction, isPending, failure, dismissFailure: () => setFailure(undefined) };
}

export type UserLocation = ReturnType<typeof useLocateUser>;
