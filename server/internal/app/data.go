// Package app wires the packages into a server. The production and dev entry points share it.
package app

import (
	"context"
	"errors"
	"net/http"

	"gorm.io/gorm"

	"lopin/internal/clock"
	"lopin/internal/config"
	"lopin/internal/database"
	"lopin/internal/job"
	"lopin/internal/metrics"
	"lopin/internal/office"
	"lopin/internal/parcel"
	"lopin/internal/provider/cadastre"
	"lopin/internal/provider/commune"
	"lopin/internal/provider/directory"
	"lopin/internal/provider/dvf"
	"lopin/internal/provider/expopush"
	"lopin/internal/provider/geocoder"
	"lopin/internal/provider/georisques"
	"lopin/internal/provider/gpu"
	"lopin/internal/push"
	"lopin/internal/risk"
	"lopin/internal/sale"
	"lopin/internal/search"
	"lopin/internal/watch"
	"lopin/internal/zoning"
)

// DataServices need only the database and the providers, so the maintenance commands can run them without secrets.
type DataServices struct {
	DB      *gorm.DB
	Queue   *job.Queue
	Metrics *metrics.Metrics
	Parcels *parcel.Service
	Search  *search.Service
	Sales   *sale.Service
	Zoning  *zoning.Service
	Risks   *risk.Service
	Offices *office.Service
	Push    *push.Service
	Watches *watch.Service
}

// OpenDataServices connects to the database and migrates it. The caller must call Close.
func OpenDataServices(ctx context.Context, settings config.Data, clock clock.Clock) (*DataServices, error) {
	db, err := database.Open(ctx, settings.DatabaseURL, settings.DatabaseMaxConnections)
	if err != nil {
		return nil, err
	}
	pool, err := db.DB()
	if err != nil {
		return nil, err
	}
	if err := database.Migrate(ctx, pool); err != nil {
		return nil, errors.Join(err, pool.Close())
	}
	queue, err := job.NewQueue(db)
	if err != nil {
		return nil, errors.Join(err, pool.Close())
	}

	s := &DataServices{DB: db, Queue: queue, Metrics: metrics.New(db)}
	addresses := geocoder.NewClient(settings.GeocoderURL, s.newTransport("geocoder"))
	s.Parcels = parcel.NewService(db, clock, cadastre.NewClient(settings.APICartoURL, s.newTransport("cadastre")), addresses)
	s.Search = &search.Service{
		Parcels:  s.Parcels,
		Communes: commune.NewClient(settings.CommunesURL, s.newTransport("communes")),
		Geocoder: addresses,
	}
	s.Sales = &sale.Service{DB: db, Clock: clock, Source: dvf.NewClient(settings.DataGouvURL, s.newTransport("sales"))}
	s.Zoning = zoning.NewService(db, clock, s.Parcels, gpu.NewClient(settings.ZoningURL, s.newTransport("zoning")))
	s.Risks = risk.NewService(db, clock, s.Parcels, georisques.NewClient(settings.GeorisquesURL, s.newTransport("risks")))
	s.Offices = &office.Service{
		DB:              db,
		Clock:           clock,
		Directory:       directory.NewClient(settings.DirectoryURL, s.newTransport("directory")),
		MinOfficeCount:  settings.DirectoryMinOfficeCount,
		MinCommuneCount: settings.DirectoryMinCommuneCount,
	}
	s.Push = &push.Service{
		DB:    db,
		Clock: clock,
		Queue: queue,
		Expo:  expopush.NewClient(settings.ExpoPushURL, s.newTransport("push"), settings.ExpoAccessToken),
	}
	s.Watches = &watch.Service{DB: db, Clock: clock, Parcels: s.Parcels, Zoning: s.Zoning, Sales: s.Sales, Push: s.Push}
	return s, nil
}

func (s *DataServices) Close() error {
	return database.Close(s.DB)
}

func (s *DataServices) newTransport(provider string) http.RoundTripper {
	transport := http.DefaultTransport.(*http.Transport).Clone()
	// With the default of 2, parallel calls would each pay for a TLS handshake.
	transport.MaxIdleConnsPerHost = 32
	return s.Metrics.InstrumentTransport(provider, transport)
}
