import { keepPreviousData, queryOptions, useQuery } from '@tanstack/react-query';

import type { Position } from '../domain/api.gen';
import { useDebouncedValue } from '../hooks/useDebouncedValue';
import { unwrap, type Api } from './client';
import { useApi } from './SessionProvider';

export const MAX_SEARCH_LENGTH = 200;
const MIN_SEARCH_LENGTH = 2;
const DEBOUNCE_DELAY_MS = 200;

export function isSearchable(text: string): boolean {
  return text.trim().length >= MIN_SEARCH_LENGTH;
}

/** Each text is its own query, so a slow response never replaces that of a later text. */
export function useLocationSearch(text: string, near: Position | undefined) {
  const api = useApi();
  const debouncedText = useDebouncedValue(text.trim(), DEBOUNCE_DELAY_MS);
  // About 1 km is enough to rank addresses, and tells the server less about the user.
  const [lon, lat] = near?.map((degrees) => Number(degrees.toFixed(2))) ?? [];
  const { data, error, isPending, isPlaceholderData, refetch } = useQuery({
    queryKey: ['search', debouncedText, lon, lat],
    queryFn: ({ signal }) =>
      unwrap(api.GET('/search', { params: { query: { q: debouncedText, lon, lat } }, signal })),
    enabled: isSearchable(debouncedText),
    placeholderData: keepPreviousData,
  });
  /** While true, `results` are those of an earlier text. */
  const isSearching =
    isSearchable(text) && (debouncedText !== text.trim() || isPending || isPlaceholderData);
  const { results = [], isPartial = false } = data ?? {};
  return { results, isPartial, error, isSearching, refetch };
}

export type LocationSearch = ReturnType<typeof useLocationSearch>;

export function getCommunesQuery(api: Api, text: string) {
  return queryOptions({
    queryKey: ['communes', text],
    queryFn: async () =>
      (await unwrap(api.GET('/communes', { params: { query: { q: text } } }))).communes,
  });
}

export function useCommuneSearch(text: string) {
  const api = useApi();
  const debouncedText = useDebouncedValue(text.trim(), DEBOUNCE_DELAY_MS);
  const { data, error, isPlaceholderData } = useQuery({
    ...getCommunesQuery(api, debouncedText),
    enabled: isSearchable(debouncedText),
    placeholderData: keepPreviousData,
  });
  if (!isSearchable(text) || !isSearchable(debouncedText)) return { communes: [], error: null };
  const isCurrent = debouncedText === text.trim() && !isPlaceholderData;
  return {
    communes: data ?? [],
    error: isCurrent ? error : null,
    hasNoMatch: isCurrent && data?.length === 0,
  };
}
