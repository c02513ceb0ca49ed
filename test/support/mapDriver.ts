import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Parcel, Position } from '../../src/domain/api.gen';
import type { Camera } from '../../src/domain/camera';
import { createFakeAdapters } from './fakeAdapters';
import { createFakeMapAdapter } from './fakeMapAdapter';
import { createFakeServer } from './fakeServer';
import { BORDEAUX, createParcelTile } from './parcelFixtures';
import { renderApp } from './renderApp';

export const TILE_ROUTE = 'GET /tiles/parcels/{z}/{x}/{y}';
export const STREET_CAMERA: Camera = { center: BORDEAUX, zoom: 18 };

// The search screen hides the map from assistive technologies.
const HIDDEN = { includeHiddenElements: true };

export const getMapProps = () => screen.getByTestId('map', HIDDEN).props;

/** Gives the map a size, as the platform does after a launch. */
export async function layOutMap() {
  const layout = { x: 0, y: 70, width: 320, height: 512 };
  await act(async () =>
    fireEvent(screen.getByTestId('map-frame'), 'layout', { nativeEvent: { layout } }),
  );
}

export const tapMap = (position: Position) => act(async () => getMapProps().onPress(position));

export const moveMap = (camera: Camera) => act(async () => getMapProps().onCameraIdle(camera));

export const waitForParcels = (count: number) =>
  waitFor(() => expect(getMapProps().parcels).toHaveLength(count));

export const waitForSelection = (expectedParcel: Parcel | undefined) =>
  waitFor(() => expect(getMapProps().selectedParcel).toEqual(expectedParcel));

type Options = Omit<Parameters<typeof renderApp>[0], 'adapters'> & {
  /** The content of every tile, unless `server` already serves tiles. */
  parcels?: Parcel[];
  camera?: Camera;
  adapterState?: Parameters<typeof createFakeAdapters>[0];
};

/** Renders the app on its map, with `parcels` drawn. */
export async function renderMap(options: Options = {}) {
  const { parcels = [], camera = STREET_CAMERA, server = createFakeServer() } = options;
  if (!server.hasHandler(TILE_ROUTE)) server.on(TILE_ROUTE, createParcelTile(parcels));
  const map = createFakeMapAdapter(camera);
  const adapters = Object.assign(createFakeAdapters(options.adapterState), { map });
  const app = await renderApp({ ...options, server, adapters });
  await layOutMap();
  await waitForParcels(parcels.length);
  return { ...app, map };
}
