import { findNearestSale, layOutPriceChart } from '../../src/domain/priceChart';
import { buildStatistics } from '../support/parcelDataFixtures';

const AREA = { left: 40, top: 10, width: 200, height: 100 };
const layOutPrices = (prices: number[]) => layOutPriceChart(buildStatistics(prices), AREA);
const listTicks = (prices: number[]) => layOutPrices(prices).priceTicks.map(({ price }) => price);

test('the price axis has round ticks around the sales', () => {
  expect(listTicks([4100, 4600, 4870, 5200, 5900])).toEqual([4000, 4500, 5000, 5500, 6000]);
});

test('outliers do not stretch the price axis', () => {
  const prices = [4100, 4400, 4600, 4870, 5000, 5200, 5900];

  expect(listTicks([1, ...prices, 95_000])).toEqual(listTicks(prices));
});

test('an outlier is marked and drawn on the nearest edge', () => {
  const { sales } = layOutPrices([1, 4100, 4400, 4600, 4870, 5000, 5200, 5900, 95_000]);

  expect(sales.filter(({ isOutlier }) => isOutlier).map(({ y }) => y)).toEqual([110, 10]);
});

test('equal prices are drawn inside the plot', () => {
  expect(layOutPrices([3000, 3000, 3000]).sales.map(({ y }) => y)).toEqual([60, 60, 60]);
});

test('a year without sales keeps its position on the time axis', () => {
  const years = [2023, 2026].map((year) => ({ year, medianPricePerM2: 5000, pricedCount: 1 }));

  const { yearTicks, medians } = layOutPriceChart(buildStatistics([5000], { years }), AREA);

  expect(yearTicks.map(({ year }) => year)).toEqual([2023, 2024, 2025, 2026]);
  expect(medians.map(({ x }) => x)).toEqual([65, 215]);
});

test('a sale on 1 January is at the start of its year', () => {
  expect(layOutPrices([5000]).sales[0]?.x).toBe(AREA.left);
});

test('a touch finds the nearest sale', () => {
  const { sales } = layOutPrices([4100, 4600, 4870, 5200, 5900]);

  expect(findNearestSale(sales, { x: 240, y: 10 })?.sale.pricePerM2).toBe(5900);
});
