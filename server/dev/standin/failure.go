package standin

import (
	"fmt"
	"io"
	"net/http"
)

// Failure is how a fake provider misbehaves.
type Failure string

const (
	NoFailure   Failure = "none"
	Slow        Failure = "slow"
	RateLimited Failure = "429"
	ServerError Failure = "500"
	Reset       Failure = "reset"
	Garbage     Failure = "garbage"
)

var Failures = []Failure{NoFailure, Slow, RateLimited, ServerError, Reset, Garbage}

// SetFailure applies failure to every later call to the provider of that name.
func (s *StandIns) SetFailure(provider string, failure Failure) error {
	if _, ok := s.providers[provider]; !ok {
		return fmt.Errorf("unknown provider %q, expected one of %v", provider, s.ListProviders())
	}
	s.failures.Store(provider, failure)
	return nil
}

func (s *StandIns) ClearFailures() {
	s.failures.Clear()
}

func (s *StandIns) injectFailures(provider string, next http.Handler) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		failure, _ := s.failures.Load(provider)
		switch failure {
		case Slow:
			// net/http notices that the client has left only once the body is read.
			_, _ = io.Copy(io.Discard, request.Body)
			<-request.Context().Done()
		case RateLimited:
			writer.Header().Set("Retry-After", "5")
			http.Error(writer, "Too Many Requests", http.StatusTooManyRequests)
		case ServerError:
			http.Error(writer, `{"type":"error","message":"upstream failure"}`, http.StatusInternalServerError)
		case Reset:
			panic(http.ErrAbortHandler)
		case Garbage:
			http.Error(writer, "<html><body>Maintenance", http.StatusOK)
		default:
			next.ServeHTTP(writer, request)
		}
	})
}
