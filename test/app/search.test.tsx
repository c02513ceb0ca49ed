import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { SearchResult } from '../../src/domain/api.gen';
import { pressButton, typeText } from '../support/actions';
import { createRefusal, dropConnection } from '../support/fakeServer';
import { PARCEL_ID } from '../support/fixtures';
import { getMapProps, renderMap, tapMap, waitForSelection } from '../support/mapDriver';
import { BORDEAUX, createSquareParcel } from '../support/parcelFixtures';
import { getCurrentRoute } from '../support/renderApp';
import { openSearch, renderSearch } from '../support/searchDriver';

const FIELD = 'Adresse, commune ou parcelle';
const parcel = createSquareParcel(PARCEL_ID);

function createResult(kind: SearchResult['kind'], title: string): SearchResult {
  return { kind, id: title, title, subtitle: 'Gironde', center: BORDEAUX };
}

const createResponse = (...results: SearchResult[]) => ({ results, isPartial: false });

describe('free text', () => {
  test('a reference opens its parcel on the map', async () => {
    const { server } = await renderSearch();
    server.on(
      'GET /search',
      createResponse({ ...createResult('parcel', 'Bordeaux · AB 123'), parcel }),
    );

    typeText(FIELD, 'Bordeaux AB 123');
    await pressButton(/^Bordeaux · AB 123/);

    await waitForSelection(parcel);
    expect(getCurrentRoute().name).toBe('Map');
  });

  test('a commune moves the camera', async () => {
    const { server, map } = await renderSearch();
    server.on('GET /search', createResponse(createResult('commune', 'Bordeaux')));

    typeText(FIELD, 'bordeaux');
    await pressButton(/^Bordeaux/);

    expect(map.cameraMoves).toEqual([{ center: BORDEAUX, zoom: 14 }]);
  });

  async function chooseAddress(nearby) {
    const { server } = await renderSearch();
    server.on('GET /search', createResponse(createResult('address', '12 Rue des Tilleuls')));
    server.on('GET /parcels/nearby', nearby);
    typeText(FIELD, '12 tilleuls');
    await pressButton(/^12 Rue des Tilleuls/);
  }

  test('an address opens the parcel that contains it', async () => {
    await chooseAddress({ parcels: [parcel], containsPoint: true });

    await waitForSelection(parcel);
  });

  test('an address on the road offers even a single nearby parcel as a choice', async () => {
    await chooseAddress({ parcels: [parcel], containsPoint: false });

    expect(await screen.findByText(/placée sur la voie/)).toBeOnTheScreen();
    expect(getMapProps().selectedParcel).toBeUndefined();
  });

  test('an address far from any parcel says so', async () => {
    await chooseAddress({ parcels: [], containsPoint: false });

    expect(await screen.findByText(/Aucune parcelle près de cette adresse/)).toBeOnTheScreen();
  });

  test('a slow response does not replace a newer one', async () => {
    const { server } = await renderSearch();
    let resolveFirstCall;
    server.on('GET /search', ({ query }) =>
      query.q === 'bor'
        ? new Promise((resolve) => (resolveFirstCall = resolve))
        : createResponse(createResult('commune', 'Bordeaux')),
    );
    typeText(FIELD, 'bor');
    await waitFor(() => expect(resolveFirstCall).toBeDefined());
    typeText(FIELD, 'bordeaux');
    await screen.findByText('Bordeaux');

    await act(async () => resolveFirstCall(createResponse(createResult('commune', 'Borgo'))));

    expect(screen.queryByText('Borgo')).toBeNull();
  });

  test("the server's refusal is shown as written", async () => {
    const { server } = await renderSearch();
    const message = 'En Corse, le code commence par 2A ou 2B.';
    server.on('GET /search', createRefusal(400, { code: 'corsica_code', message }));

    typeText(FIELD, '20004');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test('no result leads to the reference form', async () => {
    const { server } = await renderSearch();
    server.on('GET /search', createResponse());

    typeText(FIELD, 'zzzz');
    await pressButton('Chercher par référence');

    expect(screen.getByLabelText('Section')).toBeOnTheScreen();
  });

  test('a lost connection can be retried', async () => {
    const { server } = await renderSearch();
    server.on('GET /search', dropConnection);
    typeText(FIELD, 'bordeaux');
    await screen.findByText('Pas de connexion');
    server.on('GET /search', createResponse(createResult('commune', 'Bordeaux')));

    await pressButton('Réessayer');

    expect(await screen.findByText('Bordeaux')).toBeOnTheScreen();
  });
});

describe("the keyboard's search key", () => {
  async function submitText(response) {
    const app = await renderSearch();
    app.server.on('GET /search', response);
    typeText(FIELD, 'bordeaux');
    await screen.findByText('Bordeaux');
    await act(async () => fireEvent(screen.getByLabelText(FIELD), 'submitEditing'));
  }

  test('opens the only result', async () => {
    await submitText(createResponse(createResult('commune', 'Bordeaux')));

    expect(getCurrentRoute().name).toBe('Map');
  });

  test('does not open the only result of a partial response', async () => {
    await submitText({ results: [createResult('commune', 'Bordeaux')], isPartial: true });

    expect(getCurrentRoute().name).toBe('Search');
  });
});

describe('a partial response', () => {
  const NOTICE = /il peut manquer des résultats/;
  const commune = createResult('commune', 'Bordeaux');

  async function renderPartialResponse(results: SearchResult[]) {
    const app = await renderSearch();
    app.server.on('GET /search', { results, isPartial: true });
    typeText(FIELD, 'bordeaux');
    await screen.findByText(NOTICE);
    return app;
  }

  test('keeps its results under the notice', async () => {
    await renderPartialResponse([commune]);

    expect(screen.getByText('Bordeaux')).toBeOnTheScreen();
  });

  test('is never shown as "no result"', async () => {
    await renderPartialResponse([]);

    expect(screen.queryByText('Aucun résultat')).toBeNull();
  });

  test('is replaced by the complete response on retry', async () => {
    const { server } = await renderPartialResponse([commune]);
    server.on('GET /search', createResponse(commune, createResult('street', 'Rue de Bordeaux')));

    await pressButton('Réessayer');

    expect(await screen.findByText('Rue de Bordeaux')).toBeOnTheScreen();
    expect(screen.queryByText(NOTICE)).toBeNull();
  });
});

describe('recent parcels', () => {
  async function renderWithRecentParcel() {
    const app = await renderMap({ parcels: [parcel] });
    await tapMap(BORDEAUX);
    await tapMap(BORDEAUX);
    await app.restartApp({ isOnline: false });
    await openSearch();
  }

  test('open offline after a restart', async () => {
    await renderWithRecentParcel();

    await pressButton(/^Bordeaux · AB 123/);

    await waitForSelection(parcel);
  });

  test('list a parcel once', async () => {
    await renderWithRecentParcel();

    expect(screen.getAllByText('Bordeaux · AB 123')).toHaveLength(1);
  });

  test('can be removed', async () => {
    await renderWithRecentParcel();

    await pressButton(/^Retirer Bordeaux · AB 123/);

    expect(screen.queryByText('Bordeaux · AB 123')).toBeNull();
  });
});
