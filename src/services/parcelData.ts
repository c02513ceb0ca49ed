import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import type { PropertyType } from '../domain/api.gen';
import { unwrap } from './client';
import { PARCEL_STALE_TIME_MS } from './parcels';
import { useApi } from './SessionProvider';

const OVERVIEW_SALE_COUNT = 20;
const SALES_PAGE_SIZE = 100;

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

/** The statistics and the first sales: the part that is kept on the phone. */
export function useSalesOverview(id: string) {
  const api = useApi();
  const params = { path: { id }, query: { limit: OVERVIEW_SALE_COUNT } };
  return useQuery({
    queryKey: ['salesOverview', id],
    queryFn: ({ signal }) => unwrap(api.GET('/parcels/{id}/sales', { params, signal })),
    meta: { persist: true },
  });
}

/** Every sale of `type`, or of all types. Not persisted: a city centre has thousands. */
export function useSalePages(id: string, type: PropertyType | undefined) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ['salePages', id, type],
    queryFn: async ({ pageParam: offset, signal }) => {
      const params = { path: { id }, query: { type, offset, limit: SALES_PAGE_SIZE } };
      const { sales, totalCount } = await unwrap(
        api.GET('/parcels/{id}/sales', { params, signal }),
      );
      const nextOffset = offset + SALES_PAGE_SIZE;
      return { sales, nextOffset: nextOffset < totalCount ? nextOffset : undefined };
    },
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    // A refetch would reload every page, so the list is fetched once for each visit.
    staleTime: Infinity,
    gcTime: 0,
  });
}

export function useZoning(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['zoning', id],
    queryFn: ({ signal }) =>
      unwrap(api.GET('/parcels/{id}/zoning', { params: { path: { id } }, signal })),
    meta: { persist: true },
  });
}

export function useRisks(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['risks', id],
    queryFn: ({ signal }) =>
      unwrap(api.GET('/parcels/{id}/risks', { params: { path: { id } }, signal })),
    meta: { persist: true },
  });
}
