package sale_test

import (
	"path/filepath"
	"slices"
	"strings"
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lopin/internal/clock/clocktest"
	"lopin/internal/parcel"
	"lopin/internal/sale"
	"lopin/internal/sampletest"
)

var merignacHouse = parcel.Parcel{ID: "33281000CR0045", Center: orb.Point{-0.6217178, 44.8225903}}

// newSampleService has its clock on the last day that the samples cover.
func newSampleService(t *testing.T, paths ...string) *sale.Service {
	t.Helper()
	service := newService(t)
	service.Clock.(*clocktest.Clock).Set(parseDate("2025-12-31"))
	require.NoError(t, importFiles(t, service, paths...))
	return service
}

func TestRealFiles(t *testing.T) {
	t.Parallel()
	paths, err := filepath.Glob(sampletest.GetPath(t, "public-data/samples/dvf/*/communes/*/*.csv"))
	require.NoError(t, err)
	service := newSampleService(t, paths...)
	findSale := func(t *testing.T, parcelID parcel.ID, date string) sale.Sale {
		t.Helper()
		sales := slices.DeleteFunc(listSales(t, service, parcel.Parcel{ID: parcelID}), func(found sale.Sale) bool {
			return !found.Date.Equal(parseDate(date))
		})
		require.Len(t, sales, 1)
		return sales[0]
	}

	t.Run("hold 12,601 sales with distinct IDs", func(t *testing.T) {
		var idCount int
		require.NoError(t, service.DB.Raw("SELECT count(DISTINCT sale_id) FROM sold_parcels").Scan(&idCount).Error)
		assert.Equal(t, 12_601, idCount)
		assert.Equal(t, 12_601, getRelease(t, service).SaleCount)
	})
	t.Run("give 290 sales around a house in Mérignac", func(t *testing.T) {
		assert.Len(t, listSales(t, service, merignacHouse), 290)
	})
	t.Run("give the sale of that house first", func(t *testing.T) {
		first := listSales(t, service, merignacHouse)[0]
		assert.True(t, first.IsOnParcel)
		assert.Equal(t, parseDate("2025-09-22"), first.Date)
		assert.EqualValues(t, 613_500, first.PriceEur)
		assert.Equal(t, 89, first.BuiltAreaM2)
	})
	t.Run("give one bulk sale for 170 premises at one price", func(t *testing.T) {
		found := findSale(t, "31069000BH0076", "2023-04-12")
		assert.EqualValues(t, 7_780_365, found.PriceEur)
		assert.Equal(t, 170, found.UnitCount)
		assert.Zero(t, found.PricePerM2)
	})
	t.Run("leave an empty price unknown", func(t *testing.T) {
		assert.Zero(t, findSale(t, "33281000CH0009", "2021-12-20").PriceEur)
	})
	t.Run("count a house on two land uses once", func(t *testing.T) {
		found := findSale(t, "480920000B1033", "2021-03-23")
		assert.Equal(t, []int{135_000, 70, 1383, 1929}, []int{int(found.PriceEur), found.BuiltAreaM2, found.LandAreaM2, found.PricePerM2})
	})
	t.Run("keep a sale without coordinates for its parcel", func(t *testing.T) {
		assert.Nil(t, findSale(t, "31069000AW0085", "2021-02-18").DistanceM)
	})
}

func TestRealSaleKeepsItsIDWhenRenumbered(t *testing.T) {
	t.Parallel()
	text := string(sampletest.Read(t, "public-data/samples/dvf/2025/communes/33/33281.csv"))
	require.Contains(t, text, "2025-395190,")
	service := newSampleService(t, writeFile(t, "spring.csv", text))
	expected := listSales(t, service, merignacHouse)

	require.NoError(t, importFiles(t, service, writeFile(t, "autumn.csv", strings.ReplaceAll(text, "2025-395190,", "2025-400001,"))))

	assert.Equal(t, expected, listSales(t, service, merignacHouse))
}
