import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Commune, SearchResult } from '../../src/domain/api.gen';
import { FRANCE_CAMERA } from '../../src/domain/camera';
import { pressButton, typeText } from '../support/actions';
import { createRefusal, dropConnection } from '../support/fakeServer';
import { PARCEL_ID } from '../support/fixtures';
import { getMapProps, renderMap, tapMap, waitForSelection } from '../support/mapDriver';
import { BORDEAUX, createSquareParcel } from '../support/parcelFixtures';
import { getCurrentRoute } from '../support/renderApp';

const FIELD = 'Adresse, commune ou parcelle';
const parcel = createSquareParcel(PARCEL_ID);

function createResult(kind: SearchResult['kind'], title: string): SearchResult {
  return { kind, id: title, title, subtitle: 'Gironde', center: BORDEAUX };
}

const createResponse = (...results: SearchResult[]) => ({ results, isPartial: false });

function createCommune(inseeCode: string, name: string, center = BORDEAUX): Commune {
  return { inseeCode, name, departmentName: 'Département', postcodes: [], center };
}

const openSearch = () => pressButton(/^Rechercher une adresse/);

async function renderSearch() {
  const app = await renderMap({ camera: FRANCE_CAMERA });
  await openSearch();
  return app;
}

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

describe('commune, section and number', () => {
  async function renderForm(communes = [createCommune('33063', 'Bordeaux')]) {
    const app = await renderSearch();
    app.server.on('GET /communes', { communes });
    await act(async () => fireEvent.press(screen.getByRole('radio', { name: 'Référence' })));
    return app;
  }

  async function submitReference(commune, section, number) {
    typeText('Commune', commune);
    typeText('Section', section);
    typeText('Numéro', number);
    await pressButton('Trouver la parcelle');
  }

  test('a reference opens its parcel', async () => {
    const { server } = await renderForm();
    server.on('GET /parcels', { parcels: [parcel] });

    await submitReference('33063', 'AB', '123');

    await waitForSelection(parcel);
  });

  test('the section is sent trimmed and in upper case', async () => {
    const { server } = await renderForm();
    server.on('GET /parcels', { parcels: [parcel] });

    await submitReference('33063', ' ab', '0123');
    await waitForSelection(parcel);

    const [{ query }] = server.getCalls('GET /parcels');
    expect(query).toEqual({ insee: '33063', section: 'AB', number: '0123' });
  });

  test('the camera follows the chosen commune', async () => {
    const { map } = await renderForm([createCommune('05061', 'Gap', [6.0794, 44.5594])]);

    typeText('Commune', 'gap');
    await pressButton(/^Gap/);

    expect(map.cameraMoves).toEqual([
      { center: [expect.closeTo(6.08), expect.closeTo(44.56, 1)], zoom: 14 },
    ]);
  });

  test('a code that is both a postcode and an INSEE code is not guessed', async () => {
    const { server } = await renderForm([
      createCommune('13100', 'Saint-Rémy-de-Provence'),
      createCommune('13001', 'Aix-en-Provence'),
    ]);

    await submitReference('13100', 'BI', '78');

    expect(await screen.findByText(/Plusieurs communes correspondent/)).toBeOnTheScreen();
    expect(await screen.findByText('Aix-en-Provence')).toBeOnTheScreen();
    expect(server.getCalls('GET /parcels')).toEqual([]);
  });

  test('the same reference under two prefixes lets the user choose', async () => {
    const { server } = await renderForm();
    const absorbed = createSquareParcel('33063073AB0123');
    server.on('GET /parcels', { parcels: [parcel, absorbed] });

    await submitReference('33063', 'AB', '123');
    await pressButton(/Préfixe 073/);

    await waitForSelection(absorbed);
  });

  test('a parcel of the choice can be tapped on a distant map', async () => {
    const { server } = await renderForm();
    const absorbed = createSquareParcel('33063073AB0123', [-0.6, 44.86]);
    server.on('GET /parcels', { parcels: [parcel, absorbed] });
    await submitReference('33063', 'AB', '123');
    await screen.findByText(/Préfixe 073/);

    await tapMap(absorbed.center);

    expect(getMapProps().selectedParcel).toEqual(absorbed);
  });

  test('an unknown reference is named in the error', async () => {
    const { server } = await renderForm();
    server.on('GET /parcels', { parcels: [] });

    await submitReference('33063', 'ZZ', '9');

    expect(
      await screen.findByText(/Bordeaux n’a pas de parcelle n°\s9 en section\sZZ/),
    ).toBeOnTheScreen();
  });

  test('an unknown reference stays in the form', async () => {
    const { server } = await renderForm();
    server.on('GET /parcels', { parcels: [] });

    await submitReference('33063', 'ZZ', '9');
    await screen.findByText(/n’a pas de parcelle/);

    expect(screen.getByLabelText('Section')).toHaveDisplayValue('ZZ');
  });

  test('an empty field shows its error', async () => {
    await renderForm();

    await submitReference('33063', ' ', '9');

    expect(await screen.findByText('Indiquez la section.')).toBeOnTheScreen();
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
