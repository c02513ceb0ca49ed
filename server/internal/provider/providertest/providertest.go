// Package providertest scripts the responses of an outside service.
package providertest

import (
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"net/url"
	"slices"
	"sync"
	"sync/atomic"
	"testing"
	"time"
)

// Server records the requests that it receives, until the end of the test.
type Server struct {
	URL string
	// Delay is the simulated latency of benchmarks. Set it before the first request.
	Delay time.Duration
	// IsDown makes every request fail with status 500.
	IsDown atomic.Bool

	defaultHandler http.Handler
	handlersByPath sync.Map

	mutex   sync.Mutex
	queries []url.Values
}

// NewServer passes to defaultHandler the paths that Handle has not set.
func NewServer(t testing.TB, defaultHandler http.Handler) *Server {
	server := &Server{defaultHandler: defaultHandler}
	listener := httptest.NewServer(server)
	t.Cleanup(listener.Close)
	server.URL = listener.URL
	return server
}

// ServeBody responds to every request with body.
func ServeBody(t testing.TB, body string) *Server {
	return NewServer(t, Respond([]byte(body)))
}

// Handle replaces the handler of path.
func (s *Server) Handle(path string, handler http.HandlerFunc) {
	s.handlersByPath.Store(path, handler)
}

// GetQueries returns the query of each request, oldest first.
func (s *Server) GetQueries() []url.Values {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.queries)
}

func (s *Server) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	s.mutex.Lock()
	s.queries = append(s.queries, request.URL.Query())
	s.mutex.Unlock()

	time.Sleep(s.Delay)
	if s.IsDown.Load() {
		http.Error(writer, `{"type":"error","message":"<html>Bad Gateway</html>"}`, http.StatusInternalServerError)
		return
	}
	handler, _ := s.handlersByPath.LoadOrStore(request.URL.Path, s.defaultHandler)
	handler.(http.Handler).ServeHTTP(writer, request)
}

// Respond sends a []byte as it is, and any other body as JSON.
func Respond(body any) http.HandlerFunc {
	encoded, isEncoded := body.([]byte)
	if !isEncoded {
		var err error
		if encoded, err = json.Marshal(body); err != nil {
			panic(err)
		}
	}
	return func(writer http.ResponseWriter, _ *http.Request) { _, _ = writer.Write(encoded) }
}

func RespondStatus(statusCode int) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) { writer.WriteHeader(statusCode) }
}
