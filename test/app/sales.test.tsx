import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { SalesPage } from '../../src/domain/api.gen';
import { pressButton } from '../support/actions';
import { dropConnection } from '../support/fakeServer';
import { PARCEL_ID } from '../support/fixtures';
import { buildSale, buildSalesPage, buildStatistics } from '../support/parcelDataFixtures';
import { navigateTo, renderApp } from '../support/renderApp';
import { createSheetServer, getBlock, openSheet, renderSheet } from '../support/sheetDriver';

const SALES_ROUTE = 'GET /parcels/{id}/sales';
const HIDDEN = { includeHiddenElements: true };

async function renderSales(overrides: Partial<SalesPage>, parcelId?: string) {
  const server = createSheetServer();
  server.on(SALES_ROUTE, buildSalesPage(overrides));
  await renderSheet(server, parcelId);
}

async function renderList(totalCount: number) {
  const sales = Array.from({ length: totalCount }, (_, index) =>
    buildSale({ id: `sale-${index}` }),
  );
  const server = createSheetServer();
  const servePage = ({ query }: { query: Record<string, string> }) =>
    buildSalesPage({
      totalCount,
      sales: sales.slice(Number(query.offset ?? 0)).slice(0, Number(query.limit)),
    });
  server.on(SALES_ROUTE, servePage);
  await renderApp({ server, language: 'en' });
  await navigateTo('Sales', { parcelId: PARCEL_ID });
  await screen.findByTestId('sales-list');
  await waitForLoadedCount(Math.min(100, totalCount));
  return { server, servePage };
}

const waitForLoadedCount = (count: number) =>
  waitFor(() => expect(screen.getByTestId('sales-list').props.data).toHaveLength(count), {
    interval: 5,
  });

const reachListEnd = () =>
  act(async () => fireEvent(screen.getByTestId('sales-list'), 'endReached'));

describe('the sales block', () => {
  const twoTypes = [buildStatistics(), buildStatistics([3100], { type: 'Appartement' })];

  test('shows the median of the selected type', async () => {
    await renderSales({ statistics: twoTypes });
    expect(getBlock('sales')).toHaveTextContent(/4\s870\s€\/m²Houses: median price of 5 sales/);

    fireEvent.press(screen.getByRole('radio', { name: 'Flats' }));

    expect(getBlock('sales')).toHaveTextContent(
      /3\s100\s€\/m²Flats: price of a single saleToo few/,
    );
  });

  test('resets the selected type for another parcel', async () => {
    await renderSales({ statistics: twoTypes });
    fireEvent.press(screen.getByRole('radio', { name: 'Flats' }));

    await openSheet('33063000AB0124');

    expect(screen.getByRole('radio', { name: 'Houses' })).toBeChecked();
  });

  test('describes the chart to screen readers', async () => {
    await renderSheet();

    expect(screen.getByRole('img', { name: /2025: 4\s870\s€\/m², 5 sales/ })).toBeOnTheScreen();
  });

  test('labels a bulk sale', async () => {
    await renderSales({
      sales: [buildSale({ isBulk: true, unitCount: 6, pricePerM2: undefined })],
    });

    expect(screen.getByTestId('sale-row')).toHaveTextContent(/^Bulk sale · 6 units.*away$/);
  });

  test('shows no amount for a sale without a price', async () => {
    await renderSales({ sales: [buildSale({ priceEur: undefined, pricePerM2: undefined })] });

    expect(screen.getByTestId('sale-row')).toHaveTextContent(/^[^€]*Price not published[^€]*$/);
  });

  test.each([
    ['Mayotte', '97611000AB0001'],
    ['the overseas collectivities', '97801000AB0001'],
  ])('names %s as the reason for missing data there', async (territory, parcelId) => {
    const page = { coverage: 'not_covered' as const, totalCount: 0, sales: [], statistics: [] };

    await renderSales(page, parcelId);

    expect(getBlock('sales')).toHaveTextContent(new RegExp(`does not cover ${territory}`));
  });
});

describe('under the screen of the reply photos', () => {
  const openReplies = () => navigateTo('Replies', { parcelId: PARCEL_ID });

  test('neither the sheet nor the list has a price mounted', async () => {
    await renderSheet();
    await pressButton('See all 5 sales');
    await screen.findByText(/398\s000\s€/);

    await openReplies();

    expect(screen.queryAllByText(/€/, HIDDEN)).toHaveLength(0);
    expect(screen.queryAllByLabelText(/€/, HIDDEN)).toHaveLength(0);
  });

  test('the prices return only once that screen has slid away', async () => {
    await renderSheet();
    await openReplies();
    fireEvent(getBlock('sales', HIDDEN), 'disappear');

    await navigateTo('Tabs');
    expect(getBlock('sales')).not.toHaveTextContent(/€/);
    fireEvent(getBlock('sales'), 'appear');

    expect(getBlock('sales')).toHaveTextContent(/€/);
  });

  test('the sales block keeps its height', async () => {
    await renderSheet();
    const layout = { height: 480 };
    fireEvent(screen.getByTestId('price-guard'), 'layout', { nativeEvent: { layout } });

    await openReplies();

    expect(screen.getByTestId('price-guard', HIDDEN)).toHaveStyle(layout);
  });
});

describe('the Sales screen', () => {
  test('mounts only the rows near the viewport out of 2,000 loaded sales', async () => {
    await renderList(2000);

    for (let count = 200; count <= 2000; count += 100) {
      await reachListEnd();
      await waitForLoadedCount(count);
    }

    expect(screen.getAllByTestId('sale-row').length).toBeLessThanOrEqual(20);
  });

  test('resumes from a failed page on retry', async () => {
    const { server, servePage } = await renderList(150);
    server.on(SALES_ROUTE, dropConnection);
    await reachListEnd();
    await screen.findByRole('button', { name: 'Retry' });
    await waitForLoadedCount(100);
    server.on(SALES_ROUTE, servePage);

    await pressButton('Retry');

    await waitForLoadedCount(150);
  });
});
