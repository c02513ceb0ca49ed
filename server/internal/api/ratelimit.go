package api

import (
	lru "github.com/hashicorp/golang-lru/v2"
	"golang.org/x/time/rate"

	"lopin/internal/apperror"
)

const (
	// An evicted client, the least recent one, starts again with a full bucket.
	trackedClientCount = 10_000
	// A map move loads a dozen tiles at once, so a client may spend several seconds of its rate in advance.
	burstSeconds = 10
)

// rateLimiter keeps one token bucket for each user, or for each network before sign-in, in this instance.
type rateLimiter struct {
	requestsPerSecond int
	buckets           *lru.Cache[string, *rate.Limiter]
}

func newRateLimiter(requestsPerSecond int) (*rateLimiter, error) {
	buckets, err := lru.New[string, *rate.Limiter](trackedClientCount)
	return &rateLimiter{requestsPerSecond: requestsPerSecond, buckets: buckets}, err
}

func (l *rateLimiter) takeToken(client string) error {
	bucket, ok := l.buckets.Get(client)
	if !ok {
		bucket = rate.NewLimiter(rate.Limit(l.requestsPerSecond), l.requestsPerSecond*burstSeconds)
		l.buckets.Add(client, bucket)
	}
	if !bucket.Allow() {
		return apperror.ErrRateLimited
	}
	return nil
}
