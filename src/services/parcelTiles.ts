import { queryOptions, useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { ParcelFeature } from '../domain/api.gen';
import { getVisibleBounds, isParcelZoom, type Viewport } from '../domain/camera';
import {
  indexFeatures,
  mergeTiles,
  selectVisibleParcels,
  type IndexedParcel,
} from '../domain/parcelIndex';
import {
  FILE_NAME_TEMPLATES,
  fillTileTemplate,
  listTiles,
  PARCEL_TILE_ZOOM,
  type Tile,
} from '../domain/tiles';
import type { Api } from './client';
import { PARCEL_STALE_TIME_MS } from './parcels';
import { useApi } from './SessionProvider';
import type { TileCache } from './tileCache';

/** The content of a parcel tile's file. */
type StoredTile = { etag: string | null; validatedAt: number; features: ParcelFeature[] };

async function readStoredTile(cache: TileCache, name: string): Promise<StoredTile | undefined> {
  try {
    const text = await cache.readText(name);
    return text === undefined ? undefined : JSON.parse(text);
  } catch {
    // An unreadable file is fetched again and overwritten.
    return undefined;
  }
}

async function fetchTile(api: Api, tile: Tile, stored?: StoredTile): Promise<StoredTile> {
  const { data, response } = await api.GET('/tiles/parcels/{z}/{x}/{y}', {
    params: { path: tile, header: stored?.etag ? { 'If-None-Match': stored.etag } : {} },
  });
  const validatedAt = Date.now();
  if (stored && response.status === 304) return { ...stored, validatedAt };
  if (!data) throw new Error(`The tile response has status ${response.status} and no body.`);
  return { etag: response.headers.get('ETag'), validatedAt, features: data.features };
}

/** A stored tile past its stale time goes to `onStale` at once, then is revalidated. */
async function loadTile(
  api: Api,
  cache: TileCache,
  tile: Tile,
  onStale: (parcels: IndexedParcel[]) => void,
): Promise<IndexedParcel[]> {
  const name = fillTileTemplate(FILE_NAME_TEMPLATES.parcels, tile);
  const stored = await readStoredTile(cache, name);
  const storedParcels = indexFeatures(stored?.features ?? []);
  if (stored && Date.now() - stored.validatedAt < PARCEL_STALE_TIME_MS) return storedParcels;
  if (stored) onStale(storedParcels);

  const fetched = await fetchTile(api, tile, stored);
  void cache.writeText(name, JSON.stringify(fetched));
  return fetched.features === stored?.features ? storedParcels : indexFeatures(fetched.features);
}

function combineTileQueries(queries: UseQueryResult<IndexedParcel[]>[]) {
  const missing = queries.filter(({ data }) => data === undefined);
  return {
    // The library deep-copies a changed array, which would re-render every polygon. It keeps a Set.
    tiles: new Set(queries.flatMap(({ data }) => (data ? [data] : []))),
    isEmpty: queries.length > 0 && queries.every(({ data }) => data?.length === 0),
    isLoading: missing.some(({ isFetching }) => isFetching),
    hasFailed: missing.some(({ isError, isFetching }) => isError && !isFetching),
    refetchMissing: () => Promise.all(missing.map(({ refetch }) => refetch())),
  };
}

/** The parcels of `viewport`, from memory, the tile files or the server. None when zoomed out. */
export function useParcelTiles(cache: TileCache, viewport: Viewport | undefined) {
  const api = useApi();
  const bounds = useMemo(
    () => (viewport && isParcelZoom(viewport.camera.zoom) ? getVisibleBounds(viewport) : undefined),
    [viewport],
  );

  const { tiles, ...status } = useQueries({
    queries: (bounds ? listTiles(bounds, PARCEL_TILE_ZOOM) : []).map((tile) =>
      queryOptions({
        queryKey: ['parcelTile', tile],
        queryFn: ({ client, queryKey }) =>
          loadTile(api, cache, tile, (parcels) => client.setQueryData(queryKey, parcels)),
        staleTime: PARCEL_STALE_TIME_MS,
        structuralSharing: false,
      }),
    ),
    combine: combineTileQueries,
  });

  const index = useMemo(() => mergeTiles([...tiles]), [tiles]);
  const visible = useMemo(
    () => (bounds ? selectVisibleParcels(index, bounds) : { parcels: [], isTruncated: false }),
    [index, bounds],
  );
  return { index, ...visible, ...status };
}

export type ParcelTiles = ReturnType<typeof useParcelTiles>;
