import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { GoogleMapView } from '../../src/adapters/map/GoogleMapView';
import { createFakeAdapters } from '../support/fakeAdapters';
import { createFakeMapAdapter } from '../support/fakeMapAdapter';
import { createFakeServer } from '../support/fakeServer';
import { layOutMap, TILE_ROUTE } from '../support/mapDriver';
import { BORDEAUX, createParcelGrid, createParcelTile } from '../support/parcelFixtures';
import { Polygon } from '../support/reactNativeMapsMock';
import { renderApp } from '../support/renderApp';

jest.mock('react-native-maps', () => jest.requireActual('../support/reactNativeMapsMock'));

const parcels = createParcelGrid(20, 25);

// The tests count renders. Mounting 500 views would only slow every query down.
Polygon.mockReturnValue(null);
beforeEach(() => Polygon.mockClear());

/** Renders the whole app on the phone's map component, with 500 parcels in view. */
async function renderDenseMap() {
  const server = createFakeServer();
  server.on(TILE_ROUTE, createParcelTile(parcels));
  const map = { ...createFakeMapAdapter({ center: BORDEAUX, zoom: 17 }), MapView: GoogleMapView };
  const app = await renderApp({ server, adapters: Object.assign(createFakeAdapters(), { map }) });
  await layOutMap();
  await waitFor(() => expect(Polygon).toHaveBeenCalledTimes(500));
  return app;
}

async function tapParcel(index: number) {
  const [longitude, latitude] = parcels[index].center;
  const event = { nativeEvent: { coordinate: { longitude, latitude } } };
  await act(async () => fireEvent.press(screen.getByTestId('native-map'), event));
}

test('among 500 parcels, a tap renders only the highlight', async () => {
  await renderDenseMap();
  await tapParcel(250);
  Polygon.mockClear();

  await tapParcel(251);

  expect(Polygon).toHaveBeenCalledTimes(1);
});

test("among 500 parcels, a tap shows the sheet's header without the server", async () => {
  const { server } = await renderDenseMap();
  server.on('GET /parcels/{id}', () => new Promise(() => {}));

  await tapParcel(250);

  const header = within(screen.getByTestId('parcel-identity'));
  expect(header.getByText(new RegExp(parcels[250].id))).toBeOnTheScreen();
  expect(server.getCalls('GET /parcels/{id}')).toEqual([]);
});
