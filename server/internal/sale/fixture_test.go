package sale_test

import (
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
	"github.com/stretchr/testify/require"

	"lopin/internal/clock/clocktest"
	"lopin/internal/database/databasetest"
	"lopin/internal/parcel"
	"lopin/internal/provider/dvf"
	"lopin/internal/provider/dvf/dvftest"
	"lopin/internal/sale"
)

const neighbourID parcel.ID = "33063000AB0200"

var target = parcel.Parcel{ID: "33063000AB0123", Center: orb.Point{-0.5792, 44.8378}}

// newService has its clock on 15 January 2027.
func newService(t *testing.T) *sale.Service {
	t.Helper()
	return &sale.Service{DB: databasetest.New(t), Clock: clocktest.New()}
}

func newServiceWithSales(t *testing.T, sales ...dvftest.Sale) *sale.Service {
	t.Helper()
	service := newService(t)
	require.NoError(t, importSales(t, service, sales...))
	return service
}

func importSales(t *testing.T, service *sale.Service, sales ...dvftest.Sale) error {
	t.Helper()
	return importFiles(t, service, writeFile(t, "sales.csv", dvftest.FormatSales(1, sales...)))
}

func importFiles(t *testing.T, service *sale.Service, paths ...string) error {
	t.Helper()
	_, err := service.ImportFiles(t.Context(), paths, sale.ImportOptions{})
	return err
}

func writeFile(t *testing.T, name, content string) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), name)
	require.NoError(t, os.WriteFile(path, []byte(content), 0o600))
	return path
}

func getRelease(t *testing.T, service *sale.Service) sale.Release {
	t.Helper()
	release, err := service.GetRelease(t.Context())
	require.NoError(t, err)
	return release
}

func listSales(t *testing.T, service *sale.Service, around parcel.Parcel) []sale.Sale {
	t.Helper()
	sales, _, err := service.ListNearby(t.Context(), around)
	require.NoError(t, err)
	return sales
}

func getPage(t *testing.T, service *sale.Service, around parcel.Parcel, query sale.PageQuery) sale.Page {
	t.Helper()
	page, err := service.GetPage(t.Context(), around, query)
	require.NoError(t, err)
	return page
}

func listIDs(sales []sale.Sale) (ids []sale.ID) {
	for _, found := range sales {
		ids = append(ids, found.ID)
	}
	return ids
}

func listPrices(sales []sale.Sale) (prices []int64) {
	for _, found := range sales {
		prices = append(prices, found.PriceEur)
	}
	return prices
}

func parseDate(text string) time.Time {
	date, err := time.Parse(time.DateOnly, text)
	if err != nil {
		panic(err)
	}
	return date
}

func newSale(date string, priceEur float64, rows ...dvftest.Row) dvftest.Sale {
	return dvftest.Sale{Date: parseDate(date), PriceEur: priceEur, Rows: rows}
}

// newHouse returns a house of 100 m² at distanceM from target, in the direction of bearing.
func newHouse(id parcel.ID, bearing, distanceM float64) dvftest.Row {
	location := geo.PointAtBearingAndDistance(target.Center, bearing, distanceM*orb.EarthRadius/6_371_008.8)
	return dvftest.Row{ParcelID: id, Location: location, PremisesType: dvf.House, BuiltAreaM2: 100}
}

func newFlat(builtAreaM2, lot int) dvftest.Row {
	return dvftest.Row{ParcelID: neighbourID, Location: target.Center, PremisesType: dvf.Apartment, BuiltAreaM2: builtAreaM2, Lot: lot}
}

func addLand(row dvftest.Row, use string, areaM2 int) dvftest.Row {
	row.LandUse, row.LandAreaM2 = use, areaM2
	return row
}

// newHouseSales returns count sales on consecutive days from 1 January 2025, at 100,000 €, 100,100 € and so on.
func newHouseSales(count int) (sales []dvftest.Sale) {
	for index := range count {
		sold := newSale("2025-01-01", float64(100_000+100*index), newHouse(neighbourID, 0, 100))
		sold.Date = sold.Date.AddDate(0, 0, index)
		sales = append(sales, sold)
	}
	return sales
}
