package watch_test

import (
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lopin/internal/provider/dvf/dvftest"
	"lopin/internal/sale"
)

func newPublishedSale(year int) dvftest.Sale {
	return dvftest.Sale{
		Date:     time.Date(year, time.September, 22, 0, 0, 0, 0, time.UTC),
		PriceEur: 613_500,
		Rows:     []dvftest.Row{{ParcelID: parcelID, LandUse: "S", LandAreaM2: 415}},
	}
}

// importRelease replaces the scripted sales with the real service. The publisher's IDs start at firstCounter.
func (f *fixture) importRelease(firstCounter int, sales ...dvftest.Sale) {
	path := filepath.Join(f.t.TempDir(), "sales.csv")
	require.NoError(f.t, os.WriteFile(path, []byte(dvftest.FormatSales(firstCounter, sales...)), 0o600))
	service := &sale.Service{DB: f.DB, Clock: f.clock}
	_, err := service.ImportFiles(f.t.Context(), []string{path}, sale.ImportOptions{})
	require.NoError(f.t, err)
	f.Sales = service
}

func TestRenumberedSaleDoesNotAlert(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.importRelease(395_190, newPublishedSale(2025))
	f.createWatch(f.userID, parcelID)

	f.importRelease(400_001, newPublishedSale(2025))

	assert.Empty(t, f.checkAndSummarize())
}

func TestImportedSaleOlderThanTheKnownOnesAlerts(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.importRelease(1, newPublishedSale(2025))
	f.createWatch(f.userID, parcelID)

	f.importRelease(1, newPublishedSale(2024), newPublishedSale(2025))

	assert.Equal(t, []string{"Vente sur cette parcelle le 22\u00a0septembre 2024"}, f.checkAndSummarize())
}
