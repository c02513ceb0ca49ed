package risk

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/paulmach/orb"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"lopin/internal/cache"
	"lopin/internal/clock"
	"lopin/internal/parcel"
	"lopin/internal/provider/commune"
	"lopin/internal/provider/georisques"
)

const cacheTTL = 7 * 24 * time.Hour

type Service struct {
	parcels           parcel.Getter
	portal            *georisques.Client
	sets              *cache.Cache[Set]
	communeFloods     *cache.Cache[communeFlood]
	communeSitePoints *cache.Cache[[]orb.Point]
}

func NewService(db *gorm.DB, clock clock.Clock, parcels parcel.Getter, portal *georisques.Client) *Service {
	return &Service{
		parcels: parcels,
		portal:  portal,
		sets: cache.New(db, clock, cache.Config[Set]{
			Name: "risks", TTL: cacheTTL, MemoryEntryCount: 4096,
			IsComplete: func(set Set) bool { return !set.isPartial },
		}),
		communeFloods:     cache.New(db, clock, cache.Config[communeFlood]{Name: "commune-flood", TTL: cacheTTL, MemoryEntryCount: 1024}),
		communeSitePoints: cache.New(db, clock, cache.Config[[]orb.Point]{Name: "commune-sites", TTL: cacheTTL, MemoryEntryCount: 1024}),
	}
}

// Get returns the risks of a parcel. It fails with provider.ErrUnavailable when none of the three can be rated.
func (s *Service) Get(ctx context.Context, id parcel.ID) (cache.Entry[Set], error) {
	return s.sets.Get(ctx, string(id), func(ctx context.Context) (Set, error) {
		target, err := s.parcels.Get(ctx, id)
		if err != nil {
			return Set{}, err
		}
		return s.rateRisks(ctx, target)
	})
}

func (s *Service) rateRisks(ctx context.Context, target parcel.Parcel) (Set, error) {
	var set Set
	var ratings errgroup.Group
	ratings.Go(func() (err error) {
		set.Flood, err = s.rateFlood(ctx, target)
		return err
	})
	ratings.Go(func() (err error) {
		set.Clay, err = s.rateClay(ctx, target)
		return err
	})
	ratings.Go(func() (err error) {
		set.Pollution, err = s.ratePollution(ctx, target)
		return err
	})
	err := ratings.Wait()
	if set.Flood == providerFailure && set.Clay == providerFailure && set.Pollution == providerFailure {
		return Set{}, fmt.Errorf("rate risks: %w", err)
	}
	if err != nil {
		// The route still returns 200, so only this line shows that the provider has removed a route.
		slog.WarnContext(ctx, "serving partial risks", "error", err)
		set.isPartial = true
	}
	return set, nil
}

// discardUnprovenRating keeps a high or medium hit despite a failed call. Any lower level needs every call.
func discardUnprovenRating(rating Risk, err error) Risk {
	if err == nil || rating.Level == High || rating.Level == Medium {
		return rating
	}
	return providerFailure
}

// listCommuneCodes adds the city to an arrondissement, because each route files records under either code.
func listCommuneCodes(id parcel.ID) []string {
	if arrondissement, ok := commune.FindArrondissement(id.InseeCode()); ok {
		return []string{id.InseeCode(), arrondissement.CityCode}
	}
	return []string{id.InseeCode()}
}
