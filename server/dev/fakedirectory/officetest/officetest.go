// Package officetest gives tests an office.Service backed by the fake directory.
package officetest

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"lopin/dev/fakedirectory"
	"lopin/internal/clock/clocktest"
	"lopin/internal/office"
	"lopin/internal/provider/directory"
)

// NewService returns a service that has imported the offices of the dev communes.
func NewService(t testing.TB, db *gorm.DB) *office.Service {
	t.Helper()
	service := &office.Service{
		DB:              db,
		Clock:           clocktest.New(),
		Directory:       NewDirectory(t, fakedirectory.NewHandler(fakedirectory.ListDevOffices())),
		MinOfficeCount:  1,
		MinCommuneCount: 1,
	}
	require.NoError(t, service.Import(t.Context()))
	return service
}

// NewDirectory returns a client of handler, which is served until the end of the test.
func NewDirectory(t testing.TB, handler http.Handler) *directory.Client {
	t.Helper()
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	return directory.NewClient(server.URL, server.Client().Transport)
}
