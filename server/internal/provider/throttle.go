package provider

import (
	"cmp"
	"context"
	"net/http"
	"sync/atomic"
	"time"

	"github.com/hashicorp/go-retryablehttp"
	"golang.org/x/time/rate"
)

// maxPause bounds the effect of one Retry-After header.
const maxPause = 5 * time.Minute

// throttledTransport applies a service's rate limit to every attempt.
// After a 429 it holds all calls, because some services extend the penalty while any call arrives.
type throttledTransport struct {
	next     http.RoundTripper
	limiter  *rate.Limiter
	resumeAt atomic.Int64
}

func newThrottledTransport(config Config) *throttledTransport {
	burst := cmp.Or(config.Burst, max(1, int(config.RequestsPerSecond)))
	return &throttledTransport{
		next:    cmp.Or(config.Transport, http.DefaultTransport),
		limiter: rate.NewLimiter(rate.Limit(config.RequestsPerSecond), burst),
	}
}

func (t *throttledTransport) RoundTrip(request *http.Request) (*http.Response, error) {
	if err := t.waitForResume(request.Context()); err != nil {
		return nil, err
	}
	if err := t.limiter.Wait(request.Context()); err != nil {
		return nil, err
	}
	response, err := t.next.RoundTrip(request)
	if err == nil && response.StatusCode == http.StatusTooManyRequests {
		// DefaultBackoff reads Retry-After, and returns its minimum without that header.
		pause := retryablehttp.DefaultBackoff(time.Second, time.Second, 0, response)
		t.resumeAt.Store(time.Now().Add(min(pause, maxPause)).UnixNano())
	}
	return response, err
}

func (t *throttledTransport) waitForResume(ctx context.Context) error {
	pause := time.Until(time.Unix(0, t.resumeAt.Load()))
	if pause <= 0 {
		return nil
	}
	select {
	case <-time.After(pause):
		return nil
	case <-ctx.Done():
		return ctx.Err()
	}
}
