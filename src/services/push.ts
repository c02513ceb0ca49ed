import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useAdapters } from '../adapters';
import { unwrap } from './client';
import { useApi } from './SessionProvider';

const PERMISSION_QUERY_KEY = ['pushPermission'];

/** Read again at each return to the foreground, since the system settings can change it. */
export function usePushPermission() {
  const { notifications } = useAdapters();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => notifications.getPermission(),
    refetchOnWindowFocus: 'always',
  });

  async function requestPermission() {
    const result = await notifications.requestPermission();
    await queryClient.cancelQueries({ queryKey: PERMISSION_QUERY_KEY });
    queryClient.setQueryData(PERMISSION_QUERY_KEY, result);
    return result;
  }

  return { permission, requestPermission };
}

/**
 * Registers the phone once a launch. As a query, it runs again after a failure when the network
 * returns, and after a language change, which invalidates every query.
 */
export function usePushRegistration(isEnabled: boolean) {
  const api = useApi();
  const { notifications } = useAdapters();
  useQuery({
    queryKey: ['pushRegistration'],
    queryFn: async ({ signal }) => {
      const token = await notifications.getPushToken();
      await unwrap(api.PUT('/me/push-token', { body: { token }, signal }));
      return token;
    },
    enabled: isEnabled,
    staleTime: Infinity,
  });
}
