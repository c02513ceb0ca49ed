package town_test

import (
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/encoding/wkb"
	"github.com/paulmach/orb/planar"
	"github.com/peterstace/simplefeatures/geom"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lopin/dev/town"
	"lopin/internal/parcel"
)

func getParcel(t *testing.T, id parcel.ID) parcel.Parcel {
	found, err := town.New().Get(t.Context(), id)
	require.NoError(t, err)
	return found
}

func TestCentralParcelHasItsStatedAreaAndPosition(t *testing.T) {
	central := getParcel(t, "33063000AB0123")
	assert.Equal(t, 642, *central.AreaM2)
	assert.Equal(t, orb.Point{-0.5792, 44.8378}, central.Center)
}

func TestEveryParcelIsValidAndContainsItsCenter(t *testing.T) {
	for _, commune := range town.New().Communes() {
		require.NotEmpty(t, town.New().Parcels(commune.InseeCode))
		for _, current := range town.New().Parcels(commune.InseeCode) {
			_, err := geom.UnmarshalWKB(wkb.MustMarshal(current.Geometry))
			assert.NoError(t, err, current.ID)
			assert.True(t, planar.MultiPolygonContains(current.Geometry, current.Center), current.ID)
		}
	}
}

func TestSpecialParcelsKeepTheirShapes(t *testing.T) {
	assert.Len(t, getParcel(t, town.HoledParcelID).Geometry[0], 2)
	assert.Len(t, getParcel(t, town.MultiPolygonID).Geometry, 2)
	assert.Nil(t, getParcel(t, town.ParcelWithoutAreaID).AreaM2)
}
