package sale_test

import (
	"cmp"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lopin/dev/fakedvf"
	"lopin/dev/town"
	"lopin/internal/parcel"
	"lopin/internal/provider"
	"lopin/internal/provider/dvf"
	"lopin/internal/provider/providertest"
	"lopin/internal/sale"
)

// newPublishedService returns a service that has imported the first release of the fake dataset.
func newPublishedService(t *testing.T) (*sale.Service, *fakedvf.Server) {
	t.Helper()
	service := newService(t)
	dataset := fakedvf.New(town.New(), service.Clock.Now())
	server := providertest.NewServer(t, http.StripPrefix("/dvf", dataset))
	service.Source = dvf.NewClient(server.URL+"/dvf", nil)
	importLatest(t, service)
	return service, dataset
}

func importLatest(t *testing.T, service *sale.Service) sale.Release {
	t.Helper()
	release, err := service.ImportLatest(t.Context(), sale.ImportOptions{})
	require.NoError(t, err)
	return release
}

func getTownParcel(t *testing.T, id parcel.ID) parcel.Parcel {
	t.Helper()
	found, err := town.New().Get(t.Context(), id)
	require.NoError(t, err)
	return found
}

func TestImportLatestSkipsTheCurrentRelease(t *testing.T) {
	t.Parallel()
	service, _ := newPublishedService(t)
	first := getRelease(t, service)

	assert.Equal(t, first.ID, importLatest(t, service).ID)
}

func TestImportLatestWithForceImportsTheCurrentReleaseAgain(t *testing.T) {
	t.Parallel()
	service, _ := newPublishedService(t)
	first := getRelease(t, service)

	second, err := service.ImportLatest(t.Context(), sale.ImportOptions{Force: true})

	require.NoError(t, err)
	assert.Greater(t, second.ID, first.ID)
}

func TestBackdatedSaleIsTheOnlyNewIDOfARenumberedRelease(t *testing.T) {
	t.Parallel()
	service, dataset := newPublishedService(t)
	watched := getTownParcel(t, "33063000AB0123")
	knownIDs := listIDs(listSales(t, service, watched))

	require.NoError(t, dataset.PublishSale(watched.ID, parseDate("2022-06-01")))
	importLatest(t, service)

	added := slices.DeleteFunc(listSales(t, service, watched), func(found sale.Sale) bool { return slices.Contains(knownIDs, found.ID) })
	require.Len(t, added, 1)
	assert.Equal(t, parseDate("2022-06-01"), added[0].Date)
}

func TestProviderFailureKeepsTheCurrentRelease(t *testing.T) {
	t.Parallel()
	service, _ := newPublishedService(t)
	first := getRelease(t, service)
	server := providertest.NewServer(t, http.NotFoundHandler())
	service.Source = dvf.NewClient(server.URL, nil)

	_, err := service.ImportLatest(t.Context(), sale.ImportOptions{})

	require.ErrorIs(t, err, provider.ErrUnavailable)
	assert.Equal(t, first, getRelease(t, service))
}

func TestDevDatasetHasEachKindOfSaleInBordeaux(t *testing.T) {
	t.Parallel()
	service, _ := newPublishedService(t)

	sales := listSales(t, service, getTownParcel(t, "33063000AB0123"))

	assert.InDelta(t, 110, len(sales), 40)
	assert.True(t, sales[0].IsOnParcel)
	assert.True(t, slices.ContainsFunc(sales, sale.Sale.IsBulk))
	assert.True(t, slices.ContainsFunc(sales, func(found sale.Sale) bool { return found.PriceEur == 0 }))
	assert.True(t, slices.ContainsFunc(sales, func(found sale.Sale) bool { return found.Type == sale.Land }))
}

func TestDevDatasetHasNoSaleInTheEastOfGap(t *testing.T) {
	t.Parallel()
	service, _ := newPublishedService(t)
	easternmost := slices.MaxFunc(town.New().Parcels("05061"), func(a, b parcel.Parcel) int { return cmp.Compare(a.Center.Lon(), b.Center.Lon()) })

	assert.Empty(t, listSales(t, service, easternmost))
}
