import { skipToken, useQuery, type QueryClient } from '@tanstack/react-query';
import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';

import type { Parcel, Position } from '../domain/api.gen';
import { unwrap, type Api } from './client';
import { useApi } from './SessionProvider';

/** The cadastre is republished a few times a year. */
export const PARCEL_STALE_TIME_MS = hoursToMilliseconds(24);

const PARCEL_QUERY_KEY = ['parcel'];
const PERSISTED = { meta: { persist: true } };

const getParcelQueryKey = (id: string | undefined) => [...PARCEL_QUERY_KEY, id];

/** Without an `id`, the query is idle. */
export function useParcel(id: string | undefined) {
  const api = useApi();
  return useQuery({
    queryKey: getParcelQueryKey(id),
    queryFn:
      id === undefined
        ? skipToken
        : ({ signal }) => unwrap(api.GET('/parcels/{id}', { params: { path: { id } }, signal })),
    staleTime: PARCEL_STALE_TIME_MS,
    ...PERSISTED,
  });
}

/** Lets `useParcel` return `parcel` without a network call. A parcel that is already cached is kept. */
export function seedParcel(queryClient: QueryClient, parcel: Parcel) {
  const queryKey = getParcelQueryKey(parcel.id);
  if (queryClient.getQueryData(queryKey)) return;
  // `setQueryData` takes no `meta`, so only the defaults can mark the new query as persisted.
  queryClient.setQueryDefaults(PARCEL_QUERY_KEY, PERSISTED);
  queryClient.setQueryData(queryKey, parcel);
}

/** Without a `position`, the query is idle. */
export function useNearbyParcels(position: Position | undefined) {
  const api = useApi();
  const [lon = 0, lat = 0] = position ?? [];
  return useQuery({
    queryKey: ['nearbyParcels', position],
    queryFn: ({ signal }) =>
      unwrap(api.GET('/parcels/nearby', { params: { query: { lon, lat } }, signal })),
    enabled: position !== undefined,
  });
}

type Reference = { insee: string; section: string; number: string };

export async function findParcels(api: Api, query: Reference): Promise<Parcel[]> {
  const { parcels } = await unwrap(api.GET('/parcels', { params: { query } }));
  return parcels;
}
