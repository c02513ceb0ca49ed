import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryState,
} from '@tanstack/react-query';

import type { Request, RequestStatus } from '../domain/api.gen';
import { getPollInterval } from '../domain/requestTracking';
import { unwrap } from './client';
import {
  findListedRequest,
  flattenPages,
  getDetailQueryKey,
  LIST_QUERY_KEY,
  propagateChange,
  propagatePage,
  storeRequest,
} from './requestCache';
import { useApi } from './SessionProvider';

function getLastFetchTime(state: Pick<QueryState, 'dataUpdatedAt' | 'errorUpdatedAt'>): number {
  return Math.max(state.dataUpdatedAt, state.errorUpdatedAt);
}

/** Polls while the calling screen is focused and a delivery report is awaited. */
export function useRequestList() {
  const api = useApi();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  return useInfiniteQuery({
    queryKey: LIST_QUERY_KEY,
    queryFn: async ({ pageParam: offset, signal }) => {
      const page = await unwrap(api.GET('/requests', { params: { query: { offset } }, signal }));
      propagatePage(queryClient, page);
      return page;
    },
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) => {
      const loadedCount = flattenPages(pages).length;
      return loadedCount < lastPage.totalCount ? loadedCount : undefined;
    },
    select: ({ pages }) => ({
      requests: flattenPages(pages),
      countByStatus: pages[0]?.countByStatus ?? {},
    }),
    refetchInterval: ({ state }) =>
      isFocused && getPollInterval(flattenPages(state.data?.pages), getLastFetchTime(state)),
    meta: { persist: true },
  });
}

/** Starts from the list's copy, and polls as `useRequestList` does. */
export function useRequest(id: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const queryKey = getDetailQueryKey(id);
  return useQuery({
    queryKey,
    queryFn: async ({ signal }) => {
      const request = await unwrap(api.GET('/requests/{id}', { params: { path: { id } }, signal }));
      const cached = queryClient.getQueryData<Request>(queryKey);
      if (cached?.status !== request.status || cached.sentAt !== request.sentAt) {
        propagateChange(queryClient, request);
      }
      return request;
    },
    initialData: () => findListedRequest(queryClient, id),
    initialDataUpdatedAt: () => queryClient.getQueryState(LIST_QUERY_KEY)?.dataUpdatedAt,
    // A notification opens the request right after it changed.
    staleTime: 0,
    refetchInterval: ({ state }) =>
      isFocused && getPollInterval(state.data ? [state.data] : [], getLastFetchTime(state)),
    meta: { persist: true },
  });
}

/** `submittedAt` is set when the user requested the parcel in the last 30 days. */
export function useRecentRequest(parcelId: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['recentRequest', parcelId],
    queryFn: ({ signal }) =>
      unwrap(
        api.GET('/parcels/{id}/recent-request', { params: { path: { id: parcelId } }, signal }),
      ),
    staleTime: 0,
  });
}

/** Moves a request to a status, or reverts the user's latest step. */
export function useChangeStatus(id: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const params = { path: { id } };
  return useMutation({
    mutationFn: (change: RequestStatus | 'undo') =>
      unwrap(
        change === 'undo'
          ? api.POST('/requests/{id}/undo', { params })
          : api.POST('/requests/{id}/status', { params, body: { status: change } }),
      ),
    onSuccess: (request) => storeRequest(queryClient, request),
    // The response may have been lost, or the request may have changed on the server.
    onError: () => void queryClient.invalidateQueries({ queryKey: getDetailQueryKey(id) }),
  });
}
