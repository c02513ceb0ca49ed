package parcel_test

import (
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geojson"
	"github.com/paulmach/orb/maptile"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lopin/dev/fakecadastre/parceltest"
	"lopin/dev/town"
	"lopin/internal/parcel"
	"lopin/internal/provider"
)

var (
	centralPoint = orb.Point{-0.5792, 44.8378}
	roadPoint    = orb.Point{-0.579178, 44.838296}
)

func getTile(t testing.TB, fixture *parceltest.Fixture, point orb.Point) parcel.Tile {
	tile, err := fixture.Parcels.GetTile(t.Context(), maptile.At(point, parcel.TileZoom))
	require.NoError(t, err)
	return tile
}

func decodeTile(t testing.TB, tile parcel.Tile) []*geojson.Feature {
	document, err := tile.Decompress()
	require.NoError(t, err)
	collection, err := geojson.UnmarshalFeatureCollection(document)
	require.NoError(t, err)
	return collection.Features
}

func TestTileHoldsEveryParcelCenteredInItUnclipped(t *testing.T) {
	t.Parallel()
	geometries := map[any]orb.Geometry{}
	for _, feature := range decodeTile(t, getTile(t, parceltest.New(t), centralPoint)) {
		geometries[feature.ID] = feature.Geometry
	}
	require.Contains(t, geometries, string(centralID))
	for _, expected := range town.New().Parcels("33063") {
		if maptile.At(expected.Center, parcel.TileZoom) == maptile.At(centralPoint, parcel.TileZoom) {
			assert.Equal(t, expected.Geometry, geometries[string(expected.ID)])
		}
	}
}

func TestTileIsFetchedOnceAcrossRestarts(t *testing.T) {
	t.Parallel()
	fixture := parceltest.New(t)
	first := getTile(t, fixture, centralPoint)
	fixture.Restart()
	assert.Equal(t, first, getTile(t, fixture, centralPoint))
	assert.Len(t, fixture.Cadastre.GetQueries(), 1)
}

func TestParcelOfAServedTileNeedsNoProviderCall(t *testing.T) {
	t.Parallel()
	fixture := parceltest.New(t)
	getTile(t, fixture, centralPoint)
	fixture.Restart()
	getTile(t, fixture, centralPoint)

	found, err := fixture.Parcels.Get(t.Context(), centralID)
	require.NoError(t, err)
	assert.Equal(t, 642, *found.AreaM2)
	assert.Len(t, fixture.Cadastre.GetQueries(), 1)
}

func TestParcelOfAnExpiredTileIsStaleWhileTheCadastreIsDown(t *testing.T) {
	t.Parallel()
	fixture := parceltest.New(t)
	getTile(t, fixture, centralPoint)
	fixture.Clock.Advance(pastTTL)
	fixture.Cadastre.IsDown.Store(true)

	entry, err := fixture.Parcels.GetEntry(t.Context(), centralID)
	require.NoError(t, err)
	assert.True(t, entry.IsStale)
}

func TestCadastreFailureIsNotAnEmptyTile(t *testing.T) {
	t.Parallel()
	fixture := parceltest.New(t)
	fixture.Cadastre.IsDown.Store(true)
	_, err := fixture.Parcels.GetTile(t.Context(), maptile.At(centralPoint, parcel.TileZoom))
	assert.ErrorIs(t, err, provider.ErrUnavailable)
}

func TestTileAbroadIsEmptyWithoutAProviderCall(t *testing.T) {
	t.Parallel()
	fixture := parceltest.New(t)
	assert.Empty(t, decodeTile(t, getTile(t, fixture, orb.Point{-3.7038, 40.4168})))
	assert.Empty(t, fixture.Cadastre.GetQueries())
}

func TestTilesOfIslandsAndOverseasDepartmentsAreFetched(t *testing.T) {
	t.Parallel()
	fixture := parceltest.New(t)
	points := []orb.Point{{-5.09, 48.46}, {9.45, 42.7}, {-61.53, 16.24}, {-61.07, 14.6}, {-52.33, 4.93}, {55.45, -20.88}, {45.23, -12.78}}
	for _, point := range points {
		getTile(t, fixture, point)
	}
	assert.Len(t, fixture.Cadastre.GetQueries(), len(points))
}

func TestPointInAParcelGivesThatParcelAlone(t *testing.T) {
	t.Parallel()
	nearby, err := parceltest.New(t).Parcels.FindNearby(t.Context(), centralPoint)
	require.NoError(t, err)
	assert.True(t, nearby.ContainsPoint)
	assert.Equal(t, []parcel.ID{centralID}, getIDs(nearby.Parcels))
}

func TestPointOnARoadGivesTheNearestParcels(t *testing.T) {
	t.Parallel()
	nearby, err := parceltest.New(t).Parcels.FindNearby(t.Context(), roadPoint)
	require.NoError(t, err)
	assert.False(t, nearby.ContainsPoint)
	require.Len(t, nearby.Parcels, 5)
	assert.Equal(t, parcel.ID("33063000AB0108"), nearby.Parcels[0].Value.ID)
}

func TestPointOnACommuneBorderGivesBothOverlappingParcels(t *testing.T) {
	t.Parallel()
	nearby, err := parceltest.New(t).Parcels.FindNearby(t.Context(), orb.Point{-0.5792, 44.83254})
	require.NoError(t, err)
	assert.True(t, nearby.ContainsPoint)
	assert.Equal(t, []parcel.ID{"33063000AG0080", "33522000AE0013"}, getIDs(nearby.Parcels))
}
