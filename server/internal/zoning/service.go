package zoning

import (
	"context"
	"errors"
	"fmt"
	"sync"
	"time"

	"github.com/paulmach/orb"
	"gorm.io/gorm"

	"lopin/internal/cache"
	"lopin/internal/clock"
	"lopin/internal/parcel"
	"lopin/internal/provider"
	"lopin/internal/provider/gpu"
)

type Service struct {
	parcels parcel.Getter
	portal  *gpu.Client
	cache   *cache.Cache[Zoning]
}

func NewService(db *gorm.DB, clock clock.Clock, parcels parcel.Getter, portal *gpu.Client) *Service {
	return &Service{parcels: parcels, portal: portal, cache: cache.New(db, clock, cache.Config[Zoning]{
		Name:             "zoning",
		TTL:              24 * time.Hour,
		MemoryEntryCount: 4096,
		IsComplete:       func(zoning Zoning) bool { return !zoning.IsPointOnly },
	})}
}

// Get returns the zoning of a parcel, from the cache when it is there.
func (s *Service) Get(ctx context.Context, id parcel.ID) (cache.Entry[Zoning], error) {
	return s.cache.Get(ctx, string(id), func(ctx context.Context) (Zoning, error) {
		target, err := s.parcels.Get(ctx, id)
		if err != nil {
			return Zoning{}, err
		}
		lookup := s.newLookup(ctx, target)
		// Most parcels need only the plan zones. The other calls start at once, so that the rest wait no longer.
		go func() { _, _ = lookup.findMapSectors() }()
		go func() { _, _ = lookup.hasNationalRules() }()
		return lookup.resolveZoning()
	})
}

// Refresh asks the provider, with as few calls as possible, and never returns a cached response.
// It updates the cache, so that the sheet agrees with an alert.
func (s *Service) Refresh(ctx context.Context, target parcel.Parcel) (Zoning, error) {
	zoning, err := s.newLookup(ctx, target).resolveZoning()
	if err != nil || zoning.IsPointOnly || len(zoning.Zones) == 0 {
		return zoning, err
	}
	_, err = s.cache.Put(ctx, string(target.ID), zoning)
	return zoning, err
}

// lookup holds the provider calls for one parcel. Each runs at most once.
type lookup struct {
	findPlanZones    func() (Zoning, error)
	findMapSectors   func() (Zoning, error)
	hasNationalRules func() (bool, error)
}

func (s *Service) newLookup(ctx context.Context, target parcel.Parcel) lookup {
	return lookup{
		findPlanZones: func() (Zoning, error) {
			return findZones(ctx, target, LocalPlan, s.portal.ListPlanZones)
		},
		findMapSectors: sync.OnceValues(func() (Zoning, error) {
			return findZones(ctx, target, CommunalMap, s.portal.ListMapSectors)
		}),
		hasNationalRules: sync.OnceValues(func() (bool, error) {
			municipalities, err := s.portal.ListMunicipalities(ctx, target.Center)
			return hasNationalRules(municipalities, target.ID.InseeCode()), err
		}),
	}
}

// resolveZoning returns the first document that applies. It concludes that there is none only when every call succeeds.
func (l lookup) resolveZoning() (Zoning, error) {
	for _, find := range []func() (Zoning, error){l.findPlanZones, l.findMapSectors} {
		if zoning, err := find(); err != nil || len(zoning.Zones) > 0 {
			return zoning, err
		}
	}
	switch hasNationalRules, err := l.hasNationalRules(); {
	case err != nil:
		return Zoning{}, fmt.Errorf("list municipalities: %w", err)
	case hasNationalRules:
		return Zoning{Document: NationalRules}, nil
	default:
		return Zoning{Document: NoDocument}, nil
	}
}

func findZones(ctx context.Context, target parcel.Parcel, document Document, list func(context.Context, orb.Geometry) ([]gpu.Zone, error)) (Zoning, error) {
	features, err := list(ctx, target.Geometry)
	if err == nil {
		return Zoning{Document: document, Zones: measureZones(features, target.Geometry)}, nil
	}
	// The provider returns 500 for some outlines, and accepts a point inside them.
	if _, isRefused := errors.AsType[*provider.StatusError](err); isRefused {
		features, err = list(ctx, target.Center)
	}
	if err != nil {
		return Zoning{}, fmt.Errorf("list %s zones: %w", document, err)
	}
	return Zoning{Document: document, Zones: listZones(features), IsPointOnly: true}, nil
}

// hasNationalRules reads the parcel's own commune. After a merger the portal can know it under another code only.
func hasNationalRules(municipalities []gpu.Municipality, inseeCode string) bool {
	hasRules := false
	for _, municipality := range municipalities {
		if municipality.IsDeleted {
			continue
		}
		if municipality.InseeCode == inseeCode {
			return municipality.HasNationalRules
		}
		hasRules = hasRules || municipality.HasNationalRules
	}
	return hasRules
}
