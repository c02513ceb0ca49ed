// Package cache keeps provider responses in PostgreSQL, behind a small in-memory copy.
package cache

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"runtime/debug"
	"time"

	lru "github.com/hashicorp/golang-lru/v2"
	"golang.org/x/sync/singleflight"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"lopin/internal/clock"
	"lopin/internal/provider"
)

const (
	// staleRetention is how long an entry past its TTL can stand in for a provider that is down.
	staleRetention = 90 * 24 * time.Hour
	// fetchTimeout leaves time to serve a stale entry within the app's 15 s.
	fetchTimeout = 12 * time.Second
	// memoryTTL bounds how long an instance misses what another instance has refreshed.
	memoryTTL = time.Minute
)

type Config[T any] struct {
	// Name prefixes the keys. Change it when the JSON form of T changes.
	Name string
	TTL  time.Duration
	// MemoryEntryCount is the capacity of the in-memory copy.
	MemoryEntryCount int
	// IsComplete, when set, keeps partial responses out of the cache.
	IsComplete func(T) bool
}

// Entry is shared between callers, which must not modify its Value.
type Entry[T any] struct {
	Value     T
	FetchedAt time.Time
	// IsStale means that the entry is past its TTL and the provider is down.
	IsStale bool
}

type Cache[T any] struct {
	db     *gorm.DB
	clock  clock.Clock
	config Config[T]
	memory *lru.Cache[string, memoryEntry[T]]
	loads  singleflight.Group
}

type memoryEntry[T any] struct {
	entry     Entry[T]
	expiresAt time.Time
}

type cacheEntry struct {
	Key       string `gorm:"primaryKey"`
	Value     []byte
	FetchedAt time.Time
	ExpiresAt time.Time
}

// New panics unless config.MemoryEntryCount is positive.
func New[T any](db *gorm.DB, clock clock.Clock, config Config[T]) *Cache[T] {
	memory, err := lru.New[string, memoryEntry[T]](config.MemoryEntryCount)
	if err != nil {
		panic(fmt.Errorf("cache %s: MemoryEntryCount: %w", config.Name, err))
	}
	return &Cache[T]{db: db, clock: clock, config: config, memory: memory}
}

// Get returns the entry for key, and calls fetch when there is no fresh one.
// When fetch fails with provider.ErrUnavailable or is incomplete, a stale entry is returned if there is one.
func (c *Cache[T]) Get(ctx context.Context, key string, fetch func(context.Context) (T, error)) (Entry[T], error) {
	if cached, ok := c.memory.Get(key); ok && c.clock.Now().Before(cached.expiresAt) && c.isFresh(cached.entry) {
		return cached.entry, nil
	}
	results := c.loads.DoChan(key, func() (entry any, err error) {
		// DoChan runs this in its own goroutine, where a panic would end the process.
		defer func() {
			if recovered := recover(); recovered != nil {
				entry, err = Entry[T]{}, fmt.Errorf("load %s cache entry: panic: %v\n%s", c.config.Name, recovered, debug.Stack())
			}
		}()
		// Other callers may share this load, so the first caller cannot cancel it.
		return c.loadEntry(context.WithoutCancel(ctx), key, fetch)
	})
	select {
	case result := <-results:
		return result.Val.(Entry[T]), result.Err
	case <-ctx.Done():
		// The caller can be the fetch of another cache, which then serves its own stale entry in time.
		return Entry[T]{}, fmt.Errorf("load %s cache entry: %w: %w", c.config.Name, provider.ErrUnavailable, ctx.Err())
	}
}

// Put stores a value that was just fetched.
func (c *Cache[T]) Put(ctx context.Context, key string, value T) (Entry[T], error) {
	entry := Entry[T]{Value: value, FetchedAt: c.clock.Now()}
	encoded, err := json.Marshal(value)
	if err != nil {
		return entry, fmt.Errorf("encode %s cache entry: %w", c.config.Name, err)
	}
	err = c.db.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&cacheEntry{
		Key:       c.config.Name + ":" + key,
		Value:     encoded,
		FetchedAt: entry.FetchedAt,
		ExpiresAt: entry.FetchedAt.Add(c.config.TTL + staleRetention),
	}).Error
	if err != nil {
		return entry, fmt.Errorf("write %s cache entry: %w", c.config.Name, err)
	}
	c.storeInMemory(key, entry)
	return entry, nil
}

func (c *Cache[T]) loadEntry(ctx context.Context, key string, fetch func(context.Context) (T, error)) (Entry[T], error) {
	stored, isStored, err := c.readEntry(ctx, key)
	if err != nil {
		return Entry[T]{}, err
	}
	if isStored && c.isFresh(stored) {
		c.storeInMemory(key, stored)
		return stored, nil
	}

	fetchCtx, cancel := context.WithTimeout(ctx, fetchTimeout)
	defer cancel()
	value, err := fetch(fetchCtx)
	isPartial := err == nil && c.config.IsComplete != nil && !c.config.IsComplete(value)
	switch {
	case isStored && (isPartial || errors.Is(err, provider.ErrUnavailable)):
		slog.WarnContext(ctx, "serving stale cache entry", "cache", c.config.Name, "error", err)
		stored.IsStale = true
		return stored, nil
	case err != nil:
		return Entry[T]{}, err
	case isPartial:
		return Entry[T]{Value: value, FetchedAt: c.clock.Now()}, nil
	default:
		return c.Put(ctx, key, value)
	}
}

func (c *Cache[T]) readEntry(ctx context.Context, key string) (entry Entry[T], isStored bool, err error) {
	var row cacheEntry
	err = c.db.WithContext(ctx).Take(&row, "key = ?", c.config.Name+":"+key).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return entry, false, nil
	}
	if err != nil {
		return entry, false, fmt.Errorf("read %s cache entry: %w", c.config.Name, err)
	}
	entry.FetchedAt = row.FetchedAt
	if err := json.Unmarshal(row.Value, &entry.Value); err != nil {
		return entry, false, fmt.Errorf("decode %s cache entry: %w", c.config.Name, err)
	}
	return entry, true, nil
}

func (c *Cache[T]) isFresh(entry Entry[T]) bool {
	return c.clock.Now().Sub(entry.FetchedAt) < c.config.TTL
}

func (c *Cache[T]) storeInMemory(key string, entry Entry[T]) {
	c.memory.Add(key, memoryEntry[T]{entry: entry, expiresAt: c.clock.Now().Add(memoryTTL)})
}
