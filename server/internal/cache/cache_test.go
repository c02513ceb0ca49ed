package cache_test

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lopin/internal/apperror"
	"lopin/internal/cache"
	"lopin/internal/cache/cachetest"
	"lopin/internal/clock/clocktest"
	"lopin/internal/provider"
)

var config = cache.Config[string]{
	Name:             "test",
	TTL:              time.Hour,
	MemoryEntryCount: 10,
	IsComplete:       func(value string) bool { return value != "partial" },
}

func newCacheWithEntry(t *testing.T) (*cache.Cache[string], *clocktest.Clock) {
	clock := clocktest.New()
	entries := cache.New(cachetest.NewDB(t), clock, config)
	_, err := entries.Put(t.Context(), "key", "stored")
	require.NoError(t, err)
	return entries, clock
}

func stubFetch(value string, err error) func(context.Context) (string, error) {
	return func(context.Context) (string, error) { return value, err }
}

func getEntry(t *testing.T, entries *cache.Cache[string], key string, fetch func(context.Context) (string, error)) cache.Entry[string] {
	entry, err := entries.Get(t.Context(), key, fetch)
	require.NoError(t, err)
	return entry
}

func TestFreshEntryIsSharedBetweenInstances(t *testing.T) {
	t.Parallel()
	db, clock := cachetest.NewDB(t), clocktest.New()
	getEntry(t, cache.New(db, clock, config), "key", stubFetch("first", nil))
	assert.Equal(t, "first", getEntry(t, cache.New(db, clock, config), "key", stubFetch("second", nil)).Value)
}

func TestExpiredEntryIsFetchedAgain(t *testing.T) {
	t.Parallel()
	entries, clock := newCacheWithEntry(t)
	clock.Advance(time.Hour)
	assert.Equal(t, "fetched", getEntry(t, entries, "key", stubFetch("fetched", nil)).Value)
}

func TestExpiredEntryIsServedWithItsDateWhenTheProviderIsDown(t *testing.T) {
	t.Parallel()
	entries, clock := newCacheWithEntry(t)
	storedAt := clock.Now()
	clock.Advance(time.Hour)

	entry := getEntry(t, entries, "key", stubFetch("", provider.ErrUnavailable))

	assert.Equal(t, "stored", entry.Value)
	assert.True(t, entry.IsStale)
	assert.WithinDuration(t, storedAt, entry.FetchedAt, 0)
}

func TestExpiredEntryDoesNotHideNotFound(t *testing.T) {
	t.Parallel()
	entries, clock := newCacheWithEntry(t)
	clock.Advance(time.Hour)
	_, err := entries.Get(t.Context(), "key", stubFetch("", apperror.ErrNotFound))
	assert.ErrorIs(t, err, apperror.ErrNotFound)
}

func TestPartialResponseIsReturnedButNotStored(t *testing.T) {
	t.Parallel()
	entries, _ := newCacheWithEntry(t)
	assert.Equal(t, "partial", getEntry(t, entries, "other", stubFetch("partial", nil)).Value)
	assert.Equal(t, "complete", getEntry(t, entries, "other", stubFetch("complete", nil)).Value)
}

func TestCancelledCallerDoesNotWaitForItsFetch(t *testing.T) {
	t.Parallel()
	entries, _ := newCacheWithEntry(t)
	ctx, cancel := context.WithCancel(t.Context())

	_, err := entries.Get(ctx, "other", func(context.Context) (string, error) {
		cancel()
		<-t.Context().Done()
		return "", t.Context().Err()
	})

	assert.ErrorIs(t, err, provider.ErrUnavailable)
}

func TestPanicInFetchBecomesAnError(t *testing.T) {
	t.Parallel()
	entries, _ := newCacheWithEntry(t)
	_, err := entries.Get(t.Context(), "other", func(context.Context) (string, error) { panic("invalid geometry") })
	assert.ErrorContains(t, err, "invalid geometry")
}
