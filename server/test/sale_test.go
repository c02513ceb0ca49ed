package test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lopin/internal/api"
	"lopin/internal/sale"
	"lopin/test/apptest"
)

const salesPath = "/parcels/33063000AB0123/sales"

func startWithSales(t *testing.T) *apptest.Client {
	server := apptest.Start(t)
	_, err := server.Sales.ImportLatest(t.Context(), sale.ImportOptions{})
	require.NoError(t, err)
	return server.CreateUser("buyer@lopin.example")
}

func TestSalesAreUnavailableBeforeTheFirstImport(t *testing.T) {
	t.Parallel()
	apptest.Start(t).CreateUser("buyer@lopin.example").Get(salesPath).RequireRefusal(http.StatusServiceUnavailable, "sales_unavailable")
}

func TestScheduledJobImportsTheSales(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)

	server.StartJobs()

	apptest.WaitUntil(t, apptest.WaitTimeout, "a release is imported", func() bool {
		_, err := server.Sales.GetRelease(t.Context())
		return err == nil
	})
}

func TestSalesPageStartsWithTheSaleOfTheParcel(t *testing.T) {
	t.Parallel()
	page := apptest.Decode[api.SalesPage](startWithSales(t).Get(salesPath))

	require.Len(t, page.Sales, 50)
	assert.True(t, page.Sales[0].IsOnParcel)
	assert.Equal(t, "33063000AB0123", page.Sales[0].ParcelID)
}

func TestSalesPageStatesItsPeriod(t *testing.T) {
	t.Parallel()
	page := apptest.Decode[api.SalesPage](startWithSales(t).Get(salesPath))

	assert.Equal(t, api.SalesPageCoverageCovered, page.Coverage)
	assert.Equal(t, "2022-01-15", page.PeriodStart.String())
	assert.Equal(t, "2026-12-31", page.PeriodEnd.String())
}

func TestSalesArePagedWithinOneType(t *testing.T) {
	t.Parallel()
	user := startWithSales(t)

	first := apptest.Decode[api.SalesPage](user.Get(salesPath + "?type=Terrain&limit=4"))
	second := apptest.Decode[api.SalesPage](user.Get(salesPath + "?type=Terrain&limit=2&offset=2"))

	assert.Equal(t, first.Sales[2:], second.Sales)
	assert.Equal(t, api.PropertyType(sale.Land), second.Sales[0].Type)
}

func TestMissingSalePriceIsAbsentAndNeverZero(t *testing.T) {
	t.Parallel()
	page := apptest.Decode[api.SalesPage](startWithSales(t).Get(salesPath + "?limit=100"))

	var prices []*int64
	for _, listed := range page.Sales {
		prices = append(prices, listed.PriceEur)
	}
	assert.Contains(t, prices, (*int64)(nil))
	assert.NotContains(t, prices, new(int64(0)))
}

func TestSalesInAlsaceAreNotCovered(t *testing.T) {
	t.Parallel()
	response := startWithSales(t).Get("/parcels/67482000640001/sales")

	assert.JSONEq(t, `{"coverage": "not_covered", "totalCount": 0, "sales": [], "statistics": []}`, string(response.Body))
}
