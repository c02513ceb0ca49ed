// Package standin runs a fake of every outside service on loopback, for the dev entry point and the tests.
package standin

import (
	"log/slog"
	"maps"
	"net/http"
	"net/http/httptest"
	"slices"
	"strconv"
	"sync"

	"lopin/dev/fakecadastre"
	"lopin/dev/fakedirectory"
	"lopin/dev/fakedvf"
	"lopin/dev/fakegeocoder"
	"lopin/dev/fakegeorisques"
	"lopin/dev/fakegpu"
	"lopin/dev/fakepush"
	"lopin/dev/fakestore"
	"lopin/dev/relay"
	"lopin/dev/specimen"
	"lopin/dev/town"
	"lopin/internal/app"
	"lopin/internal/clock"
)

const ReportSecret = "development-only-mail-report-secret"

type StandIns struct {
	Town   *town.Town
	Sales  *fakedvf.Server
	Zoning *fakegpu.Server
	Push   *fakepush.Server
	Store  *fakestore.Store
	Relay  *relay.Relay

	clock     clock.Clock
	server    *httptest.Server
	providers map[string]provider
	failures  sync.Map
}

type provider struct {
	urlSetting string
	handler    http.Handler
}

// Start listens on free ports. The caller must call Close.
func Start(clock clock.Clock, cadastre *town.Town, relayConfig relay.Config) (*StandIns, error) {
	relayConfig.ReportSecret = ReportSecret
	mailRelay, err := relay.Start(relayConfig)
	if err != nil {
		return nil, err
	}
	s := &StandIns{
		Town:   cadastre,
		Sales:  fakedvf.New(cadastre, clock.Now()),
		Zoning: fakegpu.New(cadastre),
		Push:   fakepush.New(),
		Store:  fakestore.New(clock),
		Relay:  mailRelay,
		clock:  clock,
	}
	s.providers = map[string]provider{
		"cadastre":  {"APICARTO_URL", fakecadastre.New()},
		"geocoder":  {"GEOCODER_URL", fakegeocoder.NewAddressHandler()},
		"communes":  {"COMMUNES_URL", fakegeocoder.NewCommuneHandler(cadastre)},
		"sales":     {"DATAGOUV_URL", s.Sales},
		"zoning":    {"ZONING_URL", s.Zoning},
		"risks":     {"GEORISQUES_URL", fakegeorisques.New(cadastre)},
		"directory": {"DIRECTORY_URL", fakedirectory.NewHandler(fakedirectory.ListDevOffices())},
		"form":      {"FORM_TEMPLATE_URL", http.HandlerFunc(serveSpecimen)},
		"push":      {"EXPO_PUSH_URL", s.Push},
	}
	mux := http.NewServeMux()
	for name, fake := range s.providers {
		handler := s.injectFailures(name, http.StripPrefix("/"+name, fake.handler))
		mux.Handle("/"+name, handler)
		mux.Handle("/"+name+"/", handler)
	}
	s.server = httptest.NewServer(mux)
	return s, nil
}

func (s *StandIns) Close() error {
	s.server.CloseClientConnections()
	s.server.Close()
	return s.Relay.Close()
}

func (s *StandIns) ListProviders() []string {
	return slices.Sorted(maps.Keys(s.providers))
}

// GetDataSettings points the server at the fake sources of public data.
func (s *StandIns) GetDataSettings() map[string]string {
	settings := map[string]string{"DIRECTORY_MIN_OFFICE_COUNT": "1", "DIRECTORY_MIN_COMMUNE_COUNT": "1"}
	for name, fake := range s.providers {
		settings[fake.urlSetting] = s.server.URL + "/" + name
	}
	return settings
}

// GetDeliverySettings point the server at the relay and the fake push service, so that no message leaves the machine.
func (s *StandIns) GetDeliverySettings() map[string]string {
	mailConfig := s.Relay.GetMailConfig()
	return map[string]string{
		"SMTP_HOST":          mailConfig.Host,
		"SMTP_PORT":          strconv.Itoa(mailConfig.Port),
		"SMTP_TLS":           string(mailConfig.TLS),
		"SMTP_USER":          "",
		"SMTP_PASSWORD":      "",
		"MAIL_FROM":          mailConfig.From,
		"MAIL_BOUNCE_DOMAIN": mailConfig.BounceDomain,
		"MAIL_REPORT_SECRET": ReportSecret,
		"EXPO_PUSH_URL":      s.server.URL + "/push",
	}
}

// GetDefaultSettings lift the limits that many accounts on one machine would reach.
func GetDefaultSettings() map[string]string {
	return map[string]string{
		"SECRET_KEY":              "development-only-secret-key-for-hashes",
		"METRICS_ADDR":            "127.0.0.1:0",
		"REQUESTS_PER_SECOND":     "100000",
		"SIGN_INS_PER_IP_HOUR":    "100000",
		"OFFICE_DAILY_MAIL_LIMIT": "100000",
	}
}

func (s *StandIns) GetDependencies(logger *slog.Logger) app.Dependencies {
	return app.Dependencies{Clock: s.clock, ReceiptVerifier: s.Store, RewardVerifier: s.Store, Logger: logger}
}

func serveSpecimen(writer http.ResponseWriter, request *http.Request) {
	template, err := specimen.Load(request.Context())
	if err != nil {
		http.Error(writer, err.Error(), http.StatusInternalServerError)
		return
	}
	writer.Header().Set("Content-Type", "application/pdf")
	_, _ = writer.Write(template)
}
