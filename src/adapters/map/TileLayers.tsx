import { UrlTile } from 'react-native-maps';

import { MAX_ZOOM } from '../../domain/camera';
import { FILE_NAME_TEMPLATES, IGN_URL_TEMPLATES } from '../../domain/tiles';
import { getTileFileTemplate } from './fileTileStore';
import type { MapViewProps } from './types';

// Android draws every polygon at z-index 0 and a tile layer above polygons of the same index.
const BASE_Z_INDEX = -2;
const CADASTRE_Z_INDEX = -1;

type Props = Pick<MapViewProps, 'baseLayer' | 'hasCadastreTiles' | 'isOffline'>;

/**
 * Each layer has its own key, because iOS ignores a change of `urlTemplate`. It also ignores a
 * `minimumZ` or `maximumZ` that it happens to set after the template, so no layer relies on them.
 */
export function TileLayers({ baseLayer, hasCadastreTiles, isOffline }: Props) {
  if (isOffline) {
    return (
      <UrlTile
        key={`stored-${baseLayer}`}
        urlTemplate={getTileFileTemplate(FILE_NAME_TEMPLATES[baseLayer])}
        // Android reads a file:// URL only when this is set.
        maximumNativeZ={MAX_ZOOM}
        zIndex={BASE_Z_INDEX}
      />
    );
  }
  return (
    <>
      {baseLayer === 'aerial' && (
        <UrlTile key="aerial" urlTemplate={IGN_URL_TEMPLATES.aerial} zIndex={BASE_Z_INDEX} />
      )}
      {hasCadastreTiles && (
        <UrlTile
          key="cadastre"
          urlTemplate={IGN_URL_TEMPLATES.cadastre}
          zIndex={CADASTRE_Z_INDEX}
        />
      )}
    </>
  );
}
