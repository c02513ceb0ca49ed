import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useAdapters } from '../../adapters';

const QUERY_KEY = ['cameraPermission'];

/** Prompts on first use, and reads the permission again on return from the system settings. */
export function useCameraPermission() {
  const { camera } = useAdapters();
  const queryClient = useQueryClient();
  const { data: permission, isError } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: async () => {
      const state = await camera.getPermission();
      return state === 'undetermined' ? camera.requestPermission() : state;
    },
    staleTime: 0,
    gcTime: 0,
  });

  async function requestPermission() {
    queryClient.setQueryData(QUERY_KEY, await camera.requestPermission());
  }

  return { permission, isError, requestPermission };
}
