import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useCallback } from 'react';

import { usePendingAction } from './usePendingAction';

/**
 * Refetches the stale queries of `queryKeys`, a constant, each time the screen gains focus: a tab
 * stays mounted, so nothing else would. Returns the props of a `RefreshControl`.
 */
export function useRefresh(queryKeys: QueryKey[]) {
  const queryClient = useQueryClient();
  const refetchQueries = useCallback(
    (filters: { stale?: true }) =>
      Promise.all(
        queryKeys.map((queryKey) =>
          queryClient.refetchQueries(
            { queryKey, type: 'active', ...filters },
            { cancelRefetch: false },
          ),
        ),
      ),
    [queryClient, queryKeys],
  );

  useFocusEffect(useCallback(() => void refetchQueries({ stale: true }), [refetchQueries]));

  const { isPending, runAction } = usePendingAction(() => refetchQueries({}));
  return { refreshing: isPending, onRefresh: () => void runAction() };
}
