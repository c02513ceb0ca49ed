package risk_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"lopin/internal/geometry/geometrytest"
	"lopin/internal/parcel"
	"lopin/internal/provider/providertest"
	"lopin/internal/risk"
)

type levelCases map[string]struct {
	routes   routes
	expected risk.Risk
}

func (cases levelCases) runCases(t *testing.T, selectRisk func(risk.Set) risk.Risk) {
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()

			assert.Equal(t, testCase.expected, selectRisk(newFixture(t, testCase.routes).getRisks(t, parcelID)))
		})
	}
}

func TestClayLevelFollowsTheRecords(t *testing.T) {
	t.Parallel()
	newRoutes := func(code string) routes { return routes{"/rga": providertest.Respond(object{"codeExposition": code})} }
	levelCases{
		"exposure 1 is low":                  {newRoutes("1"), newParcelRisk(risk.Low, "clay_exposure_map")},
		"exposure 2 is medium":               {newRoutes("2"), newParcelRisk(risk.Medium, "clay_exposure_map")},
		"exposure 3 is high":                 {newRoutes("3"), newParcelRisk(risk.High, "clay_exposure_map")},
		"another code is unknown":            {newRoutes("9"), newParcelRisk(risk.Unknown, "not_mapped")},
		"a 200 without a body is none":       {nil, nothingRecorded},
		"a body without a code is a failure": {routes{"/rga": providertest.Respond(object{"message": "error"})}, providerFailure},
		"a connection reset is a failure":    {routes{"/rga": func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) }}, providerFailure},
	}.runCases(t, func(set risk.Set) risk.Risk { return set.Clay })
}

func TestEmptyClayResponseIsUnknownInParisAndOverseas(t *testing.T) {
	t.Parallel()
	f := newFixture(t, nil)
	for _, id := range []parcel.ID{"75101000AB0001", "97414000EN2546"} {
		assert.Equal(t, newParcelRisk(risk.Unknown, "not_mapped"), f.getRisks(t, id).Clay, id)
	}
}

func TestFloodLevelFollowsTheRecords(t *testing.T) {
	t.Parallel()
	newPlanRoutes := func(plan object) routes { return routes{"/gaspar/pprn": respondPlans(plan, plan)} }
	landslidePlan := newPlan("PPRN-Multi", "03")
	landslidePlan["libPpr"] = "PER-Multi [ MVT & S ] - Exempleville"
	floodAndLandslidePlan := newPlan("PPRN-Multi", "03")
	floodAndLandslidePlan["libPpr"] = "PPRN-Multi [ I & MVT ] - Exempleville"
	outsideMappedZones := newCommuneRisk(risk.Low, "flood_outside_mapped_zones")
	levelCases{
		"the most frequent scenario wins": {
			routes{"/tri_zonage": respondData(newScenario("04Fai"), newScenario("01For"), newScenario("02Moy"))},
			newParcelRisk(risk.High, "flood_frequent_scenario"),
		},
		"the medium scenario is medium":          {routes{"/tri_zonage": respondData(newScenario("02Moy"))}, newParcelRisk(risk.Medium, "flood_medium_scenario")},
		"a rare scenario is low":                 {routes{"/tri_zonage": respondData(newScenario("04Fai"))}, newParcelRisk(risk.Low, "flood_rare_scenario")},
		"a strict prohibition is high":           {newPlanRoutes(newPlan("PPRN-L", "04")), newParcelRisk(risk.High, "flood_plan_prohibition")},
		"a prescription zone is medium":          {newPlanRoutes(newPlan("PPRN-I", "02")), newParcelRisk(risk.Medium, "flood_plan_prescription")},
		"another plan zone is low":               {newPlanRoutes(newPlan("PPRN-I", "07")), newParcelRisk(risk.Low, "flood_plan_other_zone")},
		"a plan without zones is unknown":        {newPlanRoutes(newPlan("PPRN-I")), newParcelRisk(risk.Unknown, "flood_plan_without_zones")},
		"an earthquake plan is ignored":          {newPlanRoutes(newPlan("PPRN-S", "03")), nothingRecorded},
		"a multi-hazard plan with floods counts": {newPlanRoutes(floodAndLandslidePlan), newParcelRisk(risk.High, "flood_plan_prohibition")},
		"a plan of other hazards is ignored":     {newPlanRoutes(landslidePlan), nothingRecorded},
		"the zones of the commune's plan do not rate the parcel": {
			routes{"/gaspar/pprn": respondPlans(nil, newPlan("PPRN-I", "02", "04"))}, outsideMappedZones,
		},
		"a mapped territory without a hit is low for the commune": {routes{"/gaspar/tri": respondData(object{})}, outsideMappedZones},
		"a listed flood risk without a map is unknown": {
			routes{"/gaspar/risques": respondData(object{"risques_detail": []object{{"num_risque": "112"}}})},
			newCommuneRisk(risk.Unknown, "flood_commune_without_map"),
		},
		"no record is none":                    {nil, nothingRecorded},
		"a removed route is a failure":         {routes{"/gaspar/pprn": http.NotFound}, providerFailure},
		"a body without records is a failure":  {routes{"/tri_zonage": providertest.Respond(object{"message": "error"})}, providerFailure},
		"null is a failure":                    {routes{"/tri_zonage": providertest.Respond(nil)}, providerFailure},
		"a plan without a hazard is a failure": {newPlanRoutes(newPlan("", "03")), providerFailure},
		"an error code in the body is a failure": {
			routes{"/tri_zonage": providertest.Respond(object{"response_code": 500, "data": []object{}})}, providerFailure,
		},
		"fewer records than announced are a failure": {
			routes{"/tri_zonage": providertest.Respond(object{"results": 2, "data": []object{newScenario("04Fai")}})}, providerFailure,
		},
		"a low hit needs every call": {routes{"/tri_zonage": respondData(newScenario("04Fai")), "/gaspar/tri": http.NotFound}, providerFailure},
		"a medium hit survives a failed call": {
			routes{"/tri_zonage": respondData(newScenario("02Moy")), "/gaspar/pprn": http.NotFound},
			newParcelRisk(risk.Medium, "flood_medium_scenario"),
		},
	}.runCases(t, func(set risk.Set) risk.Risk { return set.Flood })
}

func TestPollutionLevelFollowsTheRecords(t *testing.T) {
	t.Parallel()
	regulated := newParcelRisk(risk.High, "pollution_regulated_site")
	recorded := newParcelRisk(risk.Medium, "pollution_recorded_site")
	nearby := newParcelRisk(risk.Low, "pollution_nearby_site")
	overlapping := geometrytest.NewRectangle(80, 0, 300, 100)
	newRoutes := func(register string, site object) routes { return routes{"/ssp/" + register: respondData(site)} }
	levelCases{
		"an overlapping soil sector is high":     {newRoutes("conclusions_sis", newSite("", overlapping)), regulated},
		"an overlapping use restriction is high": {newRoutes("conclusions_sup", newSite("", overlapping)), regulated},
		"an ongoing investigation is high":       {newRoutes("instructions", newSite("En cours", overlapping)), regulated},
		"a tiny sector in the parcel is high":    {newRoutes("conclusions_sis", newSite("", geometrytest.NewRectangle(10, 10, 15, 15))), regulated},
		"a closed investigation is medium":       {newRoutes("instructions", newSite("Clôturée", overlapping)), recorded},
		"former industry inside is medium":       {newRoutes("casias", newSite("", geometrytest.NewPoint(5, 5))), recorded},
		"an investigation listed by commune only is found": {
			routes{"/ssp/instructions": respondByParameter("code_insee", respondData(newSite("En cours", geometrytest.NewPoint(5, 5))), respondData())},
			recorded,
		},
		"a sector that only touches is low":     {newRoutes("conclusions_sis", newSite("", geometrytest.NewRectangle(99.8, 0, 300, 100))), nearby},
		"a site 95 m from the outline is low":   {newRoutes("casias", newSite("", geometrytest.NewPoint(195, 50))), nearby},
		"a site without a position is low":      {newRoutes("casias", object{"geom": nil}), nearby},
		"a site 105 m from the outline is none": {newRoutes("casias", newSite("", geometrytest.NewPoint(205, 50))), nothingRecorded},
		"no hit needs every call":               {routes{"/ssp/casias": http.NotFound}, providerFailure},
		"a high hit survives a failed call":     {routes{"/ssp/casias": http.NotFound, "/ssp/conclusions_sis": respondData(newSite("", overlapping))}, regulated},
	}.runCases(t, func(set risk.Set) risk.Risk { return set.Pollution })
}
