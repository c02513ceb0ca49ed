import { useQuery } from '@tanstack/react-query';

import { unwrap } from './client';
import { PARCEL_STALE_TIME_MS } from './parcels';
import { useApi } from './SessionProvider';

export function useNearestAddress(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['nearestAddress', id],
    queryFn: ({ signal }) =>
      unwrap(api.GET('/parcels/{id}/address', { params: { path: { id } }, signal })),
    staleTime: PARCEL_STALE_TIME_MS,
    meta: { persist: true },
  });
}
