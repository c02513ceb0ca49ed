package sale_test

import (
	"math"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lopin/internal/parcel"
	"lopin/internal/sale"
)

func TestAlsaceMoselleAndMayotteAreNotCovered(t *testing.T) {
	t.Parallel()
	service := newService(t)
	for _, id := range []parcel.ID{"57463000010001", "67482000640001", "68224000AB0001", "97611000AB0001"} {
		assert.False(t, getPage(t, service, parcel.Parcel{ID: id}, sale.PageQuery{}).IsCovered, id)
	}
}

func TestOverseasCollectivitiesAreNotCovered(t *testing.T) {
	t.Parallel()
	service := newService(t)
	// The last two are the former codes of Saint-Barthélemy and Saint-Martin, under Guadeloupe.
	for _, id := range []parcel.ID{"97502000AB0001", "97701000AB0001", "97801000AB0001", "97123000AB0001", "97127000AB0001"} {
		assert.False(t, getPage(t, service, parcel.Parcel{ID: id}, sale.PageQuery{}).IsCovered, id)
	}
}

func TestCoveredDepartmentWithNoSaleInRangeGivesAnEmptyPage(t *testing.T) {
	t.Parallel()
	service := newServiceWithSales(t, newSale("2025-01-01", 1, newHouse("97411000AB0001", 0, 900)))

	page := getPage(t, service, parcel.Parcel{ID: "97411000AB0002", Center: target.Center}, sale.PageQuery{Limit: 10})

	assert.True(t, page.IsCovered)
	assert.Zero(t, page.TotalCount)
}

func TestPeriodRunsFromFiveYearsAgoToTheDepartmentsLastMonth(t *testing.T) {
	t.Parallel()
	house := newHouse(neighbourID, 0, 100)
	service := newServiceWithSales(t,
		newSale("2021-07-05", 1, house), newSale("2026-06-28", 2, house), newSale("2026-12-01", 3, newHouse("01053000AD0048", 0, 900)))

	page := getPage(t, service, target, sale.PageQuery{})

	assert.Equal(t, sale.Period{Start: parseDate("2022-01-15"), End: parseDate("2026-06-30")}, page.Period)
}

func TestPageSkipsOffsetSalesAndStopsAtLimit(t *testing.T) {
	t.Parallel()
	page := getPage(t, newServiceWithSales(t, newHouseSales(5)...), target, sale.PageQuery{Offset: 1, Limit: 2})

	assert.Equal(t, []int64{100_300, 100_200}, listPrices(page.Sales))
	assert.Equal(t, 5, page.TotalCount)
}

func TestPagePastTheEndIsEmpty(t *testing.T) {
	t.Parallel()
	assert.Empty(t, getPage(t, newServiceWithSales(t, newHouseSales(2)...), target, sale.PageQuery{Offset: math.MaxInt, Limit: 50}).Sales)
}

func TestTypeFiltersTheSalesButNotTheStatistics(t *testing.T) {
	t.Parallel()
	service := newServiceWithSales(t, append(newHouseSales(2), newSale("2025-06-01", 90_000, newFlat(30, 1)))...)

	page := getPage(t, service, target, sale.PageQuery{Type: sale.Apartment, Limit: 50})

	assert.Equal(t, []int64{90_000}, listPrices(page.Sales))
	assert.Equal(t, 1, page.TotalCount)
	require.Len(t, page.Statistics, 2)
	assert.Equal(t, []sale.Type{sale.House, sale.Apartment}, []sale.Type{page.Statistics[0].Type, page.Statistics[1].Type})
}

func TestMediansLeaveOutBulkAndUnpricedSales(t *testing.T) {
	t.Parallel()
	flat := newFlat(50, 1)
	service := newServiceWithSales(t,
		newSale("2024-02-01", 100_000, flat), newSale("2024-03-01", 150_000, flat), newSale("2025-02-01", 500_000, flat),
		newSale("2025-03-01", 0, flat), newSale("2025-04-01", 900_000, flat, newFlat(60, 2)))

	statistics := getPage(t, service, target, sale.PageQuery{}).Statistics[0]

	statistics.Points = nil
	assert.Equal(t, sale.Statistics{
		Type: sale.Apartment, SaleCount: 5, PricedCount: 3, MedianPricePerM2: 3000,
		Years: []sale.YearMedian{{Year: 2024, MedianPricePerM2: 2500, PricedCount: 2}, {Year: 2025, MedianPricePerM2: 10_000, PricedCount: 1}},
	}, statistics)
}

func TestPointsAre120SalesEvenlySampledFromOldestToNewest(t *testing.T) {
	t.Parallel()
	prices := listPrices(getPage(t, newServiceWithSales(t, newHouseSales(239)...), target, sale.PageQuery{}).Statistics[0].Points)

	require.Len(t, prices, 120)
	assert.Equal(t, []int64{100_000, 100_200, 123_800}, []int64{prices[0], prices[1], prices[119]})
}
