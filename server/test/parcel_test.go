package test

import (
	"context"
	"fmt"
	"net/http"
	"net/http/httptest"
	"net/url"
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/maptile"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lopin/dev/standin"
	"lopin/internal/api"
	"lopin/internal/parcel"
	"lopin/internal/provider/providertest"
	"lopin/test/apptest"
)

func startMapUser(t *testing.T) *apptest.Client {
	return apptest.Start(t).CreateUser("map@lopin.example")
}

func getBordeauxTilePath() string {
	position := maptile.At(orb.Point{-0.5792, 44.8378}, parcel.TileZoom)
	return fmt.Sprintf("/tiles/parcels/%d/%d/%d", position.Z, position.X, position.Y)
}

func TestLookupByReferenceReturnsTheParcelOfItsID(t *testing.T) {
	t.Parallel()
	client := startMapUser(t)
	expected := apptest.Decode[api.Parcel](client.Get("/parcels/33063000AB0123"))
	require.Equal(t, "Gironde", expected.DepartmentName)

	lookup := apptest.Decode[api.FindParcels200JSONResponse](client.Get("/parcels?insee=33063&section=ab&number=123"))

	assert.Equal(t, []api.Parcel{expected}, lookup.Parcels)
}

func TestSearchForAReferenceReturnsTheParcelOfItsID(t *testing.T) {
	t.Parallel()
	client := startMapUser(t)
	expected := apptest.Decode[api.Parcel](client.Get("/parcels/33063000AB0123"))

	search := apptest.Decode[api.SearchLocations200JSONResponse](client.Get("/search?q=" + url.QueryEscape("Bordeaux section AB n° 123")))

	require.Len(t, search.Results, 1)
	assert.Equal(t, &expected, search.Results[0].Parcel)
}

func TestParcelHasItsNearestAddress(t *testing.T) {
	t.Parallel()
	assert.JSONEq(t, `{"nearestAddress":"12 rue des Tilleuls"}`, string(startMapUser(t).Get("/parcels/33063000AB0123/address").Body))
}

func TestAddressOnTheRoadOffersTheNearestParcels(t *testing.T) {
	t.Parallel()
	client := startMapUser(t)
	search := apptest.Decode[api.SearchLocations200JSONResponse](client.Get("/search?q=14+rue+des+Tilleuls+Bordeaux"))
	require.NotEmpty(t, search.Results)
	point := search.Results[0].Center

	nearby := apptest.Decode[api.FindNearbyParcels200JSONResponse](client.Get(fmt.Sprintf("/parcels/nearby?lon=%v&lat=%v", point.Lon(), point.Lat())))
	assert.False(t, nearby.ContainsPoint)
	assert.NotEmpty(t, nearby.Parcels)
}

func TestFormerCorsicanCodeIsExplained(t *testing.T) {
	t.Parallel()
	client := startMapUser(t)
	for _, path := range []string{"/search?q=20004", "/communes?q=20004", "/parcels?insee=20004&section=A&number=1162"} {
		refusal := client.Get(path).RequireRefusal(http.StatusBadRequest, "corsican_insee_code")
		assert.Contains(t, refusal.Message, "2A004 ou 2B004")
	}
}

func TestEmptySearchGivesEmptyLists(t *testing.T) {
	t.Parallel()
	client := startMapUser(t)
	assert.JSONEq(t, `{"results":[],"isPartial":false}`, string(client.Get("/search?q=").Body))
	assert.JSONEq(t, `{"communes":[]}`, string(client.Get("/communes?q=").Body))
}

func TestSearchIsPartialOnlyWhileAProviderIsDown(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	client := server.CreateUser("map@lopin.example")
	require.False(t, apptest.Decode[api.SearchLocations200JSONResponse](client.Get("/search?q=Bordeaux")).IsPartial)

	require.NoError(t, server.StandIns.SetFailure("geocoder", standin.Garbage))

	assert.True(t, apptest.Decode[api.SearchLocations200JSONResponse](client.Get("/search?q=Bordeaux")).IsPartial)
}

func TestTileIsTheSameWithAndWithoutCompression(t *testing.T) {
	t.Parallel()
	client := startMapUser(t)
	// The HTTP client asks for gzip, and decompresses, unless Accept-Encoding is set.
	compressed := apptest.Decode[api.ParcelTile](client.Get(getBordeauxTilePath()))
	require.NotEmpty(t, compressed.Features)

	client.Header.Set("Accept-Encoding", "identity")
	assert.Equal(t, compressed, apptest.Decode[api.ParcelTile](client.Get(getBordeauxTilePath())))
}

func TestTileIsNotSentAgainForItsETag(t *testing.T) {
	t.Parallel()
	client := startMapUser(t)
	client.Header.Set("If-None-Match", client.Get(getBordeauxTilePath()).Header.Get("ETag"))
	response := client.Get(getBordeauxTilePath())
	assert.Equal(t, http.StatusNotModified, response.Status)
	assert.Empty(t, response.Body)
}

func TestCancelledSearchIsNotAServerError(t *testing.T) {
	t.Parallel()
	ctx, cancel := context.WithCancel(t.Context())
	defer cancel()
	geocoder := providertest.NewServer(t, http.HandlerFunc(func(http.ResponseWriter, *http.Request) {
		cancel()
		<-t.Context().Done()
	}))
	server := apptest.Start(t, apptest.WithSetting("GEOCODER_URL", geocoder.URL))
	request := httptest.NewRequestWithContext(ctx, http.MethodGet, "/search?q=12+rue+des+Tilleuls", nil)
	request.Header = server.CreateUser(accountEmail).Header
	recorder := httptest.NewRecorder()

	server.Handler.ServeHTTP(recorder, request)

	assert.Equal(t, 499, recorder.Code)
}

// BenchmarkCachedParcel compares the two routes that return a parcel, through the whole router.
func BenchmarkCachedParcel(b *testing.B) {
	server := apptest.Start(b)
	header := server.CreateUser(accountEmail).Header
	header.Set("Accept-Encoding", "gzip")
	for name, path := range map[string]string{"by ID": "/parcels/33063000AB0123", "by reference": "/parcels?insee=33063&section=AB&number=123"} {
		b.Run(name, func(b *testing.B) {
			b.ReportAllocs()
			for b.Loop() {
				request, recorder := httptest.NewRequest(http.MethodGet, path, nil), httptest.NewRecorder()
				request.Header = header
				server.Handler.ServeHTTP(recorder, request)
				require.Equal(b, http.StatusOK, recorder.Code)
			}
		})
	}
}
