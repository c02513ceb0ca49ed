import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../adapters';
import type { Watch } from '../domain/api.gen';
import { formatParcelTitle } from '../domain/parcelId';
import { useDeleteWatch } from '../services/watches';
import { usePendingUnwatchStore } from '../stores/pendingUnwatches';
import { showSnackbar, useSnackbarStore } from '../stores/snackbar';
import { useIsOnline } from './useIsOnline';

/** Returns a function that hides a watch and offers an undo. `useUnwatchSync` deletes it later. */
export function useUnwatch() {
  const { t } = useTranslation('watch');
  const { haptics } = useAdapters();
  return ({ id, parcel }: Watch) => {
    const { addUnwatch, removeUnwatch } = usePendingUnwatchStore.getState();
    haptics.playSelection();
    showSnackbar(t('removed', { parcel: formatParcelTitle(parcel.id, parcel.communeName) }), {
      label: t('undo'),
      onPress: () => removeUnwatch(id),
    });
    addUnwatch(id);
  };
}

/** Deletes the hidden watches once no undo is on screen and the phone is online. */
export function useUnwatchSync() {
  const { t } = useTranslation('watch');
  const { mutateAsync: deleteWatch } = useDeleteWatch();
  const isOnline = useIsOnline();
  const isUndoOffered = useSnackbarStore((state) => state.isVisible && state.action !== undefined);

  const deleteHiddenWatches = useEffectEvent(() => {
    for (const watchId of usePendingUnwatchStore.getState().watchIds) {
      deleteWatch(watchId).catch(() => showSnackbar(t('removalFailed')));
    }
  });

  useEffect(() => {
    if (isOnline && !isUndoOffered) deleteHiddenWatches();
  }, [isOnline, isUndoOffered]);
}
