import { useEffect } from 'react';

import { hasBeenSent } from '../domain/requestTracking';
import { useRequestList } from '../services/requests';

/** Loads pages until one has a request for the parcel, and prefers a request that was sent. */
export function useParcelRequest(parcelId: string) {
  const { data, error, refetch, hasNextPage, isFetching, fetchNextPage } = useRequestList();
  const requests = data?.requests.filter((request) => request.parcelId === parcelId) ?? [];
  const request = requests.find(hasBeenSent) ?? requests[0];
  const isSearching = !request && !error && (!data || hasNextPage);

  useEffect(() => {
    if (isSearching && hasNextPage && !isFetching) void fetchNextPage();
  }, [isSearching, hasNextPage, isFetching, fetchNextPage, data]);

  return { request, isSearching, error, refetch };
}
