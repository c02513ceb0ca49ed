import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { FRANCE_CAMERA } from '../../src/domain/camera';
import { pressButton } from '../support/actions';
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
  waitForSelection,
} from '../support/mapDriver';
import { BORDEAUX, createSquareParcel } from '../support/parcelFixtures';
import { advanceTimers, getCurrentRoute, openUrl } from '../support/renderApp';
import { layOutSheet } from '../support/sheetDriver';

const parcel = createSquareParcel(PARCEL_ID);
const ROAD = [-0.58, 44.8378];
const HIDDEN = { includeHiddenElements: true };
const waitForEmptySelection = () => waitForSelection(undefined);

describe('a tap', () => {
  test('on a parcel selects it', async () => {
    await renderMap({ parcels: [parcel] });

    await tapMap(BORDEAUX);

    expect(getMapProps().selectedParcel).toEqual(parcel);
  });

  test('on a parcel plays haptic feedback', async () => {
    const { adapters } = await renderMap({ parcels: [parcel] });

    await tapMap(BORDEAUX);

    expect(adapters.haptics.playSelection).toHaveBeenCalledTimes(1);
  });

  test('on a parcel that the sheet would cover moves it up', async () => {
    const { map } = await renderMap({ parcels: [parcel] });

    await tapMap(BORDEAUX);

    expect(map.cameraMoves).toHaveLength(1);
    expect(map.cameraMoves[0].center[1]).toBeLessThan(BORDEAUX[1]);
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

describe('the sheet', () => {
  async function renderOpenSheet() {
    await renderMap({ parcels: [parcel] });
    await tapMap(BORDEAUX);
    await layOutSheet();
  }

  test('hides the tab bar until it has closed', async () => {
    await renderOpenSheet();
    expect(screen.queryByLabelText('Demandes')).toBeNull();

    await pressButton('Fermer la fiche');

    expect(await screen.findByLabelText('Demandes')).toBeOnTheScreen();
  });

  test('unmounts the banner until it has closed', async () => {
    await renderOpenSheet();
    expect(screen.queryByTestId('ad-banner', HIDDEN)).toBeNull();

    await pressButton('Fermer la fiche');

    expect(await screen.findByTestId('ad-banner')).toBeOnTheScreen();
  });

  test('slides down after a tap on a road', async () => {
    await renderOpenSheet();

    await tapMap(ROAD);

    expect(screen.getByTestId('parcel-identity')).toBeOnTheScreen();
    await waitForEmptySelection();
    expect(await screen.findByLabelText('Demandes')).toBeOnTheScreen();
  });

  describe('on Android', () => {
    let platform;
    beforeEach(() => {
      platform = jest.replaceProperty(Platform, 'OS', 'android');
    });
    afterEach(() => platform.restore());

    test('slides down after the back button', async () => {
      const addListener = jest.spyOn(BackHandler, 'addEventListener');
      await renderOpenSheet();

      await act(async () => addListener.mock.lastCall[1]());

      expect(screen.getByTestId('parcel-identity')).toBeOnTheScreen();
      await waitForEmptySelection();
      expect(screen.queryByTestId('parcel-identity')).toBeNull();
    });
  });

  test('stays open for another parcel that is tapped while it slides down', async () => {
    const neighbour = createSquareParcel('33063000AB0124', [-0.5788, 44.8378]);
    await renderMap({ parcels: [parcel, neighbour] });
    await tapMap(BORDEAUX);
    await layOutSheet();
    await tapMap(ROAD);
    await advanceTimers(100);

    await tapMap(neighbour.center);
    await advanceTimers(1000);

    expect(getMapProps().selectedParcel).toEqual(neighbour);
  });
});

test('the banner is not mounted under another screen', async () => {
  await renderMap();

  await pressButton(/^Rechercher une adresse/);

  expect(screen.queryByTestId('ad-banner', HIDDEN)).toBeNull();
});

describe('a distant map', () => {
  test('asks to zoom in', async () => {
    await renderMap({ camera: FRANCE_CAMERA });

    expect(screen.getByText('Zoomez pour voir les parcelles')).toBeOnTheScreen();
  });

  test('requests no parcel', async () => {
    const { server } = await renderMap({ camera: FRANCE_CAMERA });

    expect(server.getCalls(TILE_ROUTE)).toEqual([]);
  });
});

test('the aerial view credits IGN for the imagery', async () => {
  await renderMap();

  await pressButton('Vue aérienne');

  expect(getMapProps().baseLayer).toBe('aerial');
  expect(screen.getByText(/Photos\s:\sIGN/)).toBeOnTheScreen();
});

test('the badge of the credit balance opens the Credits screen', async () => {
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
  const DENIED = { adapterState: { location: { status: 'denied' } } } as const;

  test('asks for no position before it is tapped', async () => {
    const { adapters } = await renderMap();

    expect(adapters.location.getCurrentPosition).not.toHaveBeenCalled();
  });

  test('centres the map on the user', async () => {
    const { map } = await renderMap({ camera: FRANCE_CAMERA });

    await pressButton('Me situer');

    expect(map.cameraMoves).toEqual([{ center: BORDEAUX, zoom: 18 }]);
  });

  test('centres France when denied', async () => {
    const { map } = await renderMap(DENIED);

    await pressButton('Me situer');

    expect(map.cameraMoves).toEqual([FRANCE_CAMERA]);
  });

  test('offers the settings when denied', async () => {
    const { adapters } = await renderMap(DENIED);
    await pressButton('Me situer');

    await pressButton('Ouvrir les réglages');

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
    await waitForSelection(parcel);
    await layOutMap();

    expect(map.cameraMoves[0].zoom).toBeGreaterThan(17);
  });

  test('opens the parcel again after its sheet was closed', async () => {
    const { server } = await renderMap();
    server.on('GET /parcels/{id}', parcel);
    await openUrl(link);
    await waitForSelection(parcel);
    await layOutSheet();
    await tapMap(ROAD);
    await waitForEmptySelection();

    await openUrl(link);

    expect(getMapProps().selectedParcel).toEqual(parcel);
  });

  test('that was tapped earlier opens offline', async () => {
    const { restartApp } = await renderMap({ parcels: [parcel] });
    await tapMap(BORDEAUX);

    await restartApp({ isOnline: false, initialUrl: link });

    await waitForSelection(parcel);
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
