import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';

import { seedParcel } from '../../services/parcels';
import { useWatches } from '../../services/watches';

/** Returns a function that opens a watched parcel on the map, at once and offline too. */
export function useOpenWatchedParcel() {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { data: watches } = useWatches();
  return (parcelId: string) => {
    const watch = watches?.find((candidate) => candidate.parcelId === parcelId);
    if (watch) seedParcel(queryClient, watch.parcel);
    navigation.navigate('Tabs', { screen: 'Map', params: { parcelId } }, { pop: true });
  };
}
