package parcel_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lopin/dev/fakecadastre/parceltest"
	"lopin/dev/town"
	"lopin/internal/cache"
	"lopin/internal/parcel"
	"lopin/internal/provider"
	"lopin/internal/provider/providertest"
)

const (
	centralID = parcel.ID("33063000AB0123")
	pastTTL   = 31 * 24 * time.Hour
)

func getIDs(entries []cache.Entry[parcel.Parcel]) []parcel.ID {
	var ids []parcel.ID
	for _, entry := range entries {
		ids = append(ids, entry.Value.ID)
	}
	return ids
}

func TestParcelMatchesItsCadastreRecord(t *testing.T) {
	t.Parallel()
	fixture := parceltest.New(t)
	for _, id := range []parcel.ID{centralID, "69384000AV0059", "2A0040000A1162", "49228073AL0104", town.MultiPolygonID, town.ParcelWithoutAreaID} {
		expected, err := town.New().Get(t.Context(), id)
		require.NoError(t, err)
		found, err := fixture.Parcels.Get(t.Context(), id)
		require.NoError(t, err)
		assert.Equal(t, expected, found)
	}
}

func TestUnknownOrMalformedIDIsNotFound(t *testing.T) {
	t.Parallel()
	fixture := parceltest.New(t)
	for _, id := range []parcel.ID{"33063000ZZ9999", "2A004000A11196", "69123000AV0059", "330"} {
		_, err := fixture.Parcels.Get(t.Context(), id)
		assert.ErrorIs(t, err, parcel.ErrNotFound, id)
	}
}

func TestMergedCommuneGivesOneParcelForEachPrefix(t *testing.T) {
	t.Parallel()
	entries, err := parceltest.New(t).Parcels.Find(t.Context(), parcel.Reference{InseeCode: "49228", Section: "AL", Number: "0104"})
	require.NoError(t, err)
	assert.Equal(t, []parcel.ID{"49228000AL0104", "49228073AL0104"}, getIDs(entries))
}

func TestIDsThatLookLikeNumbersSurviveTheCache(t *testing.T) {
	t.Parallel()
	fixture := parceltest.New(t)
	for _, id := range []parcel.ID{"614600000E0012", "67482000640001"} {
		fixture.Cadastre = providertest.ServeBody(t, `{"numberMatched":1,"features":[{"properties":{"idu":"`+string(id)+`"},
			"geometry":{"type":"Polygon","coordinates":[[[0,48],[1,48],[0,49],[0,48]]]}}]}`)
		for range 2 {
			fixture.Restart()
			found, err := fixture.Parcels.Get(t.Context(), id)
			require.NoError(t, err)
			assert.Equal(t, id, found.ID)
		}
		assert.Len(t, fixture.Cadastre.GetQueries(), 1)
	}
}

func TestExpiredParcelIsServedWithItsDateWhileTheCadastreIsDown(t *testing.T) {
	t.Parallel()
	fixture := parceltest.New(t)
	fetchedAt := fixture.Clock.Now()
	_, err := fixture.Parcels.Get(t.Context(), centralID)
	require.NoError(t, err)
	fixture.Clock.Advance(pastTTL)
	fixture.Cadastre.IsDown.Store(true)
	fixture.Restart()

	entry, err := fixture.Parcels.GetEntry(t.Context(), centralID)
	require.NoError(t, err)
	assert.True(t, entry.IsStale)
	assert.WithinDuration(t, fetchedAt, entry.FetchedAt, 0)
}

func TestCadastreFailureIsNotReportedAsNotFound(t *testing.T) {
	t.Parallel()
	fixture := parceltest.New(t)
	fixture.Cadastre.IsDown.Store(true)
	_, err := fixture.Parcels.Get(t.Context(), centralID)
	assert.ErrorIs(t, err, provider.ErrUnavailable)
}

// getNearestAddress has the geocoder find one address, with these JSON properties.
func getNearestAddress(t *testing.T, properties string) string {
	t.Helper()
	fixture := parceltest.New(t)
	fixture.Geocoder = providertest.ServeBody(t, `{"features":[{"properties":{`+properties+`}}]}`)
	fixture.Restart()
	address, err := fixture.Parcels.GetNearestAddress(t.Context(), centralID)
	require.NoError(t, err)
	return address
}

func TestNearestAddressHasItsStreetTypeInLowerCase(t *testing.T) {
	t.Parallel()
	address := getNearestAddress(t, `"name":"3 bis Allée Colette","housenumber":"3 bis","street":"Allée Colette","citycode":"33063"`)
	assert.Equal(t, "3 bis allée Colette", address)
}

func TestNearestAddressKeepsTheCapitalsOfAHamlet(t *testing.T) {
	t.Parallel()
	assert.Equal(t, "3 Le Bourg", getNearestAddress(t, `"name":"3 Le Bourg","housenumber":"3","street":"Le Bourg","citycode":"33063"`))
}

func TestDistantAddressIsIgnored(t *testing.T) {
	t.Parallel()
	assert.Empty(t, getNearestAddress(t, `"name":"Rue Colette","citycode":"33063","distance":600`))
}

func TestAddressOfAnotherCommuneIsIgnored(t *testing.T) {
	t.Parallel()
	assert.Empty(t, getNearestAddress(t, `"name":"Rue Colette","citycode":"33522"`))
}

func TestGeocoderFailureIsNotCachedAsNoAddress(t *testing.T) {
	t.Parallel()
	fixture := parceltest.New(t)
	fixture.Geocoder.IsDown.Store(true)
	_, err := fixture.Parcels.GetNearestAddress(t.Context(), centralID)
	require.ErrorIs(t, err, provider.ErrUnavailable)

	fixture.Geocoder.IsDown.Store(false)
	address, err := fixture.Parcels.GetNearestAddress(t.Context(), centralID)
	require.NoError(t, err)
	assert.Equal(t, "12 rue des Tilleuls", address)
}
