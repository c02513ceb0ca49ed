package fault

import (
	"net/http/httptest"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"lopin/dev/standin"
	"lopin/internal/app"
	"lopin/test/apptest"
)

// providerFailures fail at once. The tag longfault adds those that last until a timeout.
var providerFailures = []standin.Failure{standin.ServerError, standin.Reset, standin.Garbage}

// pair is two instances in the test's process, which lets it move their clock. They share one database.
type pair struct {
	*apptest.Server
	second    *app.App
	secondURL string
	user      *apptest.Client
	t         *testing.T
}

func startPair(t *testing.T) pair {
	t.Parallel()
	var environment map[string]string
	first := apptest.Start(t, func(settings map[string]string, _ *app.Dependencies) { environment = settings })
	second := openApp(t, environment, first.StandIns)
	server := httptest.NewServer(second.Handler)
	t.Cleanup(server.Close)
	return pair{Server: first, second: second, secondURL: server.URL, user: first.CreateUser(userEmail), t: t}
}

// runUnderEachFailure calls check while every provider has each failure in turn, and then restores the providers.
func (p pair) runUnderEachFailure(check func(t *testing.T)) {
	for _, failure := range providerFailures {
		for _, provider := range p.StandIns.ListProviders() {
			require.NoError(p.t, p.StandIns.SetFailure(provider, failure))
		}
		p.t.Run(string(failure), check)
	}
	p.StandIns.ClearFailures()
}

func (p pair) newUserClient(t *testing.T, baseURL string) *apptest.Client {
	client := apptest.NewClient(t, baseURL)
	client.Header = p.user.Header
	return client
}

// checkPaths gets paths concurrently, so that their timeouts overlap.
func (p pair) checkPaths(t *testing.T, baseURL string, paths []string, check func(t *testing.T, path string, response apptest.Response)) {
	var subtests sync.WaitGroup
	for _, path := range paths {
		subtests.Go(func() {
			t.Run(path, func(t *testing.T) { check(t, path, p.newUserClient(t, baseURL).Get(path)) })
		})
	}
	subtests.Wait()
}
