import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Commune } from '../../src/domain/api.gen';
import { pressButton, typeText } from '../support/actions';
import { PARCEL_ID } from '../support/fixtures';
import { getMapProps, tapMap, waitForSelection } from '../support/mapDriver';
import { BORDEAUX, createSquareParcel } from '../support/parcelFixtures';
import { renderSearch } from '../support/searchDriver';

const parcel = createSquareParcel(PARCEL_ID);

function createCommune(inseeCode: string, name: string, center = BORDEAUX): Commune {
  return { inseeCode, name, departmentName: 'Département', postcodes: [], center };
}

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
