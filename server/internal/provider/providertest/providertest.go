// Package providertest scripts the responses of an outside service.
package providertest

import (
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"sync"
	"sync/atomic"
	"testing"
	"time"
)

// Server answers 404 to a path that has no handler.
type Server struct {
	URL string
	// Delay precedes each response. Set it before the first request.
	Delay        time.Duration
	RequestCount atomic.Int64
	handlers     sync.Map
}

func NewServer(t testing.TB) *Server {
	server := &Server{}
	listener := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		server.RequestCount.Add(1)
		time.Sleep(server.Delay)
		handler, _ := server.handlers.LoadOrStore(request.URL.Path, http.HandlerFunc(http.NotFound))
		handler.(http.HandlerFunc)(writer, request)
	}))
	t.Cleanup(listener.Close)
	server.URL = listener.URL
	return server
}

// Handle replaces the handler of path.
func (s *Server) Handle(path string, handler http.HandlerFunc) {
	s.handlers.Store(path, handler)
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
