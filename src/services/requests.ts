import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type QueryState,
} from '@tanstack/react-query';

import type { paths, Request, RequestStatus } from '../domain/api.gen';
import { getPollInterval } from '../domain/requestTracking';
import { ACCOUNT_QUERY_KEY } from './account';
import { unwrap } from './client';
import { useApi } from './SessionProvider';

type RequestPage = paths['/requests']['get']['responses'][200]['content']['application/json'];
type RequestPages = InfiniteData<RequestPage>;

/** The prefix of the list's key and of every detail's key. */
export const REQUESTS_QUERY_KEY = ['requests'];
const LIST_QUERY_KEY = [...REQUESTS_QUERY_KEY, 'list'];
const getDetailQueryKey = (id: string) => [...REQUESTS_QUERY_KEY, 'detail', id];

function flattenPages(pages: RequestPage[] = []): Request[] {
  return pages.flatMap((page) => page.requests);
}

function findListedRequest(queryClient: QueryClient, id: string): Request | undefined {
  const list = queryClient.getQueryData<RequestPages>(LIST_QUERY_KEY);
  return flattenPages(list?.pages).find((request) => request.id === id);
}

function getLastFetchTime(state: Pick<QueryState, 'dataUpdatedAt' | 'errorUpdatedAt'>): number {
  return Math.max(state.dataUpdatedAt, state.errorUpdatedAt);
}

/** Shows `request` in the cached list at once, then reloads the list and the credit balance. */
function propagateChange(queryClient: QueryClient, request: Request) {
  queryClient.setQueryData<RequestPages>(
    LIST_QUERY_KEY,
    (list) =>
      list && {
        ...list,
        pages: list.pages.map((page, pageIndex) => {
          const others = page.requests.filter(({ id }) => id !== request.id);
          return { ...page, requests: pageIndex === 0 ? [request, ...others] : others };
        }),
      },
  );
  void queryClient.invalidateQueries({ queryKey: LIST_QUERY_KEY });
  void queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY });
}

/** Copies a fetched page to the cached details, and reloads the credit balance after a bounce. */
function propagatePage(queryClient: QueryClient, page: RequestPage) {
  for (const request of page.requests) {
    const queryKey = getDetailQueryKey(request.id);
    if (queryClient.getQueryData(queryKey)) queryClient.setQueryData(queryKey, request);
  }
  const cachedPage = queryClient.getQueryData<RequestPages>(LIST_QUERY_KEY)?.pages[0];
  if (cachedPage && cachedPage.countByStatus.failed !== page.countByStatus.failed) {
    void queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY });
  }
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

/** Returns a function that caches a request that the server has just created or changed. */
export function useStoreRequest() {
  const queryClient = useQueryClient();
  return (request: Request) => {
    const queryKey = getDetailQueryKey(request.id);
    // A read that started before the change would bring the old status back.
    void queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, request);
    propagateChange(queryClient, request);
  };
}

/** Moves a request to a status, or reverts the user's latest step. */
export function useChangeStatus(id: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const storeRequest = useStoreRequest();
  const params = { path: { id } };
  return useMutation({
    mutationFn: (change: RequestStatus | 'undo') =>
      unwrap(
        change === 'undo'
          ? api.POST('/requests/{id}/undo', { params })
          : api.POST('/requests/{id}/status', { params, body: { status: change } }),
      ),
    onSuccess: storeRequest,
    // The response may have been lost, or the request may have changed on the server.
    onError: () => void queryClient.invalidateQueries({ queryKey: getDetailQueryKey(id) }),
  });
}
