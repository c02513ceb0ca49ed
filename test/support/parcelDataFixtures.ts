import type {
  RiskSet,
  Sale,
  SalesPage,
  SaleStatistics,
  Zone,
  Zoning,
} from '../../src/domain/api.gen';

const FETCHED_AT = '2026-11-03T10:00:00Z';

export function buildSale(overrides: Partial<Sale> = {}): Sale {
  return {
    id: 'sale-1',
    date: '2026-05-12',
    type: 'Maison',
    priceEur: 398_000,
    builtAreaM2: 82,
    pricePerM2: 4854,
    parcelId: '33063000AB0124',
    distanceM: 140,
    isOnParcel: false,
    isBulk: false,
    unitCount: 1,
    ...overrides,
  };
}

/** One sale a month from January 2025, at each of `prices` per m². */
export function buildStatistics(
  prices = [4400, 4600, 4870, 5000, 5200],
  overrides: Partial<SaleStatistics> = {},
): SaleStatistics {
  const medianPricePerM2 = prices[Math.floor(prices.length / 2)] ?? 0;
  return {
    type: 'Maison',
    saleCount: prices.length,
    pricedCount: prices.length,
    medianPricePerM2,
    years: [{ year: 2025, medianPricePerM2, pricedCount: prices.length }],
    points: prices.map((pricePerM2, index) => ({
      date: `2025-${String(index + 1).padStart(2, '0')}-01`,
      pricePerM2,
      priceEur: pricePerM2 * 100,
      builtAreaM2: 100,
    })),
    ...overrides,
  };
}

export function buildSalesPage(overrides: Partial<SalesPage> = {}): SalesPage {
  return {
    coverage: 'covered',
    periodStart: '2022-01-10',
    periodEnd: '2026-06-30',
    totalCount: 5,
    sales: [buildSale()],
    statistics: [buildStatistics()],
    ...overrides,
  };
}

export function buildZone(overrides: Partial<Zone> = {}): Zone {
  return {
    code: 'UM6',
    label: 'Zone urbaine, maisons de ville',
    category: 'urban',
    buildability: 'buildable',
    sharePercent: 100,
    ...overrides,
  };
}

export function buildZoning(overrides: Partial<Zoning> = {}): Zoning {
  return {
    document: 'local_plan',
    buildability: 'buildable',
    zones: [buildZone()],
    isPointOnly: false,
    fetchedAt: FETCHED_AT,
    isStale: false,
    ...overrides,
  };
}

export function buildRiskSet(overrides: Partial<RiskSet> = {}): RiskSet {
  return {
    flood: { level: 'none', scope: 'parcel', basis: 'nothing_recorded' },
    clay: { level: 'medium', scope: 'parcel', basis: 'clay_exposure_map' },
    pollution: { level: 'low', scope: 'parcel', basis: 'pollution_nearby_site' },
    fetchedAt: FETCHED_AT,
    isStale: false,
    ...overrides,
  };
}
