package parcel

import (
	"cmp"
	"context"
	"fmt"
	"maps"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
	"github.com/paulmach/orb/maptile"
	"github.com/paulmach/orb/maptile/tilecover"
	"golang.org/x/sync/errgroup"

	"lopin/internal/cache"
	"lopin/internal/geometry"
)

const (
	nearbyRadiusM  = 40
	maxNearbyCount = 5
)

// Nearby holds the parcels that contain a point, or else the nearest ones, nearest first.
type Nearby struct {
	Parcels       []cache.Entry[Parcel]
	ContainsPoint bool
}

// FindNearby reads the tiles around point, which the map is about to show anyway.
func (s *Service) FindNearby(ctx context.Context, point orb.Point) (Nearby, error) {
	if !slices.ContainsFunc(territories, func(territory orb.Bound) bool { return territory.Contains(point) }) {
		return Nearby{}, nil
	}
	searchBound := geo.NewBoundAroundPoint(point, nearbyRadiusM)
	entries, err := s.listTileParcels(ctx, slices.Collect(maps.Keys(tilecover.Bound(searchBound, TileZoom))))
	if err != nil {
		return Nearby{}, err
	}

	var nearest []cache.Entry[Parcel]
	distances := map[ID]float64{}
	for _, entry := range entries {
		id, outline := entry.Value.ID, entry.Value.Geometry
		if _, isMeasured := distances[id]; isMeasured || !outline.Bound().Intersects(searchBound) {
			continue
		}
		if distances[id], err = geometry.MeasureDistance(point, outline); err != nil {
			return Nearby{}, fmt.Errorf("measure distance to parcel %s: %w", id, err)
		}
		if distances[id] <= nearbyRadiusM {
			nearest = append(nearest, entry)
		}
	}
	slices.SortFunc(nearest, func(a, b cache.Entry[Parcel]) int {
		return cmp.Or(cmp.Compare(distances[a.Value.ID], distances[b.Value.ID]), cmp.Compare(a.Value.ID, b.Value.ID))
	})
	containsPoint := len(nearest) > 0 && distances[nearest[0].Value.ID] == 0
	if containsPoint {
		nearest = slices.DeleteFunc(nearest, func(entry cache.Entry[Parcel]) bool { return distances[entry.Value.ID] > 0 })
	}
	return Nearby{Parcels: nearest[:min(len(nearest), maxNearbyCount)], ContainsPoint: containsPoint}, nil
}

// listTileParcels loads tiles in parallel. A parcel is listed once for each tile that it intersects.
func (s *Service) listTileParcels(ctx context.Context, positions []maptile.Tile) ([]cache.Entry[Parcel], error) {
	entries := make([][]cache.Entry[Parcel], len(positions))
	var group errgroup.Group
	for index, position := range positions {
		group.Go(func() error {
			tile, err := s.loadTile(ctx, position)
			if err == nil {
				entries[index], err = s.indexTile(position, tile)
			}
			return err
		})
	}
	if err := group.Wait(); err != nil {
		return nil, err
	}
	return slices.Concat(entries...), nil
}
