import { BottomSheetHandle } from '@gorhom/bottom-sheet';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Parcel } from '../../src/domain/api.gen';
import { createFakeServer } from './fakeServer';
import { buildParcel } from './fixtures';
import { buildRiskSet, buildSalesPage, buildZoning } from './parcelDataFixtures';
import { advanceTimers, navigateTo, renderApp } from './renderApp';

export function createSheetServer(parcel: Parcel = buildParcel()) {
  const server = createFakeServer();
  server.on('GET /parcels/{id}', ({ params }) => ({ ...parcel, id: params.id ?? parcel.id }));
  server.on('GET /parcels/{id}/address', { nearestAddress: '12 rue des Tilleuls' });
  server.on('GET /parcels/{id}/sales', buildSalesPage());
  server.on('GET /parcels/{id}/zoning', buildZoning());
  server.on('GET /parcels/{id}/risks', buildRiskSet());
  return server;
}

export const getBlock = (name: 'sales' | 'zoning' | 'risks', options = {}) =>
  screen.getByTestId(`${name}-block`, options);

/** Gives the sheet a size, without which it cannot slide, and lets it open. */
export async function layOutSheet() {
  const createEvent = (height: number) => ({ nativeEvent: { layout: { height } } });
  fireEvent(screen.getByTestId('parcel-identity'), 'layout', createEvent(640));
  fireEvent(screen.UNSAFE_getByType(BottomSheetHandle.type), 'layout', createEvent(20));
  await advanceTimers(1000);
}

/** Selects a parcel, and waits until each block has a response or an error. */
export async function openSheet(parcelId = buildParcel().id) {
  await navigateTo('Tabs', { screen: 'Map', params: { parcelId } });
  await screen.findByText(new RegExp(parcelId));
  // A failed `toHaveLength` prints the elements, which takes seconds at each attempt.
  await waitFor(() => expect(screen.queryAllByLabelText(/^Loading: /).length).toBe(0));
}

/** Renders the app in English, with the sheet of a parcel open. */
export async function renderSheet(server = createSheetServer(), parcelId?: string) {
  const app = await renderApp({ server, language: 'en' });
  await openSheet(parcelId);
  return app;
}
