package geometry

import (
	"cmp"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"
	"github.com/peterstace/simplefeatures/geom"
)

// FindInteriorPoint returns a point inside the largest polygon: its centroid when possible, which suits a label best.
func FindInteriorPoint(shape orb.MultiPolygon) orb.Point {
	largest := slices.MaxFunc(shape, func(a, b orb.Polygon) int { return cmp.Compare(planar.Area(a), planar.Area(b)) })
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
	return point
}
