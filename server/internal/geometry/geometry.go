// Package geometry measures overlaps and distances between a parcel and published shapes, and finds interior points.
// Those shapes are often invalid polygons, with rings that cross.
package geometry

import (
	"math"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/encoding/wkb"
	"github.com/paulmach/orb/geo"
	"github.com/paulmach/orb/project"
	"github.com/peterstace/simplefeatures/geom"
)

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
