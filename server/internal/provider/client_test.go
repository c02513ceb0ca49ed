package provider_test

import (
	"net/http"
	"net/http/httptest"
	"net/url"
	"sync"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/paulmach/orb/geojson"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lopin/internal/provider"
	"lopin/internal/provider/providertest"
)

// handlerTransport responds in process, so that synctest's fake clock applies.
type handlerTransport http.HandlerFunc

func (h handlerTransport) RoundTrip(request *http.Request) (*http.Response, error) {
	recorder := httptest.NewRecorder()
	h(recorder, request)
	if err := request.Context().Err(); err != nil {
		return nil, err
	}
	return recorder.Result(), nil
}

func newClient(handler http.HandlerFunc) *provider.Client {
	return provider.NewClient(provider.Config{
		Name:              "test",
		BaseURL:           "http://provider.example",
		Transport:         handlerTransport(handler),
		RequestsPerSecond: 5,
		MaxResponseBytes:  100,
	})
}

func TestServerErrorIsRetried(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		var callCount atomic.Int32
		client := newClient(func(w http.ResponseWriter, _ *http.Request) {
			if callCount.Add(1) == 1 {
				w.WriteHeader(http.StatusInternalServerError)
			}
		})
		_, err := client.Get(t.Context(), "/", nil)
		assert.NoError(t, err)
	})
}

func TestStatusOutside2xxIsAFailureWithItsCode(t *testing.T) {
	_, err := newClient(http.NotFound).Get(t.Context(), "/", nil)
	assert.ErrorIs(t, err, provider.ErrUnavailable)
	var statusError *provider.StatusError
	require.ErrorAs(t, err, &statusError)
	assert.Equal(t, http.StatusNotFound, statusError.StatusCode)
}

func TestRetryAfterHoldsOtherCallsToo(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		var callCount atomic.Int32
		client := newClient(func(w http.ResponseWriter, _ *http.Request) {
			if callCount.Add(1) == 1 {
				w.Header().Set("Retry-After", "5")
				w.WriteHeader(http.StatusTooManyRequests)
			}
		})
		var calls sync.WaitGroup
		calls.Go(func() { _, err := client.Get(t.Context(), "/limited", nil); assert.NoError(t, err) })
		synctest.Wait()
		startedAt := time.Now()

		_, err := client.Get(t.Context(), "/other", nil)

		assert.NoError(t, err)
		assert.Equal(t, 5*time.Second, time.Since(startedAt))
		calls.Wait()
	})
}

func TestCallsPastTheBurstWaitForTheRateLimit(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		client := newClient(func(http.ResponseWriter, *http.Request) {})
		startedAt := time.Now()
		for range 10 {
			_, err := client.Get(t.Context(), "/", nil)
			require.NoError(t, err)
		}
		assert.Equal(t, time.Second, time.Since(startedAt))
	})
}

func TestIdenticalConcurrentCallsShareOneRequest(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		var callCount atomic.Int32
		release := make(chan struct{})
		client := newClient(func(http.ResponseWriter, *http.Request) {
			callCount.Add(1)
			<-release
		})
		var calls sync.WaitGroup
		for range 3 {
			calls.Go(func() { _, err := client.Get(t.Context(), "/", nil); assert.NoError(t, err) })
		}
		synctest.Wait()
		close(release)
		calls.Wait()
		assert.EqualValues(t, 1, callCount.Load())
	})
}

func TestSilentServiceFailsBeforeTheAppTimeout(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		client := newClient(func(_ http.ResponseWriter, request *http.Request) { <-request.Context().Done() })
		startedAt := time.Now()
		_, err := client.Get(t.Context(), "/", nil)
		assert.ErrorIs(t, err, provider.ErrUnavailable)
		assert.Less(t, time.Since(startedAt), 15*time.Second)
	})
}

func TestErrorOmitsTheQuery(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		client := newClient(func(_ http.ResponseWriter, request *http.Request) { <-request.Context().Done() })
		_, err := client.Get(t.Context(), "/", url.Values{"q": {"tilleuls"}})
		require.Error(t, err)
		assert.NotContains(t, err.Error(), "tilleuls")
	})
}

func TestOversizedResponseIsAFailure(t *testing.T) {
	client := newClient(func(w http.ResponseWriter, _ *http.Request) { _, _ = w.Write(make([]byte, 101)) })
	_, err := client.Get(t.Context(), "/", nil)
	assert.ErrorIs(t, err, provider.ErrUnavailable)
}

func TestInvalidJSONIsAFailure(t *testing.T) {
	client := newClient(func(w http.ResponseWriter, _ *http.Request) { _, _ = w.Write([]byte("<html>")) })
	assert.ErrorIs(t, client.GetJSON(t.Context(), "/", nil, &struct{}{}), provider.ErrUnavailable)
}

func TestGeometryThatPanicsItsDecoderIsAFailure(t *testing.T) {
	client := newClient(providertest.Respond([]byte(`{"type":"GeometryCollection","geometries":[null]}`)))

	assert.ErrorIs(t, client.GetJSON(t.Context(), "/", nil, &geojson.Geometry{}), provider.ErrUnavailable)
}

// Over HTTP/2 an empty body has an unknown length, which some gateways refuse on a GET.
func TestGetHasNoBody(t *testing.T) {
	client := newClient(func(_ http.ResponseWriter, request *http.Request) { assert.Nil(t, request.Body) })

	_, err := client.Get(t.Context(), "/", nil)

	require.NoError(t, err)
}
