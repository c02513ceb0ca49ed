import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { DEFAULT_STALE_TIME_MS } from '../config/network';
import { ApiError, ConnectionError } from './errors';

/** Makes stale queries refetch when the network or the foreground returns. */
export function connectQueryManagers() {
  // Only `isConnected` is read. By default, iOS would also poll a Google server every minute.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener((state) => setOnline(state.isConnected !== false)),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (status) =>
      setFocused(status === 'active'),
    );
    return () => subscription.remove();
  });
}

function shouldRetry(failureCount: number, error: Error): boolean {
  if (failureCount > 0) return false;
  if (error instanceof ApiError) return error.status >= 500;
  return error instanceof ConnectionError && !error.isTimeout && onlineManager.isOnline();
}

/** Offline, a call fails at once instead of pausing, so a screen never waits without a message. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        staleTime: DEFAULT_STALE_TIME_MS,
        retry: shouldRetry,
        retryDelay: 300,
      },
      mutations: { networkMode: 'always' },
    },
  });
}
