import { usePendingAction } from './usePendingAction';

/** The props of a `RefreshControl` that spins for the user's pull, and not for background fetches. */
export function usePullToRefresh(refetch: () => Promise<unknown>) {
  const { isPending, runAction } = usePendingAction(refetch);
  return { refreshing: isPending, onRefresh: () => void runAction() };
}
