import { useQuery } from '@tanstack/react-query';

import type { Parcel } from '../domain/api.gen';
import { unwrap } from './client';
import { useApi } from './SessionProvider';

/** The land-tax offices of the parcel's commune, nearest first. */
export function useOffices({ id, inseeCode, center: [lon, lat] }: Parcel) {
  const api = useApi();
  return useQuery({
    queryKey: ['offices', id],
    queryFn: async ({ signal }) => {
      const query = { insee: inseeCode, lon, lat };
      return (await unwrap(api.GET('/offices', { params: { query }, signal }))).offices;
    },
    meta: { persist: true },
  });
}
