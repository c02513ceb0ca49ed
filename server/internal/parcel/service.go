package parcel

import (
	"cmp"
	"context"
	"errors"
	"slices"
	"time"

	lru "github.com/hashicorp/golang-lru/v2"
	"github.com/paulmach/orb/maptile"
	"gorm.io/gorm"

	"lopin/internal/apperror"
	"lopin/internal/cache"
	"lopin/internal/clock"
	"lopin/internal/provider"
	"lopin/internal/provider/cadastre"
	"lopin/internal/provider/geocoder"
)

const (
	// cacheTTL suits a cadastre that is published quarterly.
	cacheTTL = 30 * 24 * time.Hour

	// In Paris a decoded parcel takes about 800 bytes and a compressed tile 5 KB, so the full caches hold about 30 MB.
	memoryEntryCount  = 2000
	recentParcelCount = 20_000
	// indexedTileCount is about the number of city tiles whose parcels fit in recentParcelCount.
	indexedTileCount = 200
)

var ErrNotFound = apperror.New(apperror.NotFound, "parcel_not_found")

type Service struct {
	clock    clock.Clock
	cadastre *cadastre.Client
	geocoder *geocoder.Client

	references *cache.Cache[[]Parcel]
	addresses  *cache.Cache[string]
	tiles      *cache.Cache[Tile]
	// recentParcels holds the parcels of recent tiles and searches, so that opening one needs no provider call.
	recentParcels *lru.Cache[ID, cache.Entry[Parcel]]
	// indexedTiles holds the ETag of each tile whose parcels were added to recentParcels.
	indexedTiles *lru.Cache[maptile.Tile, string]
}

func NewService(db *gorm.DB, clock clock.Clock, cadastre *cadastre.Client, geocoder *geocoder.Client) *Service {
	// lru.New fails only for a size that is not positive.
	recentParcels, _ := lru.New[ID, cache.Entry[Parcel]](recentParcelCount)
	indexedTiles, _ := lru.New[maptile.Tile, string](indexedTileCount)
	return &Service{
		clock:         clock,
		cadastre:      cadastre,
		geocoder:      geocoder,
		references:    cache.New(db, clock, cache.Config[[]Parcel]{Name: "parcel", TTL: cacheTTL, MemoryEntryCount: memoryEntryCount}),
		addresses:     cache.New(db, clock, cache.Config[string]{Name: "address", TTL: cacheTTL, MemoryEntryCount: memoryEntryCount}),
		tiles:         cache.New(db, clock, cache.Config[Tile]{Name: "tile", TTL: cacheTTL, MemoryEntryCount: memoryEntryCount}),
		recentParcels: recentParcels,
		indexedTiles:  indexedTiles,
	}
}

// Get implements Getter.
func (s *Service) Get(ctx context.Context, id ID) (Parcel, error) {
	entry, err := s.GetEntry(ctx, id)
	return entry.Value, err
}

// GetEntry returns the parcel with its fetch date. The entry is stale when it has expired and the cadastre is down.
func (s *Service) GetEntry(ctx context.Context, id ID) (cache.Entry[Parcel], error) {
	if !cadastre.IsValidID(string(id)) {
		return cache.Entry[Parcel]{}, ErrNotFound
	}
	recent, isRecent := s.recentParcels.Get(id)
	if isRecent && s.clock.Now().Sub(recent.FetchedAt) < cacheTTL {
		return recent, nil
	}
	entries, err := s.Find(ctx, Reference{InseeCode: id.InseeCode(), Prefix: id.Prefix(), Section: id.Section(), Number: id.Number()})
	if isRecent && errors.Is(err, provider.ErrUnavailable) {
		recent.IsStale = true
		return recent, nil
	}
	if err != nil {
		return cache.Entry[Parcel]{}, err
	}
	for _, entry := range entries {
		if entry.Value.ID == id {
			return entry, nil
		}
	}
	return cache.Entry[Parcel]{}, ErrNotFound
}

// Find returns the parcels that match reference, by ID: none, one, or one for each prefix or arrondissement.
func (s *Service) Find(ctx context.Context, reference Reference) ([]cache.Entry[Parcel], error) {
	key := reference.InseeCode + reference.Prefix + reference.Section + reference.Number
	found, err := s.references.Get(ctx, key, func(ctx context.Context) ([]Parcel, error) {
		features, err := s.cadastre.FindByReference(ctx, reference)
		if err == nil && len(features) == 0 {
			// An error keeps mistyped references out of the cache.
			return nil, ErrNotFound
		}
		return toParcels(features), err
	})
	if errors.Is(err, ErrNotFound) {
		return nil, nil
	}
	return s.indexParcels(found), err
}

// indexParcels adds each of parcels to recentParcels, and returns their entries.
func (s *Service) indexParcels(parcels cache.Entry[[]Parcel]) []cache.Entry[Parcel] {
	entries := make([]cache.Entry[Parcel], len(parcels.Value))
	for index, current := range parcels.Value {
		entries[index] = cache.Entry[Parcel]{Value: current, FetchedAt: parcels.FetchedAt, IsStale: parcels.IsStale}
		s.recentParcels.Add(current.ID, entries[index])
	}
	return entries
}

func toParcels(features []cadastre.Feature) []Parcel {
	parcels := make([]Parcel, len(features))
	for index, feature := range features {
		parcels[index] = New(ID(feature.ID), feature.CommuneName, feature.AreaM2, feature.Geometry)
	}
	slices.SortFunc(parcels, func(a, b Parcel) int { return cmp.Compare(a.ID, b.ID) })
	return parcels
}
