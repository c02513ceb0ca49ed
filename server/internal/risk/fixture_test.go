package risk_test

import (
	"net/http"
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geojson"
	"github.com/stretchr/testify/require"

	"lopin/internal/cache/cachetest"
	"lopin/internal/clock/clocktest"
	"lopin/internal/geometry/geometrytest"
	"lopin/internal/parcel"
	"lopin/internal/provider/georisques"
	"lopin/internal/provider/providertest"
	"lopin/internal/risk"
)

const parcelID parcel.ID = "77305000AB0001"

type (
	object = map[string]any
	routes = map[string]http.HandlerFunc
)

var (
	nothingRecorded = newParcelRisk(risk.None, "nothing_recorded")
	providerFailure = newParcelRisk(risk.Unknown, "provider_failure")

	emptyRoutes = routes{
		"/rga":                 providertest.Respond([]byte{}),
		"/tri_zonage":          respondData(),
		"/gaspar/pprn":         respondPlans(nil, nil),
		"/gaspar/tri":          respondData(),
		"/gaspar/risques":      respondData(),
		"/ssp/conclusions_sis": respondData(),
		"/ssp/conclusions_sup": respondData(),
		"/ssp/instructions":    respondData(),
		"/ssp/casias":          respondData(),
	}
)

// fixture has a parcel of 100 m by 100 m.
type fixture struct {
	portal   *providertest.Server
	clock    *clocktest.Clock
	cadastre *geometrytest.Cadastre
	service  *risk.Service
}

// newFixture has no record outside overrides.
func newFixture(t testing.TB, overrides routes) fixture {
	f := fixture{
		portal:   providertest.NewServer(t, http.NotFoundHandler()),
		clock:    clocktest.New(),
		cadastre: &geometrytest.Cadastre{Outline: geometrytest.NewRectangle(0, 0, 100, 100)},
	}
	f.setRoutes(emptyRoutes)
	f.setRoutes(overrides)
	f.service = risk.NewService(cachetest.NewDB(t), f.clock, f.cadastre, georisques.NewClient(f.portal.URL, nil))
	return f
}

func (f fixture) setRoutes(handlers routes) {
	for path, handler := range handlers {
		f.portal.Handle(path, handler)
	}
}

func (f fixture) getRisks(t testing.TB, id parcel.ID) risk.Set {
	t.Helper()
	entry, err := f.service.Get(t.Context(), id)
	require.NoError(t, err)
	return entry.Value
}

func newParcelRisk(level risk.Level, basis risk.Basis) risk.Risk {
	return risk.Risk{Level: level, Scope: risk.ParcelScope, Basis: basis}
}

func newCommuneRisk(level risk.Level, basis risk.Basis) risk.Risk {
	return risk.Risk{Level: level, Scope: risk.CommuneScope, Basis: basis}
}

func respondData(records ...object) http.HandlerFunc {
	return providertest.Respond(object{"results": len(records), "page": 1, "total_pages": min(1, len(records)), "data": append([]object{}, records...)})
}

// respondByParameter uses matched when the query has parameter, and unmatched otherwise.
func respondByParameter(parameter string, matched, unmatched http.HandlerFunc) http.HandlerFunc {
	return func(writer http.ResponseWriter, request *http.Request) {
		if request.URL.Query().Has(parameter) {
			matched(writer, request)
		} else {
			unmatched(writer, request)
		}
	}
}

// respondPlans takes a plan at the point and a plan of the commune. Either can be nil.
func respondPlans(pointPlan, communePlan object) http.HandlerFunc {
	respond := func(plan object) http.HandlerFunc {
		plans := []object{}
		if plan != nil {
			plans = append(plans, plan)
		}
		return providertest.Respond(object{"totalPages": len(plans), "pageNumber": 0, "content": plans})
	}
	return respondByParameter("codeInsee", respond(communePlan), respond(pointPlan))
}

func newPlan(model string, zoneCodes ...string) object {
	zones := []object{}
	for _, code := range zoneCodes {
		zones = append(zones, object{"code": code})
	}
	return object{"modeleProcedure": model, "zonageReglementaire": object{"zoneRegExists": len(zones) > 0, "listTypeReg": zones}}
}

func newScenario(code string) object {
	return object{"scenario": object{"code": code}}
}

func newSite(status string, shape orb.Geometry) object {
	return object{"statut": status, "geom": geojson.NewGeometry(shape)}
}
