import { useNavigation } from '@react-navigation/native';

import type { Parcel } from '../domain/api.gen';
import { useSubscriptionState } from '../services/account';
import { useIsDeletingWatch, useWatches } from '../services/watches';
import { usePendingUnwatchStore } from '../stores/pendingUnwatches';
import { usePendingAction } from './usePendingAction';
import { useUnwatch } from './useUnwatch';
import { useWatchParcel } from './useWatchParcel';

/** Without an active subscription no parcel is watched, and `toggleWatch` opens the paywall. */
export function useWatchToggle(parcel: Pick<Parcel, 'id'>) {
  const navigation = useNavigation();
  const isSubscribed = useSubscriptionState() === 'active';
  const watch = useWatches().data?.find(({ parcelId }) => parcelId === parcel.id);
  const removedIds = usePendingUnwatchStore((state) => state.watchIds);
  const isDeleting = useIsDeletingWatch(watch?.id);
  const watchParcel = useWatchParcel();
  const unwatch = useUnwatch();
  const isWatched = isSubscribed && watch !== undefined && !removedIds.includes(watch.id);

  const openPaywall = () => navigation.navigate('Paywall', { parcelId: parcel.id });

  const { isPending, runAction } = usePendingAction(() => {
    if (isDeleting) return;
    if (!isSubscribed) return openPaywall();
    return isWatched ? unwatch(watch) : watchParcel(parcel.id, openPaywall);
  });

  return { isWatched, isPending: isPending || isDeleting, toggleWatch: runAction };
}
