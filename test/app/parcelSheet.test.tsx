import { screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { Share } from 'react-native';

import { pressButton } from '../support/actions';
import { createRefusal } from '../support/fakeServer';
import { buildParcel, PARCEL_ID } from '../support/fixtures';
import { buildRiskSet, buildZone, buildZoning } from '../support/parcelDataFixtures';
import { getCurrentRoute, navigateTo, renderApp } from '../support/renderApp';
import { createSheetServer, getBlock, renderSheet } from '../support/sheetDriver';

const ZONING_ROUTE = 'GET /parcels/{id}/zoning';
const RISKS_ROUTE = 'GET /parcels/{id}/risks';
const FAILURE = createRefusal(503, { code: 'unavailable', message: 'Unavailable.' });

async function renderZoning(overrides: Parameters<typeof buildZoning>[0]) {
  const server = createSheetServer();
  server.on(ZONING_ROUTE, buildZoning(overrides));
  await renderSheet(server);
}

describe('the header', () => {
  test('is usable while the blocks load', async () => {
    const server = createSheetServer();
    for (const block of ['address', 'sales', 'zoning', 'risks'] as const) {
      server.on(`GET /parcels/{id}/${block}`, () => new Promise<never>(() => {}));
    }
    await renderApp({ server, language: 'en' });

    await navigateTo('Tabs', { screen: 'Map', params: { parcelId: PARCEL_ID } });

    expect(await screen.findByRole('heading', { name: 'Bordeaux' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Request owner extract' })).toBeEnabled();
    expect(screen.getAllByLabelText(/^Loading: /)).toHaveLength(3);
  });

  test('says that an area is unknown', async () => {
    await renderSheet(createSheetServer(buildParcel({ areaM2: undefined })));

    expect(screen.getByText('Unknown')).toBeOnTheScreen();
  });

  test('shares a link to the parcel', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await renderSheet();

    await pressButton('Share the parcel');

    expect(share.mock.lastCall?.[0].message).toContain(`lopin://parcels/${PARCEL_ID}`);
  });

  test.each([
    ['Request owner extract', 'NewRequest'],
    ['Watch', 'Paywall'],
    ['Replies', 'Replies'],
  ])('button "%s" opens the %s screen', async (label, expectedRoute) => {
    await renderSheet();

    await pressButton(label);

    expect(getCurrentRoute()?.name).toBe(expectedRoute);
  });
});

describe('a block', () => {
  test('is dated when the server has only an expired copy', async () => {
    await renderZoning({ isStale: true });

    expect(getBlock('zoning')).toHaveTextContent(/As of 3 November 2026/);
    expect(getBlock('risks')).not.toHaveTextContent(/As of/);
  });

  test('shows its earlier data, dated, when a refresh fails', async () => {
    const server = createSheetServer();
    const flood = { level: 'unknown', scope: 'parcel', basis: 'provider_failure' } as const;
    server.on(RISKS_ROUTE, buildRiskSet({ flood }));
    await renderSheet(server);
    server.on(RISKS_ROUTE, FAILURE);

    await pressButton('Retry: Risks');

    await waitFor(() => expect(getBlock('risks')).toHaveTextContent(/As of .*Clay soilMedium/));
  });
});

describe('zoning', () => {
  test('gives the share and buildability of each zone of a split parcel', async () => {
    await renderZoning({
      buildability: 'mixed',
      zones: [
        buildZone({ sharePercent: 63 }),
        buildZone({ code: 'N', buildability: 'not_buildable', sharePercent: 37 }),
      ],
    });

    expect(getBlock('zoning')).toHaveTextContent(
      /UM6Buildable in principle63% of the parcel.*NNot buildable in principle37% of the parcel/,
    );
  });

  test('gives the share of a sole zone that covers only part of the parcel', async () => {
    await renderZoning({ zones: [buildZone({ sharePercent: 40 })] });

    expect(getBlock('zoning')).toHaveTextContent(/40% of the parcel/);
  });

  test('has one link for a regulation that two zones share', async () => {
    const regulationUrl = 'https://plan.example/regulation.pdf';
    await renderZoning({ zones: ['UA', 'UB'].map((code) => buildZone({ code, regulationUrl })) });

    await pressButton('Read the regulation');

    expect(Linking.openURL).toHaveBeenCalledWith(regulationUrl);
  });
});

describe('risks', () => {
  test('say when a level concerns the commune', async () => {
    const server = createSheetServer();
    const flood = { level: 'low', scope: 'commune', basis: 'flood_outside_mapped_zones' } as const;
    server.on(RISKS_ROUTE, buildRiskSet({ flood }));

    await renderSheet(server);

    expect(screen.getByTestId('risk-flood')).toHaveTextContent(/LowCommune: exposed to floods/);
  });

  test('replace a level that a provider failure left unknown on retry', async () => {
    const server = createSheetServer();
    const flood = { level: 'unknown', scope: 'parcel', basis: 'provider_failure' } as const;
    server.on(RISKS_ROUTE, buildRiskSet({ flood }));
    await renderSheet(server);
    server.on(RISKS_ROUTE, buildRiskSet());

    await pressButton('Retry: Risks');

    expect(await screen.findByText('Nothing recorded')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Retry: Risks')).toBeNull();
  });
});
