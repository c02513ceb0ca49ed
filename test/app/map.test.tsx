import { act, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { FRANCE_CAMERA } from '../../src/domain/camera';
import { createFakeServer, createRefusal } from '../support/fakeServer';
import { buildAccount, PARCEL_ID } from '../support/fixtures';
import {
  getMapProps,
  layOutMap,
  moveMap,
  renderMap,
  STREET_CAMERA,
  tapMap,
  TILE_ROUTE,
} from '../support/mapDriver';
import { BORDEAUX, createSquareParcel } from '../support/parcelFixtures';
import { getCurrentRoute, openUrl } from '../support/renderApp';
import { pressButton } from '../support/signIn';

const parcel = createSquareParcel(PARCEL_ID);
const ROAD = [-0.58, 44.8378];
const waitForSelection = () => waitFor(() => expect(getMapProps().selectedParcel).toEqual(parcel));

describe('a tap', () => {
  test('on a parcel selects it with a haptic tick', async () => {
    const { adapters } = await renderMap({ parcels: [parcel] });

    await tapMap(BORDEAUX);

    expect(getMapProps().selectedParcel).toEqual(parcel);
    expect(adapters.haptics.playSelection).toHaveBeenCalledTimes(1);
  });

  test('on a parcel that the sheet would cover moves it up', async () => {
    const { map } = await renderMap({ parcels: [parcel] });

    await tapMap(BORDEAUX);

    expect(map.cameraMoves).toHaveLength(1);
    expect(map.cameraMoves[0].center[1]).toBeLessThan(BORDEAUX[1]);
  });

  test('on a road closes the sheet and brings the tab bar back', async () => {
    await renderMap({ parcels: [parcel] });
    await tapMap(BORDEAUX);
    expect(screen.queryByLabelText('Demandes')).toBeNull();

    await tapMap(ROAD);

    expect(getMapProps().selectedParcel).toBeUndefined();
    expect(screen.getByLabelText('Demandes')).toBeOnTheScreen();
  });

  test('on overlapping parcels lets the user choose', async () => {
    const neighbour = { ...createSquareParcel('33522000AE0013'), communeName: 'Talence' };
    await renderMap({ parcels: [parcel, neighbour] });

    await tapMap(BORDEAUX);
    expect(getMapProps().selectedParcel).toBeUndefined();
    await pressButton(/Talence · AE 13/);

    expect(getMapProps().selectedParcel).toEqual(neighbour);
  });

  test('on a distant map zooms in', async () => {
    const { map } = await renderMap({ camera: FRANCE_CAMERA });

    await tapMap(BORDEAUX);

    expect(map.cameraMoves).toEqual([{ center: BORDEAUX, zoom: 8 }]);
  });
});

test("Android's back button closes the sheet", async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderMap({ parcels: [parcel] });
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  await tapMap(BORDEAUX);

  await act(async () => addListener.mock.lastCall[1]());
  platform.restore();

  expect(screen.queryByTestId('parcel-identity')).toBeNull();
});

test('a distant map asks to zoom in and requests no parcel', async () => {
  const { server } = await renderMap({ camera: FRANCE_CAMERA });

  expect(screen.getByText('Zoomez pour voir les parcelles')).toBeOnTheScreen();
  expect(server.getCalls(TILE_ROUTE)).toEqual([]);
});

test('the aerial view credits IGN for the imagery', async () => {
  await renderMap();

  await pressButton('Vue aérienne');

  expect(getMapProps().baseLayer).toBe('aerial');
  expect(screen.getByText(/Photos\s:\sIGN/)).toBeOnTheScreen();
});

test('the credit badge shows the balance and opens the credits', async () => {
  await renderMap({ account: buildAccount({ creditCount: 2 }) });

  await pressButton('2 demandes disponibles');

  expect(getCurrentRoute().name).toBe('Credits');
});

test('the camera is restored at launch', async () => {
  const { restartApp } = await renderMap({ camera: FRANCE_CAMERA });
  await moveMap(STREET_CAMERA);

  await restartApp();

  expect(getMapProps().initialCamera).toEqual(STREET_CAMERA);
});

describe('locate me', () => {
  test('centres the map on the user, and asks for nothing before the tap', async () => {
    const { adapters, map } = await renderMap({ camera: FRANCE_CAMERA });
    expect(adapters.location.getCurrentPosition).not.toHaveBeenCalled();

    await pressButton('Me situer');

    expect(map.cameraMoves).toEqual([{ center: BORDEAUX, zoom: 18 }]);
  });

  test('centres France and offers the settings when denied', async () => {
    const { adapters, map } = await renderMap({ adapterState: { location: { status: 'denied' } } });

    await pressButton('Me situer');
    await pressButton('Ouvrir les réglages');

    expect(map.cameraMoves).toEqual([FRANCE_CAMERA]);
    expect(adapters.openSettings).toHaveBeenCalled();
  });

  test('leaves the camera alone when no position arrives', async () => {
    const { map } = await renderMap({ adapterState: { location: { status: 'unavailable' } } });

    await pressButton('Me situer');

    expect(screen.getByText(/Votre position est introuvable/)).toBeOnTheScreen();
    expect(map.cameraMoves).toEqual([]);
  });
});

describe('a link to a parcel', () => {
  const link = `lopin://parcels/${PARCEL_ID}`;

  test('that launches the app frames the parcel once the map has a size', async () => {
    const { server, map, restartApp } = await renderMap({ camera: FRANCE_CAMERA });
    server.on('GET /parcels/{id}', parcel);

    await restartApp({ initialUrl: link });
    await waitForSelection();
    await layOutMap();

    expect(map.cameraMoves[0].zoom).toBeGreaterThan(17);
  });

  test('opens the parcel again after its sheet was closed', async () => {
    const { server } = await renderMap();
    server.on('GET /parcels/{id}', parcel);
    await openUrl(link);
    await waitForSelection();
    await tapMap(ROAD);

    await openUrl(link);

    expect(getMapProps().selectedParcel).toEqual(parcel);
  });

  test('that was tapped earlier opens offline', async () => {
    const { restartApp } = await renderMap({ parcels: [parcel] });
    await tapMap(BORDEAUX);

    await restartApp({ isOnline: false, initialUrl: link });

    await waitFor(() => expect(getMapProps().selectedParcel).toEqual(parcel));
  });

  test("that does not exist shows the server's message", async () => {
    const server = createFakeServer();
    const message = 'Cette parcelle est introuvable.';
    server.on('GET /parcels/{id}', createRefusal(404, { code: 'not_found', message }));
    await renderMap({ server });

    await openUrl(link);

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });
});
