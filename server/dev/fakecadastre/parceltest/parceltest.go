// Package parceltest builds the parcel and search services on a test database and the fake providers.
package parceltest

import (
	"sync"
	"testing"

	"github.com/gin-gonic/gin"
	"gorm.io/gorm"

	"lopin/dev/fakecadastre"
	"lopin/dev/fakegeocoder"
	"lopin/dev/town"
	"lopin/internal/cache/cachetest"
	"lopin/internal/clock/clocktest"
	"lopin/internal/parcel"
	"lopin/internal/provider/cadastre"
	"lopin/internal/provider/commune"
	"lopin/internal/provider/geocoder"
	"lopin/internal/provider/providertest"
	"lopin/internal/search"
)

var setGinTestMode = sync.OnceFunc(func() { gin.SetMode(gin.TestMode) })

type Fixture struct {
	DB       *gorm.DB
	Clock    *clocktest.Clock
	Cadastre *providertest.Server
	Geocoder *providertest.Server
	Communes *providertest.Server
	Parcels  *parcel.Service
	Search   *search.Service
}

func New(t testing.TB) *Fixture {
	setGinTestMode()
	fixture := &Fixture{
		DB:       cachetest.NewDB(t),
		Clock:    clocktest.New(),
		Cadastre: providertest.NewServer(t, fakecadastre.New()),
		Geocoder: providertest.NewServer(t, fakegeocoder.NewAddressHandler()),
		Communes: providertest.NewServer(t, fakegeocoder.NewCommuneHandler(town.New())),
	}
	fixture.Restart()
	return fixture
}

// Restart builds the services again, with empty in-memory caches, on the fixture's current providers.
func (f *Fixture) Restart() {
	addresses := geocoder.NewClient(f.Geocoder.URL, nil)
	f.Parcels = parcel.NewService(f.DB, f.Clock, cadastre.NewClient(f.Cadastre.URL, nil), addresses)
	f.Search = &search.Service{Parcels: f.Parcels, Communes: commune.NewClient(f.Communes.URL, nil), Geocoder: addresses}
}
