import { getDayOfYear } from 'date-fns/getDayOfYear';
import { getDaysInYear } from 'date-fns/getDaysInYear';
import { parseISO } from 'date-fns/parseISO';

import type { PricePoint, SaleStatistics } from './api.gen';

/** Tukey's fences: a price further than this many interquartile ranges is an outlier. */
const FENCE_FACTOR = 1.5;
/** The price axis spans at least this share of the median on each side of it. */
const MIN_SPREAD = 0.05;
const MAX_INTERVAL_COUNT = 4;

type Position = { x: number; y: number };
export type PlotArea = { left: number; top: number; width: number; height: number };
export type PlottedSale = Position & { sale: PricePoint; isOutlier: boolean };

function getQuantile(sortedValues: number[], fraction: number): number {
  return sortedValues[Math.round((sortedValues.length - 1) * fraction)] ?? 0;
}

function getInlierRange(prices: number[]) {
  const sorted = [...prices].sort((a, b) => a - b);
  const lowerQuartile = getQuantile(sorted, 0.25);
  const upperQuartile = getQuantile(sorted, 0.75);
  const median = getQuantile(sorted, 0.5);
  const margin = FENCE_FACTOR * (upperQuartile - lowerQuartile);
  const inliers = sorted.filter(
    (price) => price >= lowerQuartile - margin && price <= upperQuartile + margin,
  );
  return {
    min: Math.min(...inliers, median * (1 - MIN_SPREAD)),
    max: Math.max(...inliers, median * (1 + MIN_SPREAD)),
  };
}

/** Rounds the range outwards to multiples of 1, 2 or 5 times a power of ten. */
function buildPriceAxis(prices: number[]) {
  const range = getInlierRange(prices);
  const minStep = Math.max(1, (range.max - range.min) / MAX_INTERVAL_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= minStep) ?? 10);
  const min = Math.floor(range.min / step) * step;
  const max = Math.ceil(range.max / step) * step;
  const ticks = Array.from({ length: (max - min) / step + 1 }, (_, index) => min + index * step);
  return { min, max, ticks };
}

function toFractionalYear(isoDate: string): number {
  const date = parseISO(isoDate);
  return date.getFullYear() + (getDayOfYear(date) - 1) / getDaysInYear(date);
}

/** Positions the priced sales of `statistics` in `area`. An outlier is drawn on the nearest edge. */
export function layOutPriceChart({ points, years }: SaleStatistics, area: PlotArea) {
  const axis = buildPriceAxis(points.map((point) => point.pricePerM2));
  const firstYear = Math.min(...years.map(({ year }) => year));
  const yearCount = Math.max(...years.map(({ year }) => year)) - firstYear + 1;

  const clampPrice = (price: number) => Math.min(axis.max, Math.max(axis.min, price));
  const getX = (year: number) => area.left + ((year - firstYear) / yearCount) * area.width;
  const getY = (price: number) =>
    area.top + ((axis.max - clampPrice(price)) / (axis.max - axis.min)) * area.height;

  return {
    priceTicks: axis.ticks.map((price) => ({ price, y: getY(price) })),
    yearTicks: Array.from({ length: yearCount }, (_, index) => ({
      year: firstYear + index,
      x: getX(firstYear + index + 0.5),
    })),
    medians: years.map(({ year, medianPricePerM2 }) => ({
      x: getX(year + 0.5),
      y: getY(medianPricePerM2),
    })),
    sales: points.map((sale): PlottedSale => ({
      sale,
      x: getX(toFractionalYear(sale.date)),
      y: getY(sale.pricePerM2),
      isOutlier: clampPrice(sale.pricePerM2) !== sale.pricePerM2,
    })),
  };
}

export type PriceChartLayout = ReturnType<typeof layOutPriceChart>;

export function findNearestSale(sales: PlottedSale[], touch: Position): PlottedSale | undefined {
  const distances = sales.map(({ x, y }) => Math.hypot(x - touch.x, y - touch.y));
  return sales[distances.indexOf(Math.min(...distances))];
}
