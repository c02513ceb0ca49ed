package test

import (
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"lopin/dev/seed"
	"lopin/internal/billing"
	"lopin/test/apptest"
)

func TestQueryCountDoesNotGrowWithTheResult(t *testing.T) {
	server, largeAccount := startWithFilledAccount(t)
	largeAccount.Post("/purchases", map[string]string{"receipt": server.StandIns.Store.Buy(billing.ProductSingleRequest)})
	smallAccount := createAccountWithOneOfEach(t, server)
	var queryCount atomic.Int32
	countQuery := func(*gorm.DB) { queryCount.Add(1) }
	require.NoError(t, server.DB.Callback().Query().Register("count", countQuery))
	require.NoError(t, server.DB.Callback().Row().Register("count", countQuery))

	countQueries := func(client *apptest.Client, path string) int32 {
		queryCount.Store(0)
		apptest.Decode[any](client.Get(path))
		return queryCount.Load()
	}
	for _, path := range []string{"/me", "/me/export", "/requests", "/watches", "/alerts", "/purchases"} {
		expected := countQueries(smallAccount, path)
		require.Positive(t, expected, path)
		assert.Equal(t, expected, countQueries(largeAccount, path), path)
	}
}

func createAccountWithOneOfEach(t *testing.T, server *apptest.Server) *apptest.Client {
	const parcelID = "33063000AB0150"
	client := server.CreateUser("small@lopin.example")
	_, err := server.Seeder.CreateRequest(t.Context(), client.UserID, seed.PastRequest{ParcelID: parcelID, Reason: "works"})
	require.NoError(t, err)
	require.NoError(t, server.Seeder.Subscribe(t.Context(), client.UserID))
	apptest.Decode[any](client.Post("/watches", map[string]string{"parcelId": parcelID}))
	server.StandIns.Zoning.SetZone(parcelID, "Nj", "N")
	report, err := server.Watches.CheckAll(t.Context())
	require.NoError(t, err)
	require.Equal(t, 1, report.AlertCount)
	return client
}
