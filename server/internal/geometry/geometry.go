// Package geometry measures overlaps and distances between a parcel and published shapes.
// Those shapes can be invalid polygons, on which an exact overlay fails or returns a wrong area.
package geometry

import (
	"math"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/clip"
	"github.com/paulmach/orb/encoding/wkb"
	"github.com/paulmach/orb/geo"
	"github.com/paulmach/orb/planar"
	"github.com/paulmach/orb/project"
	"github.com/peterstace/simplefeatures/geom"
)

// MinShare is the share of a parcel below which an overlap is a digitization error along a common border.
const MinShare = 0.02

const (
	samplePointCount = 4096
	// maxCandidateCount bounds the work for a thin shape, such as a road, that fills little of its bound.
	maxCandidateCount = 64 * samplePointCount
	// The steps of the R2 low-discrepancy sequence, which unlike a grid lines up with no border.
	stepX, stepY = 0.7548776662466927, 0.5698402909980532
)

// Sample is a set of points spread evenly inside a shape.
type Sample struct {
	points []orb.Point
	bound  orb.Bound
}

func NewSample(shape orb.MultiPolygon) Sample {
	bound := shape.Bound()
	points := make([]orb.Point, 0, samplePointCount)
	for index := 1; index <= maxCandidateCount && len(points) < samplePointCount; index++ {
		_, x := math.Modf(float64(index) * stepX)
		_, y := math.Modf(float64(index) * stepY)
		point := orb.Point{bound.Left() + x*(bound.Right()-bound.Left()), bound.Bottom() + y*(bound.Top()-bound.Bottom())}
		if planar.MultiPolygonContains(shape, point) {
			points = append(points, point)
		}
	}
	return Sample{points: points, bound: bound}
}

// MeasureShare returns the share of the sampled shape that lies in cover, from 0 to 1, to within 0.005.
func (s Sample) MeasureShare(cover orb.MultiPolygon) float64 {
	// A zone can have thousands of vertices, of which few are near the parcel.
	clipped := clip.MultiPolygon(s.bound, cover.Clone())
	insideCount := 0
	for _, point := range s.points {
		if planar.MultiPolygonContains(clipped, point) {
			insideCount++
		}
	}
	return float64(insideCount) / float64(max(1, len(s.points)))
}

// ToMultiPolygon returns the polygons of shape, without empty ones. A point or a line has none.
func ToMultiPolygon(shape orb.Geometry) orb.MultiPolygon {
	var polygons orb.MultiPolygon
	switch shape := shape.(type) {
	case orb.Polygon:
		if len(shape) > 0 && len(shape[0]) > 0 {
			polygons = append(polygons, shape)
		}
	case orb.MultiPolygon:
		for _, polygon := range shape {
			polygons = append(polygons, ToMultiPolygon(polygon)...)
		}
	case orb.Collection:
		for _, member := range shape {
			polygons = append(polygons, ToMultiPolygon(member)...)
		}
	}
	return polygons
}

// MeasureRadius returns the distance in metres from center to the farthest vertex of shape.
func MeasureRadius(shape orb.MultiPolygon, center orb.Point) float64 {
	radius := 0.0
	for _, polygon := range shape {
		for _, vertex := range polygon[0] {
			radius = max(radius, geo.Distance(center, vertex))
		}
	}
	return radius
}

// MeasureDistance returns the gap in metres between two nearby shapes: 0 when they meet, +Inf when one is empty.
func MeasureDistance(first, second orb.Geometry) (float64, error) {
	origin := first.Bound().Center()
	projectedFirst, err := projectToMetres(first, origin)
	if err != nil {
		return 0, err
	}
	projectedSecond, err := projectToMetres(second, origin)
	if err != nil {
		return 0, err
	}
	if distance, ok := geom.Distance(projectedFirst, projectedSecond); ok {
		return distance, nil
	}
	return math.Inf(1), nil
}

func projectToMetres(shape orb.Geometry, origin orb.Point) (geom.Geometry, error) {
	const metresPerDegree = orb.EarthRadius * math.Pi / 180
	longitudeScale := math.Cos(origin.Lat() * math.Pi / 180)
	encoded, err := wkb.Marshal(project.Geometry(orb.Clone(shape), func(point orb.Point) orb.Point {
		return orb.Point{(point.Lon() - origin.Lon()) * longitudeScale * metresPerDegree, (point.Lat() - origin.Lat()) * metresPerDegree}
	}))
	if err != nil {
		return geom.Geometry{}, err
	}
	return geom.UnmarshalWKB(encoded, geom.NoValidate{})
}
