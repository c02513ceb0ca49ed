import type { Bounds } from './camera';
import { projectPosition, TILE_SIZE } from './mercator';

export type BaseLayer = 'street' | 'aerial';

export interface Tile {
  z: number;
  x: number;
  y: number;
}

/** The only zoom at which the server has parcel tiles. */
export const PARCEL_TILE_ZOOM = 17;

function buildIgnTemplate(layer: string, format: string): string {
  return (
    'https://data.geopf.fr/wmts?SERVICE=WMTS&REQUEST=GetTile&VERSION=1.0.0&STYLE=normal' +
    `&LAYER=${layer}&FORMAT=${format}&TILEMATRIXSET=PM&TILEMATRIX={z}&TILEROW={y}&TILECOL={x}`
  );
}

export const IGN_URL_TEMPLATES = {
  street: buildIgnTemplate('GEOGRAPHICALGRIDSYSTEMS.PLANIGNV2', 'image/png'),
  aerial: buildIgnTemplate('ORTHOIMAGERY.ORTHOPHOTOS', 'image/jpeg'),
  cadastre: buildIgnTemplate('CADASTRALPARCELS.PARCELLAIRE_EXPRESS', 'image/png'),
};

export const FILE_NAME_TEMPLATES = {
  street: 'street-{z}-{x}-{y}.png',
  aerial: 'aerial-{z}-{x}-{y}.jpg',
  parcels: 'parcels-{z}-{x}-{y}.json',
};

export function fillTileTemplate(template: string, { z, x, y }: Tile): string {
  return template.replace('{z}', String(z)).replace('{x}', String(x)).replace('{y}', String(y));
}

/** The tiles at zoom `z` that intersect `bounds`, nearest to its centre first. */
export function listTiles([west, south, east, north]: Bounds, z: number): Tile[] {
  const topLeft = projectPosition([west, north], z);
  const bottomRight = projectPosition([east, south], z);
  const toIndex = (offset: number) =>
    Math.min(Math.max(Math.floor(offset / TILE_SIZE), 0), 2 ** z - 1);

  const tiles: Tile[] = [];
  for (let y = toIndex(topLeft.y); y <= toIndex(bottomRight.y); y++) {
    for (let x = toIndex(topLeft.x); x <= toIndex(bottomRight.x); x++) tiles.push({ z, x, y });
  }

  const getDistance = ({ x, y }: Tile) =>
    Math.hypot(
      (x + 0.5) * TILE_SIZE - (topLeft.x + bottomRight.x) / 2,
      (y + 0.5) * TILE_SIZE - (topLeft.y + bottomRight.y) / 2,
    );
  return tiles.sort((a, b) => getDistance(a) - getDistance(b));
}

/** At a fractional zoom, the map draws the tiles of the level below or of the nearest level. */
export function listRasterTiles(bounds: Bounds, zoom: number): Tile[] {
  const levels = new Set([Math.floor(zoom), Math.round(zoom)]);
  return [...levels].flatMap((z) => listTiles(bounds, z));
}
