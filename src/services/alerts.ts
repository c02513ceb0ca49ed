import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';

import { collectAlerts, markPageRead, type AlertPage } from '../domain/alerts';
import { getNextOffset, PAGE_SIZE } from '../domain/paging';
import { usePendingUnwatchStore } from '../stores/pendingUnwatches';
import { useSubscriptionState } from './account';
import { unwrap } from './client';
import { useApi } from './SessionProvider';

export const ALERTS_QUERY_KEY = ['alerts'];

/** Idle for a user who never subscribed. */
export function useAlerts() {
  const api = useApi();
  const hiddenWatchIds = usePendingUnwatchStore((state) => state.watchIds);
  return useInfiniteQuery({
    queryKey: ALERTS_QUERY_KEY,
    queryFn: ({ pageParam: offset, signal }) =>
      unwrap(api.GET('/alerts', { params: { query: { offset, limit: PAGE_SIZE } }, signal })),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) => getNextOffset(offset, page.totalCount),
    select: ({ pages }) => collectAlerts(pages, hiddenWatchIds),
    enabled: useSubscriptionState() !== 'none',
    meta: { persist: true },
  });
}

export function useUnreadAlertCount(): number {
  return useAlerts().data?.unreadCount ?? 0;
}

/** Marks one unread alert as read, or all of them without an ID. A failure reverts the list. */
export function useMarkAlertsRead() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string | undefined) =>
      unwrap(
        id === undefined
          ? api.POST('/alerts/read')
          : api.POST('/alerts/{id}/read', { params: { path: { id } } }),
      ),
    onMutate: async (id) => {
      await queryClient.cancelQueries({ queryKey: ALERTS_QUERY_KEY });
      const previous = queryClient.getQueryData<InfiniteData<AlertPage>>(ALERTS_QUERY_KEY);
      queryClient.setQueryData(
        ALERTS_QUERY_KEY,
        previous && { ...previous, pages: previous.pages.map((page) => markPageRead(page, id)) },
      );
      return previous;
    },
    onError: (_error, _id, previous) => queryClient.setQueryData(ALERTS_QUERY_KEY, previous),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: ALERTS_QUERY_KEY }),
  });
}
