package zoning_test

import (
	"encoding/json"
	"net/http"
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geojson"
	"github.com/stretchr/testify/require"

	"lopin/internal/cache/cachetest"
	"lopin/internal/clock/clocktest"
	"lopin/internal/geometry/geometrytest"
	"lopin/internal/parcel"
	"lopin/internal/provider/gpu"
	"lopin/internal/provider/providertest"
	"lopin/internal/zoning"
)

const parcelID parcel.ID = "77305000AB0001"

type object = map[string]any

// fixture has a parcel of 100 m by 100 m, and a portal that has nothing on it.
type fixture struct {
	portal   *providertest.Server
	clock    *clocktest.Clock
	cadastre *geometrytest.Cadastre
	service  *zoning.Service
}

func newFixture(t testing.TB) fixture {
	f := fixture{
		portal:   providertest.NewServer(t, http.NotFoundHandler()),
		clock:    clocktest.New(),
		cadastre: &geometrytest.Cadastre{Outline: geometrytest.NewRectangle(0, 0, 100, 100)},
	}
	for _, path := range []string{"/zone-urba", "/secteur-cc", "/municipality"} {
		f.portal.Handle(path, respondFeatures())
	}
	f.service = zoning.NewService(cachetest.NewDB(t), f.clock, f.cadastre, gpu.NewClient(f.portal.URL, nil))
	return f
}

func (f fixture) getZoning(t testing.TB) zoning.Zoning {
	t.Helper()
	entry, err := f.service.Get(t.Context(), parcelID)
	require.NoError(t, err)
	return entry.Value
}

func (f fixture) refreshZoning(t testing.TB) (zoning.Zoning, error) {
	target, err := f.cadastre.Get(t.Context(), parcelID)
	require.NoError(t, err)
	return f.service.Refresh(t.Context(), target)
}

// newZone covers the parcel between two distances from its west border, in metres.
func newZone(code, zoneType string, west, east float64) *geojson.Feature {
	feature := geojson.NewFeature(geometrytest.NewRectangle(west, -500, east, 500))
	feature.Properties = object{"libelle": code, "libelong": "Zone " + code, "typezone": zoneType, "urlfic": nil}
	return feature
}

func newWholeZone(code, zoneType string) *geojson.Feature {
	return newZone(code, zoneType, -500, 500)
}

func newMunicipality(inseeCode string, hasNationalRules bool) *geojson.Feature {
	return &geojson.Feature{Properties: object{"insee": inseeCode, "is_rnu": hasNationalRules, "is_deleted": false}}
}

func respondFeatures(features ...*geojson.Feature) http.HandlerFunc {
	return providertest.Respond(&geojson.FeatureCollection{Features: features})
}

// refuseOutline returns 500 for anything but a point.
func refuseOutline(pointHandler http.HandlerFunc) http.HandlerFunc {
	return func(writer http.ResponseWriter, request *http.Request) {
		var query struct{ Geom geojson.Geometry }
		if err := json.NewDecoder(request.Body).Decode(&query); err != nil || query.Geom.Type != (orb.Point{}).GeoJSONType() {
			writer.WriteHeader(http.StatusInternalServerError)
			return
		}
		pointHandler(writer, request)
	}
}

func getShares(result zoning.Zoning) map[string]int {
	shares := map[string]int{}
	for _, zone := range result.Zones {
		shares[zone.Code] = zone.SharePercent
	}
	return shares
}
