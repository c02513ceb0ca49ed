import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAdapters } from '../adapters';
import { ACCOUNT_QUERY_KEY } from '../services/account';
import { ALERTS_QUERY_KEY } from '../services/alerts';
import { usePushPermission, usePushRegistration } from '../services/push';
import { REQUESTS_QUERY_KEY } from '../services/requestCache';
import { WATCHES_QUERY_KEY } from '../services/watches';

const NOTIFIED_QUERY_KEYS = [
  ACCOUNT_QUERY_KEY,
  REQUESTS_QUERY_KEY,
  ALERTS_QUERY_KEY,
  WATCHES_QUERY_KEY,
];

/**
 * `permission` is undefined until it is read. `enablePush` shows the system prompt when the system
 * still allows one; `usePushSync` registers the phone as soon as the permission is granted.
 */
export function useEnablePush() {
  const { permission, requestPermission } = usePushPermission();
  const isFinal = permission === 'granted' || permission === 'blocked';
  return {
    permission,
    canPrompt: permission !== undefined && !isFinal,
    enablePush: async () => (isFinal ? permission : requestPermission()),
  };
}

/** Keeps the phone registered, and refreshes the data that a notification can announce. */
export function usePushSync() {
  const { notifications } = useAdapters();
  const queryClient = useQueryClient();
  usePushRegistration(usePushPermission().permission === 'granted');

  useEffect(() => {
    function refreshQueries() {
      for (const queryKey of NOTIFIED_QUERY_KEYS) void queryClient.invalidateQueries({ queryKey });
    }
    const removeReceiveListener = notifications.addReceiveListener(refreshQueries);
    const removeTapListener = notifications.addTapListener(refreshQueries);
    return () => {
      removeReceiveListener();
      removeTapListener();
    };
  }, [notifications, queryClient]);
}
