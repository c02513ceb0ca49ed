package test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestConnectionLostDuringAQueryIsA503(t *testing.T) {
	user := startRequester(t)
	require.NoError(t, user.server.DB.Exec("ALTER TABLE rewards ADD CHECK (pg_terminate_backend(pg_backend_pid()))").Error)

	user.Post("/rewards", nil).RequireRefusal(http.StatusServiceUnavailable, "service_unavailable")
}

func TestFailedQueryIsA500(t *testing.T) {
	user := startRequester(t)
	require.NoError(t, user.server.DB.Exec("ALTER TABLE rewards ADD CHECK (false)").Error)

	user.Post("/rewards", nil).RequireRefusal(http.StatusInternalServerError, "internal_error")
}
