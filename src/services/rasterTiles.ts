import { useEffect } from 'react';

import { getVisibleBounds, type Viewport } from '../domain/camera';
import {
  FILE_NAME_TEMPLATES,
  fillTileTemplate,
  IGN_URL_TEMPLATES,
  listRasterTiles,
  type BaseLayer,
  type Tile,
} from '../domain/tiles';
import { useIsOnline } from '../hooks/useIsOnline';
import type { TileCache } from './tileCache';

/** Saves IGN's tiles of `viewport` for offline use, one at a time, until the camera moves on. */
export function useRasterTileDownload(
  cache: TileCache,
  viewport: Viewport | undefined,
  layer: BaseLayer,
) {
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!viewport || !isOnline) return;
    let isCancelled = false;
    async function downloadTiles(tiles: Tile[]) {
      for (const tile of tiles) {
        if (isCancelled) return;
        await cache.downloadFile(
          fillTileTemplate(FILE_NAME_TEMPLATES[layer], tile),
          fillTileTemplate(IGN_URL_TEMPLATES[layer], tile),
        );
      }
    }
    void downloadTiles(listRasterTiles(getVisibleBounds(viewport), viewport.camera.zoom));
    return () => {
      isCancelled = true;
    };
  }, [cache, viewport, layer, isOnline]);
}
