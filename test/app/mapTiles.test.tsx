import { screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../support/actions';
import { createFakeServer, createRefusal } from '../support/fakeServer';
import { PARCEL_ID } from '../support/fixtures';
import {
  getMapProps,
  layOutMap,
  moveMap,
  renderMap,
  tapMap,
  TILE_ROUTE,
  waitForParcels,
} from '../support/mapDriver';
import { BORDEAUX, createParcelTile, createSquareParcel } from '../support/parcelFixtures';

const parcel = createSquareParcel(PARCEL_ID);
const ETAG = '"v1"';

/** Opens the map on a tile with an ETag, then rewrites each saved tile with `editText`. */
async function renderWithSavedTiles(editText = (text: string) => text) {
  const server = createFakeServer();
  const body = JSON.stringify(createParcelTile([parcel]));
  server.on(TILE_ROUTE, new Response(body, { headers: { ETag: ETAG } }));
  const app = await renderMap({ server, parcels: [parcel] });
  const listSavedTiles = () =>
    [...app.map.tileStore.files].filter(([name]) => name.startsWith('parcels-'));
  await waitFor(() => expect(listSavedTiles()).toHaveLength(server.getCalls(TILE_ROUTE).length));
  for (const [, file] of listSavedTiles()) file.text = editText(file.text);
  server.calls.length = 0;

  async function restartOnMap(isOnline = true) {
    await app.restartApp({ isOnline });
    await layOutMap();
  }
  return { ...app, restartOnMap };
}

const expireTile = (text: string) => JSON.stringify({ ...JSON.parse(text), validatedAt: 0 });

test('a parcel that was viewed can be opened after an offline restart', async () => {
  const { restartOnMap } = await renderWithSavedTiles(expireTile);

  await restartOnMap(false);
  await waitForParcels(1);
  await tapMap(BORDEAUX);

  expect(getMapProps()).toMatchObject({ isOffline: true, selectedParcel: parcel });
});

test('an offline map says that the viewed areas remain available', async () => {
  const { restartOnMap } = await renderWithSavedTiles(expireTile);

  await restartOnMap(false);
  await waitForParcels(1);

  expect(screen.getByText(/Les zones déjà consultées restent disponibles/)).toBeOnTheScreen();
});

test('a recent tile is not requested again', async () => {
  const { server, restartOnMap } = await renderWithSavedTiles();

  await restartOnMap();
  await waitForParcels(1);

  expect(server.getCalls(TILE_ROUTE)).toEqual([]);
});

describe('an old tile that has not changed', () => {
  async function revalidateTiles() {
    const { server, map, restartOnMap } = await renderWithSavedTiles(expireTile);
    server.on(TILE_ROUTE, new Response(null, { status: 304 }));
    await restartOnMap();
    await waitFor(() => {
      const texts = [...map.tileStore.files.values()].map(({ text }) => text);
      expect(texts.join()).not.toContain('"validatedAt":0');
    });
    return server;
  }

  test('is revalidated with its ETag', async () => {
    const server = await revalidateTiles();

    expect(server.getCalls(TILE_ROUTE)[0].headers.get('If-None-Match')).toBe(ETAG);
  });

  test('keeps its parcels', async () => {
    await revalidateTiles();

    expect(getMapProps().parcels).toEqual([parcel]);
  });
});

test('an old tile is replaced when the cadastre has changed', async () => {
  const { server, restartOnMap } = await renderWithSavedTiles(expireTile);
  const renumbered = createSquareParcel('33063000AB0500');
  server.on(TILE_ROUTE, createParcelTile([renumbered]));

  await restartOnMap();

  await waitFor(() => expect(getMapProps().parcels).toEqual([renumbered]));
});

test('a truncated tile file is fetched again', async () => {
  const { restartOnMap } = await renderWithSavedTiles((text) => text.slice(0, 20));

  await restartOnMap();

  await waitFor(() => expect(getMapProps().parcels).toEqual([parcel]));
});

test("IGN's tiles of the viewed area are saved for the current layer", async () => {
  const { map } = await renderMap();

  await pressButton('Vue aérienne');

  await waitFor(() =>
    expect(map.tileStore.files.get('aerial-18-130650-94466.jpg')?.text).toMatch(
      /^https:\/\/data\.geopf\.fr\/.*ORTHOPHOTOS.*TILEMATRIX=18&TILEROW=94466&TILECOL=130650$/,
    ),
  );
});

test('an area that was never viewed loads when the network returns', async () => {
  const distantParcel = createSquareParcel('01053000AD0048', [5.2255, 46.2052]);
  const { server, setOnline } = await renderMap();
  server.on(TILE_ROUTE, createParcelTile([distantParcel]));
  await setOnline(false);
  await moveMap({ center: distantParcel.center, zoom: 18 });
  await screen.findByText(/s’afficheront au retour du réseau/);

  await setOnline(true);

  await waitFor(() => expect(getMapProps().parcels).toEqual([distantParcel]));
});

test('tiles that failed can be retried', async () => {
  const server = createFakeServer();
  server.on(TILE_ROUTE, createRefusal(503, { code: 'unavailable', message: 'Indisponible.' }));
  await renderMap({ server });
  await screen.findByText(/n’ont pas pu être chargées/);
  server.on(TILE_ROUTE, createParcelTile([parcel]));

  await pressButton('Réessayer');

  await waitFor(() => expect(getMapProps().parcels).toEqual([parcel]));
});
