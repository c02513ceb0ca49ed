package zoning_test

import (
	"fmt"
	"io"
	"net/http"
	"testing"
	"time"

	"github.com/paulmach/orb/geojson"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lopin/internal/geometry/geometrytest"
	"lopin/internal/parcel"
	"lopin/internal/provider"
	"lopin/internal/provider/providertest"
	"lopin/internal/zoning"
)

func TestZonesAreQueriedByOutlineAndNotByPartition(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	bodies := make(chan []byte, 1)
	f.portal.Handle("/zone-urba", func(writer http.ResponseWriter, request *http.Request) {
		body, err := io.ReadAll(request.Body)
		assert.NoError(t, err)
		bodies <- body
		respondFeatures()(writer, request)
	})
	target, err := f.cadastre.Get(t.Context(), parcelID)
	require.NoError(t, err)
	outline, err := geojson.NewGeometry(target.Geometry).MarshalJSON()
	require.NoError(t, err)

	f.getZoning(t)

	assert.JSONEq(t, fmt.Sprintf(`{"geom": %s}`, outline), string(<-bodies))
}

func TestRefusedOutlineFallsBackToAnInteriorPoint(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.portal.Handle("/zone-urba", refuseOutline(respondFeatures(newWholeZone("UB", "U"))))

	assert.Equal(t, zoning.Zoning{
		Document:    zoning.LocalPlan,
		Zones:       []zoning.Zone{{Code: "UB", Label: "Zone UB", Type: "U"}},
		IsPointOnly: true,
	}, f.getZoning(t))
}

func TestPointOnlyResponseIsNotCached(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.portal.Handle("/zone-urba", refuseOutline(respondFeatures(newWholeZone("UB", "U"))))
	f.getZoning(t)
	f.portal.Handle("/zone-urba", respondFeatures(newWholeZone("UB", "U")))

	assert.False(t, f.getZoning(t).IsPointOnly)
}

func TestFailedCallIsNeverReadAsNoPlan(t *testing.T) {
	t.Parallel()
	for name, failure := range map[string]struct {
		path    string
		handler http.HandlerFunc
	}{
		"outline and point refused":  {"/zone-urba", providertest.RespondStatus(http.StatusInternalServerError)},
		"error with status 200":      {"/zone-urba", providertest.Respond(object{"type": "error"})},
		"HTML with status 200":       {"/zone-urba", providertest.Respond([]byte("<html>"))},
		"truncated collection":       {"/zone-urba", providertest.Respond(object{"features": []object{}, "numberMatched": 2})},
		"zone without geometry":      {"/zone-urba", respondFeatures(&geojson.Feature{})},
		"null":                       {"/zone-urba", providertest.Respond(nil)},
		"zone without properties":    {"/zone-urba", respondFeatures(geojson.NewFeature(geometrytest.NewRectangle(0, 0, 100, 100)))},
		"commune without properties": {"/municipality", respondFeatures(&geojson.Feature{})},
		"communal map route":         {"/secteur-cc", http.NotFound},
		"municipality route":         {"/municipality", http.NotFound},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newFixture(t)
			f.portal.Handle(failure.path, failure.handler)

			_, err := f.service.Get(t.Context(), parcelID)

			assert.ErrorIs(t, err, provider.ErrUnavailable)
		})
	}
}

func TestPlanZonesSurviveTheFailureOfTheOtherRoutes(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.portal.Handle("/zone-urba", respondFeatures(newWholeZone("UB", "U")))
	f.portal.Handle("/secteur-cc", http.NotFound)
	f.portal.Handle("/municipality", http.NotFound)

	assert.Equal(t, map[string]int{"UB": 100}, getShares(f.getZoning(t)))
}

// newCachedFixture has zone A in its cache.
func newCachedFixture(t *testing.T) fixture {
	f := newFixture(t)
	f.portal.Handle("/zone-urba", respondFeatures(newWholeZone("A", "A")))
	f.getZoning(t)
	return f
}

func TestZoningIsCachedForADay(t *testing.T) {
	t.Parallel()
	f := newCachedFixture(t)
	f.portal.Handle("/zone-urba", respondFeatures(newWholeZone("1AU", "AUc")))

	f.clock.Advance(23 * time.Hour)
	assert.Equal(t, "A", f.getZoning(t).Zones[0].Code)
	f.clock.Advance(time.Hour)
	assert.Equal(t, "1AU", f.getZoning(t).Zones[0].Code)
}

func TestExpiredZoningIsServedAsStaleDuringAnOutage(t *testing.T) {
	t.Parallel()
	f := newCachedFixture(t)
	f.portal.Handle("/zone-urba", http.NotFound)
	f.clock.Advance(48 * time.Hour)

	entry, err := f.service.Get(t.Context(), parcelID)

	require.NoError(t, err)
	assert.True(t, entry.IsStale)
	assert.Equal(t, "A", entry.Value.Zones[0].Code)
}

func TestRefreshFailsRatherThanReturnACachedZoning(t *testing.T) {
	t.Parallel()
	f := newCachedFixture(t)
	f.portal.Handle("/zone-urba", http.NotFound)

	_, err := f.refreshZoning(t)

	assert.ErrorIs(t, err, provider.ErrUnavailable)
}

func TestRefreshUpdatesTheCachedZoning(t *testing.T) {
	t.Parallel()
	f := newCachedFixture(t)
	f.portal.Handle("/zone-urba", respondFeatures(newWholeZone("1AU", "AUc")))

	_, err := f.refreshZoning(t)

	require.NoError(t, err)
	assert.Equal(t, "1AU", f.getZoning(t).Zones[0].Code)
}

func TestRefreshMakesOneCallForAParcelInALocalPlan(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.portal.Handle("/zone-urba", respondFeatures(newWholeZone("A", "A")))

	_, err := f.refreshZoning(t)

	require.NoError(t, err)
	assert.Len(t, f.portal.GetQueries(), 1)
}

// The parcel has no plan, so the response needs all three calls. The delay is the provider's median latency.
func BenchmarkUncachedZoning(b *testing.B) {
	f := newFixture(b)
	f.portal.Delay = 400 * time.Millisecond
	for index := 0; b.Loop(); index++ {
		_, err := f.service.Get(b.Context(), parcel.ID(fmt.Sprintf("77305000AB%04d", index)))
		require.NoError(b, err)
	}
	b.ReportMetric(float64(b.Elapsed())/float64(b.N)/float64(f.portal.Delay), "x-slowest-call")
}
