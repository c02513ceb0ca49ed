package parcel

import (
	"context"
	"fmt"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/maptile"

	"lopin/internal/cache"
)

// TileZoom is the only zoom level of parcel tiles, which are about 215 m wide in mainland France.
const TileZoom maptile.Zoom = 17

// territories encloses the land that the French cadastre covers.
var territories = []orb.Bound{
	{Min: orb.Point{-5.2, 42.3}, Max: orb.Point{8.3, 51.1}},    // mainland
	{Min: orb.Point{8.5, 41.3}, Max: orb.Point{9.6, 43.1}},     // Corsica
	{Min: orb.Point{-61.9, 14.3}, Max: orb.Point{-60.7, 16.6}}, // Guadeloupe and Martinique
	{Min: orb.Point{-63.2, 17.8}, Max: orb.Point{-62.7, 18.2}}, // Saint-Martin and Saint-Barthélemy
	{Min: orb.Point{-54.7, 2.1}, Max: orb.Point{-51.5, 5.9}},   // French Guiana
	{Min: orb.Point{55.2, -21.4}, Max: orb.Point{55.9, -20.8}}, // Réunion
	{Min: orb.Point{44.9, -13.1}, Max: orb.Point{45.4, -12.6}}, // Mayotte
}

// GetTile returns the parcels that intersect a tile at TileZoom.
func (s *Service) GetTile(ctx context.Context, position maptile.Tile) (Tile, error) {
	entry, err := s.loadTile(ctx, position)
	if err != nil {
		return Tile{}, err
	}
	if etag, _ := s.indexedTiles.Get(position); etag != entry.Value.ETag {
		_, err = s.indexTile(position, entry)
	}
	return entry.Value, err
}

func (s *Service) loadTile(ctx context.Context, position maptile.Tile) (cache.Entry[Tile], error) {
	if !slices.ContainsFunc(territories, position.Bound().Intersects) {
		empty, err := encodeTile(nil, s.clock.Now())
		return cache.Entry[Tile]{Value: empty}, err
	}
	return s.tiles.Get(ctx, formatTileKey(position), func(ctx context.Context) (Tile, error) {
		features, err := s.cadastre.FindInBound(ctx, position.Bound())
		if err != nil {
			return Tile{}, err
		}
		return encodeTile(toParcels(features), s.clock.Now())
	})
}

// indexTile decodes a tile and adds its parcels to recentParcels.
func (s *Service) indexTile(position maptile.Tile, tile cache.Entry[Tile]) ([]cache.Entry[Parcel], error) {
	parcels, err := tile.Value.decodeParcels()
	if err != nil {
		return nil, err
	}
	entries := s.indexParcels(cache.Entry[[]Parcel]{Value: parcels, FetchedAt: tile.FetchedAt, IsStale: tile.IsStale})
	s.indexedTiles.Add(position, tile.Value.ETag)
	return entries, nil
}

func formatTileKey(position maptile.Tile) string {
	return fmt.Sprintf("%d/%d/%d", position.Z, position.X, position.Y)
}
