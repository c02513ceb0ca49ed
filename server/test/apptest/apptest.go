// Package apptest runs the whole server on a real database and the dev stand-ins.
package apptest

import (
	"log/slog"
	"maps"
	"net/http/httptest"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lopin/dev/relay"
	"lopin/dev/seed"
	"lopin/dev/standin"
	"lopin/dev/town"
	"lopin/internal/app"
	"lopin/internal/clock/clocktest"
	"lopin/internal/config"
	"lopin/internal/database/databasetest"
)

func init() {
	// The default mode prints every route.
	gin.SetMode(gin.ReleaseMode)
}

// Server has the fake offices and no sales. It works no job until StartJobs.
type Server struct {
	*app.App
	URL      string
	Clock    *clocktest.Clock
	StandIns *standin.StandIns
	Seeder   seed.Seeder

	t testing.TB
}

// Option changes the settings or the dependencies before the server opens.
type Option func(settings map[string]string, dependencies *app.Dependencies)

func WithSetting(name, value string) Option {
	return func(settings map[string]string, _ *app.Dependencies) { settings[name] = value }
}

func Start(t testing.TB, options ...Option) *Server {
	t.Helper()
	clock := clocktest.New()
	standIns, err := standin.Start(clock, town.New(), relay.Config{})
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, standIns.Close()) })

	environment := NewEnvironment(standIns, databasetest.NewURL(t))
	dependencies := standIns.GetDependencies(slog.New(slog.DiscardHandler))
	for _, option := range options {
		option(environment, &dependencies)
	}
	settings, err := config.LoadServer(environment)
	require.NoError(t, err)
	opened, err := app.Open(t.Context(), settings, dependencies)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, opened.Close()) })
	require.NoError(t, opened.Offices.Import(t.Context()))

	httpServer := httptest.NewServer(opened.Handler)
	t.Cleanup(httpServer.Close)
	return &Server{
		App:      opened,
		URL:      httpServer.URL,
		Clock:    clock,
		StandIns: standIns,
		Seeder:   seed.Seeder{App: opened, StandIns: standIns, Clock: clock},
		t:        t,
	}
}

// NewEnvironment returns the settings of a server that uses standIns and the database at databaseURL.
func NewEnvironment(standIns *standin.StandIns, databaseURL string) map[string]string {
	environment := standin.GetDefaultSettings()
	maps.Copy(environment, standIns.GetDataSettings())
	maps.Copy(environment, standIns.GetDeliverySettings())
	environment["DATABASE_URL"], environment["DATABASE_MAX_CONNECTIONS"] = databaseURL, "5"
	return environment
}

// StartJobs works the queue until the end of the test.
func (s *Server) StartJobs() {
	waitForStop, err := s.StartWorkers(s.t.Context())
	require.NoError(s.t, err)
	s.t.Cleanup(waitForStop)
}

// SendReports posts the delivery reports of the emails that the relay has accepted.
func (s *Server) SendReports() {
	s.t.Helper()
	require.NoError(s.t, s.StandIns.Relay.SendReports(s.t.Context(), s.URL+"/mail/reports"))
}

// CreateUser returns the client of a signed-in user with a complete profile.
func (s *Server) CreateUser(email string) *Client {
	s.t.Helper()
	credentials, err := s.Seeder.CreateAccount(s.t.Context(), email)
	require.NoError(s.t, err)
	client := s.NewClient()
	client.UserID = credentials.UserID
	client.Header.Set("Authorization", "Bearer "+credentials.Token)
	return client
}

// NewClient returns a client that is not signed in.
func (s *Server) NewClient() *Client {
	return NewClient(s.t, s.URL)
}
