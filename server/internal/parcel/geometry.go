package parcel

import (
	"cmp"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"
	"github.com/peterstace/simplefeatures/geom"
)

// coordinateFactor keeps 7 decimals, about 1 cm.
const coordinateFactor = 10_000_000

// findInteriorPoint returns a point inside the largest polygon: its centroid when possible, which suits a label best.
func findInteriorPoint(geometry orb.MultiPolygon) orb.Point {
	largest := slices.MaxFunc(geometry, func(a, b orb.Polygon) int { return cmp.Compare(planar.Area(a), planar.Area(b)) })
	point, _ := planar.CentroidArea(largest)
	if !planar.PolygonContains(largest, point) {
		rings := make([]geom.LineString, len(largest))
		for index, ring := range largest {
			var coordinates []float64
			for _, vertex := range ring {
				coordinates = append(coordinates, vertex[:]...)
			}
			rings[index] = geom.NewLineString(geom.NewSequence(coordinates, geom.DimXY))
		}
		if interior, ok := geom.NewPolygon(rings).PointOnSurface().XY(); ok {
			point = orb.Point{interior.X, interior.Y}
		}
	}
	return orb.Round(point, coordinateFactor).(orb.Point)
}
