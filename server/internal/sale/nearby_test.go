package sale_test

import (
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lopin/internal/parcel"
	"lopin/internal/provider/dvf/dvftest"
	"lopin/internal/sale"
)

func TestSaleKeepsItsFiguresThroughTheDatabase(t *testing.T) {
	t.Parallel()
	service := newServiceWithSales(t, newSale("2025-03-04", 245_000, addLand(newHouse(neighbourID, 90, 120), "S", 300)))

	sales := listSales(t, service, target)

	require.Len(t, sales, 1)
	assert.Equal(t, sale.Sale{
		ID: sales[0].ID, Date: parseDate("2025-03-04"), Type: sale.House, PriceEur: 245_000, BuiltAreaM2: 100, LandAreaM2: 300,
		PricePerM2: 2450, UnitCount: 1, ParcelID: neighbourID, DistanceM: new(120),
	}, sales[0])
}

func TestRangeIsACircleOf500Metres(t *testing.T) {
	t.Parallel()
	var sales []dvftest.Sale
	for bearing := 0.0; bearing < 360; bearing += 45 {
		sales = append(sales,
			newSale("2025-01-01", 1, newHouse(neighbourID, bearing, 499.8)),
			newSale("2025-01-01", 2, newHouse(neighbourID, bearing, 500.2)))
	}
	service := newServiceWithSales(t, sales...)

	assert.Equal(t, []int64{1, 1, 1, 1, 1, 1, 1, 1}, listPrices(listSales(t, service, target)))
}

func TestRangeIsTheLastFiveYears(t *testing.T) {
	t.Parallel()
	house := newHouse(neighbourID, 0, 100)
	service := newServiceWithSales(t,
		newSale("2022-01-14", 1, house), newSale("2022-01-15", 2, house), newSale("2027-01-15", 3, house), newSale("2027-01-16", 4, house))

	assert.Equal(t, []int64{3, 2}, listPrices(listSales(t, service, target)))
}

func TestSaleAcrossCommunesIsListedOnceAtItsNearestParcel(t *testing.T) {
	t.Parallel()
	service := newServiceWithSales(t, newSale("2025-01-01", 1,
		newHouse("33063000ZZ0001", 0, 900), newHouse("33522000AE0020", 0, 300), newHouse(neighbourID, 0, 400)))

	sales := listSales(t, service, target)

	require.Len(t, sales, 1)
	assert.Equal(t, parcel.ID("33522000AE0020"), sales[0].ParcelID)
	assert.Equal(t, new(300), sales[0].DistanceM)
}

func TestSalesOfTheParcelComeFirstThenTheNewest(t *testing.T) {
	t.Parallel()
	service := newServiceWithSales(t,
		newSale("2023-01-01", 1, newHouse(neighbourID, 0, 5), newHouse(target.ID, 0, 20)),
		newSale("2024-01-01", 2, newHouse(neighbourID, 0, 5)),
		newSale("2025-01-01", 3, newHouse(neighbourID, 0, 5)))

	sales := listSales(t, service, target)

	assert.Equal(t, []int64{1, 3, 2}, listPrices(sales))
	assert.True(t, sales[0].IsOnParcel)
}

func TestSaleOfTheParcelIsListedAtAnyDistance(t *testing.T) {
	t.Parallel()
	service := newServiceWithSales(t, newSale("2025-01-01", 1, newHouse(target.ID, 0, 800)))

	assert.Len(t, listSales(t, service, target), 1)
}

func TestSaleWithoutCoordinatesIsListedForItsParcel(t *testing.T) {
	t.Parallel()
	service := newServiceWithSales(t, newSale("2025-01-01", 1, dvftest.Row{ParcelID: target.ID}))

	sales := listSales(t, service, target)

	require.Len(t, sales, 1)
	assert.True(t, sales[0].IsOnParcel)
	assert.Nil(t, sales[0].DistanceM)
}

func TestSaleWithoutCoordinatesIsNotPlacedAtTheOrigin(t *testing.T) {
	t.Parallel()
	service := newServiceWithSales(t, newSale("2025-01-01", 1, dvftest.Row{ParcelID: neighbourID}))

	assert.Empty(t, listSales(t, service, parcel.Parcel{ID: target.ID, Center: orb.Point{0, 0}}))
}

func TestSalesAreUnavailableBeforeTheFirstImport(t *testing.T) {
	t.Parallel()
	_, _, err := newService(t).ListNearby(t.Context(), target)

	assert.ErrorIs(t, err, sale.ErrUnavailable)
}

func TestSalesAreUnavailableInADepartmentThatTheReleaseLacks(t *testing.T) {
	t.Parallel()
	service := newServiceWithSales(t, newSale("2025-01-01", 1, newHouse("01053000AD0048", 0, 10)))

	_, _, err := service.ListNearby(t.Context(), target)

	assert.ErrorIs(t, err, sale.ErrUnavailable)
}

func TestSalesAreUnavailableWhenTheReleaseIsOlderThanFiveYears(t *testing.T) {
	t.Parallel()
	service := newServiceWithSales(t, newSale("2021-12-31", 1, newHouse(neighbourID, 0, 10)))

	_, _, err := service.ListNearby(t.Context(), target)

	assert.ErrorIs(t, err, sale.ErrUnavailable)
}
