package parceltest

import (
	"io"
	"net/http"
	"net/http/httptest"
	"net/url"
	"slices"
	"sync"
	"sync/atomic"
	"testing"
)

// Provider serves a handler until the test ends, and records the queries that it receives.
type Provider struct {
	URL string
	// IsDown makes every call fail with status 500.
	IsDown atomic.Bool

	mutex   sync.Mutex
	queries []url.Values
}

func Serve(t testing.TB, handler http.Handler) *Provider {
	provider := &Provider{}
	server := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		provider.mutex.Lock()
		provider.queries = append(provider.queries, r.URL.Query())
		provider.mutex.Unlock()
		if provider.IsDown.Load() {
			http.Error(w, `{"type":"error","message":"<html>Bad Gateway</html>"}`, http.StatusInternalServerError)
			return
		}
		handler.ServeHTTP(w, r)
	}))
	t.Cleanup(server.Close)
	provider.URL = server.URL
	return provider
}

// ServeBody answers every call with body.
func ServeBody(t testing.TB, body string) *Provider {
	return Serve(t, http.HandlerFunc(func(w http.ResponseWriter, _ *http.Request) { _, _ = io.WriteString(w, body) }))
}

func (p *Provider) GetQueries() []url.Values {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return slices.Clone(p.queries)
}
