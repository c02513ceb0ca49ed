package risk_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lopin/internal/cache/cachetest"
	"lopin/internal/geometry/geometrytest"
	"lopin/internal/parcel"
	"lopin/internal/provider"
	"lopin/internal/provider/georisques"
	"lopin/internal/provider/providertest"
	"lopin/internal/risk"
)

// recordRequests sends each request to requests, and responds with no record.
func recordRequests(requests chan *http.Request) http.HandlerFunc {
	return func(writer http.ResponseWriter, request *http.Request) {
		requests <- request
		respondData()(writer, request)
	}
}

func TestRequestsAskForAnUncompressedResponse(t *testing.T) {
	t.Parallel()
	requests := make(chan *http.Request, 1)

	newFixture(t, routes{"/gaspar/risques": recordRequests(requests)}).getRisks(t, parcelID)

	assert.Equal(t, "identity", (<-requests).Header.Get("Accept-Encoding"))
}

func TestSiteSearchReaches100MetresPastTheFarthestCorner(t *testing.T) {
	t.Parallel()
	requests := make(chan *http.Request, 1)

	newFixture(t, routes{"/ssp/casias": recordRequests(requests)}).getRisks(t, parcelID)

	query := (<-requests).URL.Query()
	assert.Equal(t, "171", query.Get("rayon"))
	assert.Regexp(t, `^2\.96\d+,48\.38\d+$`, query.Get("latlon"))
}

func TestArrondissementGetsTheRecordsOfItsCity(t *testing.T) {
	t.Parallel()
	f := newFixture(t, routes{"/gaspar/tri": func(writer http.ResponseWriter, request *http.Request) {
		if strings.Contains(request.FormValue("code_insee"), "13055") {
			respondData(object{})(writer, request)
		} else {
			respondData()(writer, request)
		}
	}})

	assert.Equal(t, risk.Low, f.getRisks(t, "13201801AB0001").Flood.Level)
}

func TestSiteOnASecondPageIsFound(t *testing.T) {
	t.Parallel()
	f := newFixture(t, routes{"/ssp/casias": respondByParameter("page",
		providertest.Respond(object{"page": 2, "total_pages": 2, "data": []object{newSite("", geometrytest.NewPoint(5, 5))}}),
		providertest.Respond(object{"page": 1, "total_pages": 2, "data": []object{newSite("", geometrytest.NewPoint(150, 5))}}),
	)})

	assert.Equal(t, risk.Medium, f.getRisks(t, parcelID).Pollution.Level)
}

func TestPlanOnASecondPageIsFound(t *testing.T) {
	t.Parallel()
	f := newFixture(t, routes{"/gaspar/pprn": respondByParameter("pageNumber",
		providertest.Respond(object{"pageNumber": 1, "totalPages": 2, "content": []object{newPlan("PPRN-I", "03")}}),
		providertest.Respond(object{"pageNumber": 0, "totalPages": 2, "content": []object{newPlan("PPRN-S", "03")}}),
	)})

	assert.Equal(t, risk.High, f.getRisks(t, parcelID).Flood.Level)
}

func TestRouteThatIgnoresPagingIsAFailure(t *testing.T) {
	t.Parallel()
	firstPage := providertest.Respond(object{"pageNumber": 0, "totalPages": 2, "content": []object{newPlan("PPRN-S")}})

	assert.Equal(t, providerFailure, newFixture(t, routes{"/gaspar/pprn": firstPage}).getRisks(t, parcelID).Flood)
}

func TestRisksAreUnavailableWhenAllThreeFail(t *testing.T) {
	t.Parallel()
	f := newFixture(t, routes{"/rga": http.NotFound, "/tri_zonage": http.NotFound, "/ssp/casias": http.NotFound})

	_, err := f.service.Get(t.Context(), parcelID)

	assert.ErrorIs(t, err, provider.ErrUnavailable)
}

func TestCompleteResponseIsCached(t *testing.T) {
	t.Parallel()
	f := newFixture(t, nil)
	f.getRisks(t, parcelID)
	requestCount := len(f.portal.GetQueries())

	f.getRisks(t, parcelID)

	assert.Len(t, f.portal.GetQueries(), requestCount)
}

func TestHitThatSurvivedAFailedCallIsNotCached(t *testing.T) {
	t.Parallel()
	f := newFixture(t, routes{"/tri_zonage": respondData(newScenario("02Moy")), "/gaspar/pprn": http.NotFound})
	require.Equal(t, risk.Medium, f.getRisks(t, parcelID).Flood.Level)
	f.setRoutes(routes{"/gaspar/pprn": respondPlans(newPlan("PPRN-I", "04"), nil)})

	assert.Equal(t, risk.High, f.getRisks(t, parcelID).Flood.Level)
}

func TestExpiredResponseIsServedAsStaleRatherThanAPartialOne(t *testing.T) {
	t.Parallel()
	f := newFixture(t, nil)
	f.getRisks(t, parcelID)
	f.setRoutes(routes{"/rga": http.NotFound})
	f.clock.Advance(8 * 24 * time.Hour)

	entry, err := f.service.Get(t.Context(), parcelID)

	require.NoError(t, err)
	assert.True(t, entry.IsStale)
	assert.Equal(t, nothingRecorded, entry.Value.Clay)
}

func TestSecondParcelOfACommuneSkipsTheCommuneCalls(t *testing.T) {
	t.Parallel()
	f := newFixture(t, nil)
	f.getRisks(t, parcelID)
	require.Len(t, f.portal.GetQueries(), 11)

	f.getRisks(t, "77305000AB0002")

	assert.Len(t, f.portal.GetQueries(), 11+7)
}

// Each iteration has a new commune, so it makes every call, and a new client, so its rate limiter is at rest.
func BenchmarkUncachedRisks(b *testing.B) {
	f := newFixture(b, routes{"/ssp/conclusions_sis": respondData(newSite("", geometrytest.NewRectangle(99, 0, 300, 100)))})
	f.portal.Delay = 400 * time.Millisecond
	db := cachetest.NewDB(b)
	for index := 0; b.Loop(); index++ {
		f.service = risk.NewService(db, f.clock, f.cadastre, georisques.NewClient(f.portal.URL, nil))
		f.getRisks(b, parcel.ID(fmt.Sprintf("77%03d000AB0001", index)))
	}
	b.ReportMetric(float64(b.Elapsed())/float64(b.N)/float64(f.portal.Delay), "x-slowest-call")
}
